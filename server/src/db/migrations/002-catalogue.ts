import { sqlMigration } from './sql-migration';

/** Notes the products that a statement touched, so that no writer can forget the index. */
const noteChanges = (table: string, column: string): string =>
  [
    ['insert', 'new'],
    ['update', 'new'],
    ['delete', 'old'],
  ]
    .filter(([event]) => table !== 'stock' || event !== 'update')
    .map(
      ([event, rows]) => `create trigger note_${event} after ${event} on ${table}
        referencing ${rows} table as touched for each statement execute function note_by_${column}()`,
    )
    .join(';\n\n');

const noting = (name: string, productIds: string): string => `
  create function ${name}() returns trigger language plpgsql as $$ begin
    insert into "catalogueChanges" ("productIds") ${productIds};
    return null;
  end $$`;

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
    "reducedMinor" integer,
    "reducedFrom" timestamptz,
    "reducedUntil" timestamptz,
    "memberExclusive" boolean not null,
    status text not null,
    "liveAt" timestamptz,
    materials text not null,
    fit text not null,
    manufacturer text not null,
    safety text not null,
    version integer not null default 1,
    "createdAt" timestamptz not null,
    unique (region, handle)
  );

  create index on products (region, "createdAt" desc, id);

  create index on products (region, "createdAt" desc, id);

  create table colourways (
    id id primary key,
    "productId" id not null references products on delete cascade,
    name text not null,
    family text,
    swatch text,
    "imagePaths" text[] not null,
    alt text not null,
    position integer not null,
    retired boolean not null default false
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
    "compareAtMinor" integer,
    "reducedMinor" integer,
    "priorMinor" integer,
    "pastPrices" jsonb not null default '[]',
    "maxPerOrder" integer not null,
    position integer not null,
    retired boolean not null default false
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

  create table "colourNames" (
    region text not null references regions,
    name text not null,
    family text not null,
    id id not null unique default gen_random_uuid()::text,
    version integer not null default 1,
    primary key (region, name)
  );

  create table "wishlistItems" (
    "shopperId" id not null references shoppers on delete cascade,
    "productId" id not null references products on delete cascade,
    "colourwayId" id,
    "variantId" id,
    "addedAt" timestamptz not null,
    primary key ("shopperId", "productId")
  );

  create table people (
    id id primary key,
    "shopperId" id not null references shoppers on delete cascade,
    region text not null references regions,
    nickname text not null,
    sizes text[] not null,
    position bigint generated by default as identity
  );

  create index on people ("shopperId");

  -- A row without products stands for the category tree, colour names and collections.
  create table "catalogueChanges" (
    xid xid8 not null default pg_current_xact_id(),
    "productIds" text[]
  );

  create index on "catalogueChanges" (xid);

  ${noting('note_by_id', 'select array_agg(id::text) from touched having count(*) > 0')};

  ${noting('note_by_product', 'select array_agg(distinct "productId"::text) from touched having count(*) > 0')};

  ${noting(
    'note_by_variant',
    `select array_agg(distinct "productId"::text) from variants
      where id = any(array(select "variantId" from touched)) having count(*) > 0`,
  )};

  ${noting('note_variant', 'select array["productId"::text] from variants where id = new."variantId"')};

  ${noting('note_outline', 'values (null)')};

  ${noting(
    'note_region',
    `values (null), (array(
      select id::text from products where region = coalesce(new.region, old.region)))`,
  )};

  ${noting('note_drops', `values (array(select "productId"::text from drops where "collectionId" = new.id))`)};

  ${noteChanges('products', 'id')};

  ${noteChanges('colourways', 'product')};

  ${noteChanges('variants', 'product')};

  ${noteChanges('drops', 'product')};

  ${noteChanges('stock', 'variant')};

  -- Lists know only whether a size can be had, so most sales write nothing here.
  create trigger note_update after update on stock for each row
    when ((old."onHand" > old.reserved) <> (new."onHand" > new.reserved))
    execute function note_variant();

  create trigger note_any after insert or update or delete on collections
    for each statement execute function note_outline();

  create trigger note_end after update of "endsAt" on collections
    for each row execute function note_drops();

  create trigger note_insert after insert on categories
    for each statement execute function note_outline();

  create trigger note_update after update or delete on categories
    for each row execute function note_region();

  create trigger note_any after insert or update or delete on "colourNames"
    for each row execute function note_region();

  create trigger note_open after update on stores
    for each row when (old.open <> new.open) execute function note_region();
`);
