import { SOCKET_UNAUTHORIZED } from '@sports-complex/contract';
import { describe, expect, it } from 'vitest';
import { useServer } from '../../test/server';

const server = useServer({ env: { RATE_LIMITS: 'on' } });
const ANA = { name: 'Ana Lima', email: 'ana@example.com', password: 'correct horse' };

const signUp = (fields = {}) => server.nobody.post('/auth/signup', { ...ANA, ...fields });
const logIn = (fields = {}) => server.nobody.post('/auth/login', { ...ANA, ...fields });
const sessionOf = async (reply) => server.client((await reply).body.token);

describe('signing up', () => {
  it('makes a player, whatever role is asked for', async () => {
    const ana = await sessionOf(signUp({ name: '  Ana   Lima ', role: 'staff', credit_cents: 5 }));
    expect((await ana.get('/me')).body).toMatchObject({
      name: 'Ana Lima',
      role: 'player',
      credit_cents: 0,
      has_password: true,
    });
  });

  it('ignores the letter case and outer spaces of an address', async () => {
    await signUp({ email: ' Ana@Example.COM ' });
    expect(await signUp()).toMatchObject({ status: 409, body: { code: 'email_taken', field: 'email' } });
    expect((await logIn({ email: 'ANA@example.com\n' })).body.user.email).toBe(ANA.email);
  });

  it('makes one account from simultaneous tries', async () => {
    const replies = await Promise.all([signUp(), signUp(), signUp()]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
  });

  it('asks only that a password has 8 characters', async () => {
    expect(await signUp({ password: '1234567' })).toMatchObject({ status: 400, body: { field: 'password' } });
    expect((await signUp({ password: '       é' })).status).toBe(200);
    expect((await logIn({ password: '       e\u0301' })).status).toBe(200);
  });

  it('stores neither the password nor the token', async () => {
    const { token } = (await signUp()).body;
    const stored = await server.services.db
      .selectFrom('users')
      .innerJoin('sessions', 'user_id', 'id')
      .selectAll()
      .execute();
    expect(stored[0].password_hash).toMatch(/^\$argon2id\$/);
    expect(JSON.stringify(stored)).not.toMatch(new RegExp(`${token}|${ANA.password}`));
  });
});

describe('signing in and out', () => {
  it('answers a wrong password and an unknown address alike', async () => {
    await signUp();
    const wrong = await logIn({ password: 'wrong horse' });
    expect(wrong).toMatchObject({ status: 401, body: { code: 'wrong_password' } });
    expect(await logIn({ email: 'nobody@example.com' })).toEqual(wrong);
  });

  it('ends only the session that signs out, and closes its socket', async () => {
    const [phone, laptop] = [await sessionOf(signUp()), await sessionOf(logIn())];
    const socket = await phone.connect();
    await phone.post('/auth/logout');
    expect(await socket.closed).toBe(SOCKET_UNAUTHORIZED);
    expect([(await phone.get('/me')).status, (await laptop.get('/me')).status]).toEqual([401, 200]);
  });

  it('throttles guesses at one account, and nobody else on the same address', async () => {
    const email = 'guessed@example.com';
    await Promise.all([signUp({ email }), signUp()]);
    const guesses = await Promise.all(
      Array.from({ length: 15 }, (_, n) => logIn({ email, password: `guess ${n}` })),
    );
    expect(guesses.filter(({ status }) => status === 401)).toHaveLength(10);
    expect((await logIn({ email })).status).toBe(429);
    for (let count = 0; count < 12; count++) expect((await logIn()).status).toBe(200);
  });
});

describe('changing the password', () => {
  it('needs the current one', async () => {
    const ana = await sessionOf(signUp());
    const change = (current_password) =>
      ana.post('/me/password', { current_password, password: 'a new horse' });
    expect(await change(undefined)).toMatchObject({ status: 422, body: { field: 'current_password' } });
    expect(await change('not it')).toMatchObject({ status: 401, body: { field: 'current_password' } });
    expect((await logIn()).status).toBe(200);
  });

  it('ends the old password and the other sessions', async () => {
    const [phone, laptop] = [await sessionOf(signUp()), await sessionOf(logIn())];
    await phone.post('/me/password', { current_password: ANA.password, password: 'a new horse' });
    expect([(await phone.get('/me')).status, (await laptop.get('/me')).status]).toEqual([200, 401]);
    expect([(await logIn()).status, (await logIn({ password: 'a new horse' })).status]).toEqual([401, 200]);
  });
});

describe('the profile', () => {
  it('changes only what is sent, and never the role', async () => {
    const ana = await server.addUser('Ana');
    await ana.patch('/me', { muted_kinds: ['event_new'], push_token: 'local-1' });
    expect((await ana.patch('/me', { name: 'Ana Lúcia', role: 'staff' })).body).toMatchObject({
      name: 'Ana Lúcia',
      role: 'player',
      muted_kinds: ['event_new'],
      push_token: 'local-1',
    });
    expect((await ana.patch('/me', { muted_kinds: [] })).body.muted_kinds).toEqual([]);
  });
});
