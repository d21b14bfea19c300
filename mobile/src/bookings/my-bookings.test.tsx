import {
  type Booking,
  DAY,
  bookingRoutes,
  gameRoutes,
  paymentRoutes,
  toInstant,
} from '@sports-complex/contract';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { BRUNA, CAIO, GAME, ME, renderScreen } from '../../test';
import { BOOKING, club } from '../../test/club';
import { BookingScreen, BookingsScreen } from '.';

const mockWritten = jest.fn();
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: class {
    uri: string;
    write = mockWritten;
    constructor(...parts: string[]) {
      this.uri = parts.join('/');
    }
  },
}));

const press = async (name: string | RegExp) => fireEvent.press(await screen.findByRole('button', { name }));
const paidByMe = (booking: Booking, paid_cents: number) => ({
  ...booking,
  players: booking.players.map((player) => (player.id === ME.id ? { ...player, paid_cents } : player)),
});

function weeksOn(booking: Booking, weeks: number) {
  const later = (instant: string) => toInstant(Date.parse(instant) + weeks * 7 * DAY);
  return { ...booking, starts_at: later(booking.starts_at), ends_at: later(booking.ends_at) };
}

async function openList(items: Booking[], when = 'upcoming') {
  const { server } = club();
  server.on(bookingRoutes.list, ({ query }) => ({
    items: query.when === when ? items : [],
    next_cursor: null,
  }));
  await renderScreen(<BookingsScreen past={when === 'past'} />);
  return server;
}

async function openPage(booking: Booking, params = {}) {
  const { server } = club();
  server.on(bookingRoutes.read, booking);
  server.on(gameRoutes.partners, { items: [CAIO], next_cursor: null });
  await renderScreen(<BookingScreen id={booking.id} params={params} />);
  return server;
}

describe('in My bookings', () => {
  it("a game's link is sent with what a group chat needs to know", async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await openList([GAME]);
    await press('Send the link');
    expect(share.mock.calls[0]![0].message).toMatch(
      new RegExp(
        `^Padel 1 at Arena Sol: Fri 12 Mar, 18:00–19:00. We need 1, .10 each. Join the game: http.+/games/${GAME.id}.code=the-code$`,
      ),
    );
  });

  it('a booking is cancelled after a question that names the refunds', async () => {
    const server = await openList([{ ...paidByMe(GAME, 3000), paid_cents: 4000 }]);
    server.on(bookingRoutes.cancel, { ...GAME, status: 'cancelled' });
    await press('Cancel booking');
    await screen.findByText(/\$30 returns as credit.*What others paid returns to them/);
    await press('Yes, cancel it');
    expect(await screen.findByText('Booking cancelled')).toBeOnTheScreen();
  });

  it('one that starts within 12 hours is refused with no promise of a refund', async () => {
    await openList([paidByMe(BOOKING, 4000)]);
    await press('Cancel booking');
    expect(await screen.findByText(/can't be cancelled. Ask at the desk/)).toBeOnTheScreen();
    expect(screen.queryByText(/returns as credit/)).toBeNull();
  });

  it('a hold says that the credit is short only until it is topped up', async () => {
    const server = await openList([
      { ...BOOKING, status: 'held', hold_expires_at: '2027-03-10T09:10:00.000Z', due_cents: 12_000 },
    ]);
    await screen.findByText(/^You have \$100 of credit/);
    server.me = { ...ME, credit_cents: 20_000 };
    await act(async () => server.push({ type: 'changed', topics: ['me'] }));
    await waitFor(() => expect(screen.getByRole('button', { name: 'Pay $120' })).toBeEnabled());
    expect(screen.queryByText(/of credit/)).toBeNull();
  });

  it('a standing booking is one entry with its next weeks', async () => {
    await openList(
      [0, 1, 2].map((week) => ({ ...weeksOn(GAME, week), id: `week-${week}`, standing_id: GAME.id })),
    );
    expect(await screen.findAllByText('Every Friday, 18:00–19:00')).toHaveLength(1);
    await press('Fri 19 Mar');
    expect(router.push).toHaveBeenCalledWith('/bookings/week-1');
  });

  it.each([
    [
      'a lapsed hold on its own day',
      { ...weeksOn(GAME, 1), status: 'cancelled', cancel_reason: 'hold_lapsed' },
      'Book again',
      1,
    ],
    ["last week's game a week on", { ...weeksOn(GAME, -1), status: 'completed' }, 'Again next week', 0],
    ['an old game on the next such day', { ...weeksOn(GAME, -5), status: 'completed' }, 'Book again', 0],
  ] as const)('books %s, with its players', async (_, past, label, weeks) => {
    await openList([past], 'past');
    await press(label);
    const { starts_at, ends_at } = weeksOn(GAME, weeks);
    expect(router.push).toHaveBeenCalledWith({
      pathname: '/book',
      params: expect.objectContaining({ starts_at, ends_at, player_ids: BRUNA.id, guests: 'Leo' }),
    });
  });
});

describe("a game's page", () => {
  it('shows who has paid, and pays the share that it shows', async () => {
    const server = await openPage(GAME);
    server.on(paymentRoutes.pay, { status: 'paid' });
    expect(await screen.findByText('$40 · $10 each · $30 still to pay')).toBeVisible();
    expect(screen.getByLabelText('Bruna Teixeira')).toHaveTextContent(/Paid/);
    await press('Pay my share · $10');
    await waitFor(() =>
      expect(server.calls(paymentRoutes.pay)).toMatchObject([
        { body: { share: true, expected_cents: 1000 } },
      ]),
    );
  });

  it('lets a player leave but not move or cancel, and warns when their money stays', async () => {
    await openPage({ ...paidByMe(GAME, 1000), user_id: BRUNA.id, cancel_until: BOOKING.cancel_until });
    await press('Leave the game');
    expect(await screen.findByText(/too late to get your \$10 back/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Move|Extend|Cancel booking|Change players/ })).toBeNull();
  });

  it("puts a link's change of players to the owner, and saves only that", async () => {
    const server = await openPage(GAME, { add_ids: CAIO.id, remove_ids: BRUNA.id });
    server.on(bookingRoutes.update, GAME);
    await screen.findByText(/Bruna Teixeira will be taken out and told, and gets \$10 back/);
    await screen.findByRole('button', { name: 'Caio Duarte' });
    expect(server.calls(bookingRoutes.update)).toEqual([]);
    await press('Save');
    await waitFor(() =>
      expect(server.calls(bookingRoutes.update).map(({ body }) => body)).toEqual([
        { add_ids: [CAIO.id], remove_ids: [BRUNA.id] },
      ]),
    );
  });

  it("names a challenge's opponent, and leads to the challenge", async () => {
    await openPage({ ...GAME, opponent_id: BRUNA.id, challenge_id: CAIO.id });
    await press(/Challenge against Bruna Teixeira/);
    expect(router.push).toHaveBeenCalledWith(`/challenges/${CAIO.id}`);
  });

  it('goes to the share sheet as a calendar file', async () => {
    const server = await openPage(GAME);
    server.on(bookingRoutes.calendarFile, { filename: 'padel.ics', ics: 'BEGIN:VCALENDAR' });
    await press('Add to calendar');
    await waitFor(() =>
      expect(shareAsync).toHaveBeenCalledWith(
        'file:///cache/padel.ics',
        expect.objectContaining({ mimeType: 'text/calendar' }),
      ),
    );
    expect(mockWritten).toHaveBeenCalledWith('BEGIN:VCALENDAR');
  });
});
