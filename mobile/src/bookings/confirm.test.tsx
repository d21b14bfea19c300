import { availabilityRoutes, bookingRoutes, complexRoutes, gameRoutes } from '@sports-complex/contract';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { clearChangeLog } from '@/availability/change-log';
import { remember } from '@/lib/preferences';
import { BRUNA, CAIO, COMPLEX, GAME, refusal, renderScreen } from '../../test';
import { BOOKING, PADEL_2, SLOT, club, freeGrid, gate } from '../../test/club';
import { ConfirmScreen } from '.';

const press = async (name: string | RegExp) => fireEvent.press(await screen.findByRole('button', { name }));

async function openConfirm(params = {}) {
  await renderScreen(<ConfirmScreen params={{ ...SLOT, ...params }} />);
  await screen.findByText('2 hours');
}

beforeEach(() => {
  clearChangeLog();
  remember({ payMethod: 'desk' });
});

afterEach(() => jest.useRealTimers());

describe('Booking Confirm', () => {
  it('books another slot in one tap when its own is taken, with the same guests and way of paying', async () => {
    const { server, announce } = club();
    await openConfirm();
    await press('Member or guest');
    fireEvent.changeText(screen.getByLabelText('Search by name'), ' Carla ');
    await press(/Add Carla as a guest/);
    fireEvent.press(screen.getByRole('radio', { name: 'In the app' }));
    await announce('booked');
    await screen.findByText('Slot just taken');
    expect(screen.getByRole('button', { name: 'Watch this time' })).toBeVisible();

    await press('Book · $40, Padel 2, Today, 18:00–19:00');
    await waitFor(() => expect(router.dismissTo).toHaveBeenCalledWith('/bookings'));
    expect(server.calls(bookingRoutes.create)).toMatchObject([
      { body: { ...SLOT, resource_id: PADEL_2.id, guests: ['Carla'], pay_method: 'app' } },
    ]);
  });

  it('believes a 409 before the grid has caught up', async () => {
    const { server } = club();
    await openConfirm();
    server.on(availabilityRoutes.courts, ({ query }) => gate().opened.then(() => freeGrid(query.date!)));
    server.on(bookingRoutes.create, refusal(409, 'slot_taken', 'Slot just taken'));
    await press('Book · $40');
    expect(await screen.findByText('Slot just taken')).toBeVisible();
  });

  it('knows a booking that the player made on another device, though the grid hears first', async () => {
    const { server, announce } = club();
    await openConfirm();
    const reply = gate();
    server.on(bookingRoutes.list, () => reply.opened.then(() => ({ items: [BOOKING], next_cursor: null })));
    await announce('booked');
    await waitFor(() => expect(screen.getByRole('button', { name: 'Book · $40' })).toBeDisabled());
    expect(screen.queryByText('Slot just taken')).toBeNull();
    await reply.open();
    await press('See your booking');
    expect(router.replace).toHaveBeenCalledWith(`/bookings/${BOOKING.id}`);
    expect(server.calls(availabilityRoutes.nearby)).toEqual([]);
  });

  it("raises no alarm over the player's own booking", async () => {
    const { server, announce } = club();
    const reply = gate();
    server.on(bookingRoutes.create, () => reply.opened.then(() => BOOKING));
    await openConfirm();
    await press('Book · $40');
    await waitFor(() => expect(server.calls(bookingRoutes.create)).toHaveLength(1));
    await announce('booked');
    await reply.open();
    await waitFor(() => expect(router.dismissTo).toHaveBeenCalledWith('/bookings'));
    expect(screen.queryByText('Slot just taken')).toBeNull();
    expect(server.calls(availabilityRoutes.nearby)).toEqual([]);
  });

  it('retries under the same Idempotency-Key', async () => {
    const { server } = club();
    server.on(bookingRoutes.create, refusal(503, 'unavailable', 'The server is busy.'));
    await openConfirm();
    await press('Book · $40');
    await screen.findByText('The server is busy.');
    server.on(bookingRoutes.create, BOOKING);
    await press(/Book · \$40|Try again/);
    await waitFor(() => expect(router.dismissTo).toHaveBeenCalledWith('/bookings'));
    const keys = server.calls(bookingRoutes.create).map(({ headers }) => headers['idempotency-key']);
    expect(keys).toEqual([expect.any(String), keys[0]]);
  });

  it('offers a retry after 10 s with no reply, and sends the same request again', async () => {
    jest.useFakeTimers();
    const { server, announce } = club();
    server.on(bookingRoutes.create, () => gate().opened.then(() => BOOKING));
    await openConfirm();
    await press('Book · $40');
    await announce('booked');
    await act(() => jest.advanceTimersByTimeAsync(10_000));
    expect(screen.getByText('This is taking too long')).toBeOnTheScreen();
    expect(screen.queryByText('Slot just taken')).toBeNull();

    server.on(bookingRoutes.create, BOOKING);
    await press('Try again');
    await waitFor(() => expect(router.dismissTo).toHaveBeenCalledWith('/bookings'));
    const [first, ...retries] = server.calls(bookingRoutes.create);
    expect(retries).toEqual([first]);
  });

  it('books anew when a retry finds that its first try has since lapsed', async () => {
    const { server } = club();
    const replies = [{ ...BOOKING, status: 'cancelled' as const }, BOOKING];
    server.on(bookingRoutes.create, () => replies.shift()!);
    await openConfirm();
    await press('Book · $40');
    await waitFor(() => expect(router.dismissTo).toHaveBeenCalledWith('/bookings'));
    const keys = server.calls(bookingRoutes.create).map(({ headers }) => headers['idempotency-key']);
    expect(new Set(keys).size).toBe(2);
  });

  it('sends a double tap under one key', async () => {
    const { server } = club();
    await openConfirm();
    const book = screen.getByRole('button', { name: 'Book · $40' });
    await act(async () => [book, book].forEach((button) => fireEvent.press(button)));
    await waitFor(() => expect(router.dismissTo).toHaveBeenCalledWith('/bookings'));
    const keys = server.calls(bookingRoutes.create).map(({ headers }) => headers['idempotency-key']);
    expect(new Set(keys).size).toBe(1);
  });

  it('stops offering 2 hours when the second is taken', async () => {
    const { server } = club();
    await openConfirm();
    const next = { ...SLOT, starts_at: SLOT.ends_at, ends_at: '2027-03-10T20:00:00.000Z' };
    server.push({ type: 'slot.changed', ...next, status: 'booked', revision: 2 });
    await waitFor(() => expect(screen.queryByText('2 hours')).toBeNull());
    expect(screen.getByRole('button', { name: 'Book · $40' })).toBeEnabled();
  });

  it('books and pays in one call, at the price that it showed', async () => {
    const { server } = club();
    await openConfirm();
    fireEvent.press(screen.getByRole('radio', { name: 'In the app' }));
    await press('Book · $40');
    await waitFor(() => expect(router.dismissTo).toHaveBeenCalledWith('/bookings'));
    expect(server.calls(bookingRoutes.create)).toMatchObject([
      { body: { paid_by: 'credit', expected_price_cents: 4000 } },
    ]);
  });

  it('shows a price that has changed, and books at it only on another tap', async () => {
    const { server } = club();
    server.on(
      bookingRoutes.create,
      refusal(409, 'price_changed', 'The price is now $50.', { price_cents: 5000 }),
    );
    await openConfirm();
    await press('Book · $40');
    await screen.findByText('The price is now $50.');
    await press('Book · $50');
    await waitFor(() =>
      expect(server.calls(bookingRoutes.create).map(({ body }) => body.expected_price_cents)).toEqual([
        4000, 5000,
      ]),
    );
  });

  it('itemises a price that crosses rates, and prices the other courts', async () => {
    const peak = {
      court_ids: [SLOT.resource_id],
      weekdays: [3],
      from: '18:30',
      to: '22:00',
      price_per_hour_cents: 6000,
      label: 'Peak',
    };
    const { server } = club();
    server.on(complexRoutes.read, { ...COMPLEX, prices: [peak] });
    await openConfirm();
    expect(await screen.findByText('30 min at $60 an hour · Peak')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Book · $50' })).toBeEnabled();
    fireEvent.press(screen.getByRole('radio', { name: 'Padel 2 · $40' }));
    expect(screen.getByRole('button', { name: 'Book · $40' })).toBeEnabled();
  });

  it('takes partners from its link and by a tap, and gives an open spot to a player who needs it', async () => {
    const { server } = club();
    server.on(gameRoutes.partners, { items: [BRUNA, CAIO], next_cursor: null });
    // The second has since been suspended, and so is not among the partners.
    await openConfirm({ player_ids: `${BRUNA.id},${BOOKING.id}` });
    await press('Need 2');
    await press('Caio Duarte');
    expect(screen.getByText(/^\$10 each/)).toBeVisible();
    await press('Book · $40');
    await waitFor(() =>
      expect(server.calls(bookingRoutes.create)).toMatchObject([
        { body: { player_ids: [BRUNA.id, CAIO.id], open_spots: 1 } },
      ]),
    );
  });

  it('points out a game on another court at the same time, and still books', async () => {
    club().server.on(bookingRoutes.list, { items: [BOOKING], next_cursor: null });
    await openConfirm({ resource_id: PADEL_2.id });
    expect(await screen.findByText('You have another game then')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Book · $40' })).toBeEnabled();
  });

  it('offers a suspended member no Book', async () => {
    club();
    await renderScreen(<ConfirmScreen params={SLOT} />, { me: { suspended: true } });
    expect(await screen.findByText('Your account is suspended')).toBeVisible();
    expect(screen.queryByRole('button', { name: /Book/ })).toBeNull();
  });
});

describe('a move', () => {
  const friday = (from: string, to: string) => ({
    starts_at: `2027-03-12T${from}:00.000Z`,
    ends_at: `2027-03-12T${to}:00.000Z`,
  });

  async function openMove(from: object, price_cents: number, to: object) {
    const players = [{ ...BOOKING.players[0]!, paid_cents: price_cents }];
    const paid = { ...GAME, ...from, players, price_cents, paid_cents: price_cents, due_cents: 0 };
    club().server.on(bookingRoutes.read, paid);
    await openConfirm({ ...to, move: paid.id });
  }

  it('to a shorter game says so, and shows what comes back', async () => {
    await openMove(friday('18:00', '20:00'), 8000, friday('12:00', '13:00'));
    expect(screen.getByText('This is 1 hour, and your booking is 2 hours.')).toBeVisible();
    expect(screen.getByText(/\$40 returns to your credit/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Move · $40 less' })).toBeEnabled();
  });

  it('to a later end is an extension, and shows what is taken', async () => {
    await openMove(friday('18:00', '19:00'), 6000, friday('18:00', '20:00'));
    expect(screen.getByText(/\$20 is taken from your credit/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Extend · $20 more' })).toBeEnabled();
  });
});
