import { z } from 'zod';
import { court, gameMinutes, kiosk } from './complex';
import { cents, id, instant, localDate, pageOf } from './fields';
import { defineRoutes } from './route';
import { sport } from './sports';

export const slotStatus = z.enum(['free', 'held', 'booked', 'blocked']);
export type SlotStatus = z.output<typeof slotStatus>;

export const spanFields = { starts_at: instant, ends_at: instant };

/** A court or kiosk at a time. */
export const place = z.object({ resource_id: id, ...spanFields });
export type Place = z.output<typeof place>;

/** A place that was free when it was looked up. */
export const offer = place.extend({ resource_name: z.string(), sport: sport.nullable(), price_cents: cents });
export type Offer = z.output<typeof offer>;

export const block = place.extend({ id, series_id: id, reason: z.string() });
export type Block = z.output<typeof block>;

const gridFields = {
  date: localDate,
  /** The grid holds every `slot.changed` up to this revision, and none after it. */
  revision: z.int(),
  slots: z.array(z.object({ ...spanFields, time: z.string() })),
  blocks: z.array(block),
};
const statuses = { statuses: z.array(slotStatus) };

export const courtGrid = z.object({
  ...gridFields,
  courts: z.array(court.extend(statuses)),
  /** Bookings made under other hours that lie between the last slot and closing, if there are any. */
  after_slots: z.array(place).optional(),
});
export type CourtGrid = z.output<typeof courtGrid>;

export const kioskGrid = z.object({ ...gridFields, kiosks: z.array(kiosk.extend(statuses)) });
export type KioskGrid = z.output<typeof kioskGrid>;

const gridQuery = z.object({ date: localDate.optional(), sport: sport.optional() });

export const availabilityRoutes = defineRoutes({
  courts: {
    method: 'GET',
    path: '/availability',
    summary: "A day's courts by slot",
    query: gridQuery,
    reply: courtGrid,
  },
  courtsAsVisitor: {
    method: 'GET',
    path: '/public/availability',
    summary: "A day's courts by slot, with no sign-in and no reasons for blocks",
    access: 'public',
    query: gridQuery,
    reply: courtGrid,
  },
  offers: {
    method: 'GET',
    path: '/offers',
    summary: "Every start that a member could book on a day, by default at each court's usual length",
    query: gridQuery.extend({ minutes: z.coerce.number<number>().pipe(gameMinutes).optional() }),
    reply: pageOf(offer),
  },
  kiosks: {
    method: 'GET',
    path: '/kiosks/availability',
    summary: "A day's kiosks by period",
    query: z.object({ date: localDate.optional() }),
    reply: kioskGrid,
  },
  nearby: {
    method: 'GET',
    path: '/availability/nearby',
    summary: 'The free places of the same sport and length nearest to a wanted one',
    query: place,
    reply: pageOf(offer),
  },
});
