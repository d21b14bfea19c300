import { beforeEach, expect, it } from 'vitest';
import { openComplex } from '../../test/complex';
import { useServer } from '../../test/server';

const server = useServer();
let staff, ana;
beforeEach(async () => {
  ({ staff } = await openComplex(server));
  ana = await server.addUser('Ana Lima');
});

const send = async (text) => (await ana.post('/desk-messages', { text })).body;
const reply = ({ id }, text) => staff.post(`/admin/desk-messages/${id}/reply`, { text });
const messages = async (query = '') => (await staff.get(`/admin/desk-messages${query}`)).body.items;
const waiting = async () => (await staff.get('/admin/desk-messages/waiting')).body.count;

it("takes a message to staff with the member's name, and the reply to their thread and inbox", async () => {
  const [desk, phone] = [await staff.connect(), await ana.connect()];
  const message = await send('Can we hang a banner?');
  expect((await desk.next({ type: 'changed' })).topics).toEqual(['desk_messages']);
  expect(await messages()).toMatchObject([{ id: message.id, name: 'Ana Lima', status: 'waiting' }]);
  expect(await waiting()).toBe(1);

  await reply(message, 'Yes, on the fence.');
  await phone.next({ type: 'notification' });
  expect((await ana.get('/chat')).body.items).toMatchObject([
    { role: 'assistant', desk: true, text: 'Yes, on the fence.', reply_to: message.id },
    { role: 'user', desk: true, text: 'Can we hang a banner?' },
  ]);
  expect((await ana.get('/notifications')).body.items).toMatchObject([
    { kind: 'desk_reply', text: 'The desk replied: Yes, on the fence.' },
  ]);
  expect(await waiting()).toBe(0);
});

it("sends nothing twice, and shows a colleague's reply in place of a second one", async () => {
  const message = await send('Running late');
  expect(await send('Running late')).toEqual(message);
  await reply(message, 'No problem.');
  expect((await reply(message, 'No problem.')).status).toBe(200);
  expect(await reply(message, 'Fine.')).toMatchObject({
    status: 409,
    body: { message: expect.stringContaining('No problem.') },
  });
  expect((await ana.get('/chat')).body.items).toHaveLength(2);
  expect((await ana.get('/notifications')).body.items).toHaveLength(1);
});

it('replies to a closed message, and into a cleared thread', async () => {
  const message = await send('Is the gate fixed?');
  await ana.delete('/chat');
  await staff.post(`/admin/desk-messages/${message.id}/close`);
  expect(await messages('?status=waiting')).toEqual([]);
  await reply(message, 'It is.');
  expect((await ana.get('/chat')).body.items).toMatchObject([{ text: 'It is.', desk: true }]);
});

it("refuses a member's eleventh waiting message", async () => {
  for (let number = 0; number < 10; number++) await send(`Hello ${number}`);
  expect(await send('Hello again')).toMatchObject({ code: 'message_limit' });
});

it("makes one fact of a reply, and forgets the member's words with the member", async () => {
  const message = await send('Can we hang a banner?');
  await reply(message, 'Yes, on the fence.');
  const body = { topic: 'Banners', text: 'Yes, on the fence.', question_id: message.id };
  const fact = (await staff.post('/admin/facts', body)).body;
  expect(fact.question).toBe('Can we hang a banner?');
  expect((await staff.post('/admin/facts', body)).body).toEqual(fact);
  expect(await messages()).toMatchObject([{ fact_id: fact.id }]);

  const request = (await ana.post('/deletion-requests')).body;
  await staff.post(`/admin/deletion-requests/${request.id}/complete`);
  expect(await messages()).toEqual([]);
  expect((await staff.get('/admin/facts')).body.items).toEqual([{ ...fact, question: null }]);
});
