import { z } from 'zod';
import {
  isRemovable,
  KEPT_BY,
  RECORD_KINDS,
  type RecordKind,
  type RemovableKind,
} from '../rules/editable';
import type { StaffRole } from '../rules/roles';
import { idParams, pageOf } from '../schemas/common';
import { interestFieldsSchema } from '../schemas/interest';
import { collectionInputSchema, dropInputSchema } from '../schemas/product-input';
import { regionSchema } from '../schemas/shop';
import {
  colourNameFieldsSchema,
  promotionFieldsSchema,
  staffEventSchema,
  staffListQuery,
  staffProductSchema,
  staffRewardSchema,
  staffRowSchema,
  storeFieldsSchema,
  teamFieldsSchema,
} from '../schemas/staff';
import { storyFieldsSchema } from '../schemas/story';
import type { RouteTable } from './route-spec';

export const RECORD_FIELDS = {
  products: staffProductSchema,
  collections: collectionInputSchema,
  drops: dropInputSchema,
  promotions: promotionFieldsSchema,
  rewards: staffRewardSchema,
  colours: colourNameFieldsSchema,
  stories: storyFieldsSchema,
  events: staffEventSchema,
  interests: interestFieldsSchema,
  team: teamFieldsSchema,
  stores: storeFieldsSchema,
  regions: regionSchema,
} satisfies Record<RecordKind, z.ZodObject>;

export type FieldsOf<Kind extends RecordKind> = z.output<(typeof RECORD_FIELDS)[Kind]>;

/** Lists that another role's forms pick from. */
const ALSO_LISTED_BY: Partial<Record<RecordKind, StaffRole>> = {
  products: 'editor',
  interests: 'merchandiser',
  stores: 'merchandiser',
};

const rowPage = pageOf(staffRowSchema);
const version = z.int().min(1).max(2_000_000_000);

function routesOf(kind: RecordKind): RouteTable {
  const access: StaffRole[] = [KEPT_BY[kind]];
  const fields: z.ZodObject = RECORD_FIELDS[kind];
  const saved = z.object({ ...fields.shape, id: z.string(), version });
  const all = `/staff/${kind}`;
  const one = `${all}/:id`;
  return {
    [`GET ${all}`]: {
      summary: `List or search the ${kind}`,
      access: access.concat(ALSO_LISTED_BY[kind] ?? []),
      query: staffListQuery,
      response: rowPage,
    },
    [`GET ${one}`]: {
      summary: `Read one of the ${kind}`,
      access,
      params: idParams,
      response: saved,
    },
    [`POST ${all}`]: {
      summary: `Add to the ${kind}`,
      access,
      body: fields,
      response: saved,
      status: 201,
    },
    [`PUT ${one}`]: {
      summary: `Change one of the ${kind}, unless \`version\` is out of date`,
      access,
      params: idParams,
      body: fields.safeExtend({ version }),
      response: saved,
    },
    ...(isRemovable(kind) && {
      [`DELETE ${one}`]: { summary: `Remove one of the ${kind}`, access, params: idParams },
    }),
  };
}

export type SavedRecord = Record<string, unknown> & { id: string; version: number };

type Fields = z.ZodType<Record<string, unknown>, Record<string, unknown>>;
type Spec<Parts> = { summary: string; access: readonly StaffRole[] } & Parts;
type OfOne = { params: typeof idParams };
type Saved = { response: z.ZodType<SavedRecord> };

/** Typed alike for every kind, so that one handler and one form serve them all. */
type RecordRoutes = Record<
  `GET /staff/${RecordKind}`,
  Spec<{ query: typeof staffListQuery; response: typeof rowPage }>
> &
  Record<`GET /staff/${RecordKind}/:id`, Spec<OfOne & Saved>> &
  Record<`POST /staff/${RecordKind}`, Spec<{ body: Fields } & Saved>> &
  Record<`PUT /staff/${RecordKind}/:id`, Spec<OfOne & { body: Fields } & Saved>> &
  Record<`DELETE /staff/${RemovableKind}/:id`, Spec<OfOne>>;

export const staffRoutes = {
  ...(Object.assign({}, ...RECORD_KINDS.map(routesOf)) as RecordRoutes),
  'POST /media': {
    summary: 'Upload one picture as multipart form data',
    access: ['merchandiser', 'editor'],
    response: z.object({ path: z.string() }),
    status: 201,
  },
} as const satisfies RouteTable;
