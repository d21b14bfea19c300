import { z } from 'zod';
import { spanFields } from './availability';
import { gameMinutes } from './complex';
import { byId, done, id, pageOf } from './fields';
import { defineRoutes } from './route';
import { sport } from './sports';

export const newWatch = z.object({
  sport,
  ...spanFields,
  /** The length of game to wait for. By default, the first of a court's lengths that fits in the time. */
  minutes: gameMinutes.nullish(),
});
export type NewWatch = z.output<typeof newWatch>;

export const watch = newWatch.extend({ id });
export type Watch = z.output<typeof watch>;

export const watchRoutes = defineRoutes({
  create: {
    method: 'POST',
    path: '/watches',
    summary: 'Be told once when room for a game of this sport frees inside this time',
    body: newWatch,
    reply: watch,
  },
  list: { method: 'GET', path: '/watches', summary: 'Your watches', reply: pageOf(watch) },
  remove: { method: 'DELETE', path: '/watches/:id', summary: 'Stop watching', params: byId, reply: done },
});
