import {
  type BlockSeries,
  type Calendar,
  type Complex,
  type Span,
  type Timetable,
  countOf,
  formatDate,
  formatInstant,
  formatSpan,
  shiftDate,
} from '@sports-complex/contract';
import { endOfDay, whenOf } from './block-form';

const MOST_NAMED = 3;

/** "Padel 1, Padel 2", "All courts, Kiosk 1" or "12 courts" */
export function describePlaces(
  { courts, kiosks }: Pick<Complex, 'courts' | 'kiosks'>,
  ids: string[],
): string {
  function describe(all: { id: string; name: string }[], noun: string): string[] {
    const chosen = all.filter(({ id }) => ids.includes(id));
    if (chosen.length > 1 && chosen.length === all.length) return [`All ${noun}s`];
    return chosen.length > MOST_NAMED ? [countOf(chosen.length, noun)] : chosen.map(({ name }) => name);
  }
  return [...describe(courts, 'court'), ...describe(kiosks, 'kiosk')].join(', ');
}

export function describeSpan(timetable: Timetable, span: Span): string {
  const { calendar } = timetable;
  const first = calendar.dateOf(span.starts_at);
  const last = shiftDate(calendar.dateOf(span.ends_at), -1);
  if (
    span.starts_at === endOfDay(timetable, shiftDate(first, -1)) &&
    span.ends_at === endOfDay(timetable, last)
  ) {
    return `${formatDate(first)}${first === last ? '' : ` to ${formatDate(last)}`}, all day`;
  }
  return whenOf(calendar, span).repeat === 'once'
    ? formatSpan(calendar, span)
    : `${formatInstant(calendar, span.starts_at)} to ${formatInstant(calendar, span.ends_at)}`;
}

export function describeRepeat(
  calendar: Calendar,
  { starts_at, last_starts_at }: BlockSeries,
): string | null {
  return last_starts_at === starts_at ? null : `Weekly until ${formatDate(calendar.dateOf(last_starts_at))}`;
}
