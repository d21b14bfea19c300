import { type ComplexDetails, WEEKDAY_NAMES } from '@sports-complex/contract';
import type { Write } from '../core/write';
import { catalogChanged } from './catalog';
import { checkDetails } from './details';

const STARTER_RESOURCES = [
  { type: 'court', name: 'Padel 1', sport: 'padel', rate_cents: 4000 },
  { type: 'court', name: 'Padel 2', sport: 'padel', rate_cents: 4000 },
  { type: 'court', name: 'Padel 3', sport: 'padel', rate_cents: 4000 },
  { type: 'court', name: 'Sand 1', sport: 'beach_tennis', rate_cents: 3000 },
  { type: 'court', name: 'Sand 2', sport: 'beach_tennis', rate_cents: 3000 },
  { type: 'court', name: 'Tennis 1', sport: 'tennis', rate_cents: 3500 },
  { type: 'kiosk', name: 'Kiosk 1', capacity: 12, rate_cents: 5000 },
  { type: 'kiosk', name: 'Kiosk 2', capacity: 25, rate_cents: 8000 },
] as const;

export async function openComplex(
  tx: Write,
  details: ComplexDetails,
  { starter }: { starter?: boolean },
): Promise<void> {
  await tx.db.insertInto('complex').values(checkDetails(details, 'complex.')).execute();
  if (starter) {
    const week = WEEKDAY_NAMES.map((_, weekday) => ({
      weekday,
      opens: '07:00',
      closes: '23:00',
      slot_minutes: 60,
    }));
    await tx.db.insertInto('opening_hours').values(week).execute();
    await tx.db
      .insertInto('resources')
      .values(STARTER_RESOURCES.map((resource) => ({ ...resource, active: true })))
      .execute();
  }
  catalogChanged(tx);
}
