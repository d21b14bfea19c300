import type { Player } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar, IconButton, Text } from '@/components/ui';
import { PlayerPicker } from '@/players';

type Props = {
  label: string;
  player: Player | null;
  excludeIds: string[];
  onChange(player: Player | null): void;
};

/** The player picked, or the picker until there is one. */
export function PickedPlayer({ player, onChange, ...picker }: Props): ReactElement {
  if (!player) return <PlayerPicker {...picker} onPick={onChange} />;
  return (
    <View className="flex-row items-center gap-3">
      <Avatar name={player.name} url={player.photo_url} size={36} />
      <Text weight="semibold" numberOfLines={2} className="flex-1">
        {player.name}
      </Text>
      <IconButton icon="close" label={`Remove ${player.name}`} onPress={() => onChange(null)} />
    </View>
  );
}
