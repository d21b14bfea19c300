import { isIPv6 } from 'node:net';
import { hashToken } from '../core/sessions';
import type { Write } from '../core/write';
import type { Db } from '../db/schema';

/** The half of an IPv6 address that one subscriber can't vary. */
function prefixOf(ip: string): string {
  const [head = [], tail = []] = ip.split('::').map((half) => half.split(':').filter(Boolean));
  const zeros = Array<string>(8 - head.length - tail.length).fill('0');
  return [...head, ...zeros, ...tail].slice(0, 4).join(':');
}

/** Stands for a caller's network address wherever it is counted or stored. */
export function networkOf({ ip }: { ip: string }): string {
  return hashToken(isIPv6(ip) && !ip.includes('.') ? prefixOf(ip) : ip);
}

export async function rememberNetwork(tx: Write, user_id: string, network: string): Promise<void> {
  await tx.db
    .insertInto('known_networks')
    .values({ user_id, network })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function forgetNetworksOf(tx: Write, userId: string): Promise<void> {
  await tx.db.deleteFrom('known_networks').where('user_id', '=', userId).execute();
}

/**
 * Waits for a limit that all networks share. Strangers can use that up, so it doesn't bind a network
 * from which the account has signed in before.
 */
export async function unlessKnown(
  db: Db,
  { email, network }: { email: string; network: string },
  sharedLimit: Promise<void>,
): Promise<void> {
  await sharedLimit.catch((refusal: Error) =>
    db
      .selectFrom('known_networks')
      .innerJoin('users', 'users.id', 'user_id')
      .select('user_id')
      .where((eb) => eb.and({ email, network }))
      .executeTakeFirstOrThrow(() => refusal),
  );
}
