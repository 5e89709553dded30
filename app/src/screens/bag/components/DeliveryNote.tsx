import Truck from 'lucide-react-native/icons/truck';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, MotionView, Row, Stack, Text, useGlide } from '../../../components/design-system';
import { useFormat } from '../../../i18n/use-format';
import type { BagView } from '../../../services/bag-edits';
import { colours, radius, space } from '../../../theme';
import { useBagText } from '../../../translations/bag';

/** When the bag would arrive, and how far it is from free delivery. */
export function DeliveryNote({ bag }: { bag: BagView }): ReactElement {
  const t = useBagText();
  const { money, day } = useFormat();
  const glide = useGlide(['width']);
  const { freeDeliveryGapMinor: gap, totals, deliveryDate } = bag;
  const reached = Math.round((100 * totals.subtotalMinor) / (totals.subtotalMinor + gap));
  const pickupOnly = bag.lines.some(line => line.pickupOnly);
  return (
    <Stack style={styles.note} testID="bag-delivery-note">
      <Row gap={12}>
        <Icon icon={Truck} size={22} />
        <Stack gap={0} grow>
          <Text variant="small" weight="semibold">
            {gap > 0 ? t('delivery.gap', { amount: money(gap) }) : t('delivery.free')}
          </Text>
          {!!deliveryDate && (
            <Text variant="small" colour="secondary">
              {pickupOnly
                ? t('delivery.pickupOnly')
                : t('delivery.arrives', { day: day(deliveryDate) })}
            </Text>
          )}
        </Stack>
      </Row>
      {gap > 0 && (
        <View aria-hidden style={styles.track}>
          <MotionView style={[styles.fill, glide, { width: `${reached}%` }]} />
        </View>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  note: { padding: space[12], borderRadius: radius.tile, backgroundColor: colours.tile },
  track: { height: 4, borderRadius: radius.full, backgroundColor: colours.sand },
  fill: { height: 4, borderRadius: radius.full, backgroundColor: colours.ink },
});
