import type { FastifyInstance } from 'fastify';
import { NOTICE_PATH } from '../../payments/gateway';
import { TEST_GATEWAY_PATH, TestGateway } from '../../payments/test-gateway/test-gateway';
import { registerTestGatewaySite } from '../../payments/test-gateway/test-gateway-site';
import type { Shop } from '../../shop';
import { receiveNotice } from './settle-payment';

/** What lies outside the API: the gateway's way in, and the test gateway's own site. */
export async function registerPaymentRoutes(scope: FastifyInstance, shop: Shop): Promise<void> {
  const { gateway } = shop;
  if (!gateway) return;

  await scope.register(async notices => {
    // A signature covers the bytes as they were sent.
    notices.removeAllContentTypeParsers();
    notices.addContentTypeParser('*', { parseAs: 'buffer' }, (_, body, done) => done(null, body));
    notices.post<{ Body?: Buffer }>(NOTICE_PATH, async ({ body, headers }) => {
      await receiveNotice(shop, { body: body ?? Buffer.alloc(0), headers });
      return { received: true };
    });
  });

  if (!(gateway instanceof TestGateway)) return;
  await scope.register(
    async site =>
      registerTestGatewaySite(site, shop, gateway, notice => receiveNotice(shop, notice)),
    { prefix: TEST_GATEWAY_PATH },
  );
}
