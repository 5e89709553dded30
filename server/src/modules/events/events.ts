import { eventAvailability, type EventCity, type LocalEvent } from '@shop/contract';
import { sql } from 'kysely';
import type { Db } from '../../db/database';
import { refuse } from '../../refusal';

// Counted rather than stored, so that a deleted account frees its places by itself.
const activePlaces = sql`from registrations where "eventId" = events.id and status = 'active'`;

export interface EventFilter {
  id?: string;
  region?: string;
  city?: string;
  endsAfter?: Date;
  startsFrom?: Date;
  startsBefore?: Date;
  offset?: number;
  limit?: number;
}

export async function findEvents(
  db: Db,
  memberId: string | null,
  { id, region, city, endsAfter, startsFrom, startsBefore, offset = 0, limit = 1 }: EventFilter,
): Promise<LocalEvent[]> {
  let query = db
    .selectFrom('events')
    .selectAll()
    .select([
      sql<number>`(select count(*) ${activePlaces})`.as('registeredCount'),
      sql<boolean>`exists (select ${activePlaces} and "memberId" = ${memberId})`.as('registered'),
    ]);
  if (id) query = query.where('id', '=', id);
  if (region) query = query.where('region', '=', region);
  if (city) query = query.where(sql`lower(city)`, '=', sql`lower(${city})`);
  if (endsAfter) query = query.where('endsAt', '>', endsAfter);
  if (startsFrom) query = query.where('startsAt', '>=', startsFrom);
  if (startsBefore) query = query.where('startsAt', '<', startsBefore);
  const rows = await query.orderBy('startsAt').orderBy('id').offset(offset).limit(limit).execute();
  return rows.map(({ version: _, startsAt, endsAt, ...event }) => ({
    ...event,
    startsAt: startsAt.toISOString(),
    endsAt: endsAt.toISOString(),
  }));
}

export async function readEvent(db: Db, id: string, memberId: string | null): Promise<LocalEvent> {
  const [event] = await findEvents(db, memberId, { id });
  return event ?? refuse('not_found', 'There is no such event.');
}

export function eventCities(db: Db, region: string, now: Date): Promise<EventCity[]> {
  return db
    .selectFrom('events')
    .select(['city', sql<number>`avg(lat)`.as('lat'), sql<number>`avg(lng)`.as('lng')])
    .where('region', '=', region)
    .where('endsAt', '>', now)
    .groupBy('city')
    .orderBy('city')
    .execute();
}

/** Takes or gives up a member's place. Asking for what already holds changes nothing. */
export function setRegistration(
  db: Db,
  wish: { eventId: string; memberId: string; region: string; registered: boolean },
  now: Date,
): Promise<LocalEvent> {
  const { eventId, memberId, registered } = wish;
  return db.transaction().execute(async trx => {
    // The lock comes first, so that the count that follows includes every earlier winner.
    await trx.selectFrom('events').select('id').where('id', '=', eventId).forUpdate().execute();
    const event = await readEvent(trx, eventId, memberId);
    if (event.registered === registered) return event;
    const availability = eventAvailability(event, now);
    if (availability === 'started') refuse('event_started', 'This event has started.');
    if (registered && event.region !== wish.region) {
      refuse('not_found', 'This event is in another region.');
    }
    if (registered && availability === 'full') refuse('event_full', 'This event is full.');

    const status = registered ? 'active' : 'cancelled';
    await trx
      .insertInto('registrations')
      .values({ eventId, memberId, status, createdAt: now })
      .onConflict(conflict => conflict.columns(['eventId', 'memberId']).doUpdateSet({ status }))
      .execute();
    return { ...event, registered, registeredCount: event.registeredCount + (registered ? 1 : -1) };
  });
}
