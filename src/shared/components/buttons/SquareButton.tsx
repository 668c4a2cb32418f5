import type { ReactElement } from 'react';

import { corner, themedStyles, touch } from '../../theme';
import { Glyph, type GlyphName } from '../typography/Glyph';
import { Tap } from './Tap';

type Props = {
  label: string;
  icon: GlyphName;
  onPress(): void;
  /** For a gradient header or a camera view. */
  onFill?: boolean;
  large?: boolean;
};

export function SquareButton({
  label,
  icon,
  onPress,
  onFill,
  large,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Tap
      aria-label={label}
      onPress={onPress}
      style={[styles.square, onFill && styles.glass, large && styles.large]}
    >
      <Glyph
        name={icon}
        size={large ? 28 : 24}
        ink={onFill ? 'onFill' : 'text'}
      />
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
  large: { minWidth: touch.glove, minHeight: touch.glove },
}));
