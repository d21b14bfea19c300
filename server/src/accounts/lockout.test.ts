import { beforeEach, describe, expect, it } from 'vitest';
import { useServer } from '../../test/server';
import { restoreOwnerAccess } from '.';

const server = useServer({ env: { RATE_LIMITS: 'on', TRUST_PROXY: '127.0.0.1' } });
const PASSWORD = 'long enough';

/** A caller behind the proxy, at the network address that ends in `host`. */
function from(host) {
  const headers = { 'x-forwarded-for': typeof host === 'number' ? `203.0.113.${host}` : host };
  const post = (path, body) => server.nobody.post(path, { email, ...body }, headers);
  return {
    signUp: (address = email) => post('/auth/signup', { name: 'Rita', email: address, password: PASSWORD }),
    logIn: (password = PASSWORD) => post('/auth/login', { password }),
    verify: (code) => post('/auth/code/verify', { code }),
  };
}
const [home, phone, stranger] = [1, 2, 3].map(from);

async function statusesOf(count, call) {
  const statuses = [];
  for (let turn = 0; turn < count; turn++) statuses.push((await call(turn)).status);
  return statuses;
}
const times = (count, status) => Array(count).fill(status);
const otherThan = (code) => (code === '111111' ? '222222' : '111111');

// Throttles outlive the emptying of the database, so each test has its own address.
let email;
beforeEach(async () => {
  email = `${crypto.randomUUID()}@example.com`;
  await home.signUp();
});

describe('after ten wrong passwords and ten wrong codes', () => {
  beforeEach(async () => {
    expect(await statusesOf(11, () => stranger.logIn('wrong'))).toEqual([...times(10, 401), 429]);
    expect(await statusesOf(11, () => stranger.verify('111111'))).toEqual([...times(10, 401), 429]);
  });

  it('the member signs in from any other address', async () => {
    expect((await phone.logIn()).status).toBe(200);
  });

  it('a code from the desk or the command line gets in even at that address, and so does the new password', async () => {
    const { body } = await stranger.verify(await restoreOwnerAccess(server.services, email));
    await server.client(body.token).post('/me/password', { password: 'another one' });
    expect((await stranger.logIn('another one')).status).toBe(200);
  });
});

it("doesn't let a stranger use up a code's tries", async () => {
  const code = await restoreOwnerAccess(server.services, email);
  await statusesOf(5, () => stranger.verify(otherThan(code)));
  expect([(await stranger.verify(code)).status, (await phone.verify(code)).status]).toEqual([401, 200]);
});

it('bounds guesses from many addresses, and still lets the member in where they have signed in before', async () => {
  expect(await statusesOf(32, (turn) => from(100 + turn).logIn('wrong'))).toEqual([
    ...times(30, 401),
    429,
    429,
  ]);
  expect((await home.logIn()).status).toBe(200);
});

it("counts one subscriber's IPv6 addresses as one", async () => {
  const statuses = await statusesOf(11, (turn) => from(`2001:db8::${turn + 1}:0:0:1`).verify('111111'));
  expect(statuses).toEqual([...times(10, 401), 429]);
  expect((await from('2001:db8:0:1::1').verify('111111')).status).toBe(401);
});

it('lets one address make 30 accounts an hour, and tells staff once when it tries more', async () => {
  const desk = await server.addUser('Desk', { role: 'staff' });
  const signUp = (turn) => stranger.signUp(`new${turn}@example.com`);
  expect((await stranger.signUp()).status).toBe(409);
  expect(await statusesOf(32, signUp)).toEqual([...times(30, 200), 429, 429]);
  expect((await desk.get('/notifications')).body.items).toMatchObject([
    { text: expect.stringContaining('more than 30 accounts in an hour'), link: { type: 'members' } },
  ]);
  expect((await phone.signUp('neighbour@example.com')).status).toBe(200);
  await server.setClock('2027-03-10T13:00:00Z');
  expect((await signUp(31)).status).toBe(200);
});
