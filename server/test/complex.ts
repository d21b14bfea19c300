import { catalogChanged } from '../src/complex';
import { write } from '../src/core/write';

/** The instant of a wall-clock time in São Paulo, which has no clock changes. */
export function at(date, time) {
  return new Date(`${date}T${time}:00-03:00`).toISOString();
}

/** The body of a booking, to be paid at the desk unless `extra` says otherwise. */
export function slot(resource, date, from, to, extra = {}) {
  return {
    resource_type: resource.type,
    resource_id: resource.id,
    starts_at: at(date, from),
    ends_at: at(date, to),
    pay_method: 'desk',
    ...extra,
  };
}

/** Open every day, with two padel courts at $40, a tennis court at $30 and two kiosks. */
export async function openComplex(
  server,
  { zone = 'America/Sao_Paulo', opens = '06:00', closes = '23:00', slot_minutes = 60 } = {},
) {
  const [padel1, padel2, tennis1, kiosk1, kiosk2] = await write(server.services, async (tx) => {
    await tx.db
      .insertInto('complex')
      .values({ name: 'Arena Sol', time_zone: zone, currency: 'USD' })
      .execute();
    const week = [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({ weekday, opens, closes, slot_minutes }));
    await tx.db.insertInto('opening_hours').values(week).execute();
    catalogChanged(tx);
    return tx.db
      .insertInto('resources')
      .values([
        { type: 'court', name: 'Padel 1', sport: 'padel', rate_cents: 4000, active: true },
        { type: 'court', name: 'Padel 2', sport: 'padel', rate_cents: 4000, active: true },
        { type: 'court', name: 'Tennis 1', sport: 'tennis', rate_cents: 3000, active: true },
        { type: 'kiosk', name: 'Kiosk 1', capacity: 12, rate_cents: 5000, active: true },
        { type: 'kiosk', name: 'Kiosk 2', capacity: 25, rate_cents: 8000, active: true },
      ])
      .returningAll()
      .execute();
  });
  return { padel1, padel2, tennis1, kiosk1, kiosk2, staff: await server.addUser('Desk', { role: 'staff' }) };
}
