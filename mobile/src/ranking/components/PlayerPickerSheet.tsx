import type { Player } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { Sheet } from '@/components/ui';
import { PlayerSearch } from './PlayerSearch';

type Props = {
  open: boolean;
  title: string;
  excludeIds: string[];
  onPick: (player: Player) => void;
  /** Also called after a pick. */
  onClose: () => void;
};

export function PlayerPickerSheet({ open, title, excludeIds, onPick, onClose }: Props): ReactElement {
  return (
    <Sheet open={open} title={title} onClose={onClose} tall>
      <PlayerSearch
        excludeIds={excludeIds}
        onPick={(player) => {
          onPick(player);
          onClose();
        }}
      />
    </Sheet>
  );
}
