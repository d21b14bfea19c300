import { z } from 'zod';
import { instant } from './fields';
import { defineRoutes } from './route';

export const serverStatus = z.object({
  now: instant,
  /** Null until the complex is set up. */
  complex_name: z.string().nullable(),
  sends_email: z.boolean(),
  /** Null except on the stand-in. */
  stand_in: z
    .object({
      code: z.string(),
      sign_ins: z.array(z.object({ label: z.string(), email: z.string(), password: z.string() })),
    })
    .nullable(),
});
export type ServerStatus = z.output<typeof serverStatus>;

export const regions = z.object({
  time_zones: z.array(
    z.object({
      name: z.string(),
      /** Its country and main cities. */
      places: z.string(),
      /** Every name that a device may give it. */
      aliases: z.array(z.string()),
      currency: z.string(),
    }),
  ),
  currencies: z.array(z.object({ code: z.string(), name: z.string() })),
});
export type Regions = z.output<typeof regions>;

export const statusRoutes = defineRoutes({
  health: {
    method: 'GET',
    path: '/health',
    summary: 'Answers 200 while the server can save changes, and 503 while it cannot',
    access: 'public',
    reply: z.object({ status: z.literal('ok') }),
  },
  read: {
    method: 'GET',
    path: '/status',
    summary: 'What the app needs to know before anyone signs in',
    access: 'public',
    reply: serverStatus,
  },
  regions: {
    method: 'GET',
    path: '/regions',
    summary: 'The time zones and currencies to choose from, which a phone has no list of',
    access: 'public',
    reply: regions,
  },
});

export const standInRoutes = defineRoutes({
  setClock: {
    method: 'POST',
    path: '/stand-in/clock',
    summary: 'Set the clock and apply all due deadlines',
    access: 'public',
    body: z.object({ now: instant, frozen: z.boolean().default(false) }),
    reply: z.object({ now: instant }),
  },
});
