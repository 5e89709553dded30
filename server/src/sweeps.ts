import { setTimeout as sleep } from 'node:timers/promises';
import { sendDueMail } from './mail/send-mail';
import { cancelUncollected } from './flows/after-order/cancel-order';
import { releaseExchangeHolds } from './flows/after-order/request-return';
import { checkPayments } from './flows/orders/check-payments';
import { forgetErasedAddresses } from './modules/orders/ownership';
import { sendDueRefunds } from './payments/refunds';
import { clearExpiredAccess } from './modules/accounts/clean-up';
import type { Shop } from './shop';

/** Timed work. Every process runs every sweep, so each must be safe beside a copy of itself. */
export interface Sweep {
  name: string;
  everyMs: number;
  run(shop: Shop): Promise<unknown>;
}

export const sweeps: Sweep[] = [
  { name: 'regions', everyMs: 500, run: shop => shop.regions.refresh() },
  { name: 'catalogue', everyMs: 250, run: shop => shop.catalogue.refresh() },
  { name: 'expired access', everyMs: 60_000, run: clearExpiredAccess },
  { name: 'payments', everyMs: 1000, run: checkPayments },
  { name: 'uncollected pickups', everyMs: 30_000, run: cancelUncollected },
  { name: 'exchange holds', everyMs: 30_000, run: releaseExchangeHolds },
  { name: 'refunds', everyMs: 1000, run: sendDueRefunds },
  { name: 'erased addresses', everyMs: 10_000, run: shop => forgetErasedAddresses(shop.db) },
  { name: 'urgent mail', everyMs: 2000, run: shop => sendDueMail(shop, { urgent: true }) },
  { name: 'mail', everyMs: 500, run: shop => sendDueMail(shop, { urgent: false }) },
];

async function repeat(shop: Shop, sweep: Sweep, signal: AbortSignal): Promise<void> {
  while (!signal.aborted) {
    await sweep.run(shop).catch((err: unknown) => {
      shop.log.error({ err, sweep: sweep.name }, 'sweep failed');
    });
    await sleep(sweep.everyMs, undefined, { signal }).catch(() => undefined);
  }
}

/** Returns a function that stops the sweeps and waits for those under way. */
export function startSweeps(shop: Shop, chosen = sweeps): () => Promise<void> {
  const running = chosen.map(sweep => {
    const controller = new AbortController();
    return { controller, stopped: repeat(shop, sweep, controller.signal) };
  });
  return async () => {
    for (const { controller } of running) controller.abort();
    await Promise.all(running.map(({ stopped }) => stopped));
  };
}
