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

test("an evening's watch waits until a whole game fits", async () => {
  await staff.patch(`/admin/courts/${tennis1.id}`, { lengths_minutes: [120, 60] });
  const hours = [];
  for (const hour of [18, 19, 20, 21])
    hours.push((await staff.post('/bookings', slot(tennis1, DAY, `${hour}:00`, `${hour + 1}:00`))).body.id);
  const watch = { sport: 'tennis', starts_at: at(DAY, '18:00'), ends_at: at(DAY, '22:00') };
  const bo = await server.addUser('Bo');
  await ana.post('/watches', watch);
  await bo.post('/watches', { ...watch, minutes: 60 });

  await staff.post(`/bookings/${hours[1]}/cancel`);
  expect(await notices()).toEqual([]);
  expect((await bo.get('/notifications')).body.items).toHaveLength(1);
  await staff.post(`/bookings/${hours[2]}/cancel`);
  expect(await notices()).toMatchObject([
    { link: { starts_at: at(DAY, '19:00'), ends_at: at(DAY, '21:00') } },
  ]);
});

test("a member's own cancellation leaves their watch waiting", async () => {
  const { body } = await ana.post('/bookings', slot(tennis1, DAY, '18:00', '19:00'));
  await ana.post('/watches', { sport: 'tennis', ...evening });
  await ana.post(`/bookings/${body.id}/cancel`);
  expect(await notices()).toEqual([]);
  expect((await ana.get('/watches')).body.items).toHaveLength(1);
});

test('longer hours fire only the watches on the time that they add', async () => {
  await ana.post('/watches', { sport: 'tennis', ...evening });
  await ana.post('/watches', { sport: 'tennis', starts_at: at(DAY, '05:00'), ends_at: at(DAY, '08:00') });
  await staff.put('/admin/hours', { items: [{ weekday: 5, opens: '05:00', closes: '23:00' }] });
  expect(await notices()).toMatchObject([{ link: { starts_at: at(DAY, '05:00') } }]);
});
