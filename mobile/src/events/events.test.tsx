import { eventRoutes, paymentRoutes, rankingRoutes, registrationRoutes } from '@sports-complex/contract';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { ME, NOW, fakeServer, refusal, renderScreen } from '../../test';
import { EditEventScreen, EventScreen, EventsScreen, NewEventScreen } from '.';

const BO = { id: 'bo', name: 'Bo Reis', photo_url: null };

const FIELDS = {
  title: 'Autumn Open',
  type: 'tournament',
  sport: 'padel',
  starts_at: '2027-03-20T09:00:00.000Z',
  ends_at: '2027-03-20T18:00:00.000Z',
  registration_closes: '2027-03-19T20:00:00.000Z',
  description: 'Groups, then knockouts.',
  rules: 'Best of three sets.',
  capacity: 8,
  format: 'pair',
  fee_cents: 6000,
};
const EVENT = { ...FIELDS, id: 'open', spots_left: 4, my_registration: null, invites: [], registered: [] };

const PAIR = {
  id: 'pair',
  event_id: EVENT.id,
  user_id: ME.id,
  user: ME,
  partner_id: BO.id,
  partner: BO,
  partner_accepted: false,
  status: 'invited',
  payment_status: 'pending',
  fee_cents: 6000,
  paid_cents: 0,
  due_cents: 6000,
  payers: [],
  refund_until: FIELDS.registration_closes,
  hold_expires_at: '2027-03-12T09:00:00.000Z',
  waitlist_position: null,
  created_at: NOW,
};

const page = (items) => ({ items, next_cursor: null });
const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

async function openEvent(fields = {}, me = {}) {
  const server = fakeServer();
  server.on(eventRoutes.read, { ...EVENT, ...fields });
  server.on(eventRoutes.photos, page([]));
  await renderScreen(<EventScreen id={EVENT.id} />, { me });
  await screen.findByText(EVENT.rules);
  return server;
}

test('the list says when nothing is scheduled, then shows a new event live and opens it', async () => {
  const server = fakeServer();
  server.on(eventRoutes.list, page([]));
  await renderScreen(<EventsScreen />);
  expect(await screen.findByText('No events scheduled')).toBeOnTheScreen();

  server.on(eventRoutes.list, page([EVENT]));
  await act(async () => server.push({ type: 'changed', topics: ['events'] }));

  expect(await screen.findByText('4 pair spots left')).toBeOnTheScreen();
  await press(/Autumn Open/);
  expect(router.push).toHaveBeenCalledWith('/events/open');
});

test('registering with a partner shows the invite and how long the place is held', async () => {
  const server = await openEvent();
  server.on(rankingRoutes.players, page([BO]));
  server.on(registrationRoutes.create, PAIR);
  server.on(eventRoutes.read, { ...EVENT, my_registration: PAIR });

  await press('Pick a partner');
  await press(/Bo Reis/);
  await press('Register');

  expect(
    await screen.findByText('Waiting for Bo Reis to accept. The place is held until Fri 12 Mar, 09:00.'),
  ).toBeOnTheScreen();
  expect(server.calls(registrationRoutes.create)).toMatchObject([{ body: { partner_id: BO.id } }]);
});

test('a link can name the partner', async () => {
  const server = fakeServer();
  server.on(eventRoutes.read, EVENT);
  server.on(eventRoutes.photos, page([]));
  server.on(rankingRoutes.profile, BO);
  server.on(registrationRoutes.create, PAIR);
  await renderScreen(<EventScreen id={EVENT.id} partnerId={BO.id} />);
  await screen.findByText(BO.name);
  await press('Register');
  await screen.findByText('Your place is held');
  expect(server.calls(registrationRoutes.create)).toMatchObject([{ body: { partner_id: BO.id } }]);
});

