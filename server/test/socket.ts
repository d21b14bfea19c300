import { once } from 'node:events';
import { SOCKET_PATH } from '@sports-complex/contract';
import { vi } from 'vitest';
import WebSocket from 'ws';

/** A signed-in socket that keeps every message that it hears. */
export async function connect(origin, token) {
  const socket = new WebSocket(origin.replace('http', 'ws') + SOCKET_PATH);
  const messages = [];
  socket.on('message', (data) => messages.push(JSON.parse(String(data))));
  const closed = once(socket, 'close').then(([code]) => code);
  await once(socket, 'open');
  const send = (message) => socket.send(JSON.stringify(message));

  /** Takes the first unread message that has these fields, waiting for it if need be. */
  const next = (fields) =>
    vi.waitFor(
      () => {
        const index = messages.findIndex((message) =>
          Object.entries(fields).every(([name, value]) => message[name] === value),
        );
        if (index < 0) throw new Error(`No ${JSON.stringify(fields)} in ${JSON.stringify(messages)}`);
        return messages.splice(index, 1)[0];
      },
      { timeout: 25_000, interval: 2 },
    );

  /** Settles once all that the server sent before now has arrived. */
  async function caughtUp() {
    socket.ping();
    await once(socket, 'pong');
  }

  send({ type: 'auth', token });
  await next({ type: 'ready' });
  return { socket, messages, send, next, caughtUp, closed };
}
