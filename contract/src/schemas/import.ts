import { z } from 'zod';
import { GENDERS } from '../rules/catalogue-terms';

const flag = z.stringbool().default(false);

export const importOptionsSchema = z.object({
  /** For products that state no gender and hint at none. */
  gender: z.enum(GENDERS).optional(),
  /** Puts the products on sale, except those that the file marks as drafts. */
  publish: flag,
  /** Applies the file's stock to variants that the shop already has, too. */
  stock: flag,
  downloadImages: flag,
  dryRun: flag,
});
export type ImportOptions = z.infer<typeof importOptionsSchema>;

export const importFindingSchema = z.object({
  /** As a spreadsheet numbers it; 0 when the finding is about the whole file. */
  row: z.int(),
  column: z.string(),
  message: z.string(),
});
export type ImportFinding = z.infer<typeof importFindingSchema>;

export const importReportSchema = z.object({
  products: z.int(),
  variants: z.int(),
  created: z.int(),
  updated: z.int(),
  unchanged: z.int(),
  /** How many of the file's products are drafts afterwards. */
  drafts: z.int(),
  warnings: z.array(importFindingSchema),
  errors: z.array(importFindingSchema),
});
export type ImportReport = z.infer<typeof importReportSchema>;
