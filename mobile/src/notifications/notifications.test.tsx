import {
  HOUR,
  MINUTE,
  type Notification,
  accountRoutes,
  bookingRoutes,
  notificationRoutes,
  reminderTime,
} from '@sports-complex/contract';
import { focusManager } from '@tanstack/react-query';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { registerTaskAsync } from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { router } from 'expo-router';
import { queryClient, syncClock } from '@/api';
import {
  InboxButton,
  InboxScreen,
  NotificationSettings,
  PushPermissionBanner,
  pushService,
  useNotificationDelivery,
} from '@/notifications';
import { ME, NOW, fakeServer, refusal, renderScreen } from '../../test';
import { BOOKING } from '../../test/club';

const NOTICE: Notification = {
  id: '00000000-0000-4000-8000-0000000000e1',
  kind: 'booking_made',
  text: 'The desk booked Padel 1 for you.',
  link: { type: 'booking', id: BOOKING.id },
  read: false,
  created_at: NOW,
};

const [foregroundHandler] = jest.mocked(Notifications.setNotificationHandler).mock.calls[0]!;

function Delivery() {
  useNotificationDelivery();
  return <InboxButton />;
}

test('a notice shows at once and is counted; a switched-off one does neither', async () => {
  const server = fakeServer();
  await renderScreen(<Delivery />);
  server.push({ type: 'notification', notification: { ...NOTICE, read: true }, muted: true });
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  expect(screen.queryByText(NOTICE.text)).toBeNull();
  expect(screen.getByRole('button', { name: 'Inbox' })).toBeVisible();
  server.on(notificationRoutes.unread, { count: 1 });
  server.push({ type: 'notification', notification: NOTICE, muted: false });
  expect(await screen.findByText(NOTICE.text)).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Inbox, 1 unread' })).toBeVisible();
});

test('a notice in the inbox opens what it is about and is marked as read', async () => {
  const server = fakeServer();
  server.on(notificationRoutes.list, { items: [NOTICE], next_cursor: null });
  server.on(notificationRoutes.markRead, { ok: true });
  await renderScreen(<InboxScreen />);
  fireEvent.press(await screen.findByText(NOTICE.text));
  expect(router.push).toHaveBeenCalledWith(`/bookings/${BOOKING.id}`);
  await waitFor(() => expect(server.calls(notificationRoutes.markRead)[0]?.body).toEqual({ id: NOTICE.id }));
});

test('the token is saved on the user, a kind can be muted, and the test button fires the handlers', async () => {
  const server = fakeServer();
  await renderScreen(
    <>
      <Delivery />
      <NotificationSettings />
    </>,
  );
  await waitFor(() => expect(server.me.push_token).toMatch(/^local-/));
  fireEvent.press(screen.getByRole('switch', { name: 'New events' }));
  await waitFor(() => expect(server.me.muted_kinds).toEqual(['event_new']));
  fireEvent.press(screen.getByRole('button', { name: 'Send a test notification' }));
  expect(await screen.findByText('This is a test notification.')).toBeOnTheScreen();
});

