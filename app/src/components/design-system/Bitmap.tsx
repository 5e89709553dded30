import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

export interface BitmapProps {
  uri: string;
  alt: string;
  /** A contained picture's white ground takes the tile's colour; darker colours are untouched. */
  fit: 'contain' | 'cover';
  eager?: boolean;
}

export function Bitmap({ uri, alt, fit }: BitmapProps): ReactElement {
  return (
    <View style={[StyleSheet.absoluteFill, fit === 'contain' && styles.blended]}>
      <Image
        source={{ uri }}
        alt={alt || undefined}
        resizeMode={fit}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({ blended: { mixBlendMode: 'darken' } });
