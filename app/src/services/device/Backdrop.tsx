import { BlurView } from '@react-native-community/blur';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { colours } from '../../theme';

/** Android gets the plain scrim: the blur view is known to crash there. */
export function Backdrop(): ReactElement {
  if (Platform.OS === 'ios')
    return <BlurView blurType="dark" blurAmount={4} style={StyleSheet.absoluteFill} />;
  return <View style={[StyleSheet.absoluteFill, { backgroundColor: colours.scrim }]} />;
}
