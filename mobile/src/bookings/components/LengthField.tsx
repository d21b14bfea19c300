import { type Place, formatLength, minutesIn } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { ChoiceField, Section, Segmented } from '@/components/ui';

/** More than this many don't fit side by side on a small phone. */
const MAX_SEGMENTS = 3;

type Props = { place: Place; free: Place[]; onChange: (place: Place) => void };

/** Shown only where there is a choice. A chosen length that has just been taken stays, greyed out. */
export function LengthField({ place, free, onChange }: Props): ReactElement | null {
  const freeEnds = free.map(({ ends_at }) => ends_at);
  const options = [...new Set([...freeEnds, place.ends_at])].sort().map((ends_at) => ({
    value: ends_at,
    label: formatLength(minutesIn({ ...place, ends_at })),
    disabled: !freeEnds.includes(ends_at),
  }));
  if (options.length < 2) return null;
  const choice = {
    label: 'Length',
    options,
    value: place.ends_at,
    onChange: (ends_at: string) => onChange({ ...place, ends_at }),
  };
  if (options.length > MAX_SEGMENTS) return <ChoiceField {...choice} />;
  return (
    <Section title="Length">
      <Segmented {...choice} />
    </Section>
  );
}
