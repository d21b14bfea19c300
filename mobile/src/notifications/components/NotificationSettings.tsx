import { NOTIFICATION_KINDS, type NotificationKind } from '@sports-complex/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, Text, Toggle, toast } from '@/components/ui';
import { useMe, useUpdateMe } from '@/session';
import { rereadPermission, usePushPermission } from '../hooks';
import { KINDS } from '../kinds';
import { deliverPush, pushService } from '../push-service';
import { PushPermissionBanner } from './PushPermissionBanner';

export function NotificationSettings(): ReactNode {
  const saved = useMe().muted_kinds;
  const permission = usePushPermission();
  const update = useUpdateMe();
  // A switch moves at once, and moves back if saving fails.
  const muted = (update.isPending && update.variables.muted_kinds) || saved;

  function setWanted(kind: NotificationKind, wanted: boolean): void {
    update.mutate({ muted_kinds: wanted ? muted.filter((other) => other !== kind) : [...muted, kind] });
  }

  async function allow(): Promise<void> {
    const push_token = await pushService.register();
    if (push_token) update.mutate({ push_token });
    else toast.info('This device did not allow notifications. They still reach your inbox.');
    await rereadPermission();
  }

  return (
    <View className="gap-3">
      <PushPermissionBanner />
      {permission === 'undetermined' && (
        <Button
          writes
          label="Allow on this device"
          icon="notifications-outline"
          size="small"
          onPress={allow}
        />
      )}
      <Button
        label="Send a test notification"
        variant="secondary"
        size="small"
        onPress={() => deliverPush({ text: 'This is a test notification.', link: { type: 'settings' } })}
      />
      <Text variant="small" tone="muted">
        A kind that you switch off brings no badge, pop-up or e-mail.
      </Text>
      <View>
        {NOTIFICATION_KINDS.map((kind) => (
          <Toggle
            key={kind}
            writes
            label={KINDS[kind].label}
            value={!muted.includes(kind)}
            onChange={(wanted) => setWanted(kind, wanted)}
          />
        ))}
      </View>
    </View>
  );
}
