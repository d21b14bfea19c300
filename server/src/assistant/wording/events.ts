import {
  type ListedEvent,
  type RegistrationStatus,
  formatInstant,
  formatMoney,
  formatSpan,
  formatSpotsLeft,
  isRegistrationOpen,
} from '@sports-complex/contract';
import type { RequestOf } from '../request';
import { eventCard, screenCard } from './cards';
import { type Voice, type Wording, bullets, daysPhrase, sentences, sportName } from './phrases';

const MAX_LISTED = 5;
const MAX_QUOTED = 600;

const MY_STATUS: Record<RegistrationStatus, string> = {
  confirmed: "You're registered; open the event to change that.",
  invited: 'Your place is held until your partner accepts.',
  waitlisted: "You're on the waitlist.",
  cancelled: '',
};

const quoted = (text: string): string =>
  text.length > MAX_QUOTED ? `${text.slice(0, MAX_QUOTED)}… (more in the event)` : text;

function fee({ catalog }: Voice, { fee_cents, format }: ListedEvent): string {
  return fee_cents === 0
    ? 'free to enter'
    : `${formatMoney(fee_cents, catalog.currency)} per ${format === 'pair' ? 'pair' : 'person'}`;
}

function registering({ catalog, now }: Voice, event: ListedEvent): string {
  if (event.my_registration) return MY_STATUS[event.my_registration.status];
  if (event.invites.length > 0) return 'You have an invite: open the event to accept or decline it.';
  if (!isRegistrationOpen(event, now)) return 'Registration has closed.';
  const how =
    event.spots_left === 0
      ? 'join the waitlist'
      : event.format === 'pair'
        ? 'register with a partner'
        : 'register';
  return `Open the event to ${how}, until ${formatInstant(catalog.calendar, event.registration_closes)}.`;
}

export function wordEvent(voice: Voice, event: ListedEvent, brief: boolean): Wording {
  const spots = event.spots_left === 0 ? 'It is full.' : `${formatSpotsLeft(event)}.`;
  const summary = sentences(
    `${event.title}: ${formatSpan(voice.catalog.calendar, event)}, ${fee(voice, event)}.`,
    spots,
    registering(voice, event),
  );
  return {
    text: brief
      ? summary
      : [summary, quoted(event.description), event.rules && `Rules: ${quoted(event.rules)}`]
          .filter(Boolean)
          .join('\n\n'),
    cards: [eventCard(voice, event)],
    prompts: [...(brief && event.rules ? ['What are the rules?'] : []), 'Other events', 'Find a court'],
  };
}

export function wordEventList(
  voice: Voice,
  request: RequestOf<'events'>,
  matching: ListedEvent[],
  all: ListedEvent[],
): Wording {
  if (all.length === 0)
    return { text: 'No events are scheduled at the moment.', cards: [screenCard('events')] };
  const shown = (matching.length > 0 ? matching : all).slice(0, MAX_LISTED);
  const none = request.mine
    ? "You aren't registered for any event."
    : `${sentences('There are no', request.sport && sportName(request.sport), `${request.type ?? 'event'}s`, daysPhrase(request.dates, voice.today) || 'scheduled')}.`;
  const lines = shown.map(
    (event) =>
      `${event.title}: ${formatInstant(voice.catalog.calendar, event.starts_at)}, ${fee(voice, event)}, ${formatSpotsLeft(event).toLowerCase()}`,
  );
  return {
    text: sentences(
      matching.length === 0 && none,
      `${request.mine && matching.length > 0 ? "You're registered for or invited to" : 'Coming up'}:${bullets(lines)}`,
    ),
    cards: shown.map((event) => eventCard(voice, event)),
    prompts: shown.slice(0, 2).map(({ title }) => `Rules for the ${title.replace(/^the /i, '')}`),
  };
}
