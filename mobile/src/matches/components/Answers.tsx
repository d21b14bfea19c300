import { MAX_DISPUTE_REASON, type Match, disputeFields } from '@sports-complex/contract';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Button, FormSheet, FormText, Text, useZodForm } from '@/components/ui';
import { useMayTakePart } from '@/players';
import { useDisputeMatch, useMatchActions } from '../hooks';

function DisputeSheet({ id, onClose }: { id: string; onClose(): void }): ReactElement {
  const form = useZodForm(disputeFields, { reason: '' });
  const dispute = useDisputeMatch(id);
  const mayWrite = useMayTakePart();
  return (
    <FormSheet
      form={form}
      title="Dispute this result?"
      submitLabel="Send to staff"
      onSubmit={({ reason }) => dispute.mutateAsync(reason ?? '').then(onClose)}
      onClose={onClose}
    >
      <Text tone="muted">Staff will look into it. Nobody gets points until they decide.</Text>
      {mayWrite && (
        <FormText
          form={form}
          name="reason"
          label="What is wrong? · optional"
          hint="Staff and the match's players see this."
          multiline
          maxLength={MAX_DISPUTE_REASON}
        />
      )}
    </FormSheet>
  );
}

export function Answers({ match }: { match: Match }): ReactElement {
  const [isDisputing, setIsDisputing] = useState(false);
  const action = useMatchActions(match);
  return (
    <View className="flex-row gap-3">
      <Button
        label="Dispute"
        variant="outline"
        className="flex-1"
        writes
        onPress={() => setIsDisputing(true)}
      />
      <Button label="Confirm" variant="gold" className="flex-1" {...action('confirm')} />
      {isDisputing && <DisputeSheet id={match.id} onClose={() => setIsDisputing(false)} />}
    </View>
  );
}
