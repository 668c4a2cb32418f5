import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StatusBar } from 'react-native';

import { Blank } from '../shared/components/feedback/Blank';
import type { GlyphName } from '../shared/components/typography/Glyph';
import { space, themedStyles, usePalette } from '../shared/theme';

type Props = {
  icon: GlyphName;
  title: string;
  message: string;
  children?: ReactNode;
};

/** A whole screen for when the app cannot go on, which needs no navigation. */
export function Standstill({ children, ...words }: Props): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView style={styles.page} contentContainerStyle={styles.content}>
      <StatusBar
        barStyle={usePalette().dark ? 'light-content' : 'dark-content'}
      />
      <Blank tone="warn" {...words} />
      {children}
    </ScrollView>
  );
}

const useStyles = themedStyles(palette => ({
  page: { flex: 1, backgroundColor: palette.page },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: space.md,
    padding: space.lg,
    paddingVertical: 2 * space.huge,
  },
}));
