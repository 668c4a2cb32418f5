import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '../../theme';
import { Glyph, type GlyphName } from '../typography/Glyph';
import { Txt, type Ink } from '../typography/Txt';
import { Tap } from './Tap';

type Props = { label: string; onPress(): void; icon?: GlyphName; ink?: Ink };

/** A lesser action: words in the accent colour, with a full-size target. */
export function LinkButton({
  label,
  onPress,
  icon,
  ink = 'accent',
}: Props): ReactElement {
  return (
    <Tap aria-label={label} onPress={onPress} style={styles.link}>
      {icon && <Glyph name={icon} size={20} ink={ink} />}
      <Txt as="strong" ink={ink}>
        {label}
      </Txt>
    </Tap>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    justifyContent: 'flex-start',
    gap: space.sm - 2,
    paddingRight: space.sm,
    maxWidth: '100%',
  },
});
