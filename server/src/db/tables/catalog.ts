import type {
  ComplexProfile,
  HouseRules,
  OpeningHours,
  PriceRow,
  ResourceType,
  Span,
  Sport,
} from '@sports-complex/contract';
import type { Generated, JSONColumnType } from 'kysely';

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
  lengths_minutes: number[] | null;
  avoid_gaps: Generated<boolean>;
  covered: Generated<boolean>;
};

type ComplexTable = ComplexProfile & {
  rules: JSONColumnType<Partial<HouseRules>, string | undefined>;
  prices: JSONColumnType<PriceRow[], string | undefined>;
};

export type CatalogTables = {
  complex: ComplexTable;
  opening_hours: OpeningHours;
  resources: ResourcesTable;
  watches: Span & { id: Generated<string>; user_id: string; sport: Sport; minutes: number | null };
};
