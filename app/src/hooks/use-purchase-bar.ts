import { dropOpensAt, purchaseBar, type ProductCard, type PurchaseBar } from '@shop/contract';
import { useSession } from '../context/session';
import { useServerNow } from '../services/server-clock';

const HOUR_MS = 3_600_000;

export interface Access {
  /** Why this shopper cannot buy it now, stock aside. */
  bar: PurchaseBar | null;
  /** When its drop opens to this shopper. */
  opensAt: string | undefined;
}

export function usePurchaseBar(card: Pick<ProductCard, 'memberExclusive' | 'drop'>): Access {
  const isMember = useSession().member !== null;
  const now = useServerNow(card.drop?.state === 'upcoming' ? 1000 : HOUR_MS);
  return {
    bar: purchaseBar(card, { isMember, inApp: true }, new Date(now)),
    opensAt: card.drop ? dropOpensAt(card.drop, isMember) : undefined,
  };
}
