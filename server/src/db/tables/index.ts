import type { AccountTables } from './accounts';
import type { CatalogueTables } from './catalogue';
import type { MembershipTables } from './membership';
import type { OrderTables } from './orders';
import type { ReturnTables } from './returns';
import type { ShopTables } from './shop';

export type Tables = ShopTables &
  CatalogueTables &
  AccountTables &
  OrderTables &
  ReturnTables &
  MembershipTables;
