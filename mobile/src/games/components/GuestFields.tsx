import { MAX_GUESTS } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip, ChipRow, IconButton, Section, TextField } from '@/components/ui';

export function GuestFields({
  guests,
  onChange,
}: {
  guests: string[];
  onChange(guests: string[]): void;
}): ReactElement {
  return (
    <Section title={`Guests · up to ${MAX_GUESTS}`}>
      {guests.map((name, index) => (
        <View key={index} className="flex-row items-center gap-2">
          <View className="flex-1">
            <TextField
              label={`Guest ${index + 1}`}
              hideLabel
              autoFocus={name === ''}
              placeholder="Name"
              autoCapitalize="words"
              maxLength={60}
              value={name}
              onChangeText={(typed) => onChange(guests.map((other, at) => (at === index ? typed : other)))}
            />
          </View>
          <IconButton
            icon="close"
            label={`Remove guest ${index + 1}`}
            onPress={() => onChange(guests.filter((_, at) => at !== index))}
          />
        </View>
      ))}
      {guests.length < MAX_GUESTS && (
        <ChipRow wrap>
          <Chip label="Add a guest" icon="add" variant="tint" onPress={() => onChange([...guests, ''])} />
        </ChipRow>
      )}
    </Section>
  );
}
