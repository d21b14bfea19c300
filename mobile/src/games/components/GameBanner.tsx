import { type Span, formatTimes } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useNow } from '@/api';
import { useCalendar } from '@/complex';
import { Card, Text } from '@/components/ui';
import { dayText } from '../wording';

type Props = {
  game: Span & { resource_name: string };
  detail: string;
  /** Given unless the game is simply on. */
  status?: string;
};

export function GameBanner({ game, detail, status }: Props): ReactElement {
  const calendar = useCalendar();
  const day = dayText(calendar, game, useNow());
  return (
    <Card variant={status ? 'plain' : 'primary'}>
      <View className="gap-0.5">
        <Text variant="label" tone={status ? 'muted' : 'gold'}>
          {status ? `${day} · ${status}` : day}
        </Text>
        <Text variant="title" tabular>
          {game.resource_name}, {formatTimes(calendar, game)}
        </Text>
        <Text variant="small" tabular>
          {detail}
        </Text>
      </View>
    </Card>
  );
}
