/** The shop's tabs. Unisex products show under women and men. */
export const RANGES = ['women', 'men', 'kids'] as const;
export const GENDERS = [...RANGES, 'unisex'] as const;
export const AGE_BANDS = ['baby', 'younger', 'older'] as const;
export const PRODUCT_STATUSES = ['draft', 'live', 'archived'] as const;
export const DROP_ACCESS = ['all', 'members', 'membersEarly'] as const;
export const DROP_STATES = ['upcoming', 'live', 'soldOut', 'ended'] as const;

export type Range = (typeof RANGES)[number];
export type Gender = (typeof GENDERS)[number];
export type AgeBand = (typeof AGE_BANDS)[number];
export type ProductStatus = (typeof PRODUCT_STATUSES)[number];
export type DropAccess = (typeof DROP_ACCESS)[number];
export type DropState = (typeof DROP_STATES)[number];

/** The stock location that deliveries draw on. Every other location is a store's id. */
export const WAREHOUSE = 'warehouse';

/** From this many units down, a size says how many are left. */
export const LOW_STOCK = 3;

export const MOST_PEOPLE = 12;
