import { newId } from '@/api';
import { deviceStorage } from '@/lib/device-storage';
import { deviceNotifications } from './device-notifications';
import type { PushMessage, PushService } from './types';

const TOKEN_KEY = 'push-token';

const handlers = new Set<(message: PushMessage) => void>();

/** The local version's only source of messages: the socket and the test button call it. */
export function deliverPush(message: PushMessage): void {
  for (const handler of handlers) handler(message);
}

/** The local version. No vendor is behind its token, so it reaches the app only while that is open. */
export const pushService: PushService = {
  async register() {
    if ((await deviceNotifications.askPermission()) !== 'granted') return null;
    const token = (await deviceStorage.getItem(TOKEN_KEY)) ?? `local-${newId()}`;
    await deviceStorage.setItem(TOKEN_KEY, token);
    return token;
  },
  onReceive(handler) {
    handlers.add(handler);
    return () => void handlers.delete(handler);
  },
  permission: () => deviceNotifications.permission(),
};
