import {
  type Calendar,
  type EventFields,
  eventFields,
  faultInEventTimes,
  localDate,
  localTime,
  shiftDate,
  sport,
} from '@sports-complex/contract';
import { z } from 'zod';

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

export function eventDraftSchema(calendar: Calendar): typeof draft {
  return draft.superRefine((values, context) => {
    if (context.issues.length > 0) return;
    const fault = faultInEventTimes(fieldsOf(values, calendar));
    if (fault) context.addIssue({ code: 'custom', path: [fault.field], message: fault.message });
  });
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