describe("the phone's reminders", () => {
  let scheduled: Notifications.NotificationRequestInput[];

  beforeEach(() => {
    scheduled = [];
    const cancel = async (id?: string) =>
      void (scheduled = scheduled.filter(({ identifier }) => identifier !== id));
    jest.mocked(Notifications.cancelScheduledNotificationAsync).mockImplementation(cancel);
    jest
      .mocked(Notifications.getAllScheduledNotificationsAsync)
      .mockImplementation(async () => scheduled as never);
    jest.mocked(Notifications.scheduleNotificationAsync).mockImplementation(async (request) => {
      void cancel(request.identifier);
      return String(scheduled.push(request));
    });
  });

  async function openWithBooking() {
    const server = fakeServer();
    server.on(bookingRoutes.list, {
      items: [BOOKING, { ...BOOKING, id: ME.id, status: 'held' }],
      next_cursor: null,
    });
    await renderScreen(<Delivery />);
    await waitFor(() => expect(scheduled).toHaveLength(1));
    return server;
  }

  function wakeInBackground() {
    const [name] = jest.mocked(registerTaskAsync).mock.calls[0]!;
    return jest.requireMock('expo-task-manager').tasks.get(name)();
  }

  test('are held for a confirmed booking, and not once it is cancelled', async () => {
    const server = await openWithBooking();
    const { content, trigger } = scheduled[0]!;
    expect(content).toMatchObject({
      body: 'Padel 1, 18:00–19:00',
      data: { type: 'booking', id: BOOKING.id },
    });
    const hoursAhead = (Date.parse(reminderTime(BOOKING.starts_at)) - Date.parse(NOW)) / HOUR;
    expect((trigger as { seconds: number }).seconds / 3600).toBeCloseTo(hoursAhead, 1);

    server.on(bookingRoutes.list, { items: [], next_cursor: null });
    server.push({ type: 'changed', topics: ['bookings'] });
    await waitFor(() => expect(scheduled).toEqual([]));
  });

  test('keep one that is due but delayed, and do not ring it again once it has rung', async () => {
    await openWithBooking();
    screen.unmount();
    syncClock(new Date(Date.parse(reminderTime(BOOKING.starts_at)) + 5 * MINUTE).toISOString());
    await wakeInBackground();
    expect(scheduled).toHaveLength(1);
    scheduled = [];
    await wakeInBackground();
    expect(scheduled).toEqual([]);
  });

  test('show while the app is open', async () => {
    expect(await foregroundHandler?.handleNotification({} as never)).toMatchObject({
      shouldShowBanner: true,
    });
  });

  test('catch up when the app returns to the foreground', async () => {
    const server = await openWithBooking();
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));
    focusManager.setFocused(false);
    server.on(bookingRoutes.list, { items: [], next_cursor: null });
    focusManager.setFocused(true);
    await waitFor(() => expect(scheduled).toEqual([]));
  });

  test('outlast a closed app and an unreachable server, but not a cancellation made elsewhere', async () => {
    const server = await openWithBooking();
    screen.unmount();
    server.reachable = false;
    await wakeInBackground();
    expect(scheduled).toHaveLength(1);

    server.reachable = true;
    server.on(bookingRoutes.list, { items: [], next_cursor: null });
    await wakeInBackground();
    expect(scheduled).toEqual([]);
  });

  test('go with a session that ends while the app is closed', async () => {
    const server = await openWithBooking();
    screen.unmount();
    server.on(accountRoutes.me, refusal(401, 'not_signed_in', 'Sign in to continue.'));
    await wakeInBackground();
    expect(scheduled).toEqual([]);
  });
});

test('a refusal shows the banner and saves no token', async () => {
  const denied = {
    granted: false,
    status: 'denied',
    canAskAgain: true,
  } as Notifications.NotificationPermissionsStatus;
  jest.mocked(Notifications.getPermissionsAsync).mockResolvedValue(denied);
  jest.mocked(Notifications.requestPermissionsAsync).mockResolvedValue(denied);
  const server = fakeServer();
  await renderScreen(
    <>
      <Delivery />
      <PushPermissionBanner />
    </>,
  );
  expect(await screen.findByText('Notifications are off')).toBeVisible();
  expect(server.calls(accountRoutes.updateMe)).toEqual([]);
});

test('Android\'s "denied" before the member has been asked is not taken for a refusal', async () => {
  const denied = {
    granted: false,
    status: 'denied',
    canAskAgain: true,
  } as Notifications.NotificationPermissionsStatus;
  jest.mocked(Notifications.getPermissionsAsync).mockResolvedValue(denied);
  expect(await pushService.permission()).toBe('undetermined');
  expect(await pushService.register()).toBeNull();
  expect(await pushService.permission()).toBe('denied');
});
