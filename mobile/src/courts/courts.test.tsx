import {
  type Complex,
  type Place,
  applySlotChange,
  availabilityRoutes,
  bookingRoutes,
  complexRoutes,
  watchRoutes,
} from '@sports-complex/contract';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { clearChangeLog } from '@/availability/change-log';
import { forgetPreferences, remember, usePreferences } from '@/lib/preferences';
import { COMPLEX, renderScreen } from '../../test';
import { BOOKING, PADEL_1, PADEL_2, SLOT, club, freeGrid, gate } from '../../test/club';
import { CourtsScreen, MoveScreen } from '.';

const cell = (name: string) => screen.findByLabelText(new RegExp(`^${name}`));
const highlights = () => screen.queryAllByTestId('highlight');

beforeEach(() => {
  clearChangeLog();
  forgetPreferences();
});

it('highlights the one cell that changes, and none for a change of day', async () => {
  const { announce } = club();
  await renderScreen(<CourtsScreen />);
  await cell('Padel 1, 18:00, free');
  expect(highlights()).toHaveLength(0);

  await announce('booked');
  expect(await cell('Padel 1, 18:00, booked')).toContainElement(screen.getByTestId('highlight'));

  fireEvent.press(screen.getByRole('tab', { name: 'Thu 11 Mar' }));
  await cell('Padel 1, 18:00, free');
  expect(highlights()).toHaveLength(0);
});

it('filters by sport and time with no call, and remembers both', async () => {
  const { server } = club();
  const tennis = {
    ...COMPLEX.courts[0],
    id: '00000000-0000-4000-8000-0000000000c9',
    name: 'Clay',
    sport: 'tennis' as const,
  };
  server.on(complexRoutes.read, { ...COMPLEX, courts: [...COMPLEX.courts, tennis] });
  const asked: string[] = [];
  server.on(availabilityRoutes.courts, ({ query }) => {
    asked.push(query.date!);
    const grid = freeGrid(query.date!);
    return { ...grid, courts: [...grid.courts, { ...grid.courts[0], ...tennis }] };
  });
  await renderScreen(<CourtsScreen date="2027-03-11" />);
  await cell('Padel 1, 12:00');
  await waitFor(() => expect(new Set(asked).size).toBe(15));
  const calls = asked.length;

  fireEvent.press(screen.getByText('Tennis'));
  fireEvent.press(screen.getByLabelText('Filters: Any time'));
  fireEvent.press(screen.getByText('Evening'));
  expect(screen.getByLabelText(/^Clay, 17:00/)).toBeTruthy();
  expect(screen.queryByLabelText(/^Clay, 16:00/)).toBeNull();
  expect(screen.queryByLabelText(/^Padel 1/)).toBeNull();
  expect(usePreferences.getState()).toMatchObject({ sport: 'tennis', range: { from: 17 } });
  expect(asked).toHaveLength(calls);
});

const expectConfirm = (params: object) =>
  expect(router.push).toHaveBeenLastCalledWith({ pathname: '/book', params });
const place = (court: { id: string }, from: string, to: string): Place => ({
  resource_id: court.id,
  starts_at: `2027-03-10T${from}:00.000Z`,
  ends_at: `2027-03-10T${to}:00.000Z`,
});

