import { NOTIFICATION_KINDS } from '@sports-complex/contract';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { PasswordSheet } from '@/auth';
import { useMoney } from '@/complex';
import { Avatar, Badge, Button, ListRow, Notice, Screen, Section, Sheet, Text } from '@/components/ui';
import { NotificationSettings } from '@/notifications';
import { signOut, useMe } from '@/session';
import { DeletionRequest } from './DeletionRequest';
import { ProfileSheet } from './ProfileSheet';

function Identity(): ReactNode {
  const me = useMe();
  return (
    <View className="flex-row items-center gap-4 py-1">
      <Avatar name={me.name} url={me.photo_url} size={68} />
      <View className="flex-1 gap-0.5">
        <Text variant="title" numberOfLines={2} maxFontSizeMultiplier={1.3}>
          {me.name}
        </Text>
        <Text variant="small" tone="muted" numberOfLines={2} maxFontSizeMultiplier={1.3}>
          {me.email}
        </Text>
        {me.role === 'staff' && <Badge label="Staff" tone="gold" />}
      </View>
    </View>
  );
}

export function SettingsScreen(): ReactNode {
  const me = useMe();
  const money = useMoney();
  const [sheet, setSheet] = useState<'profile' | 'password' | 'notifications' | null>(null);
  const close = (): void => setSheet(null);
  const kinds = NOTIFICATION_KINDS.length;
  return (
    <Screen title="Settings" header={<Identity />}>
      {me.suspended && (
        <Notice
          tone="danger"
          title="Your account is suspended"
          message="You can't book, join or post for now. Ask at the desk."
        />
      )}
      <Section title="Playing">
        <ListRow
          icon="wallet-outline"
          title="Credit"
          subtitle={`${money(me.credit_cents)} to pay in the app`}
          onPress={() => router.push('/credit')}
        />
        <ListRow
          icon="people-outline"
          title="Friends"
          subtitle="The players you follow"
          onPress={() => router.push('/friends')}
        />
        <ListRow
          icon="stats-chart-outline"
          title="Your record"
          subtitle="Points and recent matches"
          onPress={() => router.push(`/players/${me.id}`)}
        />
      </Section>
      <Section title="Account">
        <ListRow
          icon="person-outline"
          title="Name, photo and phone"
          subtitle={`Member no. ${me.number}`}
          onPress={() => setSheet('profile')}
        />
        <ListRow
          icon="key-outline"
          title="Password"
          subtitle={me.has_password ? 'Change it' : 'None yet: you sign in by code'}
          onPress={() => setSheet('password')}
        />
        <ListRow
          icon="notifications-outline"
          title="Notifications"
          subtitle={`${kinds - me.muted_kinds.length} of ${kinds} kinds on`}
          onPress={() => setSheet('notifications')}
        />
      </Section>
      <Button label="Sign out" icon="log-out-outline" variant="outline" onPress={signOut} />
      <DeletionRequest />

      {sheet === 'profile' && <ProfileSheet onClose={close} />}
      {sheet === 'password' && (
        <PasswordSheet
          title="Password"
          message="Saving a new password signs your other devices out."
          asksCurrent={me.has_password}
          onClose={close}
        />
      )}
      <Sheet tall open={sheet === 'notifications'} title="Notifications" onClose={close}>
        <NotificationSettings />
      </Sheet>
    </Screen>
  );
}
