import { subscribe } from 'node:diagnostics_channel';
import { API_PREFIX } from '@sports-complex/contract';
import { expect, it } from 'vitest';
import { ROUTE_TABLE, goodRequest, send } from './route-table';
import { useServer } from './server';
import { openWorld } from './world';

/** The socket signs in by its first message, and a photo is guarded by its address. Each has its own tests. */
const NOT_JSON = ['GET /ws', 'GET /photos/:name'];

const served = [];
subscribe('fastify.initialization', ({ fastify }) =>
  fastify.addHook('onRoute', ({ method, url }) => served.push(`${method} ${url.replace(API_PREFIX, '')}`)),
);

const server = useServer();

it('has a row for every route that is served', () => {
  const routes = served.filter((route) => !route.includes('HEAD') && !route.includes(' /docs'));
  expect(routes.sort()).toEqual([...Object.keys(ROUTE_TABLE), ...NOT_JSON].sort());
});

it.each(Object.keys(ROUTE_TABLE))(
  '%s answers nobody, another player and staff as the table says',
  async (key) => {
    const world = await openWorld(server);
    const request = await goodRequest(world, key);
    const replies = [];
    for (const caller of [server.nobody, world.stranger, world.staff])
      replies.push(await send(caller, key, request));

    const messages = replies.map(({ body }) => body.code && body.message).join(' | ');
    expect(
      replies.map(({ status }) => status),
      messages,
    ).toEqual(ROUTE_TABLE[key][0]);
    expect(JSON.stringify(replies.slice(0, 2))).not.toContain(world.owner.email);
  },
);
