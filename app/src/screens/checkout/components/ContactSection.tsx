import type { ReactElement } from 'react';
import { BoundField, Button } from '../../../components/design-system';
import { useSession } from '../../../context/session';
import { useCheckoutText } from '../../../translations/checkout';
import type { Checkout } from '../hooks/use-checkout';
import { Section } from './Section';

/** Only a guest is asked; a member's order goes to their own address. */
export function ContactSection({ form }: Checkout): ReactElement | null {
  const t = useCheckoutText();
  const { member, requireMember } = useSession();
  if (member) return null;
  const signIn = (): void => requireMember(undefined, { email: form.getValues('email') });
  return (
    <Section
      title={t('contact.title')}
      action={
        <Button
          variant="text"
          compact
          label={t('contact.signIn')}
          onPress={signIn}
          testID="checkout-button-sign-in"
        />
      }
    >
      <BoundField
        control={form.control}
        name="email"
        label={t('contact.email')}
        hint={t('contact.hint')}
        inputMode="email"
        autoComplete="email"
        textContentType="emailAddress"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={254}
        testID="checkout-field-email"
      />
    </Section>
  );
}
