import { accountRoutes } from '@sports-complex/contract';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { callQuietly, currentToken, invalidate, useIsOnline } from '@/api';
import { toast } from '@/components/ui';
import { onServerMessage } from '@/realtime';
import { rememberMe, useMe } from '@/session';
import { deviceNotifications } from './device-notifications';
import { rereadPermission, usePushPermission } from './hooks';
import { openNotice } from './links';
import { deliverPush, pushService } from './push-service';
import type { PushMessage } from './types';
import { useBookingReminders } from './useBookingReminders';

function show(message: PushMessage): void {
  toast.info(message.text, () => openNotice(message));
  void deviceNotifications.showInBackground?.(message);
}

async function saveToken(): Promise<void> {
  const push_token = await pushService.register();
  const saved = push_token && (await callQuietly(accountRoutes.updateMe, { body: { push_token } }));
  if (saved && currentToken()) rememberMe(saved);
}

function useRegistration(): void {
  const permission = usePushPermission();
  const online = useIsOnline();
  // Only when there is none, or two of a member's devices would keep replacing each other's.
  const needsToken = useMe().push_token === null;

  useEffect(() => {
    // A browser asks only after a tap, which Settings offers.
    if (Platform.OS !== 'web' && permission === 'undetermined')
      void pushService.register().then(rereadPermission);
  }, [permission]);

  useEffect(() => {
    if (permission === 'granted' && needsToken && online) void saveToken();
  }, [permission, needsToken, online]);
}

/** Brings notices from the socket to the screen for as long as a member is signed in. */
export function useNotificationDelivery(): void {
  useRegistration();
  useBookingReminders();
  useEffect(() => pushService.onReceive(show), []);
  useEffect(() => deviceNotifications.onOpened(openNotice), []);
  useEffect(
    () =>
      onServerMessage((message) => {
        if (message.type !== 'notification') return;
        void invalidate('notifications');
        if (!message.muted) deliverPush(message.notification);
      }),
    [],
  );
}
