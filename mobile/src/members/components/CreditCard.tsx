import type { Member } from '@sports-complex/contract';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useMoney } from '@/complex';
import { Button, Card, Text } from '@/components/ui';
import { type CreditDirection, CreditSheet } from './CreditSheet';

export function CreditCard({ member }: { member: Member }): ReactElement {
  const money = useMoney();
  const [direction, setDirection] = useState<CreditDirection>();
  return (
    <>
      <Card variant="primary" accessibilityLabel="Credit">
        <View>
          <Text variant="label" tone="gold">
            Credit
          </Text>
          <Text variant="title" tabular>
            {money(member.credit_cents)}
          </Text>
        </View>
        <View className="flex-row flex-wrap gap-2.5">
          <Button
            label="Add credit"
            variant="gold"
            size="small"
            writes
            className="grow"
            onPress={() => setDirection('add')}
          />
          <Button
            label="Take off"
            variant="outline"
            size="small"
            writes
            disabled={member.credit_cents === 0}
            className="grow"
            onPress={() => setDirection('take')}
          />
        </View>
      </Card>
      {direction && (
        <CreditSheet member={member} direction={direction} onClose={() => setDirection(undefined)} />
      )}
    </>
  );
}
