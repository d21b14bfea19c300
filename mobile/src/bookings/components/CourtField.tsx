import type { Place, Sport } from '@sports-complex/contract';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useCatalog, useMoney } from '@/complex';
import { Chip, Section } from '@/components/ui';
import type { Order } from '../useOrder';

const SHOWN_AT_FIRST = 6;

/** The sport's other courts that are free for this very game, each with its price where that differs. */
export function CourtField({ order, sport }: { order: Order; sport: Sport }): ReactElement | null {
  const { place, quote } = order;
  const money = useMoney();
  const [showsAll, setShowsAll] = useState(false);
  const options = useCatalog().courts.flatMap(
    ({ id, name, sport: courtSport }): { label: string; place: Place } | [] => {
      if (id === place.resource_id) return { label: name, place };
      const there = { ...place, resource_id: id };
      const price = courtSport === sport ? order.priceIfFree(there) : null;
      if (price === null) return [];
      return { label: price === quote.price_cents ? name : `${name} · ${money(price)}`, place: there };
    },
  );
  const shown = options.filter(
    (option, index) => showsAll || index < SHOWN_AT_FIRST || option.place === place,
  );
  if (options.length < 2) return null;
  return (
    <Section
      title="Court"
      action={
        shown.length < options.length
          ? { label: `All ${options.length}`, onPress: () => setShowsAll(true) }
          : undefined
      }
    >
      <View role="radiogroup" aria-label="Court" className="flex-row flex-wrap gap-2">
        {shown.map((option) => (
          <Chip
            key={option.place.resource_id}
            role="radio"
            label={option.label}
            selected={option.place === place}
            onPress={() => order.choose(option.place)}
          />
        ))}
      </View>
    </Section>
  );
}
