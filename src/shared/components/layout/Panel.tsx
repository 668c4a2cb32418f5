import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import {
  corner,
  space,
  themedStyles,
  usePalette,
  type Tone,
} from '../../theme';
import { Tap } from '../buttons/Tap';
import { Overline } from '../typography/Overline';

type PanelProps = { title?: string; aside?: string; children: ReactNode };

/** A card, under small capitals if it has a title. */
export function Panel({ title, aside, children }: PanelProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, styles.panel]}>
      {!!title && <Overline title={title} aside={aside} />}
      {children}
    </View>
  );
}

type StripCardProps = {
  tone: Tone;
  label?: string;
  onPress?(): void;
  children: ReactNode;
};

/** A list's card, with its status as a strip down the left. */
export function StripCard({
  tone,
  label,
  onPress,
  children,
}: StripCardProps): ReactElement {
  const styles = useStyles();
  const backgroundColor = usePalette().tones[tone].strip;
  const style = [styles.card, styles.striped];
  const strip = <View style={[styles.strip, { backgroundColor }]} />;
  return onPress ? (
    <Tap onPress={onPress} style={style}>
      {strip}
      {children}
    </Tap>
  ) : (
    <View role="group" aria-label={label} style={style}>
      {strip}
      {children}
    </View>
  );
}

/** A translucent card inside a gradient header. */
export function GlassCard({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, styles.glass]}>{children}</View>;
}

const useStyles = themedStyles(palette => ({
  card: {
    gap: space.sm,
    padding: space.md,
    borderRadius: corner.lg,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  panel: { gap: space.md, padding: space.lg },
  striped: { paddingLeft: space.lg, overflow: 'hidden' },
  strip: { position: 'absolute', left: 0, top: 0, bottom: 0, width: space.xs },
  glass: {
    paddingHorizontal: space.lg,
    borderColor: palette.glassEdge,
    backgroundColor: palette.glass,
  },
}));
