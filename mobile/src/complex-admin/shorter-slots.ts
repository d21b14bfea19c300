import type { Complex, OpeningHours } from '@sports-complex/contract';

const SHORTEST_SLOT = 15;

function commonDivisor(a: number, b: number): number {
  return b === 0 ? a : commonDivisor(b, a % b);
}

type ShorterSlots = {
  /** A length that ends in the middle of a slot, and what is then left of that slot. */
  length: number;
  wasted: number;
  slot: number;
  week: OpeningHours[];
};

/** Slots into which every court's lengths divide, if today's waste time and such slots exist. */
export function shorterSlotsFor({ courts, hours }: Pick<Complex, 'courts' | 'hours'>): ShorterSlots | null {
  const lengths = courts.flatMap(({ active, lengths_minutes }) => (active && lengths_minutes) || []);
  const slotOf = ({ slot_minutes }: OpeningHours): number => {
    const divisor = lengths.reduce(commonDivisor, slot_minutes);
    return divisor < SHORTEST_SLOT ? slot_minutes : divisor;
  };
  const day = hours.find((other) => slotOf(other) < other.slot_minutes);
  const length = day && lengths.find((minutes) => minutes % day.slot_minutes > 0);
  if (!day || !length) return null;
  return {
    length,
    wasted: day.slot_minutes - (length % day.slot_minutes),
    slot: slotOf(day),
    week: hours.map((other) => ({ ...other, slot_minutes: slotOf(other) })),
  };
}
