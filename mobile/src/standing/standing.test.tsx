import { type StandingBooking, standingRoutes } from '@sports-complex/contract';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { DESK_BOOKING, fakeServer, renderScreen } from '../../test';
import { StandingScreen } from '.';

const STANDING: StandingBooking = {
  ...DESK_BOOKING,
  first_date: '2027-01-06',
  time: '18:00',
  minutes: 60,
  until: '2027-03-10',
  weeks_left: 1,
  ended: false,
};

const press = async (name: string) => fireEventAsync.press(await screen.findByRole('button', { name }));

async function openOneThatRunsOut() {
  const server = fakeServer();
  const weeks = { id: STANDING.id, bookings: [{ ...DESK_BOOKING, paid_cents: 4000 }] };
  server.on(standingRoutes.list, { items: [STANDING], next_cursor: null });
  server.on(standingRoutes.read, { ...STANDING, ...weeks });
  server.on(standingRoutes.renew, weeks);
  server.on(standingRoutes.end, weeks);
  await renderScreen(<StandingScreen />, { me: { role: 'staff' } });
  await screen.findByText('To renew');
  await press('Bruno Costa');
  return server;
}

test('renews one that is about to run out', async () => {
  const server = await openOneThatRunsOut();
  for (const name of ['Renew', 'A year', 'Renew']) await press(name);
  await screen.findAllByText('1 more week booked');
  expect(server.calls(standingRoutes.renew)).toMatchObject([{ body: { until: '2028-03-08' } }]);
});

test('says how many weeks and how much money an end would touch, and asks first', async () => {
  const server = await openOneThatRunsOut();
  for (const name of ['End', 'End it']) await press(name);
  await screen.findByText('Cancel 1 week?');
  expect(screen.getByText(/^\$40 has been paid/)).toBeTruthy();
  expect(server.calls(standingRoutes.end)).toEqual([]);
  await press('Yes, end it');
  await screen.findAllByText('1 week cancelled');
  expect(server.calls(standingRoutes.end)).toMatchObject([{ body: { from: '2027-03-10' } }]);
});
