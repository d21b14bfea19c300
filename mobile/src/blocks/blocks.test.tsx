import {
  type BlockSeries,
  type ListedEvent,
  blockRoutes,
  eventRoutes,
  newBlock,
} from '@sports-complex/contract';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { COMPLEX, DESK_BOOKING, ME, fakeServer, refusal, renderScreen } from '../../test';
import { BlockSheet, BlocksScreen, LiftBlockSheet } from '.';

const CLASS: BlockSeries = {
  id: ME.id,
  reason: 'Junior class',
  resource_ids: [COMPLEX.courts[1].id],
  starts_at: '2027-03-11T17:00:00.000Z',
  ends_at: '2027-03-11T18:00:00.000Z',
  last_starts_at: '2027-06-24T17:00:00.000Z',
  last_ends_at: '2027-06-24T18:00:00.000Z',
};
const HOLIDAY: BlockSeries = {
  id: COMPLEX.kiosks[0].id,
  reason: 'Holiday',
  resource_ids: [...COMPLEX.courts, ...COMPLEX.kiosks].map(({ id }) => id),
  starts_at: '2027-03-26T00:00:00.000Z',
  ends_at: '2027-03-29T00:00:00.000Z',
  last_starts_at: '2027-03-26T00:00:00.000Z',
  last_ends_at: '2027-03-29T00:00:00.000Z',
};

const STAFF = { me: { role: 'staff' } } as const;

const press = async (name: string | RegExp) =>
  fireEventAsync.press(await screen.findByRole('button', { name }));

test('lists a weekly class and a holiday once each, and lifts all or part of one', async () => {
  const server = fakeServer();
  server.on(blockRoutes.list, { items: [CLASS, HOLIDAY], next_cursor: null });
  server.on(blockRoutes.lift, { ok: true });
  await renderScreen(<BlocksScreen />, STAFF);
  expect(await screen.findByText('Padel 2 Thu 11 Mar, 17:00–18:00')).toBeTruthy();
  expect(screen.getByText('All courts, Kiosk 1 Fri 26 Mar to Sun 28 Mar, all day')).toBeTruthy();

  await press('Holiday');
  await press('Lift a part at the desk');
  expect(router.push).toHaveBeenCalledWith('/admin/desk?date=2027-03-26');

  await press('Weekly until Thu 24 Jun');
  await press('Lift all of it');
  expect(server.calls(blockRoutes.lift)).toEqual([]);
  await press('Yes, lift it');
  await screen.findAllByText('Block lifted');
  expect(server.calls(blockRoutes.lift)).toMatchObject([{ params: { id: CLASS.id } }]);
});

test('"Lift this one" lifts only the day on show', async () => {
  const server = fakeServer();
  server.on(blockRoutes.list, { items: [HOLIDAY], next_cursor: null });
  server.on(blockRoutes.lift, { ok: true });
  const block = { ...HOLIDAY, id: ME.id, series_id: HOLIDAY.id, resource_id: COMPLEX.courts[0].id };
  await renderScreen(<LiftBlockSheet block={block} date="2027-03-27" onClose={jest.fn()} />, STAFF);
  await press('Lift this one');
  await screen.findByText(/^Padel 1, on Sat 27 Mar/);
  await press('Yes, lift it');
  await screen.findAllByText('Block lifted');
  expect(server.calls(blockRoutes.lift)).toMatchObject([
    { params: { id: block.id }, query: { date: '2027-03-27' } },
  ]);
});

test('rain lists the bookings in its way, and lists them again when another has come', async () => {
  const server = fakeServer();
  const zed = {
    ...DESK_BOOKING,
    id: ME.id,
    user_id: null,
    player_name: 'Zed',
    phone: '555 0100',
    paid_cents: 1500,
  };
  const inTheWay = (shown: string, bookings: object[]) =>
    refusal(409, 'bookings_affected', 'In the way.', { shown, bookings });
  server.on(blockRoutes.create, ({ query, body }) => {
    if (!query.shown) return inTheWay('one', [zed]);
    return query.shown === 'one'
      ? inTheWay('two', [zed, DESK_BOOKING])
      : { ...newBlock.parse(body), id: ME.id };
  });
  await renderScreen(<BlockSheet date="2027-03-10" onClose={jest.fn()} />, STAFF);
  await press('Rain, rest of the day');
  await press(/^Block · 09:..–22:00/);
  await screen.findByText(/Walk-in · 555 0100/);
  expect(screen.getByText('Paid $15')).toBeTruthy();
  await press('Cancel 1 booking and go ahead');
  await screen.findByText('The bookings have changed since you looked');
  await press('Cancel 2 bookings and go ahead');
  await screen.findAllByText('Blocked');
  expect(server.calls(blockRoutes.create).at(-1)?.body).toMatchObject({
    reason: 'Rain',
    resource_ids: COMPLEX.courts.map(({ id }) => id),
    ends_at: '2027-03-10T22:00:00.000Z',
  });
});

test("an event's block takes its times and its title, however long", async () => {
  const server = fakeServer();
  const title = 'The spring open tournament for members, their families and their many guests';
  const span = { starts_at: '2027-03-13T09:00:00.000Z', ends_at: '2027-03-14T18:00:00.000Z' };
  server.on(eventRoutes.list, { items: [{ id: ME.id, title, ...span } as ListedEvent], next_cursor: null });
  server.on(blockRoutes.create, ({ body }) => ({ ...newBlock.parse(body), id: ME.id }));
  await renderScreen(<BlockSheet date="2027-03-10" onClose={jest.fn()} />, STAFF);
  for (const name of ['Event', title, 'All courts', 'Block']) await press(name);
  await screen.findAllByText('Blocked');
  expect(server.calls(blockRoutes.create)).toMatchObject([
    { body: { reason: title, event_id: ME.id, ...span } },
  ]);
});

test('when the reply to going ahead is lost, the next try is the same call', async () => {
  const server = fakeServer();
  server.on(blockRoutes.create, ({ query, body }) =>
    query.shown
      ? { ...newBlock.parse(body), id: ME.id }
      : refusal(409, 'bookings_affected', 'In the way.', { shown: 'one', bookings: [DESK_BOOKING] }),
  );
  await renderScreen(<BlockSheet date="2027-03-10" onClose={jest.fn()} />, STAFF);
  for (const name of ['Holiday', 'All courts', 'Block']) await press(name);
  await screen.findByText('This affects 1 booking');
  server.repliesToLose = 1;
  await press('Cancel 1 booking and go ahead');
  await screen.findAllByText(/Can't reach the server/);
  act(() => onlineManager.setOnline(true));
  await press('Block');
  await waitFor(() => expect(server.calls(blockRoutes.create)).toHaveLength(3));
  const [, lost, again] = server.calls(blockRoutes.create);
  expect(again).toEqual(lost);
});
