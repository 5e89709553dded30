import type { OrderLine } from '@shop/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { useBagText } from '../../translations/bag';
import { Picture, Row, Stack, Text } from '../design-system';

export type ShownLine = Pick<
  OrderLine,
  'variantId' | 'title' | 'colour' | 'size' | 'imagePath' | 'quantity' | 'unitPriceMinor'
>;

const PICTURE_WIDTH = 60;

/** The lines of a bag or an order, to read and not to change. */
export function OrderLines({
  lines,
  region,
}: {
  lines: readonly ShownLine[];
  region?: string;
}): ReactElement {
  const t = useBagText();
  const { money } = useFormat(region);
  return (
    <Stack>
      {lines.map(line => (
        <Row key={line.variantId} gap={12} testID="order-line">
          <Picture path={line.imagePath} alt="" width={PICTURE_WIDTH} style={styles.picture} />
          <Stack gap={0} grow>
            <Text variant="small" weight="medium">
              {line.title}
            </Text>
            <Text variant="small" colour="muted">
              {[line.colour, line.size, t('quantityShort', { count: line.quantity })]
                .filter(Boolean)
                .join(' · ')}
            </Text>
          </Stack>
          <Text variant="small">{money(line.unitPriceMinor * line.quantity)}</Text>
        </Row>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({ picture: { width: PICTURE_WIDTH } });