test('someone invited to a pair is offered Accept, and no place of their own', async () => {
  await openEvent({ invites: [{ ...PAIR, user_id: BO.id, user: BO, partner_id: ME.id, partner: ME }] });
  expect(screen.getByRole('button', { name: 'Accept' })).toBeEnabled();
  expect(screen.queryByRole('button', { name: 'Register' })).toBeNull();
});

test('a suspended member is told why they cannot register', async () => {
  await openEvent({}, { suspended: true });
  expect(screen.getByText(/Your account is suspended/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Register' })).toBeNull();
});

test('the fee follows a top-up, and is then paid from it', async () => {
  const server = await openEvent({ my_registration: PAIR }, { credit_cents: 0 });
  server.on(paymentRoutes.pay, { status: 'paid' });
  expect(screen.getByText(/your \$0 of credit doesn't cover it/)).toBeOnTheScreen();

  server.me = { ...server.me, credit_cents: 8000 };
  await act(async () => server.push({ type: 'changed', topics: ['me'] }));
  await press('Pay $60');

  expect(await screen.findByText('Paid $60')).toBeOnTheScreen();
  expect(screen.queryByText(/\$0 of credit/)).toBeNull();
});

test.each([
  ['in time', ME.id, FIELDS.registration_closes, /The \$60 that you paid returns to your credit/, true],
  ['as the partner', BO.id, FIELDS.registration_closes, /You paid nothing/, true],
  ['too late', ME.id, '2027-03-09T09:00:00.000Z', /too late for a refund of the \$60/, false],
])(
  'cancelling %s says what becomes of the money',
  async (_, payer_id, refund_until, text, expects_refund) => {
    const paid = { paid_cents: 6000, due_cents: 0, payers: [{ payer_id, paid_cents: 6000 }], refund_until };
    const server = await openEvent({ my_registration: { ...PAIR, ...paid } });
    server.on(registrationRoutes.cancel, { ...PAIR, status: 'cancelled' });
    await press('Cancel registration');
    expect(await screen.findByText(text)).toBeOnTheScreen();
    await press('Yes, cancel it');
    await screen.findByText('Registration cancelled');
    expect(server.calls(registrationRoutes.cancel)).toMatchObject([{ body: { expects_refund } }]);
  },
);

test('offline, the event still reads and Register is disabled', async () => {
  const server = await openEvent();
  await act(async () => server.goOffline());
  await waitFor(() => expect(screen.getByRole('button', { name: 'Register' })).toBeDisabled());
  expect(screen.getByText(EVENT.rules)).toBeOnTheScreen();
});

test('an event that staff cancel while it is open says so', async () => {
  const server = await openEvent();
  server.on(eventRoutes.read, refusal(404, 'not_found', 'That event was not found.'));
  await act(async () => server.push({ type: 'changed', topics: ['events'] }));
  expect(await screen.findByText('That event was not found.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Register' })).toBeNull();
});

test('a new event needs a title', async () => {
  const server = fakeServer();
  await renderScreen(<NewEventScreen />);
  await press('Save event');
  expect(await screen.findByText('The title is required')).toBeOnTheScreen();
  expect(server.calls(eventRoutes.create)).toEqual([]);
});

test("an edit sends only what it changed, takes a decimal comma, and shows the server's refusal", async () => {
  const server = fakeServer();
  server.on(eventRoutes.read, EVENT);
  server.on(
    eventRoutes.update,
    refusal(422, 'capacity_in_use', '4 places are taken.', { field: 'capacity' }),
  );
  await renderScreen(<EditEventScreen id={EVENT.id} />);

  fireEvent.changeText(await screen.findByLabelText('Fee'), '40,50');
  server.on(eventRoutes.read, { ...EVENT, rules: "A colleague's new rules." });
  await act(async () => server.push({ type: 'changed', topics: ['events'] }));
  fireEvent.changeText(screen.getByLabelText('Capacity'), '2');
  await press('Save event');

  expect(await screen.findByText('4 places are taken.')).toBeOnTheScreen();
  expect(server.calls(eventRoutes.update)[0].body).toEqual({ capacity: 2, fee_cents: 4050 });
});
