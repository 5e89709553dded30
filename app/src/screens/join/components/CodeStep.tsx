import { SIGN_IN_CODE_LENGTH as length, SIGN_IN_CODE_MINUTES as minutes } from '@shop/contract';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { Banner, Button, Row, Text } from '../../../components/design-system';
import { useRegion } from '../../../context/region';
import { redeemCode, requestCode } from '../../../services/account';
import { hasProblem } from '../../../services/api-failure';
import { useJoinText } from '../../../translations/join';
import { completeJoin } from '../complete-join';
import { describeRefusal } from '../describe-refusal';
import { CodeField } from './CodeField';
import { DemoNote } from './DemoNote';

export function CodeStep({
  email,
  onChangeEmail,
}: {
  email: string;
  onChangeEmail: () => void;
}): ReactElement {
  const t = useJoinText();
  const region = useRegion();
  const input = useRef<TextInput>(null);
  const [code, setCode] = useState('');
  const [fault, setFault] = useState<string>();

  function startOver(): void {
    setCode('');
    input.current?.focus();
  }

  const resending = useMutation({
    mutationFn: () => requestCode(email, region.code),
    onMutate: () => setFault(undefined),
    onSuccess: startOver,
    onError: error => setFault(describeRefusal(error)),
  });
  const signingIn = useMutation({
    mutationFn: async (entered: string) =>
      completeJoin(await redeemCode(email, entered, region.code)),
    onMutate: resending.reset,
    onError(error) {
      setFault(describeRefusal(error));
      // After a lost connection the code is still good, and stays for another try.
      if (hasProblem(error, 'wrong_code', 'code_expired')) startOver();
    },
  });

  function submit(entered: string): void {
    if (entered.length < length) setFault(t('code.incomplete', { length }));
    else if (!signingIn.isPending) signingIn.mutate(entered);
  }

  function change(entered: string): void {
    if (entered === code) return;
    setCode(entered);
    setFault(undefined);
    if (entered.length === length) submit(entered);
  }

  return (
    <>
      <Text colour="secondary">{t('code.sentTo', { email, length, minutes })}</Text>
      <CodeField
        ref={input}
        label={t('code.label')}
        value={code}
        error={fault}
        onChange={change}
        onSubmit={() => submit(code)}
      />
      {resending.isSuccess && <Banner tone="good" message={t('code.resent')} />}
      <Button
        label={t('code.submit')}
        busy={signingIn.isPending}
        onPress={() => submit(code)}
        testID="join-button-sign-in"
      />
      <Row wrap spread>
        <Button
          variant="text"
          compact
          label={t('code.resend')}
          busy={resending.isPending}
          onPress={() => resending.mutate()}
          testID="join-button-resend"
        />
        <Button
          variant="text"
          compact
          label={t('code.changeEmail')}
          onPress={onChangeEmail}
          testID="join-button-change-email"
        />
      </Row>
      <DemoNote />
    </>
  );
}
