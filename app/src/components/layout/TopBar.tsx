import { useRoute } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { goBack, isTab } from '../../navigation/go';
import { gutter, sizes, space } from '../../theme';
import { useCommonText } from '../../translations/common';
import { IconButton, Row, Text } from '../design-system';
import { Column } from './Column';

export interface TopBarProps {
  title: string;
  /** For a screen that draws its own level 1 heading. */
  hideTitle?: boolean;
  /** A back button, except on the dock's own screens. `null` leaves it empty. */
  left?: ReactNode;
  right?: ReactNode;
}

export function BackButton({
  close,
  onPress = goBack,
}: {
  close?: boolean;
  onPress?: () => void;
}): ReactElement {
  const t = useCommonText();
  return (
    <IconButton
      icon={close ? X : ChevronLeft}
      label={t(close ? 'close' : 'back')}
      onPress={onPress}
      testID="top-bar-back"
    />
  );
}

export function TopBar({ title, hideTitle, left, right }: TopBarProps): ReactElement {
  const { name } = useRoute();
  return (
    <Column width="wide" style={styles.bar}>
      <Row style={styles.side}>{left === undefined ? !isTab(name) && <BackButton /> : left}</Row>
      {!hideTitle && (
        <Text variant="title" heading={1} align="center" numberOfLines={2} style={styles.title}>
          {title}
        </Text>
      )}
      <Row style={[styles.side, styles.end]}>{right}</Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space[8],
    minHeight: sizes.topBar,
    paddingHorizontal: gutter.grid,
    zIndex: 1,
  },
  // Equal sides keep the title centred.
  side: { flexGrow: 1, flexShrink: 0, flexBasis: sizes.touch },
  end: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
});
