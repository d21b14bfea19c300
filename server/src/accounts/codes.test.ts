import { HOUR, MINUTE } from '@sports-complex/contract';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { START, useServer } from '../../test/server';
import { REJECTED, useSmtp } from '../../test/smtp';
import { restoreOwnerAccess } from '.';

const { mails, SMTP_URL } = await useSmtp();

const server = useServer({
  env: { SMTP_URL, RATE_LIMITS: 'on', LOG_LEVEL: 'error' },
});

// Throttles outlive the emptying of the database, so each test has its own address.
let email;
beforeEach(() => void (email = `${crypto.randomUUID()}@example.com`));

const request = (address = email) => server.nobody.post('/auth/code/request', { email: address });
const verify = (code, fields = {}) => server.nobody.post('/auth/code/verify', { email, code, ...fields });
const logIn = (password) => server.nobody.post('/auth/login', { email, password });
const signUp = () => server.nobody.post('/auth/signup', { name: 'Ana', email, password: 'old password' });
const otherThan = (code) => (code === '111111' ? '222222' : '111111');
const after = (millis) => server.setClock(Date.parse(START) + millis);

async function mailedCode() {
  await request();
  return /is (\d{6})\./.exec(mails.at(-1).text)[1];
}

describe('a code', () => {
  it('goes out by SMTP and works once, typed with a space too', async () => {
    await signUp();
    const code = await mailedCode();
    expect(mails.at(-1).to).toEqual([email]);
    const replies = await Promise.all([verify(code.replace(/^.../, '$& ')), verify(` ${code}`)]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 401]);
  });

  it('reaches an address with accents', async () => {
    expect((await request('José@München.de')).body.sent).toBe(true);
    expect(mails.at(-1).to).toEqual(['josé@münchen.de']);
  });

  it('makes an account for a new address, once it has a name', async () => {
    const code = await mailedCode();
    expect(await verify(code)).toMatchObject({ status: 422, body: { code: 'name_required', field: 'name' } });
    expect((await verify(code, { name: 'Bo' })).body).toMatchObject({
      password_cleared: false,
      user: { name: 'Bo', has_password: false },
    });
  });

  it.each([
    [10 * MINUTE - 1, 200],
    [10 * MINUTE, 401],
  ])('after %i ms answers %i', async (age, status) => {
    const code = await mailedCode();
    server.clock.set(Date.parse(START) + age, { frozen: true });
    expect((await verify(code, { name: 'Bo' })).status).toBe(status);
  });

  it.each([
    [4, 200],
    [5, 401],
  ])('after %i wrong tries answers %i', async (tries, status) => {
    const code = await mailedCode();
    for (let count = 0; count < tries; count++)
      expect((await verify(otherThan(code))).body.code).toBe('wrong_code');
    expect((await verify(code, { name: 'Bo' })).status).toBe(status);
  });

  it('opens no other address, and 000000 opens none', async () => {
    const bo = await server.addUser('Bo');
    expect((await verify(await mailedCode(), { email: bo.email })).status).toBe(401);
    expect((await verify('000000', { email: bo.email })).status).toBe(401);
  });

  it('is throttled per account, in sending and in guessing', async () => {
    for (let count = 0; count < 5; count++) await request();
    for (let count = 0; count < 10; count++) await verify('000000');
    expect([(await request()).status, (await verify('000000')).status]).toEqual([429, 429]);
    expect((await request('neighbour@example.com')).body.sent).toBe(true);
  });

  it('stays good when the next mail fails, and one from the desk when a mail is asked for', async () => {
    await signUp();
    const mailed = await mailedCode();
    vi.spyOn(server.services.mailer, 'send').mockRejectedValueOnce(new Error('The mail server is down'));
    expect((await request()).body.sent).toBe(false);
    expect((await verify(mailed)).status).toBe(200);

    const fromDesk = await restoreOwnerAccess(server.services, email);
    await request();
    expect((await verify(fromDesk)).status).toBe(200);
  });

  it('points to the desk when the mail server refuses', async () => {
    expect((await request(REJECTED)).body).toEqual({
      sent: false,
      message: expect.stringContaining('Ask the desk'),
    });
  });
});

describe('signing in by code', () => {
  it('ends the old password and other sessions the first time only', async () => {
    const squatter = server.client((await signUp()).body.token);
    const first = (await verify(await mailedCode())).body;
    expect(first).toMatchObject({ password_cleared: true, user: { has_password: false } });
    expect([(await squatter.get('/me')).status, (await logIn('old password')).status]).toEqual([401, 401]);

    const owner = server.client(first.token);
    await owner.post('/me/password', { password: 'new password' });
    expect((await verify(await mailedCode())).body.password_cleared).toBe(false);
    expect([(await owner.get('/me')).status, (await logIn('new password')).status]).toEqual([200, 200]);
  });

  it('lets a forgotten password be replaced once, within an hour', async () => {
    const byCode = async () => server.client((await verify(await mailedCode(), { name: 'Bo' })).body.token);
    const setPassword = async (member) =>
      (await member.post('/me/password', { password: 'new password' })).status;
    await setPassword(await byCode());

    const prompt = await byCode();
    expect([await setPassword(prompt), await setPassword(prompt)]).toEqual([200, 422]);
    const late = await byCode();
    await after(HOUR);
    expect(await setPassword(late)).toBe(422);
  });
});
