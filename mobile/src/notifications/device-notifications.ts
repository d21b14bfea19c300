import { notificationLink } from '@sports-complex/contract';
import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';
import { deviceStorage } from '@/lib/device-storage';
import type { DeviceNotifications, PushPermission, Reminder } from './types';

const CHANNEL = 'reminders';
const ASKED_KEY = 'asked-to-notify';

// Without a handler, a reminder that falls while the app is open is never shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function readPermission(): Promise<PushPermission> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  // Android 13 and later answer "denied" before the member has ever been asked.
  return canAskAgain && !(await deviceStorage.getItem(ASKED_KEY)) ? 'undetermined' : 'denied';
}

function openChannel(): Promise<unknown> {
  return Notifications.setNotificationChannelAsync(CHANNEL, {
    name: 'Booking reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function schedule(reminders: Reminder[]): Promise<void> {
  await openChannel();
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (!reminders.some(({ key }) => key === identifier))
      await Notifications.cancelScheduledNotificationAsync(identifier);
  }
  // One that is due is left alone: it has rung, or the phone is holding it back to save battery.
  for (const { key, text, link, inSeconds } of reminders.filter((reminder) => reminder.inSeconds > 0)) {
    await Notifications.scheduleNotificationAsync({
      identifier: key,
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
  permission: readPermission,

  async askPermission() {
    // Android shows its prompt only once a channel exists.
    await openChannel();
    await Notifications.requestPermissionsAsync();
    await deviceStorage.setItem(ASKED_KEY, 'yes');
    return readPermission();
  },

  openSettings: () => Linking.openSettings(),

  /** One replacement at a time, or a slow one could bring back a cancelled booking's reminder. */
  replaceReminders(reminders) {
    const replace = (): Promise<void> => schedule(reminders);
    scheduling = scheduling.then(replace, replace);
    return scheduling;
  },

  onOpened(handler) {
    function open(response: Notifications.NotificationResponse | null): void {
      const link = notificationLink.safeParse(response?.notification.request.content.data).data;
      if (!link) return;
      Notifications.clearLastNotificationResponse();
      handler({ link });
    }
    // The tap may be what launched the app.
    open(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },
};
