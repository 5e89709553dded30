import { MOST_ADDRESSES, type Address } from '@shop/contract';
import type { Db } from '../../db/database';
import type { Route } from '../../http/route';
import { refuse } from '../../refusal';
import type { Shop } from '../../shop';
import { changeAddress, listAddresses, removeAddress, saveAddress } from './address-book';

export function addressRoutes(route: Route, shop: Shop): void {
  const atomically = <T>(work: (trx: Db) => Promise<T>): Promise<T> =>
    shop.db.transaction().execute(work);

  function checkServed({ country }: Address): void {
    if (shop.regions.all().some(({ countries }) => countries.includes(country))) return;
    const message = `This shop does not deliver to ${country}`;
    refuse('invalid_request', `${message}.`, { fields: [{ path: 'country', message }] });
  }

  route('GET /me/addresses', async ({ caller }) => ({
    items: await listAddresses(shop.db, caller.member.id),
  }));

  route('POST /me/addresses', async ({ caller, body }) => {
    checkServed(body);
    const saved = await atomically(trx => saveAddress(trx, caller.member.id, body));
    return saved ?? refuse('too_many_addresses', `You can keep ${MOST_ADDRESSES} addresses.`);
  });

  route('PUT /me/addresses/:id', ({ caller, params, body }) => {
    checkServed(body);
    return atomically(trx => changeAddress(trx, caller.member.id, params.id, body));
  });

  route('DELETE /me/addresses/:id', ({ caller, params }) =>
    atomically(trx => removeAddress(trx, caller.member.id, params.id)),
  );
}
