import type { Quote, ShortLine } from '@shop/contract';
import { ApiFailure, hasProblem } from '../../services/api-failure';
import type { BagView } from '../../services/bag-edits';
import { useCheckoutText } from '../../translations/checkout';
import { describeBagProblem } from '../bag/promo-refusal';

export function describeShortLine({ title, size, available }: ShortLine): string {
  const item = `${title} (${size})`;
  return useCheckoutText.t(available > 0 ? 'short.some' : 'short.none', { item, count: available });
}

export function describeOrderProblem(
  error: unknown,
  bag: BagView,
  money: (minor: number) => string,
): string {
  const { t } = useCheckoutText;
  if (hasProblem(error, 'offline', 'unreachable', 'unavailable', 'internal'))
    return t('unconfirmed');
  if (hasProblem(error, 'total_changed')) {
    return t('totalChanged', { total: money((error.facts.quote as Quote).totalMinor) });
  }
  if (hasProblem(error, 'out_of_stock')) {
    return (error.facts.lines as ShortLine[]).map(describeShortLine).join('\n');
  }
  const about = error instanceof ApiFailure && error.facts.variantId;
  const title = bag.lines.find(line => line.variantId === about)?.title;
  return [title, describeBagProblem(error, money)].filter(Boolean).join(': ');
}
