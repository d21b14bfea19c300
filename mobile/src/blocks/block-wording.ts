import {
  type BlockSeries,
  type Complex,
  type Span,
  type Timetable,
  countOf,
  daysOf,
  formatDate,
  formatInstant,
  formatTimes,
  openingDateOf,
  weekdayOf,
} from '@sports-complex/contract';
import { whenOf } from './block-form';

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
  const { first, last, whole } = daysOf(timetable, span);
  if (whole) return `${formatDate(first)}${first === last ? '' : ` to ${formatDate(last)}`}, all day`;
  if (whenOf(timetable, span).repeat === 'through')
    return `${formatInstant(calendar, span.starts_at)} to ${formatInstant(calendar, span.ends_at)}`;
  const night = calendar.dateOf(span.starts_at) === first ? '' : ' that night';
  return `${formatDate(first)}, ${formatTimes(calendar, span)}${night}`;
}

export function describeRepeat(timetable: Timetable, series: BlockSeries): string | null {
  if (series.last_starts_at === series.starts_at) return null;
  const { first, last } = daysOf(timetable, {
    starts_at: series.last_starts_at,
    ends_at: series.last_ends_at,
  });
  // A block of several days falls into pieces when one of its days is lifted.
  const isWeekly = weekdayOf(first) === weekdayOf(openingDateOf(timetable, series.starts_at));
  return `${isWeekly ? 'Weekly' : 'And more'} until ${formatDate(last)}`;
}
