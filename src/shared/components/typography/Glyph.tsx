import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ReactElement } from 'react';

import { usePalette } from '../../theme';
import { colorOf, type Ink } from './Txt';

export type GlyphName = MaterialDesignIconsIconName;

type Props = { name: GlyphName; size?: number; ink?: Ink };

/** Always beside words that say the same, so screen readers skip it. */
export function Glyph({ name, size = 22, ink = 'text' }: Props): ReactElement {
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colorOf(usePalette(), ink)}
    />
  );
}
