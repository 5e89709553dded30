import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import {
  Button,
  OfflineBanner,
  QueryView,
  SkeletonRows,
  Text,
} from '../../components/design-system';
import { AmountRows } from '../../components/features/AmountRows';
import { SideBySide } from '../../components/features/SideBySide';
import { Screen } from '../../components/layout';
import { useLayout } from '../../hooks/use-layout';
import { useFormat } from '../../i18n/use-format';
import { go } from '../../navigation/go';
import { refreshBag, useBag } from '../../services/bag';
import type { BagView } from '../../services/bag-edits';
import { useOnline } from '../../services/online';
import { useBagText } from '../../translations/bag';
import { useCommonText } from '../../translations/common';
import { BagLineRow } from './components/BagLineRow';
import { DeliveryNote } from './components/DeliveryNote';
import { EmptyBag } from './components/EmptyBag';
import { PendingOrderBanner } from './components/PendingOrderBanner';
import { PromoCode } from './components/PromoCode';

function CheckoutButton({ bag }: { bag: BagView }): ReactElement {
  const t = useBagText();
  const common = useCommonText();
  const { money } = useFormat();
  const online = useOnline();
  const blocked = bag.lines.some(line => line.blocked);
  return (
    <>
      {blocked && (
        <Text variant="small" colour="danger" align="center">
          {t('blocked')}
        </Text>
      )}
      <Button
        label={online ? t('checkout', { total: money(bag.totals.totalMinor) }) : common('offline')}
        disabled={blocked || !online}
        onPress={() => go('Checkout')}
        testID="bag-button-checkout"
      />
    </>
  );
}

export function BagScreen(): ReactElement {
  const t = useBagText();
  const { isWide } = useLayout();
  const { query, bag } = useBag();
  useFocusEffect(useCallback(() => void refreshBag(), []));
  const checkout = bag && bag.lines.length > 0 && <CheckoutButton bag={bag} />;
  return (
    <Screen
      title={t('title')}
      width={isWide ? 'wide' : 'text'}
      footer={!isWide && checkout}
      testID="bag-screen"
    >
      <QueryView
        query={{ ...query, data: bag }}
        skeleton={<SkeletonRows count={3} height={148} />}
        isEmpty={({ lines }) => lines.length === 0}
        empty={<EmptyBag />}
      >
        {shown => (
          <SideBySide
            summary={
              <>
                <DeliveryNote bag={shown} />
                <PromoCode promo={shown.promo} />
                <AmountRows amounts={shown.totals} promoCode={shown.promo?.code} />
                {isWide && checkout}
              </>
            }
          >
            <OfflineBanner updatedAt={query.dataUpdatedAt} />
            <PendingOrderBanner orderId={shown.pendingOrderId} />
            {shown.lines.map(line => (
              <BagLineRow key={line.variantId} line={line} />
            ))}
          </SideBySide>
        )}
      </QueryView>
    </Screen>
  );
}
