import type { ComplexDetails, Court, Kiosk, OpeningHours, Timetable } from '@sports-complex/contract';
import { type Selectable, sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import { LiveCache } from '../core/live-cache';
import { type Services, perServer } from '../core/services';
import { outdates } from '../core/signals';
import type { Write } from '../core/write';
import { PLAN_ONCE } from '../db/queries';
import type { Db, Tables } from '../db/schema';
import { calendarOf } from './calendar';

export type Resource = (Court & { type: 'court' }) | (Kiosk & { type: 'kiosk'; sport: null });

/** The complex as staff have set it up. Courts and kiosks are in name order, switched-off ones included. */
export type Catalog = ComplexDetails &
  Timetable & {
    isSetUp: boolean;
    courts: (Resource & { type: 'court' })[];
    kiosks: (Resource & { type: 'kiosk' })[];
    resources: ReadonlyMap<string, Resource>;
  };

const BEFORE_SET_UP: ComplexDetails = { name: 'Sports complex', time_zone: 'UTC', currency: 'USD' };
const nameOrder = new Intl.Collator('en', { numeric: true });

type Stored = {
  details: ComplexDetails | null;
  hours: OpeningHours[];
  rows: Selectable<Tables['resources']>[];
};

const SELECT_STORED = sql<{ json: string }>`
  ${PLAN_ONCE} select json_build_object(
    'details', (select json_build_object('name', name, 'time_zone', time_zone, 'currency', currency) from complex),
    'hours', (select coalesce(json_agg(opening_hours order by weekday), '[]') from opening_hours),
    'rows', (select coalesce(json_agg(resources), '[]') from resources where not retired)
  )::text as json`;

function catalogOf({ details, hours, rows }: Stored): Catalog {
  const resources = rows
    .sort((a, b) => nameOrder.compare(a.name, b.name))
    .map(({ id, name, active, sport, capacity, rate_cents }): Resource =>
      sport
        ? { type: 'court', id, name, active, sport, price_per_hour_cents: rate_cents }
        : { type: 'kiosk', id, name, active, sport, capacity: capacity ?? 0, price_cents: rate_cents },
    );
  const complex = details ?? BEFORE_SET_UP;
  return {
    ...complex,
    isSetUp: details !== null,
    calendar: calendarOf(complex.time_zone),
    hours,
    courts: resources.filter((resource) => resource.type === 'court'),
    kiosks: resources.filter((resource) => resource.type === 'kiosk'),
    resources: new Map(resources.map((resource) => [resource.id, resource])),
  };
}

/** The same stored text gives the same object, so that the slots worked out from it are kept. */
const catalogs = new LRUCache<string, Catalog>({
  max: 4,
  memoMethod: (json) => catalogOf(JSON.parse(json) as Stored),
});

async function loadCatalog(db: Db): Promise<Catalog> {
  const { rows } = await SELECT_STORED.execute(db);
  return catalogs.memo(String(rows[0]?.json));
}

const catalogCache = perServer(({ signals }) => {
  const cache = new LiveCache<Catalog>(signals, 1);
  signals.subscribe((signal) => outdates(signal, 'complex') && cache.clear());
  return cache;
});

/** From memory. Inside a write, use `catalogIn`. */
export function readCatalog(services: Services): Promise<Catalog> {
  return catalogCache(services).get('catalog', () => loadCatalog(services.db));
}

const catalogOfWrite = new WeakMap<Write, Promise<Catalog>>();

export function catalogIn(tx: Write): Promise<Catalog> {
  const catalog = catalogOfWrite.get(tx) ?? loadCatalog(tx.db);
  catalogOfWrite.set(tx, catalog);
  return catalog;
}

/** Call after changing the complex's details, hours, courts or kiosks. */
export function catalogChanged(tx: Write): void {
  catalogOfWrite.delete(tx);
  tx.outdate('everyone', 'complex', 'availability');
}
