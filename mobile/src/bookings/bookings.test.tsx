import {
  type Booking,
  type CourtGrid,
  type SlotStatus,
  availabilityRoutes,
  bookingRoutes,
  calendarFromOffsets,
  paymentRoutes,
  slotsOn,
} from '@sports-complex/contract';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { clearChangeLog } from '@/availability/change-log';
import { CourtsScreen } from '@/courts';
import { remember } from '@/lib/preferences';
import { COMPLEX, ME, NOW, fakeServer, refusal, renderScreen } from '../../test';
import { ConfirmScreen } from '.';

const [PADEL_1, PADEL_2] = COMPLEX.courts;
const TIMETABLE = { calendar: calendarFromOffsets(COMPLEX.utc_offsets), hours: COMPLEX.hours };
const SLOT = {
  resource_id: PADEL_1.id,
  starts_at: '2027-03-10T18:00:00.000Z',
  ends_at: '2027-03-10T19:00:00.000Z',
};
const BOOKING: Booking = {
  ...SLOT,
  id: '00000000-0000-4000-8000-0000000000b1',
  user_id: ME.id,
  opponent_id: null,
  resource_type: 'court',
  resource_name: 'Padel 1',
  sport: 'padel',
  guests: [],
  status: 'confirmed',
  cancel_reason: null,
  pay_method: 'desk',
  payment_status: 'none',
  price_cents: 4000,
  hold_expires_at: null,
  match_id: null,
  created_at: NOW,
};

function freeGrid(date: string, revision = 1): CourtGrid {
  const slots = slotsOn(TIMETABLE, 'court', date);
  const courts = COMPLEX.courts.map((court) => ({ ...court, statuses: slots.map(() => 'free' as const) }));
  return { date, revision, slots, blocks: [], courts };
}

function club() {
  const server = fakeServer();
  const other = {
    ...SLOT,
    resource_id: PADEL_2.id,
    resource_name: 'Padel 2',
    sport: 'padel' as const,
    price_cents: 4000,
  };
  server.on(availabilityRoutes.courts, ({ query }) => freeGrid(query.date!));
  server.on(availabilityRoutes.nearby, { items: [other], next_cursor: null });
  server.on(bookingRoutes.list, { items: [], next_cursor: null });
  server.on(bookingRoutes.create, BOOKING);
  const announce = (status: SlotStatus, revision = 2) =>
    act(async () => server.push({ type: 'slot.changed', ...SLOT, status, revision }));
  return { server, announce };
}

function gate() {
  let open = () => {};
  const opened = new Promise<void>((resolve) => (open = resolve));
  return { opened, open: () => act(async () => open()) };
}

const press = async (name: string | RegExp) => fireEvent.press(await screen.findByRole('button', { name }));

async function openConfirm() {
  await renderScreen(<ConfirmScreen params={{ ...SLOT, move: undefined }} />);
  await screen.findByText('2 hours');
}

beforeEach(() => {
  clearChangeLog();
  remember({ payMethod: 'desk' });
});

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
  it('offers another slot when its own is taken, and keeps the guests', async () => {
    const { server, announce } = club();
    await openConfirm();
    await press('Add a guest');
    fireEvent.changeText(screen.getByPlaceholderText('Name'), ' Carla ');
    await announce('booked');
    await screen.findByText('Slot just taken');

    await press(/18:00, Padel 2, free/);
    await press('Book · $40');
    await waitFor(() =>
      expect(server.calls(bookingRoutes.create)).toMatchObject([
        { body: { resource_id: PADEL_2.id, guests: ['Carla'] } },
      ]),
    );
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
    await waitFor(() => expect(router.replace).toHaveBeenCalledWith('/bookings'));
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
    await waitFor(() => expect(router.replace).toHaveBeenCalledWith('/bookings'));
    const keys = server.calls(bookingRoutes.create).map(({ headers }) => headers['idempotency-key']);
    expect(keys).toEqual([expect.any(String), keys[0]]);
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
