import { type BillType, type DayRange, type MoneyReport, totalTaken } from '@sports-complex/contract';
import { sql } from 'kysely';
import { describe, findBookings } from '../bookings';
import { readCatalog } from '../complex';
import type { Services } from '../core/services';
import { type TillLine, readTill, sumByMethod, sumDebts } from '../payments';
import { readCourtUse } from './court-use';
import { stretchesOf } from './stretches';

function byStaff(lines: TillLine[]): MoneyReport['staff'] {
  const nameOf = new Map(lines.map(({ made_by, made_by_name }) => [made_by, made_by_name]));
  return [...nameOf]
    .map(([id, name]) => ({
      id,
      name,
      taken_cents: sumByMethod(lines.filter(({ made_by }) => made_by === id)),
    }))
    .sort((a, b) => totalTaken(b.taken_cents) - totalTaken(a.taken_cents));
}

export async function readMoneyReport(services: Services, range: DayRange): Promise<MoneyReport> {
  const { db, clock } = services;
  const catalog = await readCatalog(services);
  const lines: TillLine[] = [];
  for (const { from, to } of stretchesOf(range)) lines.push(...(await readTill(db, from, to)));
  const takenFor = (type: BillType | null): number =>
    totalTaken(sumByMethod(lines.filter(({ bill_type }) => bill_type === type)));
  const owedBack = await findBookings(db, clock.now(), (all) =>
    all.where('to_pay_back_cents', '>', sql.lit(0)).orderBy('starts_at'),
  );
  const held = await db
    .selectFrom('users')
    .select(({ fn }) => fn.sum<number>('credit_cents').as('cents'))
    .executeTakeFirstOrThrow();
  return {
    taken_cents: sumByMethod(lines),
    taken_for_cents: {
      bookings: takenFor('booking'),
      fees: takenFor('registration'),
      top_ups: takenFor(null),
    },
    staff: byStaff(lines),
    court_use: await readCourtUse(db, catalog, range),
    ...(await sumDebts(services)),
    to_pay_back_cents: owedBack.reduce((sum, { to_pay_back_cents }) => sum + to_pay_back_cents, 0),
    to_pay_back: owedBack.map((booking) => ({
      booking_id: booking.id,
      name: booking.player_name,
      phone: booking.phone,
      description: describe(catalog, booking),
      amount_cents: booking.to_pay_back_cents,
    })),
    credit_held_cents: held.cents,
  };
}
