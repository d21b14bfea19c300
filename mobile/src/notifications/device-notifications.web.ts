import type { DeviceNotifications, PushPermission } from './types';

/** Browsers refuse notifications over plain HTTP without asking, which is not the member's refusal. */
const isAvailable = (): boolean => window.isSecureContext && 'Notification' in window;

function permission(): PushPermission {
  return !isAvailable() || Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

export const deviceNotifications: DeviceNotifications = {
  permission: async () => permission(),

  async askPermission() {
    if (isAvailable()) await Notification.requestPermission();
    return permission();
  },

  showInBackground(text, onOpen) {
    if (!document.hidden || permission() !== 'granted') return;
    try {
      new Notification(text, { icon: '/icon-192.png' }).onclick = () => {
        window.focus();
        onOpen();
      };
    } catch {
      // Chrome on Android lets no page do this. The notice is in the inbox all the same.
    }
  },
};
