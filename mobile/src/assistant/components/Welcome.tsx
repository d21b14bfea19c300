import { SPORT_NAMES } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useComplex } from '@/complex';
import { Chip, IconTile, Text } from '@/components/ui';

export function Welcome({ onAsk }: { onAsk(text: string): void }): ReactElement {
  const { name, courts, kiosks } = useComplex();
  const sport = courts.find((court) => court.active && court.sport !== 'other')?.sport;
  const examples = [
    `Free ${sport ? `${SPORT_NAMES[sport].toLowerCase()} ` : ''}courts tomorrow evening`,
    ...(kiosks.some(({ active }) => active) ? ['A barbecue for 10 on Saturday'] : []),
    'When are my games?',
    'Any events coming up?',
    'Talk to a person',
  ];
  return (
    <View className="items-center gap-3 py-8">
      <IconTile name="sparkles" />
      <Text variant="display" className="text-center">
        How can I help?
      </Text>
      <Text tone="muted" className="max-w-[320px] text-center">
        I find free courts and answer questions about {name}, at any hour. Nothing is booked until you confirm
        it.
      </Text>
      <View className="mt-3 items-center gap-2">
        {examples.map((example) => (
          <Chip key={example} variant="tint" label={example} writes onPress={() => onAsk(example)} />
        ))}
      </View>
    </View>
  );
}
