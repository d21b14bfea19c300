import { type DeskBooking, type DeskDay, openSpan, shiftDate } from '@sports-complex/contract';
import { sql } from 'kysely';
import { selectBookings } from '../bookings';
import { type Catalog, readCatalog } from '../complex';
import type { Services } from '../core/services';

/** Midnight, unless the day before closes later. */
function startOfDay(catalog: Catalog, date: string): string {
  const midnight = catalog.calendar.instantOf(date, '00:00');
  const lateClosing = openSpan(catalog, shiftDate(date, -1))?.ends_at ?? midnight;
  return lateClosing > midnight ? lateClosing : midnight;
}

export async function readDeskDay(services: Services, date: string): Promise<DeskDay> {
  const catalog = await readCatalog(services);
  const bookings = await selectBookings(services.db)
    .where('resource_id', '=', sql<string>`any(array(select id from resources))`)
    .where('starts_at', '>=', startOfDay(catalog, date))
    .where('starts_at', '<', startOfDay(catalog, shiftDate(date, 1)))
    .where('status', '<>', 'cancelled')
    .orderBy('starts_at')
    .orderBy('resource_name')
    .execute();
  const total = (counts: (booking: DeskBooking) => boolean): number =>
    bookings.filter(counts).reduce((sum, booking) => sum + booking.price_cents, 0);
  return {
    date,
    bookings,
    refunds_owed: await selectBookings(services.db)
      .where('status', '=', 'cancelled')
      .where('payment_status', '=', 'paid')
      .orderBy('starts_at')
      .execute(),
    paid_at_desk_cents: total(
      (booking) => booking.payment_status === 'paid' && booking.pay_method === 'desk',
    ),
    paid_in_app_cents: total((booking) => booking.payment_status === 'paid' && booking.pay_method === 'app'),
    unpaid_cents: total((booking) => booking.payment_status === 'none'),
  };
}
