import { z } from 'zod';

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
  /** How many of the file's products are not on sale afterwards. */
  drafts: z.int(),
  warnings: z.array(importFindingSchema),
  errors: z.array(importFindingSchema),
});
export type ImportReport = z.infer<typeof importReportSchema>;
