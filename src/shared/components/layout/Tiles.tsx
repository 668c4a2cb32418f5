import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { corner, space, themedStyles, touch, type Tone } from '../../theme';
import { SquareButton } from '../buttons/SquareButton';
import { IconDisc } from '../feedback/IconDisc';
import type { GlyphName } from '../typography/Glyph';
import { Txt } from '../typography/Txt';
import { Line } from './Stacks';

type Props = {
  icon: GlyphName;
  tone?: Tone;
  figure: string;
  label: string;
  action: { label: string; icon: GlyphName; onPress(): void };
};

/** A figure, with the button that adds to it or changes it. */
export function Tile({
  icon,
  tone,
  figure,
  label,
  action,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <View role="group" aria-label={label} style={styles.tile}>
      <Line spread style={styles.top}>
        <IconDisc icon={icon} tone={tone} />
        <SquareButton {...action} />
      </Line>
      <Txt as="title">{figure}</Txt>
      <Txt as="small" ink="soft">
        {label}
      </Txt>
    </View>
  );
}

export function TileGrid({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().grid}>{children}</View>;
}

const useStyles = themedStyles(palette => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  tile: {
    flexGrow: 1,
    minWidth: '45%',
    padding: space.md,
    borderRadius: corner.lg,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  top: { minHeight: touch.least, marginBottom: space.sm },
}));
