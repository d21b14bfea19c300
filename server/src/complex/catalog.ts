import {
  DEFAULT_RULES,
  type OpeningHours,
  type Resource,
  type Catalog as SharedCatalog,
  catalogOf,
} from '@sports-complex/contract';
import { type Selectable, sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import { LiveCache } from '../core/live-cache';
import { type Services, perServer } from '../core/services';
import { outdates } from '../core/signals';
import type { Write } from '../core/write';
import type { Db, Tables } from '../db/schema';
import { calendarOf } from './calendar';

export type { Resource };

export type Catalog = SharedCatalog & { isSetUp: boolean };

type Stored = {
  details: Selectable<Tables['complex']> | null;
  hours: OpeningHours[];
  rows: Selectable<Tables['resources']>[];
};

const BEFORE_SET_UP: NonNullable<Stored['details']> = {
  name: 'Sports complex',
  time_zone: 'UTC',
  currency: 'USD',
  address: null,
  phone: null,
  rules: {},
  prices: [],
};
const nameOrder = new Intl.Collator('en', { numeric: true });

const SELECT_STORED = sql<{ json: string }>`
  select json_build_object(
    'details', (select to_json(complex) from complex),
    'hours', (select coalesce(json_agg(opening_hours order by weekday), '[]') from opening_hours),
    'rows', (select coalesce(json_agg(resources), '[]') from resources where not retired)
  )::text as json`;

function fromStored({ details, hours, rows }: Stored): Catalog {
  const { name, time_zone, currency, address, phone, rules, prices: stored } = details ?? BEFORE_SET_UP;
  rows.sort((a, b) => nameOrder.compare(a.name, b.name));
  const courts = rows.flatMap(
    ({ id, name, active, sport, rate_cents, lengths_minutes, avoid_gaps, covered }) =>
      sport
        ? { id, name, active, sport, price_per_hour_cents: rate_cents, lengths_minutes, avoid_gaps, covered }
        : [],
  );
  const kiosks = rows.flatMap(({ id, name, active, capacity, rate_cents }) =>
    capacity ? { id, name, active, capacity, price_cents: rate_cents } : [],
  );
  // A row forgets the courts that have been retired, and goes with the last of them.
  const prices = stored
    .map((row) => ({
      ...row,
      court_ids: courts.map(({ id }) => id).filter((id) => row.court_ids.includes(id)),
    }))
    .filter(({ court_ids }) => court_ids.length > 0);
  const profile = { name, time_zone, currency, address, phone };
  const complex = { ...profile, rules: { ...DEFAULT_RULES, ...rules }, prices, hours, courts, kiosks };
  return { ...catalogOf(complex, calendarOf(time_zone)), isSetUp: details !== null };
}

/** The same stored text gives the same object, so that the slots worked out from it are kept. */
const catalogs = new LRUCache<string, Catalog>({
  max: 4,
  memoMethod: (json) => fromStored(JSON.parse(json) as Stored),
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

/** Call after changing the complex's details, rules, hours, prices, courts or kiosks. */
export function catalogChanged(tx: Write): void {
  catalogOfWrite.delete(tx);
  tx.outdate('everyone', 'complex', 'availability');
}
