import type { ReactElement } from 'react';
import { View } from 'react-native';

import { corner, space, themedStyles } from '../../theme';
import { Txt } from '../typography/Txt';

type Props = {
  /** By label. A fact with no value is left out. */
  facts: Record<string, string | false | undefined>;
};

/** Inset boxes, two to a line where they fit. */
export function Facts({ facts }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {Object.entries(facts).map(
        ([label, value]) =>
          !!value && (
            <View key={label} style={styles.box}>
              <Txt as="small" ink="soft">
                {label}
              </Txt>
              <Txt as="strong">{value}</Txt>
            </View>
          ),
      )}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  box: {
    flexGrow: 1,
    minWidth: '45%',
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: corner.sm,
    backgroundColor: palette.inset,
  },
}));
