import * as contract from '@sports-complex/contract';
import { slot } from './complex';
import { eventBody } from './events';
import { win } from './matches';
import { uploadPicture } from './photos';
import { span, tomorrow } from './world';

// The statuses that a good request gets from nobody, from a player with no part in the thing, and from staff.
const ANYONE = [200, 200, 200];
const MEMBERS = [401, 200, 200];
const STAFF = [401, 403, 200];
const OWNER_OR_STAFF = [401, 404, 200];
const PARTIES_ONLY = [401, 404, 404];

const newcomer = { name: 'Nina', email: 'nina@example.com', password: 'long enough' };
const complex = { name: 'Club', time_zone: 'America/Sao_Paulo', currency: 'EUR' };
const court = { name: 'Sand 1', sport: 'beach_tennis', price_per_hour_cents: 3000 };
const kiosk = { name: 'Kiosk 3', capacity: 8, price_cents: 3000 };
const season = { name: 'Winter', starts_on: '2027-03-10', ends_on: '2027-09-01' };
const fact = { topic: 'Towels', text: 'Bring your own.' };
const place = (w) => ({ resource_id: w.padel2.id, ...span('14:00', '15:00') });
const hours = { items: [{ weekday: 4, opens: '06:00', closes: '23:00', slot_minutes: 60 }] };

