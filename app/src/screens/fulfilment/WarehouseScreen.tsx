import type { ReactElement } from 'react';
import { PagedList } from '../../components/features/PagedList';
import {
  useDeliveries,
  useOwedRefunds,
  useReturnQueue,
  type DeliveryStage,
} from '../../services/queues';
import { useFulfilmentText } from '../../translations/fulfilment';
import { QueuedOrder } from './components/QueuedOrder';
import { QueuedRefund } from './components/QueuedRefund';
import { QueuedReturn } from './components/QueuedReturn';
import { EmptyQueue, QueueFrame } from './components/QueueFrame';

function Deliveries({ stage, searched }: { stage: DeliveryStage; searched: string }): ReactElement {
  return (
    <PagedList query={useDeliveries(stage, searched)} empty={<EmptyQueue searched={searched} />}>
      {order => <QueuedOrder order={order} searched={searched} />}
    </PagedList>
  );
}

function Returns({ searched }: { searched: string }): ReactElement {
  return (
    <PagedList query={useReturnQueue(searched)} empty={<EmptyQueue searched={searched} />}>
      {request => <QueuedReturn request={request} />}
    </PagedList>
  );
}

function Refunds(): ReactElement {
  return (
    <PagedList query={useOwedRefunds()} empty={<EmptyQueue />}>
      {refund => <QueuedRefund refund={refund} />}
    </PagedList>
  );
}

export function WarehouseScreen(): ReactElement {
  const t = useFulfilmentText();
  const stages = (['paid', 'packed', 'shipped', 'returns', 'refunds'] as const).map(value => ({
    value,
    label: t(`warehouse.${value}`),
    search:
      value === 'refunds' ? undefined : t(value === 'returns' ? 'search.return' : 'search.order'),
  }));
  return (
    <QueueFrame role="fulfilment" title={t('warehouse.title')} first="paid" stages={stages}>
      {(stage, searched) => {
        if (stage === 'refunds') return <Refunds />;
        if (stage === 'returns') return <Returns searched={searched} />;
        return <Deliveries stage={stage} searched={searched} />;
      }}
    </QueueFrame>
  );
}
