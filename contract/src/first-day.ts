import { z } from 'zod';
import { defineRoutes } from './route';

export const FIRST_DAY_STEPS = ['courts', 'hours', 'prices', 'members', 'facts', 'mail', 'phones'] as const;
export type FirstDayStep = (typeof FIRST_DAY_STEPS)[number];

const firstDay = z.object({
  done: z.array(z.enum(FIRST_DAY_STEPS)),
  /** The complex is in its first weeks, when the steps that are left are worth pointing out. */
  is_new: z.boolean(),
  /** The address that members open, if the server has been told it. */
  public_url: z.string().nullable(),
});
export type FirstDay = z.output<typeof firstDay>;

export const firstDayRoutes = defineRoutes({
  read: {
    method: 'GET',
    path: '/admin/first-day',
    summary: 'Which steps of setting the complex up are done',
    access: 'staff',
    reply: firstDay,
  },
});
