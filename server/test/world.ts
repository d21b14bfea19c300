import { expect } from 'vitest';
import { write } from '../src/core/write';
import { recordUnanswered } from '../src/assistant/facts';
import { at, openComplex, slot } from './complex';
import { eventBody } from './events';
import { playedBooking, win } from './matches';
import { uploadPicture } from './photos';

export const tomorrow = (time) => at('2027-03-11', time);
export const span = (from, to) => ({ starts_at: tomorrow(from), ends_at: tomorrow(to) });

export async function idOf(call) {
  const { status, body } = await call;
  expect(status, body.message).toBe(200);
  return body.id ?? body.items[0].id;
}

/** Each makes one thing of the owner's, or of the complex's, and returns its id. */
const MAKERS = {
  member: (w) => w.owner.id,
  opponent: (w) => w.rival.id,
  court: (w) => w.tennis1.id,
  kiosk: (w) => w.kiosk1.id,
  booking: (w) => idOf(w.owner.post('/bookings', slot(w.padel1, '2027-03-11', '18:00', '19:00'))),
  hold: (w) =>
    idOf(w.owner.post('/bookings', slot(w.padel1, '2027-03-11', '20:00', '21:00', { pay_method: 'app' }))),
  played: async (w) => (await playedBooking(w.server, w.owner, w.padel1)).id,
  async owedBack(w) {
    const walkIn = { user_id: null, walk_in_name: 'Wes', status: 'cancelled', payment_status: 'paid' };
    return (await playedBooking(w.server, w.owner, w.padel1, walkIn)).id;
  },
  watch: (w) => idOf(w.owner.post('/watches', { sport: 'padel', ...span('18:00', '20:00') })),
  block: (w) =>
    idOf(
      w.staff.post('/admin/blocks', {
        resource_ids: [w.padel2.id],
        ...span('08:00', '09:00'),
        reason: 'Class',
      }),
    ),
  season: (w) =>
    idOf(w.staff.post('/admin/seasons', { name: 'Autumn', starts_on: '2027-03-01', ends_on: '2027-06-01' })),
  async match(w) {
    await w.id('season');
    const booking = await playedBooking(w.server, w.owner, w.padel2);
    const photo_url = await uploadPicture(w.owner);
    return idOf(w.owner.post('/matches', win(w.owner, w.rival, { booking_id: booking.id, photo_url })));
  },
  disputed: async (w) => idOf(w.rival.post(`/matches/${await w.id('match')}/dispute`)),
  challenge: (w) =>
    idOf(
      w.owner.post('/challenges', {
        to_id: w.rival.id,
        sport: 'padel',
        proposed_start: tomorrow('10:00'),
        message: 'Rematch?',
      }),
    ),
  event: (w) => idOf(w.staff.post('/admin/events', eventBody({ capacity: 8, fee_cents: 1000 }))),
  registration: async (w) => idOf(w.owner.post(`/events/${await w.id('event')}/registrations`)),
  async invite(w) {
    const event = await idOf(w.staff.post('/admin/events', eventBody({ format: 'pair' })));
    return idOf(w.owner.post(`/events/${event}/registrations`, { partner_id: w.rival.id }));
  },
  async eventPhoto(w) {
    await w.id('registration');
    return idOf(w.owner.post(`/events/${await w.id('event')}/photos`, { url: await uploadPicture(w.owner) }));
  },
  fact: (w) => idOf(w.staff.post('/admin/facts', { topic: 'Parking', text: 'It is free.' })),
  async question(w) {
    await write(w.server.services, (tx) => recordUnanswered(tx, w.owner, 'Is there a sauna?'));
    return idOf(w.staff.get('/admin/unanswered-questions'));
  },
  deletion: async (w) => idOf((await w.server.addUser('Leaver')).post('/deletion-requests')),
};

export const THINGS = Object.keys(MAKERS);

/** A complex with an owner of things, their rival, a stranger and staff. `id(thing)` makes it on first use. */
export async function openWorld(server) {
  const made = new Map();
  const world = {
    server,
    ...(await openComplex(server)),
    owner: await server.addUser('Olga Quintana', { credit: 50_000 }),
    rival: await server.addUser('Rui'),
    stranger: await server.addUser('Sam'),
    made,
    id: (thing) => made.get(thing) ?? made.set(thing, MAKERS[thing](world)).get(thing),
  };
  return world;
}
