import { formatMoney } from '@sports-complex/contract';

/** A grid shows the same few amounts hundreds of times, and formatting one is slow. */
const formatted = new Map<string, string>();

function amountText(cents: number, currency: string): string {
  const text = formatted.get(currency + cents) ?? formatMoney(cents, currency);
  formatted.set(currency + cents, text);
  return text;
}

/** A game's price, or for a move what it adds to or takes off the booking's. */
export function priceText(cents: number, currency: string, moving?: { price_cents: number }): string {
  if (!moving) return amountText(cents, currency);
  const difference = cents - moving.price_cents;
  if (difference === 0) return 'Same price';
  return `${difference > 0 ? '+' : '−'}${amountText(Math.abs(difference), currency)}`;
}
