import { complexRoutes } from '@sports-complex/contract';
import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { COMPLEX, DESK_BOOKING, fakeServer, refusal, renderScreen } from '../../test';
import {
  CourtsAdminScreen,
  HoursScreen,
  KiosksAdminScreen,
  PricesScreen,
  RulesScreen,
  ComplexDetailsScreen,
} from '.';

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
      : refusal(409, 'bookings_affected', 'One booking.', { bookings: [DESK_BOOKING], shown: 'one' }),
  );
  await renderScreen(<CourtsAdminScreen />, STAFF);
  await press(/Padel 1/);
  await press('Save court');
  expect(await screen.findByText('Bruno Costa')).toBeTruthy();
  await press('Cancel 1 booking and go ahead');
  await screen.findAllByText('Padel 1 saved');
  expect(server.calls(complexRoutes.updateCourt).map(({ query }) => query)).toEqual([
    {},
    { cancel_affected: 'true', shown: 'one' },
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

it("sends only a court's changed fields, for its whole sport if asked", async () => {
  const server = fakeServer();
  server.on(complexRoutes.updateCourt, court);
  await renderScreen(<CourtsAdminScreen />, STAFF);
  await press(/Padel 1/);
  await press('1 h');
  await press('1 h 30');
  fireEvent.press(screen.getByRole('radio', { name: '1 h 30' }));
  fireEvent.press(screen.getByRole('switch', { name: 'Apply to all 2 padel courts' }));
  await press('Save court');
  await screen.findAllByText('Padel 1 saved');
  expect(server.calls(complexRoutes.updateCourt).map(({ body }) => body)).toEqual([
    { lengths_minutes: [90, 60], apply_to_sport: ['lengths_minutes', 'avoid_gaps'] },
  ]);
});

it.each([
  ['rules', RulesScreen, complexRoutes.setRules, 'Days ahead', '30', { days_ahead: 30 }],
  ['details', ComplexDetailsScreen, complexRoutes.update, 'Phone', '555 0142', { phone: '555 0142' }],
])('sends only the changed %s', async (what, Form, route, field, typed, body) => {
  const server = fakeServer();
  server.on(route, { ...COMPLEX, ...COMPLEX.rules });
  await renderScreen(<Form />, STAFF);
  fireEvent.changeText(screen.getByLabelText(field), typed);
  await press(`Save ${what}`);
  await screen.findAllByText(/ saved$/);
  expect(server.calls(route).map((sent) => sent.body)).toEqual([body]);
});

it('keeps a price row that a colleague adds while another is being edited', async () => {
  const server = fakeServer();
  const peak = {
    court_ids: [court.id],
    weekdays: [1],
    from: '17:00',
    to: '22:00',
    price_per_hour_cents: 6000,
  };
  const quiet = { ...peak, from: '08:00', to: '10:00', price_per_hour_cents: 2000 };
  server.on(complexRoutes.read, { ...COMPLEX, prices: [peak] });
  server.on(complexRoutes.setPrices, { items: [], next_cursor: null });
  await renderScreen(<PricesScreen />, STAFF);
  await press(/\$60 an hour/);
  fireEvent.changeText(screen.getByLabelText('Price per hour'), '65');
  server.on(complexRoutes.read, { ...COMPLEX, prices: [quiet, peak] });
  await act(async () => server.push({ type: 'changed', topics: ['complex'] }));
  await screen.findByLabelText('Mon: $20 from 08:00, $40 from 10:00, $60 from 17:00', {
    includeHiddenElements: true,
  });
  await press('Save price');
  await screen.findAllByText('Price saved');
  expect(server.calls(complexRoutes.setPrices)[0]?.body.items).toEqual([
    quiet,
    { ...peak, price_per_hour_cents: 6500 },
  ]);
});
