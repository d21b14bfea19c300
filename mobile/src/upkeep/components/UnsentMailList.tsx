import { type UnsentMail, type Upkeep, countOf } from '@sports-complex/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge, Button, ListRow, Section, Text, confirm } from '@/components/ui';
import { useDismissMail, useRetryMail } from '../hooks';

function UnsentRow({ user_id, name, phone, text, fault, will_retry }: UnsentMail): ReactElement {
  return (
    <ListRow
      title={name}
      subtitle={phone ?? undefined}
      onPress={() => router.push(`/admin/members/${user_id}`)}
    >
      <Text variant="small">{text}</Text>
      <Badge label={will_retry ? 'Still trying' : 'Given up'} tone={will_retry ? 'gold' : 'danger'} />
      {!will_retry && (
        <Text variant="small" tone="muted">
          {fault}
        </Text>
      )}
    </ListRow>
  );
}

export function UnsentMailList({ mail }: { mail: Upkeep['mail'] }): ReactElement {
  const { is_on, unsent, unsent_count } = mail;
  const retry = useRetryMail();
  const dismiss = useDismissMail();

  async function askAndDismiss(): Promise<void> {
    const agreed = await confirm({
      title: `Drop ${countOf(unsent.length, 'unsent mail')}?`,
      message: 'The notices stay in the app, but will not be e-mailed.',
      confirmLabel: 'Drop',
      destructive: true,
    });
    if (agreed) dismiss.mutate(unsent.map(({ number }) => number));
  }

  return (
    <Section title={countOf(unsent_count, 'unsent mail')}>
      <Text variant="small" tone="muted">
        These members see the notice only when they open the app, so ring those who must know.
        {unsent_count > unsent.length && ` The newest ${unsent.length} are listed.`}
      </Text>
      <View className="flex-row flex-wrap gap-2.5">
        {is_on && (
          <Button
            label="Try again now"
            size="small"
            className="grow"
            writes
            loading={retry.isPending}
            onPress={() => retry.mutate()}
          />
        )}
        <Button
          label="Clear the list"
          variant="secondary"
          size="small"
          className="grow"
          writes
          loading={dismiss.isPending}
          onPress={askAndDismiss}
        />
      </View>
      {unsent.map((item) => (
        <UnsentRow key={item.number} {...item} />
      ))}
    </Section>
  );
}
