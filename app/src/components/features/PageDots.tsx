import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, radius, space } from '../../theme';
import { useProductText } from '../../translations/product';
import { MotionView, Tappable, useGlide } from '../design-system';

interface PageDotsProps {
  count: number;
  page: number;
  onPageChange: (page: number) => void;
}

/** Sits at the foot of a pager, and turns its pages for those who do not swipe. */
export function PageDots({ count, page, onPageChange }: PageDotsProps): ReactElement | null {
  const t = useProductText();
  const glide = useGlide(['width', 'backgroundColor']);
  if (count < 2) return null;
  return (
    <View style={styles.dots}>
      {Array.from({ length: count }, (_, index) => (
        <Tappable
          key={index}
          label={t('gallery.picture', { number: index + 1, count })}
          selected={index === page}
          onPress={() => onPageChange(index)}
          hitSlop={{ top: space[8], bottom: space[8] }}
          style={styles.target}
        >
          <MotionView style={[styles.dot, glide, index === page && styles.current]} />
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: {
    position: 'absolute',
    bottom: space[4],
    alignSelf: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
  },
  target: { width: space[24], height: space[32], alignItems: 'center', justifyContent: 'center' },
  dot: { width: 6, height: 6, borderRadius: radius.full, backgroundColor: colours.inactive },
  current: { width: space[16], backgroundColor: colours.ink },
});
