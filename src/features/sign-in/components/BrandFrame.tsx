import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StatusBar,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';

import { Pile } from '../../../shared/components/layout/Stacks';
import { Txt } from '../../../shared/components/typography/Txt';
import { usePorts } from '../../../shared/hooks/useRuntime';
import { corner, space, themedStyles, usePalette } from '../../../shared/theme';

/** The hero with Goline's mark, and a card that overlaps it. */
export function BrandFrame({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const { top, bottom } = useSafeAreaInsets();
  const { Gradient } = usePorts();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <StatusBar barStyle="light-content" />
      <View style={{ height: top, backgroundColor: palette.header[0] }} />
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: bottom + space.lg }}
      >
        <Gradient colors={palette.header} style={styles.hero}>
          <View aria-hidden style={styles.disc}>
            <Svg width={52} height={52} viewBox="0 0 100 100">
              <Path
                d="M50 16 L79.5 33 V67 L50 84 L20.5 67 V33 Z M37 51 L46.5 60.5 L64 41"
                fill="none"
                stroke={palette.onFill}
                strokeWidth={8}
                strokeLinecap="round"
                strokeLinejoin="round"
              />
            </Svg>
          </View>
          <Txt as="display" ink="onFill">
            Goline
          </Txt>
          <Txt ink="onFillSoft" centered>
            Safe machines, signal or not
          </Txt>
        </Gradient>
        <Pile gap="lg" style={styles.card}>
          {children}
        </Pile>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(palette => ({
  page: { flex: 1, backgroundColor: palette.page },
  hero: {
    alignItems: 'center',
    gap: space.xs,
    padding: space.huge,
    paddingBottom: 2 * space.huge,
    borderBottomLeftRadius: corner.hero,
    borderBottomRightRadius: corner.hero,
  },
  disc: {
    padding: space.md,
    marginBottom: space.sm,
    borderRadius: corner.pill,
    borderWidth: 1,
    borderColor: palette.glassEdge,
    backgroundColor: palette.tones.accent.strip,
  },
  card: {
    marginTop: -space.huge,
    marginHorizontal: space.lg,
    padding: space.xl,
    borderRadius: corner.xl,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
}));
