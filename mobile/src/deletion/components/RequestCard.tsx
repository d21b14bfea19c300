import { type DeletionRequest, countOf, formatDate } from '@sports-complex/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useCalendar, useMoney } from '@/complex';
import { Badge, Button, Card, Notice, Text, confirm } from '@/components/ui';
import { useCompleteDeletion } from '../hooks';

const URGENT_DAYS = 7;

function describeDeadline(daysLeft: number): string {
  if (daysLeft === 0) return 'Due now';
  return `${countOf(Math.abs(daysLeft), 'day')} ${daysLeft > 0 ? 'left' : 'overdue'}`;
}

export function RequestCard({ request }: { request: DeletionRequest }): ReactElement {
  const { name, email, credit_cents, prepaid_cents, days_left } = request;
  const calendar = useCalendar();
  const money = useMoney();
  const complete = useCompleteDeletion(request.id);
  const owed = credit_cents + prepaid_cents;
  const prepaid =
    prepaid_cents > 0 ? `, and ${money(prepaid_cents)} paid for upcoming bookings and events` : '';

  async function askAndComplete(): Promise<void> {
    const payFirst =
      owed > 0
        ? `The ${money(owed)} that is theirs will be written off, unless you pay it out on their page first. `
        : '';
    const agreed = await confirm({
      title: `Delete the data of ${name}?`,
      message: `${payFirst}Their account, upcoming bookings, chat and photos go. Past bookings and matches show "Deleted player". This can't be undone.`,
      confirmLabel: 'Delete for good',
      destructive: true,
    });
    if (agreed) complete.mutate();
  }

  return (
    <Card accessibilityLabel={name}>
      <View className="flex-row flex-wrap items-start gap-x-3 gap-y-2">
        <View className="shrink grow">
          <Text weight="bold">{name}</Text>
          <Text variant="small" tone="muted">
            {email}
          </Text>
          <Text variant="small" tone="muted">
            Asked on {formatDate(calendar.dateOf(request.created_at))}
          </Text>
        </View>
        <Badge label={describeDeadline(days_left)} tone={days_left <= URGENT_DAYS ? 'danger' : 'neutral'} />
      </View>
      {owed > 0 && (
        <Notice
          tone="warning"
          title={`Pay out ${money(owed)} first`}
          message={`They have ${money(credit_cents)} of credit${prepaid}.`}
        />
      )}
      <View className="flex-row flex-wrap gap-2.5">
        <Button
          label="Open member"
          variant="secondary"
          size="small"
          className="grow"
          onPress={() => router.push(`/admin/members/${request.user_id}`)}
        />
        <Button
          label="Delete data"
          variant="danger"
          size="small"
          className="grow"
          writes
          loading={complete.isPending}
          onPress={askAndComplete}
        />
      </View>
    </Card>
  );
}
