import { DAY } from '@sports-complex/contract';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { openComplex } from '../../test/complex';
import { START, startServer, useServer } from '../../test/server';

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

test('a kill between the commit and the answer repeats nothing, in another process too', async () => {
  const { staff } = await openComplex(server);
  const key = keyed();
  const first = await staff.post('/admin/courts', COURT, key);
  const { db, snapshot } = server.services;
  // The answer was stored after the write, in a commit of its own.
  await sql`delete from retry_keys where xmin::text::bigint = (select max(xmin::text::bigint) from retry_keys)`.execute(
    db,
  );
  const stored = await db.selectFrom('retry_keys').select('sealed').execute();
  expect(stored.map(({ sealed }) => Buffer.from(sealed, 'base64').includes('Centre'))).toEqual([false]);

  const other = await startServer({ database: { db, snapshot, listen() {}, close() {} } });
  onTestFinished(other.close);
  expect(await other.client(staff.token).post('/admin/courts', COURT, key)).toEqual(first);
});

test('keys are forgotten after a day', async () => {
  await (await server.addUser('Ana')).patch('/me', { name: 'Anna' }, keyed());
  await server.setClock(Date.parse(START) + 2 * DAY);
  expect(await server.services.db.selectFrom('retry_keys').select('id').execute()).toEqual([]);
});
