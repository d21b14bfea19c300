import { z } from 'zod';
import { type Calendar, type Span, toMillis } from './calendar';
import { strandingQuery } from './complex';
import { byId, cents, done, id, instant, line, pageOf, pageQuery, text } from './fields';
import { balanceFields } from './payments';
import { defineRoutes } from './route';
import { sport } from './sports';
import { player } from './users';
import { countOf, formatInstant, formatSpan } from './wording';

export const INVITE_HOLD_HOURS = 48;
const MAX_CAPACITY = 1000;

export const EVENT_TYPES = ['event', 'clinic', 'tournament'] as const;
export type EventType = (typeof EVENT_TYPES)[number];
export const EVENT_TYPE_NAMES: Record<EventType, string> = {
  event: 'Event',
  clinic: 'Clinic',
  tournament: 'Tournament',
};

export const eventFields = z.object({
  title: line('The title', 80),
  type: z.enum(EVENT_TYPES, 'Choose event, clinic or tournament'),
  sport: sport.nullable(),
  starts_at: instant,
  ends_at: instant,
  description: text('The description', 4000),
  rules: text('The rules', 8000),
  /** Registrations: people in a single event, pairs in a pair event. */
  capacity: z
    .int('Give the number of places')
    .min(1, 'An event has 1 place or more')
    .max(MAX_CAPACITY, `An event has ${MAX_CAPACITY} places at most`),
  format: z.enum(['single', 'pair'], 'Choose single or pair'),
  fee_cents: cents,
  registration_closes: instant,
});
export type EventFields = z.output<typeof eventFields>;

type EventTimes = Pick<EventFields, 'starts_at' | 'ends_at' | 'registration_closes'>;

export function faultInEventTimes(times: EventTimes): { field: keyof EventTimes; message: string } | null {
  if (times.ends_at <= times.starts_at)
    return { field: 'ends_at', message: 'The event must end after it starts' };
  if (times.registration_closes > times.starts_at)
    return { field: 'registration_closes', message: 'Registration must close by the time the event starts' };
  return null;
}

/** Names both days of an event that runs over several. */
export function formatEventTimes(calendar: Calendar, span: Span): string {
  if (calendar.dateOf(span.starts_at) === calendar.dateOf(span.ends_at)) return formatSpan(calendar, span);
  return `${formatInstant(calendar, span.starts_at)} – ${formatInstant(calendar, span.ends_at)}`;
}

export function isRegistrationOpen(event: EventTimes, now: number): boolean {
  return now <= toMillis(event.registration_closes) && now < toMillis(event.starts_at);
}

/** A pair already has its place in line, so it can be completed until the start. A single invite makes a new entry. */
export function areInvitesOpen(event: EventTimes & Pick<EventFields, 'format'>, now: number): boolean {
  return event.format === 'pair' ? now < toMillis(event.starts_at) : isRegistrationOpen(event, now);
}

export const registrationStatus = z.enum(['invited', 'confirmed', 'waitlisted', 'cancelled']);
export type RegistrationStatus = z.output<typeof registrationStatus>;

export function holdsPlace({ status }: { status: RegistrationStatus }): boolean {
  return status === 'invited' || status === 'confirmed';
}

export const registration = z.object({
  id,
  event_id: id,
  user_id: id,
  partner_id: id.nullable(),
  partner_accepted: z.boolean(),
  user: player,
  partner: player.nullable(),
  status: registrationStatus,
  ...balanceFields,
  /** A fee that was raised afterwards doesn't bind it. */
  fee_cents: cents,
  payers: z.array(z.object({ payer_id: id.nullable(), paid_cents: z.int() })),
  /** The close of registration, or the start once staff have changed the event's time. */
  refund_until: instant,
  /** When an `invited` registration loses its place. */
  hold_expires_at: instant.nullable(),
  /** 1 is next in line. */
  waitlist_position: z.int().nullable(),
  created_at: instant,
});
export type Registration = z.output<typeof registration>;

/** Whether cancelling now returns what was paid. */
export function isRefundable(event: Span, { refund_until }: Registration, now: number): boolean {
  return isRegistrationOpen({ ...event, registration_closes: refund_until }, now);
}

export const listedEvent = eventFields.extend({
  id,
  spots_left: z.int(),
  /** The one that the caller made, or the pair that they joined. */
  my_registration: registration.nullable(),
  /** Other players' registrations that name the caller as partner and can still be accepted. */
  invites: z.array(registration),
});
export type ListedEvent = z.output<typeof listedEvent>;

export const eventDetail = listedEvent.extend({ registered: z.array(player.omit({ id: true })) });
export type EventDetail = z.output<typeof eventDetail>;

