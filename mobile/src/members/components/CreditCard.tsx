import type { Member } from '@sports-complex/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useMoney } from '@/complex';
import { Button, Card, Text } from '@/components/ui';
import { useEditor } from '@/lib/useEditor';
import { type CreditDirection, CreditSheet } from './CreditSheet';

export function CreditCard({ member }: { member: Member }): ReactElement {
  const money = useMoney();
  const editor = useEditor<CreditDirection>();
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
            onPress={() => editor.edit('add')}
          />
          <Button
            label="Take off"
            variant="outline"
            size="small"
            writes
            disabled={member.credit_cents === 0}
            className="grow"
            onPress={() => editor.edit('take')}
          />
        </View>
      </Card>
      <CreditSheet
        key={editor.key}
        open={editor.open}
        member={member}
        direction={editor.item}
        onClose={editor.close}
      />
    </>
  );
}
