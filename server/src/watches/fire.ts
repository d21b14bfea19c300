import {
  type DayOffer,
  type Place,
  type Watch,
  bestOfferPerStart,
  contains,
  formatSpan,
  lengthsOf,
  minutesIn,
  offersOn,
  openSpan,
  openingDateOf,
  overlaps,
} from '@sports-complex/contract';
import { loadOccupancy } from '../availability';
import { type Catalog, catalogIn } from '../complex';
import type { Write } from '../core/write';
import { type Notice, notify } from '../notifications';

export type GivenUp = Place & { by: string | null };

function touchesAny(places: Place[], game: Place): boolean {
  return places.some((place) => place.resource_id === game.resource_id && overlaps(place, game));
}

/** The games of any length that a member could now book in some of the freed time. */
async function gamesIn(tx: Write, catalog: Catalog, freed: Place[]): Promise<DayOffer[]> {
  const byDate = new Map<string, Place[]>();
  for (const place of freed) {
    const date = openingDateOf(catalog, place.starts_at);
    byDate.set(date, [...(byDate.get(date) ?? []), place]);
  }
  const days = [...byDate.keys()].sort().flatMap((date) => {
    const [open, places = []] = [openSpan(catalog, date), byDate.get(date)];
    const resource_ids = [...new Set(places.map(({ resource_id }) => resource_id))];
    return open ? { date, open, places, resource_ids } : [];
  });
  const courtDays = days.flatMap(({ open, resource_ids }) =>
    resource_ids.map((resource_id) => ({ resource_id, ...open })),
  );
  const { occupants } = await loadOccupancy(tx.db, courtDays, tx.now);
  return days.flatMap(({ date, places, resource_ids }) =>
    offersOn(catalog, occupants, { date, now: tx.now, resource_ids, minutes: 'all' }).filter((game) =>
      touchesAny(places, game),
    ),
  );
}

function suits(catalog: Catalog, watch: Watch, game: DayOffer): boolean {
  const court = catalog.resources.get(game.resource_id);
  if (court?.sport !== watch.sport || !overlaps(watch, game)) return false;
  const lengths = watch.minutes ? [watch.minutes] : lengthsOf(catalog, court, game.date);
  const fitting = lengths.find((minutes) => minutes <= minutesIn(watch));
  // A time too short to hold any game is when it should start.
  return fitting
    ? contains(watch, game) && minutesIn(game) === fitting
    : watch.starts_at <= game.starts_at && minutesIn(game) === lengths[0];
}

/** Tells each watcher, once, of a game that fits in time that has just become free, unless they gave it up. */
export async function fireWatches(tx: Write, freed: Place[], givenUp: GivenUp[] = []): Promise<void> {
  const catalog = await catalogIn(tx);
  const sportOf = ({ resource_id }: Place): string | null | undefined =>
    catalog.resources.get(resource_id)?.sport;
  const places = freed.filter((place) => sportOf(place) && place.ends_at > tx.instant);
  const [first] = places.map(({ starts_at }) => starts_at).sort();
  const last = places
    .map(({ ends_at }) => ends_at)
    .sort()
    .at(-1);
  if (!first || !last) return;
  const watches = await tx.db
    .selectFrom('watches')
    .selectAll()
    .where('ends_at', '>', first)
    .where('starts_at', '<', last)
    .execute();
  const watched = places.filter((place) =>
    watches.some((watch) => watch.sport === sportOf(place) && overlaps(watch, place)),
  );
  if (watched.length === 0) return;

  const games = await gamesIn(tx, catalog, watched);
  const fired: string[] = [];
  const notices = new Map<string, Notice>();
  for (const { user_id, ...watch } of watches) {
    const own = givenUp.filter(({ by }) => by === user_id);
    const [game] = bestOfferPerStart(
      games.filter((game) => suits(catalog, watch, game) && !touchesAny(own, game)),
    );
    if (!game) continue;
    const { resource_id, starts_at, ends_at } = game;
    const text = `${game.resource_name} is free on ${formatSpan(catalog.calendar, game)}. Book it before someone else does.`;
    const link = { type: 'slot', resource_id, starts_at, ends_at } as const;
    notices.set(user_id + text, { user_id, kind: 'slot_freed', text, link, urgent: true });
    fired.push(watch.id);
    tx.outdate({ user_id }, 'watches');
  }
  if (fired.length > 0) await tx.db.deleteFrom('watches').where('id', 'in', fired).execute();
  await notify(tx, [...notices.values()]);
}
