import {
  type ComplexProfile,
  type HouseRules,
  type OpeningHours,
  type Place,
  WEEKDAY_NAMES,
  contains,
  minutesOfDay,
  openSpan,
  openingDateOf,
  slotsOn,
} from '@sports-complex/contract';
import { type Catalog, catalogChanged, catalogIn, checkDetails } from '../complex';
import { malformed } from '../core/errors';
import type { Write } from '../core/write';
import { type Consent, reshape } from '../desk';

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
  const spans =
    catalog.resources.get(booking.resource_id)?.type === 'kiosk'
      ? slotsOn(catalog, 'kiosk', openingDateOf(catalog, booking.starts_at))
      : [openSpan(catalog, openingDateOf(catalog, booking.starts_at))];
  return spans.some((span) => span && contains(span, booking));
}

function changeTimetable(tx: Write, consent: Consent, change: () => Promise<unknown>): Promise<void> {
  return reshape(tx, consent, {
    async apply() {
      await change();
      catalogChanged(tx);
    },
    stranded: {
      why: 'the opening hours have changed',
      async among(upcoming) {
        const catalog = await catalogIn(tx);
        return upcoming.filter((booking) => !fitsHours(catalog, booking));
      },
    },
  });
}

export async function setHours(tx: Write, consent: Consent, week: OpeningHours[]): Promise<OpeningHours[]> {
  checkWeek(week);
  await changeTimetable(tx, consent, async () => {
    await tx.db.deleteFrom('opening_hours').execute();
    if (week.length > 0) await tx.db.insertInto('opening_hours').values(week).execute();
  });
  return [...(await catalogIn(tx)).hours];
}

/** A new time zone moves the opening hours, so it can strand bookings too. */
export async function changeDetails(
  tx: Write,
  consent: Consent,
  changes: Partial<ComplexProfile>,
): Promise<ComplexProfile> {
  const before = await catalogIn(tx);
  const details = { ...changes, ...checkDetails({ ...before, ...changes }) };
  const save = (): Promise<unknown> => tx.db.updateTable('complex').set(details).execute();
  if (details.time_zone === before.time_zone) await save().then(() => catalogChanged(tx));
  else await changeTimetable(tx, consent, save);
  return catalogIn(tx);
}

export async function setRules(
  tx: Write,
  consent: Consent,
  changes: Partial<HouseRules>,
): Promise<HouseRules> {
  const rules = { ...(await catalogIn(tx)).rules, ...changes };
  await changeTimetable(tx, consent, () =>
    tx.db
      .updateTable('complex')
      .set({ rules: JSON.stringify(rules) })
      .execute(),
  );
  return rules;
}
