import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { OfflineBanner, QueryView, Skeleton } from '../../components/design-system';
import { SideBySide } from '../../components/features/SideBySide';
import { Screen } from '../../components/layout';
import { useLayout } from '../../hooks/use-layout';
import { usePullToRefresh } from '../../hooks/use-pull-to-refresh';
import { useParams } from '../../navigation/go';
import { refreshOrders, useOrder } from '../../services/orders';
import { useReturns } from '../../services/returns';
import { useOrdersText } from '../../translations/orders';
import { OrderActions } from './components/OrderActions';
import { OrderFacts } from './components/OrderFacts';
import { OrderNews } from './components/OrderNews';
import { OrderPills } from './components/OrderPills';
import { OrderView } from './components/OrderView';
import { ReturnCard } from './components/ReturnCard';
import { Timeline } from './components/Timeline';
import { TrackingRow } from './components/TrackingRow';

export function OrderScreen(): ReactElement {
  const t = useOrdersText();
  const { orderId, key } = useParams<'Order'>();
  const query = useOrder(orderId, key);
  const returns = useReturns({ id: orderId, key });
  const refresh = usePullToRefresh(refreshOrders);
  const { isWide } = useLayout();
  useFocusEffect(useCallback(() => void refreshOrders(), []));
  const title = query.data ? t('number', { number: query.data.number }) : t('order');
  return (
    <Screen title={title} width={isWide ? 'wide' : 'text'} refresh={refresh} testID="order-screen">
      <OfflineBanner updatedAt={query.dataUpdatedAt} />
      <OrderView query={query}>
        {order => (
          <SideBySide summary={<OrderFacts order={order} />}>
            <OrderPills order={order} />
            <OrderNews order={order} />
            {returns.data?.items
              .map(request => <ReturnCard key={request.id} order={order} request={request} />)
              .reverse()}
            {order.status !== 'pending' && order.status !== 'failed' && <Timeline order={order} />}
            {order.tracking && <TrackingRow tracking={order.tracking} />}
            {!returns.isPaused && (
              <QueryView query={returns} skeleton={<Skeleton height={56} />}>
                {known => <OrderActions order={order} returns={known} />}
              </QueryView>
            )}
          </SideBySide>
        )}
      </OrderView>
    </Screen>
  );
}
