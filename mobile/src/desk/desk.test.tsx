import {
  type DeskDay,
  type StaffBooking,
  bookingRoutes,
  complexRoutes,
  deskRoutes,
  rankingRoutes,
  standingRoutes,
  tillRoutes,
} from '@sports-complex/contract';
import { fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { COMPLEX, DESK_BOOKING, ME, fakeServer, refusal, renderScreen } from '../../test';
import { DeskScreen } from '.';

const [padel1, padel2] = COMPLEX.courts;
const at = (time: string) => `2027-03-10T${time}:00.000Z`;
const ZED: StaffBooking = {
  ...DESK_BOOKING,
  id: '00000000-0000-4000-8000-0000000000b2',
  user_id: null,
  players: [],
  player_name: 'Zé Walker',
  starts_at: at('09:00'),
  ends_at: at('11:00'),
  price_cents: 8000,
  share_cents: 8000,
  due_cents: 8000,
};

const button = (name: string | RegExp) => screen.findByLabelText(name);
const press = async (name: string | RegExp) => fireEventAsync.press(await button(name));

/** Wednesday at 09:00, with Padel 2 dearer from 17:00. */
async function openDesk(changes: Partial<DeskDay> = {}, date?: string) {
  const server = fakeServer();
  const day = {
    open: { starts_at: at('08:00'), ends_at: at('22:00') },
    bookings: [ZED, DESK_BOOKING],
    blocks: [],
    refunds_owed: [],
    taken_cents: 1500,
    paid_at_desk_cents: 0,
    paid_in_app_cents: 0,
    unpaid_cents: 12_000,
    ...changes,
  };
  const peak = {
    court_ids: [padel2.id],
    weekdays: [3],
    from: '17:00',
    to: '22:00',
    price_per_hour_cents: 6000,
    label: 'Peak',
  };
  server.on(complexRoutes.read, { ...COMPLEX, prices: [peak] });
  server.on(deskRoutes.day, ({ query }) => ({ ...day, date: query.date! }));
  server.on(deskRoutes.toTell, { items: [], next_cursor: null });
  server.on(tillRoutes.bill, {
    paid_cents: 0,
    due_cents: 0,
    payment_status: 'none',
    owner: null,
    payments: [],
  });
  server.on(rankingRoutes.players, ({ query }) => ({
    items: query.q === 'bruno' ? [{ ...ME, is_friend: false, detail: null }] : [],
    next_cursor: null,
  }));
  server.on(bookingRoutes.create, ZED);
  server.on(bookingRoutes.update, ({ body }) => ({ ...DESK_BOOKING, ...body }));
  await renderScreen(<DeskScreen date={date} />, { me: { role: 'staff' } });
  const bodies = (route: Parameters<typeof server.calls>[0]) => server.calls(route).map(({ body }) => body);
  return { server, day, bodies };
}

async function enterName(name: string) {
  fireEvent.changeText(screen.getByLabelText('Who is it for?'), name);
  await fireEventAsync(screen.getByLabelText('Who is it for?'), 'submitEditing');
  await button('Change');
}

test("draws each booking once, as tall as it is long, with a line for now and the day's figures", async () => {
  await openDesk({ bookings: [ZED, { ...DESK_BOOKING, price_cents: 0, due_cents: 0 }] });
  expect(await button('Padel 1, 09:00–11:00, Zé Walker, Owes $80')).toHaveStyle({ top: 61, height: 118 });
  expect(await button('Padel 1, 18:00–19:00, Bruno Costa, No charge')).toBeTruthy();
  expect(screen.getByTestId('now')).toBeTruthy();
  expect(screen.getByLabelText("The day's figures")).toHaveTextContent('Taken $15Owed $120Full 11%');
});

test("shows bookings off today's slots and hours, under a block, and on a court that has gone", async () => {
  const gone = {
    resource_id: ME.id,
    resource_name: 'Old court',
    starts_at: at('22:30'),
    ends_at: at('23:45'),
  };
  const block = {
    id: ME.id,
    series_id: ME.id,
    resource_id: padel1.id,
    reason: 'Rain',
    starts_at: at('00:00'),
    ends_at: at('23:59'),
  };
  await openDesk({ bookings: [ZED, { ...DESK_BOOKING, ...gone }], blocks: [block] });
  for (const name of [
    /^Padel 1, 09:00–11:00, Zé/,
    'Padel 1, 11:00, Rain, blocked',
    /^Old court, 22:30–23:45/,
  ])
    expect(await button(name)).toBeTruthy();
});

test('books a walk-in with a phone and takes the money in one call, at the price shown', async () => {
  const { bodies } = await openDesk();
  await press('Padel 2, 16:00, free');
  await enterName(' Mai ');
  fireEvent.changeText(screen.getByLabelText('Phone'), '555 0100');
  for (const name of ['2 hours', 'Cash', 'Book · $100']) await press(name);
  await waitFor(() => expect(screen.queryByLabelText(/^Book ·/)).toBeNull());
  expect(bodies(bookingRoutes.create)).toMatchObject([
    {
      ends_at: at('18:00'),
      walk_in_name: 'Mai',
      walk_in_phone: '555 0100',
      paid_by: 'cash',
      expected_price_cents: 10_000,
    },
  ]);
});

test('notices that the second hour has gone, and still books the first', async () => {
  const { server, day } = await openDesk();
  await press('Padel 2, 12:00, free');
  await enterName('Kim');
  await press('2 hours');
  day.bookings = [{ ...ZED, resource_id: padel2.id, starts_at: at('13:00'), ends_at: at('14:00') }];
  server.push({ type: 'changed', topics: ['desk'] });
  await screen.findByText('Slot just taken');
  expect(await button('Book · $80')).toBeDisabled();
  await press('1 hour');
  expect(await button('Book · $40')).toBeEnabled();
});

test('books a member every week, once staff have seen the weeks that clash', async () => {
  const { server, bodies } = await openDesk();
  const dates = ['2027-03-24'];
  server.on(standingRoutes.create, ({ body }) =>
    body.skip_dates ? { id: ME.id, bookings: [] } : refusal(409, 'weeks_clash', 'Taken.', { dates }),
  );
  await press('Padel 2, 12:00, free');
  await enterName('bruno');
  fireEvent.press(screen.getByRole('switch', { name: 'Every week' }));
  await press('Book · $40 a week');
  await screen.findByText(/Wed 24 Mar/);
  await press('Skip it and book the rest');
  await waitFor(() => expect(screen.queryByLabelText(/^Book ·/)).toBeNull());
  expect(bodies(standingRoutes.create).at(-1)).toMatchObject({
    user_id: ME.id,
    until: '2027-06-09',
    skip_dates: dates,
  });
});

test('moves a booking with Move and a tap, and undoes that at its old price', async () => {
  const { bodies } = await openDesk({ bookings: [ZED, { ...DESK_BOOKING, price_cents: 3000 }] });
  await press(/^Padel 1, 18:00/);
  await press('Move');
  expect(screen.queryByLabelText(/^Move to (Padel 1, 10:00|Kiosk)/)).toBeNull();
  await press('Move to Padel 2, 19:00, $60');
  await press('Undo the move');
  await waitFor(() =>
    expect(bodies(bookingRoutes.update)).toEqual([
      { resource_id: padel2.id, starts_at: at('19:00'), ends_at: at('20:00'), expected_price_cents: 6000 },
      { resource_id: padel1.id, starts_at: at('18:00'), ends_at: at('19:00'), price_cents: 3000 },
    ]),
  );
});

test('a game under way is lengthened or shortened in one tap, and only it can be a no-show', async () => {
  const { bodies } = await openDesk();
  await press(/^Padel 1, 18:00/);
  expect(screen.queryByText('No-show')).toBeNull();
  await press('Close');
  await press(/^Padel 1, 09:00/);
  for (const name of ['No-show', '−1 hour · −$40']) expect(await button(name)).toBeEnabled();
  await press('+1 hour · +$40');
  await button('Undo the move');
  expect(bodies(bookingRoutes.update)).toMatchObject([{ starts_at: at('09:00'), ends_at: at('12:00') }]);
});

test('says where the money goes before cancelling', async () => {
  const { server } = await openDesk({ bookings: [{ ...DESK_BOOKING, paid_cents: 1000, due_cents: 3000 }] });
  server.on(bookingRoutes.cancel, DESK_BOOKING);
  await press('Padel 1, 18:00–19:00, Bruno Costa, Owes $30 of $40');
  await press('Cancel booking');
  await screen.findByText(/^\$10 has been paid. Members get theirs back as credit/);
  await press('Cancel and refund');
  await waitFor(() => expect(server.calls(bookingRoutes.cancel)).toHaveLength(1));
});

test('a search leads to the day of what it finds', async () => {
  const { server } = await openDesk({ bookings: [] });
  const later = { ...ZED, starts_at: '2027-04-02T09:00:00.000Z', ends_at: '2027-04-02T11:00:00.000Z' };
  server.on(deskRoutes.search, { items: [later], next_cursor: null });
  server.on(deskRoutes.booking, later);
  await press('Find a booking');
  fireEvent.changeText(screen.getByPlaceholderText('Name or phone'), 'walker');
  await fireEventAsync.press(await screen.findByText('Zé Walker'));
  await screen.findByText('Padel 1 · Fri 2 Apr, 09:00–11:00 · $80');
  await waitFor(
    () => expect(router.setParams).toHaveBeenLastCalledWith({ date: '2027-04-02', booking: ZED.id }),
    { timeout: 10_000 },
  );
});

test('lists a walk-in to tell once for all their weeks, even on a closed day with a mistyped address', async () => {
  const { server, bodies } = await openDesk({ open: null, bookings: [] }, 'soon');
  const weeks = [ZED.id, DESK_BOOKING.id].map((id) => ({ ...ZED, id, phone: '555 0100', why: 'New floor' }));
  server.on(deskRoutes.toTell, { items: weeks, next_cursor: null });
  server.on(deskRoutes.markTold, { ok: true });
  await screen.findByText('Closed on this day');
  server.push({ type: 'changed', topics: ['desk'] });
  await fireEventAsync.press(await screen.findByText('1 to tell'));
  await press('Told Zé Walker');
  await waitFor(() =>
    expect(bodies(deskRoutes.markTold)).toEqual([{ booking_ids: [ZED.id, DESK_BOOKING.id] }]),
  );
});
