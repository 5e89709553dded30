import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { QueryView } from '../../components/design-system';
import { Screen } from '../../components/layout';
import { useRegion } from '../../context/region';
import { useAddresses } from '../../services/addresses';
import { useBag } from '../../services/bag';
import { useCheckoutOptions } from '../../services/checkout';
import { useCheckoutText } from '../../translations/checkout';
import { EmptyBag } from '../bag/components/EmptyBag';
import { readDraft } from './checkout-draft';
import { CheckoutForm } from './components/CheckoutForm';

export function CheckoutScreen(): ReactElement {
  const t = useCheckoutText();
  const { code } = useRegion();
  const { query: bagQuery, bag, settled } = useBag();
  const options = useCheckoutOptions(bagQuery.data, settled);
  const addresses = useAddresses();
  const { data: draft } = useQuery({
    queryKey: ['checkout-draft', code],
    queryFn: () => readDraft(code),
    networkMode: 'always',
    gcTime: 0,
  });
  const isEmpty = bag?.lines.length === 0;
  if (bag && !isEmpty && options.data && draft) {
    return (
      <CheckoutForm
        bag={bag}
        options={options.data}
        addresses={addresses.data ?? []}
        draft={draft}
      />
    );
  }
  const waiting = bagQuery.data ? options : bagQuery;
  return (
    <Screen title={t('title')}>
      {isEmpty ? (
        <EmptyBag />
      ) : (
        <QueryView query={{ ...waiting, data: undefined }}>{() => null}</QueryView>
      )}
    </Screen>
  );
}
