import type { ReactElement } from 'react';
import { Banner } from '../../../components/design-system';
import { go } from '../../../navigation/go';
import { useBagText } from '../../../translations/bag';

/** Leads to the order's own screen, which offers to resume or cancel its payment. */
export function PendingOrderBanner({
  orderId,
}: {
  orderId: string | null | undefined;
}): ReactElement | null {
  const t = useBagText();
  if (!orderId) return null;
  const action = { label: t('pending.action'), onPress: () => go('Confirmation', { orderId }) };
  return (
    <Banner
      tone="warning"
      message={t('pending.message')}
      action={action}
      testID="bag-pending-order"
    />
  );
}
