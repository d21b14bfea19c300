import type { Player } from '@sports-complex/contract';
import { type ReactElement, useState } from 'react';
import { Button, Sheet } from '@/components/ui';
import { PlayerSearch } from './PlayerSearch';

type Props = {
  label: string;
  excludeIds: string[];
  onPick: (player: Player) => void;
  /** Takes the place of the usual button. */
  opener?: (open: () => void) => ReactElement;
};

/** A button that opens a sheet in which to search for a player. */
export function PlayerPicker({ label, excludeIds, onPick, opener }: Props): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const open = (): void => setIsOpen(true);
  return (
    <>
      {opener?.(open) ?? (
        <Button
          label={label}
          icon="person-add-outline"
          variant="secondary"
          size="small"
          writes
          onPress={open}
        />
      )}
      <Sheet open={isOpen} title={label} onClose={() => setIsOpen(false)} tall>
        <PlayerSearch
          excludeIds={excludeIds}
          onPick={(player) => {
            setIsOpen(false);
            onPick(player);
          }}
        />
      </Sheet>
    </>
  );
}
