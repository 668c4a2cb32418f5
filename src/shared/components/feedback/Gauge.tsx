import type { ReactElement } from 'react';
import { View } from 'react-native';

import { corner, space, themedStyles } from '../../theme';

type Props = { label: string; done: number; total: number };

export function Gauge({ label, done, total }: Props): ReactElement {
  const styles = useStyles();
  const percent = total ? Math.round((100 * done) / total) : 0;
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View
        style={[
          styles.bar,
          done === total && styles.full,
          { width: `${percent}%` },
        ]}
      />
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  track: {
    height: space.sm,
    borderRadius: corner.pill,
    overflow: 'hidden',
    backgroundColor: palette.border,
  },
  bar: {
    flex: 1,
    borderRadius: corner.pill,
    backgroundColor: palette.tones.accent.strip,
  },
  full: { backgroundColor: palette.tones.good.strip },
}));
