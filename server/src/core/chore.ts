import { MINUTE } from '@sports-complex/contract';
import type { Services } from './services';

export type Chore = {
  name: string;
  every: number;
  /** `stopping` aborts when the server does, for a long run to end early. */
  run(services: Services, stopping: AbortSignal): Promise<void>;
};

/** Returns a function that stops the schedule and waits for a run in progress. */
export function startChore(services: Services, { name, every, run }: Chore): () => Promise<void> {
  const stopping = new AbortController();
  let running: Promise<void> | undefined;
  let isFailing = false;
  function check(): void {
    running ??= run(services, stopping.signal)
      .then(
        () => void (isFailing = false),
        (err: unknown) => {
          // Once is enough, and the log may be on the disk that is full.
          if (!isFailing) services.log.error({ err }, `${name} failed`);
          isFailing = true;
        },
      )
      .finally(() => (running = undefined));
  }
  // A rare chore leaves the first minute to the phones that reconnect after a restart.
  const timers = [setInterval(check, every), ...(every > MINUTE ? [setTimeout(check, MINUTE)] : [])];
  return async () => {
    timers.forEach(clearTimeout);
    stopping.abort();
    await running;
  };
}
