import { sportTagOf, type FieldsOf } from '@shop/contract';
import { sql } from 'kysely';
import { cancelEvent } from '../cancel-event';
import {
  refuseValue,
  requireInRegion,
  requirePictures,
  stateBetween,
  type Editable,
} from '../editable';
import { writeRow } from '../records';

const registered = `(select count(*) from registrations where "eventId" = r.id and status = 'active')`;

export const stories: Editable<FieldsOf<'stories'>> = {
  table: 'stories',
  row: {
    title: 'r.title',
    tags: 'array[r.kind]',
    imagePath: 'r."mediaPaths"[1]',
    state: `case when r.status = 'draft' then 'draft' else ${stateBetween('r."publishedAt"')} end`,
    startsAt: 'r."publishedAt"',
  },
  order: 'r."publishedAt" desc',
  async check({ mediaPaths, interestIds, productIds }, edit) {
    requirePictures(edit, 'mediaPaths', mediaPaths);
    await requireInRegion(edit, 'interests', 'interestIds', interestIds);
    await requireInRegion(edit, 'products', 'productIds', productIds);
  },
};

export const events: Editable<FieldsOf<'events'>> = {
  table: 'events',
  row: {
    title: 'r.title',
    detail: `r.city || ' · ' || ${registered} || '/' || r.capacity`,
    imagePath: 'r."imagePath"',
    state: stateBetween('r."startsAt"', 'r."endsAt"'),
    startsAt: 'r."startsAt"',
  },
  order: 'r."startsAt" desc',
  async check({ imagePath, capacity }, edit) {
    requirePictures(edit, 'imagePath', [imagePath]);
    if (!edit.before) return;
    const { rows } = await sql<{ count: number }>`
      select ${sql.raw(registered)} as count from events r where id = ${edit.before.id}`.execute(
      edit.db,
    );
    const count = rows[0]?.count ?? 0;
    if (capacity < count) refuseValue('capacity', 'belowRegistered', { least: count });
  },
  remove: cancelEvent,
};

export const interests: Editable<FieldsOf<'interests'>> = {
  table: 'interests',
  row: { title: 'r.name', tags: 'array[r.kind]' },
  order: 'r.name',
  write: (fields, edit) =>
    writeRow(interests, { ...fields, sportTag: sportTagOf(fields.sportTag ?? '') || null }, edit),
  async remove({ db, region }, id) {
    await db.deleteFrom('interests').where('id', '=', id).execute();
    for (const table of ['stories', 'products']) {
      await sql`
        update ${sql.table(table)} set "interestIds" = array_remove("interestIds", ${id}), version = version + 1
        where region = ${region} and ${id} = any("interestIds")`.execute(db);
    }
  },
};
