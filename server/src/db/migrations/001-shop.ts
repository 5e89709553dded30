import { sqlMigration } from './sql-migration';

export const shopMigration = sqlMigration(`
  -- Byte order, so that ids sort alike in SQL and in JavaScript on every server.
  create domain id as text collate "C";

  create table "shopInfo" (
    single boolean primary key default true check (single),
    name text not null,
    mode text not null check (mode in ('demo', 'live')),
    secret text not null,
    "createdAt" timestamptz not null
  );

  create table regions (
    code text primary key,
    name text not null,
    countries text[] not null,
    currency text not null,
    language text not null,
    "timeZone" text not null,
    "sizeSystem" text not null,
    "taxRateBps" integer not null,
    "deliveryFeeMinor" integer not null,
    "freeDeliveryFromMinor" integer not null,
    "orderCutOff" text not null,
    "deliveryWorkingDays" integer not null,
    "guestReturnFeeMinor" integer not null,
    "paymentMethods" text[] not null,
    "welcomeBonusPoints" integer not null,
    "offersWithdrawal" boolean not null,
    seller jsonb not null,
    version integer not null default 1
  );

  create table stores (
    id id primary key,
    region text not null references regions,
    name text not null,
    address text not null,
    city text not null,
    lat double precision not null,
    lng double precision not null,
    hours text not null,
    open boolean not null default true,
    version integer not null default 1
  );

  -- A guest is a shopper with no member row. What a shopper owns cascades from here.
  create table shoppers (
    id id primary key,
    "createdAt" timestamptz not null
  );

  create table members (
    id id primary key references shoppers on delete cascade,
    email text not null unique,
    "displayName" text not null default '',
    region text not null references regions,
    city text,
    roles text[] not null default '{member}',
    "staffRegion" text references regions,
    "storeId" id references stores,
    "pushToken" text,
    "wantsOrderUpdates" boolean not null default true,
    "wantsDropAlerts" boolean not null default true,
    "memberSince" timestamptz not null,
    -- Counts changes of role only.
    version integer not null default 1
  );

  create index on members (email) where "staffRegion" is not null;

  create table sessions (
    "tokenHash" id primary key,
    "shopperId" id not null references shoppers on delete cascade,
    region text not null,
    "expiresAt" timestamptz not null
  );

  create index on sessions ("shopperId");

  create index on sessions ("expiresAt");

  create table follows (
    "shopperId" id not null references shoppers on delete cascade,
    "interestId" id not null,
    primary key ("shopperId", "interestId")
  );

  create table "pointsBalances" (
    "memberId" id not null references members on delete cascade,
    currency text not null,
    balance bigint not null,
    primary key ("memberId", currency)
  );
`);
