import type { PaymentMethod } from '@shop/contract';
import CreditCard from 'lucide-react-native/icons/credit-card';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import {
  Banner,
  BoundField,
  Checkbox,
  MenuRow,
  Row,
  Sheet,
  Stack,
} from '../../../components/design-system';
import { useSession } from '../../../context/session';
import { serverNow } from '../../../services/server-clock';
import { useCheckoutText } from '../../../translations/checkout';
import { digitsOf, formatCardNumber, formatExpiry } from '../card-entry';
import type { Checkout } from '../hooks/use-checkout';

type CardFieldsProps = Pick<Checkout, 'form'> & { method: PaymentMethod };

function TestCards({ form, method }: CardFieldsProps): ReactElement {
  const t = useCheckoutText();
  const [open, setOpen] = useState(false);
  const fillIn = (number: string): void => {
    const expiry = formatExpiry(`12/${new Date(serverNow()).getFullYear() + 2}`);
    form.setValue('card', { number: formatCardNumber(number), expiry, securityCode: '123' });
    form.clearErrors('card');
    setOpen(false);
  };
  return (
    <>
      <Banner
        tone="info"
        message={t('test.notice')}
        action={{
          label: t('test.cards'),
          onPress: () => setOpen(true),
          testID: 'checkout-button-test-cards',
        }}
      />
      <Sheet visible={open} title={t('test.cards')} onClose={() => setOpen(false)}>
        <Stack gap={0}>
          {method.testCards.map(({ number, outcome }) => (
            <MenuRow
              key={number}
              label={t(`test.${outcome}`)}
              detail={formatCardNumber(number)}
              onPress={() => fillIn(number)}
              testID={`checkout-test-card-${outcome}`}
            />
          ))}
        </Stack>
      </Sheet>
    </>
  );
}

export function CardFields({ form, method }: CardFieldsProps): ReactElement {
  const t = useCheckoutText();
  const { member } = useSession();
  const { control } = form;
  const { field: consent } = useController({ control, name: 'saveCard' });
  return (
    <Stack gap={16}>
      {method.test && <TestCards form={form} method={method} />}
      <BoundField
        control={control}
        name="card.number"
        label={t('card.number')}
        icon={CreditCard}
        format={formatCardNumber}
        inputMode="numeric"
        autoComplete="cc-number"
        testID="checkout-field-card-number"
      />
      <Row gap={12} style={styles.pair}>
        <BoundField
          control={control}
          name="card.expiry"
          label={t('card.expiry')}
          placeholder={t('card.expiryShape')}
          format={formatExpiry}
          inputMode="numeric"
          autoComplete="cc-exp"
          style={styles.half}
          testID="checkout-field-card-expiry"
        />
        <BoundField
          control={control}
          name="card.securityCode"
          label={t('card.securityCode')}
          format={digitsOf}
          maxLength={4}
          inputMode="numeric"
          autoComplete="cc-csc"
          style={styles.half}
          testID="checkout-field-card-code"
        />
      </Row>
      {member && (
        <Checkbox
          label={t('card.remember')}
          detail={t('card.rememberDetail')}
          value={consent.value}
          onChange={consent.onChange}
          testID="checkout-check-save-card"
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ pair: { alignItems: 'flex-start' }, half: { flex: 1 } });
