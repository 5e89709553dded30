import type { SignedIn } from '@shop/contract';
import { showSnackbar } from '../../components/design-system';
import { go } from '../../navigation/go';
import { finishJoin, type JoinOrigin } from '../../navigation/join';
import { bagChangedBySignIn } from '../../services/account';
import { signIn } from '../../services/session';
import { useJoinText } from '../../translations/join';

const { t } = useJoinText;

export async function completeJoin(signedIn: SignedIn, origin?: JoinOrigin): Promise<void> {
  await signIn(signedIn.token, signedIn.member);
  finishJoin(signedIn, origin);
  if (signedIn.isNewMember) return;
  // If the bag cannot be read now, its lines still carry their notices.
  void bagChangedBySignIn().then(
    changed =>
      changed && showSnackbar(t('merged'), { label: t('viewBag'), onPress: () => go('Bag') }),
    () => undefined,
  );
}
