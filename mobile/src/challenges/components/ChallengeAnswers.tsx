import type { Challenge } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { errorMessage } from '@/api';
import { Button, Notice, confirm } from '@/components/ui';
import { useMe } from '@/session';
import type { Answer } from '../api';
import { useAnswerChallenge } from '../hooks';

export function ChallengeAnswers({ challenge }: { challenge: Challenge }): ReactElement {
  const isMine = useMe().id === challenge.from_id;
  const answer = useAnswerChallenge(challenge.id);
  const stateOf = (choice: Answer): { loading: boolean; disabled: boolean } => ({
    loading: answer.isPending && answer.variables === choice,
    disabled: answer.isPending,
  });
  async function close(choice: Answer, verb: string): Promise<void> {
    const rival = isMine ? challenge.to : challenge.from;
    const question = {
      title: `${verb} this challenge?`,
      message: `${rival.name} will be told.`,
      confirmLabel: `${verb} challenge`,
    };
    if (await confirm({ ...question, destructive: true })) answer.mutate(choice);
  }
  return (
    <View className="gap-2">
      {answer.error && <Notice tone="danger" message={errorMessage(answer.error)} />}
      {isMine ? (
        <Button
          label="Withdraw"
          variant="outline"
          writes
          {...stateOf('withdraw')}
          onPress={() => void close('withdraw', 'Withdraw')}
        />
      ) : (
        <View className="flex-row gap-3">
          <Button
            label="Decline"
            variant="outline"
            writes
            className="flex-1"
            {...stateOf('decline')}
            onPress={() => void close('decline', 'Decline')}
          />
          <Button
            label="Accept"
            writes
            className="flex-1"
            {...stateOf('accept')}
            onPress={() => answer.mutate('accept')}
          />
        </View>
      )}
    </View>
  );
}
