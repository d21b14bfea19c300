import {
  type Calendar,
  type EventFields,
  daysBetween,
  eventFields,
  faultInEventTimes,
  isRegistrationOpen,
  localDate,
  localTime,
  shiftDate,
  sport,
} from '@sports-complex/contract';
import { z } from 'zod';
import { now } from '@/api';

export const NO_SPORT = 'none';

const ALREADY_CLOSED = {
  field: 'registration_closes',
  message: 'That time has passed, so nobody could register',
};

/** Each instant is a day and a time. The time keeps the API's name, so the server's error lands beside it. */
const draft = eventFields.extend({
  sport: sport.or(z.literal(NO_SPORT)),
  starts_on: localDate,
  starts_at: localTime,
  ends_on: localDate,
  ends_at: localTime,
  closes_on: localDate,
  registration_closes: localTime,
});
export type EventDraft = z.output<typeof draft>;

function fieldsOf({ starts_on, ends_on, closes_on, ...rest }: EventDraft, calendar: Calendar): EventFields {
  return {
    ...rest,
    sport: rest.sport === NO_SPORT ? null : rest.sport,
    starts_at: calendar.instantOf(starts_on, rest.starts_at),
    ends_at: calendar.instantOf(ends_on, rest.ends_at),
    registration_closes: calendar.instantOf(closes_on, rest.registration_closes),
  };
}

/** Staff may close an existing event's registration early, but a new one that is already closed is a slip. */
export function eventDraftSchema(
  calendar: Calendar,
  { isNew }: { isNew: boolean },
): z.ZodType<EventFields, z.input<typeof draft>> {
  return draft
    .transform((values) => fieldsOf(values, calendar))
    .superRefine((fields, context) => {
      const opensClosed = isNew && Date.parse(fields.starts_at) > now() && !isRegistrationOpen(fields, now());
      const fault = faultInEventTimes(fields) ?? (opensClosed && ALREADY_CLOSED);
      if (fault) context.addIssue({ code: 'custom', path: [fault.field], message: fault.message });
    });
}

type Start = Partial<Pick<EventDraft, 'starts_on' | 'starts_at'>>;

/**
 * What follows a new start. The end and the closing keep their distance in days,
 * but registration closes at the start where it did so before, or would already be over.
 */
export function movedTo(before: EventDraft, start: Start, calendar: Calendar): Partial<EventDraft> {
  const { starts_on, starts_at } = { ...before, ...start };
  const days = daysBetween(before.starts_on, starts_on);
  const dates = [starts_on, before.starts_on, before.ends_on, before.closes_on];
  if (dates.some((date) => Number.isNaN(Date.parse(date)))) return start;
  const ends_on = shiftDate(before.ends_on, days);
  const closes_on = shiftDate(before.closes_on, days);
  const closedAtStart =
    before.closes_on === before.starts_on && before.registration_closes === before.starts_at;
  const today = calendar.dateOf(now());
  const closesTooSoon =
    days !== 0 &&
    starts_on >= today &&
    closes_on + before.registration_closes <= today + calendar.timeOf(now());
  return closedAtStart || closesTooSoon
    ? { ...start, ends_on, closes_on: starts_on, registration_closes: starts_at }
    : { ...start, ends_on, closes_on };
}

export function draftOf(event: EventFields, calendar: Calendar): EventDraft {
  return {
    ...event,
    sport: event.sport ?? NO_SPORT,
    starts_on: calendar.dateOf(event.starts_at),
    starts_at: calendar.timeOf(event.starts_at),
    ends_on: calendar.dateOf(event.ends_at),
    ends_at: calendar.timeOf(event.ends_at),
    closes_on: calendar.dateOf(event.registration_closes),
    registration_closes: calendar.timeOf(event.registration_closes),
  };
}

export function blankDraft(today: string): EventDraft {
  const day = shiftDate(today, 7);
  return {
    title: '',
    type: 'event',
    sport: NO_SPORT,
    format: 'single',
    description: '',
    rules: '',
    capacity: 16,
    fee_cents: 0,
    starts_on: day,
    starts_at: '09:00',
    ends_on: day,
    ends_at: '12:00',
    closes_on: shiftDate(day, -1),
    registration_closes: '20:00',
  };
}
