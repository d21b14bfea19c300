import { availabilityRoutes, bookingRoutes, paymentRoutes } from '@sports-complex/contract';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { clearChangeLog } from '@/availability/change-log';
import { CourtsScreen } from '@/courts';
import { remember } from '@/lib/preferences';
import { refusal, renderScreen } from '../../test';
import { BOOKING, PADEL_2, SLOT, club, freeGrid, gate } from '../../test/club';
import { ConfirmScreen } from '.';

const press = async (name: string | RegExp) => fireEvent.press(await screen.findByRole('button', { name }));

async function openConfirm() {
  await renderScreen(<ConfirmScreen params={{ ...SLOT, move: undefined }} />);
  await screen.findByText('2 hours');
}

beforeEach(() => {
  clearChangeLog();
  remember({ payMethod: 'desk' });
});

afterEach(() => jest.useRealTimers());

describe('the grid', () => {
  it('changes a cell in place, and opens Booking Confirm from a free one', async () => {
    const { announce } = club();
    await renderScreen(<CourtsScreen />);
    await screen.findByLabelText('Padel 1, 18:00, free, $40');
    await announce('held');
    await screen.findByLabelText('Padel 1, 18:00, held');

    fireEvent.press(screen.getByLabelText('Padel 2, 18:00, free, $40'));
    expect(router.push).toHaveBeenCalledWith({
      pathname: '/book',
      params: { ...SLOT, resource_id: PADEL_2.id },
    });
  });

  it('keeps a change that overtook a slow fetch, and drops one older than the grid', async () => {
    const { server, announce } = club();
    const reply = gate();
    server.on(availabilityRoutes.courts, ({ query }) => reply.opened.then(() => freeGrid(query.date!, 5)));
    await renderScreen(<CourtsScreen />);
    await announce('booked', 6);
    await reply.open();
    await screen.findByLabelText('Padel 1, 18:00, booked');

    await announce('free', 4);
    expect(screen.getByLabelText('Padel 1, 18:00, booked')).toBeTruthy();
  });

  it('forgets old changes when the socket connects anew', async () => {
    const { server, announce } = club();
    await renderScreen(<CourtsScreen />);
    await announce('booked', 9);
    await screen.findByLabelText('Padel 1, 18:00, booked');
    await act(async () => server.push({ type: 'ready' }));
    expect(await screen.findByLabelText('Padel 1, 18:00, free, $40')).toBeTruthy();
  });
});

describe('Booking Confirm', () => {
  it('books another slot in one tap when its own is taken, with the same guests and way of paying', async () => {
    const { server, announce } = club();
    await openConfirm();
    await press('Add a guest');
    fireEvent.changeText(screen.getByPlaceholderText('Name'), ' Carla ');
    fireEvent.press(screen.getByRole('radio', { name: 'In the app' }));
    await announce('booked');
    await screen.findByText('Slot just taken');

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

  it('pays in the app by holding first', async () => {
    const { server } = club();
    server.on(bookingRoutes.create, { ...BOOKING, status: 'held', pay_method: 'app' });
    server.on(paymentRoutes.pay, { status: 'paid' });
    await openConfirm();
    fireEvent.press(screen.getByRole('radio', { name: 'In the app' }));
    await press('Book · $40');
    await waitFor(() =>
      expect(server.calls(paymentRoutes.pay)).toMatchObject([{ body: { booking_id: BOOKING.id } }]),
    );
  });
});
