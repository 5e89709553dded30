import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { Banner, Button } from '../../../components/design-system';
import { AmountRow } from '../../../components/features/AmountRows';
import { useLayout } from '../../../hooks/use-layout';
import { useFormat } from '../../../i18n/use-format';
import { useOnline } from '../../../services/online';
import { useBagText } from '../../../translations/bag';
import { useCheckoutText } from '../../../translations/checkout';
import { useCommonText } from '../../../translations/common';
import type { Checkout } from '../hooks/use-checkout';
import type { OrderPlacing } from '../hooks/use-place-order';

export function PlaceOrderBar({
  checkout,
  placing,
}: {
  checkout: Checkout;
  placing: OrderPlacing;
}): ReactElement {
  const t = useCheckoutText();
  const common = useCommonText();
  const total = useBagText()('amounts.total');
  const { money } = useFormat();
  const online = useOnline();
  const followsTotal = useLayout().isWide;
  const { form, quote, choices, mustPay } = checkout;
  const { errors } = useFormState({ control: form.control, name: 'storeId' });
  const paysLater =
    mustPay && choices.methods.some(({ id, kind }) => id === choices.payWith && kind === 'later');
  const problem =
    placing.problem ?? (choices.fulfilment === 'pickup' ? errors.storeId?.message : undefined);
  return (
    <>
      {!!problem && <Banner tone="error" message={problem} testID="checkout-problem" />}
      {quote.data && (paysLater || !followsTotal) && (
        <AmountRow
          strong
          label={paysLater ? t(`dueOn.${choices.fulfilment}`) : total}
          value={money(quote.data.totalMinor)}
          testID="checkout-total"
        />
      )}
      <Button
        label={online ? t(paysLater ? 'placeLater' : 'place') : common('offline')}
        disabled={!online || !quote.data}
        busy={placing.busy}
        onPress={placing.submit}
        testID="checkout-button-place"
      />
    </>
  );
}
