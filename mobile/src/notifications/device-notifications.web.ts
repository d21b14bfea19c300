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

  // Phones' browsers let only the service worker show one.
  async showInBackground({ text, id, link }) {
    if (!document.hidden || permission() !== 'granted') return;
    const registration = await navigator.serviceWorker.ready;
    await registration.showNotification(text, { icon: '/icon-192.png', tag: id, data: { id, link } });
  },

  onOpened(handler) {
    const open = ({ data }: MessageEvent): void => data.opened && handler(data.opened);
    navigator.serviceWorker?.addEventListener('message', open);
    return () => navigator.serviceWorker?.removeEventListener('message', open);
  },
};
