import type { Order } from '@shop/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row, Stack, Text } from '../../../components/design-system';
import { useFormat } from '../../../i18n/use-format';
import { colours, radius, space } from '../../../theme';
import { useOrdersText } from '../../../translations/orders';
import { stepsOf } from '../order-status';

export function Timeline({ order }: { order: Order }): ReactElement {
  const t = useOrdersText();
  const { dateTime, day } = useFormat(order.region);
  const steps = stepsOf(order);
  const expected = order.deliveryDate && t('expected', { day: day(order.deliveryDate) });
  return (
    <View role="list" aria-label={t('progress')} testID="order-timeline">
      {steps.map(({ status, at }, index) => {
        const next = steps[index + 1];
        return (
          <Row key={status} role="listitem" gap={12} style={styles.step}>
            <View style={styles.rail}>
              <View style={[styles.dot, !!at && styles.reached]} />
              {next && <View style={[styles.line, !!next.at && styles.reached]} />}
            </View>
            <Stack gap={0} grow style={next && styles.spaced}>
              <Text weight={at ? 'medium' : 'regular'} colour={at ? 'ink' : 'muted'}>
                {t(`status.${status}`)}
              </Text>
              <Text variant="small" colour="muted">
                {at ? dateTime(at) : (!next && expected) || t('notYet')}
              </Text>
            </Stack>
          </Row>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { alignItems: 'stretch' },
  rail: { alignItems: 'center' },
  dot: {
    width: 12,
    height: 12,
    marginVertical: 6,
    borderRadius: radius.full,
    borderWidth: 2,
    borderColor: colours.inactive,
  },
  line: { flex: 1, width: 2, backgroundColor: colours.hairline },
  reached: { backgroundColor: colours.ink, borderColor: colours.ink },
  spaced: { paddingBottom: space[12] },
});
