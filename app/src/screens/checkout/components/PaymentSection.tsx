import type { ReactElement } from 'react';
import {
  Banner,
  Button,
  RadioList,
  showProblem,
  type Choice,
} from '../../../components/design-system';
import { forgetSavedCard } from '../../../services/checkout';
import { useCheckoutText } from '../../../translations/checkout';
import { SAVED_CARD } from '../checkout-values';
import type { Checkout } from '../hooks/use-checkout';
import { cardName, paymentName } from '../payment-name';
import { CardFields } from './CardFields';
import { Section } from './Section';

export function PaymentSection({ form, choices, options, mustPay }: Checkout): ReactElement | null {
  const t = useCheckoutText();
  if (!mustPay) return null;
  const { methods, payWith } = choices;
  const { savedCard } = options;
  const ways: Choice<string>[] = methods.map(({ id, label, kind }) => ({
    value: id,
    label: paymentName(id, label),
    detail: kind === 'card' ? undefined : t(`payment.${kind}`),
    testID: `checkout-payment-${id}`,
  }));
  if (savedCard && methods.some(({ id }) => id === savedCard.method)) {
    ways.unshift({
      value: SAVED_CARD,
      label: cardName(savedCard),
      testID: 'checkout-payment-saved',
    });
  }
  const usesSaved = payWith === SAVED_CARD;
  const method = methods.find(({ id }) => id === (usesSaved ? savedCard?.method : payWith));
  const typesCard = !usesSaved && method?.kind === 'card';
  const forget = (): void => void forgetSavedCard().catch(showProblem);
  return (
    <Section
      title={t('payment.title')}
      action={
        usesSaved && <Button variant="text" compact label={t('card.forget')} onPress={forget} />
      }
    >
      {ways.length === 0 ? (
        <Banner tone="warning" message={t('payment.none')} />
      ) : (
        <RadioList
          label={t('payment.title')}
          options={ways}
          value={payWith}
          onChange={way => form.setValue('payWith', way)}
        />
      )}
      {typesCard && <CardFields form={form} method={method} />}
      {!typesCard && method?.test && <Banner tone="info" message={t('test.notice')} />}
    </Section>
  );
}
