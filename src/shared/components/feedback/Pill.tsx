import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner, space, usePalette, type Tone } from '../../theme';
import { Glyph, type GlyphName } from '../typography/Glyph';
import { Txt } from '../typography/Txt';

export type PillProps = { label: string; tone: Tone; icon: GlyphName };

/** A status: always a word and an icon as well as a colour. */
export function Pill({ label, tone, icon }: PillProps): ReactElement {
  const backgroundColor = usePalette().tones[tone].ground;
  return (
    <View style={[styles.pill, { backgroundColor }]}>
      <Glyph name={icon} size={16} ink={tone} />
      <Txt as="tag" ink={tone}>
        {label}
      </Txt>
    </View>
  );
}

/** A machine's fleet number. */
export function IdBadge({ label }: { label: string }): ReactElement {
  const backgroundColor = usePalette().tones.accent.ground;
  return (
    <View style={[styles.pill, styles.badge, { backgroundColor }]}>
      <Txt as="strong" ink="accent">
        {label}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    maxWidth: '100%',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: corner.md,
  },
  badge: { borderRadius: corner.sm },
});
