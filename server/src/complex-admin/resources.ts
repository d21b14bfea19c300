import {
  type Court,
  type CourtChanges,
  type Kiosk,
  MAX_RESOURCES,
  type ResourceType,
} from '@sports-complex/contract';
import { type Catalog, type Resource, catalogChanged, catalogIn } from '../complex';
import { missing, refused } from '../core/errors';
import type { Write } from '../core/write';
import { searchKey } from '../db/search-key';
import { type Consent, reshape } from '../desk';

type Fields = CourtChanges & Partial<Omit<Kiosk, 'id'>>;
type Of<T extends ResourceType> = Resource & { type: T };

function find<T extends ResourceType>(catalog: Catalog, type: T, id: string): Of<T> {
  const resource = catalog.resources.get(id);
  if (resource?.type !== type) throw missing(type);
  return resource as Of<T>;
}

/** Members and the assistant tell courts apart by name. */
function checkNameIsFree(catalog: Catalog, name: string, ownId?: string): void {
  const namesake = [...catalog.resources.values()].find(
    (other) => other.id !== ownId && searchKey(other.name) === searchKey(name),
  );
  if (namesake)
    throw refused('name_taken', `There is already a ${namesake.type} called ${namesake.name}.`, 'name');
}

async function applyToSport(tx: Write, id: string, settings: Fields['apply_to_sport'] = []): Promise<void> {
  if (settings.length === 0) return;
  const { sport, ...values } = await tx.db
    .selectFrom('resources')
    .select(['sport', ...new Set(settings)])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  await tx.db
    .updateTable('resources')
    .set(values)
    .where('sport', '=', sport)
    .where('retired', '=', false)
    .execute();
}

export async function addResource<T extends ResourceType>(
  tx: Write,
  consent: Consent,
  type: T,
  { price_per_hour_cents, price_cents, apply_to_sport, ...fields }: Fields & Pick<Court, 'name' | 'active'>,
): Promise<Of<T>> {
  const catalog = await catalogIn(tx);
  checkNameIsFree(catalog, fields.name);
  if (catalog.resources.size >= MAX_RESOURCES) {
    throw refused('too_many', `A complex can have ${MAX_RESOURCES} courts and kiosks at most.`);
  }
  const id = crypto.randomUUID();
  return reshape(tx, consent, {
    resourceIds: [id],
    async apply() {
      await tx.db
        .insertInto('resources')
        .values({ ...fields, id, type, rate_cents: price_per_hour_cents ?? price_cents ?? 0 })
        .execute();
      await applyToSport(tx, id, apply_to_sport);
      catalogChanged(tx);
      return find(await catalogIn(tx), type, id);
    },
  });
}

/** Switching a court off, retiring it or giving it to another sport strands its bookings. */
export async function changeResource<T extends ResourceType>(
  tx: Write,
  consent: Consent,
  { type, id }: { type: T; id: string },
  changes: Fields & { retired?: true },
): Promise<Of<T>> {
  const catalog = await catalogIn(tx);
  const before = find(catalog, type, id);
  const { price_per_hour_cents, price_cents, apply_to_sport, ...fields } = changes;
  if (fields.name) checkNameIsFree(catalog, fields.name, id);
  const strands =
    fields.retired || fields.active === false || (fields.sport && fields.sport !== before.sport);
  await reshape(tx, consent, {
    resourceIds: [id],
    async apply() {
      const rate_cents = price_per_hour_cents ?? price_cents;
      await tx.db
        .updateTable('resources')
        .set({ ...fields, type, rate_cents })
        .where('id', '=', id)
        .execute();
      await applyToSport(tx, id, apply_to_sport);
      catalogChanged(tx);
      tx.outdate('everyone', 'bookings');
    },
    stranded: strands ? { why: `the ${type} is no longer available` } : undefined,
  });
  return Object.assign({}, before, changes);
}
