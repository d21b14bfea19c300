import { createHash, randomBytes } from 'node:crypto';
import { DAY, toInstant, whyNotTakingPart } from '@sports-complex/contract';
import type { Deadline } from './deadlines';
import { notSignedIn, refused } from './errors';
import { LiveCache } from './live-cache';
import { type Actor, type Services, perServer } from './services';
import type { Write } from './write';

export const SESSION_LIFE = 365 * DAY;
/** The stand-in's clock jumps by years, which must not sign anyone out. */
const STAND_IN_SESSION_LIFE = 200 * 365 * DAY;

export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

export async function openSession(tx: Write, userId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  const life = tx.services.standIn ? STAND_IN_SESSION_LIFE : SESSION_LIFE;
  await tx.db
    .insertInto('sessions')
    .values({
      token_hash: hashToken(token),
      user_id: userId,
      expires_at: toInstant(tx.now + life),
      created_at: tx.instant,
    })
    .execute();
  return token;
}

const sessionCache = perServer(({ signals }) => {
  const cache = new LiveCache<{ actor: Actor; expiresAt: number }>(signals, 20_000);
  signals.subscribe((signal) => signal.kind === 'access' && cache.clear());
  return cache;
});

export async function authenticate(services: Services, token: string): Promise<Actor> {
  const { actor, expiresAt } = await sessionCache(services).get(token, async () => {
    const { expires_at, ...actor } = await services.db
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'sessions.user_id')
      .select(['users.id', 'role', 'suspended', 'hidden', 'expires_at'])
      .where('token_hash', '=', hashToken(token))
      .executeTakeFirstOrThrow(notSignedIn);
    return { actor, expiresAt: Date.parse(expires_at) };
  });
  if (expiresAt <= services.clock.now()) throw notSignedIn();
  return actor;
}

export function checkMayTakePart({
  suspended,
  hidden = false,
}: {
  suspended: boolean;
  hidden?: boolean;
}): void {
  const refusal = whyNotTakingPart({ suspended, deletion_requested: hidden });
  if (refusal) throw refused(refusal.code, refusal.message);
}

export const sessionsExpire: Deadline = {
  due: (db, now) => db.selectFrom('sessions').select('user_id').where('expires_at', '<=', now),
  async apply(tx) {
    const ended = await tx.db
      .deleteFrom('sessions')
      .where('expires_at', '<=', tx.instant)
      .returning('user_id')
      .execute();
    for (const { user_id } of ended) tx.recheckAccess(user_id);
  },
};
