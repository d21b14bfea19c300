import { expect, it } from 'vitest';
import { useServer } from '../../test/server';

const server = useServer({ env: { TRUST_PROXY: '127.0.0.1' } });

const send = (method, path, headers) => server.app.inject({ method, url: `/api/v1${path}`, headers });
const restore = async (cookie) => (await send('POST', '/auth/restore', cookie && { cookie })).json();

it('gives a token back from a cookie that scripts and other sites never see, until sign-out', async () => {
  const { token } = await server.addUser('Ana');
  const signedIn = { authorization: `Bearer ${token}`, 'x-forwarded-proto': 'https' };
  const [kept] = (await send('POST', '/auth/keep', signedIn)).cookies;
  expect(kept).toMatchObject({ httpOnly: true, sameSite: 'Strict', secure: true, maxAge: 365 * 24 * 3600 });

  const cookie = `${kept.name}=${kept.value}`;
  expect([await restore(cookie), await restore(undefined)]).toEqual([{ token }, { token: null }]);
  expect((await send('GET', '/me', { cookie })).statusCode).toBe(401);
  expect((await send('POST', '/auth/logout', { cookie })).statusCode).toBe(401);

  expect((await send('POST', '/auth/logout', signedIn)).cookies).toMatchObject([
    { name: kept.name, value: '' },
  ]);
  expect(await restore(cookie)).toEqual({ token: null });
});
