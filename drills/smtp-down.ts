import assert from 'node:assert/strict';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { closeBooks } from './support/books';
import { Buyers } from './support/buyers';
import { until, type Drill, type Trial } from './support/drill';
import { freePort } from '../scripts/test/scratch-postgres.js';
import { signInCodeIn, Site } from './support/site';

const ADMIN = 'owner@example.com';

function startMailServer(trial: Trial, port: number): string[] {
  const inbox: string[] = [];
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, _, done) {
      text(stream).then(mail => {
        inbox.push(mail);
        done();
      }, done);
    },
  });
  server.listen(port, '127.0.0.1');
  trial.defer(() => server.close());
  return inbox;
}

async function openLiveShop(trial: Trial, smtpPort: number): Promise<Site> {
  const site = await Site.prepare(trial, {
    SMTP_URL: `smtp://127.0.0.1:${smtpPort}`,
    MAIL_FROM: 'shop@example.com',
    PUBLIC_URL: 'https://shop.example.com',
  });
  await site.command(
    ...['init', '--name', 'Fell', '--admin', ADMIN, '--address', '1 Mill Lane, Kendal'],
    ...['--region', 'GB', '--currency', 'GBP', '--time-zone', 'Europe/London'],
  );
  await site.addGoods();
  await site.start();
  return site;
}

export const smtpDown: Drill = {
  about: 'a live shop sells while its mail server is down, and sends each mail once it is back',
  engines: ['embedded', 'postgres'],
  size: 10,
  async run(trial) {
    const port = await freePort();
    const site = await openLiveShop(trial, port);
    const buyers = new Buyers(site, trial.seed);
    await site.ok('POST /auth/code', { body: { email: ADMIN } });
    for (let orders = 0; orders < trial.size; orders++) {
      await buyers.buy(await buyers.newGuest(), { method: 'payOnDelivery' });
    }
    const log = (): string => site.server?.output.stdout ?? '';
    await until('the log names the failure', () => log().includes('ECONNREFUSED'));

    const inbox = startMailServer(trial, port);
    const mailTo = (email: string | null) => inbox.filter(mail => mail.includes(`To: ${email}`));
    const emails = [ADMIN, ...[...buyers.acknowledged.values()].map(order => order.email)];
    await until('every mail arrives', () => emails.every(email => mailTo(email).length), 180);
    const code = signInCodeIn(mailTo(ADMIN).join());
    await site.ok('POST /auth/sign-in', { body: { email: ADMIN, code, region: 'GB' } });

    await closeBooks(trial, site, buyers);
    assert.equal(inbox.length, emails.length, 'A mail was sent twice.');
    assert.doesNotMatch(log(), new RegExp(`@example|Sam Lee|High St|\\b${code}\\b`));
    trial.say(`${inbox.length} mails arrived once each, and the log holds nothing of theirs`);
  },
};
