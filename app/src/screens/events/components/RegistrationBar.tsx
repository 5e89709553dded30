import type { LocalEvent } from '@shop/contract';
import { useState, type ReactElement } from 'react';
import {
  Banner,
  Button,
  ConfirmDialog,
  OfflineBanner,
  showSnackbar,
} from '../../../components/design-system';
import { describeProblem } from '../../../i18n/describe-problem';
import { requireMember } from '../../../navigation/join';
import { useSetRegistration } from '../../../services/events';
import { useOnline } from '../../../services/online';
import { useEventsText } from '../../../translations/events';
import { useEventStatus } from '../use-event-status';

export function RegistrationBar({ event }: { event: LocalEvent }): ReactElement {
  const t = useEventsText();
  const online = useOnline();
  const { availability } = useEventStatus(event);
  const change = useSetRegistration(event.id);
  const [confirming, setConfirming] = useState(false);
  const cancel = (): void => {
    setConfirming(false);
    change.mutate(false, { onSuccess: () => showSnackbar(t('cancelled')) });
  };
  return (
    <>
      <OfflineBanner />
      {online && change.error && <Banner tone="error" message={describeProblem(change.error)} />}
      {event.registered ? (
        <Button
          variant="outlined"
          label={t('cancel')}
          disabled={!online || availability === 'started'}
          busy={change.isPending}
          onPress={() => setConfirming(true)}
          testID="event-button-cancel"
        />
      ) : (
        <Button
          label={t('register')}
          disabled={!online || availability !== 'open'}
          busy={change.isPending}
          onPress={() => requireMember(() => change.mutate(true))}
          testID="event-button-register"
        />
      )}
      <ConfirmDialog
        danger
        visible={confirming}
        title={t('confirmCancel.title')}
        message={t('confirmCancel.message')}
        confirmLabel={t('cancel')}
        cancelLabel={t('confirmCancel.keep')}
        onConfirm={cancel}
        onClose={() => setConfirming(false)}
      />
    </>
  );
}
