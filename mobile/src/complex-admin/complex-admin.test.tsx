import { complexRoutes } from '@sports-complex/contract';
import { fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { COMPLEX, DESK_BOOKING, fakeServer, refusal, renderScreen } from '../../test';
import { CourtsAdminScreen, HoursScreen, KiosksAdminScreen } from '.';

const STAFF = { me: { role: 'staff' } } as const;
const court = COMPLEX.courts[0]!;

async function press(name: string | RegExp) {
  await fireEventAsync.press(await screen.findByRole('button', { name }));
}

it('adds a kiosk with a decimal comma in its price', async () => {
  const server = fakeServer();
  server.on(complexRoutes.createKiosk, COMPLEX.kiosks[0]!);
  await renderScreen(<KiosksAdminScreen />, STAFF);
  await press('Add a kiosk');
  fireEvent.changeText(screen.getByLabelText('Name'), ' Garden ');
  fireEvent.changeText(screen.getByLabelText('Capacity (people)'), '20');
  fireEvent.changeText(screen.getByLabelText('Price per period'), '40,50');
  await press('Save kiosk');
  await screen.findAllByText('Garden saved');
  expect(server.calls(complexRoutes.createKiosk).map(({ body }) => body)).toEqual([
    { name: 'Garden', capacity: 20, price_cents: 4050, active: true },
  ]);
});

it('lists the bookings that a change strands, then sends it again with consent', async () => {
  const server = fakeServer();
  server.on(complexRoutes.updateCourt, ({ query }) =>
    query.cancel_affected
      ? court
      : refusal(409, 'bookings_affected', 'One booking.', { bookings: [DESK_BOOKING] }),
  );
  await renderScreen(<CourtsAdminScreen />, STAFF);
  await press(/Padel 1/);
  await press('Save court');
  expect(await screen.findByText('Bruno Costa')).toBeTruthy();
  await press('Cancel 1 booking and go ahead');
  await screen.findAllByText('Padel 1 saved');
  expect(server.calls(complexRoutes.updateCourt).map(({ query }) => query)).toEqual([
    {},
    { cancel_affected: 'true' },
  ]);
});

it('closes the weekend and leaves the other days as they were', async () => {
  const server = fakeServer();
  server.on(complexRoutes.setHours, { items: [], next_cursor: null });
  await renderScreen(<HoursScreen />, STAFF);
  await press(/Sunday/);
  fireEvent.press(screen.getByRole('switch', { name: 'Open' }));
  fireEvent.press(screen.getByRole('radio', { name: 'Sat and Sun' }));
  await press('Save hours');
  await screen.findAllByText('Hours saved');
  expect(server.calls(complexRoutes.setHours)[0]?.body.items).toEqual(
    COMPLEX.hours.filter(({ weekday }) => weekday >= 1 && weekday <= 5),
  );
});

it('closes a day even if a hidden field was left empty', async () => {
  const server = fakeServer();
  server.on(complexRoutes.setHours, { items: [], next_cursor: null });
  await renderScreen(<HoursScreen />, STAFF);
  await press(/Monday/);
  fireEvent.changeText(screen.getByLabelText('Slot length (minutes)'), '');
  await press('Save hours');
  await screen.findByText('1 field above to correct');
  fireEvent.press(screen.getByRole('switch', { name: 'Open' }));
  await press('Save hours');
  await screen.findAllByText('Hours saved');
  expect(server.calls(complexRoutes.setHours)[0]?.body.items).toHaveLength(6);
});

it('removes a court once staff agree', async () => {
  const server = fakeServer();
  server.on(complexRoutes.removeCourt, { ok: true });
  await renderScreen(<CourtsAdminScreen />, STAFF);
  await press(/Padel 1/);
  await press('Remove this court');
  await press('Remove');
  await screen.findAllByText('Padel 1 removed');
  expect(server.calls(complexRoutes.removeCourt)).toMatchObject([{ params: { id: court.id } }]);
});
