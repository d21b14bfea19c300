import { MAX_SETS } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Notice, Section, Text, TextField } from '@/components/ui';
import { BLANK_SET, type TypedSet } from '../result-form';

const COLUMNS = [
  { side: 'a', title: 'Your side', owner: 'your' },
  { side: 'b', title: 'Their side', owner: 'their' },
] as const;

type Props = { sets: TypedSet[]; error?: string; onChange: (sets: TypedSet[]) => void };

export function SetsField({ sets, error, onChange }: Props): ReactElement {
  return (
    <Section title="Score">
      <View aria-hidden className="flex-row gap-3 pl-[60px]">
        {COLUMNS.map(({ title }) => (
          <Text key={title} variant="small" tone="muted" className="flex-1">
            {title}
          </Text>
        ))}
      </View>
      {sets.map((set, index) => (
        <View key={index} className="flex-row items-center gap-3">
          <Text weight="semibold" maxFontSizeMultiplier={1.2} className="w-[48px]">
            Set {index + 1}
          </Text>
          {COLUMNS.map(({ side, owner }) => (
            <View key={side} className="min-w-0 flex-1">
              <TextField
                label={`Set ${index + 1}, ${owner} score`}
                hideLabel
                value={set[side]}
                keyboardType="number-pad"
                onChangeText={(games) =>
                  onChange(sets.map((other, at) => (at === index ? { ...set, [side]: games } : other)))
                }
              />
            </View>
          ))}
        </View>
      ))}
      {error && <Notice tone="danger" message={error} />}
      {sets.length < MAX_SETS && (
        <Button
          label="Add a set"
          icon="add"
          variant="secondary"
          size="small"
          onPress={() => onChange([...sets, BLANK_SET])}
        />
      )}
      <Text variant="small" tone="muted">
        Leave a set blank if you didn’t play it.
      </Text>
    </Section>
  );
}
