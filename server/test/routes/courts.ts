import { DEFAULT_RULES } from '@sports-complex/contract';
import { ANYONE, MEMBERS, PARTIES_ONLY, STAFF, complex, idOf, place, span } from './common';

const court = { name: 'Sand 1', sport: 'beach_tennis', price_per_hour_cents: 3000 };
const kiosk = { name: 'Kiosk 3', capacity: 8, price_cents: 3000 };
const hours = { items: [{ weekday: 4, opens: '06:00', closes: '23:00', slot_minutes: 60 }] };

export const makers = {
  court: (w) => w.tennis1.id,
  kiosk: (w) => w.kiosk1.id,
  watch: (w) => idOf(w.owner.post('/watches', { sport: 'padel', ...span('18:00', '20:00') })),
};

export const routes = {
  'GET /complex': [MEMBERS],
  'GET /public/complex': [ANYONE],
  'GET /public/availability': [ANYONE],
  'GET /offers': [MEMBERS, { query: { sport: 'padel', minutes: 60 } }],
  'PATCH /admin/rules': [STAFF, { body: DEFAULT_RULES }],
  'PUT /admin/prices': [STAFF, { body: { items: [] } }],
  'GET /courts': [MEMBERS],
  'GET /kiosks': [MEMBERS],
  'GET /availability': [MEMBERS],
  'GET /availability/nearby': [MEMBERS, { query: place }],
  'GET /kiosks/availability': [MEMBERS],
  'POST /watches': [MEMBERS, { body: { sport: 'padel', ...span('17:00', '19:00') } }],
  'GET /watches': [MEMBERS],
  'DELETE /watches/:id': [PARTIES_ONLY, { id: 'watch' }],
  'PATCH /admin/complex': [STAFF, { body: complex }],
  'PUT /admin/hours': [STAFF, { query: { cancel_affected: 'true' }, body: hours }],
  'POST /admin/courts': [STAFF, { body: court }],
  'PATCH /admin/courts/:id': [STAFF, { id: 'court', body: court }],
  'DELETE /admin/courts/:id': [STAFF, { id: 'court' }],
  'POST /admin/kiosks': [STAFF, { body: kiosk }],
  'PATCH /admin/kiosks/:id': [STAFF, { id: 'kiosk', body: kiosk }],
  'DELETE /admin/kiosks/:id': [STAFF, { id: 'kiosk' }],
};
