import { formatLength, lengthsOf } from '@sports-complex/contract';
import type { ReactNode } from 'react';
import { useWrite } from '@/api';
import { useCatalog, useToday } from '@/complex';
import { Button, Notice } from '@/components/ui';
import { changeCourt, setHours } from '../api';
import { useComplexChange } from '../hooks';
import { shorterSlotsFor } from '../shorter-slots';

export function ShorterSlotsNotice(): ReactNode {
  const catalog = useCatalog();
  const today = useToday();
  const advice = shorterSlotsFor(catalog);
  const { apply, prompt } = useComplexChange();
  const shorten = useWrite(async () => {
    // A game on a court with no lengths is one slot, and would shrink with it.
    for (const court of catalog.courts.filter(({ lengths_minutes }) => !lengths_minutes))
      await changeCourt(court.id, { lengths_minutes: lengthsOf(catalog, court, today) })({});
    await apply(setHours(advice?.week ?? catalog.hours), 'Slots shortened');
  });
  if (!advice) return null;
  return (
    <Notice
      title="Shorter slots would sell more"
      message={`A game of ${formatLength(advice.length)} ends between two slots, so the ${formatLength(advice.wasted)} after it can't be booked. With shorter slots, games on every court stay as long as they are.`}
    >
      <Button
        label={`Use ${advice.slot}-minute slots`}
        size="small"
        writes
        loading={shorten.isPending}
        onPress={() => shorten.mutate()}
      />
      {prompt}
    </Notice>
  );
}
