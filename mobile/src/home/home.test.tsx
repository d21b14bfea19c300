import {
  MINUTE,
  bookingRoutes,
  challengeRoutes,
  eventRoutes,
  gameRoutes,
  matchRoutes,
  paymentRoutes,
  toInstant,
} from '@sports-complex/contract';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { queryClient } from '@/api';
import { BRUNA, CAIO, GAME, ME, NOW, OPEN_GAME, refusal, renderScreen } from '../../test';
import { BOOKING, PADEL_2, SLOT, club } from '../../test/club';
import { HomeScreen } from '.';

const pageOf = <T,>(...items: T[]) => ({ items, next_cursor: null });
const NO_HABIT = { sport: null, usual_court_ids: [], usual: null, items: [] };
const OFFER = { ...SLOT, resource_name: 'Padel 1', sport: 'padel' as const, price_cents: 4000 };

const heldFor = (minutes: number) => ({
  ...BOOKING,
  status: 'held' as const,
  hold_expires_at: toInstant(Date.parse(NOW) + minutes * MINUTE),
});

function emptyClub() {
  const { server, announce } = club();
  server.on(bookingRoutes.suggestions, NO_HABIT);
  for (const route of [challengeRoutes.open, eventRoutes.list, matchRoutes.unsettled, gameRoutes.open])
    server.on(route, pageOf<never>());
  server.on(paymentRoutes.debts, { ...pageOf<never>(), total_cents: 0 });
  return { server, announce };
}

async function openHome(reply) {
  const { server } = emptyClub();
  server.on(bookingRoutes.list, reply);
  await renderScreen(<HomeScreen />);
  return server;
}

test('with nothing yet, each section says what to do next', async () => {
  await openHome(pageOf());
  for (const prompt of ['No bookings yet – find a court', 'No open challenges', 'No events scheduled'])
    expect(await screen.findByText(prompt)).toBeVisible();
  expect(screen.queryByText(/Not found|Couldn't load|need players/)).toBeNull();
});

test.each([
  ['a hold counts down', heldFor(5.5), /^Held for 5:\d\d$/],
  ['a hold that has run out is gone', heldFor(-1), 'No bookings yet – find a court'],
  ['a game names its players', GAME, /With Bruna and Leo · need 1$/],
  [
    "a challenge's game names the opponent",
    { ...GAME, user_id: BRUNA.id, opponent_id: ME.id },
    /Against Bruna Teixeira$/,
  ],
])('%s', async (_, booking, text) => {
  await openHome(pageOf(booking));
  expect(await screen.findByText(text)).toBeVisible();
});

test('bookings that fail to load offer a retry', async () => {
  const server = await openHome(refusal(503, 'busy', 'The server is busy.'));
  await screen.findByText('The server is busy.');
  server.on(bookingRoutes.list, pageOf(BOOKING));
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(await screen.findByText(/^Next booking/)).toBeVisible();
});

test('an offered slot that is taken gives way to another', async () => {
  const { server, announce } = emptyClub();
  server.on(bookingRoutes.suggestions, { ...NO_HABIT, items: [OFFER] });
  await renderScreen(<HomeScreen />);
  await screen.findByText(/Padel 1/);
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  server.on(bookingRoutes.suggestions, {
    ...NO_HABIT,
    items: [{ ...OFFER, resource_id: PADEL_2.id, resource_name: 'Padel 2' }],
  });
  await announce('booked');
  expect(await screen.findByText(/Padel 2/)).toBeVisible();
});

test('the usual game opens Confirm with its players', async () => {
  emptyClub().server.on(bookingRoutes.suggestions, {
    ...NO_HABIT,
    usual: { ...OFFER, players: [BRUNA, CAIO] },
  });
  await renderScreen(<HomeScreen />);
  fireEvent.press(await screen.findByText(/With Bruna and Caio/));
  expect(router.push).toHaveBeenCalledWith({
    pathname: '/book',
    params: expect.objectContaining({ ...SLOT, player_ids: `${BRUNA.id},${CAIO.id}` }),
  });
});

test("open games leave out one that clashes with the member's own", async () => {
  const { server } = emptyClub();
  server.on(bookingRoutes.list, pageOf(GAME));
  server.on(
    gameRoutes.open,
    pageOf(OPEN_GAME, { ...OPEN_GAME, id: CAIO.id, starts_at: GAME.starts_at, ends_at: GAME.ends_at }),
  );
  await renderScreen(<HomeScreen />);
  await screen.findByText(/^Next booking/);
  await screen.findByRole('button', { name: 'Join Tomorrow, 20:00 · Padel 2' });
  expect(screen.getAllByRole('button', { name: /^Join/ })).toHaveLength(1);
});

test('a suspended member is told so, and offered no game', async () => {
  const { server } = emptyClub();
  server.on(gameRoutes.open, pageOf(OPEN_GAME));
  await renderScreen(<HomeScreen />, { me: { suspended: true } });
  await screen.findByText('Your account is suspended');
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  expect(screen.queryByRole('button', { name: /See free courts|^Join/ })).toBeNull();
});