/** Every route: who may call it, and a good request. `id` names a thing of the world's. */
export const ROUTE_TABLE = {
  'GET /health': [ANYONE],
  'GET /status': [ANYONE],
  'GET /regions': [ANYONE],
  'POST /stand-in/clock': [ANYONE, { body: { now: tomorrow('09:00') } }],
  'POST /setup': [[409, 409, 409], { body: { ...newcomer, setup_code: '123456', complex } }],
  'POST /auth/signup': [[200, 409, 409], { body: newcomer }],
  'POST /auth/login': [[401, 401, 401], { body: newcomer }],
  'POST /auth/code/request': [ANYONE, { body: newcomer }],
  'POST /auth/code/verify': [[401, 401, 401], { body: { ...newcomer, code: '000000' } }],
  'POST /auth/logout': [MEMBERS],
  'GET /me': [MEMBERS],
  'PATCH /me': [MEMBERS, { body: { name: 'Nina' } }],
  'POST /me/password': [MEMBERS, { body: { password: 'long enough', current_password: 'long enough' } }],
  'GET /me/credit': [MEMBERS],
  'POST /uploads': [[401, 400, 400]],
  'POST /deletion-requests': [[401, 200, 422]],
  'GET /notifications': [MEMBERS],
  'GET /notifications/unread': [MEMBERS],
  'POST /notifications/read': [MEMBERS],
  'GET /chat': [MEMBERS],
  'DELETE /chat': [MEMBERS],

  'GET /complex': [MEMBERS],
  'GET /courts': [MEMBERS],
  'GET /kiosks': [MEMBERS],
  'GET /availability': [MEMBERS],

  'GET /availability/nearby': [MEMBERS, { query: place }],
  'GET /kiosks/availability': [MEMBERS],
  'POST /bookings': [
    [401, 200, 409],
    { body: (w) => slot(w.padel2, '2027-03-11', '14:00', '15:00', { guests: ['Gil'] }) },
  ],
  'GET /bookings': [MEMBERS],
  'GET /bookings/suggestions': [MEMBERS],
  'GET /bookings/:id': [OWNER_OR_STAFF, { id: 'booking' }],
  'GET /bookings/:id/calendar': [OWNER_OR_STAFF, { id: 'booking' }],
  'PATCH /bookings/:id': [OWNER_OR_STAFF, { id: 'booking', body: place }],
  'POST /bookings/:id/cancel': [OWNER_OR_STAFF, { id: 'booking' }],
  'POST /payments': [PARTIES_ONLY, { body: async (w) => ({ booking_id: await w.id('hold') }) }],
  'POST /watches': [MEMBERS, { body: { sport: 'padel', ...span('17:00', '19:00') } }],
  'GET /watches': [MEMBERS],
  'DELETE /watches/:id': [PARTIES_ONLY, { id: 'watch' }],

  'GET /ranking': [MEMBERS],
  'GET /seasons': [MEMBERS],
  'GET /players': [MEMBERS],
  'GET /players/:id': [MEMBERS, { id: 'member' }],
  'GET /players/:id/matches': [MEMBERS, { id: 'member' }],
  'GET /friends': [MEMBERS],
  'PUT /friends/:id': [MEMBERS, { id: 'opponent' }],
  'DELETE /friends/:id': [MEMBERS, { id: 'opponent' }],
  'POST /matches': [
    PARTIES_ONLY,
    { body: async (w) => win(w.owner, w.rival, { booking_id: await w.id('played') }) },
  ],
  'GET /matches': [MEMBERS],
  'GET /matches/:id': [MEMBERS, { id: 'match' }],
  'POST /matches/:id/confirm': [[401, 403, 403], { id: 'match' }],
  'POST /matches/:id/dispute': [[401, 403, 403], { id: 'match' }],
  'DELETE /matches/:id/photo': [[401, 403, 200], { id: 'match' }],
  'POST /challenges': [
    MEMBERS,
    { body: (w) => ({ to_id: w.rival.id, sport: 'padel', proposed_start: tomorrow('11:00') }) },
  ],
  'GET /challenges': [MEMBERS],
  'GET /challenges/:id': [PARTIES_ONLY, { id: 'challenge' }],
  'POST /challenges/:id/accept': [PARTIES_ONLY, { id: 'challenge' }],
  'POST /challenges/:id/decline': [PARTIES_ONLY, { id: 'challenge' }],
  'POST /challenges/:id/withdraw': [PARTIES_ONLY, { id: 'challenge' }],

  'GET /events': [MEMBERS],
  'GET /events/:id': [MEMBERS, { id: 'event' }],
  'GET /events/:id/photos': [MEMBERS, { id: 'event' }],
  'POST /events/:id/photos': [
    [401, 403, 422],
    { id: 'event', body: async (w) => ({ url: await uploadPicture(w.owner) }) },
  ],
  'DELETE /event-photos/:id': [OWNER_OR_STAFF, { id: 'eventPhoto' }],
  'POST /events/:id/registrations': [MEMBERS, { id: 'event' }],
  'GET /registrations/:id': [OWNER_OR_STAFF, { id: 'registration' }],
  'PATCH /registrations/:id': [PARTIES_ONLY, { id: 'invite', body: (w) => ({ partner_id: w.stranger.id }) }],
  'POST /registrations/:id/accept': [PARTIES_ONLY, { id: 'invite' }],
  'POST /registrations/:id/decline': [PARTIES_ONLY, { id: 'invite' }],
  'POST /registrations/:id/cancel': [PARTIES_ONLY, { id: 'registration' }],

  'PATCH /admin/complex': [STAFF, { body: complex }],
  'PUT /admin/hours': [STAFF, { query: { cancel_affected: 'true' }, body: hours }],
  'POST /admin/courts': [STAFF, { body: court }],
  'PATCH /admin/courts/:id': [STAFF, { id: 'court', body: court }],
  'DELETE /admin/courts/:id': [STAFF, { id: 'court' }],
  'POST /admin/kiosks': [STAFF, { body: kiosk }],
  'PATCH /admin/kiosks/:id': [STAFF, { id: 'kiosk', body: kiosk }],
  'DELETE /admin/kiosks/:id': [STAFF, { id: 'kiosk' }],
  'GET /admin/desk': [STAFF, { query: { date: '2027-03-11' } }],
  'POST /admin/bookings/:id/paid': [STAFF, { id: 'booking', body: { paid: true } }],
  'POST /admin/bookings/:id/no-show': [STAFF, { id: 'played', body: { no_show: true } }],
  'POST /admin/bookings/:id/paid-back': [STAFF, { id: 'owedBack' }],
  'GET /admin/blocks': [STAFF],
  'POST /admin/blocks': [
    STAFF,
    { body: (w) => ({ resource_ids: [w.padel2.id], ...span('12:00', '13:00'), reason: 'Repairs' }) },
  ],
  'DELETE /admin/blocks/:id': [STAFF, { id: 'block' }],
  'GET /admin/users': [STAFF],
  'GET /admin/users/:id': [STAFF, { id: 'member' }],
  'PATCH /admin/users/:id': [STAFF, { id: 'member', body: { suspended: false } }],
  'GET /admin/users/:id/credit': [STAFF, { id: 'member' }],
  'POST /admin/users/:id/credit': [STAFF, { id: 'member', body: { amount_cents: 500 } }],
  'POST /admin/users/:id/code': [STAFF, { id: 'member' }],
  'GET /admin/deletion-requests': [STAFF],
  'POST /admin/deletion-requests/:id/complete': [STAFF, { id: 'deletion' }],
  'GET /admin/facts': [STAFF],
  'POST /admin/facts': [STAFF, { body: fact }],
  'PATCH /admin/facts/:id': [STAFF, { id: 'fact', body: fact }],
  'DELETE /admin/facts/:id': [STAFF, { id: 'fact' }],
  'GET /admin/unanswered-questions': [STAFF],
  'DELETE /admin/unanswered-questions/:id': [STAFF, { id: 'question' }],
  'POST /admin/seasons': [STAFF, { body: season }],
  'PUT /admin/seasons/:id': [STAFF, { id: 'season', body: season }],
  'GET /admin/disputes': [STAFF],
  'POST /admin/matches/:id/confirm': [STAFF, { id: 'disputed' }],
  'POST /admin/matches/:id/void': [STAFF, { id: 'disputed' }],
  'POST /admin/events': [STAFF, { body: eventBody() }],
  'PATCH /admin/events/:id': [STAFF, { id: 'event', body: { title: 'Winter Open' } }],
  'DELETE /admin/events/:id': [STAFF, { id: 'event' }],
  'GET /admin/events/:id/registrations': [STAFF, { id: 'event' }],
  'POST /admin/events/:id/registrations': [STAFF, { id: 'event', body: (w) => ({ user_id: w.rival.id }) }],
  'DELETE /admin/registrations/:id': [STAFF, { id: 'registration' }],
  'POST /admin/registrations/:id/paid': [STAFF, { id: 'registration' }],
};

