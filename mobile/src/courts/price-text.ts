import { formatMoney } from '@sports-complex/contract';

/** A game's price, or for a move what it adds to or takes off the booking's. */
export function priceText(cents: number, currency: string, moving?: { price_cents: number }): string {
  if (!moving) return formatMoney(cents, currency);
  const difference = cents - moving.price_cents;
  if (difference === 0) return 'Same price';
  return `${difference > 0 ? '+' : '−'}${formatMoney(Math.abs(difference), currency)}`;
}
