import { dropOpensAt } from '@shop/contract';
import { useEffect } from 'react';
import { showProblem } from '../../components/design-system';
import { useSession } from '../../context/session';
import { go } from '../../navigation/go';
import { push } from '../../services/device/push';
import { useDropAlerts, usePushPermission } from '../../services/drops';
import { serverNow } from '../../services/server-clock';
import { useDropsText } from '../../translations/drops';

let scheduling = Promise.resolve();

/** Keeps the device's alarms equal to the shopper's Notify me list, and opens a pressed one. */
export function DropAlarmKeeper(): null {
  const t = useDropsText();
  const { member, hasToken } = useSession();
  const permission = usePushPermission();
  const alerts = useDropAlerts().data?.items;
  const isMember = member !== null;
  const isSilent = !hasToken || member?.notifications.dropAlerts === false;

  useEffect(() => push.onMessage(({ productId }) => go('Product', { productId })), []);

  useEffect(() => {
    // Until both are known, as on a start without a connection, the alarms stay as they are.
    if (!isSilent && !(alerts && permission)) return;
    const wanted = !isSilent && permission === 'granted' ? (alerts ?? []) : [];
    const alarms = wanted
      .map(({ drop, product }) => ({
        id: drop.id,
        title: product.title,
        body: t('alarm'),
        productId: product.id,
        at: Date.parse(dropOpensAt(drop, isMember)) - serverNow() + Date.now(),
      }))
      .filter(({ at }) => at > Date.now());
    scheduling = scheduling.then(() => push.schedule(alarms, t('title'))).catch(showProblem);
  }, [alerts, permission, isSilent, isMember, t]);

  return null;
}
