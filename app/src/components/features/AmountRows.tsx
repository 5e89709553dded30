import type { Amounts } from '@shop/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { useBagText } from '../../translations/bag';
import { Divider, Row, Stack, Text } from '../design-system';

interface AmountRowsProps {
  amounts: Amounts;
  promoCode?: string | null;
  pickup?: boolean;
  /** An order's own region, which may not be the one being shopped in. */
  region?: string;
}

export function AmountRow({
  label,
  value,
  strong,
  testID,
}: {
  label: string;
  value: string;
  strong?: boolean;
  testID?: string;
}): ReactElement {
  const variant = strong ? 'title' : 'body';
  return (
    <Row spread>
      <Text variant={variant} colour={strong ? 'ink' : 'secondary'} style={styles.label}>
        {label}
      </Text>
      <Text variant={variant} testID={testID}>
        {value}
      </Text>
    </Row>
  );
}

export function AmountRows({ amounts, promoCode, pickup, region }: AmountRowsProps): ReactElement {
  const t = useBagText();
  const { money } = useFormat(region);
  const deductions = [
    {
      label: t('amounts.code', { code: promoCode }),
      minor: amounts.discountMinor,
      testID: 'amounts-discount',
    },
    { label: t('amounts.voucher'), minor: amounts.voucherMinor, testID: 'amounts-voucher' },
    {
      label: t('amounts.points', { count: amounts.pointsRedeemed }),
      minor: amounts.pointsMinor,
      testID: 'amounts-points',
    },
  ];
  return (
    <Stack gap={8}>
      <AmountRow
        label={t('amounts.subtotal')}
        value={money(amounts.subtotalMinor)}
        testID="amounts-subtotal"
      />
      {deductions.map(
        ({ minor, ...row }) =>
          minor > 0 && <AmountRow key={row.testID} {...row} value={`−${money(minor)}`} />,
      )}
      <AmountRow
        label={t(pickup ? 'amounts.pickup' : 'amounts.delivery')}
        value={amounts.deliveryMinor > 0 ? money(amounts.deliveryMinor) : t('free')}
        testID="amounts-delivery"
      />
      <Divider />
      <Stack gap={0}>
        <AmountRow
          strong
          label={t('amounts.total')}
          value={money(amounts.totalMinor)}
          testID="amounts-total"
        />
        {amounts.taxMinor > 0 && (
          <Text variant="caption" colour="muted">
            {t('amounts.tax', { amount: money(amounts.taxMinor) })}
          </Text>
        )}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({ label: { flexShrink: 1 } });
