import type { Place } from '@sports-complex/contract';
import type { Generated } from 'kysely';

export type DeskTables = {
  blocks: Place & { id: Generated<string>; series_id: string; reason: string };
};
