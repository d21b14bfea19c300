import { type ListedEvent, MAX_PAGE_SIZE, MINUTE, toInstant } from '@sports-complex/contract';
import { LiveCache } from '../core/live-cache';
import { type Services, perServer } from '../core/services';
import { outdates } from '../core/signals';

const COLUMNS = ['id', 'title', 'type', 'starts_at', 'ends_at', 'description', 'rules'] as const;

export type EventOutline = Pick<ListedEvent, (typeof COLUMNS)[number]>;

const outlineCache = perServer(({ signals }) => {
  const cache = new LiveCache<EventOutline[]>(signals, 1);
  signals.subscribe((signal) => outdates(signal, 'events') && cache.clear());
  return cache;
});

/** What staff wrote of the events that were not over as this minute began, soonest first. From memory. */
export function readEventOutlines(services: Services): Promise<EventOutline[]> {
  const minute = toInstant(Math.floor(services.clock.now() / MINUTE) * MINUTE);
  return outlineCache(services).get(minute, () =>
    services.db
      .selectFrom('events')
      .select(COLUMNS)
      .where('removed', '=', false)
      .where('ends_at', '>', minute)
      .orderBy('starts_at')
      .orderBy('id')
      .limit(MAX_PAGE_SIZE)
      .execute(),
  );
}
