import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { Picture } from '../../../components/design-system';

export interface ZoomablePictureProps {
  path: string;
  alt: string;
  /** Of the window that it fills. */
  width: number;
  height: number;
  /** Set by the viewer's button; a pinch goes on from there. */
  zoom: number;
}

const MOST_ZOOM = 4;

export function ZoomablePicture({
  path,
  alt,
  width,
  height,
  zoom,
}: ZoomablePictureProps): ReactElement {
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);
  useEffect(() => scale.set(withTiming(zoom)), [scale, zoom]);

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MOST_ZOOM)),
  });
  // Offsets are fractions of the room to move, so that no edge comes into view at any scale.
  const pan = usePanGesture({
    onUpdate: ({ changeX, changeY }) => {
      const room = Math.max(scale.get() - 1, 0.01) / 2;
      x.set(clamp(x.get() + changeX / (width * room), -1, 1));
      y.set(clamp(y.get() + changeY / (height * room), -1, 1));
    },
  });
  const gestures = useSimultaneousGestures(pinch, pan);
  const moved = useAnimatedStyle(() => {
    const room = (scale.get() - 1) / 2;
    return {
      transform: [
        { translateX: x.get() * width * room },
        { translateY: y.get() * height * room },
        { scale: scale.get() },
      ],
    };
  });
  return (
    <GestureHandlerRootView style={styles.window}>
      <GestureDetector gesture={gestures}>
        <Animated.View style={moved}>
          <Picture
            path={path}
            alt={alt}
            width={width * 2}
            aspectRatio={null}
            eager
            style={{ width, height }}
          />
        </Animated.View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ window: { flex: 1, overflow: 'hidden' } });
