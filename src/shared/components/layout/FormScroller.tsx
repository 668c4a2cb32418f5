import {
  useEffect,
  useImperativeHandle,
  useRef,
  type ReactElement,
  type Ref,
} from 'react';
import {
  Keyboard,
  ScrollView,
  TextInput,
  type ScrollViewProps,
} from 'react-native';

import { touch } from '../../theme';

/** Room under a field for its error or its range. */
const MARGIN = touch.least;

type Props = ScrollViewProps & { ref?: Ref<ScrollView | null> };

/** A scroll view that keeps the field being typed in clear of the keyboard. */
export function FormScroller({
  ref,
  onScroll,
  ...scroll
}: Props): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const offset = useRef(0);
  useImperativeHandle<ScrollView | null, ScrollView | null>(
    ref,
    () => scroller.current,
    [],
  );

  useEffect(() => {
    const listener = Keyboard.addListener('keyboardDidShow', () => {
      const field = TextInput.State.currentlyFocusedInput();
      const frame = scroller.current?.getNativeScrollRef();
      if (!field || !frame) return;
      // This answers only for a field inside the frame, so not for a dialog's.
      field.measureLayout(frame, () =>
        field.measureInWindow((_x, top, _width, height) =>
          frame.measureInWindow(
            (_frameX, frameTop, _frameWidth, frameHeight) => {
              const hidden = top + height + MARGIN - (frameTop + frameHeight);
              const by = Math.min(hidden, top - frameTop);
              if (by > 0)
                scroller.current?.scrollTo({ y: offset.current + by });
            },
          ),
        ),
      );
    });
    return () => listener.remove();
  }, []);

  return (
    <ScrollView
      {...scroll}
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={event => {
        offset.current = event.nativeEvent.contentOffset.y;
        onScroll?.(event);
      }}
    />
  );
}
