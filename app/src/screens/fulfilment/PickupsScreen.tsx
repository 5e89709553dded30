import type { ReactElement } from 'react';
import { PagedList } from '../../components/features/PagedList';
import { usePickups, type PickupStage } from '../../services/queues';
import { useFulfilmentText } from '../../translations/fulfilment';
import { QueuedOrder } from './components/QueuedOrder';
import { EmptyQueue, QueueFrame } from './components/QueueFrame';

function Pickups({ stage, searched }: { stage: PickupStage; searched: string }): ReactElement {
  return (
    <PagedList query={usePickups(stage, searched)} empty={<EmptyQueue searched={searched} />}>
      {order => <QueuedOrder order={order} searched={searched} />}
    </PagedList>
  );
}

export function PickupsScreen(): ReactElement {
  const t = useFulfilmentText();
  const stages = (['paid', 'readyForPickup'] as const).map(value => ({
    value,
    label: t(`pickups.${value}`),
    search: t('search.pickup'),
  }));
  return (
    <QueueFrame role="associate" title={t('pickups.title')} first="paid" stages={stages}>
      {(stage, searched) => <Pickups stage={stage} searched={searched} />}
    </QueueFrame>
  );
}
