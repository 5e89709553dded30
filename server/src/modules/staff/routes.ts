import {
  isRemovable,
  RECORD_FIELDS,
  RECORD_KINDS,
  type FieldsOf,
  type RecordKind,
  type SavedRecord,
} from '@shop/contract';
import pick from 'lodash/pick.js';
import type { Caller } from '../../http/guards';
import type { Route } from '../../http/route';
import type { Shop } from '../../shop';
import type { Desk, Editable } from './editable';
import { events, interests, stories } from './kinds/content';
import { collections, colours, drops, promotions, rewards } from './kinds/merchandise';
import { regions, stores } from './kinds/places';
import { products } from './kinds/products';
import { team } from './kinds/team';
import { listRecords, readRecord, removeRecord, saveRecord } from './records';
import { receivePicture } from './upload';

const EDITABLES: { [Kind in RecordKind]: Editable<FieldsOf<Kind>> } = {
  products,
  collections,
  drops,
  promotions,
  rewards,
  colours,
  stories,
  events,
  interests,
  team,
  stores,
  regions,
};

export function staffRoutes(route: Route, shop: Shop): void {
  const deskOf = ({ region }: Caller): Desk => ({ shop, db: shop.db, region: region.code });

  for (const kind of RECORD_KINDS) {
    // The contract has checked a body against this kind's fields before it is handed on.
    const editable = EDITABLES[kind] as Editable;
    const shown = ['id', 'version', ...Object.keys(RECORD_FIELDS[kind].shape)];
    const view = (record: SavedRecord): SavedRecord => pick(record, shown) as SavedRecord;

    route(`GET /staff/${kind}`, ({ caller, query }) =>
      listRecords(editable, deskOf(caller), query),
    );
    route(`GET /staff/${kind}/:id`, ({ caller, params }) =>
      readRecord(editable, deskOf(caller), params.id).then(view),
    );
    route(`POST /staff/${kind}`, ({ caller, body }) =>
      saveRecord(editable, deskOf(caller), body).then(view),
    );
    route(`PUT /staff/${kind}/:id`, ({ caller, params, body }) =>
      saveRecord(editable, deskOf(caller), body, params.id).then(view),
    );
    if (isRemovable(kind)) {
      route(`DELETE /staff/${kind}/:id`, ({ caller, params }) =>
        removeRecord(editable, deskOf(caller), params.id),
      );
    }
  }

  route('POST /media', async ({ request }) => ({
    path: await shop.media.saveUpload(await receivePicture(request)),
  }));
}
