import { DAY, FIRST_DAY_STEPS, type FirstDay, type FirstDayStep, toInstant } from '@sports-complex/contract';
import { readCatalog } from '../complex';
import type { Services } from '../core/services';

const NEW_FOR = 30 * DAY;

export async function readFirstDay(services: Services): Promise<FirstDay> {
  const { db, clock, mailer, settings } = services;
  const catalog = await readCatalog(services);
  const users = db.selectFrom('users').select('id');
  const stored = await db
    .selectNoFrom(({ exists }) => [
      exists(users.where('role', '=', 'player').where('deleted', '=', false)).as('members'),
      exists(db.selectFrom('facts').select('id')).as('facts'),
      exists(users.where('created_at', '<', toInstant(clock.now() - NEW_FOR))).as('history'),
    ])
    .executeTakeFirstOrThrow();
  const courts = catalog.courts.filter(({ active }) => active);
  const isDone: Record<FirstDayStep, unknown> = {
    courts: courts.length > 0,
    hours: catalog.hours.length > 0,
    prices: catalog.prices.length > 0 || courts.some((court) => court.price_per_hour_cents > 0),
    members: stored.members,
    facts: stored.facts,
    mail: mailer,
    phones: settings.PUBLIC_URL,
  };
  return {
    done: FIRST_DAY_STEPS.filter((step) => isDone[step]),
    is_new: !stored.history,
    public_url: settings.PUBLIC_URL ?? null,
  };
}
