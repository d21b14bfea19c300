import type { Calendar } from './calendar';
import type { Complex, Court, Kiosk } from './complex';

export type Resource = (Court & { type: 'court' }) | (Kiosk & { type: 'kiosk'; sport: null });

/**
 * The complex as staff have set it up, in the form that the rules read on the server and in the app.
 * Courts and kiosks are in name order, switched-off ones included.
 */
export type Catalog = Omit<Complex, 'utc_offsets' | 'courts' | 'kiosks'> & {
  calendar: Calendar;
  courts: (Resource & { type: 'court' })[];
  kiosks: (Resource & { type: 'kiosk' })[];
  resources: ReadonlyMap<string, Resource>;
};

/** Keep the result: slots and rates are remembered by it. */
export function catalogOf(complex: Omit<Complex, 'utc_offsets'>, calendar: Calendar): Catalog {
  const courts = complex.courts.map((court) => ({ ...court, type: 'court' as const }));
  const kiosks = complex.kiosks.map((kiosk) => ({ ...kiosk, type: 'kiosk' as const, sport: null }));
  const resources = new Map([...courts, ...kiosks].map((resource) => [resource.id, resource]));
  return { ...complex, calendar, courts, kiosks, resources };
}
