import { Children, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import PagerView from 'react-native-pager-view';

export interface PagerProps {
  label: string;
  page: number;
  onPageChange: (page: number) => void;
  scrollEnabled?: boolean;
  /** Must give it a height. */
  style?: StyleProp<ViewStyle>;
  /** One child a page. */
  children: ReactNode;
  testID?: string;
}

export function Pager({ label, page, onPageChange, children, ...rest }: PagerProps): ReactElement {
  const pager = useRef<PagerView>(null);
  useEffect(() => pager.current?.setPage(page), [page]);
  return (
    <PagerView
      ref={pager}
      aria-label={label}
      initialPage={page}
      onPageSelected={event => onPageChange(event.nativeEvent.position)}
      {...rest}
    >
      {Children.map(children, child => (
        <View collapsable={false}>{child}</View>
      ))}
    </PagerView>
  );
}
