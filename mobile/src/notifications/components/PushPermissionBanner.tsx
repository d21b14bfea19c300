import type { ReactNode } from 'react';
import { Button, Notice } from '@/components/ui';
import { deviceNotifications } from '../device-notifications';
import { usePushPermission } from '../hooks';

export function PushPermissionBanner(): ReactNode {
  const { openSettings } = deviceNotifications;
  if (usePushPermission() !== 'denied') return null;
  return (
    <Notice
      tone="warning"
      title="Notifications are off"
      message={`Allow them in your ${openSettings ? "phone's" : "browser's"} settings. Until then, notices wait in your inbox.`}
    >
      {openSettings && <Button label="Open settings" variant="outline" size="small" onPress={openSettings} />}
    </Notice>
  );
}
