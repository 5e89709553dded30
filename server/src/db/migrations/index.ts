import type { Migration } from 'kysely';
import { shopMigration } from './001-shop';
import { catalogueMigration } from './002-catalogue';

export const migrations: Record<string, Migration> = {
  '001-shop': shopMigration,
  '002-catalogue': catalogueMigration,
};
