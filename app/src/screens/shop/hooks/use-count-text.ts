import { useFormat } from '../../../i18n/use-format';
import { useShopText } from '../../../translations/shop';

type CountKey = 'list.products' | 'list.inStockFor' | 'list.widen' | 'filter.show';

/** Words a count, with the region's thousands separator. */
export function useCountText(): (key: CountKey, count: number, values?: object) => string {
  const t = useShopText();
  const { number } = useFormat();
  return (key, count, values) => t(key, { count, total: number(count), ...values });
}
