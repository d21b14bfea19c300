import { notificationLink } from '@sports-complex/contract';
import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';
import type { DeviceNotifications, PushPermission, Reminder } from './types';

const CHANNEL = 'reminders';

function permissionIn({ granted, status }: Notifications.NotificationPermissionsStatus): PushPermission {
  return granted ? 'granted' : status;
}

async function schedule(reminders: Reminder[]): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  for (const { text, link, inSeconds } of reminders) {
    await Notifications.scheduleNotificationAsync({
      content: { title: 'Your booking is coming up', body: text, data: link },
      // An interval holds even when the phone's clock is wrong.
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
        seconds: inSeconds,
        channelId: CHANNEL,
      },
    });
  }
}

let scheduling = Promise.resolve();

export const deviceNotifications: DeviceNotifications = {
  permission: async () => permissionIn(await Notifications.getPermissionsAsync()),

  async askPermission() {
    // Android shows its prompt only once a channel exists.
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: 'Booking reminders',
      importance: Notifications.AndroidImportance.HIGH,
    });
    return permissionIn(await Notifications.requestPermissionsAsync());
  },

  openSettings: () => Linking.openSettings(),

  /** One replacement at a time, or a slow one could bring back a cancelled booking's reminder. */
  replaceReminders(reminders) {
    const replace = (): Promise<void> => schedule(reminders);
    scheduling = scheduling.then(replace, replace);
    return scheduling;
  },

  onReminderOpened(handler) {
    function open(response: Notifications.NotificationResponse | null): void {
      const link = notificationLink.safeParse(response?.notification.request.content.data).data;
      if (!link) return;
      Notifications.clearLastNotificationResponse();
      handler(link);
    }
    // The tap may be what launched the app.
    open(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },
};
