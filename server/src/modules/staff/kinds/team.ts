import type { FieldsOf, Role } from '@shop/contract';
import { sql } from 'kysely';
import uniq from 'lodash/uniq.js';
import { refuse } from '../../../refusal';
import { createMember } from '../../accounts/members';
import { refuseValue, requireInRegion, type Desk, type Editable } from '../editable';

interface Appointment {
  roles: Role[];
  staffRegion: string | null;
  storeId: string | null;
}

const ADMINS = sql`select from members where "staffRegion" is not null and 'admin' = any(roles)`;

async function appoint(
  { db }: Desk,
  id: string,
  { roles, staffRegion, storeId }: Appointment,
): Promise<void> {
  await db
    .updateTable('members')
    .set(row => ({
      roles: uniq<Role>(['member', ...roles]),
      staffRegion,
      storeId,
      version: row('version', '+', 1),
    }))
    .where('id', '=', id)
    .execute();
  const { rows } = await ADMINS.execute(db);
  if (rows.length === 0) refuse('last_admin', 'Make someone else an admin first.');
}

/** The members who hold a role. Every admin sees them all, so that a new region can be staffed. */
export const team: Editable<FieldsOf<'team'>> = {
  table: 'members',
  scope: 'r."staffRegion" is not null',
  row: {
    title: 'r.email',
    detail: `concat_ws(' · ', r."staffRegion", (select name from stores where id = r."storeId"))`,
    tags: `array_remove(r.roles, 'member')`,
  },
  alsoSearched: 'r."displayName"',
  order: 'r.email',
  unique: 'email',
  // Of two admins who step down at once, the second then finds that the first has gone.
  lock: ({ db }) => sql`${ADMINS} order by id for no key update`.execute(db),

  async read({ db }, id) {
    const member = await db
      .selectFrom('members')
      .selectAll()
      .where('id', '=', id)
      .where('staffRegion', 'is not', null)
      .executeTakeFirst();
    return member && { ...member, roles: member.roles.filter(role => role !== 'member') };
  },

  async check({ email, staffRegion, storeId }, edit) {
    if (edit.before && edit.before.email !== email) refuseValue('email', 'fixed');
    const region = edit.shop.regions.get(staffRegion).code;
    await requireInRegion({ ...edit, region }, 'stores', 'storeId', [storeId]);
  },

  async write({ email, ...appointment }, edit) {
    const { db, shop, before } = edit;
    const member = await db
      .selectFrom('members')
      .select(['id', 'staffRegion'])
      .where('email', '=', email)
      .forNoKeyUpdate()
      .executeTakeFirst();
    if (!before && member?.staffRegion) refuseValue('email', 'taken');
    const id =
      member?.id ??
      (await createMember(db, { email, region: appointment.staffRegion }, shop.clock.now()));
    await appoint(edit, id, appointment);
    return id;
  },

  remove: (desk, id) => appoint(desk, id, { roles: [], staffRegion: null, storeId: null }),
};
