import type { Fact } from '@sports-complex/contract';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { invalidate } from '@/api';
import { Button, ListRow, QueryState, Screen, Text } from '@/components/ui';
import { useFacts } from '../hooks';
import { EncoderNotice } from './EncoderNotice';
import { FactSheet } from './FactSheet';
import { TryQuestion } from './TryQuestion';

export function FactsScreen(): ReactElement {
  const facts = useFacts();
  const [editing, setEditing] = useState<{ fact?: Fact }>();
  return (
    <Screen
      title="Assistant facts"
      backTo="/admin"
      onRefresh={() => invalidate('facts')}
      footer={<Button label="Add a fact" icon="add" writes onPress={() => setEditing({})} />}
    >
      <Text variant="small" tone="muted">
        The assistant answers from these at once. It already knows the hours, prices and house rules.
      </Text>
      <EncoderNotice />
      {!!facts.data?.length && <TryQuestion facts={facts.data} />}
      <Button
        variant="secondary"
        size="small"
        icon="clipboard-outline"
        label="Paste an FAQ or rules page"
        onPress={() => router.push('/admin/facts/paste')}
      />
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
                onPress={() => setEditing({ fact })}
              />
            ))}
          </View>
        )}
      </QueryState>
      {editing && <FactSheet {...editing} onClose={() => setEditing(undefined)} />}
    </Screen>
  );
}
