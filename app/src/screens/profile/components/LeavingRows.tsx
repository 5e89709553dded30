import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import {
  Banner,
  ConfirmDialog,
  MenuRow,
  showSnackbar,
  Stack,
} from '../../../components/design-system';
import { useSession } from '../../../context/session';
import { describeProblem } from '../../../i18n/describe-problem';
import { deleteAccount } from '../../../services/account';
import { hasProblem } from '../../../services/api-failure';
import { useProfileText } from '../../../translations/profile';

/** Stays mounted for a guest too, so that the dialog can close after the member is gone. */
export function LeavingRows(): ReactElement {
  const t = useProfileText();
  const { member, signOut } = useSession();
  const [asking, setAsking] = useState(false);
  const deleting = useMutation({
    mutationFn: deleteAccount,
    onSuccess() {
      setAsking(false);
      showSnackbar(t('delete.done'));
    },
    onError: error => hasProblem(error, 'unauthenticated') && setAsking(false),
  });
  const leave = (): void => void signOut().then(() => showSnackbar(t('signedOut')));

  function ask(): void {
    deleting.reset();
    setAsking(true);
  }

  return (
    <>
      {member && (
        <Stack gap={0}>
          <MenuRow
            icon={LogOut}
            label={t('signOut')}
            trailing={false}
            onPress={leave}
            testID="profile-row-sign-out"
          />
          <MenuRow
            icon={Trash}
            label={t('delete.title')}
            danger
            onPress={ask}
            testID="profile-row-delete"
          />
        </Stack>
      )}
      <ConfirmDialog
        visible={asking}
        danger
        title={t('delete.question')}
        message={t('delete.message')}
        confirmLabel={t('delete.title')}
        cancelLabel={t('delete.keep')}
        busy={deleting.isPending}
        onConfirm={() => deleting.mutate()}
        onClose={() => setAsking(false)}
      >
        {deleting.error && <Banner tone="error" message={describeProblem(deleting.error)} />}
      </ConfirmDialog>
    </>
  );
}
