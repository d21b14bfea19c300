import {
  EVENT_TYPE_NAMES,
  type ListedEvent,
  type RegistrationStatus,
  SPORT_NAMES,
  type Span,
  formatSpotsLeft,
  isRegistrationOpen,
} from '@sports-complex/contract';

export const STATUS_BADGES = {
  invited: { label: 'Invited', tone: 'gold' },
  confirmed: { label: 'Confirmed', tone: 'success' },
  waitlisted: { label: 'Waitlisted', tone: 'neutral' },
  cancelled: { label: 'Cancelled', tone: 'danger' },
} as const satisfies Record<RegistrationStatus, unknown>;

export const STATUS_HEADLINES: Record<RegistrationStatus, string> = {
  invited: 'Your place is held',
  confirmed: "You're in",
  waitlisted: "You're on the waitlist",
  cancelled: 'Registration cancelled',
};

/** "Tournament · Padel" */
export function formatKind({ type, sport }: ListedEvent): string {
  return sport ? `${EVENT_TYPE_NAMES[type]} · ${SPORT_NAMES[sport]}` : EVENT_TYPE_NAMES[type];
}

export function isOver(event: Span, now: number): boolean {
  return Date.parse(event.ends_at) <= now;
}

export function formatAvailability(event: ListedEvent, now: number): string {
  if (isOver(event, now)) return 'Finished';
  return isRegistrationOpen(event, now) ? formatSpotsLeft(event) : 'Registration closed';
}
