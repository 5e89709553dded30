import { zodResolver } from '@hookform/resolvers/zod';
import { emailSchema } from '@shop/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Banner, BoundField, Button, Text } from '../../../components/design-system';
import { useRegion, useShop } from '../../../context/region';
import { requestCode } from '../../../services/account';
import { useJoinText } from '../../../translations/join';
import { describeRefusal } from '../describe-refusal';
import type { ProviderSignIn } from '../hooks/use-provider-sign-in';
import { DemoNote } from './DemoNote';
import { MemberPerks } from './MemberPerks';

const resolver = zodResolver(z.object({ email: emailSchema }));

interface EmailStepProps {
  email: string;
  onSent: (email: string) => void;
  providers: ProviderSignIn;
}

export function EmailStep({ email, onSent, providers }: EmailStepProps): ReactElement {
  const t = useJoinText();
  const { signInProviders } = useShop();
  const region = useRegion();
  const { control, handleSubmit, setValue } = useForm({ resolver, defaultValues: { email } });
  const sending = useMutation({
    mutationFn: (to: string) => requestCode(to, region.code),
    onSuccess: (_, to) => onSent(to),
  });
  const send = (): void => {
    if (!sending.isPending) void handleSubmit(values => sending.mutate(values.email))();
  };
  const error = sending.error ?? providers.error;
  return (
    <>
      <Text colour="secondary">{t('pitch')}</Text>
      <BoundField
        control={control}
        name="email"
        label={t('email')}
        invalidMessage={t('emailInvalid')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus={signInProviders.length === 0}
        enterKeyHint="send"
        onSubmitEditing={send}
        testID="join-field-email"
      />
      {!!error && <Banner tone="error" message={describeRefusal(error)} testID="join-error" />}
      <Button
        label={t('sendCode')}
        busy={sending.isPending}
        onPress={send}
        testID="join-button-send"
      />
      {signInProviders.length > 0 && (
        <Text variant="small" colour="muted" align="center">
          {t('or')}
        </Text>
      )}
      {signInProviders.map(({ id, label }) => (
        <Button
          key={id}
          variant="outlined"
          label={t('provider', { name: label })}
          busy={providers.openingId === id}
          onPress={() => providers.open(id)}
          testID={`join-provider-${id}`}
        />
      ))}
      <MemberPerks />
      <DemoNote onPickStaff={staff => setValue('email', staff, { shouldValidate: true })} />
    </>
  );
}
