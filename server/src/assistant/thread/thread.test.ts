import { randomUUID } from 'node:crypto';
import { MAX_CHAT_LENGTH } from '@sports-complex/contract';
import { beforeEach, describe, expect, it } from 'vitest';
import { at, openComplex } from '../../../test/complex';
import { useServer } from '../../../test/server';
import { write } from '../../core/write';
import { forgetChatOf } from './forget';
import { storeExchange } from './messages';

const SEARCH = 'free padel courts tomorrow evening';

function say(socket, text, id = randomUUID()) {
  socket.send({ type: 'chat.message', id, text });
  return socket.next({ reply_to: id });
}

describe('the thread', () => {
  const server = useServer();
  let ana, socket;
  beforeEach(async () => {
    await openComplex(server);
    ana = await server.addUser('Ana Lima');
    socket = await ana.connect();
  });

  it('stores a message with its reply, newest first, for that member alone', async () => {
    const reply = await say(socket, `  ${SEARCH} `);
    expect(reply).toMatchObject({
      type: 'chat.reply',
      understood: { sport: 'padel', dates: ['2027-03-11'] },
    });
    expect(reply.cards[0].type).toBe('book_court');
    expect((await ana.get('/chat')).body.items).toMatchObject([
      { id: reply.id, role: 'assistant', text: reply.text, action: { cards: reply.cards } },
      { id: reply.reply_to, role: 'user', text: SEARCH, action: null },
    ]);
    const bruno = await server.addUser('Bruno');
    expect((await bruno.get('/chat')).body.items).toEqual([]);
    expect((await say(await bruno.connect(), 'hello', reply.reply_to)).text).not.toBe(reply.text);
  });

  it('answers a repeated id with the same reply and stores nothing more', async () => {
    const id = randomUUID();
    const [first, second] = await Promise.all([say(socket, SEARCH, id), say(socket, SEARCH, id)]);
    expect(second).toEqual(first);
    expect(await say(await ana.connect(), SEARCH, id)).toEqual(first);
    expect((await ana.get('/chat')).body.items).toHaveLength(2);
  });

  it('answers messages sent at once in order, each building on the last', async () => {
    const replies = await Promise.all([SEARCH, 'and friday?', 'no, tennis'].map((text) => say(socket, text)));
    expect(replies[2].understood).toMatchObject({ sport: 'tennis', dates: ['2027-03-12'], from: '17:00' });
  });

  it("reaches the member's other sockets and nobody else's", async () => {
    const [tablet, stranger] = [await ana.connect(), await (await server.addUser('Bruno')).connect()];
    const id = randomUUID();
    socket.send({ type: 'chat.message', id, text: SEARCH });
    socket.socket.close();
    expect((await tablet.next({ reply_to: id })).type).toBe('chat.reply');
    await stranger.caughtUp();
    expect(stranger.messages).toEqual([]);
  });

  it('pages back through every message once', async () => {
    for (const text of ['one', 'two', 'three']) await say(socket, text);
    const first = (await ana.get('/chat?limit=4')).body;
    const second = (await ana.get(`/chat?limit=4&cursor=${first.next_cursor}`)).body;
    const own = [...first.items, ...second.items].filter(({ role }) => role === 'user');
    expect(own.map(({ text }) => text)).toEqual(['three', 'two', 'one']);
    expect(second.next_cursor).toBeNull();
  });

  it('forgets the thread and the search when cleared', async () => {
    await say(socket, SEARCH);
    expect((await ana.delete('/chat')).status).toBe(200);
    expect((await ana.get('/chat')).body.items).toEqual([]);
    expect((await say(socket, 'and friday?')).understood?.from ?? null).toBeNull();
  });

  it.each([
    ['x'.repeat(MAX_CHAT_LENGTH + 1), 'at most 500 characters'],
    ['   ', 'Type a message first'],
    ['nul \u0000', "can't be saved"],
    [undefined, 'is required'],
  ])('refuses a bad message clearly (%#)', async (text, message) => {
    expect(await say(socket, text)).toMatchObject({
      type: 'error',
      message: expect.stringContaining(message),
    });
    expect((await ana.get('/chat')).body.items).toEqual([]);
  });

  it("blanks others' replies that name a deleted member, by first name only among friends", async () => {
    const [gone, stranger] = [await server.addUser('Zoë O’Neill (Jr.)'), await server.addUser('Sam')];
    await ana.put(`/friends/${gone.id}`);
    const texts = ['Zoë O’Neill (Jr.) leads.', 'You beat Zoë.', 'You beat Zoëlla.'];
    await write(server.services, async (tx) => {
      for (const { id } of [ana, stranger])
        for (const text of texts)
          await storeExchange(
            tx,
            id,
            { id: crypto.randomUUID(), text: 'Who?' },
            { text, cards: [], understood: null, prompts: [] },
          );
      await forgetChatOf(tx, gone.id);
    });
    const keptBy = async (member) =>
      (await member.get('/chat')).body.items.map(({ text }) => text).filter((text) => texts.includes(text));
    expect(await keptBy(ana)).toEqual(['You beat Zoëlla.']);
    expect(await keptBy(stranger)).toEqual(['You beat Zoëlla.', 'You beat Zoë.']);
  });

  it("deletes a member's messages and memory", async () => {
    await say(socket, SEARCH);
    await write(server.services, (tx) => forgetChatOf(tx, ana.id));
    for (const table of ['chat_messages', 'chat_memories']) {
      expect(await server.services.db.selectFrom(table).selectAll().execute()).toEqual([]);
    }
  });
});

describe('the stand-in, with rate limits on', () => {
  const standIn = { code: '000000', sign_ins: [], samplePlayerEmail: null, cannedAssistant: true };
  const server = useServer({ standIn, env: { RATE_LIMITS: 'on' } });

  it('echoes a canned reply with one card for a free slot', async () => {
    const { padel1 } = await openComplex(server);
    const reply = await say(await (await server.addUser('Ana')).connect(), 'anything');
    expect(reply.text).toContain('anything');
    expect(reply.cards).toMatchObject([
      { type: 'book_court', resource_id: padel1.id, starts_at: at('2027-03-10', '10:00') },
    ]);
  });

  it('refuses a flood and says when to try again', async () => {
    const socket = await (await server.addUser('Ana')).connect();
    const replies = await Promise.all(Array.from({ length: 42 }, () => say(socket, 'hello')));
    expect(replies.filter(({ type }) => type === 'chat.reply')).toHaveLength(40);
    expect(replies.at(-1)).toMatchObject({
      code: 'too_often',
      message: expect.stringContaining('Wait a minute'),
    });
  });
});
