import { MINUTE, type Span, minutesIn, minutesOfDay, weekdayOf } from './calendar';
import type { Catalog, Court, PriceRow } from './complex';
import { coversTime } from './house-rules';
import { smallestUnitCents } from './money';

const MINUTES_IN_DAY = 24 * 60;
/** Clocks change only on a quarter hour, so within one the wall clock runs evenly. */
const QUARTER_HOUR = 15 * MINUTE;

export type Rate = { price_per_hour_cents: number; label: string | null };

/** From and to are milliseconds. */
type Interval = { from: number; to: number };
export type RatedInterval = Interval & Rate;

/** The hourly price of a court at a time of the day that opens on `weekday`. Later rows win. */
export function rateAt(prices: readonly PriceRow[], court: Court, weekday: number, time: string): Rate {
  const row = prices.findLast(
    (row) => coversTime(row, time) && row.weekdays.includes(weekday) && row.court_ids.includes(court.id),
  );
  return { price_per_hour_cents: (row ?? court).price_per_hour_cents, label: row?.label ?? null };
}

/** Cuts a span wherever a price could change, and gives each piece's wall-clock start. */
function piecesOf({ calendar, prices }: Catalog, span: Span): (Interval & { time: string })[] {
  const [start, end] = [Date.parse(span.starts_at), Date.parse(span.ends_at)];
  if (prices.length === 0) return [{ from: start, to: end, time: '00:00' }];
  const edges = prices.flatMap(({ from, to }) => [minutesOfDay(from), minutesOfDay(to)]);
  const wallMinutes = minutesOfDay(calendar.timeOf(end)) - minutesOfDay(calendar.timeOf(start));
  const clocksChange = (minutesIn(span) - wallMinutes) % MINUTES_IN_DAY !== 0;
  const pieces = [];
  for (let from = start; from < end;) {
    const time = calendar.timeOf(from);
    const minute = minutesOfDay(time);
    const waits = edges.map((edge) => (edge > minute ? edge : edge + MINUTES_IN_DAY) - minute);
    const limit = clocksChange ? Math.min(end, from - (from % QUARTER_HOUR) + QUARTER_HOUR) : end;
    const to = Math.min(limit, from + Math.min(...waits) * MINUTE);
    pieces.push({ from, to, time });
    from = to;
  }
  return pieces;
}

/** Any court's rates, in order, over a span of the day that opens on `date`. */
export function ratesOver(catalog: Catalog, date: string, span: Span): (court: Court) => RatedInterval[] {
  const weekday = weekdayOf(date);
  const pieces = piecesOf(catalog, span);
  return (court) => {
    const rows = catalog.prices.filter(({ court_ids }) => court_ids.includes(court.id));
    const rates: RatedInterval[] = [];
    for (const { from, to, time } of pieces) {
      const rate = rateAt(rows, court, weekday, time);
      const last = rates.at(-1);
      if (last?.price_per_hour_cents === rate.price_per_hour_cents && last.label === rate.label) last.to = to;
      else rates.push({ from, to, ...rate });
    }
    return rates;
  };
}

/** Minute by minute, and rounded once. */
export function costOf(rates: RatedInterval[], { from, to }: Interval, currency: string): number {
  let centMinutes = 0;
  for (const rate of rates) {
    const minutes = (Math.min(to, rate.to) - Math.max(from, rate.from)) / MINUTE;
    if (minutes > 0) centMinutes += minutes * rate.price_per_hour_cents;
  }
  const unit = smallestUnitCents(currency);
  return Math.round(centMinutes / (60 * unit)) * unit;
}
