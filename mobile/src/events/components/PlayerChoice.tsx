import type { Player } from '@sports-complex/contract';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Avatar, Button, IconButton, Text } from '@/components/ui';
import { PlayerPickerSheet } from '@/ranking';

type Props = {
  label: string;
  player: Player | null;
  excludeIds: string[];
  onChange(player: Player | null): void;
};

/** A button that opens the player picker, or the player picked. */
export function PlayerChoice({ label, player, excludeIds, onChange }: Props): ReactElement {
  const [picking, setPicking] = useState(false);
  return (
    <>
      {player ? (
        <View className="flex-row items-center gap-3">
          <Avatar name={player.name} url={player.photo_url} size={36} />
          <Text weight="semibold" className="flex-1">
            {player.name}
          </Text>
          <IconButton icon="close" label={`Remove ${player.name}`} onPress={() => onChange(null)} />
        </View>
      ) : (
        <Button
          label={label}
          icon="person-add-outline"
          variant="outline"
          size="small"
          writes
          onPress={() => setPicking(true)}
        />
      )}
      <PlayerPickerSheet
        open={picking}
        title={label}
        excludeIds={excludeIds}
        onClose={() => setPicking(false)}
        onPick={(picked) => {
          setPicking(false);
          onChange(picked);
        }}
      />
    </>
  );
}
