import { z } from 'zod';
import { byId, cents, done, id, instant, line, localTime, pageOf, queryFlag } from './fields';
import { defineRoutes } from './route';
import { sport } from './sports';

export const MAX_RESOURCES = 200;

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

/** Closing at or before the opening time means closing on the next day. */
export const openingHours = z.object({
  weekday: z.int('Weekdays run from 0 (Sunday) to 6').min(0).max(6, 'Weekdays run from 0 (Sunday) to 6'),
  opens: localTime,
  closes: localTime,
  slot_minutes: z
    .int('Give the slot length in minutes')
    .min(15, 'A slot lasts 15 minutes or more')
    .max(120, 'A slot lasts 2 hours at most')
    .default(60),
});
export type OpeningHours = z.output<typeof openingHours>;

export const courtFields = z.object({
  name: line('The name', 40),
  sport,
  price_per_hour_cents: cents,
  active: z.boolean(),
});
export const court = courtFields.extend({ id });
export type Court = z.output<typeof court>;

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

/** Courts and kiosks that are switched off are listed too; removed ones are not. */
export const complex = complexDetails.extend({
  utc_offsets: z.array(z.object({ from: instant, minutes: z.number() })),
  hours: z.array(openingHours),
  courts: z.array(court),
  kiosks: z.array(kiosk),
});
export type Complex = z.output<typeof complex>;

/** A change that would strand bookings answers 409 `bookings_affected` until it is sent with this set. */
export const strandingQuery = z.object({ cancel_affected: queryFlag });

const activeByDefault = { active: z.boolean().default(true) };

export const complexRoutes = defineRoutes({
  read: { method: 'GET', path: '/complex', summary: 'Details, hours, courts and kiosks', reply: complex },
  courts: { method: 'GET', path: '/courts', summary: 'Courts in use', reply: pageOf(court) },
  kiosks: { method: 'GET', path: '/kiosks', summary: 'Kiosks in use', reply: pageOf(kiosk) },
  update: {
    method: 'PATCH',
    path: '/admin/complex',
    summary: "Change the complex's name, time zone or currency",
    access: 'staff',
    query: strandingQuery,
    body: complexDetails.partial(),
    reply: complexDetails,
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
    body: courtFields.extend(activeByDefault),
    reply: court,
  },
  updateCourt: {
    method: 'PATCH',
    path: '/admin/courts/:id',
    summary: 'Change a court',
    access: 'staff',
    params: byId,
    query: strandingQuery,
    body: courtFields.partial(),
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
