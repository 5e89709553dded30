import { setTimeout as sleep } from 'node:timers/promises';
import { addMinutes } from 'date-fns/addMinutes';
import { sql } from 'kysely';
import differenceBy from 'lodash/differenceBy.js';
import pLimit from 'p-limit';
import { newId } from '../ids';
import type { Shop } from '../shop';
import { openCourier, SENT_AT_ONCE, type Courier, type Letter } from './couriers';
import { unfileMail } from './mail-folder';
import type { Mail } from './outbox';

const BATCH = 50;
/** A claimed mail is due again after this long, in case its process has died. */
const CLAIM_MINUTES = { urgent: 1, ordinary: 5 };
const LONGEST_PAUSE_SECONDS = 300;
const LONGEST_RUN_MS = 2000;
const LONGEST_SMTP_WAIT_MS = 2000;

interface SmtpError extends Error {
  command?: string;
  responseCode?: number;
}

/** The server answered about this one mail. Any other failure would befall the next mail too. */
const concernsOneMail = ({ command, responseCode }: SmtpError): boolean =>
  responseCode !== undefined && (command === 'RCPT TO' || command === 'DATA');

async function handOver(shop: Shop, courier: Courier, letters: Letter[]): Promise<Set<string>> {
  const finished = new Set<string>();
  let outage = false;
  await pLimit(SENT_AT_ONCE).map(letters, async letter => {
    if (outage) return;
    try {
      await courier.send(letter);
      finished.add(letter.id);
    } catch (error) {
      const err = error as SmtpError;
      const forGood = concernsOneMail(err) && Number(err.responseCode) >= 500;
      if (forGood) finished.add(letter.id);
      outage ||= !concernsOneMail(err);
      const outcome = forGood ? 'mail refused for good' : 'mail not sent; it will be tried again';
      shop.log.error({ err, mailId: letter.id }, outcome);
    }
  });
  return finished;
}

async function removeFinished(shop: Shop, letters: Letter[]): Promise<void> {
  const removed = await shop.db
    .deleteFrom('outbox')
    .where(sql<boolean>`id = any(${letters.map(({ id }) => id)})`)
    .returning('id')
    .execute();
  // A row that is gone already went with its recipient's account, while its file was being written.
  for (const letter of differenceBy(letters, removed, 'id')) await unfileMail(shop, letter);
}

/** Removes what was sent and puts the rest back, each time for twice as long. True if all went. */
async function deliver(shop: Shop, letters: Letter[]): Promise<boolean> {
  const courier = openCourier(shop);
  const finished = await handOver(shop, courier, letters).finally(() => courier.close());
  const left = letters.map(({ id }) => id).filter(id => !finished.has(id));
  await removeFinished(
    shop,
    letters.filter(({ id }) => finished.has(id)),
  );
  if (left.length === 0) return true;
  const pause = sql`least(2 ^ least(tries + 1, 20), ${LONGEST_PAUSE_SECONDS}) * interval '1 second'`;
  await shop.db
    .updateTable('outbox')
    .set({ tries: sql`tries + 1`, dueAt: sql`${shop.clock.now()}::timestamptz + ${pause}` })
    .where(sql<boolean>`id = any(${left})`)
    .execute();
  return false;
}

function claimDue({ db, clock }: Shop, urgent: boolean): Promise<Letter[]> {
  const now = clock.now();
  return db
    .with(
      cte => cte('due').materialized(),
      query =>
        query
          .selectFrom('outbox')
          .select('id')
          .where('urgent', '=', urgent)
          .where('dueAt', '<=', now)
          .where(eb => eb('expiresAt', 'is', null).or('expiresAt', '>', now))
          .orderBy('dueAt')
          .limit(BATCH)
          .forUpdate()
          .skipLocked(),
    )
    .updateTable('outbox')
    .set({ dueAt: addMinutes(now, CLAIM_MINUTES[urgent ? 'urgent' : 'ordinary']) })
    .where(sql<boolean>`id = any(array(select id from due))`)
    .returning(['id', 'recipient', 'content'])
    .execute();
}

/** Urgent mail has a sweep and connections of its own, so no backlog of receipts delays it. */
export async function sendDueMail(shop: Shop, { urgent }: { urgent: boolean }): Promise<void> {
  const stopAt = performance.now() + LONGEST_RUN_MS;
  while (performance.now() < stopAt) {
    const letters = await claimDue(shop, urgent);
    if (letters.length === 0 || !(await deliver(shop, letters)) || letters.length < BATCH) return;
  }
}

/**
 * Queues a mail that someone is waiting for and makes the first try at once. A slow SMTP server is
 * not waited for. Not for use inside a transaction.
 */
export async function sendUrgentMail(shop: Shop, mail: Mail, expiresAt: Date): Promise<void> {
  const { to: recipient, ...content } = mail;
  const letter = { id: newId(), recipient, content };
  const dueAt = addMinutes(shop.clock.now(), CLAIM_MINUTES.urgent);
  await shop.db
    .insertInto('outbox')
    .values({ ...letter, urgent: true, dueAt, expiresAt })
    .execute();
  const firstTry = deliver(shop, [letter]);
  if (!shop.settings.smtpUrl) return void (await firstTry);
  await Promise.race([firstTry, sleep(LONGEST_SMTP_WAIT_MS, undefined, { ref: false })]);
}

export async function dropExpiredMail({ db, clock }: Shop): Promise<void> {
  await db
    .deleteFrom('outbox')
    .where('urgent', '=', true)
    .where('expiresAt', '<=', clock.now())
    .execute();
}
