import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  SOCKET_UNAUTHORIZED,
  accountRoutes,
  notificationRoutes,
  statusRoutes,
} from '@sports-complex/contract';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { call, newId, now, queryClient } from '@/api';
import { SignInScreen } from '@/auth';
import { Button, LiveDot } from '@/components/ui';
import { remember, usePreferences } from '@/lib/preferences';
import { InboxScreen } from '@/notifications';
import { useIsLive } from '@/realtime';
import { SettingsScreen } from '@/settings';
import { ME, NOW, fakeServer, launch, refusal, renderScreen } from '../../test';
import { useDevice } from './device';

const INBOX = {
  items: [
    {
      id: ME.id,
      kind: 'account' as const,
      text: 'Paid at the desk',
      link: { type: 'credit' as const },
      read: true,
      created_at: NOW,
    },
  ],
  next_cursor: null,
};
const storedReplies = async () => (await AsyncStorage.getItem('replies')) ?? '';
const Liveness = () => <LiveDot live={useIsLive()} />;
const signedOut = <SignInScreen />;

afterEach(() => jest.useRealTimers());

test('a relaunch with no connection shows what was loaded, disables writes, and recovers by itself', async () => {
  const server = fakeServer();
  server.on(notificationRoutes.list, INBOX);
  const signedIn = (
    <>
      <InboxScreen />
      <Button writes label="Book" onPress={jest.fn()} />
    </>
  );
  await renderScreen(signedIn);
  await waitFor(async () => expect(await storedReplies()).toContain('Paid at the desk'));
  const storedDevice = (await AsyncStorage.getItem('device'))!;

  screen.unmount();
  queryClient.clear();
  useDevice.setState({ token: null, typedAddress: '', clockOffset: 0 });
  await AsyncStorage.setItem('device', storedDevice);
  server.reachable = false;
  await useDevice.persist.rehydrate();
  launch({ signedIn, signedOut });

  expect(await screen.findByText('Offline')).toBeVisible();
  expect(screen.getByText('Paid at the desk')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Book' })).toBeDisabled();

  server.reachable = true;
  await waitFor(() => expect(screen.getByRole('button', { name: 'Book' })).toBeEnabled());
  expect(screen.queryByText('Offline')).toBeNull();
});

test('a refused token returns to Sign in', async () => {
  const server = fakeServer();
  await renderScreen(<SettingsScreen />, { signedOut });
  server.on(accountRoutes.me, refusal(401, 'not_signed_in', 'Sign in to continue.'));
  server.push({ type: 'changed', topics: ['me'] });
  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeVisible();
});

test('so does a session that the socket reports as ended', async () => {
  const server = fakeServer();
  await renderScreen(<SettingsScreen />, { signedOut });
  server.sockets.at(-1)!.drop(SOCKET_UNAUTHORIZED);
  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeVisible();
});

test('signing out ends the session and clears the cache', async () => {
  const server = fakeServer();
  server.on(accountRoutes.logOut, { ok: true });
  await renderScreen(<SettingsScreen />, { signedOut });
  await waitFor(async () => expect(await storedReplies()).toContain(ME.email));
  fireEvent.press(screen.getByRole('button', { name: 'Sign out' }));
  await screen.findByRole('button', { name: 'Sign in' });
  expect(server.calls(accountRoutes.logOut)[0]?.headers.authorization).toBe('Bearer test-token');
  expect(queryClient.getQueryData(['me'])).toBeUndefined();
  await waitFor(async () => expect(await storedReplies()).not.toContain(ME.email));
});

test('signing out offline ends the session on reconnecting, and leaves no choices behind', async () => {
  const server = fakeServer();
  server.on(accountRoutes.logOut, { ok: true });
  await renderScreen(<SettingsScreen />, { signedOut });
  remember({ payMethod: 'app' });
  server.goOffline();
  fireEvent.press(screen.getByRole('button', { name: 'Sign out' }));
  await screen.findByRole('button', { name: 'Sign in' });
  expect(usePreferences.getState().payMethod).toBe('desk');
  expect(await AsyncStorage.getItem('device')).toContain('"tokensToEnd":["test-token"]');

  server.reachable = true;
  await waitFor(() => expect(useDevice.getState().tokensToEnd).toEqual([]));
  expect(server.calls(accountRoutes.logOut)[0]?.headers.authorization).toBe('Bearer test-token');
});

test('a failed load offers a retry', async () => {
  const server = fakeServer();
  server.on(notificationRoutes.list, refusal(503, 'busy', 'The server is busy.'));
  await renderScreen(<InboxScreen />);
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  const retry = await screen.findByRole('button', { name: 'Try again' });
  server.on(notificationRoutes.list, INBOX);
  fireEvent.press(retry);
  expect(await screen.findByText('Paid at the desk')).toBeVisible();
});

test('a call gives up after 10 s, which does not count as offline', async () => {
  fakeServer().on(statusRoutes.read, () => new Promise(() => undefined));
  useDevice.setState({ typedAddress: 'http://complex.test' });
  jest.useFakeTimers();
  const failed = jest.fn();
  call(statusRoutes.read).catch(failed);
  await jest.advanceTimersByTimeAsync(9999);
  expect(failed).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(failed).toHaveBeenCalledWith(expect.objectContaining({ code: 'timeout' }));
  expect(onlineManager.isOnline()).toBe(true);
});

test('a socket that goes silent stops showing as live, and its replacement refetches', async () => {
  jest.useFakeTimers();
  const server = fakeServer();
  await renderScreen(<Liveness />);
  server.answersSockets = false;
  await act(() => jest.advanceTimersByTimeAsync(15_100));
  expect(screen.getByText('Reconnecting')).toBeVisible();

  const loads = server.calls(accountRoutes.me).length;
  server.answersSockets = true;
  await act(() => jest.advanceTimersByTimeAsync(10_000));
  expect(screen.getByText('Live')).toBeVisible();
  expect(server.calls(accountRoutes.me).length).toBeGreaterThan(loads);
});

test("time is the server's, however wrong the phone's clock", async () => {
  jest.useFakeTimers({ now: Date.parse('2019-01-01') });
  await renderScreen(null);
  expect(Math.abs(now() - Date.parse(NOW))).toBeLessThan(5000);
});

test('ids are version 4 UUIDs', () => {
  expect(newId()).toMatch(/^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/);
  expect(newId()).not.toBe(newId());
});
