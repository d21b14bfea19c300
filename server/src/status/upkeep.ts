import { DONE, type Upkeep, upkeepRoutes } from '@sports-complex/contract';
import { lastBackupAt } from '../backups';
import type { Services } from '../core/services';
import { write } from '../core/write';
import type { Router } from '../http/router';
import { dismissUnsentMail, listUnsentMail, retryUnsentMail, sendMailNow } from '../notifications';

const TEST_MAIL = { subject: 'Mail works', text: 'Sign-in codes and urgent notices can reach your members.' };

async function readUpkeep({ db, settings, clock, mailer, standIn }: Services): Promise<Upkeep> {
  const troubles = await db.selectFrom('troubles').selectAll().execute();
  const troubleOf = (name: keyof Upkeep): Upkeep['mail']['trouble'] =>
    troubles.find(({ service }) => service === name) ?? null;
  return {
    mail: { is_on: mailer !== null, trouble: mailer && troubleOf('mail'), ...(await listUnsentMail(db)) },
    backups: {
      is_on: settings.BACKUPS === 'on' && !standIn,
      trouble: troubleOf('backups'),
      last_at: await lastBackupAt(settings, clock.now()).catch(() => null),
    },
  };
}

export function serveUpkeep(route: Router, services: Services): void {
  route(upkeepRoutes.read, () => readUpkeep(services));
  route(upkeepRoutes.retryMail, () => write(services, retryUnsentMail).then(() => DONE));
  route(upkeepRoutes.dismissMail, ({ body }) =>
    write(services, (tx) => dismissUnsentMail(tx, body.numbers)).then(() => DONE),
  );
  route(upkeepRoutes.testMail, async ({ actor }) => {
    const { email } = await services.db
      .selectFrom('users')
      .select('email')
      .where('id', '=', actor.id)
      .executeTakeFirstOrThrow();
    return { sent: email !== null && (await sendMailNow(services, { to: email, ...TEST_MAIL })) };
  });
}
