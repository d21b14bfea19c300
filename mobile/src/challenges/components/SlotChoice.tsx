import { bestOfferPerStart } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { ChoiceField, EmptyState } from '@/components/ui';
import type { Proposal } from '../useProposal';

const ANY_COURT = 'any';

export function SlotChoice({ proposal }: { proposal: Proposal }): ReactElement {
  const { offers, atTime, onCourt, wasLost } = proposal;
  if (offers.length === 0)
    return (
      <EmptyState icon="time-outline" title="No free slots that day" message="Try another day or sport." />
    );
  return (
    <>
      <ChoiceField
        label="Free slots"
        options={bestOfferPerStart(offers).map(({ starts_at, time }) => ({ value: starts_at, label: time }))}
        value={atTime[0]?.starts_at}
        onChange={proposal.pickTime}
        error={wasLost ? 'The slot you chose is not free any more. Choose another.' : undefined}
      />
      {atTime.length > 0 && (
        <ChoiceField
          label="Court"
          options={[
            { value: ANY_COURT, label: 'Any free court' },
            ...atTime.map(({ resource_id, resource_name }) => ({ value: resource_id, label: resource_name })),
          ]}
          value={onCourt?.resource_id ?? ANY_COURT}
          onChange={proposal.pickCourt}
        />
      )}
    </>
  );
}
