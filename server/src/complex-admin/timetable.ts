import {
  type HouseRules,
  type OpeningHours,
  type Place,
  WEEKDAY_NAMES,
  contains,
  minutesOfDay,
  openSpan,
  openingDateOf,
  overlaps,
} from '@sports-complex/contract';
import { sql } from 'kysely';
import { type Catalog, catalogChanged, catalogIn } from '../complex';
import { malformed } from '../core/errors';
import type { Write } from '../core/write';
import { type Consent, reshape } from '../desk';
import { closeEarlierDays } from '../payments';

const MINUTES_IN_DAY = 24 * 60;

function checkWeek(week: OpeningHours[]): void {
  week.forEach(({ weekday, opens, closes, slot_minutes }, index) => {
    const name = WEEKDAY_NAMES[weekday];
    const next = week.find((day) => day.weekday === (weekday + 1) % 7);
    const openMinutes = minutesOfDay(closes) - minutesOfDay(opens) + (closes <= opens ? MINUTES_IN_DAY : 0);
    if (week.findIndex((day) => day.weekday === weekday) !== index) {
      throw malformed(`${name} is listed twice.`, `items.${index}.weekday`);
    }
    if (openMinutes < slot_minutes)
      throw malformed(`${name} is open for less than one slot.`, `items.${index}.closes`);
    if (closes <= opens && next && next.opens < closes) {
      throw malformed(
        `${name} would close at ${closes} on the next day, after that day opens.`,
        `items.${index}.closes`,
      );
    }
  });
}

function fitsHours(catalog: Catalog, booking: Place): boolean {
  const open = openSpan(catalog, openingDateOf(catalog, booking.starts_at));
  const fits = catalog.resources.get(booking.resource_id)?.type === 'kiosk' ? overlaps : contains;
  return open !== null && fits(open, booking);
}

export async function setHours(tx: Write, consent: Consent, week: OpeningHours[]): Promise<OpeningHours[]> {
  checkWeek(week);
  await closeEarlierDays(tx);
  const before = await catalogIn(tx);
  await reshape(tx, consent, {
    async apply() {
      await tx.db.deleteFrom('opening_hours').execute();
      if (week.length > 0) await tx.db.insertInto('opening_hours').values(week).execute();
      catalogChanged(tx);
    },
    stranded: {
      why: 'the opening hours have changed',
      async among(upcoming) {
        const after = await catalogIn(tx);
        return upcoming.filter((booking) => fitsHours(before, booking) && !fitsHours(after, booking));
      },
    },
  });
  return (await catalogIn(tx)).hours;
}

/** Bookings already made stand, with their times and deadlines. */
export async function setRules(tx: Write, changes: Partial<HouseRules>): Promise<HouseRules> {
  await tx.db
    .updateTable('complex')
    .set({ rules: sql`rules || ${JSON.stringify(changes)}::jsonb` })
    .execute();
  catalogChanged(tx);
  tx.outdate('staff', 'desk');
  return (await catalogIn(tx)).rules;
}
