import { randomInt } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_MINUTES, type Language } from '@shop/contract';
import { addMinutes } from 'date-fns/addMinutes';
import { sql } from 'kysely';
import type { Db } from '../../db/database';
import type { MailContent } from '../../mail/layout';
import { sendUrgentMail } from '../../mail/send-mail';
import { refuse } from '../../refusal';
import type { Shop } from '../../shop';
import { keyedHash, refundAttempt, spendAttempt, type AttemptLimit } from './attempts';

const TRIES_PER_CODE = 5;
const CODES_PER_EMAIL: AttemptLimit = { name: 'codes for this email', most: 5, minutes: 10 };
/** Without it, asking for code after code would allow 3,600 guesses a day. */
const MISSES_PER_EMAIL: AttemptLimit = { name: 'wrong codes today', most: 50, minutes: 24 * 60 };

const CODE_MAIL: Record<Language, (code: string) => MailContent> = {
  en: code => ({
    subject: `${code} is your sign-in code`,
    blocks: [
      'Enter this code to sign in or join:',
      { code },
      `It works once, for ${SIGN_IN_CODE_MINUTES} minutes.`,
      "If you didn't ask for it, you can ignore this email.",
    ],
  }),
  de: code => ({
    subject: `${code} ist dein Anmeldecode`,
    blocks: [
      'Mit diesem Code meldest du dich an oder wirst Mitglied:',
      { code },
      `Er gilt einmal und ${SIGN_IN_CODE_MINUTES} Minuten lang.`,
      'Du hast ihn nicht angefordert? Dann ignoriere diese E-Mail.',
    ],
  }),
};

const keyOf = (shop: Shop, email: string): string => keyedHash(shop, 'email', email);
const hashOf = (shop: Shop, email: string, code: string): string =>
  keyedHash(shop, 'code', email, code);

const refuseStale = (): never =>
  refuse('code_expired', 'This code has expired or been used up. Ask for a new one.');

/** Replaces any earlier code. It never looks at members, so it cannot tell who is one. */
export async function sendCode(shop: Shop, email: string, language: Language): Promise<void> {
  await spendAttempt(shop, CODES_PER_EMAIL, email);
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const expiresAt = addMinutes(shop.clock.now(), SIGN_IN_CODE_MINUTES);
  const fresh = { codeHash: hashOf(shop, email, code), triesLeft: TRIES_PER_CODE, expiresAt };
  await shop.db
    .insertInto('signInCodes')
    .values({ ...fresh, emailKey: keyOf(shop, email) })
    .onConflict(conflict => conflict.column('emailKey').doUpdateSet(fresh))
    .execute();
  await sendUrgentMail(shop, { to: email, ...CODE_MAIL[language](code) }, expiresAt);
  if (!shop.settings.smtpUrl) shop.announce?.(`Sign-in code for ${email}: ${code}`);
}

/** Only a wrong code costs a try, in the statement that compares it, so guesses cannot race. */
export async function checkCode(shop: Shop, email: string, code: string): Promise<void> {
  const isRight = sql<boolean>`"codeHash" = ${hashOf(shop, email, code)}`;
  const tried = await shop.db
    .updateTable('signInCodes')
    .set({ triesLeft: sql`"triesLeft" - case when ${isRight} then 0 else 1 end` })
    .where('emailKey', '=', keyOf(shop, email))
    .where('triesLeft', '>', 0)
    .where('expiresAt', '>', shop.clock.now())
    .returning(['triesLeft', isRight.as('isRight')])
    .executeTakeFirst();
  if (!tried) return refuseStale();
  await spendAttempt(shop, MISSES_PER_EMAIL, email);
  const { triesLeft } = tried;
  if (!tried.isRight) refuse('wrong_code', 'That is not the latest code we sent.', { triesLeft });
  await refundAttempt(shop, MISSES_PER_EMAIL, email);
}

/** Inside the sign-in's transaction: a sign-in that fails leaves the code usable. */
export async function useUpCode(trx: Db, shop: Shop, email: string, code: string): Promise<void> {
  const { numDeletedRows } = await trx
    .deleteFrom('signInCodes')
    .where('emailKey', '=', keyOf(shop, email))
    .where('codeHash', '=', hashOf(shop, email, code))
    .executeTakeFirstOrThrow();
  if (numDeletedRows === 0n) refuseStale();
}

export async function forgetCode(trx: Db, shop: Shop, email: string): Promise<void> {
  await trx.deleteFrom('signInCodes').where('emailKey', '=', keyOf(shop, email)).execute();
}
