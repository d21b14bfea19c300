import { SOCKET_PATH, SOCKET_UNAUTHORIZED, socketAuth, socketPing } from '@sports-complex/contract';
import fc from 'fast-check';
import { once } from 'node:events';
import { expect, it, vi } from 'vitest';
import WebSocket from 'ws';
import { FEATURES } from '../src/features';
import { changed, changesFor } from './bad-values';
import { ROUTES, goodRequest, send } from './route-table';
import { useServer } from './server';
import { THINGS, openWorld } from './world';

const SEED = Number(process.env.BAD_INPUT_SEED ?? 20270310);
const MIXES_PER_ROUTE = 15;
const PARTS = ['params', 'query', 'headers', 'body'];
const PLAIN_READS = [...ROUTES.keys()].filter((key) => key.startsWith('GET') && !key.includes(':'));

const server = useServer();

/** The things that the route's own row needs, and a few of other kinds to put in their place. */
async function realIds(world, key) {
  const others = fc.sample(fc.constantFrom(...THINGS), { seed: SEED + key.length, numRuns: 2 });
  const ids = [world.staff.id, world.stranger.id];
  for (const thing of ['member', 'opponent', 'court', 'kiosk', ...others]) ids.push(await world.id(thing));
  return ids;
}

/** Every change alone, then seeded mixes of them. */
function brokenInputs(good, changes) {
  const mixes = fc.sample(fc.array(fc.constantFrom(...changes), { minLength: 2, maxLength: 3 }), {
    seed: SEED,
    numRuns: MIXES_PER_ROUTE,
  });
  return [...changes.map((change) => [change]), ...mixes].map((mix) => mix.reduce(changed, good));
}

const isWellAnswered = ({ status, body }) =>
  status < 400 || (status < 500 && Boolean(body.code && body.message));
const brief = (input) => JSON.stringify(input)?.replace(/(.{1,12})\1{20,}/gu, '$1…');

it.each([...ROUTES].filter(([, route]) => PARTS.some((part) => route[part])))(
  '%s answers broken input with no 5xx',
  async (key, route) => {
    const world = await openWorld(server);
    const good = await goodRequest(world, key);
    const ids = await realIds(world, key);
    const changes = PARTS.filter((part) => route[part]).flatMap((part) =>
      changesFor(route[part], good[part], ids)
        .filter(({ path }) => part === 'body' || path.length > 0)
        .map(({ path, value }) => ({ path: [part, ...path], value })),
    );
    // Staff are free of the limits, which would soon stop a player short of the rest of a handler.
    const callers =
      route.access || route.method === 'GET'
        ? [route.access ? world.staff : world.owner]
        : [world.owner, world.staff];

    const reads = [];
    for (const read of route.body ? PLAIN_READS : []) reads.push([read, await goodRequest(world, read)]);

    const faults = [];
    for (const caller of callers) {
      for (const input of brokenInputs(good, changes)) {
        if (!isWellAnswered(await send(caller, key, input))) faults.push(brief(input));
      }
    }
    // What was accepted must not break a later read.
    for (const [read, request] of reads) {
      const reader = ROUTES.get(read).access ? world.staff : world.owner;
      if (!isWellAnswered(await send(reader, read, request))) faults.push(read);
    }
    expect(faults).toEqual([]);
  },
);

it('answers every broken socket message, and stays open', async () => {
  const schemas = [
    socketPing,
    socketAuth,
    ...FEATURES.flatMap((feature) => feature.socketHandlers ?? []).map(({ schema }) => schema),
  ];
  const { owner } = await openWorld(server);
  const { socket, messages } = await owner.connect();
  const texts = schemas.flatMap((schema) => {
    const good = { type: schema.shape.type.value, token: owner.token, text: 'padel tomorrow', id: 'FRESH' };
    return brokenInputs(good, changesFor(schema, good, [owner.id])).map(
      (input) => JSON.stringify(input) ?? '',
    );
  });
  const answers = () => messages.filter(({ type }) => ['pong', 'error', 'chat.reply'].includes(type));

  for (const [index, text] of ['{', '\0', ...texts].entries()) {
    socket.send(text.replace('FRESH', crypto.randomUUID()));
    await vi.waitFor(() => expect(answers(), brief(text)).toHaveLength(index + 1), {
      timeout: 25_000,
      interval: 1,
    });
    expect(answers().at(-1).code ?? 'answered', brief(text)).toMatch(/^(answered|malformed)$/);
  }
  socket.close();
});

it('closes a socket whose first message is not a good sign-in', async () => {
  const good = { type: 'auth', token: 'unknown' };
  for (const input of brokenInputs(good, changesFor(socketAuth, good, []))) {
    const socket = new WebSocket(server.origin.replace('http', 'ws') + SOCKET_PATH);
    await once(socket, 'open');
    socket.send(JSON.stringify(input) ?? '');
    expect((await once(socket, 'close'))[0], brief(input)).toBe(SOCKET_UNAUTHORIZED);
  }
});
