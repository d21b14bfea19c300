import { formatSpan } from '@sports-complex/contract';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useCalendar, useMoney } from '@/complex';
import { Button, IconButton, PinnedText, Surface, Text } from '@/components/ui';
import type { Mover } from '../useMover';

function Bar({ text, children }: { text: string; children: ReactNode }): ReactElement {
  return (
    <Surface dark>
      <PinnedText>
        <View className="flex-row items-center gap-2 bg-chrome px-4 py-2">
          <Text role="status" variant="small" weight="semibold" className="flex-1">
            {text}
          </Text>
          {children}
        </View>
      </PinnedText>
    </Surface>
  );
}

/** Says what is being moved, and then offers to undo it. */
export function MoveBar({ mover }: { mover: Mover }): ReactNode {
  const calendar = useCalendar();
  const money = useMoney();
  const { lifted, last } = mover;
  if (lifted && lifted.grabbedAt === undefined) {
    return (
      <Bar text={`Tap a new start for ${lifted.booking.player_name}, on any day.`}>
        <Button autoFocus label="Don't move" size="small" variant="secondary" onPress={mover.dismiss} />
      </Bar>
    );
  }
  if (!last) return null;
  const { before, after } = last;
  const refunded = before.paid_cents - after.paid_cents;
  const refund = before.user_id ? 'went back as credit' : 'is to be paid back';
  const text = [
    `${before.player_name} now has ${after.resource_name}, ${formatSpan(calendar, after)}.`,
    after.price_cents !== before.price_cents && `It costs ${money(after.price_cents)}.`,
    refunded > 0 && `${money(refunded)} ${refund}.`,
  ];
  return (
    <Bar text={text.filter(Boolean).join(' ')}>
      <Button
        label="Undo"
        accessibilityLabel="Undo the move"
        size="small"
        writes
        loading={mover.isBusy}
        onPress={mover.undo}
      />
      <IconButton icon="close" label="Dismiss" onPress={mover.dismiss} />
    </Bar>
  );
}
