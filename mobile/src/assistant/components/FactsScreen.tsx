import { assistantRoutes } from '@sports-complex/contract';
import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { call, invalidate } from '@/api';
import { Button, ListRow, QueryState, Screen, Segmented, Text } from '@/components/ui';
import { type FactSubject, FactSheet } from './FactSheet';
import { UnansweredQuestions } from './UnansweredQuestions';

function Facts({ onEdit }: { onEdit(subject: FactSubject): void }): ReactElement {
  const facts = useQuery({
    queryKey: ['facts', 'list'],
    queryFn: () => call(assistantRoutes.facts),
    select: ({ items }) => items,
  });
  return (
    <>
      <Text variant="small" tone="muted">
        The assistant answers from these at once. It already knows the hours, prices and booking rules.
      </Text>
      <QueryState
        query={facts}
        empty={{
          icon: 'sparkles-outline',
          title: 'No facts yet',
          message: 'Start with what members ask the desk: parking, racket rental, showers, lessons.',
        }}
      >
        {(items) => (
          <View className="gap-2.5">
            {items.map((fact) => (
              <ListRow
                key={fact.id}
                title={fact.topic}
                subtitle={fact.text}
                subtitleLines={3}
                onPress={() => onEdit({ fact })}
              />
            ))}
          </View>
        )}
      </QueryState>
    </>
  );
}

export function FactsScreen(): ReactElement {
  const [list, setList] = useState<'facts' | 'unanswered'>('facts');
  const [editing, setEditing] = useState<FactSubject>();
  return (
    <Screen
      title="Assistant facts"
      backTo="/admin"
      onRefresh={() => invalidate('facts')}
      footer={<Button label="Add a fact" icon="add" writes onPress={() => setEditing({})} />}
    >
      <Segmented
        label="List"
        value={list}
        onChange={setList}
        options={[
          { value: 'facts', label: 'Facts' },
          { value: 'unanswered', label: 'Unanswered' },
        ]}
      />
      {list === 'facts' ? (
        <Facts onEdit={setEditing} />
      ) : (
        <UnansweredQuestions onAnswer={(question) => setEditing({ question })} />
      )}
      {editing && <FactSheet {...editing} onClose={() => setEditing(undefined)} />}
    </Screen>
  );
}
