import { MINUTE } from '@sports-complex/contract';
import type { Services } from './services';

export type Chore = { name: string; every: number; run(services: Services): Promise<void> };

/** Returns a function that stops the schedule and waits for a run in progress. */
export function startChore(services: Services, { name, every, run }: Chore): () => Promise<void> {
  let running: Promise<void> | undefined;
  function check(): void {
    running ??= run(services)
      .catch((err: unknown) => services.log.error({ err }, `${name} failed`))
      .finally(() => (running = undefined));
  }
  // The first minute is left to the phones that reconnect after a restart.
  const timers = [setTimeout(check, MINUTE), setInterval(check, every)];
  return async () => {
    timers.forEach(clearTimeout);
    await running;
  };
}
