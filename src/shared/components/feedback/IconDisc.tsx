import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner, usePalette, type Tone } from '../../theme';
import { Glyph, type GlyphName } from '../typography/Glyph';

type Props = { icon: GlyphName; tone?: Tone; size?: number };

export function IconDisc({
  icon,
  tone = 'accent',
  size = 40,
}: Props): ReactElement {
  const backgroundColor = usePalette().tones[tone].ground;
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      <Glyph name={icon} size={size * 0.55} ink={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    borderRadius: corner.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
