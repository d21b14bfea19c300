import { expect, test } from 'vitest';
import { openComplex } from '../../test/complex';
import { useServer } from '../../test/server';

const server = useServer();
const COURT = { name: 'Centre', sport: 'tennis', price_per_hour_cents: 1000 };
const keyed = () => ({ 'idempotency-key': crypto.randomUUID() });

test('a write sent again with its key happens once, even while the first is under way', async () => {
  const { staff } = await openComplex(server);
  const key = keyed();
  const add = () => staff.post('/admin/courts', COURT, key);
  const replies = [...(await Promise.all([add(), add()])), await add()];
  expect(replies[0]).toMatchObject({ status: 200, body: { name: 'Centre' } });
  expect(replies).toEqual([replies[0], replies[0], replies[0]]);
  const { items } = (await staff.get('/courts')).body;
  expect(items.filter(({ name }) => name === 'Centre')).toHaveLength(1);
});

test("a key never gives another caller's answer, or that of another request", async () => {
  const [ana, bia] = [await server.addUser('Ana'), await server.addUser('Bia')];
  const key = keyed();
  await ana.patch('/me', { name: 'Same' }, key);
  expect((await bia.patch('/me', { name: 'Same' }, key)).body.id).toBe(bia.id);
  expect((await ana.patch('/me', { name: 'Other' }, key)).body.name).toBe('Other');
});

test('a refused write can be tried again with its key', async () => {
  const { staff } = await openComplex(server);
  const { id } = (await staff.post('/admin/courts', COURT)).body;
  const key = keyed();
  expect((await staff.post('/admin/courts', COURT, key)).status).toBeGreaterThanOrEqual(400);
  await staff.patch(`/admin/courts/${id}`, { name: 'Old centre' });
  expect((await staff.post('/admin/courts', COURT, key)).status).toBe(200);
});
