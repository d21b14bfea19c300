import type { Court } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { ChoiceField, EmptyState } from '@/components/ui';
import type { FreeSlot } from '../free-slots';

const ANY_COURT = 'any';

type Props = {
  slots: FreeSlot[];
  slot: FreeSlot | undefined;
  court: Court | undefined;
  error?: string;
  onPickSlot: (startsAt: string) => void;
  onPickCourt: (courtId: string) => void;
};

export function SlotChoice({ slots, slot, court, error, onPickSlot, onPickCourt }: Props): ReactElement {
  if (slots.length === 0)
    return (
      <EmptyState icon="time-outline" title="No free slots that day" message="Try another day or sport." />
    );
  return (
    <>
      <ChoiceField
        label="Free slots"
        options={slots.map(({ starts_at, time }) => ({ value: starts_at, label: time }))}
        value={slot?.starts_at ?? ''}
        onChange={onPickSlot}
        error={error}
      />
      {slot && (
        <ChoiceField
          label="Court"
          options={[
            { value: ANY_COURT, label: 'Any free court' },
            ...slot.courts.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={court?.id ?? ANY_COURT}
          onChange={onPickCourt}
        />
      )}
    </>
  );
}
