import { LRUCache } from 'lru-cache';
import type { SignalBus } from './signals';

/**
 * Holds reads until a signal outdates them. It stores the pending read, so one that a change
 * overtakes is dropped with the rest and never served later. Not for use inside a write.
 */
export class LiveCache<T> {
  readonly #entries: LRUCache<string, Promise<T>>;

  constructor(
    private readonly signals: SignalBus,
    maxEntries: number,
  ) {
    this.#entries = new LRUCache({ max: maxEntries });
    signals.subscribe((signal) => signal.kind === 'reset' && this.clear());
  }

  get(key: string, load: () => Promise<T>): Promise<T> {
    return this.#entries.get(key) ?? this.#keep(key, load());
  }

  /** Brings an entry up to date in place, once its read is in. */
  update(key: string, change: (value: T) => T): void {
    const pending = this.#entries.peek(key);
    if (pending) void this.#keep(key, pending.then(change));
  }

  #keep(key: string, pending: Promise<T>): Promise<T> {
    if (this.signals.live) this.#entries.set(key, pending);
    pending.catch(() => this.delete(key));
    return pending;
  }

  delete(key: string): void {
    this.#entries.delete(key);
  }

  clear(): void {
    if (this.#entries.size > 0) this.#entries.clear();
  }
}
