import type { Generated } from 'kysely';

export interface CatalogueTables {
  categories: {
    region: string;
    slug: string;
    name: string;
    parentSlug: string | null;
    position: Generated<number>;
  };
  products: {
    id: string;
    region: string;
    handle: string;
    title: string;
    description: string;
    gender: 'women' | 'men' | 'kids' | 'unisex';
    ageBands: ('baby' | 'younger' | 'older')[];
    category: string;
    sportTags: string[];
    interestIds: string[];
    priceMinor: number;
    memberExclusive: boolean;
    status: 'draft' | 'live' | 'archived';
    liveAt: Date;
    materials: string;
    fit: string;
    manufacturer: string;
    safety: string;
    version: Generated<number>;
    createdAt: Date;
  };
  colourways: {
    id: string;
    productId: string;
    name: string;
    family: string;
    imagePaths: string[];
    alt: string;
    position: number;
  };
  variants: {
    id: string;
    productId: string;
    colourwayId: string;
    sku: string;
    size: string;
    sizeScale: string;
    priceMinor: number | null;
    maxPerOrder: number;
    position: number;
  };
  stock: { variantId: string; locationId: string; onHand: number; reserved: Generated<number> };
  stockMoves: {
    id: Generated<number>;
    variantId: string;
    locationId: string;
    onHandDelta: number;
    reservedDelta: number;
    reason: string;
    orderId: string | null;
    createdAt: Date;
  };
  collections: {
    id: string;
    region: string;
    slug: string;
    title: string;
    season: string;
    copy: string;
    heroPath: string | null;
    productIds: string[];
    startsAt: Date;
    endsAt: Date;
    version: Generated<number>;
  };
  drops: {
    id: string;
    productId: string;
    collectionId: string | null;
    access: 'all' | 'members' | 'membersEarly';
    startsAt: Date;
    memberEarlyAt: Date | null;
    endsAt: Date | null;
    limitPerCustomer: Generated<number>;
    appOnly: Generated<boolean>;
    version: Generated<number>;
  };
}
