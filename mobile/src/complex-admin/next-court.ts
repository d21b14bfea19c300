import type { Complex, Court, Sport } from '@sports-complex/contract';

type Draft = Omit<Court, 'id' | 'price_per_hour_cents'> & { price_per_hour_cents?: number };

/** What a new court's form starts with: it is like the last of its sport, and "Padel 3" follows "Padel 2". */
export function nextCourt({ courts, hours }: Complex, sport: Sport): Draft {
  const last = courts.findLast((court) => court.sport === sport);
  if (last) {
    const { id, name, ...settings } = last;
    const next = name.replace(/\d+$/, (number) => String(Number(number) + 1));
    return { ...settings, active: true, name: courts.some((court) => court.name === next) ? '' : next };
  }
  // With no lengths a game would be one slot, and short slots are there for other courts' sake.
  const lengths_minutes = hours.some(({ slot_minutes }) => slot_minutes <= 30) ? [60] : null;
  return {
    name: '',
    sport,
    active: true,
    price_per_hour_cents: undefined,
    lengths_minutes,
    avoid_gaps: false,
    covered: false,
  };
}
