import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { usePorts } from '../../hooks/useRuntime';
import { corner, space, themedStyles, touch, usePalette } from '../../theme';
import { Glyph, type GlyphName } from '../typography/Glyph';
import { colorOf, Txt } from '../typography/Txt';
import { Tap } from './Tap';

export type BigButtonProps = {
  label: string;
  onPress(): void;
  look?: 'main' | 'plain' | 'danger';
  icon?: GlyphName;
  busy?: boolean;
  /** Shares a wrapping line with others. */
  grow?: boolean;
};

export function BigButton({
  label,
  onPress,
  look = 'main',
  icon,
  busy,
  grow,
}: BigButtonProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const { Gradient } = usePorts();
  const ink = look === 'plain' ? 'text' : 'onFill';
  return (
    <Tap
      aria-label={label}
      aria-busy={busy}
      onPress={onPress}
      style={[styles.button, styles[look], grow && styles.grow]}
    >
      {look === 'main' && (
        <Gradient colors={palette.button} style={StyleSheet.absoluteFill} />
      )}
      {busy && <ActivityIndicator aria-hidden color={colorOf(palette, ink)} />}
      {!busy && icon && <Glyph name={icon} ink={ink} />}
      <Txt as="strong" ink={ink} centered>
        {label}
      </Txt>
    </Tap>
  );
}

const useStyles = themedStyles(palette => ({
  button: {
    minHeight: touch.glove,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: corner.md,
    overflow: 'hidden',
  },
  grow: { flexGrow: 1, flexShrink: 1 },
  main: { backgroundColor: palette.tones.accent.fill },
  danger: { backgroundColor: palette.tones.bad.fill },
  plain: {
    backgroundColor: palette.surface,
    borderWidth: 1,
    borderColor: palette.outline,
  },
}));
