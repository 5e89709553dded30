import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { API_PREFIX, type Problem } from '@shop/contract';
import range from 'lodash/range.js';
import { systemClock } from '../../server/src/clock';
import { openDatabase } from '../../server/src/db/database';
import { unlessMissing } from '../../server/src/files';
import { createLogger } from '../../server/src/logger';
import { readSettings } from '../../server/src/settings';
import { openShop, type Shop } from '../../server/src/shop';
import {
  runCommand,
  scratchFolder,
  ShopProcess,
  type Environment,
} from '../../server/src/testing/shop-process';
import { addGoods } from '../../server/src/testing/test-goods';
import { until, type Trial } from './drill';
import { startCluster, type Cluster } from './postgres-cluster';

export const OPENING_STOCK = 90_000;

export interface Call {
  token?: string;
  body?: unknown;
  headers?: Record<string, string>;
}

export interface Answer<T> {
  /** 0 when nobody answered. */
  status: number;
  body: T & Partial<Omit<Problem, 'status'>>;
}

/** A shop as an operator has it: a data folder, perhaps PostgreSQL, and the real command. */
export class Site {
  server?: ShopProcess;
  address = '';
  /** What buyers choose from. */
  variantIds: string[] = [];

  private constructor(
    readonly folder: string,
    readonly env: Environment & { DATA_DIR: string },
    readonly cluster?: Cluster,
  ) {}

  /** `disk` is where the shop's data goes, when not in the usual scratch place. */
  static async prepare(trial: Trial, env: Environment = {}, disk?: string): Promise<Site> {
    const folder = await scratchFolder();
    trial.defer(folder.remove);
    const cluster = trial.engine === 'postgres' ? await startCluster(trial, disk) : undefined;
    const DATA_DIR = join(disk ?? folder.path, 'data');
    const settings = { DATA_DIR, DATABASE_URL: cluster?.url ?? '', RATE_LIMIT_PER_MINUTE: '0' };
    const site = new Site(folder.path, { ...settings, ...env }, cluster);
    trial.defer(() => site.server?.stop('SIGKILL'));
    return site;
  }

  /** A demo shop that is being served, with a few goods that will not sell out. */
  static async open(trial: Trial, env?: Environment, disk?: string): Promise<Site> {
    const site = await Site.prepare(trial, env, disk);
    await site.start(['demo', '--empty']);
    await site.stop();
    await site.addGoods();
    await site.start();
    return site;
  }

  /** Few variants, so that buyers meet on the same stock rows, at prices that round awkwardly. */
  addGoods(): Promise<void> {
    const terms = { sizes: ['S', 'M', 'L'], stock: { warehouse: OPENING_STOCK } };
    return this.inspect(async shop => {
      for (const n of range(6)) {
        const goods = await addGoods({ shop }, { ...terms, priceMinor: 999 + n * 1713 });
        this.variantIds.push(...goods.variantIds);
      }
    });
  }

  /** The same shop, for another server process to run on. */
  twin(trial: Trial): Site {
    const twin = new Site(this.folder, this.env, this.cluster);
    twin.variantIds = this.variantIds;
    trial.defer(() => twin.server?.stop('SIGKILL'));
    return twin;
  }

  async start(args = ['serve'], program?: string[]): Promise<void> {
    this.server = new ShopProcess(args, this.env, program);
    this.address = await this.server.address();
  }

  async stop(): Promise<void> {
    const ended = await this.server?.stop();
    assert.equal(ended?.status, 0, `The server did not stop cleanly:\n${ended?.stderr}`);
  }

  /** Opens the shop in this process. An embedded one must be stopped first. */
  async inspect<T>(look: (shop: Shop) => Promise<T>, clock = systemClock): Promise<T> {
    const settings = readSettings(this.env);
    const database = await openDatabase({ url: settings.databaseUrl, dataDir: settings.dataDir });
    const log = createLogger('error', process.stderr);
    return openShop({ database, settings, clock, log }).then(look).finally(database.close);
  }

  async command(...args: string[]): Promise<void> {
    const { status, stderr } = await runCommand(args, this.env);
    assert.equal(status, 0, `${args[0]} failed:\n${stderr}`);
  }

  async call<T>(route: string, { token, body, headers }: Call = {}): Promise<Answer<T>> {
    const [method, path] = route.split(' ');
    try {
      const answer = await fetch(`${this.address}${API_PREFIX}${path}`, {
        method,
        headers: {
          'content-type': 'application/json',
          authorization: `Bearer ${token}`,
          ...headers,
        },
        body: JSON.stringify(body),
      });
      return { status: answer.status, body: JSON.parse((await answer.text()) || '{}') };
    } catch {
      return { status: 0, body: {} as Answer<T>['body'] };
    }
  }

  async ok<T>(route: string, call?: Call): Promise<T> {
    const { status, body } = await this.call<T>(route, call);
    assert(status >= 200 && status < 300, `${route} answered ${status}: ${JSON.stringify(body)}`);
    return body;
  }

  /** Returns a member's token, by way of the code in the demo's outbox. */
  async signIn(email: string): Promise<string> {
    await this.ok('POST /auth/code', { body: { email } });
    const body = { email, code: await this.codeMailedTo(email), region: 'GB' };
    return (await this.ok<{ token: string }>('POST /auth/sign-in', { body })).token;
  }

  codeMailedTo(email: string): Promise<string> {
    const outbox = join(this.env.DATA_DIR, 'outbox');
    return until('the sign-in code arrives', async () => {
      const names = (await readdir(outbox).catch(unlessMissing)) ?? [];
      for (const name of names.filter(name => name.endsWith('.eml'))) {
        const mail = await readFile(join(outbox, name), 'utf8');
        if (mail.includes(`To: ${email}`)) return signInCodeIn(mail);
      }
      return undefined;
    });
  }
}

export function signInCodeIn(mail: string): string | undefined {
  return /(?<=\s)\d{6}(?=\s)/.exec(mail)?.[0];
}
