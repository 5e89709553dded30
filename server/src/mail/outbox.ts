import type { InsertQueryBuilder, InsertResult, QueryCreator } from 'kysely';
import type { Db } from '../db/database';
import type { Tables } from '../db/tables';
import { newId } from '../ids';
import type { MailContent } from './layout';

export interface Mail extends MailContent {
  to: string;
}

/** The statement behind `queueMail`, for a caller that folds it into one of its own with `with`. */
export function mailInsert(
  db: QueryCreator<Tables>,
  { to, ...content }: Mail,
  now: Date,
): InsertQueryBuilder<Tables, 'outbox', InsertResult> {
  return db
    .insertInto('outbox')
    .values({ id: newId(), recipient: to, content, urgent: false, dueAt: now });
}

/** The mail is sent if, and after, the caller's transaction commits. */
export async function queueMail(trx: Db, mail: Mail, now: Date): Promise<void> {
  await mailInsert(trx, mail, now).execute();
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
