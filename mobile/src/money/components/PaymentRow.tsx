import { type Payment, formatInstant } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useCalendar, useMoney } from '@/complex';
import { Badge, Button, Text } from '@/components/ui';
import { useUndoPayment } from '../hooks';
import { describePayment } from '../wording';

export function PaymentRow({ payment }: { payment: Payment }): ReactElement {
  const { id, payer_name, made_by_name, created_at, reversed, refunded_cents, left_cents } = payment;
  const calendar = useCalendar();
  const money = useMoney();
  const undo = useUndoPayment();
  const what = describePayment(payment, money);
  const taker = made_by_name && made_by_name !== payer_name && `taken by ${made_by_name}`;
  return (
    <View className="min-h-11 flex-row flex-wrap items-center gap-x-2">
      <View className="shrink grow basis-[140px]">
        <Text variant="small" weight="semibold" tone={left_cents > 0 ? 'default' : 'muted'} tabular>
          {[what, payer_name].filter(Boolean).join(' · ')}
        </Text>
        <Text variant="caption" tone="muted">
          {[formatInstant(calendar, created_at), taker].filter(Boolean).join(' · ')}
        </Text>
      </View>
      {reversed && <Badge label="Undone" />}
      {refunded_cents > 0 && (
        <Badge label={left_cents > 0 ? `${money(refunded_cents)} refunded` : 'Refunded'} />
      )}
      {!reversed && refunded_cents === 0 && (
        <Button
          label="Undo"
          accessibilityLabel={`Undo ${what}`}
          variant="ghost"
          size="small"
          className="-mr-3"
          writes
          loading={undo.isPending}
          onPress={() => undo.mutate(id)}
        />
      )}
    </View>
  );
}
