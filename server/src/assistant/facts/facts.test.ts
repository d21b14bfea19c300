import { randomUUID } from 'node:crypto';
import { MAX_FACTS } from '@sports-complex/contract';
import { beforeEach, expect, it } from 'vitest';
import { openComplex } from '../../../test/complex';
import { useServer } from '../../../test/server';
import { write } from '../../core/write';

const server = useServer();
let staff, ana;
beforeEach(async () => {
  ({ staff } = await openComplex(server));
  ana = await server.addUser('Ana Conceição');
});

async function ask(member, text) {
  const socket = await member.connect();
  socket.send({ type: 'chat.message', id: randomUUID(), text });
  return (await socket.next({ type: 'chat.reply' })).text;
}

it('applies an added, changed or removed fact at once', async () => {
  const { id } = (await staff.post('/admin/facts', { topic: 'Parking', text: 'Behind the gate.' })).body;
  expect(await ask(ana, 'is there parking?')).toContain('Behind the gate.');
  await staff.patch(`/admin/facts/${id}`, { text: 'On the roof.' });
  expect(await ask(ana, 'is there parking?')).toContain('On the roof.');
  await staff.delete(`/admin/facts/${id}`);
  expect(await ask(ana, 'is there parking?')).not.toContain('On the roof.');
  expect((await staff.patch(`/admin/facts/${id}`, {})).status).toBe(404);
});

it('shows staff which fact answers a question, and that the encoder is off', async () => {
  const { id } = (await staff.post('/admin/facts', { topic: 'Parking', text: 'Behind the gate.' })).body;
  const find = async (question) => (await staff.get(`/admin/facts/find?question=${question}`)).body;
  expect(await find('any+PARKING')).toEqual({ verdict: 'sure', ids: [id] });
  expect(await find('sauna')).toEqual({ verdict: 'none', ids: [] });
  expect((await staff.get('/admin/encoder')).body).toEqual({ state: 'off', reason: null });
});

it('passes no question to staff that the member did not send', async () => {
  await ask(ana, 'Is there a sauna?');
  expect((await staff.get('/admin/desk-messages')).body.items).toEqual([]);
});

it('adds a pasted page once, and nothing of a page that is too long', async () => {
  const items = (count) => Array.from({ length: count }, (_, n) => ({ topic: `Gate ${n}`, text: 'Open.' }));
  await staff.post('/admin/facts/batch', { items: items(2) });
  expect((await staff.post('/admin/facts/batch', { items: items(3) })).body.items).toHaveLength(3);
  const tooMany = await staff.post('/admin/facts/batch', { items: items(MAX_FACTS + 1).slice(1) });
  expect(tooMany.body.code).toBe('fact_limit');
  expect((await staff.get('/admin/facts')).body.items).toHaveLength(3);
});

it('refuses an empty fact, one too many, and players', async () => {
  const fact = { topic: 'Pets', text: 'On a lead.' };
  expect(await staff.post('/admin/facts', { ...fact, text: ' ' })).toMatchObject({ status: 400 });
  expect((await ana.post('/admin/facts', fact)).status).toBe(403);
  await write(server.services, (tx) =>
    tx.db
      .insertInto('facts')
      .values(Array(MAX_FACTS).fill({ ...fact, topic: 'Cats' }))
      .execute(),
  );
  expect(await staff.post('/admin/facts', fact)).toMatchObject({ status: 422, body: { code: 'fact_limit' } });
});
