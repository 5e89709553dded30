import multipart from '@fastify/multipart';
import { API_PREFIX } from '@shop/contract';
import Fastify, { LogController, type FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { registerPaymentRoutes } from '../flows/orders/payment-routes';
import { registerMediaRoutes } from '../media/media-routes';
import { tokenOrigins } from '../payments/payment-methods';
import type { Shop } from '../shop';
import { describeApi, registerApiDocs } from './api-docs';
import { apiRoutes } from './api-routes';
import { compressLargeAnswers } from './compression';
import { limitNesting, limitRate, MOST_BODY_BYTES } from './limits';
import { sendProblem } from './problems';
import { logRequests, nextRequestId } from './request-log';
import { routeRegistrar } from './route';
import { secureData, securePages } from './security-headers';
import { registerWebApp } from './web-app';

const SLOWEST_REQUEST_MS = 120_000;

async function registerApi(api: FastifyInstance, shop: Shop): Promise<void> {
  secureData(api);
  compressLargeAnswers(api);
  await limitRate(api, shop.settings.rateLimitPerMinute);
  await api.register(multipart);
  const route = routeRegistrar(api, shop);
  for (const register of apiRoutes) register(route, shop);
}

async function registerPages(pages: FastifyInstance, shop: Shop, webDir?: string): Promise<void> {
  await securePages(pages, {
    https: Boolean(shop.settings.publicUrl?.startsWith('https:')),
    tokenOrigins: tokenOrigins(shop),
  });
  await pages.register(registerApiDocs);
  await pages.register(scope => registerWebApp(scope, webDir));
}

export function buildServer(shop: Shop, { webDir }: { webDir?: string } = {}): FastifyInstance {
  const { trustProxy } = shop.settings;
  const app = Fastify({
    loggerInstance: shop.log,
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: nextRequestId,
    frameworkErrors: sendProblem,
    bodyLimit: MOST_BODY_BYTES,
    requestTimeout: SLOWEST_REQUEST_MS,
    trustProxy: trustProxy.length > 0 && trustProxy,
    // A request that arrives on an open connection during shutdown is still answered.
    return503OnClosing: false,
  });
  app.setValidatorCompiler(validatorCompiler);
  // Handlers are typed by the contract and the tests check every answer against it.
  app.setSerializerCompiler(() => data => JSON.stringify(data));
  app.setErrorHandler(sendProblem);
  limitNesting(app);
  logRequests(app);
  describeApi(app, shop.identity.name);

  void app.register(api => registerApi(api, shop), { prefix: API_PREFIX });
  void app.register(async pictures => {
    secureData(pictures);
    registerMediaRoutes(pictures, shop.media);
  });
  void app.register(payments => {
    secureData(payments);
    return registerPaymentRoutes(payments, shop);
  });
  void app.register(pages => registerPages(pages, shop, webDir));
  return app;
}
