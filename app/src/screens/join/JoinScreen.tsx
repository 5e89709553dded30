import UserCheck from 'lucide-react-native/icons/user-check';
import { useState, type ReactElement } from 'react';
import { Notice, OfflineBanner, Text } from '../../components/design-system';
import { BackButton, Screen } from '../../components/layout';
import { useSession } from '../../context/session';
import { goInstead } from '../../navigation/go';
import { suggestedJoinEmail } from '../../navigation/join';
import { useJoinText } from '../../translations/join';
import { CodeStep } from './components/CodeStep';
import { EmailStep } from './components/EmailStep';
import { useProviderSignIn } from './hooks/use-provider-sign-in';

export function JoinScreen(): ReactElement {
  const t = useJoinText();
  const [arrivedSignedIn] = useState(useSession().member !== null);
  const [email, setEmail] = useState(suggestedJoinEmail);
  const [codeSent, setCodeSent] = useState(false);
  const providers = useProviderSignIn();
  const changeEmail = (): void => setCodeSent(false);

  function step(): ReactElement {
    if (arrivedSignedIn) {
      const action = { label: t('already.action'), onPress: () => goInstead('Profile') };
      return <Notice icon={UserCheck} title={t('already.title')} action={action} />;
    }
    if (providers.isFinishing) return <Notice icon={UserCheck} title={t('finishing')} />;
    if (codeSent) return <CodeStep email={email} onChangeEmail={changeEmail} />;
    const onSent = (sentTo: string): void => {
      setEmail(sentTo);
      setCodeSent(true);
    };
    return <EmailStep email={email} onSent={onSent} providers={providers} />;
  }

  return (
    <Screen
      title={t('title')}
      hideTitle
      width="form"
      left={codeSent ? <BackButton onPress={changeEmail} /> : <BackButton close />}
      testID="join-screen"
    >
      <OfflineBanner />
      <Text variant="h1" heading={1}>
        {t(codeSent ? 'code.title' : 'title')}
      </Text>
      {step()}
    </Screen>
  );
}
