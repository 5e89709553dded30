import { EXCHANGE_HOLD_DAYS, type Order, type Returnable } from '@shop/contract';
import type { ReactElement } from 'react';
import {
  Divider,
  QueryView,
  Select,
  Skeleton,
  Stack,
  Stepper,
  Text,
} from '../../../components/design-system';
import { useFormat } from '../../../i18n/use-format';
import { useOrdersText } from '../../../translations/orders';
import type { ReturnForm } from '../hooks/use-return-form';
import { ArticleRow } from './ArticleRow';
import { Card } from './Card';
import { RefundRows } from './RefundRows';

const REASONS = ['small', 'large', 'unlike', 'faulty', 'wrong', 'mind'] as const;
const REFUND = 'refund';

function ItemChoice({ item, form }: { item: Returnable; form: ReturnForm }): ReactElement {
  const t = useOrdersText();
  const picked = form.pickedOf(item);
  const sizes = item.otherSizes.map(({ variantId, size, available }) => ({
    value: variantId,
    label: t('returns.exchangeFor', { size }),
    detail: available < picked.quantity ? t('form.left', { count: available }) : undefined,
    disabled: available < picked.quantity,
  }));
  return (
    <Stack testID="return-item">
      <ArticleRow article={item} notes={[t('form.held', { count: item.quantity })]}>
        <Stepper
          label={t('form.quantity', { item: `${item.title} ${item.size}` })}
          min={0}
          max={item.quantity}
          value={picked.quantity}
          onChange={quantity => form.pick(item, { ...picked, quantity })}
          testID="return-quantity"
        />
      </ArticleRow>
      {picked.quantity > 0 && sizes.length > 0 && !form.withdrawal && (
        <Select
          label={t('form.outcome')}
          options={[{ value: REFUND, label: t('form.refund') }, ...sizes]}
          value={picked.exchangeVariantId ?? REFUND}
          onChange={value =>
            form.pick(item, { ...picked, exchangeVariantId: value === REFUND ? null : value })
          }
          testID="return-select-outcome"
        />
      )}
      <Divider />
    </Stack>
  );
}

interface ReturnFieldsProps {
  order: Order;
  items: Returnable[];
  form: ReturnForm;
}

export function ReturnFields({ order, items, form }: ReturnFieldsProps): ReactElement {
  const t = useOrdersText();
  const { money } = useFormat(order.region);
  const reasons = REASONS.map(key => t(`form.reasons.${key}`)).map(label => ({
    value: label,
    label,
  }));
  const { returnFeeMinor: fee, store } = order;
  return (
    <>
      <Text colour="secondary">
        {t('form.choose')} {fee > 0 ? t('form.fee', { fee: money(fee) }) : t('form.free')}
      </Text>
      {items.map(item => (
        <ItemChoice key={item.variantId} item={item} form={form} />
      ))}
      <Select
        label={t('form.reason')}
        options={[{ value: '', label: t('form.noReason') }, ...reasons]}
        value={form.reason}
        onChange={form.setReason}
        testID="return-select-reason"
      />
      {form.hasLines && (
        <Card title={t('form.summary')}>
          <QueryView query={form.quote} skeleton={<Skeleton height={52} />}>
            {refund =>
              (!form.hasExchange || Object.values(refund).some(Boolean)) && (
                <>
                  <RefundRows refund={refund} region={order.region} />
                  <Text variant="small" colour="muted">
                    {t('form.whenItArrives')}
                  </Text>
                </>
              )
            }
          </QueryView>
          {form.hasExchange && (
            <Text variant="small" colour="secondary">
              {t(store ? 'form.exchangeAtStore' : 'form.exchange', {
                days: EXCHANGE_HOLD_DAYS,
                store: store?.name,
              })}
            </Text>
          )}
        </Card>
      )}
    </>
  );
}
