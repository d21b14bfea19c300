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
  hold_expires_at: '2027-03-12T09:00:00.000Z',
  waitlist_position: null,
  created_at: NOW,
};

const page = (items) => ({ items, next_cursor: null });
const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

async function openEvent(fields = {}) {
  const server = fakeServer();
  server.on(eventRoutes.read, { ...EVENT, ...fields });
  server.on(eventRoutes.photos, page([]));
  await renderScreen(<EventScreen id={EVENT.id} />);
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

test('too little credit shows what to do', async () => {
  const server = await openEvent({ my_registration: PAIR });
  server.on(paymentRoutes.pay, { status: 'pending', message: 'Ask the desk to add credit.' });
  await press('Pay $60 in the app');
  expect(await screen.findByText('Ask the desk to add credit.')).toBeOnTheScreen();
});

test('once registration has closed, cancelling warns that the fee is kept', async () => {
  await openEvent({
    registration_closes: '2027-03-09T09:00:00.000Z',
    my_registration: { ...PAIR, payment_status: 'paid' },
  });
  await press('Cancel registration');
  expect(await screen.findByText(/the fee isn't refunded/)).toBeOnTheScreen();
});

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

test("an edit keeps the event's times, takes a decimal comma, and shows the server's refusal", async () => {
  const server = fakeServer();
  server.on(eventRoutes.read, EVENT);
  server.on(
    eventRoutes.update,
    refusal(422, 'capacity_in_use', '4 places are taken.', { field: 'capacity' }),
  );
  await renderScreen(<EditEventScreen id={EVENT.id} />);

  fireEvent.changeText(await screen.findByLabelText('Fee'), '40,50');
  fireEvent.changeText(screen.getByLabelText('Capacity'), '2');
  await press('Save event');

  expect(await screen.findByText('4 places are taken.')).toBeOnTheScreen();
  expect(server.calls(eventRoutes.update)[0].body).toEqual({ ...FIELDS, capacity: 2, fee_cents: 4050 });
});
