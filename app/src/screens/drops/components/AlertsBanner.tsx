import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { Banner, showProblem } from '../../../components/design-system';
import { useSession } from '../../../context/session';
import { go } from '../../../navigation/go';
import { askForPushPermission, useDropAlerts, usePushPermission } from '../../../services/drops';
import { useDropsText } from '../../../translations/drops';

/** Says why a saved Notify me will not ring. */
export function AlertsBanner(): ReactElement | null {
  const t = useDropsText();
  const isMuted = useSession().member?.notifications.dropAlerts === false;
  const permission = usePushPermission();
  const waits = useDropAlerts().data?.items.some(({ drop }) => drop.state === 'upcoming');
  const reason = isMuted ? 'muted' : permission;
  if (!waits || !reason || reason === 'granted') return null;
  const actions = {
    muted: { label: t('profile'), onPress: () => go('Profile') },
    unasked: { label: t('allow'), onPress: () => void askForPushPermission().catch(showProblem) },
    denied: undefined,
  };
  return (
    <Banner
      tone="warning"
      icon={BellOff}
      message={t(reason)}
      action={actions[reason]}
      testID="drops-banner-silent"
    />
  );
}
