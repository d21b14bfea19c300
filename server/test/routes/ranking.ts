import { playedBooking } from '../bookings';
import { win } from '../matches';
import { uploadPicture } from '../photos';
import { MEMBERS, PARTIES_ONLY, STAFF, idOf, tomorrow } from './common';

const season = { name: 'Winter', starts_on: '2027-03-10', ends_on: '2027-09-01' };

export const makers = {
  opponent: (w) => w.rival.id,
  season: (w) =>
    idOf(w.staff.post('/admin/seasons', { name: 'Autumn', starts_on: '2027-03-10', ends_on: '2027-06-01' })),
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
};

export const routes = {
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
  'POST /matches/:id/dispute': [[401, 403, 403], { id: 'match', body: { reason: 'We won' } }],
  'POST /matches/:id/withdraw': [[401, 403, 403], { id: 'match' }],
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
  'POST /admin/seasons': [STAFF, { body: season }],
  'PUT /admin/seasons/:id': [STAFF, { id: 'season', body: season }],
  'GET /admin/disputes': [STAFF],
  'POST /admin/matches/:id/confirm': [STAFF, { id: 'disputed' }],
  'POST /admin/matches/:id/void': [STAFF, { id: 'disputed' }],
};
