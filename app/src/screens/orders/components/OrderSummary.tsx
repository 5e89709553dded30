import { isToPay, type Order } from '@shop/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Picture, Row, Stack, Tappable, Text } from '../../../components/design-system';
import { useFormat } from '../../../i18n/use-format';
import { go } from '../../../navigation/go';
import { useOrdersText } from '../../../translations/orders';
import { Card } from './Card';
import { OrderPills } from './OrderPills';

const PICTURE_WIDTH = 54;
const MOST_PICTURES = 4;

export function OrderSummary({ order }: { order: Order }): ReactElement {
  const t = useOrdersText();
  const { money, date } = useFormat(order.region);
  const title = t('number', { number: order.number });
  const count = order.lines.reduce((sum, line) => sum + line.quantity, 0);
  const titles = [...new Set(order.lines.map(line => line.title))].join(', ');
  const facts = [date(order.createdAt), t('items', { count }), money(order.totalMinor)];
  const states = [t(`status.${order.status}`), ...(isToPay(order) ? [t('toPay')] : [])];
  return (
    <Tappable
      flat
      role="link"
      label={[title, ...states, titles, ...facts].join(', ')}
      onPress={() => go('Order', { orderId: order.id })}
      testID="orders-row"
    >
      <Card title={title} aside={<OrderPills order={order} />}>
        <Row gap={4}>
          {order.lines.slice(0, MOST_PICTURES).map(line => (
            <Picture
              key={line.variantId}
              path={line.imagePath}
              alt=""
              width={PICTURE_WIDTH}
              style={styles.picture}
            />
          ))}
        </Row>
        <Stack gap={0}>
          <Text variant="small" weight="medium" numberOfLines={1}>
            {titles}
          </Text>
          <Text variant="small" colour="muted">
            {facts.join(' · ')}
          </Text>
        </Stack>
      </Card>
    </Tappable>
  );
}

const styles = StyleSheet.create({ picture: { width: PICTURE_WIDTH } });
