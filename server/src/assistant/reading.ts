import type { EncoderState } from '@sports-complex/contract';
import type { Services } from '../core/services';
import { readEventOutlines } from '../events';
import { listFacts } from './facts';
import type { Finding } from './handbook';
import { type Scene, readingThreadOf } from './understand';

async function writingsOf(services: Services): Promise<Pick<Scene, 'facts' | 'events'>> {
  return { facts: await listFacts(services.db), events: await readEventOutlines(services) };
}

/** Fetches and loads the encoder. Nothing need wait for it, and it never rejects. */
export const startReading = (services: Services): Promise<void> =>
  readingThreadOf(services).loadEncoder(() => writingsOf(services));

/** Has the encoder read what staff have just written, so that no member waits for that. It never rejects. */
export async function readAhead(services: Services): Promise<void> {
  if (encoderState(services).state !== 'ready') return;
  await writingsOf(services)
    .then((writings) => readingThreadOf(services).run('prepare', writings))
    .catch((error: unknown) => services.log.debug(error, 'The facts were not read ahead'));
}

export const stopReading = (services: Services): Promise<void> => readingThreadOf(services).stop();

export const encoderState = (services: Services): EncoderState => readingThreadOf(services).encoder;

export async function findFact(services: Services, text: string): Promise<Finding> {
  return readingThreadOf(services).run('findFact', { text, facts: await listFacts(services.db) });
}
