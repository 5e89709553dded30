import { z } from 'zod';

/*
 * A backup is a gzipped tar, in this order:
 *   manifest.json            the migrations, tables and columns, and sequence values
 *   tables/<table>/<n>.json  rows, each an array of its columns in PostgreSQL's text form
 *   media/<path>             original pictures
 *   end.json                 totals, which show that nothing is missing
 * It holds no dates of its own, so equal shops give equal files.
 */
export const MANIFEST = 'manifest.json';
export const END = 'end.json';
export const FORMAT = 'sportswear-shop backup 1';

export const manifestSchema = z.object({
  format: z.string(),
  migrations: z.array(z.string()),
  columns: z.record(z.string(), z.array(z.string())),
  sequences: z.record(z.string(), z.string()),
});
export type Manifest = z.infer<typeof manifestSchema>;

export interface BackupTotals {
  rows: number;
  pictures: number;
}
