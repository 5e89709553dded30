import type { ReactElement } from 'react';
import { OfflineBanner } from '../../../components/design-system';
import { SideBySide } from '../../../components/features/SideBySide';
import { Screen } from '../../../components/layout';
import { useLayout } from '../../../hooks/use-layout';
import { useCheckoutText } from '../../../translations/checkout';
import { PendingOrderBanner } from '../../bag/components/PendingOrderBanner';
import { useCheckout, type CheckoutSources } from '../hooks/use-checkout';
import { usePlaceOrder } from '../hooks/use-place-order';
import { ContactSection } from './ContactSection';
import { FulfilmentSection } from './FulfilmentSection';
import { PaymentSection } from './PaymentSection';
import { PlaceOrderBar } from './PlaceOrderBar';
import { RewardsSection } from './RewardsSection';
import { SummarySection } from './SummarySection';

export function CheckoutForm(sources: CheckoutSources): ReactElement {
  const t = useCheckoutText();
  const { isWide } = useLayout();
  const checkout = useCheckout(sources);
  const placing = usePlaceOrder(checkout);
  const bar = <PlaceOrderBar checkout={checkout} placing={placing} />;
  return (
    <Screen
      title={t('title')}
      width={isWide ? 'wide' : 'text'}
      footer={!isWide && bar}
      testID="checkout-screen"
    >
      <SideBySide
        summary={
          <>
            <SummarySection {...checkout} />
            {isWide && bar}
          </>
        }
      >
        <OfflineBanner />
        <PendingOrderBanner orderId={sources.options.pendingOrderId} />
        <ContactSection {...checkout} />
        <FulfilmentSection {...checkout} />
        <RewardsSection {...checkout} />
        <PaymentSection {...checkout} />
      </SideBySide>
    </Screen>
  );
}
