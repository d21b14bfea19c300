import { type ComponentProps, type ReactElement, useState } from 'react';
import { Button, Sheet } from '@/components/ui';
import { PlayerSearch } from './PlayerSearch';

type Props = ComponentProps<typeof PlayerSearch> & {
  label: string;
  /** Takes the place of the usual button. */
  opener?: (open: () => void) => ReactElement;
};

/** A button that opens a sheet in which to search for a member. */
export function PlayerPicker({ label, excludeIds, onPick, onGuest, opener }: Props): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const open = (): void => setIsOpen(true);

  function closing<T>(take: (picked: T) => void): (picked: T) => void {
    return (picked) => {
      setIsOpen(false);
      take(picked);
    };
  }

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
          onPick={closing(onPick)}
          onGuest={onGuest && closing(onGuest)}
        />
      </Sheet>
    </>
  );
}
