import { sqlMigration } from './sql-migration';

export const returnsMigration = sqlMigration(`
  -- Staff's queues hold open orders only, so past ones cost them nothing.
  create index on orders (region, fulfilment, status, number)
    where status in ('paid', 'packed', 'shipped', 'readyForPickup');

  create index on orders ("preparedAt") where status = 'readyForPickup';

  create index on orders (number);

  create index on refunds (id) where "paidAt" is null and "dueAt" is null;

  create table returns (
    id id primary key,
    "orderId" id not null references orders,
    position integer not null,
    number text not null,
    region text not null,
    "idempotencyKey" text,
    status text not null,
    lines jsonb not null,
    reason text not null,
    withdrawal boolean not null,
    refund jsonb not null,
    "refundId" id references refunds,
    "heldUntil" timestamptz,
    tracking jsonb,
    "createdAt" timestamptz not null,
    "receivedAt" timestamptz,
    unique ("orderId", position)
  );

  create index on returns (region, id) where "receivedAt" is null;

  create index on returns ("heldUntil") where "heldUntil" is not null;
`);
