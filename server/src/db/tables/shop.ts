import type { Region, Role, Store } from '@shop/contract';
import type { Generated } from 'kysely';

export interface ShopTables {
  shopInfo: { name: string; mode: 'demo' | 'live'; secret: string; createdAt: Date };
  regions: Region & { version: Generated<number> };
  stores: Store & { open: Generated<boolean>; version: Generated<number> };
  shoppers: { id: string; createdAt: Date };
  members: {
    id: string;
    email: string;
    displayName: Generated<string>;
    region: string;
    city: string | null;
    roles: Generated<Role[]>;
    staffRegion: string | null;
    storeId: string | null;
    pushToken: string | null;
    wantsOrderUpdates: Generated<boolean>;
    wantsDropAlerts: Generated<boolean>;
    memberSince: Date;
    version: Generated<number>;
  };
  sessions: { tokenHash: string; shopperId: string; region: string; expiresAt: Date };
  follows: { shopperId: string; interestId: string };
  pointsBalances: { memberId: string; currency: string; balance: number };
}
