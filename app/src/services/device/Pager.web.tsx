import { Children, useLayoutEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import type { PagerProps } from './Pager';

const SETTLED_MS = 80;

export function Pager({
  label,
  page,
  onPageChange,
  scrollEnabled = true,
  children,
  ...rest
}: PagerProps): ReactElement {
  const strip = useRef<HTMLDivElement>(null);
  const placed = useRef(false);
  const settling = useRef<number>(undefined);
  useLayoutEffect(() => {
    // Measuring forces a layout, which a pager that opens on its first page can do without.
    if (placed.current || page > 0)
      strip.current?.scrollTo({
        left: page * strip.current.clientWidth,
        behavior: placed.current ? 'auto' : 'instant',
      });
    placed.current = true;
  }, [page]);
  // Pages passed on the way to another are not reported.
  const reportWhenSettled = (): void => {
    window.clearTimeout(settling.current);
    settling.current = window.setTimeout(() => {
      if (strip.current?.clientWidth)
        onPageChange(Math.round(strip.current.scrollLeft / strip.current.clientWidth));
    }, SETTLED_MS);
  };
  return (
    <View {...rest}>
      <div
        ref={strip}
        className="pager"
        role="group"
        aria-label={label}
        tabIndex={0}
        onScroll={reportWhenSettled}
        style={{ overflowX: scrollEnabled ? 'auto' : 'hidden' }}
      >
        {Children.map(children, child => (
          <div>{child}</div>
        ))}
      </div>
    </View>
  );
}
