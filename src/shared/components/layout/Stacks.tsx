import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { space } from '../../theme';

type PileProps = ViewProps & {
  gap?: keyof typeof space;
  /** Takes the room that its neighbours leave. */
  fill?: boolean;
};

type LineProps = PileProps & {
  spread?: boolean;
  wrap?: boolean;
  top?: boolean;
};

/** Children one under another. */
export function Pile({
  gap = 'md',
  fill,
  style,
  ...view
}: PileProps): ReactElement {
  return <View {...view} style={[gaps[gap], fill && styles.fill, style]} />;
}

/** Children side by side. */
export function Line({
  gap = 'sm',
  spread,
  wrap,
  top,
  style,
  ...pile
}: LineProps): ReactElement {
  return (
    <Pile
      {...pile}
      gap={gap}
      style={[
        styles.line,
        spread && styles.spread,
        wrap && styles.wrap,
        top && styles.top,
        style,
      ]}
    />
  );
}

const gaps = StyleSheet.create(
  Object.fromEntries(
    Object.entries(space).map(([name, gap]) => [name, { gap }]),
  ),
);

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  line: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
  top: { alignItems: 'flex-start' },
});
