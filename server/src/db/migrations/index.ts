import type { Migration } from 'kysely';
import { shopMigration } from './001-shop';
import { catalogueMigration } from './002-catalogue';
import { accountsMigration } from './003-accounts';
import { ordersMigration } from './004-orders';
import { membershipMigration } from './005-membership';
import { returnsMigration } from './006-returns';

export const migrations: Record<string, Migration> = {
  '001-shop': shopMigration,
  '002-catalogue': catalogueMigration,
  '003-accounts': accountsMigration,
  '004-orders': ordersMigration,
  '005-membership': membershipMigration,
  '006-returns': returnsMigration,
};
