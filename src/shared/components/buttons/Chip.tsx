import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { corner, space, themedStyles } from '../../theme';
import { Glyph, type GlyphName } from '../typography/Glyph';
import { Txt } from '../typography/Txt';
import { Tap } from './Tap';

type Props = {
  label: string;
  onPress(): void;
  /** Given, the chip is one choice among several. */
  chosen?: boolean;
  icon?: GlyphName;
};

export function Chip({ label, onPress, chosen, icon }: Props): ReactElement {
  const styles = useStyles();
  const ink = chosen ? 'onFill' : 'text';
  return (
    <Tap
      role={chosen === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={chosen}
      onPress={onPress}
      style={[styles.chip, chosen && styles.chosen]}
    >
      {icon && <Glyph name={icon} size={18} ink={ink} />}
      <Txt as="tag" ink={ink} numberOfLines={2}>
        {label}
      </Txt>
    </Tap>
  );
}

/** One line of chips that scrolls sideways, out to the screen's edges. */
export function ChipRail({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.rail}
      contentContainerStyle={styles.railContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = themedStyles(palette => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: 260,
    paddingHorizontal: space.lg,
    borderRadius: corner.pill,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.inset,
  },
  chosen: {
    borderColor: palette.tones.accent.fill,
    backgroundColor: palette.tones.accent.fill,
  },
  rail: { flexGrow: 0, marginHorizontal: -space.lg },
  railContent: { gap: space.sm, paddingHorizontal: space.lg },
}));
