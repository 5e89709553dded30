import type { CatalogueTables } from './catalogue';
import type { ShopTables } from './shop';

export type Tables = ShopTables & CatalogueTables;
