// The running test shop as an API client sees it. The browser journeys and Jest both use it.
import { randomUUID } from 'node:crypto';
import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { simpleParser } from 'mailparser';

const dataFile = (...parts) => join(process.env.E2E_DATA_DIR, ...parts);

export const newEmail = () => `${randomUUID()}@example.com`;

/** `api('PUT /bag/lines/abc', { quantity: 1 })` gives the answer's body, and throws on a refusal. */
export function apiAs(token?: string) {
  return async (route: string, body?: unknown, headers = {}) => {
    const [method, path] = route.split(' ');
    const response = await fetch(`${process.env.E2E_URL}/api/v1${path}`, {
      method,
      body: JSON.stringify(body),
      headers: {
        'x-client': 'app',
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${route} answered ${response.status}: ${text}`);
    return text ? JSON.parse(text) : undefined;
  };
}

async function eventually(what: string, find) {
  for (let tries = 0; tries < 300; tries += 1) {
    const found = await find();
    if (found) return found;
    await sleep(50);
  }
  throw new Error(`Gave up waiting for ${what}.`);
}

const outbox = async () =>
  (await readdir(dataFile('outbox')).catch(() => [])).filter(name => name.endsWith('.eml'));

const alreadyRead = new Set();

/** Waits for a mail to `email` that matches and that this process has not been given before. */
export function readMail(email: string, pattern = /./) {
  return eventually(`a mail to ${email} that matches ${pattern}`, async () => {
    for (const name of await outbox()) {
      if (alreadyRead.has(name)) continue;
      const raw = await readFile(dataFile('outbox', name), 'utf8');
      const mail = raw.includes(email) && (await simpleParser(raw));
      if (!mail || mail.to.value[0].address !== email || !pattern.test(mail.text)) continue;
      alreadyRead.add(name);
      return mail;
    }
  });
}

export async function readSignInCode(email: string) {
  const code = /(?<![\w-])\d{6}(?![\w-])/;
  return (await readMail(email, code)).text.match(code)[0];
}

async function sessionOf(token: string) {
  const api = apiAs(token);
  return { token, api, ...(await api('GET /me')) };
}

/** Each of these three gives `{ token, api, region, member }`. */
export async function newGuest(region = 'GB') {
  return sessionOf((await apiAs()('POST /auth/guest', { region })).token);
}

export async function newMember({ email = newEmail(), region = 'GB' } = {}) {
  const api = apiAs();
  for (const name of await outbox()) {
    const raw = await readFile(dataFile('outbox', name), 'utf8');
    if (raw.includes(email)) alreadyRead.add(name);
  }
  await api('POST /auth/code', { email });
  const code = await readSignInCode(email);
  return sessionOf((await api('POST /auth/sign-in', { email, code, region })).token);
}

/** An address gets few codes, so all tests share one session a role. Do not sign it out. */
export async function demoStaff(role: string) {
  const file = dataFile(`test-session-${role}`);
  const isFirst = await writeFile(file, '', { flag: 'wx' }).then(
    () => true,
    () => false,
  );
  if (isFirst) {
    await newMember({ email: `${role}@example.com` }).then(
      ({ token }) => writeFile(file, token),
      error => rm(file).then(() => Promise.reject(error)),
    );
  }
  return sessionOf(await eventually(`the ${role} to sign in`, () => readFile(file, 'utf8')));
}
