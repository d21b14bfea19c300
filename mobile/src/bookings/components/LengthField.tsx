import {
  type Court,
  MINUTE,
  formatLength,
  lengthsOf,
  minutesIn,
  openingDateOf,
  toInstant,
} from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useCatalog } from '@/complex';
import { Chip, Section } from '@/components/ui';
import type { Order } from '../useOrder';

/** Shown only where there is a choice. A length that doesn't fit is greyed out. */
export function LengthField({ order, court }: { order: Order; court: Court }): ReactElement | null {
  const catalog = useCatalog();
  const { place } = order;
  const chosen = minutesIn(place);
  const lengths = new Set([...lengthsOf(catalog, court, openingDateOf(catalog, place.starts_at)), chosen]);
  const options = [...lengths]
    .sort((a, b) => a - b)
    .map((minutes) => {
      const resized = { ...place, ends_at: toInstant(Date.parse(place.starts_at) + minutes * MINUTE) };
      return { minutes, resized, fits: order.priceIfFree(resized) !== null };
    });
  if (!options.some(({ minutes, fits }) => fits && minutes !== chosen)) return null;
  return (
    <Section title="Length">
      <View role="radiogroup" aria-label="Length" className="flex-row flex-wrap gap-2">
        {options.map(({ minutes, resized, fits }) => (
          <Chip
            key={minutes}
            role="radio"
            label={formatLength(minutes)}
            selected={minutes === chosen}
            disabled={!fits}
            onPress={() => order.choose(resized)}
          />
        ))}
      </View>
    </Section>
  );
}
