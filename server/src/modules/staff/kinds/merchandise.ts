import { slugOf, type FieldsOf } from '@shop/contract';
import { sql } from 'kysely';
import uniq from 'lodash/uniq.js';
import { saveDrop } from '../../catalogue/save-drop';
import { lockCatalogue } from '../../catalogue/save-products';
import {
  refuseValue,
  requireInRegion,
  requirePictures,
  stateBetween,
  type Editable,
} from '../editable';
import { writeRow } from '../records';
import { firstPictureOf, refreshCatalogue } from './products';

const dropEnd = 'least(r."endsAt", (select "endsAt" from collections where id = r."collectionId"))';

export const collections: Editable<FieldsOf<'collections'>> = {
  table: 'collections',
  row: {
    title: 'r.title',
    detail: 'r.season',
    imagePath: 'r."heroPath"',
    state: stateBetween('r."startsAt"', 'r."endsAt"'),
    startsAt: 'r."startsAt"',
  },
  order: 'r."startsAt" desc',
  unique: 'slug',
  async check({ heroPath, productIds }, edit) {
    requirePictures(edit, 'heroPath', [heroPath]);
    await requireInRegion(edit, 'products', 'productIds', productIds);
  },
  write: (fields, edit) =>
    writeRow(collections, { ...fields, productIds: uniq(fields.productIds) }, edit),
  async remove({ db }, id) {
    // Its drops keep the end that it gave them, or an ended one would open again.
    await sql`
      update drops r set "endsAt" = ${sql.raw(dropEnd)}, version = version + 1
      where "collectionId" = ${id}`.execute(db);
    await db.deleteFrom('collections').where('id', '=', id).execute();
  },
  refresh: refreshCatalogue,
};

export const drops: Editable<FieldsOf<'drops'>> = {
  table: 'drops',
  scope: '(select region from products where id = r."productId") = desk.region',
  row: {
    title: '(select title from products where id = r."productId")',
    tags: 'array[r.access]',
    imagePath: firstPictureOf('r."productId"'),
    state: stateBetween('r."startsAt"', dropEnd),
    startsAt: 'r."startsAt"',
  },
  order: 'r."startsAt" desc',
  lock: ({ db, region }) => lockCatalogue(db, region),
  async check({ productId, collectionId }, edit) {
    if (edit.before && edit.before.productId !== productId) refuseValue('productId', 'fixed');
    await requireInRegion(edit, 'products', 'productId', [productId]);
    await requireInRegion(edit, 'collections', 'collectionId', [collectionId]);
    const existing = await edit.db
      .selectFrom('drops')
      .select('id')
      .where('productId', '=', productId)
      .executeTakeFirst();
    if (existing && !edit.before) refuseValue('productId', 'taken');
  },
  write: (fields, { db, region }) => saveDrop(db, region, fields),
  refresh: refreshCatalogue,
};

export const promotions: Editable<FieldsOf<'promotions'>> = {
  table: 'promotions',
  row: {
    title: 'r.code',
    detail: `'−' || r."percentOff" || '% · ' || r.uses || coalesce('/' || r."totalLimit", '×')`,
    state: stateBetween('r."validFrom"', 'r."validTo"'),
    startsAt: 'r."validFrom"',
  },
  order: 'r."validFrom" desc',
  unique: 'code',
};

export const rewards: Editable<FieldsOf<'rewards'>> = {
  table: 'rewards',
  row: { title: 'r.title', tags: 'array[r.kind]', amountMinor: 'r."valueMinor"' },
  order: 'r."costPoints"',
};

export const colours: Editable<FieldsOf<'colours'>> = {
  table: 'colourNames',
  row: { title: 'r.name', tags: 'array[r.family]' },
  order: 'r.name',
  unique: 'name',
  write: (fields, edit) => writeRow(colours, { ...fields, name: slugOf(fields.name) }, edit),
  refresh: refreshCatalogue,
};
