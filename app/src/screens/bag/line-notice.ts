import type { LineNotice } from '@shop/contract';
import { useBagText } from '../../translations/bag';

export function describeNotice(notice: LineNotice, money: (minor: number) => string): string {
  const { t } = useBagText;
  switch (notice.kind) {
    case 'onlyLeft':
      return t('notices.onlyLeft', { count: notice.available });
    case 'limit':
      return t('notices.limit', { count: notice.limit });
    case 'priceChanged':
      return t('notices.priceChanged', { was: money(notice.wasMinor) });
    case 'merged':
      return t(notice.was === 0 ? 'notices.fromAccount' : 'notices.merged', { was: notice.was });
    default:
      return t(`notices.${notice.kind}`);
  }
}
