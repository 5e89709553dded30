import { useFocusEffect } from '@react-navigation/native';
import Package from 'lucide-react-native/icons/package';
import { useCallback, type ReactElement } from 'react';
import { Button, Notice } from '../../components/design-system';
import { PagedList } from '../../components/features/PagedList';
import { Screen } from '../../components/layout';
import { useSession } from '../../context/session';
import { go } from '../../navigation/go';
import { refreshOrders, useOrders } from '../../services/orders';
import { useCommonText } from '../../translations/common';
import { useOrdersText } from '../../translations/orders';
import { OrderSummary } from './components/OrderSummary';

export function OrdersScreen(): ReactElement {
  const t = useOrdersText();
  const common = useCommonText();
  const { member, hasToken, requireMember } = useSession();
  const query = useOrders(hasToken);
  useFocusEffect(useCallback(() => void refreshOrders(), []));
  const empty = (
    <Notice
      icon={Package}
      title={t('empty.title')}
      message={t(member ? 'empty.member' : 'empty.guest')}
      action={{ label: t('empty.action'), onPress: () => go('Shop') }}
      testID="orders-empty"
    >
      {!member && (
        <Button
          variant="text"
          label={common('signIn')}
          onPress={() => requireMember(() => void refreshOrders())}
        />
      )}
    </Notice>
  );
  return (
    <Screen title={t('title')} scroll={false} testID="orders-screen">
      {hasToken ? (
        <PagedList query={query} empty={empty}>
          {order => <OrderSummary order={order} />}
        </PagedList>
      ) : (
        empty
      )}
    </Screen>
  );
}
