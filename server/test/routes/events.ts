import { eventBody } from '../events';
import { uploadPicture } from '../photos';
import { MEMBERS, OWNER_OR_STAFF, PARTIES_ONLY, STAFF, idOf } from './common';

export const makers = {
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
};

export const routes = {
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
  'POST /admin/events': [STAFF, { body: eventBody() }],
  'PATCH /admin/events/:id': [STAFF, { id: 'event', body: { title: 'Winter Open' } }],
  'DELETE /admin/events/:id': [STAFF, { id: 'event' }],
  'GET /admin/events/:id/registrations': [STAFF, { id: 'event' }],
  'POST /admin/events/:id/registrations': [STAFF, { id: 'event', body: (w) => ({ user_id: w.rival.id }) }],
  'DELETE /admin/registrations/:id': [STAFF, { id: 'registration' }],
};
