import {
  type DeskBooking,
  type DeskDay,
  type ListedEvent,
  type SlotStatus,
  availabilityRoutes,
  bookingRoutes,
  calendarFromOffsets,
  blockRoutes,
  deskRoutes,
  eventRoutes,
  memberRoutes,
  newBlock,
  overlaps,
  slotsOn,
} from '@sports-complex/contract';
import { fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { COMPLEX, DESK_BOOKING, ME, fakeServer, refusal, renderScreen } from '../../test';
import { DeskScreen } from '.';

const [padel1, padel2] = COMPLEX.courts;
const calendar = calendarFromOffsets(COMPLEX.utc_offsets);
const hours = COMPLEX.hours.filter(({ weekday }) => weekday !== 4);
const at = (hour: string) => `2027-03-10T${hour}:00:00.000Z`;
const ZED: DeskBooking = {
  ...DESK_BOOKING,
  id: '00000000-0000-4000-8000-0000000000b2',
  user_id: null,
  player_name: 'Zé Walker',
  starts_at: at('09'),
  ends_at: at('11'),
  price_cents: 8000,
};

const button = (name: string | RegExp) => screen.findByRole('button', { name });
const press = async (name: string | RegExp) => fireEventAsync.press(await button(name));

/** Wednesday at 09:00. Thursdays are closed. */
async function openDesk(changes: Partial<DeskDay> = {}, date?: string) {
  const server = fakeServer();
  const totals = { paid_at_desk_cents: 1500, paid_in_app_cents: 2500, unpaid_cents: 12_000 };
  const day = { bookings: [ZED, DESK_BOOKING], refunds_owed: [], ...totals, ...changes };
  server.on(deskRoutes.day, ({ query }) => ({ ...day, date: query.date! }));
  server.on(availabilityRoutes.courts, ({ query }) => {
    const slots = slotsOn({ calendar, hours }, 'court', query.date!);
    const courts = COMPLEX.courts.map((court) => ({
      ...court,
      statuses: slots.map((slot): SlotStatus =>
        day.bookings.some((booking) => booking.resource_id === court.id && overlaps(booking, slot))
          ? 'booked'
          : 'free',
      ),
    }));
    return { date: query.date!, revision: 1, slots, blocks: [], courts };
  });
  server.on(availabilityRoutes.kiosks, ({ query }) => ({
    date: query.date!,
    revision: 1,
    slots: slotsOn({ calendar, hours }, 'kiosk', query.date!),
    blocks: [],
    kiosks: [{ ...COMPLEX.kiosks[0], statuses: ['free', 'free'] }],
  }));
  server.on(memberRoutes.list, ({ query }) => ({ items: query.q === 'ana' ? [ME] : [], next_cursor: null }));
  server.on(bookingRoutes.create, ZED);
  server.on(bookingRoutes.cancel, ZED);
  server.on(blockRoutes.create, ({ body }) => ({ ...newBlock.parse(body), id: ME.id }));
  server.on(deskRoutes.markPaid, ZED);
  server.on(deskRoutes.markNoShow, ZED);
  await renderScreen(<DeskScreen date={date} />, { me: { role: 'staff' } });
  return server;
}

async function enterName(name: string) {
  fireEvent.changeText(screen.getByLabelText('Who is it for?'), name);
  await fireEventAsync(screen.getByLabelText('Who is it for?'), 'submitEditing');
  await button('Change');
}

test("shows names, each debt once, and the day's takings", async () => {
  await openDesk();
  expect(await button(/^Padel 1, 09:00/)).toHaveTextContent('Zé WalkerOwes $80');
  expect(await button(/^Padel 1, 10:00/)).toHaveTextContent('Zé Walkerfrom 09:00');
  for (const total of ['$15', '$25', '$120']) expect(screen.getByText(total)).toBeTruthy();
  expect(await button('18:00–19:00 · Padel 1')).toHaveTextContent(/Bruno Costa.*Owes \$40/);
});

test('books a walk-in for two hours of a slot that has started, and takes the money in the same step', async () => {
  const server = await openDesk();
  await press('Padel 2, 09:00, free');
  await enterName(' Kim ');
  fireEvent.press(screen.getByRole('radio', { name: '2 hours' }));
  fireEvent.press(screen.getByRole('switch', { name: 'Paid now' }));
  await press('Book · $80');
  await waitFor(() =>
    expect(server.calls(deskRoutes.markPaid)).toMatchObject([
      { params: { id: ZED.id }, body: { paid: true } },
    ]),
  );
  expect(server.calls(bookingRoutes.create)).toMatchObject([
    { body: { resource_id: padel2.id, starts_at: at('09'), ends_at: at('11'), walk_in_name: 'Kim' } },
  ]);
});

test('reserves a kiosk for a member, and retries under the same key', async () => {
  const server = await openDesk();
  server.on(bookingRoutes.create, refusal(500, 'internal', 'Something went wrong.'));
  await press('Kiosks');
  await press('Kiosk 1, 17:00, free');
  await enterName('ana');
  await press('Book · $50');
  await screen.findByText('Something went wrong.');
  await press('Book · $50');
  await waitFor(() => expect(server.calls(bookingRoutes.create)).toHaveLength(2));
  const [first, second] = server.calls(bookingRoutes.create);
  expect(first?.body).toMatchObject({ resource_type: 'kiosk', user_id: ME.id });
  expect(second).toEqual(first);
});

test('notices that the second hour has gone, and still books the first', async () => {
  const server = await openDesk();
  await press('Padel 2, 12:00, free');
  await enterName('Kim');
  fireEvent.press(screen.getByRole('radio', { name: '2 hours' }));
  const taken = { resource_id: padel2.id, starts_at: at('13'), ends_at: at('14') };
  server.push({ type: 'slot.changed', ...taken, status: 'booked', revision: 2 });
  await screen.findByText('Slot just taken');
  expect(await button('Book · $80')).toBeDisabled();
  fireEvent.press(screen.getByRole('radio', { name: '1 hour' }));
  expect(await button('Book · $40')).toBeEnabled();
});

test('says that a member is suspended before anything is sent', async () => {
  const server = await openDesk();
  server.on(memberRoutes.list, { items: [{ ...ME, suspended: true }], next_cursor: null });
  await press('Padel 2, 12:00, free');
  await enterName('ana');
  expect(screen.getByText('This member is suspended')).toBeTruthy();
  expect(await button('Book · $40')).toBeDisabled();
});

test('finds a booking by a name typed without its accent, and marks it paid', async () => {
  const server = await openDesk({ bookings: [DESK_BOOKING, ZED] });
  await button(/^Padel 1, 09:00/);
  await press('Find a booking');
  fireEvent.changeText(screen.getByLabelText('Player, guest or court'), 'walker ze');
  fireEvent(screen.getByLabelText('Player, guest or court'), 'submitEditing');
  await press('Mark $80 paid');
  await waitFor(() => expect(server.calls(deskRoutes.markPaid)).toMatchObject([{ params: { id: ZED.id } }]));
});

test('offers a no-show only once a booking has started', async () => {
  const server = await openDesk();
  await press(/^Padel 1, 18:00/);
  expect(screen.queryByText('Mark as a no-show')).toBeNull();
  await press('Close');
  await press(/^Padel 1, 09:00/);
  await press('Mark as a no-show');
  await waitFor(() =>
    expect(server.calls(deskRoutes.markNoShow)).toMatchObject([{ body: { no_show: true } }]),
  );
});

test("says where a member's money goes before cancelling", async () => {
  const server = await openDesk({
    bookings: [{ ...DESK_BOOKING, payment_status: 'paid', pay_method: 'app' }],
  });
  await press('Padel 1, 18:00, Bruno Costa, Paid');
  expect(screen.queryByText('Mark as unpaid')).toBeNull();
  await press('Cancel booking');
  await screen.findByText('$40 goes back to their credit, and they get a notice.');
  await press('Cancel and refund');
  await waitFor(() => expect(server.calls(bookingRoutes.cancel)).toHaveLength(1));
});

test('a walk-in can be paid back on a closed day', async () => {
  const server = await openDesk({ bookings: [], refunds_owed: [ZED] }, '2027-03-11');
  server.on(deskRoutes.markPaidBack, ZED);
  await screen.findByText('Closed on this day');
  await press('Pay back');
  await press('Yes, paid back');
  await waitFor(() =>
    expect(server.calls(deskRoutes.markPaidBack)).toMatchObject([{ params: { id: ZED.id } }]),
  );
});

test('keeps the day in the address, and takes a mistyped one for today', async () => {
  await openDesk({}, 'soon');
  await button(/^Today, Wed 10 Mar/);
  await press('Day before');
  expect(router.setParams).toHaveBeenLastCalledWith({ date: '2027-03-09' });
  await press('Today');
  expect(router.setParams).toHaveBeenLastCalledWith({ date: undefined });
});

test('blocks every court for a weekly class', async () => {
  const server = await openDesk();
  await press('Padel 1, 15:00, free');
  await press('Block this time instead');
  await press('Class');
  await press('All courts');
  fireEvent.press(screen.getByRole('radio', { name: 'Every week' }));
  await press('Block');
  await waitFor(() => expect(server.calls(blockRoutes.create)).toHaveLength(1));
  expect(server.calls(blockRoutes.create)[0]?.body).toEqual({
    resource_ids: [padel1.id, padel2.id],
    reason: 'Class',
    starts_at: at('15'),
    ends_at: at('16'),
    repeat_weekly_until: '2027-03-17',
  });
});

test("takes a block's reason and times from an event", async () => {
  const server = await openDesk();
  const open = {
    title: 'Spring Open',
    starts_at: '2027-03-13T09:00:00.000Z',
    ends_at: '2027-03-14T18:00:00.000Z',
  };
  server.on(eventRoutes.list, { items: [{ id: ME.id, ...open } as ListedEvent], next_cursor: null });
  await press('Padel 1, 15:00, free');
  await press('Block this time instead');
  await press('Event');
  await press('Spring Open');
  await press('Block');
  const { title: reason, ...span } = open;
  await waitFor(() =>
    expect(server.calls(blockRoutes.create)).toMatchObject([{ body: { reason, ...span } }]),
  );
});

test('offline, the day stays readable and nothing can be marked', async () => {
  const server = await openDesk();
  await press(/^Padel 1, 09:00/);
  server.goOffline();
  for (const name of ['Mark $80 paid', 'Mark as a no-show', 'Cancel booking'])
    expect(await button(name)).toBeDisabled();
});
