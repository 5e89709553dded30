import type { CheckoutOptions, Quote, QuoteRequest, SavedAddress } from '@shop/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useForm, useWatch, type FieldErrors, type UseFormReturn } from 'react-hook-form';
import { blankAddress } from '../../../components/features/AddressFields';
import { useRegion } from '../../../context/region';
import { useSession } from '../../../context/session';
import type { BagView } from '../../../services/bag-edits';
import { useQuote } from '../../../services/checkout';
import { BLANK_CARD } from '../card-entry';
import { writeDraft, type CheckoutDraft } from '../checkout-draft';
import {
  checkoutErrors,
  choicesFrom,
  quoteRequestFor,
  type CheckoutValues,
  type Choices,
} from '../checkout-values';

export interface CheckoutSources {
  bag: BagView;
  options: CheckoutOptions;
  addresses: SavedAddress[];
  draft: Partial<CheckoutDraft>;
}

export interface Checkout extends CheckoutSources {
  form: UseFormReturn<CheckoutValues>;
  choices: Choices;
  quoteRequest: QuoteRequest;
  quote: UseQueryResult<Quote>;
  /** False when points and a voucher cover everything. */
  mustPay: boolean;
}

export function useCheckout(sources: CheckoutSources): Checkout {
  const region = useRegion();
  const { member } = useSession();
  // The rules depend on choices that are derived from the form itself, further down.
  const errorsOf = useRef<(values: CheckoutValues) => FieldErrors<CheckoutValues>>(() => ({}));
  const form = useForm<CheckoutValues>({
    resolver: values => {
      const errors = errorsOf.current(values);
      return Object.keys(errors).length > 0 ? { values: {}, errors } : { values, errors: {} };
    },
    defaultValues: {
      email: '',
      fulfilment: null,
      storeId: null,
      addressId: null,
      address: blankAddress(region.countries[0] ?? '', member?.displayName),
      saveAddress: false,
      payWith: null,
      points: '',
      voucherId: null,
      ...sources.draft,
      card: BLANK_CARD,
      saveCard: false,
    },
  });
  const { control, subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => writeDraft(region.code, values),
      }),
    [subscribe, region.code],
  );

  const [fulfilment, storeId, addressId, payWith, voucherId, points] = useWatch({
    control,
    name: ['fulfilment', 'storeId', 'addressId', 'payWith', 'voucherId', 'points'],
  });
  const addresses = sources.addresses.filter(({ country }) => region.countries.includes(country));
  const choices = choicesFrom(
    { fulfilment, storeId, addressId, payWith, voucherId },
    sources.options,
    addresses,
  );
  const quoteRequest = quoteRequestFor(choices, member ? Number(points) : 0, sources.bag);
  const quote = useQuote(sources.bag, quoteRequest);
  const mustPay = quote.data?.totalMinor !== 0;
  useEffect(() => {
    errorsOf.current = values => checkoutErrors(values, choices, { isGuest: !member, mustPay });
  });
  return { ...sources, addresses, form, choices, quoteRequest, quote, mustPay };
}
