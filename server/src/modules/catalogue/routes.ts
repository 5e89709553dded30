import { JsonBytes, type Route } from '../../http/route';
import type { Shop } from '../../shop';
import { listCollections, readCollection } from './collections';
import { readRange, relatedTo, suggest } from './discovery';
import { listProducts } from './listing';
import { readProductPage, refuseUnknownProduct } from './product-page';

export function catalogueRoutes(route: Route, shop: Shop): void {
  const { catalogue, clock } = shop;

  route(
    'GET /products',
    async ({ query }) =>
      new JsonBytes(listProducts(await catalogue.of(query.region), query, clock.now())),
  );

  route('GET /products/:id', ({ params, query }) => readProductPage(shop, params.id, query.region));

  route('GET /products/:id/related', async ({ params: { id } }) => {
    const { index, slot } = (await catalogue.find(id)) ?? refuseUnknownProduct();
    return relatedTo(index, id, slot, clock.now());
  });

  route('GET /suggestions', async ({ query }) =>
    suggest(await catalogue.of(query.region), query, clock.now()),
  );

  route('GET /ranges/:gender', async ({ params, query }) =>
    readRange(await catalogue.of(query.region), params.gender, clock.now()),
  );

  route('GET /collections', async ({ query }) =>
    listCollections(await catalogue.of(query.region), clock.now()),
  );

  route('GET /collections/:id', async ({ params, query }) =>
    readCollection(await catalogue.of(query.region), params.id, clock.now()),
  );
}
