import { randomUUID } from 'node:crypto';
import { type ServerMessage, type SlotChanged, type Topic, toInstant } from '@sports-complex/contract';
import { sql } from 'kysely';
import pLimit from 'p-limit';
import { DatabaseAway, SIGNAL_CHANNEL } from '../db/connection';
import type { Db } from '../db/schema';
import { nextStepOfCall } from './retries';
import { type Services, perServer } from './services';
import { type Audience, type Recipients, type Signal, packSignals } from './signals';

type SlotChange = Omit<SlotChanged, 'type' | 'revision'>;

/** One transaction. Query only through its `db`: the embedded database has no second connection. */
export class Write {
  /** `now` as an ISO 8601 instant. */
  readonly instant: string;
  readonly #signals: Signal[] = [];
  readonly #slots: SlotChange[] = [];
  readonly #outdated = new Map<string, { to: Audience; topics: Set<Topic> }>();
  readonly afterCommit: (() => void)[] = [];

  constructor(
    readonly services: Omit<Services, 'db' | 'snapshot'>,
    readonly db: Db,
    readonly now: number,
  ) {
    this.instant = toInstant(now);
  }

  /** Sends a socket message once this write commits. It must stay under 7 KB. */
  send(to: Recipients, message: ServerMessage): void {
    this.#signals.push({ kind: 'message', to, message });
  }

  /** Sends everyone `slot.changed`, with this write's revision, once it commits. */
  changeSlot(slot: SlotChange): void {
    this.#slots.push(slot);
  }

  /** Tells caches and apps to read these topics again once this write commits. */
  outdate(to: Audience, ...topics: Topic[]): void {
    const key = typeof to === 'string' ? to : to.user_id;
    const entry = this.#outdated.get(key) ?? { to, topics: new Set() };
    for (const topic of topics) entry.topics.add(topic);
    this.#outdated.set(key, entry);
  }

  /** Makes every process check a user's sessions, role and suspension again. */
  recheckAccess(userId: string): void {
    this.#signals.push({ kind: 'access', user_id: userId });
  }

  signals(revision: number): Signal[] {
    const slots = this.#slots.map((slot): Signal => ({
      kind: 'message',
      to: 'everyone',
      message: { type: 'slot.changed', ...slot, revision },
    }));
    const outdated = [...this.#outdated.values()].map(({ to, topics }): Signal => ({
      kind: 'message',
      to,
      message: { type: 'changed', topics: [...topics] },
    }));
    return [...slots, ...this.#signals, ...outdated];
  }
}

const TAKE_LOCK = sql<{ value: number }>`update revision set value = value + 1 returning value`;
/** By then its caller has given up, and it must not happen unseen. */
const LONGEST_WAIT = 30_000;
const FAILURE_SHOWS_FOR = 5000;

/** Writers wait here rather than on a pooled connection, which readers need. */
const writers = perServer(() => ({ inTurn: pLimit(1), failedAt: -Infinity }));

export function hasWriteJustFailed(services: Services): boolean {
  return performance.now() - writers(services).failedAt < FAILURE_SHOWS_FOR;
}

/**
 * Runs `change` as a transaction whose every query holds the complex's one write lock, in whichever process.
 * So a rule checked inside still holds at the commit, and nothing can deadlock. Keep slow work outside.
 * A retried call gets the first result in place of a second change, so that result must be plain data.
 */
export async function write<T>(services: Services, change: (tx: Write) => Promise<T>): Promise<T> {
  const receipt = randomUUID();
  const once = nextStepOfCall();
  const askedAt = performance.now();
  async function transact(db: Db): Promise<{ tx: Write; result: T }> {
    const [revision] = (await TAKE_LOCK.execute(db)).rows;
    const tx = new Write(services, db, services.clock.now());
    const result = await once(tx, () => change(tx));
    const payloads = packSignals(tx.signals(Number(revision?.value)), receipt);
    await sql`select pg_notify(${SIGNAL_CHANNEL}, unnest(${payloads}::text[]))`.execute(db);
    return { tx, result };
  }
  async function commit(): Promise<{ tx: Write; result: T }> {
    try {
      if (performance.now() - askedAt > LONGEST_WAIT) throw new DatabaseAway('A write waited too long');
      return await services.db.transaction().execute(transact);
    } catch (error) {
      if (error instanceof DatabaseAway) writers(services).failedAt = performance.now();
      throw error;
    }
  }
  const { tx, result } = await services.signals.hearing(receipt, () => writers(services).inTurn(commit));
  for (const effect of tx.afterCommit) effect();
  return result;
}
