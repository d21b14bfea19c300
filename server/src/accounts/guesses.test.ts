import { expect, it, onTestFinished } from 'vitest';
import { startServer, useServer } from '../../test/server';

const env = { RATE_LIMITS: 'on' };
const server = useServer({ env });

it('counts wrong passwords across servers on one database, without storing the address', async () => {
  const { db } = server.services;
  const other = await startServer({ env, database: { db, listen: async () => {}, close: async () => {} } });
  onTestFinished(other.close);
  const guess = ({ nobody }) => nobody.post('/auth/login', { email: 'ana@example.com', password: 'wrong' });

  const replies = await Promise.all(
    Array.from({ length: 14 }, (_, index) => guess(index % 2 ? server : other)),
  );

  expect(replies.map(({ status }) => status).sort()).toEqual([...Array(10).fill(401), ...Array(4).fill(429)]);
  expect(JSON.stringify(await db.selectFrom('rate_limits').selectAll().execute())).not.toContain('ana@');
});

it('ends the wait when the clock is set past it', async () => {
  const account = { name: 'Bo', email: 'bo@example.com', password: 'long enough' };
  const logIn = async (password) =>
    (await server.nobody.post('/auth/login', { ...account, password })).status;
  await server.nobody.post('/auth/signup', account);
  for (let guess = 0; guess < 10; guess++) await logIn('wrong');

  await server.setClock('2027-03-10T12:01:00Z');
  expect(await logIn(account.password)).toBe(429);
  await server.setClock('2027-03-10T12:16:00Z');
  expect(await logIn(account.password)).toBe(200);
});
