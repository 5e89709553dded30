import type { Region } from '@shop/contract';
import type { Db } from '../../db/database';
import { whileCreatingShop } from '../../db/migrate';
import { OperatorError } from '../../operator-error';
import { createMember } from '../accounts/members';
import { createShopIdentity, findShopIdentity } from './identity';

export interface LiveShopPlan {
  name: string;
  adminEmail: string;
  region: Region;
}

export function createLiveShop(db: Db, plan: LiveShopPlan, now: Date): Promise<void> {
  const { name, adminEmail: email, region } = plan;
  return whileCreatingShop(db, connection =>
    connection.transaction().execute(async trx => {
      const existing = await findShopIdentity(trx);
      if (existing) {
        throw new OperatorError(
          `The ${existing.mode} shop "${existing.name}" is here already. ` +
            'Choose another DATA_DIR or DATABASE_URL.',
        );
      }
      await createShopIdentity(trx, { name, mode: 'live', createdAt: now });
      await trx.insertInto('regions').values(region).execute();
      await createMember(
        trx,
        { email, region: region.code, staffRegion: region.code, roles: ['member', 'admin'] },
        now,
      );
    }),
  );
}
