import { MINUTE, bookingRoutes, toInstant } from '@sports-complex/contract';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { queryClient } from '@/api';
import { ME, NOW, refusal, renderScreen } from '../../test';
import { BOOKING, PADEL_2, SLOT, club } from '../../test/club';
import { HomeScreen } from '.';

jest.mock('@/challenges', () => ({ OpenChallenges: () => null }));
jest.mock('@/events', () => ({ LatestEvents: () => null }));
jest.mock('@/matches', () => ({ ResultsToConfirm: () => null }));

const heldFor = (minutes: number) => ({
  ...BOOKING,
  status: 'held' as const,
  hold_expires_at: toInstant(Date.parse(NOW) + minutes * MINUTE),
});

async function openHome(reply) {
  const { server } = club();
  server.on(bookingRoutes.suggestions, { sport: null, items: [] });
  server.on(bookingRoutes.list, reply);
  await renderScreen(<HomeScreen />);
  return server;
}

test.each([
  ['a hold counts down', heldFor(5.5), /^Held for 5:\d\d$/],
  ['a hold that has run out is gone', heldFor(-1), 'No bookings yet – find a court'],
  [
    "a challenged player isn't asked to pay",
    { ...BOOKING, user_id: BOOKING.id, opponent_id: ME.id },
    /your opponent pays/,
  ],
])('%s', async (_, booking, text) => {
  await openHome({ items: [booking], next_cursor: null });
  expect(await screen.findByText(text)).toBeVisible();
});

test('bookings that fail to load offer a retry', async () => {
  const server = await openHome(refusal(503, 'busy', 'The server is busy.'));
  await screen.findByText('The server is busy.');
  server.on(bookingRoutes.list, { items: [BOOKING], next_cursor: null });
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(await screen.findByText(/^Next booking/)).toBeVisible();
});

test('an offered slot that is taken gives way to another', async () => {
  const { server, announce } = club();
  const offer = { ...SLOT, resource_name: 'Padel 1', sport: 'padel' as const, price_cents: 4000 };
  server.on(bookingRoutes.suggestions, { sport: 'padel', items: [offer] });
  await renderScreen(<HomeScreen />);
  await screen.findByText('Padel 1');
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  server.on(bookingRoutes.suggestions, {
    sport: 'padel',
    items: [{ ...offer, resource_id: PADEL_2.id, resource_name: 'Padel 2' }],
  });
  await announce('booked');
  expect(await screen.findByText('Padel 2')).toBeVisible();
});
