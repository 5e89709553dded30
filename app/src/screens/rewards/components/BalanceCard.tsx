import { minorPerUnit } from '@shop/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Stack, Text } from '../../../components/design-system';
import { useRegion } from '../../../context/region';
import { useFormat } from '../../../i18n/use-format';
import { requireMember } from '../../../navigation/join';
import { colours, radius, space } from '../../../theme';
import { useCommonText } from '../../../translations/common';
import { useRewardsText } from '../../../translations/rewards';

/** `balance` is undefined for a guest. */
export function BalanceCard({ balance }: { balance: number | undefined }): ReactElement {
  const t = useRewardsText();
  const common = useCommonText();
  const { money, number } = useFormat();
  const unit = money(minorPerUnit(useRegion().currency));
  return (
    <Stack gap={8} style={styles.card}>
      {balance === undefined ? (
        <Text variant="h3" colour="page">
          {t('guest')}
        </Text>
      ) : (
        <Stack gap={0}>
          <Text variant="small" weight="medium" colour="onInk">
            {t('balance')}
          </Text>
          <Text variant="display" colour="accent" testID="rewards-balance">
            {number(balance)}
          </Text>
        </Stack>
      )}
      <Text variant="small" colour="onInk">
        {t('earning', { unit })}
      </Text>
      {balance === undefined && (
        <Button
          compact
          variant="accent"
          label={common('signIn')}
          onPress={() => requireMember()}
          style={styles.join}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: { padding: space[20], borderRadius: radius.button, backgroundColor: colours.ink },
  join: { alignSelf: 'flex-start', marginTop: space[8] },
});
