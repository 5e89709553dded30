import {
  freeDeliveryGap,
  priceOrder,
  type Bag,
  type BagLine,
  type PricingRegion,
} from '@shop/contract';

/** Enough to draw a line before the server has seen it. */
export type BagItem = Pick<
  BagLine,
  | 'variantId'
  | 'productId'
  | 'colourwayId'
  | 'title'
  | 'colour'
  | 'size'
  | 'imagePath'
  | 'unitPriceMinor'
  | 'priorPriceMinor'
  | 'maxQuantity'
>;

/** "Set this line to N", which is safe to send twice. */
export interface BagEdit {
  region: string;
  item: BagItem;
  quantity: number;
  replaces?: string;
}

function applyEdit(lines: BagLine[], { item, quantity, replaces }: BagEdit): BagLine[] {
  const isEdited = ({ variantId }: BagLine): boolean =>
    variantId === item.variantId || variantId === replaces;
  const before = lines.find(isEdited);
  const line: BagLine = {
    available: item.maxQuantity,
    pickupOnly: false,
    sizes: [],
    ...before,
    ...item,
    quantity: Math.min(quantity, item.maxQuantity || quantity),
    notices: [],
    blocked: false,
  };
  const edited = lines.filter(other => !isEdited(other));
  if (quantity > 0) edited.splice(before ? lines.indexOf(before) : lines.length, 0, line);
  return edited;
}

export type BagView = Pick<Bag, 'lines' | 'itemCount' | 'totals' | 'freeDeliveryGapMinor'> &
  Partial<Bag>;

/** The bag as it will be once the server has taken these edits. */
export function withEdits(
  bag: Bag | undefined,
  edits: readonly BagEdit[],
  shopper: { region: PricingRegion; isMember: boolean },
): BagView {
  if (bag && edits.length === 0) return bag;
  const lines = edits.reduce(applyEdit, bag?.lines ?? []);
  const totals = priceOrder({
    ...shopper,
    fulfilment: 'delivery',
    lines: lines.map(line => ({ ...line, discountable: true })),
    percentOff: bag?.promo && !bag.promo.refusal ? bag.promo.percentOff : 0,
  });
  return {
    ...bag,
    lines,
    totals,
    itemCount: lines.reduce((count, line) => count + line.quantity, 0),
    freeDeliveryGapMinor: freeDeliveryGap(shopper.region, totals.subtotalMinor, shopper.isMember),
  };
}
