import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { mailTo } from '../../testing/test-mail';
import { startTestShop } from '../../testing/test-shop';
import { queueMail, queueOrderUpdate } from '../outbox';
import { sendDueMail } from '../send-mail';

const note = (to, subject = 'Hello') => ({ to, subject, blocks: ['A line.'] });
const waiting = t => t.shop.db.selectFrom('outbox').selectAll().execute();

describe('in a demo', () => {
  let t;
  beforeAll(async () => {
    t = await startTestShop();
  });
  afterAll(() => t.close());

  test('mail goes only if its transaction commits', async () => {
    const failing = t.shop.db.transaction().execute(async trx => {
      await queueMail(trx, note('a@example.com', 'Undone'), t.clock.now());
      throw new Error('rolled back');
    });
    await expect(failing).rejects.toThrow('rolled back');
    await queueMail(t.shop.db, note('a@example.com', 'Kept'), t.clock.now());
    expect(await mailTo(t.shop, 'a@example.com')).toMatchObject([{ subject: 'Kept' }]);
    expect(await waiting(t)).toEqual([]);
  });

  test("a shopper's text stays text in the body and the headers", async () => {
    const typed = '<b>Jö & "Co"</b>';
    const mail = {
      to: 'b@example.com',
      subject: 'Hi\r\nBcc: c@example.com',
      blocks: [typed, { rows: [[typed, '£5.00']] }],
    };
    await queueMail(t.shop.db, mail, t.clock.now());
    const [{ text, html, raw }] = await mailTo(t.shop, mail.to);
    expect(text).toContain(`${typed}\n\n${typed}: £5.00`);
    expect(html).not.toContain('<b>');
    expect(raw).not.toMatch(/^Bcc:/m);
  });

  test('order updates stop when a member switches them off', async () => {
    const member = await t.member({ email: 'quiet@example.com' });
    await queueOrderUpdate(t.shop.db, note('quiet@example.com', 'On'), t.clock.now());
    await member.ok('PATCH /me', { body: { notifications: { orderUpdates: false } } });
    await queueOrderUpdate(t.shop.db, note('quiet@example.com', 'Off'), t.clock.now());
    expect(await mailTo(t.shop, 'quiet@example.com')).toMatchObject([{ subject: 'On' }]);
  });
});

describe('over SMTP', () => {
  let t, server, received, down;
  const refusal = responseCode => Object.assign(new Error('Not now'), { responseCode });
  const send = () => sendDueMail(t.shop, { urgent: false });

  beforeAll(async () => {
    server = new SMTPServer({
      disabledCommands: ['STARTTLS'],
      allowInsecureAuth: true,
      disableReverseLookup: true,
      onConnect: (_, done) => done(down ? refusal(421) : null),
      onAuth: ({ username, password }, _, done) =>
        done(password === 'secret' ? null : refusal(535), { user: username }),
      onRcptTo: ({ address }, _, done) => done(address.startsWith('nobody') ? refusal(550) : null),
      onData: (stream, _, done) => simpleParser(stream).then(mail => (received.push(mail), done())),
    });
    const listening = server.listen(0, '127.0.0.1');
    await once(listening, 'listening');
    const SMTP_URL = `smtp://shop:secret@127.0.0.1:${listening.address().port}`;
    t = await startTestShop({ env: { SMTP_URL, MAIL_FROM: 'Shop <shop@example.com>' } });
    t.shop.log.level = 'silent';
  });
  beforeEach(() => {
    received = [];
    down = false;
  });
  afterAll(async () => {
    await t.close();
    await new Promise(done => server.close(done));
  });

  test('sweeps that run side by side send each mail once', async () => {
    const subjects = Array.from({ length: 70 }, (_, n) => `Mail ${n}`);
    for (const subject of subjects) {
      await queueMail(t.shop.db, note('a@example.com', subject), t.clock.now());
    }
    await Promise.all([send(), send(), send()]);
    expect(received.map(({ subject }) => subject).sort()).toEqual(subjects.sort());
    expect(received[0].from.value).toEqual([{ name: 'Shop', address: 'shop@example.com' }]);
  });

  test('mail waits out an outage, with growing pauses', async () => {
    down = true;
    await queueMail(t.shop.db, note('a@example.com'), t.clock.now());
    for (const seconds of [2, 4, 8]) {
      await send();
      const [{ dueAt }] = await waiting(t);
      expect(dueAt - t.clock.now()).toBe(seconds * 1000);
      t.clock.set(dueAt);
    }
    down = false;
    await send();
    expect(received).toHaveLength(1);
    expect(await waiting(t)).toEqual([]);
  });

  test('a recipient who does not exist holds nobody up', async () => {
    await queueMail(t.shop.db, note('nobody@example.com'), t.clock.now());
    await queueMail(t.shop.db, note('a@example.com'), t.clock.now());
    await send();
    expect(received.map(({ to }) => to.text)).toEqual(['a@example.com']);
    expect(await waiting(t)).toEqual([]);
  });

  test('a code is tried again while it lasts, and never sent stale', async () => {
    down = true;
    await t.anyone.ok('POST /auth/code', { body: { email: 'stale@example.com' } });
    t.clock.advance({ minutes: 9 });
    await t.anyone.ok('POST /auth/code', { body: { email: 'fresh@example.com' } });
    down = false;
    t.clock.advance({ minutes: 1 });
    await t.sweep();
    expect(received.map(({ to }) => to.text)).toEqual(['fresh@example.com']);
    expect(await waiting(t)).toEqual([]);
  });
});
