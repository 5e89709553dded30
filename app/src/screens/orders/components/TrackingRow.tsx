import type { Tracking } from '@shop/contract';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { Banner, showProblem } from '../../../components/design-system';
import { useOrdersText } from '../../../translations/orders';

export function TrackingRow({ tracking }: { tracking: Tracking }): ReactElement {
  const t = useOrdersText();
  const { carrier, number, url } = tracking;
  const action = url
    ? { label: t('track'), onPress: () => void Linking.openURL(url).catch(showProblem) }
    : undefined;
  return (
    <Banner icon={Truck} title={carrier} message={number} action={action} testID="order-tracking" />
  );
}
