import type { ListedPlayer, Player } from '@sports-complex/contract';
import type { ReactElement, ReactNode } from 'react';
import { Avatar, ListRow } from '@/components/ui';

type Props = {
  player: Player & Partial<ListedPlayer>;
  subtitle?: string;
  trailing?: ReactNode;
  onPress?: () => void;
};

export function PlayerRow({ player, ...row }: Props): ReactElement {
  return (
    <ListRow
      dense
      title={player.name}
      subtitle={player.detail ?? undefined}
      leading={<Avatar name={player.name} url={player.photo_url} />}
      {...row}
    />
  );
}
