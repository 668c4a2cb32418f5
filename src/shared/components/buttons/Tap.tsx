import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { touch } from '../../theme';

type Props = Omit<PressableProps, 'style' | 'onPress'> & {
  style?: StyleProp<ViewStyle>;
  onPress(): void;
};

/** Under everything that can be tapped: big enough, and it shows the press. */
export function Tap({ style, onPress, ...pressable }: Props): ReactElement {
  return (
    <Pressable
      role="button"
      {...pressable}
      onPress={() => onPress()}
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