/** The contract's routes, under the table's keys. */
export const ROUTES = new Map(
  Object.entries(contract)
    .filter(([name]) => name.endsWith('Routes'))
    .flatMap(([, routes]) => Object.values(routes))
    .map((route) => [`${route.method} ${route.path}`, route]),
);

export async function goodRequest(world, key) {
  const { id, query = {}, body = {} } = ROUTE_TABLE[key][1] ?? {};
  const resolve = (part) => (typeof part === 'function' ? part(world) : part);
  return {
    params: { id: id && (await world.id(id)) },
    query: await resolve(query),
    body: await resolve(body),
    headers: {},
  };
}

const asText = (value) => (typeof value === 'string' ? value : (JSON.stringify(value) ?? ''));
const escaped = (value) => new URLSearchParams({ value: asText(value) }).toString().slice('value='.length);

export function send(caller, key, { params, query, body, headers }) {
  const { method, path, body: takesBody } = ROUTES.get(key);
  const given = (part) => Object.entries(part).filter(([, value]) => value !== undefined);
  const search = given(query).map(([name, value]) => `${name}=${escaped(value)}`);
  return caller.call(
    method,
    `${path.replace(':id', () => escaped(params.id))}?${search.join('&')}`,
    takesBody && JSON.stringify(body),
    {
      ...Object.fromEntries(given(headers).map(([name, value]) => [name, asText(value)])),
      'content-type': 'application/json',
    },
  );
}
