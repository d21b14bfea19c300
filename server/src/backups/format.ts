import { join } from 'node:path';
import { z } from 'zod';
import type { Services } from '../core/services';

// A backup is a gzipped tar of `manifest.json`, `photos/` and one `tables/<name>.jsonl` for each table.
// A line is one row: a JSON array of its columns in PostgreSQL's text form, which loses nothing.

export type BackupSource = Pick<Services, 'db' | 'snapshot' | 'settings' | 'clock'>;

export const MANIFEST_FILE = 'manifest.json';
export const TABLES_FOLDER = 'tables';
export const PHOTOS_FOLDER = 'photos';

export const manifestSchema = z.object({
  format: z.number(),
  taken_at: z.string(),
  /** The last one applied, which fixes the shape of the tables. */
  migration: z.string(),
  tables: z.array(
    z.object({ name: z.string().regex(/^\w+$/), columns: z.array(z.string()), rows: z.number() }),
  ),
  sequences: z.array(z.object({ name: z.string(), value: z.string() })),
  photos: z.number(),
});
export type Manifest = z.output<typeof manifestSchema>;

export const FORMAT = 1;

export function tableFile(root: string, table: string): string {
  return join(root, TABLES_FOLDER, `${table}.jsonl`);
}
