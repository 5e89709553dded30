import type { Reward } from '@shop/contract';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Banner,
  Button,
  ConfirmDialog,
  Row,
  showSnackbar,
  Stack,
  Text,
} from '../../../components/design-system';
import { describeProblem } from '../../../i18n/describe-problem';
import { useFormat } from '../../../i18n/use-format';
import { requireMember } from '../../../navigation/join';
import { newIdempotencyKey } from '../../../services/idempotency-key';
import { useOnline } from '../../../services/online';
import { useRedeem } from '../../../services/rewards';
import { sessionState } from '../../../services/session-state';
import { colours, radius, space } from '../../../theme';
import { useRewardsText } from '../../../translations/rewards';

/** `balance` is undefined for a guest. */
export function RewardOffer({
  reward,
  balance,
}: {
  reward: Reward;
  balance: number | undefined;
}): ReactElement {
  const t = useRewardsText();
  const { number } = useFormat();
  const online = useOnline();
  const redeem = useRedeem();
  const [confirming, setConfirming] = useState(false);
  // One key until it has worked, so that trying again after a lost answer spends nothing twice.
  const [key, setKey] = useState(newIdempotencyKey);
  const { id: rewardId, title, description, costPoints } = reward;
  const cost = t('points', { count: costPoints, points: number(costPoints) });
  const missing = balance === undefined ? 0 : Math.max(0, costPoints - balance);

  const ask = (): void => {
    // Someone who has only just signed in may turn out to have too few points.
    const short = costPoints - (balance ?? sessionState.get().member?.pointsBalance ?? 0);
    if (short > 0) return showSnackbar(t('problems.too_few_points', { missing: number(short) }));
    redeem.reset();
    setConfirming(true);
  };
  const finish = (): void => {
    setKey(newIdempotencyKey());
    setConfirming(false);
    showSnackbar(t('redeemed'));
  };
  return (
    <Row gap={12} wrap style={styles.offer} testID="rewards-offer">
      <Stack gap={4} style={styles.words}>
        <Text variant="title">{title}</Text>
        {!!description && (
          <Text variant="small" colour="muted">
            {description}
          </Text>
        )}
        <Text variant="small" weight="medium">
          {missing > 0 ? `${cost} · ${t('toGo', { points: number(missing) })}` : cost}
        </Text>
      </Stack>
      <Button
        compact
        label={t('redeem')}
        aria-label={`${t('redeem')}: ${title}`}
        disabled={!online || missing > 0}
        onPress={() => requireMember(ask)}
        testID="rewards-button-redeem"
      />
      <ConfirmDialog
        visible={confirming}
        title={title}
        message={t('confirm', { points: cost })}
        confirmLabel={t('redeem')}
        busy={redeem.isPending}
        onConfirm={() => redeem.mutate({ rewardId, key }, { onSuccess: finish })}
        onClose={() => setConfirming(false)}
      >
        {redeem.error && <Banner tone="error" message={describeProblem(redeem.error)} />}
      </ConfirmDialog>
    </Row>
  );
}

const styles = StyleSheet.create({
  offer: {
    padding: space[16],
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colours.hairline,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 170 },
});
