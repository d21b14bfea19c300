import { type Calendar, DAY, type UtcOffset, createCalendar, toInstant } from '@sports-complex/contract';
import moment, { type MomentZone } from 'moment-timezone';

// The only source of zone data. Node's own is as old as that Node, and countries change their clocks.

const OFFSET_REACH = 3 * 365 * DAY;

/** The IANA name for a zone typed in any letter case, with spaces or underscores. */
export function zoneNamed(typed: string): string | undefined {
  const wanted = typed.replaceAll(' ', '_').toLowerCase();
  return moment.tz.names().find((name) => name.toLowerCase() === wanted);
}

/** Release 1.0 also stored names that only `Intl` knows, such as PST. */
function rulesOf(zone: string): MomentZone {
  const rules =
    moment.tz.zone(zone) ??
    moment.tz.zone(new Intl.DateTimeFormat('en', { timeZone: zone }).resolvedOptions().timeZone);
  if (!rules) throw new Error(`${zone} is not a time zone.`);
  return rules;
}

/** The library counts minutes behind UTC. */
function minutesAhead(rules: MomentZone, millis: number): number {
  return 0 - Math.round(rules.utcOffset(millis));
}

export function calendarOf(zone: string): Calendar {
  const rules = rulesOf(zone);
  return createCalendar((millis) => minutesAhead(rules, millis));
}

/** The zone's offsets for some years either side of `now`. */
export function utcOffsetsAround(zone: string, now: number): UtcOffset[] {
  const rules = rulesOf(zone);
  const start = Math.floor(now / DAY) * DAY - OFFSET_REACH;
  const changes = rules.untils.filter((moment) => moment > start && moment < start + 2 * OFFSET_REACH);
  return [start, ...changes].map((from) => ({ from: toInstant(from), minutes: minutesAhead(rules, from) }));
}
