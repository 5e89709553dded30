import { sqlMigration } from './sql-migration';

export const membershipMigration = sqlMigration(`
  create table interests (
    id id primary key,
    region text not null references regions,
    kind text not null,
    name text not null,
    "sportTag" text,
    version integer not null default 1
  );

  alter table follows add foreign key ("interestId") references interests on delete cascade;

  create index on follows ("interestId");

  create table stories (
    id id primary key,
    region text not null references regions,
    kind text not null,
    title text not null,
    summary text not null,
    body text not null,
    "mediaPaths" text[] not null,
    "interestIds" text[] not null,
    "productIds" text[] not null,
    status text not null,
    "publishedAt" timestamptz not null,
    version integer not null default 1
  );

  create index on stories (region, "publishedAt", id) where status = 'published';

  create index on stories using gin ("interestIds") with (fastupdate = off);

  create index on stories (region, "publishedAt" desc, id);

  create table "dropAlerts" (
    "shopperId" id not null references shoppers on delete cascade,
    "dropId" id not null references drops on delete cascade,
    primary key ("shopperId", "dropId")
  );

  create table events (
    id id primary key,
    region text not null references regions,
    title text not null,
    kind text not null,
    description text not null,
    "imagePath" text,
    city text not null,
    venue text not null,
    lat double precision not null,
    lng double precision not null,
    "startsAt" timestamptz not null,
    "endsAt" timestamptz not null,
    capacity integer not null,
    version integer not null default 1
  );

  create index on events (region, "endsAt");

  create table registrations (
    "eventId" id not null references events on delete cascade,
    "memberId" id not null references members on delete cascade,
    status text not null,
    "createdAt" timestamptz not null,
    primary key ("eventId", "memberId")
  );

  create index on registrations ("memberId");

  create table rewards (
    id id primary key,
    region text not null references regions,
    title text not null,
    description text not null,
    kind text not null,
    "costPoints" integer not null,
    "valueMinor" integer,
    version integer not null default 1
  );

  create table redemptions (
    id id primary key,
    "memberId" id not null references members on delete cascade,
    "idempotencyKey" text,
    currency text not null,
    title text not null,
    kind text not null,
    "valueMinor" integer,
    code text,
    unique ("memberId", "idempotencyKey")
  );
`);
