import { randomUUID } from 'node:crypto';
import { type ServerMessage, type SlotChanged, type Topic, toInstant } from '@sports-complex/contract';
import { sql } from 'kysely';
import pLimit from 'p-limit';
import { SIGNAL_CHANNEL } from '../db/connection';
import { PLAN_ONCE, type Queries } from '../db/queries';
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
    readonly services: Omit<Services, keyof Queries>,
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

const TAKE_LOCK = sql<{ value: number }>`${PLAN_ONCE} update revision set value = value + 1 returning value`;

/** Writers wait here rather than on a pooled connection, which readers need. */
const writeQueue = perServer(() => pLimit(1));

/**
 * Runs `change` as a transaction whose every query holds the complex's one write lock, in whichever process.
 * So a rule checked inside still holds at the commit, and nothing can deadlock. Keep slow work outside.
 * A retried call gets the first result in place of a second change, so that result must be plain data.
 */
export async function write<T>(services: Services, change: (tx: Write) => Promise<T>): Promise<T> {
  const receipt = randomUUID();
  const once = nextStepOfCall();
  const commit = (): Promise<{ tx: Write; result: T }> =>
    services.transaction({
      opening: TAKE_LOCK,
      async work(db) {
        const tx = new Write(services, db, services.clock.now());
        return { tx, result: await once(tx, () => change(tx)) };
      },
      closing([revision], { tx }) {
        const payloads = packSignals(tx.signals(Number(revision?.value)), receipt);
        return sql`${PLAN_ONCE} select pg_notify(${SIGNAL_CHANNEL}, unnest(${payloads}::text[]))`;
      },
    });
  const { tx, result } = await services.signals.hearing(receipt, () => writeQueue(services)(commit));
  for (const effect of tx.afterCommit) effect();
  return result;
}
