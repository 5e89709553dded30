import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import type { ReactElement } from 'react';
import { Notice } from '../../../components/design-system';
import { goInstead } from '../../../navigation/go';
import { useBagText } from '../../../translations/bag';

export function EmptyBag(): ReactElement {
  const t = useBagText();
  const action = { label: t('empty.action'), onPress: () => goInstead('Shop') };
  return (
    <Notice
      icon={ShoppingBag}
      title={t('empty.title')}
      message={t('empty.message')}
      action={action}
      testID="bag-empty"
    />
  );
}
