import { z } from 'zod';
import { queryFlag } from './fields';
import { defineRoutes } from './route';

export const MAX_IMPORT_ROWS = 20_000;

export const importRow = z.object({
  /** The row's number, as a spreadsheet shows it. */
  line: z.int(),
  name: z.string(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  credit_cents: z.int(),
  outcome: z.enum(['added', 'exists', 'refused']),
  message: z.string().optional(),
});
export type ImportRow = z.output<typeof importRow>;

export const importReport = z.object({ rows: z.array(importRow), ignored_columns: z.array(z.string()) });
export type ImportReport = z.output<typeof importReport>;

export const memberImportRoutes = defineRoutes({
  import: {
    method: 'POST',
    path: '/admin/users/import',
    summary: `Add members from a CSV file of up to ${MAX_IMPORT_ROWS} rows; a preview changes nothing`,
    access: 'staff',
    query: z.object({ preview: queryFlag }),
    upload: { thing: 'list of members', megabytes: 5 },
    reply: importReport,
  },
  export: {
    method: 'GET',
    path: '/admin/users.csv',
    summary: 'All members, as a CSV file',
    access: 'staff',
    download: 'csv',
    reply: z.string(),
  },
});
