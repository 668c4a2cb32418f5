import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { themedStyles, typeface, type Palette, type Tone } from '../../theme';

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
  return (
    <Text
      {...text}
      style={[
        styles.text,
        styles[as],
        useInks()[ink],
        centered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...typeface,
  text: { flexShrink: 1 },
  centered: { textAlign: 'center' },
});

const useInks = themedStyles(palette => {
  const inks = [
    ...Object.keys(palette.tones),
    'text',
    'soft',
    'onFill',
    'onFillSoft',
  ] as Ink[];
  return Object.fromEntries(
    inks.map(ink => [ink, { color: colorOf(palette, ink) }]),
  );
});
