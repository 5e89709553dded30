import type { ReactElement } from 'react';
import { BoundField, Button, RadioList } from '../../../components/design-system';
import { useFormat } from '../../../i18n/use-format';
import { useCheckoutText } from '../../../translations/checkout';
import { digitsOf } from '../card-entry';
import type { Checkout } from '../hooks/use-checkout';
import { Section } from './Section';

const NO_VOUCHER = 'none';

export function RewardsSection({ form, choices, options, quote }: Checkout): ReactElement | null {
  const t = useCheckoutText();
  const { money, number } = useFormat();
  const { pointsBalance, vouchers } = options;
  if (pointsBalance <= 0 && vouchers.length === 0) return null;
  const allowed = quote.data?.pointsAllowed ?? 0;
  return (
    <Section title={t('rewards.title')}>
      {vouchers.length > 0 && (
        <RadioList
          label={t('rewards.voucher')}
          options={[
            { value: NO_VOUCHER, label: t('rewards.noVoucher') },
            ...vouchers.map(({ id, title, valueMinor }) => ({
              value: id,
              label: title,
              trailing: money(valueMinor),
            })),
          ]}
          value={choices.voucherId ?? NO_VOUCHER}
          onChange={id => form.setValue('voucherId', id)}
        />
      )}
      {pointsBalance > 0 && (
        <BoundField
          control={form.control}
          name="points"
          label={t('rewards.points')}
          hint={t('rewards.allowed', { balance: number(pointsBalance), allowed: number(allowed) })}
          format={digitsOf}
          maxLength={9}
          inputMode="numeric"
          placeholder="0"
          testID="checkout-field-points"
          trailing={
            <Button
              variant="text"
              compact
              label={t('rewards.useMost')}
              onPress={() => form.setValue('points', String(allowed))}
              testID="checkout-button-most-points"
            />
          }
        />
      )}
    </Section>
  );
}
