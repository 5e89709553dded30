import type {
  AgeBand,
  ColourFamily,
  DropAccess,
  Gender,
  ProductStatus,
  SizeScaleId,
} from '@shop/contract';
import type { Generated } from 'kysely';

/** A price that was charged, and the instant at which it last was. */
export interface PastPrice {
  priceMinor: number;
  until: string;
}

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
    gender: Gender;
    ageBands: AgeBand[];
    category: string;
    sportTags: string[];
    interestIds: string[];
    priceMinor: number;
    reducedMinor: number | null;
    reducedFrom: Date | null;
    reducedUntil: Date | null;
    memberExclusive: boolean;
    status: ProductStatus;
    /** Null only for a product that has never been live. */
    liveAt: Date | null;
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
    /** Null follows the name. */
    family: ColourFamily | null;
    swatch: string | null;
    imagePaths: string[];
    alt: string;
    position: number;
    retired: Generated<boolean>;
  };
  variants: {
    id: string;
    productId: string;
    colourwayId: string;
    sku: string;
    size: string;
    sizeScale: SizeScaleId;
    priceMinor: number | null;
    compareAtMinor: number | null;
    /** Its price during the product's reduction, and the lowest of the 30 days before that. */
    reducedMinor: number | null;
    priorMinor: number | null;
    pastPrices: Generated<PastPrice[]>;
    maxPerOrder: number;
    position: number;
    retired: Generated<boolean>;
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
    access: DropAccess;
    startsAt: Date;
    memberEarlyAt: Date | null;
    endsAt: Date | null;
    limitPerCustomer: Generated<number>;
    appOnly: Generated<boolean>;
    version: Generated<number>;
  };
  colourNames: { region: string; name: string; family: ColourFamily };
  wishlistItems: {
    shopperId: string;
    productId: string;
    colourwayId: string | null;
    variantId: string | null;
    addedAt: Date;
  };
  people: {
    id: string;
    shopperId: string;
    region: string;
    nickname: string;
    sizes: string[];
    position: Generated<number>;
  };
}
