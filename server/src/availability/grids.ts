import {
  type CourtGrid,
  type KioskGrid,
  type SlotChanged,
  type Sport,
  applySlotChange,
  openingDateOf,
  shiftDate,
} from '@sports-complex/contract';
import { readCatalog } from '../complex';
import { LiveCache } from '../core/live-cache';
import { type Services, perServer } from '../core/services';
import { outdates } from '../core/signals';
import { PreparedJson } from '../http/router';
import { type Day, loadDay } from './day';

type CachedDay = Day & { replies: Map<string, PreparedJson<CourtGrid>> };

function withChange(day: CachedDay, change: SlotChanged): CachedDay {
  const courts = applySlotChange(day.courts, change);
  const replies = courts === day.courts ? day.replies : new Map();
  return { ...day, courts, replies, kiosks: applySlotChange(day.kiosks, change) };
}

/** Cached days follow `slot.changed` just as the apps' grids do, so a booking costs its readers no query. */
const dayCache = perServer(({ signals }) => {
  const cache = new LiveCache<CachedDay>(signals, 400);
  signals.subscribe((signal) => {
    if (outdates(signal, 'availability')) return cache.clear();
    if (signal.kind !== 'message' || signal.message.type !== 'slot.changed') return;
    const change = signal.message;
    // A slot's own day is near its UTC date, in any zone and with any hours.
    const last = shiftDate(change.ends_at.slice(0, 10), 1);
    for (let date = shiftDate(change.starts_at.slice(0, 10), -2); date <= last; date = shiftDate(date, 1)) {
      // Only the database knows when a hold lapses.
      if (change.status === 'held') cache.delete(date);
      else cache.update(date, (day) => withChange(day, change));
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

type GridQuery = { date?: string; sport?: Sport; forVisitors?: boolean };

/** The busiest reply of all, so it is serialised once for each change rather than for each call. */
export async function courtGridReply(
  services: Services,
  { date, sport, forVisitors }: GridQuery,
): Promise<PreparedJson<CourtGrid>> {
  const { courts: grid, replies } = await readDay(services, date);
  const key = `${sport} ${forVisitors}`;
  const reply =
    replies.get(key) ??
    new PreparedJson({
      ...grid,
      courts: grid.courts.filter((court) => !sport || court.sport === sport),
      // A block's reason can name people.
      blocks: forVisitors ? grid.blocks.map((block) => ({ ...block, reason: '' })) : grid.blocks,
    });
  replies.set(key, reply);
  return reply;
}
