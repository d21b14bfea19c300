import { beforeEach, expect, test } from 'vitest';
import { at, openComplex, slot } from '../../test/complex';
import { useServer } from '../../test/server';

const server = useServer();
const DAY = '2027-03-12';
const evening = { starts_at: at(DAY, '18:00'), ends_at: at(DAY, '19:00') };
let staff, tennis1, padel1, ana;

beforeEach(async () => {
  ({ staff, tennis1, padel1 } = await openComplex(server));
  ana = await server.addUser('Ana');
});

const take = async (extra = {}) =>
  (await staff.post('/bookings', slot(tennis1, DAY, '18:00', '19:00', extra))).body.id;
const block = async () =>
  (
    await staff.post('/admin/blocks?cancel_affected=true', {
      resource_ids: [tennis1.id],
      ...evening,
      reason: 'Rain',
    })
  ).body.id;
const notices = async () => (await ana.get('/notifications')).body.items;

test.each([
  ['a cancellation', take, (id) => staff.post(`/bookings/${id}/cancel`)],
  [
    'a move',
    take,
    (id) =>
      staff.patch(`/bookings/${id}`, {
        resource_id: tennis1.id,
        starts_at: at(DAY, '10:00'),
        ends_at: at(DAY, '11:00'),
      }),
  ],
  ['a lapsed hold', () => take({ pay_method: 'app' }), () => server.setClock('2027-03-10T12:10:00Z')],
  ['a lifted block', block, (id) => staff.delete(`/admin/blocks/${id}`)],
  [
    'a new court',
    take,
    () => staff.post('/admin/courts', { name: 'Tennis 2', sport: 'tennis', price_per_hour_cents: 1 }),
  ],
  ['a court given to the sport', take, () => staff.patch(`/admin/courts/${padel1.id}`, { sport: 'tennis' })],
])('%s fires a watch, which then ends', async (_path, fill, free) => {
  const id = await fill();
  await ana.post('/watches', { sport: 'tennis', ...evening });
  await ana.post('/watches', { sport: 'volleyball', ...evening });
  await free(id);
  expect(await notices()).toMatchObject([{ kind: 'slot_freed', link: { type: 'slot', ...evening } }]);
  expect((await ana.get('/watches')).body.items).toMatchObject([{ sport: 'volleyball' }]);
});

test('a booking that gives way to a block frees nothing', async () => {
  await take();
  await ana.post('/watches', { sport: 'tennis', ...evening });
  await block();
  expect(await notices()).toEqual([]);
});

test('a player has at most 10 watches, and they end with their time', async () => {
  const watch = (hour) =>
    ana.post('/watches', { sport: 'padel', starts_at: at(DAY, `${hour}:00`), ends_at: at(DAY, '23:00') });
  for (let hour = 10; hour < 20; hour++) await watch(hour);
  expect((await watch(20)).body.code).toBe('watch_limit');
  await server.setClock(at(DAY, '23:00'));
  expect(await server.services.db.selectFrom('watches').selectAll().execute()).toEqual([]);
});
