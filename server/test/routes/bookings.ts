import { playedBooking } from '../bookings';
import { slot } from '../complex';
import { MEMBERS, OWNER_OR_STAFF, PARTIES_ONLY, idOf, place } from './common';

export const makers = {
  booking: (w) => idOf(w.owner.post('/bookings', slot(w.padel1, '2027-03-11', '18:00', '19:00'))),
  hold: (w) =>
    idOf(w.owner.post('/bookings', slot(w.padel1, '2027-03-11', '20:00', '21:00', { pay_method: 'app' }))),
  played: async (w) => (await playedBooking(w.server, w.owner, w.padel1)).id,
  game: (w) => {
    const party = { user_id: w.owner.id, player_ids: [w.rival.id] };
    return idOf(w.staff.post('/bookings', slot(w.padel1, '2027-03-11', '22:00', '23:00', party)));
  },
};

const link = async (w) => ({ code: (await w.owner.get(`/bookings/${await w.id('game')}`)).body.invite_code });

// What an owner, a player and a link's holder may each do is in games/access.test.ts.
export const routes = {
  'POST /bookings': [
    [401, 200, 409],
    {
      body: (w) =>
        slot(w.padel2, '2027-03-11', '14:00', '15:00', {
          guests: ['Gil'],
          player_ids: [w.rival.id],
          open_spots: 1,
          open_note: 'Relaxed',
        }),
    },
  ],
  'GET /bookings': [MEMBERS, { query: { standing_weeks: 4 } }],
  'GET /bookings/suggestions': [MEMBERS],
  'GET /bookings/:id': [OWNER_OR_STAFF, { id: 'booking' }],
  'GET /bookings/:id/calendar': [OWNER_OR_STAFF, { id: 'booking' }],
  'PATCH /bookings/:id': [
    OWNER_OR_STAFF,
    { id: 'booking', body: (w) => ({ ...place(w), guests: ['Gil'], open_spots: 1 }) },
  ],
  'POST /bookings/:id/cancel': [OWNER_OR_STAFF, { id: 'booking' }],
  'POST /bookings/:id/players': [OWNER_OR_STAFF, { id: 'booking', body: (w) => ({ user_id: w.rival.id }) }],
  'DELETE /bookings/:id/players/:user_id': [
    OWNER_OR_STAFF,
    { id: 'game', params: (w) => ({ user_id: w.rival.id }) },
  ],
  'POST /bookings/:id/join': [PARTIES_ONLY, { id: 'game' }],
  'GET /games/:id': [MEMBERS, { id: 'game', query: link }],
  'GET /open-games': [MEMBERS],
  'GET /partners': [MEMBERS, { query: (w) => ({ also: w.rival.id }) }],
};
