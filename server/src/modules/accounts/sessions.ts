import type { Role } from '@shop/contract';
import { addDays } from 'date-fns/addDays';
import { sql } from 'kysely';
import type { Db } from '../../db/database';
import { sharedQuery, unsized } from '../../db/shared-query';
import { hashSecret, newId, newSecret } from '../../ids';

const SESSION_DAYS = 90;

export interface SessionMember {
  id: string;
  email: string;
  roles: Role[];
  staffRegion: string | null;
  storeId: string | null;
}

export interface Session {
  tokenHash: string;
  /** A member's id is their shopper id. */
  shopperId: string;
  region: string;
  member: SessionMember | null;
}

function newSession(shopperId: string, region: string, now: Date) {
  const token = newSecret();
  const expiresAt = addDays(now, SESSION_DAYS);
  return { token, row: { tokenHash: hashSecret(token), shopperId, region, expiresAt } };
}

/** Guests who arrive together, as they do for a drop, share one commit. */
const insertGuests = sharedQuery((db, guests: object[]) =>
  sql`
    with arrived as (
      select * from json_to_recordset(${JSON.stringify(guests)}::json) as guest
        ("tokenHash" id, "shopperId" id, region text, "expiresAt" timestamptz, "createdAt" timestamptz)
    ),
    known as (insert into shoppers (id, "createdAt") select "shopperId", "createdAt" from arrived)
    insert into sessions ("tokenHash", "shopperId", region, "expiresAt")
    select "tokenHash", "shopperId", region, "expiresAt" from arrived`.execute(db),
);

export async function startGuestSession(db: Db, region: string, now: Date): Promise<string> {
  const { token, row } = newSession(newId(), region, now);
  await insertGuests(db, { ...row, createdAt: now });
  return token;
}

export async function startMemberSession(
  db: Db,
  memberId: string,
  region: string,
  now: Date,
): Promise<string> {
  const { token, row } = newSession(memberId, region, now);
  await db.insertInto('sessions').values(row).execute();
  return token;
}

/** A session in use never ends. It is written at most once a day. */
async function prolong(db: Db, tokenHash: string, endsAt: Date, now: Date): Promise<void> {
  if (endsAt > addDays(now, SESSION_DAYS - 1)) return;
  await db
    .updateTable('sessions')
    .set({ expiresAt: addDays(now, SESSION_DAYS) })
    .where('tokenHash', '=', tokenHash)
    .where('expiresAt', '>', now)
    .execute();
}

type SessionRow = Pick<Session, 'tokenHash' | 'shopperId' | 'region'> &
  Pick<SessionMember, 'staffRegion' | 'storeId'> & {
    email: string | null;
    roles: Role[] | null;
    expiresAt: Date;
  };

// Nearly every request comes through here. `limit 1` keeps the planner to the tables' keys.
const readSessions = sharedQuery(async (db, tokenHashes: string[]) => {
  const { rows } = await sql<SessionRow>`
    select found.* from unnest(${unsized(tokenHashes)}) as asked, lateral (
      select "tokenHash", "shopperId", sessions.region, email, roles, "staffRegion", "storeId", "expiresAt"
      from sessions left join members on id = "shopperId" where "tokenHash" = asked limit 1
    ) as found`.execute(db);
  return new Map(rows.map(row => [row.tokenHash, row]));
});

export async function findSession(db: Db, token: string, now: Date): Promise<Session | null> {
  const tokenHash = hashSecret(token);
  const row = (await readSessions(db, tokenHash)).get(tokenHash);
  if (!row || row.expiresAt <= now) return null;
  await prolong(db, tokenHash, row.expiresAt, now);
  const { shopperId, region, email, roles, staffRegion, storeId } = row;
  const member = email && roles ? { id: shopperId, email, roles, staffRegion, storeId } : null;
  return { tokenHash, shopperId, region, member };
}

/** The member's push token goes too, so that a shared device gets no more of their alerts. */
export async function endSession(
  db: Db,
  { tokenHash, shopperId }: Pick<Session, 'tokenHash' | 'shopperId'>,
): Promise<void> {
  await db.updateTable('members').set({ pushToken: null }).where('id', '=', shopperId).execute();
  // Expired rather than deleted: the clean-up finds a guest by their expired session.
  await db
    .updateTable('sessions')
    .set({ expiresAt: new Date(0) })
    .where('tokenHash', '=', tokenHash)
    .execute();
}

export async function moveSession(
  db: Db,
  { tokenHash, shopperId }: Pick<Session, 'tokenHash' | 'shopperId'>,
  region: string,
): Promise<void> {
  await db.updateTable('members').set({ region }).where('id', '=', shopperId).execute();
  await db.updateTable('sessions').set({ region }).where('tokenHash', '=', tokenHash).execute();
}
