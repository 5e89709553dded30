import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { filedMailPaths } from '../mail/mail-folder';
import { sendDueMail } from '../mail/send-mail';
import type { Shop } from '../shop';

export interface ReceivedMail {
  subject: string;
  text: string;
  html: string;
  raw: string;
}

const { simpleParser } = createRequire(import.meta.url)('mailparser') as {
  simpleParser(raw: string): Promise<Omit<ReceivedMail, 'raw'>>;
};

/** Sends what is due, then reads one recipient's mail from the outbox folder, oldest first. */
export async function mailTo(shop: Shop, recipient: string): Promise<ReceivedMail[]> {
  await sendDueMail(shop, { urgent: false });
  const paths = await filedMailPaths(shop, recipient);
  return Promise.all(
    paths.map(async path => {
      const raw = await readFile(path, 'utf8');
      const { subject, text, html } = await simpleParser(raw);
      return { subject, text, html, raw };
    }),
  );
}

/** The sign-in code in the newest mail to this recipient that holds one. */
export async function codeMailedTo(shop: Shop, recipient: string): Promise<string | undefined> {
  const codes = (await mailTo(shop, recipient)).flatMap(({ text }) => /^\d{6}$/m.exec(text) ?? []);
  return codes.at(-1);
}
