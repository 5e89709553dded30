import type { ReactElement } from 'react';
import { Banner, SkeletonRows, Text } from '../../../components/design-system';
import { AmountRows } from '../../../components/features/AmountRows';
import { OrderLines } from '../../../components/features/OrderLines';
import { useRegion } from '../../../context/region';
import { useFormat } from '../../../i18n/use-format';
import { refreshCheckout } from '../../../services/checkout';
import { useCheckoutText } from '../../../translations/checkout';
import { useCommonText } from '../../../translations/common';
import { PromoCode } from '../../bag/components/PromoCode';
import { describeBagProblem } from '../../bag/promo-refusal';
import type { Checkout } from '../hooks/use-checkout';
import { Section } from './Section';

export function SummarySection({
  bag,
  quote: { data: quote, error },
  choices,
}: Checkout): ReactElement {
  const t = useCheckoutText();
  const common = useCommonText();
  const { money } = useFormat();
  const { seller } = useRegion();
  return (
    <Section title={t('summary.title')}>
      <OrderLines lines={bag.lines} />
      <PromoCode promo={bag.promo} folded />
      {!!error && (
        <Banner
          tone="error"
          message={describeBagProblem(error, money)}
          action={{ label: common('retry'), onPress: () => void refreshCheckout() }}
        />
      )}
      {!quote && !error && <SkeletonRows count={3} height={24} />}
      {quote && (
        <>
          <Text variant="caption" colour="muted">
            {[
              quote.pointsToEarn > 0 && t('summary.earns', { count: quote.pointsToEarn }),
              quote.returnFeeMinor > 0
                ? t('summary.returnFee', { fee: money(quote.returnFeeMinor) })
                : t('summary.freeReturns'),
              t('summary.seller', { name: seller.name, address: seller.address }),
            ]
              .filter(Boolean)
              .join(' ')}
          </Text>
          <AmountRows
            amounts={quote}
            promoCode={quote.promoCode}
            pickup={choices.fulfilment === 'pickup'}
          />
        </>
      )}
    </Section>
  );
}
