import type { Member, NotificationSettings } from '@shop/contract';
import type { ReactElement } from 'react';
import { showSnackbar, Switch } from '../../../components/design-system';
import { describeProblem } from '../../../i18n/describe-problem';
import { useChangeMember } from '../../../services/account';
import { useProfileText } from '../../../translations/profile';

interface NotificationSwitchProps {
  member: Member;
  setting: keyof NotificationSettings;
}

/** Moves at once, and moves back if the change is not saved. */
export function NotificationSwitch({ member, setting }: NotificationSwitchProps): ReactElement {
  const t = useProfileText();
  const saving = useChangeMember();
  const wanted = saving.isPending ? saving.variables.notifications?.[setting] : undefined;
  const onError = (error: unknown): void => showSnackbar(describeProblem(error));
  return (
    <Switch
      label={t(`notify.${setting}`)}
      detail={t(`notify.${setting}Detail`)}
      value={wanted ?? member.notifications[setting]}
      onChange={value => saving.mutate({ notifications: { [setting]: value } }, { onError })}
      testID={`profile-switch-${setting}`}
    />
  );
}
