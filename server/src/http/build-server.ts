import { API_PREFIX } from '@shop/contract';
import Fastify, { type FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { registerMediaRoutes } from '../media/media-routes';
import type { Shop } from '../shop';
import { apiRoutes } from './api-routes';
import { sendProblem } from './problems';
import { routeRegistrar } from './route';
import { registerWebApp } from './web-app';

export function buildServer(shop: Shop, { webDir }: { webDir?: string } = {}): FastifyInstance {
  const app = Fastify({ loggerInstance: shop.log, frameworkErrors: sendProblem });
  app.setValidatorCompiler(validatorCompiler);
  // Handlers are typed by the contract and the tests check every answer against it.
  app.setSerializerCompiler(() => data => JSON.stringify(data));
  app.setErrorHandler(sendProblem);

  registerMediaRoutes(app, shop.media);
  void app.register(
    async api => {
      const route = routeRegistrar(api, shop);
      for (const register of apiRoutes) register(route, shop);
    },
    { prefix: API_PREFIX },
  );
  void app.register(pages => registerWebApp(pages, webDir));
  return app;
}
