import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { START, useServer } from '../../test/server';
import { write } from '../core/write';
import { PLAYERS_PER_WRITE, notifyPlayers } from './announcements';
import { notify } from './notify';

const server = useServer();

const noticeFor = (user, text) => ({ user_id: user.id, kind: 'account', text, link: { type: 'credit' } });

test('a notice reaches only its member, by socket and in a paged inbox, newest first', async () => {
  const [ana, bo] = [await server.addUser('Ana'), await server.addUser('Bo')];
  const socket = await ana.connect();
  await write(server.services, (tx) =>
    notify(
      tx,
      ['one', 'two', 'three'].map((text) => noticeFor(ana, text)),
    ),
  );

  expect((await socket.next({ type: 'notification' })).notification.text).toBe('one');
  const first = (await ana.get('/notifications?limit=2')).body;
  const second = (await ana.get(`/notifications?limit=2&cursor=${first.next_cursor}`)).body;
  expect([...first.items, ...second.items].map(({ text }) => text)).toEqual(['three', 'two', 'one']);
  expect(second.next_cursor).toBeNull();
  expect((await bo.get('/notifications')).body.items).toEqual([]);
});

test('reading lowers the unread count', async () => {
  const ana = await server.addUser('Ana');
  await write(server.services, (tx) => notify(tx, [noticeFor(ana, 'one'), noticeFor(ana, 'two')]));
  const [newest] = (await ana.get('/notifications')).body.items;

  await ana.post('/notifications/read', { id: newest.id });
  expect((await ana.get('/notifications/unread')).body).toEqual({ count: 1 });
  await ana.post('/notifications/read');
  expect((await ana.get('/notifications/unread')).body).toEqual({ count: 0 });
});

test('a cursor that the list never gave out is a 400', async () => {
  const ana = await server.addUser('Ana');
  expect(await ana.get('/notifications?cursor=nonsense')).toMatchObject({
    status: 400,
    body: { field: 'cursor' },
  });
});

test('a kind that is switched off is never unread, also when it goes to every player', async () => {
  const [ana, bo] = [await server.addUser('Ana'), await server.addUser('Bo')];
  await ana.patch('/me', { muted_kinds: ['event_new'] });
  const socket = await ana.connect();
  const notice = { ...noticeFor(ana, 'one'), kind: 'event_new' };
  await write(server.services, (tx) => notify(tx, [notice]).then(() => notifyPlayers(tx, notice)));

  for (let heard = 0; heard < 2; heard++)
    expect(await socket.next({ type: 'notification' })).toMatchObject({
      muted: true,
      notification: { read: true },
    });
  expect((await ana.get('/notifications/unread')).body).toEqual({ count: 0 });
  expect((await bo.get('/notifications/unread')).body).toEqual({ count: 1 });
});

test('a notice to every player of a large club reaches each once', async () => {
  const { db } = server.services;
  const players = 2 * PLAYERS_PER_WRITE + 1;
  await sql`insert into users (name, search_name, created_at)
    select n, n, ${START} from generate_series(1, ${players}::int) as n`.execute(db);
  await write(server.services, (tx) => notifyPlayers(tx, noticeFor({}, 'A new cup')));
  await server.setClock(START);
  const told =
    await sql`select count(*) as notices, count(distinct user_id) as players from notifications`.execute(db);
  expect(told.rows).toEqual([{ notices: players, players }]);
});
