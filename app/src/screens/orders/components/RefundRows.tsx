import type { Refund } from '@shop/contract';
import type { ReactElement } from 'react';
import { Stack } from '../../../components/design-system';
import { AmountRow } from '../../../components/features/AmountRows';
import { useFormat } from '../../../i18n/use-format';
import { useOrdersText } from '../../../translations/orders';

export function RefundRows({ refund, region }: { refund: Refund; region: string }): ReactElement {
  const t = useOrdersText();
  const { money, number } = useFormat(region);
  const row = (part: keyof Refund, write: (amount: number) => string): ReactElement | false =>
    refund[part] > 0 && (
      <AmountRow
        label={t(`refund.${part}`)}
        value={write(refund[part])}
        testID={`refund-${part}`}
      />
    );
  const isItemised = refund.deliveryMinor + refund.feeMinor > 0;
  return (
    <Stack gap={4}>
      {isItemised && row('goodsMinor', money)}
      {row('deliveryMinor', money)}
      {row('feeMinor', minor => `−${money(minor)}`)}
      <AmountRow
        strong
        label={t('refund.totalMinor')}
        value={money(refund.totalMinor)}
        testID="refund-totalMinor"
      />
      {row('voucherMinor', money)}
      {row('pointsBack', points => `+${number(points)}`)}
      {row('pointsRemoved', points => `−${number(points)}`)}
    </Stack>
  );
}
