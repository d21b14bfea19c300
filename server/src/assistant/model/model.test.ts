import { randomUUID } from 'node:crypto';
import { ASSISTANT_TIMEOUT } from '@sports-complex/contract';
import { afterAll, beforeEach, expect, it, onTestFinished, vi } from 'vitest';
import { at, openComplex, slot } from '../../../test/complex';
import { startModelServer } from '../../../test/model-server';
import { useServer } from '../../../test/server';

const model = await startModelServer();
const server = useServer({
  env: {
    ASSISTANT_MODEL_URL: model.url,
    ASSISTANT_MODEL: 'small',
    ASSISTANT_MODEL_KEY: 'key',
    LOG_LEVEL: 'error',
  },
});
afterAll(() => model.close());

const TOMORROW = '2027-03-11';
const QUESTION = 'tennis tomorrow at 18:00';
const SEARCH = {
  tool: 'find_court',
  input: { details: 'tennis tomorrow 6pm' },
};

let complex, ana, bruno, socket;
beforeEach(async () => {
  complex = await openComplex(server);
  [ana, bruno] = [await server.addUser('Ana Lima'), await server.addUser('Bruno Costa')];
  socket = await ana.connect();
});

function ask(text, ...script) {
  Object.assign(model, { script, requests: [] });
  const id = randomUUID();
  socket.send({ type: 'chat.message', id, text });
  return socket.next({ reply_to: id });
}

/** What the built-in assistant says to a member with an empty thread, asked while the model is down. */
async function builtInReply(text) {
  await ana.delete('/chat');
  const { text: words, cards } = await ask(text);
  return { text: words, cards };
}

it("gives the model's words with the cards of its look-up", async () => {
  const say = 'Good news: Tennis 1 is free tomorrow at 6 pm.';
  const reply = await ask('fancy a hit on the clay at six tomorrow', SEARCH, { say });
  expect(reply).toMatchObject({
    text: say,
    understood: { sport: 'tennis', dates: [TOMORROW], from: '18:00' },
  });
  expect(reply.cards[0]).toMatchObject({ resource_id: complex.tennis1.id, starts_at: at(TOMORROW, '18:00') });
  expect(model.requests[0]).toMatchObject({
    url: '/v1/chat/completions',
    headers: { authorization: 'Bearer key' },
    body: { model: 'small' },
  });
  expect(model.requests[1].body.messages.at(-1)).toMatchObject({
    role: 'tool',
    content: expect.stringContaining('Tennis 1'),
  });
});

it('serves a model that calls no tool with the cards of the first look-up', async () => {
  const say = '<think>Easy.</think>Yes, **Tennis 1** is free tomorrow at 18:00.';
  const reply = await ask(QUESTION, { say });
  expect(reply.text).toBe('Yes, Tennis 1 is free tomorrow at 18:00.');
  expect(reply.cards[0].starts_at).toBe(at(TOMORROW, '18:00'));
});

it("sends the look-up and the thread, and nothing of others' private games", async () => {
  await complex.staff.post('/admin/facts', { topic: 'Parking', text: 'There are 60 spaces.' });
  await bruno.post('/bookings', slot(complex.padel1, TOMORROW, '18:00', '19:00', { guests: ['Carla'] }));
  expect((await ask('where do I park', { say: 'We have 60 spaces.' })).text).toBe('We have 60 spaces.');
  const lookUps = ['my_bookings', 'open_games'].map((tool) => ({ tool, input: { details: 'tomorrow' } }));
  await ask('who is playing?', ...lookUps, { say: "I can't say." });
  const sent = JSON.stringify(model.requests.at(-1).body.messages);
  expect(sent).toContain('where do I park');
  expect(sent).not.toMatch(new RegExp(`Bruno|Carla|${bruno.id}`, 'i'));
});

it('reaches each ability by a tool, with schemas and a length that small servers take', async () => {
  await ana.post('/bookings', slot(complex.padel1, TOMORROW, '18:00', '19:00'));
  const swap = { tool: 'change_players', input: { about: 'add', details: 'Bruno tomorrow' } };
  const reply = await ask('rope in the usual suspect', swap, { say: 'Here is the change.' });
  expect(reply.cards).toMatchObject([{ type: 'change_players', add_ids: [bruno.id] }]);
  const request = JSON.stringify(model.requests.at(-1).body);
  expect(request).not.toMatch(/"(pattern|format|anyOf)"/);
  expect(request.length).toBeLessThan(12_000);
});

it.each([
  ['an error', [{ status: 503 }]],
  ['a dropped connection', [{ drop: true }]],
  ['a body that is not JSON', [{ raw: '<html>' }]],
  ['an empty reply', [{ say: ' ' }]],
  ['a tool call written as text', [{ say: '{"name": "find_court"}' }]],
  ['a loop', [{ say: 'court '.repeat(20) }]],
  ['a character that cannot be stored', [{ say: 'Hello\u0000 there' }]],
  ['a time that was not offered', [SEARCH, { say: 'Tennis 1 is free at 7:30am.' }]],
  ['a court that was not offered', [SEARCH, { say: 'Padel 2 is free at 18:00.' }]],
  ['another day', [SEARCH, { say: 'Tennis 1 is free on Sunday at 18:00.' }]],
  ['a made-up price', [SEARCH, { say: 'Tennis 1 is free at 18:00 for $17.' }]],
  ['an excuse', [{ say: "I'm sorry, but I'm not equipped to answer that." }]],
  ['made-up prose', [{ say: 'Lovely choice, the weather looks sunny and our coach is waiting.' }]],
  ['a claim to have booked', [SEARCH, { say: 'I’ve booked Tennis 1 at 18:00.' }]],
  ['tool calls without end', [SEARCH, SEARCH, SEARCH, SEARCH, SEARCH]],
  ['a tool that does not exist', [{ tool: 'book', input: {} }, { say: 'Your booking is confirmed.' }]],
])('falls back to the built-in reply on %s', async (_name, script) => {
  const reply = await ask(QUESTION, ...script);
  expect(reply.cards[0].type).toBe('book_court');
  expect(reply).toMatchObject(await builtInReply(QUESTION));
  expect((await ana.get('/bookings')).body.items).toEqual([]);
});

it('does not offer a slot that was taken while the model was thinking', async () => {
  const before = () => bruno.post('/bookings', slot(complex.tennis1, TOMORROW, '18:00', '19:00'));
  const reply = await ask(QUESTION, SEARCH, { before, say: 'Tennis 1 is free tomorrow at 18:00.' });
  expect(reply.cards).not.toContainEqual(
    expect.objectContaining({ type: 'book_court', starts_at: at(TOMORROW, '18:00') }),
  );
  expect(reply).toMatchObject(await builtInReply(QUESTION));
});

it('answers inside 20 s when the model hangs, on a socket opened meanwhile', async () => {
  const deadline = new AbortController();
  const timeout = vi.spyOn(AbortSignal, 'timeout').mockReturnValueOnce(deadline.signal);
  onTestFinished(() => timeout.mockRestore());
  const id = randomUUID();
  const reached = new Promise((before) => (model.script = [{ before, hang: true }]));
  socket.send({ type: 'chat.message', id, text: QUESTION });
  await reached;
  expect(timeout.mock.calls[0][0]).toBeLessThanOrEqual(ASSISTANT_TIMEOUT - 5000);

  socket.socket.close();
  const later = await ana.connect();
  deadline.abort(new DOMException('Timed out', 'TimeoutError'));
  expect((await later.next({ reply_to: id })).cards[0].type).toBe('book_court');
});
