import { z } from 'zod';
import {
  asOneLine,
  byId,
  cents,
  done,
  id,
  instant,
  line,
  localTime,
  pageOf,
  queryFlag,
  text,
} from './fields';
import { houseRules } from './house-rules';
import { defineRoutes } from './route';
import { sport } from './sports';

export * from './complex-catalog';

export const MAX_RESOURCES = 200;
const MAX_PRICE_ROWS = 100;
const MAX_LENGTHS = 8;

/** Left empty, it is stored as null. */
function optionalLine(label: string, maxLength: number): z.ZodNullable<z.ZodString> {
  return text(label, maxLength)
    .overwrite(asOneLine)
    .nullable()
    .overwrite((value) => value || null);
}

const WEEKDAY_MESSAGE = 'Weekdays run from 0 (Sunday) to 6';
const weekday = z.int(WEEKDAY_MESSAGE).min(0, WEEKDAY_MESSAGE).max(6, WEEKDAY_MESSAGE);

export const complexDetails = z.object({
  name: line('The name', 60),
  time_zone: line('The time zone', 60),
  currency: z
    .string('Give a currency code such as USD')
    .trim()
    .toUpperCase()
    .regex(/^[A-Z]{3}$/, 'Give a currency code such as USD'),
});
export type ComplexDetails = z.output<typeof complexDetails>;

export const complexProfile = complexDetails.extend({
  address: optionalLine('The address', 200),
  /** Freer than a member's: it may add an extension, or say "WhatsApp". */
  phone: optionalLine('The phone number', 40).refine(
    (typed) => typed === null || /\d/.test(typed),
    'Give a phone number such as +1 555 010 0199',
  ),
});
export type ComplexProfile = z.output<typeof complexProfile>;

/** Closing at or before the opening time means closing on the next day. */
export const openingHours = z.object({
  weekday,
  opens: localTime,
  closes: localTime,
  slot_minutes: z
    .int('Give the slot length in minutes')
    .min(15, 'A slot lasts 15 minutes or more')
    .max(120, 'A slot lasts 2 hours at most')
    .default(60),
});
export type OpeningHours = z.output<typeof openingHours>;

export const gameMinutes = z
  .int('Give the length in minutes')
  .min(15, 'A game lasts 15 minutes or more')
  .max(1440, 'A game lasts a day at most');

export const courtFields = z.object({
  name: line('The name', 40),
  sport,
  price_per_hour_cents: cents,
  active: z.boolean(),
  /** The usual length first. Null takes one slot, or several up to 2 hours. */
  lengths_minutes: z
    .array(gameMinutes)
    .max(MAX_LENGTHS, `A court has ${MAX_LENGTHS} lengths at most`)
    .nullable()
    .overwrite((lengths) => (lengths?.length ? [...new Set(lengths)] : null)),
  avoid_gaps: z.boolean(),
  covered: z.boolean(),
});
export const court = courtFields.extend({ id });
export type Court = z.output<typeof court>;

const courtChanges = courtFields.extend({
  /** Settings of this court that every other court of its sport takes too. */
  apply_to_sport: z
    .array(z.enum(['lengths_minutes', 'avoid_gaps', 'covered']))
    .max(3)
    .optional(),
});
export type CourtChanges = Partial<z.output<typeof courtChanges>>;

export const kioskFields = z.object({
  name: line('The name', 40),
  capacity: z.int('Give the number of people').min(1, 'A kiosk holds 1 person or more').max(1000),
  price_cents: cents,
  active: z.boolean(),
});
export const kiosk = kioskFields.extend({ id });
export type Kiosk = z.output<typeof kiosk>;

export const resourceType = z.enum(['court', 'kiosk'], 'Choose court or kiosk');
export type ResourceType = z.output<typeof resourceType>;

/** An hourly price between two times of the days that open on some weekdays. Later rows win. */
export const priceRow = z.object({
  court_ids: z.array(id).min(1, 'Choose at least one court').max(MAX_RESOURCES),
  weekdays: z.array(weekday).min(1, 'Choose at least one day').max(7, 'A week has 7 days'),
  from: localTime,
  /** At or before `from`, the row runs on past midnight. */
  to: localTime,
  price_per_hour_cents: cents,
  label: optionalLine('The label', 30).optional(),
});
export type PriceRow = z.output<typeof priceRow>;

