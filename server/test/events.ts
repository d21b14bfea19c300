import { beforeEach } from 'vitest';
import { at, openComplex } from './complex';

export const EVENT_START = at('2027-03-20', '09:00');
export const EVENT_END = at('2027-03-20', '18:00');
export const REGISTRATION_CLOSES = at('2027-03-19', '20:00');

export const eventBody = (fields = {}) => ({
  title: 'Autumn Open',
  type: 'tournament',
  sport: 'padel',
  starts_at: EVENT_START,
  ends_at: EVENT_END,
  description: 'Groups, then knockouts.',
  rules: 'Best of three sets.',
  capacity: 2,
  format: 'single',
  fee_cents: 0,
  registration_closes: REGISTRATION_CLOSES,
  ...fields,
});

/** Before each test: a complex, its staff, and four players with $100 of credit each. */
export function useClub(server) {
  const club = {
    addEvent: async (fields = {}) => (await club.staff.post('/admin/events', eventBody(fields))).body,
  };
  beforeEach(async () => {
    Object.assign(club, await openComplex(server));
    for (const name of ['Ana', 'Bo', 'Cy', 'Di'])
      club[name.toLowerCase()] = await server.addUser(name, { credit: 10_000 });
  });
  return club;
}

export const tryToRegister = (player, event, partner = undefined) =>
  player.post(`/events/${event.id}/registrations`, { partner_id: partner?.id });

export const register = async (...args) => (await tryToRegister(...args)).body;

export const act = (player, action, registration) =>
  player.post(`/registrations/${registration.id}/${action}`);

export const pay = (player, registration) => player.post('/payments', { registration_id: registration.id });

export const reread = async (player, registration) =>
  (await player.get(`/registrations/${registration.id}`)).body;

export const view = async (player, event) => (await player.get(`/events/${event.id}`)).body;

export const namesIn = async (player, event) =>
  (await view(player, event)).registered.map(({ name }) => name);

export const creditOf = async (player) => (await player.get('/me/credit')).body.items[0]?.balance_cents ?? 0;

export const noticesOf = async (player, kind) =>
  (await player.get('/notifications')).body.items
    .filter((notice) => notice.kind === kind)
    .map(({ text }) => text);

export const refusal = (code) => ({ status: 422, body: { code } });
