import { MINUTE, type Span } from './calendar';
import type { Catalog, Court, Kiosk } from './complex';
import { type Rate, costOf, ratesOver } from './quote-rates';
import { openingDateOf } from './slots';

export { type Rate, rateAt } from './quote-rates';

export type QuoteLine = Rate & { minutes: number; amount_cents: number };

/** The lines, one for each rate in turn, add up to the price. A kiosk has none. */
export type Quote = { price_cents: number; lines: QuoteLine[] };

export function quoteOf(catalog: Catalog, resource: Court | Kiosk, span: Span): Quote {
  if ('price_cents' in resource) return { price_cents: resource.price_cents, lines: [] };
  const rates = ratesOver(catalog, openingDateOf(catalog, span.starts_at), span)(resource);
  const costUntil = (to: number): number =>
    costOf(rates, { from: Date.parse(span.starts_at), to }, catalog.currency);
  return {
    price_cents: costUntil(Date.parse(span.ends_at)),
    lines: rates.map(({ from, to, ...rate }) => ({
      ...rate,
      minutes: (to - from) / MINUTE,
      amount_cents: costUntil(to) - costUntil(from),
    })),
  };
}