/** "4 spots left", "1 pair spot left" or "Full" */
export function formatSpotsLeft({ spots_left, format }: Pick<ListedEvent, 'spots_left' | 'format'>): string {
  if (spots_left === 0) return 'Full';
  return `${countOf(spots_left, format === 'pair' ? 'pair spot' : 'spot')} left`;
}

export const eventPhoto = z.object({ id, url: z.string(), user_id: id, user_name: z.string() });
export type EventPhoto = z.output<typeof eventPhoto>;

export const eventsQuery = pageQuery.extend({ when: z.enum(['upcoming', 'past']).default('upcoming') });
export type EventsQuery = z.output<typeof eventsQuery>;

export const eventRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/events',
    summary: 'Events that are not over, soonest first; or past ones, latest first',
    query: eventsQuery,
    reply: pageOf(listedEvent),
  },
  read: { method: 'GET', path: '/events/:id', summary: 'One event', params: byId, reply: eventDetail },
  photos: {
    method: 'GET',
    path: '/events/:id/photos',
    summary: "An event's photos, newest first",
    params: byId,
    query: pageQuery,
    reply: pageOf(eventPhoto),
  },
  addPhoto: {
    method: 'POST',
    path: '/events/:id/photos',
    summary: 'Add a photo that you uploaded to an event that you are in',
    params: byId,
    social: true,
    body: z.object({ url: line('The photo', 200) }),
    reply: eventPhoto,
  },
  removePhoto: {
    method: 'DELETE',
    path: '/event-photos/:id',
    summary: "Remove your photo from an event; staff can remove anyone's",
    params: byId,
    reply: done,
  },
  create: {
    method: 'POST',
    path: '/admin/events',
    summary: 'Add an event and tell the members',
    access: 'staff',
    body: eventFields.extend({
      sport: eventFields.shape.sport.default(null),
      description: eventFields.shape.description.default(''),
      rules: eventFields.shape.rules.default(''),
    }),
    reply: eventDetail,
  },
  update: {
    method: 'PATCH',
    path: '/admin/events/:id',
    summary: 'Change an event, move its blocks with it and tell those in it',
    access: 'staff',
    params: byId,
    query: strandingQuery,
    body: eventFields.partial(),
    reply: eventDetail,
  },
  remove: {
    method: 'DELETE',
    path: '/admin/events/:id',
    summary: 'Remove an event and lift its blocks; unless it is over, those in it are refunded and told',
    access: 'staff',
    params: byId,
    reply: done,
  },
});

/** Any other fee answers 409 `price_changed`. */
const feeShown = z.object({ expected_fee_cents: z.int().nullish() });

const onRegistration = { params: byId, reply: registration };

export const registrationRoutes = defineRoutes({
  create: {
    method: 'POST',
    path: '/events/:id/registrations',
    summary: 'Register, or join the waitlist of a full event',
    social: true,
    body: feeShown.extend({ partner_id: id.nullish() }),
    ...onRegistration,
  },
  read: { method: 'GET', path: '/registrations/:id', summary: 'One registration', ...onRegistration },
  invite: {
    method: 'PATCH',
    path: '/registrations/:id',
    summary: 'Invite a partner, in place of one who has not accepted',
    social: true,
    body: z.object({ partner_id: id }),
    ...onRegistration,
  },
  accept: {
    method: 'POST',
    path: '/registrations/:id/accept',
    summary: 'Accept an invite; in a single event, the reply is a registration of your own',
    social: true,
    body: feeShown,
    ...onRegistration,
  },
  decline: {
    method: 'POST',
    path: '/registrations/:id/decline',
    summary: 'Decline an invite',
    ...onRegistration,
  },
  cancel: {
    method: 'POST',
    path: '/registrations/:id/cancel',
    summary: 'Cancel a registration; with expects_refund, only if what was paid is still refunded',
    body: z.object({ expects_refund: z.boolean().nullish() }),
    ...onRegistration,
  },
  listAll: {
    method: 'GET',
    path: '/admin/events/:id/registrations',
    summary: "An event's registrations and waitlist, in the order in which they came",
    access: 'staff',
    params: byId,
    query: pageQuery,
    reply: pageOf(registration),
  },
  add: {
    method: 'POST',
    path: '/admin/events/:id/registrations',
    summary:
      'Register a member or a pair until the event ends, or give one who is in it a partner or a vacant place',
    access: 'staff',
    body: z.object({ user_id: id, partner_id: id.nullish() }),
    ...onRegistration,
  },
  remove: {
    method: 'DELETE',
    path: '/admin/registrations/:id',
    summary: 'Cancel a registration, with a refund and a notice',
    access: 'staff',
    ...onRegistration,
  },
});
