import { useState, type ReactElement } from 'react';
import { PixelRatio, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { mediaUrl } from '../../services/media';
import { colours, radius } from '../../theme';
import { Bitmap } from './Bitmap';

interface PictureProps {
  /** A media path from the server. Without one the empty tile is drawn. */
  path: string | null | undefined;
  /** Empty when the text beside it says the same. */
  alt: string;
  /** The width it will be drawn at. It sizes the request, not the box; left out, the box is measured first. */
  width?: number;
  /** `null` when `style` sets the height. */
  aspectRatio?: number | null;
  fit?: 'contain' | 'cover';
  /** For the first picture on a screen, which should not wait to be scrolled to. */
  eager?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

// A third pixel per point doubles the bytes for no gain that the eye can see.
const MOST_DENSITY = 2;

export function Picture({
  path,
  alt,
  width,
  aspectRatio = 3 / 4,
  fit = 'contain',
  eager,
  style,
  testID,
}: PictureProps): ReactElement {
  const [measured, setMeasured] = useState(0);
  const pixels = (width ?? measured) * Math.min(PixelRatio.get(), MOST_DENSITY);
  return (
    <View
      testID={testID}
      onLayout={
        width
          ? undefined
          : ({ nativeEvent: { layout } }) => setMeasured(widest => Math.max(widest, layout.width))
      }
      style={[styles.tile, aspectRatio !== null && { aspectRatio }, style]}
    >
      {!!path && pixels > 0 && (
        <Bitmap key={path} uri={mediaUrl(path, pixels)} alt={alt} fit={fit} eager={eager} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    isolation: 'isolate',
    overflow: 'hidden',
    borderRadius: radius.tile,
    backgroundColor: colours.tile,
  },
});
