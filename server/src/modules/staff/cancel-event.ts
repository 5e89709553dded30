import { localeOf, type Language } from '@shop/contract';
import { sql } from 'kysely';
import type { MailContent } from '../../mail/layout';
import { newId } from '../../ids';
import type { Desk } from './editable';

const NOTICES: Record<Language, (title: string, day: string) => MailContent> = {
  en: (title, day) => ({
    subject: `Cancelled: ${title}`,
    blocks: [`We are sorry: ${title} on ${day}, for which you registered, will not take place.`],
  }),
  de: (title, day) => ({
    subject: `Abgesagt: ${title}`,
    blocks: [`Es tut uns leid: ${title} am ${day}, wofür du angemeldet warst, findet nicht statt.`],
  }),
};

/** Removes an event and, unless it has started, tells everyone who holds a place. */
export async function cancelEvent({ shop, db, region: code }: Desk, id: string): Promise<void> {
  const now = shop.clock.now();
  const region = shop.regions.get(code);
  const { title, startsAt } = await db
    .selectFrom('events')
    .select(['title', 'startsAt'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  if (startsAt > now) {
    const day = startsAt.toLocaleDateString(localeOf(region), {
      dateStyle: 'long',
      timeZone: region.timeZone,
    });
    await sql`
      insert into outbox (id, recipient, content, urgent, "dueAt")
      select ${newId()} || members.id, email, ${NOTICES[region.language](title, day)}, false, ${now}
      from registrations join members on members.id = "memberId"
      where "eventId" = ${id} and status = 'active'`.execute(db);
  }
  await db.deleteFrom('events').where('id', '=', id).execute();
}
