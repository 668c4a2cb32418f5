import type { ReactElement } from 'react';
import {
  Keyboard,
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { touch } from '../../theme';

type Props = Omit<PressableProps, 'style' | 'onPress'> & {
  style?: StyleProp<ViewStyle>;
  /** For a control that is meant to be tapped in quick succession. */
  repeats?: boolean;
  /** For a control inside a field. Any other closes the keyboard. */
  keepsKeyboard?: boolean;
  onPress(): void;
};

const BOUNCE_MS = 350;

let lastTap = { at: -Infinity, x: 0, y: 0 };

/**
 * A gloved tap often lands twice, and by the second something else is under
 * the thumb: the next item's Pass, or a dialog's confirm button.
 */
function isBounce({ nativeEvent, timeStamp }: GestureResponderEvent): boolean {
  const { timestamp: at = timeStamp, pageX: x, pageY: y } = nativeEvent;
  // A screen reader's or keyboard's press has no place.
  if (!x && !y) return false;
  const before = lastTap;
  lastTap = { at, x, y };
  return (
    Math.abs(at - before.at) < BOUNCE_MS &&
    Math.hypot(x - before.x, y - before.y) < touch.least / 2
  );
}

/** Under everything that can be tapped: big enough, and it shows the press. */
export function Tap({
  style,
  repeats,
  keepsKeyboard,
  onPress,
  ...pressable
}: Props): ReactElement {
  function press(event: GestureResponderEvent): void {
    if (isBounce(event) && !repeats) return;
    if (!keepsKeyboard) Keyboard.dismiss();
    onPress();
  }
  return (
    <Pressable
      role="button"
      {...pressable}
      onPress={press}
      style={({ pressed }) => [
        styles.target,
        style,
        (pressed || pressable.disabled) && styles.dimmed,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: touch.least,
    minWidth: touch.least,
    justifyContent: 'center',
  },
  dimmed: { opacity: 0.6 },
});
