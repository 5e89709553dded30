import { resolve } from 'node:path';
import pickBy from 'lodash/pickBy.js';
import { z } from 'zod';
import { OperatorError } from './operator-error';

export interface OidcProvider {
  id: string;
  label: string;
  issuer: string;
  clientId: string;
  clientSecret?: string;
}

export interface Settings {
  port: number;
  host: string;
  dataDir: string;
  databaseUrl?: string;
  databasePoolSize: number;
  /** Per IP address. 0 lifts every per-address limit. */
  rateLimitPerMinute: number;
  /** Without a trailing slash. */
  publicUrl?: string;
  smtpUrl?: string;
  mailFrom?: string;
  /** The absolute path of the operator's gateway module. */
  paymentGateway?: string;
  /** How long any one call to the gateway is waited for. */
  paymentTimeoutMs: number;
  oidcProviders: OidcProvider[];
  /** The proxies whose forwarded headers are believed. */
  trustProxy: string[];
  logLevel?: string;
}

const wholeNumber = (min: number, max: number) => {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number({ error }).int({ error }).min(min, { error }).max(max, { error });
};

const address = (protocol: RegExp, example: string) =>
  z.url({ protocol, error: `must be an address such as ${example}` });

const json = z.string().transform((text, context): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue('must be JSON');
    return z.NEVER;
  }
});

const oidcProvider = z.strictObject({
  id: z.string().regex(/^[a-z0-9-]{1,32}$/, 'must be lower-case letters, digits or dashes'),
  label: z.string().min(1).max(40),
  issuer: address(/^https?$/, 'https://accounts.example.com'),
  clientId: z.string().min(1),
  clientSecret: z.string().min(1).optional(),
});

const proxy = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'linklocal', 'uniquelocal'])],
  { error: 'must be an IP address, a CIDR range, loopback, linklocal or uniquelocal' },
);

const environment = z.object({
  PORT: wholeNumber(0, 65_535).default(4000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must be an address such as postgres://user:password@host/shop')
    .optional(),
  DATABASE_POOL_SIZE: wholeNumber(2, 200).default(10),
  RATE_LIMIT_PER_MINUTE: wholeNumber(0, 10_000_000).default(6000),
  PUBLIC_URL: address(/^https?$/, 'https://shop.example.com')
    .regex(/^https?:\/\/[^/?#]+\/?$/, 'must have no path')
    .optional(),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example.com').optional(),
  MAIL_FROM: z
    .string()
    .regex(/^.+@.+$/, 'must hold an email address')
    .optional(),
  PAYMENT_GATEWAY: z.string().optional(),
  PAYMENT_TIMEOUT_MS: wholeNumber(10, 60_000).default(10_000),
  OIDC_PROVIDERS: json.pipe(z.array(oidcProvider)).default([]),
  TRUST_PROXY: z
    .string()
    .transform(list => list.split(/\s*,\s*/))
    .pipe(z.array(proxy))
    .default([]),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).optional(),
});

/** An empty variable counts as unset. Errors name the variable and never repeat its value. */
export function readSettings(env: Record<string, string | undefined>): Settings {
  const { data, error } = environment.safeParse(pickBy(env, value => value?.trim()));
  if (error) {
    const faults = error.issues.map(({ path, message }) => `  ${path.join('.')}: ${message}`);
    throw new OperatorError(['These settings are not valid:', ...faults].join('\n'));
  }
  return {
    port: data.PORT,
    host: data.HOST,
    dataDir: resolve(data.DATA_DIR),
    databaseUrl: data.DATABASE_URL,
    databasePoolSize: data.DATABASE_POOL_SIZE,
    rateLimitPerMinute: data.RATE_LIMIT_PER_MINUTE,
    publicUrl: data.PUBLIC_URL?.replace(/\/$/, ''),
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    paymentGateway: data.PAYMENT_GATEWAY && resolve(data.PAYMENT_GATEWAY),
    paymentTimeoutMs: data.PAYMENT_TIMEOUT_MS,
    oidcProviders: data.OIDC_PROVIDERS,
    trustProxy: data.TRUST_PROXY,
    logLevel: data.LOG_LEVEL,
  };
}

/** Where links in mail and from the gateway lead. A caller's `Host` header never decides it. */
export function publicOrigin({ publicUrl, host, port }: Settings): string {
  const isWildcardOrIpv6 = host === '0.0.0.0' || host.includes(':');
  return publicUrl ?? `http://${isWildcardOrIpv6 ? 'localhost' : host}:${port}`;
}