/** Courts and kiosks that are switched off are listed too; removed ones are not. */
export const complex = complexProfile.extend({
  rules: houseRules,
  prices: z.array(priceRow),
  utc_offsets: z.array(z.object({ from: instant, minutes: z.number() })),
  hours: z.array(openingHours),
  courts: z.array(court),
  kiosks: z.array(kiosk),
});
export type Complex = z.output<typeof complex>;

/** A change that would strand bookings answers 409 `bookings_affected` until it is sent with this set. */
export const strandingQuery = z.object({
  cancel_affected: queryFlag,
  /** The `shown` of the 409 that staff agreed to; any other set of bookings answers 409 again. */
  shown: z.string().max(64).optional(),
});

const activeByDefault = { active: z.boolean().default(true) };

export const complexRoutes = defineRoutes({
  read: {
    method: 'GET',
    path: '/complex',
    summary: 'Details, rules, hours, prices, courts and kiosks',
    reply: complex,
  },
  readAsVisitor: {
    method: 'GET',
    path: '/public/complex',
    summary: 'The complex, with no sign-in',
    access: 'public',
    reply: complex,
  },
  courts: { method: 'GET', path: '/courts', summary: 'Courts in use', reply: pageOf(court) },
  kiosks: { method: 'GET', path: '/kiosks', summary: 'Kiosks in use', reply: pageOf(kiosk) },
  update: {
    method: 'PATCH',
    path: '/admin/complex',
    summary: "Change the complex's name, address, phone, time zone or currency",
    access: 'staff',
    query: strandingQuery,
    body: complexProfile.partial(),
    reply: complexProfile,
  },
  setRules: {
    method: 'PATCH',
    path: '/admin/rules',
    summary: 'Change any of the house rules',
    access: 'staff',
    body: houseRules.partial(),
    reply: houseRules,
  },
  setPrices: {
    method: 'PUT',
    path: '/admin/prices',
    summary: 'Replace all the price rows',
    access: 'staff',
    body: z.object({
      items: z.array(priceRow).max(MAX_PRICE_ROWS, `There can be ${MAX_PRICE_ROWS} price rows at most`),
    }),
    reply: pageOf(priceRow),
  },
  setHours: {
    method: 'PUT',
    path: '/admin/hours',
    summary: "Replace the week's opening hours",
    access: 'staff',
    query: strandingQuery,
    body: z.object({ items: z.array(openingHours).max(7, 'A week has 7 days') }),
    reply: pageOf(openingHours),
  },
  createCourt: {
    method: 'POST',
    path: '/admin/courts',
    summary: 'Add a court',
    access: 'staff',
    body: courtChanges
      .partial({ lengths_minutes: true, avoid_gaps: true, covered: true })
      .extend(activeByDefault),
    reply: court,
  },
  updateCourt: {
    method: 'PATCH',
    path: '/admin/courts/:id',
    summary: 'Change a court',
    access: 'staff',
    params: byId,
    query: strandingQuery,
    body: courtChanges.partial(),
    reply: court,
  },
  removeCourt: {
    method: 'DELETE',
    path: '/admin/courts/:id',
    summary: 'Retire a court; history keeps its name',
    access: 'staff',
    params: byId,
    query: strandingQuery,
    reply: done,
  },
  createKiosk: {
    method: 'POST',
    path: '/admin/kiosks',
    summary: 'Add a kiosk',
    access: 'staff',
    body: kioskFields.extend(activeByDefault),
    reply: kiosk,
  },
  updateKiosk: {
    method: 'PATCH',
    path: '/admin/kiosks/:id',
    summary: 'Change a kiosk',
    access: 'staff',
    params: byId,
    query: strandingQuery,
    body: kioskFields.partial(),
    reply: kiosk,
  },
  removeKiosk: {
    method: 'DELETE',
    path: '/admin/kiosks/:id',
    summary: 'Retire a kiosk; history keeps its name',
    access: 'staff',
    params: byId,
    query: strandingQuery,
    reply: done,
  },
});
