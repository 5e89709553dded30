import { addressLines, isToPay, type Order } from '@shop/contract';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Banner,
  Icon,
  MotionView,
  Stack,
  Text,
  useEffectStyle,
} from '../../../components/design-system';
import { AmountRows } from '../../../components/features/AmountRows';
import { OrderLines } from '../../../components/features/OrderLines';
import { useSession } from '../../../context/session';
import { useFormat } from '../../../i18n/use-format';
import { refreshOrders } from '../../../services/orders';
import { colours, radius, space } from '../../../theme';
import { useCheckoutText } from '../../../translations/checkout';

function Handover({ order }: { order: Order }): ReactElement {
  const t = useCheckoutText();
  const { custom } = useFormat(order.region);
  const { store, address, deliveryDate, collectionCode } = order;
  const lines = store
    ? [store.name, `${store.address}, ${store.city}`, store.hours, t('done.waitForReady')]
    : address
      ? addressLines(address)
      : [];
  return (
    <Stack gap={4} style={styles.card}>
      <Text variant="small" colour="secondary">
        {t(store ? 'done.collectionCode' : 'done.arrives')}
      </Text>
      <Text variant="h2" selectable testID="confirmation-handover">
        {store
          ? collectionCode
          : deliveryDate &&
            custom(deliveryDate, { weekday: 'long', day: 'numeric', month: 'long' })}
      </Text>
      <Text variant="small" colour="secondary">
        {lines.join('\n')}
      </Text>
    </Stack>
  );
}

export function OrderAccepted({ order }: { order: Order }): ReactElement {
  const t = useCheckoutText();
  const { money } = useFormat(order.region);
  const { member, requireMember } = useSession();
  const rise = useEffectStyle('rise');
  const toPay = isToPay(order);
  return (
    <Stack gap={20} testID="confirmation-accepted">
      <Stack gap={8} style={styles.head}>
        <MotionView style={[styles.tick, rise]}>
          <Icon icon={Check} size={32} />
        </MotionView>
        <Text variant="h1" heading={2} align="center">
          {t('done.thanks')}
        </Text>
        <Text weight="medium" align="center" selectable testID="confirmation-number">
          {t('done.number', { number: order.number })}
        </Text>
        <Text variant="small" colour="muted" align="center">
          {t('done.mailed', { email: order.email })}
        </Text>
      </Stack>
      <Handover order={order} />
      {toPay && (
        <Banner
          tone="warning"
          message={`${t(`dueOn.${order.fulfilment}`)}: ${money(order.totalMinor)}`}
        />
      )}
      {order.pointsEarned > 0 && (
        <Banner
          tone="good"
          message={t(toPay ? 'done.willEarn' : 'done.earned', { count: order.pointsEarned })}
          testID="confirmation-points"
        />
      )}
      {!member && (
        <Banner
          title={t('done.joinTitle')}
          message={t('done.joinMessage')}
          action={{
            label: t('done.join'),
            onPress: () =>
              requireMember(() => void refreshOrders(), { email: order.email ?? undefined }),
            testID: 'confirmation-button-join',
          }}
        />
      )}
      <OrderLines lines={order.lines} region={order.region} />
      <AmountRows
        amounts={order}
        promoCode={order.promoCode}
        pickup={order.fulfilment === 'pickup'}
        region={order.region}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  head: { alignItems: 'center' },
  tick: {
    padding: space[16],
    marginBottom: space[4],
    borderRadius: radius.full,
    backgroundColor: colours.accent,
  },
  card: { padding: space[16], borderRadius: radius.button, backgroundColor: colours.tile },
});
