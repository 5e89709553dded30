import type { StaffRole } from './roles';

/** The kinds of record that staff keep, and the role that keeps each. */
export const KEPT_BY = {
  products: 'merchandiser',
  collections: 'merchandiser',
  drops: 'merchandiser',
  promotions: 'merchandiser',
  rewards: 'merchandiser',
  colours: 'merchandiser',
  stories: 'editor',
  events: 'editor',
  interests: 'editor',
  team: 'admin',
  stores: 'admin',
  regions: 'admin',
} as const satisfies Record<string, StaffRole>;

export type RecordKind = keyof typeof KEPT_BY;
export const RECORD_KINDS = Object.keys(KEPT_BY) as RecordKind[];

/** Orders name these, so a product is archived, a store is closed and a region stays. */
export const PERMANENT_KINDS = ['products', 'stores', 'regions'] as const;
export type RemovableKind = Exclude<RecordKind, (typeof PERMANENT_KINDS)[number]>;

export function isRemovable(kind: RecordKind): kind is RemovableKind {
  return !PERMANENT_KINDS.some(permanent => permanent === kind);
}
