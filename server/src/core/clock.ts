/** The only source of the time, in milliseconds since the epoch. */
export type Clock = { now(): number };

export const systemClock: Clock = { now: Date.now };

export class SettableClock implements Clock {
  #offset = 0;
  #frozenAt: number | null = null;

  now(): number {
    return this.#frozenAt ?? Date.now() + this.#offset;
  }

  set(now: number, { frozen }: { frozen: boolean }): void {
    this.#offset = now - Date.now();
    this.#frozenAt = frozen ? now : null;
  }
}
