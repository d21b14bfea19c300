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

export function fieldsOf(
  { starts_on, ends_on, closes_on, ...rest }: EventDraft,
  calendar: Calendar,
): EventFields {
  return {
    ...rest,
    sport: rest.sport === NO_SPORT ? null : rest.sport,
    starts_at: calendar.instantOf(starts_on, rest.starts_at),
    ends_at: calendar.instantOf(ends_on, rest.ends_at),
    registration_closes: calendar.instantOf(closes_on, rest.registration_closes),
  };
}

/** `opened` is what an existing event's form began with: times that were left alone may have passed. */
export function eventDraftSchema(calendar: Calendar, opened?: EventDraft): typeof draft {
  return draft.superRefine((values, context) => {
    if (context.issues.length > 0) return;
    const fields = fieldsOf(values, calendar);
    const refuse = (name: keyof EventDraft, message: string): void =>
      context.addIssue({ code: 'custom', path: [name], message });
    const fault = faultInEventTimes(fields);
    if (values.starts_on !== opened?.starts_on && values.starts_on < calendar.dateOf(now()))
      refuse('starts_on', 'That date has passed');
    else if (fault) refuse(fault.field, fault.message);
    else if (!opened && Date.parse(fields.starts_at) <= now()) refuse('starts_at', 'That time has passed');
    else if (!opened && !isRegistrationOpen(fields, now()))
      refuse('registration_closes', 'That time has passed, so nobody could register');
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
