import type { ReactElement } from 'react';
import {
  Platform,
  StyleSheet,
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { colours, radius } from '../../theme';
import { MotionView, useCalmMotion, useEffectStyle } from './animation';
import { Stack } from './Stack';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  aspectRatio?: number;
  style?: StyleProp<ViewStyle>;
}

export function Skeleton({
  width,
  aspectRatio,
  height = aspectRatio ? undefined : 16,
  style,
}: SkeletonProps): ReactElement {
  const sweep = useEffectStyle('sweep');
  const calm = useCalmMotion();
  return (
    <View aria-hidden style={[styles.shape, { width, height, aspectRatio }, style]}>
      {!calm && <MotionView style={[StyleSheet.absoluteFill, styles.band, sweep]} />}
    </View>
  );
}

export function SkeletonRows({
  count = 5,
  height = 64,
}: {
  count?: number;
  height?: number;
}): ReactElement {
  return (
    <Stack>
      {Array.from({ length: count }, (_, index) => (
        <Skeleton key={index} height={height} />
      ))}
    </Stack>
  );
}

const GRADIENT = Platform.OS === 'web' ? 'backgroundImage' : 'experimental_backgroundImage';

const styles = StyleSheet.create({
  shape: {
    overflow: 'hidden',
    borderRadius: radius.tile,
    backgroundColor: colours.sand,
    opacity: 0.6,
  },
  band: { [GRADIENT]: `linear-gradient(90deg, ${colours.sand}, ${colours.tile}, ${colours.sand})` },
});
