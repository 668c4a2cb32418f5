import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';

import type { GradientProps } from '../../ports/views';

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

/**
 * The library's view runs through React Native's layer for older views, so it
 * only paints the ground. Padding, corners and children belong to plain views.
 */
export function Gradient({
  colors,
  style,
  children,
}: GradientProps): ReactElement {
  const corners = Object.fromEntries(
    Object.entries(StyleSheet.flatten(style) ?? {}).filter(([name]) =>
      /^border.*Radius$/.test(name),
    ),
  );
  return (
    <View style={style}>
      <View style={[StyleSheet.absoluteFill, styles.ground, corners]}>
        <LinearGradient
          colors={[...colors]}
          start={TOP_LEFT}
          end={BOTTOM_RIGHT}
          style={StyleSheet.absoluteFill}
        />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { overflow: 'hidden', pointerEvents: 'none' },
});
