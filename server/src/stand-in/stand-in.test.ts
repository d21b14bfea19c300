import { API_PREFIX, accountRoutes } from '@sports-complex/contract';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { emptySnapshot } from '../../test/database';
import { readSettings } from '../core/settings';
import { buildStandIn } from '.';

function useStandIn({ empty }) {
  let app;
  beforeAll(async () => {
    ({ app } = await buildStandIn({
      settings: readSettings({}),
      empty,
      cannedAssistant: false,
      snapshot: emptySnapshot(),
    }));
  });
  afterAll(() => app.close());
  return async (path, { payload = undefined, token = '' } = {}) => {
    const method = payload ? 'POST' : 'GET';
    const headers = { authorization: `Bearer ${token}` };
    return (await app.inject({ method, url: API_PREFIX + path, payload, headers })).json();
  };
}

const byCode = (fields) =>
  [accountRoutes.verifyCode.path, { payload: { code: '000000', ...fields } }] as const;
const NEWCOMER = { name: 'Ana', email: 'ana@example.com', password: 'long enough' };

describe('the sample complex', () => {
  const call = useStandIn({ empty: false });

  it('takes the sign-ins that it lists, also after one was used with a code', async () => {
    const { complex_name, stand_in } = await call('/status');
    expect(complex_name).toBe('Arena Sol');
    const roles = [];
    for (const { email, password } of stand_in.sign_ins) {
      await call(...byCode({ email }));
      roles.push((await call('/auth/login', { payload: { email, password } })).user.role);
    }
    expect(roles).toEqual(['player', 'staff']);
  });

  it('signs an unknown address in as the sample player, who has things to look at', async () => {
    const { token, user } = await call(...byCode({ email: 'stranger@example.com' }));
    expect(user.email).toBe('player@example.com');
    for (const path of ['/bookings?when=upcoming', '/events', '/ranking?sport=padel']) {
      expect((await call(path, { token })).items, path).not.toHaveLength(0);
    }
  });

  it('gives new accounts credit, however they are made', async () => {
    const byPassword = await call('/auth/signup', { payload: NEWCOMER });
    const named = await call(...byCode({ email: 'bo@example.com', name: 'Bo' }));
    expect([byPassword.user, named.user]).toMatchObject([
      { name: 'Ana', credit_cents: 20_000 },
      { name: 'Bo', credit_cents: 20_000 },
    ]);
  });
});

describe('the empty stand-in', () => {
  const call = useStandIn({ empty: true });

  it('is set up with 000000, and gives no credit', async () => {
    expect(await call('/status')).toMatchObject({ complex_name: null, stand_in: { sign_ins: [] } });
    const complex = { name: 'Club', time_zone: 'UTC', currency: 'EUR' };
    const { user } = await call('/setup', { payload: { ...NEWCOMER, setup_code: '000000', complex } });
    expect(user).toMatchObject({ role: 'staff', credit_cents: 0 });
  });

  it('still has one fixed sample player', async () => {
    const first = await call(...byCode({ email: 'one@example.com' }));
    const second = await call(...byCode({ email: 'two@example.com' }));
    expect(second.user).toMatchObject({ id: first.user.id, role: 'player' });
  });
});
