import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { typeface, usePalette, type Palette, type Tone } from '../../theme';

export type Ink = Tone | 'text' | 'soft' | 'onFill' | 'onFillSoft';

export const colorOf = (palette: Palette, ink: Ink): string =>
  ink in palette.tones
    ? palette.tones[ink as Tone].text
    : palette[ink as Exclude<Ink, Tone>];

type Props = TextProps & {
  as?: keyof typeof typeface;
  ink?: Ink;
  centered?: boolean;
};

export function Txt({
  as = 'body',
  ink = 'text',
  centered,
  style,
  ...text
}: Props): ReactElement {
  const color = colorOf(usePalette(), ink);
  const textAlign = centered ? 'center' : undefined;
  return (
    <Text
      {...text}
      style={[typeface[as], { color, textAlign, flexShrink: 1 }, style]}
    />
  );
}
