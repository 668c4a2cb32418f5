import type { ReactElement } from 'react';

import { corner, space, themedStyles, touch } from '../../theme';
import { Glyph, type GlyphName } from '../typography/Glyph';
import { Txt } from '../typography/Txt';
import { Tap } from './Tap';

type Props = {
  label: string;
  icon: GlyphName;
  onPress(): void;
  /** For a gradient header or a camera view. */
  onFill?: boolean;
  large?: boolean;
  repeats?: boolean;
  /** A word under an icon that does not explain itself. */
  caption?: string;
};

export function SquareButton({
  label,
  icon,
  onPress,
  onFill,
  large,
  caption,
  repeats,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Tap
      aria-label={label}
      onPress={onPress}
      repeats={repeats}
      style={[styles.square, onFill && styles.glass, large && styles.large]}
    >
      <Glyph
        name={icon}
        size={large ? 28 : 24}
        ink={onFill ? 'onFill' : 'text'}
      />
      {!!caption && (
        <Txt as="small" maxFontSizeMultiplier={1.2} style={styles.caption}>
          {caption}
        </Txt>
      )}
    </Tap>
  );
}

const useStyles = themedStyles(palette => ({
  square: {
    alignItems: 'center',
    borderRadius: corner.md,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.inset,
  },
  glass: { borderColor: palette.glassEdge, backgroundColor: palette.glass },
  caption: { paddingHorizontal: space.sm, paddingBottom: 2 },
  large: { minWidth: touch.glove, minHeight: touch.glove },
}));
