import { dropOpensAt, dropState, type DropListing, type DropState } from '@shop/contract';
import { useFormat } from '../../i18n/use-format';
import { useServerNow } from '../../services/server-clock';
import { useFeedText } from '../../translations/feed';

const HOUR_MS = 3_600_000;

/** A drop's state by the server's clock, which moves on while the answer stays the same. */
export function useDropStatus({ drop, product }: DropListing): {
  state: DropState;
  status: string;
} {
  const t = useFeedText();
  const { dateTime } = useFormat();
  const now = useServerNow(drop.state === 'upcoming' ? 1000 : HOUR_MS);
  const state = dropState(drop, product.soldOut, new Date(now));
  const isEarly = state === 'upcoming' && Date.parse(dropOpensAt(drop, true)) <= now;
  return {
    state,
    status: t(`drop.${isEarly ? 'early' : state}`, { when: dateTime(drop.startsAt) }),
  };
}
