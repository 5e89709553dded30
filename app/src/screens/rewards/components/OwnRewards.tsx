import type { Redemption } from '@shop/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Stack, Text } from '../../../components/design-system';
import { useFormat } from '../../../i18n/use-format';
import { colours, radius, space } from '../../../theme';
import { useRewardsText } from '../../../translations/rewards';

export function OwnRewards({ items }: { items: Redemption[] }): ReactElement {
  const t = useRewardsText();
  const { money } = useFormat();
  return (
    <Stack gap={8}>
      <Text variant="h3" heading={2}>
        {t('yours')}
      </Text>
      {items.map(({ id, title, code, valueMinor }) => (
        <Stack key={id} gap={4} style={styles.ticket} testID="rewards-owned">
          <Text variant="title">{title}</Text>
          {!!code && (
            <Text variant="h2" selectable>
              {code}
            </Text>
          )}
          <Text variant="small" colour="muted">
            {valueMinor ? t('voucherUse', { value: money(valueMinor) }) : t('codeUse')}
          </Text>
        </Stack>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  ticket: { padding: space[16], borderRadius: radius.tile, backgroundColor: colours.tile },
});
