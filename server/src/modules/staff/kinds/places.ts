import { isPayLater, type FieldsOf } from '@shop/contract';
import { sql } from 'kysely';
import type { Shop } from '../../../shop';
import { isCountry, isCurrency, isTimeZone } from '../../regions/known-codes';
import { refuseValue, type Desk, type Editable } from '../editable';

async function refresh(shop: Shop): Promise<void> {
  await shop.regions.refresh();
  await shop.catalogue.refresh();
}

export const stores: Editable<FieldsOf<'stores'>> = {
  table: 'stores',
  row: { title: 'r.name', detail: 'r.city', state: `case when not r.open then 'closed' end` },
  order: 'r.name',
  refresh,
};

async function holdsAmounts({ db }: Desk, code: string): Promise<boolean> {
  const checks = ['products', 'orders', 'rewards', 'promotions'].map(
    table => sql`exists (select from ${sql.table(table)} where region = ${code})`,
  );
  const { rows } = await sql`select where ${sql.join(checks, sql` or `)}`.execute(db);
  return rows.length > 0;
}

/** Every admin sees every region: a new one has no staff of its own yet. */
export const regions: Editable<FieldsOf<'regions'>> = {
  table: 'regions',
  key: 'code',
  scope: 'true',
  row: { title: 'r.name', detail: `concat_ws(' · ', r.code, r.currency, r."timeZone")` },
  order: 'r.name',
  unique: 'code',
  async check(region, edit) {
    const { before, shop } = edit;
    if (before && before.code !== region.code) refuseValue('code', 'fixed');
    if (!region.countries.every(isCountry)) refuseValue('countries', 'unknownCountry');
    if (!isCurrency(region.currency)) refuseValue('currency', 'unknownCurrency');
    if (!isTimeZone(region.timeZone)) refuseValue('timeZone', 'unknownZone');
    const offered = shop.gateway?.methods(region).map(({ id }) => id) ?? [];
    const known = [...offered, ...(before?.paymentMethods ?? [])];
    if (!region.paymentMethods.every(id => isPayLater(id) || known.includes(id))) {
      refuseValue('paymentMethods', 'unknownMethod');
    }
    if (before && before.currency !== region.currency && (await holdsAmounts(edit, before.code))) {
      refuseValue('currency', 'currencyInUse');
    }
  },
  refresh,
};
