import { once } from 'node:events';
import { SOCKET_PATH, SOCKET_UNAUTHORIZED } from '@sports-complex/contract';
import { expect, test } from 'vitest';
import WebSocket from 'ws';
import { START, useServer } from '../../test/server';

const server = useServer();

test('a socket needs a live token, and closes when that is revoked', async () => {
  const stranger = new WebSocket(server.origin.replace('http', 'ws') + SOCKET_PATH);
  await once(stranger, 'open');
  stranger.send(JSON.stringify({ type: 'auth', token: 'made-up' }));
  expect((await once(stranger, 'close'))[0]).toBe(SOCKET_UNAUTHORIZED);

  const ana = await server.addUser('Ana');
  const { closed } = await ana.connect();
  await ana.post('/auth/logout');
  expect(await closed).toBe(SOCKET_UNAUTHORIZED);
});

test('a broken message gets an error and leaves the socket working', async () => {
  const { socket, send, next } = await (await server.addUser('Ana')).connect();
  socket.send('{oops');
  send({ type: 'ping' });
  expect((await next({ type: 'error' })).code).toBe('malformed');
  expect((await next({ type: 'pong' })).now).toBe(START);
});

test('sockets are told to come back when changes may have been missed', async () => {
  const { closed } = await (await server.addUser('Ana')).connect();
  server.services.signals.onUp();
  expect(await closed).toBe(1013);
});
