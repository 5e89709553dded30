import type { PointsEntry } from '@shop/contract';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import {
  OfflineBanner,
  QueryView,
  Row,
  SkeletonRows,
  Stack,
  Text,
} from '../../components/design-system';
import { PageEnd, readOn } from '../../components/features/PageEnd';
import { Screen } from '../../components/layout';
import { useSession } from '../../context/session';
import { usePullToRefresh } from '../../hooks/use-pull-to-refresh';
import { useFormat } from '../../i18n/use-format';
import { refreshPoints, useOwnRewards, usePointsHistory, useRewards } from '../../services/rewards';
import { gutter, space } from '../../theme';
import { useRewardsText } from '../../translations/rewards';
import { BalanceCard } from './components/BalanceCard';
import { OwnRewards } from './components/OwnRewards';
import { RewardOffer } from './components/RewardOffer';

function HistoryRow({ entry: { reason, createdAt, delta } }: { entry: PointsEntry }): ReactElement {
  const t = useRewardsText();
  const { date, number } = useFormat();
  return (
    <Row testID="rewards-entry">
      <Stack gap={0} grow>
        <Text>{t(`reason.${reason}`)}</Text>
        <Text variant="small" colour="muted">
          {date(createdAt)}
        </Text>
      </Stack>
      <Text variant="title">{`${delta < 0 ? '−' : '+'}${number(Math.abs(delta))}`}</Text>
    </Row>
  );
}

function Overview(): ReactElement {
  const t = useRewardsText();
  const { member } = useSession();
  const rewards = useRewards();
  const own = useOwnRewards().data;
  const balance = member ? (own?.balance ?? member.pointsBalance) : undefined;
  return (
    <Stack gap={24}>
      <OfflineBanner />
      <BalanceCard balance={balance} />
      {member && !!own?.items.length && <OwnRewards items={own.items} />}
      <Stack gap={8}>
        <Text variant="h3" heading={2}>
          {t('available')}
        </Text>
        <QueryView
          query={rewards}
          skeleton={<SkeletonRows count={3} height={104} />}
          isEmpty={({ items }) => items.length === 0}
          empty={<Text colour="muted">{t('none')}</Text>}
        >
          {({ items }) =>
            items.map(reward => <RewardOffer key={reward.id} reward={reward} balance={balance} />)
          }
        </QueryView>
      </Stack>
      {member && (
        <Text variant="h3" heading={2}>
          {t('history')}
        </Text>
      )}
    </Stack>
  );
}

export function RewardsScreen(): ReactElement {
  const t = useRewardsText();
  const { member } = useSession();
  const history = usePointsHistory();
  const refresh = usePullToRefresh(refreshPoints);
  return (
    <Screen title={t('title')} scroll={false} testID="rewards-screen">
      <FlatList
        tabIndex={0}
        data={member ? history.data?.pages.flatMap(page => page.items) : []}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <HistoryRow entry={item} />}
        ListHeaderComponent={<Overview />}
        ListEmptyComponent={
          member && (
            <QueryView query={history} skeleton={<SkeletonRows count={2} height={44} />}>
              {() => <Text colour="muted">{t('noHistory')}</Text>}
            </QueryView>
          )
        }
        ListFooterComponent={<PageEnd query={history} />}
        onEndReached={() => readOn(history)}
        contentContainerStyle={styles.list}
        {...refresh}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: space[12], paddingHorizontal: gutter.sheet, paddingVertical: space[8] },
});
