import { SOCKET_UNAUTHORIZED, accountRoutes, bookingRoutes } from '@sports-complex/contract';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { getLastNotificationResponse } from 'expo-notifications';
import { router } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { currentToken, setServerAddress, setToken } from '@/api';
import { ME, refusal } from '../../test';
import { BOOKING, SLOT, club } from '../../test/club';

jest.unmock('expo-router');
jest.unmock('@react-navigation/native');
jest.mock('../../global.css', () => ({}));
// The router's testing library puts Reanimated's own mock in place of ours.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));

function boot(token: string | null, initialUrl = '/') {
  setServerAddress('http://complex.test');
  setToken(token);
  renderRouter(`${__dirname}/../../app`, { initialUrl });
}

const onHome = () => screen.findByRole('tab', { name: 'Home', selected: true });
const showing = (name: string) => screen.findByRole('heading', { name });
const press = async (name: string | RegExp, role = 'button') =>
  fireEventAsync.press(await screen.findByRole(role, { name }));

afterEach(() => jest.useRealTimers());

test('a player signs in, books a free cell, goes back and opens each tab', async () => {
  const { server } = club();
  server.on(accountRoutes.logIn, { token: 'fresh', user: ME });
  boot(null, '/sign-in');
  await fireEventAsync.changeText(await screen.findByLabelText('E-mail'), ME.email);
  await fireEventAsync.changeText(screen.getByLabelText('Password'), 'correct horse');
  await press('Sign in');
  await onHome();
  expect(router.canGoBack()).toBe(false);

  await press('Courts', 'tab');
  await fireEventAsync.press(await screen.findByLabelText('Padel 1, 18:00, free, $40'));
  server.on(bookingRoutes.list, { items: [BOOKING], next_cursor: null });
  await press('Book · $40');
  await showing('My bookings');
  expect(server.calls(bookingRoutes.create)).toMatchObject([{ body: SLOT }]);
  await press('Back');
  await showing('Courts');

  for (const tab of ['Ranking', 'Events']) {
    await press(tab, 'tab');
    await showing(tab);
  }
});

test.each(['/admin', '/admin/hours'])('a player who opens %s lands on Home', async (link) => {
  club();
  boot('player', link);
  await onHome();
  expect(screen.queryByRole('tab', { name: 'Admin' })).toBeNull();
});

test('staff open the Admin tab, and return to Sign in when their session ends', async () => {
  const { server } = club();
  server.me = { ...ME, role: 'staff' };
  boot('staff');
  await press('Admin', 'tab');
  await press(/^Opening hours/);
  await showing('Opening hours');
  server.sockets.at(-1)!.drop(SOCKET_UNAUTHORIZED);
  await showing('Ready to play?');
  expect(router.canGoBack()).toBe(false);
});

test('a stored token that is refused returns to Sign in', async () => {
  club().server.on(accountRoutes.me, refusal(401, 'not_signed_in', 'Sign in again.'));
  boot('expired');
  await showing('Ready to play?');
  expect(currentToken()).toBeNull();
});

test('a tapped reminder launches the app on its booking, over Home', async () => {
  const { server } = club();
  server.on(bookingRoutes.read, BOOKING);
  server.on(bookingRoutes.suggestions, { sport: null, items: [] });
  const notification = { request: { content: { data: { type: 'booking', id: BOOKING.id } } } };
  jest.mocked(getLastNotificationResponse).mockReturnValueOnce({ notification } as never);
  boot('player');
  await press('Back');
  await onHome();
  expect(server.calls(bookingRoutes.read)[0]?.params).toEqual({ id: BOOKING.id });
});
