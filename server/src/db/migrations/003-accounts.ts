import { sqlMigration } from './sql-migration';

export const accountsMigration = sqlMigration(`
  create table outbox (
    id id primary key,
    recipient text not null,
    content jsonb not null,
    urgent boolean not null,
    tries integer not null default 0,
    "dueAt" timestamptz not null,
    "expiresAt" timestamptz
  );

  create index on outbox (urgent, "dueAt");

  -- Keys here and in "signInCodes" are keyed hashes, so neither table holds an address.
  create table attempts (
    key id primary key,
    count integer not null,
    "resetsAt" timestamptz not null
  );

  create index on attempts ("resetsAt");

  create table "signInCodes" (
    "emailKey" id primary key,
    "codeHash" text not null,
    "triesLeft" integer not null,
    "expiresAt" timestamptz not null
  );

  create table "providerLinks" (
    issuer text not null,
    subject text not null,
    "memberId" id not null references members on delete cascade,
    primary key (issuer, subject)
  );

  create index on "providerLinks" ("memberId");

  create table addresses (
    id id primary key,
    "memberId" id not null references members on delete cascade,
    name text not null,
    line1 text not null,
    line2 text,
    city text not null,
    state text,
    postcode text not null,
    country text not null,
    "isDefault" boolean not null
  );

  create index on addresses ("memberId");

  create unique index on addresses ("memberId", country) where "isDefault";
`);
