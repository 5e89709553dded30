import { useImperativeHandle, useRef, type ReactElement, type Ref, type RefObject } from 'react';
import { ScrollView, TextInput, type ScrollViewProps, type View } from 'react-native';

export type FormScrollProps = ScrollViewProps & { ref?: Ref<ScrollView> };

/** Room for a field's label above it, and for its error beneath. */
const MARGIN = 48;

/** A scroll view that keeps the field being typed in, with its label and error, in sight. */
export function FormScroll({ ref, ...props }: FormScrollProps): ReactElement {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const seen = useRef({ top: 0, height: 0, holdsFocus: false }).current;
  useImperativeHandle(ref, () => scroll.current as ScrollView, []);

  function revealField(): void {
    if (!seen.holdsFocus || !content.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_x, y, _w, height) => {
      const least = y + height + MARGIN - seen.height;
      const top = Math.max(0, Math.min(Math.max(seen.top, least), y - MARGIN));
      if (top !== seen.top) scroll.current?.scrollTo({ y: top });
    });
  }

  return (
    <ScrollView
      {...props}
      ref={scroll}
      innerViewRef={content as RefObject<View>}
      onScroll={({ nativeEvent }) => (seen.top = nativeEvent.contentOffset.y)}
      onFocus={event => {
        // A sheet's field is not in the screen that opened the sheet.
        event.stopPropagation();
        seen.holdsFocus = true;
        revealField();
      }}
      onBlur={() => (seen.holdsFocus = false)}
      // The keyboard has opened or closed.
      onLayout={({ nativeEvent }) => {
        seen.height = nativeEvent.layout.height;
        revealField();
      }}
    />
  );
}
