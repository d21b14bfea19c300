import { expect } from 'vitest';
import { at } from '../complex';

// The statuses that a good request gets from nobody, from a player with no part in the thing, and from staff.
export const ANYONE = [200, 200, 200];
export const MEMBERS = [401, 200, 200];
export const STAFF = [401, 403, 200];
export const OWNER_OR_STAFF = [401, 404, 200];
export const PARTIES_ONLY = [401, 404, 404];

export const tomorrow = (time) => at('2027-03-11', time);
export const span = (from, to) => ({ starts_at: tomorrow(from), ends_at: tomorrow(to) });
export const place = (w) => ({ resource_id: w.padel2.id, ...span('14:00', '15:00') });
export const complex = { name: 'Club', time_zone: 'America/Sao_Paulo', currency: 'USD' };

export async function idOf(call) {
  const { status, body } = await call;
  expect(status, body.message).toBe(200);
  return body.id ?? body.items[0].id;
}
