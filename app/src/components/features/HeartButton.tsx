import type { ProductCard } from '@shop/contract';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { haptic } from '../../services/device/haptics';
import { saveHeart, useHearted } from '../../services/wishlist';
import { useWishlistText } from '../../translations/wishlist';
import { IconButton, showProblem } from '../design-system';

interface HeartButtonProps {
  card: Pick<ProductCard, 'id' | 'title' | 'colourwayId'>;
  /** The size to keep with it. */
  variantId?: string;
  variant?: 'raised' | 'plain';
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function HeartButton({
  card,
  variantId,
  variant = 'plain',
  style,
  testID = 'card-button-heart',
}: HeartButtonProps): ReactElement {
  const t = useWishlistText();
  const hearted = useHearted(card.id);
  const toggle = (): void => {
    haptic('tap');
    saveHeart(card.id, hearted ? null : { colourwayId: card.colourwayId, variantId }).catch(
      showProblem,
    );
  };
  return (
    <IconButton
      icon={Heart}
      variant={variant}
      filled={hearted}
      selected={hearted}
      label={t('save', { title: card.title })}
      onPress={toggle}
      style={style}
      testID={testID}
    />
  );
}
