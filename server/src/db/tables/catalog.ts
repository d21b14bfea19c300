import type { ComplexDetails, OpeningHours, ResourceType, Span, Sport } from '@sports-complex/contract';
import type { Generated } from 'kysely';

type ResourcesTable = {
  id: Generated<string>;
  type: ResourceType;
  name: string;
  sport: Sport | null;
  capacity: number | null;
  /** Per hour for a court, per period for a kiosk. */
  rate_cents: number;
  active: boolean;
  retired: Generated<boolean>;
};

export type CatalogTables = {
  complex: ComplexDetails;
  opening_hours: OpeningHours;
  resources: ResourcesTable;
  watches: Span & { id: Generated<string>; user_id: string; sport: Sport };
};
