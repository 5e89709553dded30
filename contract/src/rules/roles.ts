export const STAFF_ROLES = ['merchandiser', 'editor', 'associate', 'fulfilment', 'admin'] as const;
export const ROLES = ['member', ...STAFF_ROLES] as const;

export type StaffRole = (typeof STAFF_ROLES)[number];
export type Role = (typeof ROLES)[number];

/** An admin may do whatever any other role may. */
export function holdsRole(held: readonly Role[], wanted: readonly StaffRole[]): boolean {
  return held.includes('admin') || wanted.some(role => held.includes(role));
}
