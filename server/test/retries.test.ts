import { expect, it } from 'vitest';
import { ROUTES, goodRequest, send } from './route-table';
import { useServer } from './server';
import { openWorld } from './world';

/** Its session is over by the second try. */
const SIGNS_OUT = 'POST /auth/logout';
const WRITES = [...ROUTES].filter(
  ([key, { method, access }]) => method !== 'GET' && access !== 'public' && key !== SIGNS_OUT,
);

const server = useServer();

it.each(WRITES)('%s, sent again with its key, gives its first answer and changes nothing', async (key) => {
  const world = await openWorld(server);
  const request = { ...(await goodRequest(world, key)), headers: { 'idempotency-key': crypto.randomUUID() } };
  for (const caller of [world.owner, world.rival, world.staff]) {
    const first = await send(caller, key, request);
    const heard = [];
    server.services.signals.subscribe((signal) => heard.push(signal));
    expect(await send(caller, key, request)).toEqual(first);
    expect(heard).toEqual([]);
    if (first.status === 200) return;
  }
});