it('changes a cell in place, and opens Booking Confirm from a free one', async () => {
  const { announce } = club();
  await renderScreen(<CourtsScreen />);
  await screen.findByLabelText('Padel 1, 18:00, free, $40');
  await announce('held');
  await screen.findByLabelText('Padel 1, 18:00, held');
  fireEvent.press(screen.getByLabelText('Padel 2, 18:00, free, $40'));
  expectConfirm({ ...SLOT, resource_id: PADEL_2.id });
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

it('offers a suspended member nothing to book', async () => {
  club();
  await renderScreen(<CourtsScreen />, { me: { suspended: true } });
  expect(await cell('Padel 1, 10:00, free, until 22:00')).toBeDisabled();
  expect(screen.getByText(/Your account is suspended/)).toBeVisible();
  fireEvent.press(screen.getByLabelText('Show as a list of times'));
  expect(await cell('Padel, 18:00')).toBeDisabled();
});

describe('with lengths and prices', () => {
  const complex: Complex = {
    ...COMPLEX,
    hours: COMPLEX.hours.map((day) => ({ ...day, opens: '15:00', slot_minutes: 30 })),
    courts: COMPLEX.courts.map((court) => ({
      ...court,
      lengths_minutes: [90, 60],
      covered: court === PADEL_2,
      avoid_gaps: court === PADEL_2,
    })),
    prices: [
      {
        court_ids: [PADEL_1.id, PADEL_2.id],
        weekdays: [3],
        from: '17:00',
        to: '22:00',
        price_per_hour_cents: 6000,
        label: 'Peak',
      },
    ],
  };

  function busyClub(...taken: Place[]) {
    const { server } = club();
    server.on(complexRoutes.read, complex);
    server.on(availabilityRoutes.courts, ({ query }) =>
      taken.reduce(
        (grid, booked) =>
          applySlotChange(grid, { ...booked, type: 'slot.changed', status: 'booked', revision: 1 }),
        freeGrid(query.date!, 1, complex),
      ),
    );
    return server;
  }

  it("draws taken time as one block, gives each start its game's price, and says where none fits", async () => {
    busyClub(place(PADEL_1, '18:00', '19:30'), place(PADEL_1, '19:30', '21:00'));
    await renderScreen(<CourtsScreen />);
    await screen.findByLabelText('Padel 1, 18:00, booked, until 21:00');
    expect(screen.getByLabelText('Padel 1, 16:00, free, $70')).toBeEnabled();
    expect(screen.getByLabelText('Padel 1, 17:30, too short for a game')).toBeDisabled();
    expect(screen.getByLabelText('Padel 2, 15:30, leaves a gap too short for a game')).toBeDisabled();
    fireEvent.press(screen.getByLabelText('Padel 1, 17:00, free, $60, 1 h'));
    expectConfirm(place(PADEL_1, '17:00', '18:00'));
  });

  it('lists the times at which a game fits on any court, picks the usual court, and is remembered', async () => {
    busyClub(place(PADEL_2, '18:00', '22:00')).on(bookingRoutes.suggestions, {
      sport: 'padel',
      usual_court_ids: [PADEL_2.id],
      usual: null,
      items: [],
    });
    await renderScreen(<CourtsScreen />);
    fireEvent.press(screen.getByLabelText('Show as a list of times'));
    expect(await screen.findByText('Evening · Peak')).toBeVisible();
    expect(usePreferences.getState().courtsView).toBe('times');
    fireEvent.press(screen.getByLabelText('Padel, 19:00, $90, last court, Peak'));
    expectConfirm(place(PADEL_1, '19:00', '20:30'));
    await waitFor(() => {
      fireEvent.press(screen.getByLabelText('Padel, 15:00, $60'));
      expectConfirm(place(PADEL_2, '15:00', '16:30'));
    });

    fireEvent.press(screen.getByLabelText('Filters: 1 h 30'));
    fireEvent.press(screen.getByRole('radio', { name: '1 h' }));
    fireEvent.press(screen.getByRole('switch', { name: 'Covered courts only' }));
    fireEvent.press(screen.getByLabelText('Show these times'));
    expect(screen.getByLabelText('Padel, 17:00, $60, Peak')).toBeVisible();
    expect(screen.queryByLabelText(/^Padel, 19:00/)).toBeNull();
  });

  it('watches a whole evening from one taken block', async () => {
    const server = busyClub(place(PADEL_1, '18:00', '19:30'));
    server.on(watchRoutes.create, ({ body }) => ({ ...body, id: BOOKING.id }));
    await renderScreen(<CourtsScreen />);
    fireEvent.press(await cell('Padel 1, 18:00, booked'));
    fireEvent.press(screen.getByRole('radio', { name: 'All evening' }));
    fireEvent.press(screen.getByLabelText('Tell me if it frees up'));
    await screen.findAllByText("You'll hear if it frees up");
    const { resource_id, ...evening } = place(PADEL_1, '17:00', '22:00');
    expect(server.calls(watchRoutes.create)).toMatchObject([{ body: { sport: 'padel', ...evening } }]);
  });

  it('moves a game at its own length, and shows what that adds or takes off', async () => {
    const booking = {
      ...BOOKING,
      ...place(PADEL_1, '16:00', '17:30'),
      price_cents: 7000,
      cancel_until: BOOKING.starts_at,
    };
    busyClub(booking, place(PADEL_1, '20:00', '22:00')).on(bookingRoutes.read, booking);
    remember({ minutes: 60 });
    await renderScreen(<MoveScreen id={booking.id} />);
    expect(await screen.findByLabelText('Padel 1, 15:00, free, −$10')).toBeEnabled();
    expect(screen.getByLabelText('Padel 2, 16:00, free, Same price')).toBeEnabled();
    expect(screen.getByLabelText('Padel 1, 19:00, too short for a game, until 20:00')).toBeDisabled();
    fireEvent.press(screen.getByLabelText('Padel 1, 17:00, free, +$20'));
    expectConfirm({ ...place(PADEL_1, '17:00', '18:30'), move: booking.id });
  });
});
