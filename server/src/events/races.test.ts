import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { openComplex } from '../../test/complex';
import { createPostgresDatabase, onPostgres } from '../../test/database';
import { act, eventBody, register, view } from '../../test/events';
import { startServer } from '../../test/server';
import { openPostgres } from '../db/postgres';

// Each server queues its own writes, so only two of them make the database settle a race.
describe.runIf(onPostgres)('two servers on one PostgreSQL', () => {
  let database, servers, staff, players;

  beforeAll(async () => {
    database = await createPostgresDatabase();
    servers = [];
    for (let index = 0; index < 2; index++)
      servers.push(await startServer({ database: openPostgres(database.url) }));
    ({ staff } = await openComplex(servers[0]));
    players = await Promise.all(
      Array.from({ length: 21 }, (_, index) => servers[index % 2].addUser(`Player ${index}`)),
    );
  });

  afterAll(async () => {
    await Promise.all(servers.map((server) => server.close()));
    await database.drop();
  });

  test('twenty simultaneous registrations for the last place confirm one', async () => {
    const { body: event } = await staff.post('/admin/events', eventBody({ capacity: 2 }));
    const [early, ...rivals] = players;
    await register(early, event);

    const statuses = (await Promise.all(rivals.map((rival) => register(rival, event)))).map(
      ({ status }) => status,
    );

    expect(statuses.toSorted()).toEqual(['confirmed', ...Array(19).fill('waitlisted')]);
    expect((await view(early, event)).registered).toHaveLength(2);
  });

  test('a player who accepts ten invites at once joins one pair', async () => {
    const { body: event } = await staff.post('/admin/events', eventBody({ capacity: 10, format: 'pair' }));
    const [partner, ...inviters] = players.slice(0, 11);
    const invites = await Promise.all(inviters.map((inviter) => register(inviter, event, partner)));

    const answers = await Promise.all(
      invites.map((invite, index) => act(servers[index % 2].client(partner.token), 'accept', invite)),
    );

    expect(answers.map(({ status }) => status).toSorted()).toEqual([200, ...Array(9).fill(422)]);
  });
});
