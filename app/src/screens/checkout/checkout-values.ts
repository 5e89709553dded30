import {
  addressFaults,
  emailSchema,
  methodSuits,
  type Address,
  type CheckoutOptions,
  type Fulfilment,
  type PaymentMethod,
  type QuoteRequest,
  type SavedAddress,
} from '@shop/contract';
import type { FieldError, FieldErrors } from 'react-hook-form';
import type { BagView } from '../../services/bag-edits';
import { useCheckoutText } from '../../translations/checkout';
import { cardFaults, type TypedCard } from './card-entry';

export const NEW_ADDRESS = 'new';
export const SAVED_CARD = 'savedCard';

/** What the shopper has typed and chosen. `null` is "not chosen yet", for which there is a default. */
export interface CheckoutValues {
  email: string;
  fulfilment: Fulfilment | null;
  storeId: string | null;
  addressId: string | null;
  address: Address;
  saveAddress: boolean;
  payWith: string | null;
  card: TypedCard;
  saveCard: boolean;
  points: string;
  voucherId: string | null;
}

/** What would be ordered now: the shopper's choices where they still hold, else the defaults. */
export interface Choices {
  fulfilment: Fulfilment;
  storeId: string | null;
  addressId: string;
  /** The ways to pay that suit the fulfilment. */
  methods: PaymentMethod[];
  /** A method's id, or `SAVED_CARD`. */
  payWith: string | null;
  voucherId: string | null;
}

type Chosen = Pick<
  CheckoutValues,
  'fulfilment' | 'storeId' | 'addressId' | 'payWith' | 'voucherId'
>;

function firstOffered<T extends string>(
  offered: T[],
  wishes: (string | null | undefined)[],
): T | null {
  return (wishes.find(wish => offered.includes(wish as T)) as T | undefined) ?? null;
}

export function choicesFrom(
  chosen: Chosen,
  options: CheckoutOptions,
  addresses: SavedAddress[],
): Choices {
  const { lastChoice: last, savedCard } = options;
  const storeIds = options.stores
    .filter(store => store.shortLines.length === 0)
    .map(({ id }) => id);
  const possible: Fulfilment[] = [
    ...(options.delivery.shortLines.length === 0 ? (['delivery'] as const) : []),
    ...(options.stores.length > 0 ? (['pickup'] as const) : []),
  ];
  const lastFulfilment = storeIds.length > 0 ? last?.fulfilment : null;
  const fulfilment =
    firstOffered(possible, [chosen.fulfilment, lastFulfilment, ...possible]) ?? 'delivery';

  const addressIds = [...addresses.map(({ id }) => id), NEW_ADDRESS];
  const methods = options.paymentMethods.filter(({ id }) => methodSuits(id, fulfilment));
  const methodIds = methods.map(({ id }) => id);
  const ways =
    savedCard && methodIds.includes(savedCard.method) ? [SAVED_CARD, ...methodIds] : methodIds;
  const lastWay = last?.paymentMethod === savedCard?.method ? SAVED_CARD : last?.paymentMethod;
  return {
    fulfilment,
    storeId:
      fulfilment === 'pickup' ? firstOffered(storeIds, [chosen.storeId, last?.storeId]) : null,
    addressId:
      firstOffered(addressIds, [chosen.addressId, last?.addressId, ...addressIds]) ?? NEW_ADDRESS,
    methods,
    payWith: firstOffered(ways, [chosen.payWith, lastWay, ...ways]),
    voucherId: firstOffered(
      options.vouchers.map(({ id }) => id),
      [chosen.voucherId],
    ),
  };
}

export function quoteRequestFor(
  { fulfilment, storeId, voucherId }: Choices,
  points: number,
  bag: BagView,
): QuoteRequest {
  const promoCode = bag.promo && !bag.promo.refusal ? bag.promo.code : null;
  return { fulfilment, storeId, voucherId, promoCode, points };
}

export function typesCard({ methods, payWith }: Choices): boolean {
  return methods.some(method => method.id === payWith && method.kind === 'card');
}

export function checkoutErrors(
  values: CheckoutValues,
  choices: Choices,
  { isGuest, mustPay }: { isGuest: boolean; mustPay: boolean },
): FieldErrors<CheckoutValues> {
  const { t } = useCheckoutText;
  const error = (message: string): FieldError => ({ type: 'invalid', message });
  const delivers = choices.fulfilment === 'delivery';
  const typesAddress = delivers && choices.addressId === NEW_ADDRESS;
  const address = typesAddress ? Object.entries(addressFaults(values.address)) : [];
  const card = mustPay && typesCard(choices) ? cardFaults(values.card) : [];
  return {
    ...(isGuest &&
      !emailSchema.safeParse(values.email).success && { email: error(t('contact.invalid')) }),
    ...(!delivers && !choices.storeId && { storeId: error(t('pickup.missing')) }),
    ...(address.length > 0 && {
      address: Object.fromEntries(address.map(([field, type]) => [field, { type }])),
    }),
    ...(card.length > 0 && {
      card: Object.fromEntries(card.map(field => [field, error(t(`card.invalid.${field}`))])),
    }),
  };
}
