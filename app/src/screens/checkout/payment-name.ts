import type { CardSummary } from '@shop/contract';
import { useCheckoutText } from '../../translations/checkout';

const TRANSLATED = ['card', 'wallet', 'payOnCollection', 'payOnDelivery', 'none'] as const;

/** A gateway's other methods keep the name that the gateway gives them. */
export function paymentName(methodId: string, gatewayLabel = methodId): string {
  const known = TRANSLATED.find(id => id === methodId);
  return known ? useCheckoutText.t(`methods.${known}`) : gatewayLabel;
}

export function cardName(card: CardSummary): string {
  return useCheckoutText.t('card.ending', card);
}
