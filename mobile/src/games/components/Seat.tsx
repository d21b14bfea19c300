import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar, Icon, Text } from '@/components/ui';

const FACE_SIZE = 36;

type Sitter = { name: string; photo_url?: string | null };

/** With nobody in it, an open spot. */
export function Face({ of }: { of?: Sitter }): ReactElement {
  if (of) return <Avatar name={of.name} url={of.photo_url} size={FACE_SIZE} />;
  return (
    <View
      className="items-center justify-center rounded-full border border-dashed border-primary-outline"
      style={{ width: FACE_SIZE, height: FACE_SIZE }}
    >
      <Icon name="add" size={16} tone="primary" />
    </View>
  );
}

type Props = { of?: Sitter; label: string; note?: string; children?: ReactNode };

/** One line of a game's players. What stands beside a long name drops below it. */
export function Seat({ of, label, note, children }: Props): ReactElement {
  return (
    <View role="group" aria-label={label} className="min-h-10 flex-row items-center gap-3">
      <Face of={of} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <View className="shrink">
          <Text weight="semibold">{label}</Text>
          {note ? (
            <Text variant="small" tone="muted">
              {note}
            </Text>
          ) : null}
        </View>
        {children}
      </View>
    </View>
  );
}

export function OpenSeat({ game }: { game: { open_spots: number; open_note: string } }): ReactElement | null {
  if (game.open_spots === 0) return null;
  const label = game.open_spots === 1 ? 'Open to members' : `${game.open_spots} spots open to members`;
  return <Seat label={label} note={game.open_note} />;
}
