import type { ServerMessage, Topic } from '@sports-complex/contract';
import type { Listener } from '../db/connection';

export type Audience = 'everyone' | 'staff' | { user_id: string };

export type Recipients = Audience | { user_ids: string[] };

export type Signal =
  | { kind: 'message'; to: Recipients; message: ServerMessage }
  /** A user's sessions, role or suspension changed. */
  | { kind: 'access'; user_id: string }
  /** Signals may have been missed, so nothing cached can be trusted. Raised locally, never sent. */
  | { kind: 'reset' };

/** PostgreSQL takes payloads under 8,000 bytes. */
const PAYLOAD_BYTES = 7500;
const ECHO_TIMEOUT = 2000;

/** `part` keeps payloads distinct, since PostgreSQL folds equal ones. */
type Payload = { receipt: string | null; part: number; signals: Signal[] };

/** Packs a commit's signals into NOTIFY payloads, the last of which carries the receipt. */
export function packSignals(signals: Signal[], receipt: string): string[] {
  const parts: Signal[][] = [[]];
  let room = PAYLOAD_BYTES;
  for (const signal of signals) {
    const bytes = Buffer.byteLength(JSON.stringify(signal)) + 1;
    if (bytes > room) {
      parts.push([]);
      room = PAYLOAD_BYTES;
    }
    parts.at(-1)?.push(signal);
    room -= bytes;
  }
  return parts.map((signals, part) =>
    JSON.stringify({ receipt: part === parts.length - 1 ? receipt : null, part, signals } satisfies Payload),
  );
}

export function outdates(signal: Signal, topic: Topic): boolean {
  if (signal.kind !== 'message') return signal.kind === 'reset';
  return signal.message.type === 'changed' && signal.message.topics.includes(topic);
}

/** Hands each committed change, from any process and in commit order, to this process's caches and sockets. */
export class SignalBus implements Listener {
  /** False while the database can't be heard; caches must not be used then. */
  live = false;
  readonly #subscribers: ((signal: Signal) => void)[] = [];
  readonly #awaited = new Map<string, (heard: boolean) => void>();

  subscribe(subscriber: (signal: Signal) => void): void {
    this.#subscribers.push(subscriber);
  }

  /** Runs `commit`, then waits for its signals to come back, so that a writer's next read sees its write. */
  async hearing<T>(receipt: string, commit: () => Promise<T>): Promise<T> {
    const echo = new Promise<boolean>((resolve) => this.#awaited.set(receipt, resolve));
    let timer: NodeJS.Timeout | undefined;
    try {
      const result = await commit();
      timer = setTimeout(() => this.#awaited.get(receipt)?.(false), this.live ? ECHO_TIMEOUT : 0);
      if (!(await echo)) this.#dispatch({ kind: 'reset' });
      return result;
    } finally {
      clearTimeout(timer);
      this.#awaited.delete(receipt);
    }
  }

  readonly onPayload = (text: string): void => {
    const { receipt, signals } = JSON.parse(text) as Payload;
    for (const signal of signals) this.#dispatch(signal);
    if (receipt) this.#awaited.get(receipt)?.(true);
  };

  onUp(): void {
    this.live = true;
    this.#dispatch({ kind: 'reset' });
  }

  onDown(): void {
    this.live = false;
    this.#dispatch({ kind: 'reset' });
  }

  #dispatch(signal: Signal): void {
    for (const subscriber of this.#subscribers) subscriber(signal);
  }
}
