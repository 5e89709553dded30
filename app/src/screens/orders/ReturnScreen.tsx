import PackageX from 'lucide-react-native/icons/package-x';
import type { ReactElement } from 'react';
import { Banner, Button, Notice, OfflineBanner, QueryView } from '../../components/design-system';
import { AmountRow } from '../../components/features/AmountRows';
import { Screen } from '../../components/layout';
import { describeProblem } from '../../i18n/describe-problem';
import { useFormat } from '../../i18n/use-format';
import { goInstead, useParams } from '../../navigation/go';
import { useOnline } from '../../services/online';
import { useOrder } from '../../services/orders';
import { useReturns } from '../../services/returns';
import { useOrdersText } from '../../translations/orders';
import { OrderView } from './components/OrderView';
import { ReturnFields } from './components/ReturnFields';
import { useReturnForm } from './hooks/use-return-form';

export function ReturnScreen(): ReactElement {
  const t = useOrdersText();
  const { orderId: id, key, as } = useParams<'Return'>();
  const withdrawal = as === 'withdrawal';
  const order = useOrder(id, key);
  const returns = useReturns({ id, key });
  const form = useReturnForm({ id, key }, returns.data, withdrawal);
  const { money } = useFormat(order.data?.region);
  const online = useOnline();
  const isOpen = withdrawal ? returns.data?.withdrawBy === 'return' : !!returns.data?.canReturn;
  const { quote, sending } = form;

  const footer = isOpen && (
    <>
      {sending.error && <Banner tone="error" message={describeProblem(sending.error)} />}
      {!!quote.data?.totalMinor && (
        <AmountRow label={t('refund.totalMinor')} value={money(quote.data.totalMinor)} />
      )}
      <Button
        label={t(withdrawal ? 'withdraw.confirm' : 'form.confirm')}
        disabled={!quote.data || !online}
        busy={sending.isPending}
        onPress={() => sending.mutate()}
        testID="return-button-confirm"
      />
    </>
  );
  const closed = (
    <Notice
      icon={PackageX}
      title={t('form.closedTitle')}
      message={t('form.closedMessage')}
      action={{
        label: t('form.viewOrder'),
        onPress: () => goInstead('Order', { orderId: id, key }),
      }}
      testID="return-closed"
    />
  );
  return (
    <Screen
      title={t(withdrawal ? 'withdraw.button' : 'form.title')}
      width="form"
      footer={footer}
      testID="return-screen"
    >
      <OfflineBanner />
      <OrderView query={order}>
        {known => (
          <QueryView query={returns} isEmpty={() => !isOpen} empty={closed}>
            {({ returnable }) => <ReturnFields order={known} items={returnable} form={form} />}
          </QueryView>
        )}
      </OrderView>
    </Screen>
  );
}
