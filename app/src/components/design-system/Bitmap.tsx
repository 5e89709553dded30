import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

export interface BitmapProps {
  uri: string;
  alt: string;
  fit: 'contain' | 'cover';
  eager?: boolean;
}

export function Bitmap({ uri, alt, fit }: BitmapProps): ReactElement {
  return (
    <Image
      source={{ uri }}
      alt={alt || undefined}
      resizeMode={fit}
      style={StyleSheet.absoluteFill}
    />
  );
}
