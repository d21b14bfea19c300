import { type Fact, type FactFinding, MAX_CHAT_LENGTH } from '@sports-complex/contract';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { IconButton, Notice, QueryState, Skeleton, TextField } from '@/components/ui';
import { useFinding } from '../hooks';

function Outcome({ finding, facts }: { finding: FactFinding; facts: Fact[] }): ReactElement {
  const [first, second] = finding.ids.flatMap((found) => facts.filter(({ id }) => id === found));
  if (!first)
    return (
      <Notice tone="warning" title="No fact answers that" message="The member can send it to the desk." />
    );
  if (!second) return <Notice tone="success" title={`Answered by “${first.topic}”`} message={first.text} />;
  return (
    <Notice
      title="Two facts are close"
      message={`The member is asked which: ${first.topic} or ${second.topic}.`}
    />
  );
}

export function TryQuestion({ facts }: { facts: Fact[] }): ReactElement {
  const [draft, setDraft] = useState('');
  const [question, setQuestion] = useState('');
  const finding = useFinding(question);
  const ask = (): void => setQuestion(draft.trim());
  return (
    <View className="gap-2.5">
      <View className="flex-row items-end gap-2">
        <View className="flex-1">
          <TextField
            label="Try a question"
            placeholder="As a member would ask it"
            maxLength={MAX_CHAT_LENGTH}
            value={draft}
            onChangeText={setDraft}
            onSubmitEditing={ask}
            enterKeyHint="search"
          />
        </View>
        <View className="pb-1">
          <IconButton icon="search" variant="gold" label="Try it" disabled={!draft.trim()} onPress={ask} />
        </View>
      </View>
      {question !== '' && question === draft.trim() && (
        <QueryState query={finding} skeleton={<Skeleton className="h-20" />}>
          {(found) => <Outcome finding={found} facts={facts} />}
        </QueryState>
      )}
    </View>
  );
}
