import Gift from 'lucide-react-native/icons/gift';
import Truck from 'lucide-react-native/icons/truck';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Row, Stack, Text } from '../../../components/design-system';
import { space } from '../../../theme';
import { useJoinText } from '../../../translations/join';

const PERKS = [
  ['delivery', Truck],
  ['access', Zap],
  ['points', Gift],
] as const;

export function MemberPerks(): ReactElement {
  const t = useJoinText();
  return (
    <Stack style={styles.perks}>
      <Text variant="title" heading={2}>
        {t('perks.title')}
      </Text>
      {PERKS.map(([perk, icon]) => (
        <Row key={perk} gap={12}>
          <Icon icon={icon} size={20} colour="secondary" />
          <Text variant="small" colour="secondary" style={styles.words}>
            {t(`perks.${perk}`)}
          </Text>
        </Row>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({ perks: { paddingVertical: space[16] }, words: { flex: 1 } });
