import type { Order } from '@shop/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import PackageSearch from 'lucide-react-native/icons/package-search';
import type { ReactElement, ReactNode } from 'react';
import { Notice, QueryView } from '../../../components/design-system';
import { useSession } from '../../../context/session';
import { goInstead } from '../../../navigation/go';
import { refreshOrders } from '../../../services/orders';
import { useCommonText } from '../../../translations/common';
import { useOrdersText } from '../../../translations/orders';

interface OrderViewProps {
  query: UseQueryResult<Order>;
  children: (order: Order) => ReactNode;
}

export function OrderView({ query, children }: OrderViewProps): ReactElement {
  const t = useOrdersText();
  const common = useCommonText();
  const { member, requireMember } = useSession();
  const action = member
    ? { label: t('missing.action'), onPress: () => goInstead('Orders') }
    : { label: common('signIn'), onPress: () => requireMember(() => void refreshOrders()) };
  const missing = (
    <Notice
      icon={PackageSearch}
      title={t('missing.title')}
      message={t('missing.message')}
      action={action}
      testID="order-missing"
    />
  );
  return (
    <QueryView query={query} missing={missing}>
      {children}
    </QueryView>
  );
}
