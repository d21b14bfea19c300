import { type EncoderState, MINUTE } from '@sports-complex/contract';
import Tinypool from 'tinypool';
import { type Services, perServer } from '../../core/services';
import { obtainEncoder } from '../encoder';
import type { Reader } from './reader';
import type { Job, Task } from './reader.worker';

const RETRY_AFTER = 10 * MINUTE;

type ReadAhead = () => Promise<Task<'prepare'>['input']>;

/** Runs a `Reader` off the main thread. Until the encoder is ready, it reads by words alone. */
class ReadingThread {
  encoder: EncoderState = { state: 'off', reason: null };
  #folder: string | null = null;
  #pool: Tinypool | undefined;
  #loading: Promise<void> | undefined;
  readonly #stopping = new AbortController();

  constructor(private readonly services: Services) {}

  run<J extends Job>(job: J, input: Task<J>['input'], folder = this.#folder): ReturnType<Reader[J]> {
    this.#stopping.signal.throwIfAborted();
    this.#pool ??= new Tinypool({
      filename: new URL('./reader.worker.js', import.meta.url).href,
      minThreads: 1,
      maxThreads: 1,
    });
    return this.#pool.run({ folder, job, input } satisfies Task<J>) as ReturnType<Reader[J]>;
  }

  /** Fetches and loads the encoder. It never throws: `encoder` says how it went, and a failure is tried again later. */
  loadEncoder(readAhead: ReadAhead): Promise<void> {
    return (this.#loading ??= this.#load(readAhead));
  }

  async #load(readAhead: ReadAhead): Promise<void> {
    const { settings, log } = this.services;
    if (settings.ENCODER === 'off' || this.#stopping.signal.aborted) return;
    const isRetry = this.encoder.state === 'missing';
    if (!isRetry) this.encoder = { state: 'loading', reason: null };
    try {
      const folder = await obtainEncoder({ ownFolder: settings.ENCODER_DIR, stop: this.#stopping.signal });
      await this.run('prepare', await readAhead(), folder);
      [this.#folder, this.encoder] = [folder, { state: 'ready', reason: null }];
    } catch (error) {
      if (this.#stopping.signal.aborted) return;
      this.encoder = { state: 'missing', reason: (error as Error).message };
      setTimeout(() => this.#load(readAhead), RETRY_AFTER).unref();
      if (!isRetry) log.warn(this.encoder, 'The assistant has no sentence encoder, and goes by words alone');
    }
  }

  async stop(): Promise<void> {
    this.#stopping.abort();
    await this.#pool?.destroy();
  }
}

export const readingThreadOf = perServer((services) => new ReadingThread(services));
