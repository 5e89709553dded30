import { sqlMigration } from './sql-migration';

export const catalogueMigration = sqlMigration(`
  create table categories (
    region text not null references regions,
    slug text not null,
    name text not null,
    "parentSlug" text,
    position integer not null default 0,
    primary key (region, slug)
  );

  create table products (
    id id primary key,
    region text not null references regions,
    handle text not null,
    title text not null,
    description text not null,
    gender text not null,
    "ageBands" text[] not null,
    category text not null,
    "sportTags" text[] not null,
    "interestIds" text[] not null,
    "priceMinor" integer not null,
    "memberExclusive" boolean not null,
    status text not null,
    "liveAt" timestamptz not null,
    materials text not null,
    fit text not null,
    manufacturer text not null,
    safety text not null,
    version integer not null default 1,
    "createdAt" timestamptz not null,
    unique (region, handle)
  );

  create table colourways (
    id id primary key,
    "productId" id not null references products on delete cascade,
    name text not null,
    family text not null,
    "imagePaths" text[] not null,
    alt text not null,
    position integer not null
  );

  create index on colourways ("productId");

  create table variants (
    id id primary key,
    "productId" id not null references products on delete cascade,
    "colourwayId" id not null references colourways on delete cascade,
    sku text not null,
    size text not null,
    "sizeScale" text not null,
    "priceMinor" integer,
    "maxPerOrder" integer not null,
    position integer not null
  );

  create index on variants ("productId");

  create index on variants ("colourwayId");

  -- "locationId" is a store's id, or 'warehouse'. The check is the last guard against overselling.
  create table stock (
    "variantId" id not null references variants on delete cascade,
    "locationId" id not null,
    "onHand" integer not null,
    reserved integer not null default 0,
    primary key ("variantId", "locationId"),
    constraint stock_covers_reservations check (reserved between 0 and "onHand")
  ) with (fillfactor = 85);

  create table "stockMoves" (
    id bigint generated always as identity primary key,
    "variantId" id not null,
    "locationId" id not null,
    "onHandDelta" integer not null,
    "reservedDelta" integer not null,
    reason text not null,
    "orderId" id,
    "createdAt" timestamptz not null
  );

  create index on "stockMoves" ("variantId");

  create table collections (
    id id primary key,
    region text not null references regions,
    slug text not null,
    title text not null,
    season text not null,
    copy text not null,
    "heroPath" text,
    "productIds" text[] not null,
    "startsAt" timestamptz not null,
    "endsAt" timestamptz not null,
    version integer not null default 1,
    unique (region, slug)
  );

  create table drops (
    id id primary key,
    "productId" id not null unique references products on delete cascade,
    "collectionId" id references collections on delete set null,
    access text not null,
    "startsAt" timestamptz not null,
    "memberEarlyAt" timestamptz,
    "endsAt" timestamptz,
    "limitPerCustomer" integer not null default 1,
    "appOnly" boolean not null default false,
    version integer not null default 1
  );
`);
