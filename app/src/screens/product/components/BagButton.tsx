import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import type { ReactElement } from 'react';
import { CountBubble, IconButton } from '../../../components/design-system';
import { go } from '../../../navigation/go';
import { useBagCount } from '../../../services/bag';
import { useCommonText } from '../../../translations/common';

export function BagButton(): ReactElement {
  const t = useCommonText();
  const count = useBagCount();
  const label = t('dock.Bag');
  return (
    <IconButton
      icon={ShoppingBag}
      label={count > 0 ? t('dock.counted', { label, count }) : label}
      onPress={() => go('Bag')}
      testID="product-button-bag"
    >
      <CountBubble count={count} />
    </IconButton>
  );
}
