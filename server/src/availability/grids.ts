import {
  type CourtGrid,
  type KioskGrid,
  type Sport,
  openingDateOf,
  shiftDate,
} from '@sports-complex/contract';
import { readCatalog } from '../complex';
import { LiveCache } from '../core/live-cache';
import { type Services, perServer } from '../core/services';
import { outdates } from '../core/signals';
import { PreparedJson } from '../http/router';
import { type Day, loadDay } from './day';

type CachedDay = Day & { replies: Map<Sport | undefined, PreparedJson<CourtGrid>> };

const dayCache = perServer(({ signals }) => {
  const cache = new LiveCache<CachedDay>(signals, 200);
  signals.subscribe((signal) => {
    if (outdates(signal, 'availability')) return cache.clear();
    if (signal.kind !== 'message' || signal.message.type !== 'slot.changed') return;
    // A slot's own day is near its UTC date, in any zone and with any hours.
    const last = shiftDate(signal.message.ends_at.slice(0, 10), 1);
    for (
      let date = shiftDate(signal.message.starts_at.slice(0, 10), -2);
      date <= last;
      date = shiftDate(date, 1)
    ) {
      cache.delete(date);
    }
  });
  return cache;
});

export async function today(services: Services): Promise<string> {
  return openingDateOf(await readCatalog(services), services.clock.now());
}

async function readDay(services: Services, wanted: string | undefined): Promise<CachedDay> {
  const date = wanted ?? (await today(services));
  const cache = dayCache(services);
  const day = await cache.get(date, async () => ({
    ...(await loadDay(services.db, await readCatalog(services), date, services.clock.now())),
    replies: new Map(),
  }));
  if (services.clock.now() < day.validUntil) return day;
  cache.delete(date);
  return readDay(services, date);
}

export async function readCourtGrid(services: Services, date: string): Promise<CourtGrid> {
  return (await readDay(services, date)).courts;
}

export async function readKioskGrid(services: Services, date: string | undefined): Promise<KioskGrid> {
  return (await readDay(services, date)).kiosks;
}

/** The busiest reply of all, so it is serialised once for each change rather than for each call. */
export async function courtGridReply(
  services: Services,
  date?: string,
  sport?: Sport,
): Promise<PreparedJson<CourtGrid>> {
  const { courts: grid, replies } = await readDay(services, date);
  const reply =
    replies.get(sport) ??
    new PreparedJson({ ...grid, courts: grid.courts.filter((court) => !sport || court.sport === sport) });
  replies.set(sport, reply);
  return reply;
}

/** A block's reason can name people, so visitors aren't given it. */
export async function visitorsGrid(services: Services, date?: string, sport?: Sport): Promise<CourtGrid> {
  const { value: grid } = await courtGridReply(services, date, sport);
  return { ...grid, blocks: grid.blocks.map((block) => ({ ...block, reason: '' })) };
}
