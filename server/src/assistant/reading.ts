import type { Services } from '../core/services';
import { readEventOutlines } from '../events';
import { listFacts } from './facts';
import type { Finding } from './handbook';
import { type EncoderState, type Scene, readingThreadOf } from './understand';

async function writingsOf(services: Services): Promise<Pick<Scene, 'facts' | 'events'>> {
  return { facts: await listFacts(services.db), events: await readEventOutlines(services) };
}

/** Fetches and loads the encoder. Nothing need wait for it, and it never rejects. */
export const startReading = (services: Services): Promise<void> =>
  readingThreadOf(services).loadEncoder(() => writingsOf(services));

export const stopReading = (services: Services): Promise<void> => readingThreadOf(services).stop();

export const encoderState = (services: Services): EncoderState => readingThreadOf(services).encoder;

export async function findFact(services: Services, text: string): Promise<Finding> {
  return readingThreadOf(services).run('findFact', { text, facts: await listFacts(services.db) });
}
