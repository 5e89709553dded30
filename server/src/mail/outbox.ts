import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../db/database';
import { newId } from '../ids';
import type { MailContent } from './layout';

export interface Mail extends MailContent {
  to: string;
}

/** Queues a mail from inside another statement, to the `email` of `source`: one row or none. */
export function mailInsertFrom(
  source: RawBuilder<unknown>,
  content: MailContent,
  now: Date,
): RawBuilder<unknown> {
  return sql`
    insert into outbox (id, recipient, content, urgent, "dueAt")
    select ${newId()}, email, ${content}, false, ${now} from ${source} where email is not null`;
}

/** The mail is sent if, and after, the caller's transaction commits. */
export async function queueMail(trx: Db, { to, ...content }: Mail, now: Date): Promise<void> {
  await mailInsertFrom(sql`(select ${to}::text as email) as one`, content, now).execute(trx);
}

/** For news of an order's progress, which a member can switch off. Receipts always go. */
export async function queueOrderUpdate(trx: Db, mail: Mail, now: Date): Promise<void> {
  const member = await trx
    .selectFrom('members')
    .select('wantsOrderUpdates')
    .where('email', '=', mail.to)
    .executeTakeFirst();
  if (member?.wantsOrderUpdates !== false) await queueMail(trx, mail, now);
}

export async function dropQueuedMail(trx: Db, recipient: string): Promise<void> {
  await trx.deleteFrom('outbox').where('recipient', '=', recipient).execute();
}
