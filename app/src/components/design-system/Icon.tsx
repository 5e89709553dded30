import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { colours, sizes, type Colour } from '../../theme';

/** The default export of `lucide-react-native/icons/<name>`. */
export type Glyph = LucideIcon;

interface IconProps {
  icon: Glyph;
  size?: number;
  colour?: Colour;
  filled?: boolean;
}

export const Icon = memo(function Icon({
  icon: Drawing,
  size = 24,
  colour = 'ink',
  filled,
}: IconProps): ReactElement {
  const color = colours[colour];
  return (
    <View aria-hidden>
      <Drawing
        size={size}
        color={color}
        strokeWidth={sizes.outline}
        fill={filled ? color : 'none'}
      />
    </View>
  );
});
