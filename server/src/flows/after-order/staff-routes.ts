import type { Route } from '../../http/route';
import { listOwedRefunds, recordOwedRefund } from '../../modules/fulfilment/owed-refunds';
import {
  listOrderQueue,
  readStaffOrder,
  staffOrderView,
} from '../../modules/fulfilment/staff-orders';
import {
  listReturnQueue,
  readStaffReturn,
  staffReturnView,
} from '../../modules/returns/return-store';
import type { Shop } from '../../shop';
import { moveOrder, recordPayment } from './move-order';
import { receiveReturn } from './receive-return';

export function queueRoutes(route: Route, shop: Shop): void {
  const { db } = shop;

  route('GET /staff/pickups', ({ caller, query }) =>
    listOrderQueue(db, caller, { ...query, fulfilment: 'pickup' }),
  );

  route('GET /staff/deliveries', ({ caller, query }) =>
    listOrderQueue(db, caller, { ...query, fulfilment: 'delivery' }),
  );

  route('POST /staff/orders/:id/move', async ({ caller, params, body }) =>
    staffOrderView(await moveOrder(shop, await readStaffOrder(db, caller, params.id), body)),
  );

  route('POST /staff/orders/:id/payment', async ({ caller, params }) =>
    staffOrderView(await recordPayment(shop, await readStaffOrder(db, caller, params.id))),
  );

  route('GET /staff/returns', ({ caller, query }) =>
    listReturnQueue(db, caller.region.code, query),
  );

  route('POST /staff/returns/:id/receive', async ({ caller: { region }, params, body }) => {
    await receiveReturn(shop, await readStaffReturn(db, region.code, params.id), body);
    return staffReturnView(await readStaffReturn(db, region.code, params.id));
  });

  route('GET /staff/refunds', ({ caller, query }) =>
    listOwedRefunds(db, caller.region.code, query.cursor),
  );

  route('POST /staff/refunds/:id/paid', ({ caller, params }) =>
    recordOwedRefund(db, caller.region.code, params.id, shop.clock.now()),
  );
}
