import { accountRoutes, calendarFromOffsets, complexRoutes } from '@sports-complex/contract';
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { call, currentToken, loadDevice } from '@/api';
import { fetchUpcoming } from '@/bookings';
import { deviceNotifications } from './device-notifications';
import { mutesReminders, remindersFor } from './reminders';
import type { Reminder } from './types';

const TASK = 'refresh-reminders';
/** The least that Android allows. Both systems wait longer when they see fit. */
const EVERY_MINUTES = 15;

async function currentReminders(): Promise<Reminder[]> {
  if (!currentToken() || mutesReminders(await call(accountRoutes.me))) return [];
  const [{ utc_offsets }, bookings] = await Promise.all([call(complexRoutes.read), fetchUpcoming()]);
  return remindersFor(bookings, calendarFromOffsets(utc_offsets));
}

// With no push vendor, this is how a closed app learns of a booking made, moved or cancelled elsewhere.
defineTask(TASK, async () => {
  await loadDevice();
  const reminders = await currentReminders().catch(() => null);
  // An unreachable server leaves the reminders as they are. A session that has ended takes them away.
  if (!reminders && currentToken()) return BackgroundTaskResult.Failed;
  await deviceNotifications.replaceReminders?.(reminders ?? []);
  return BackgroundTaskResult.Success;
});

export function refreshInBackground(): Promise<void> {
  return registerTaskAsync(TASK, { minimumInterval: EVERY_MINUTES });
}
