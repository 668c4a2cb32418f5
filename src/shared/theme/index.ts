import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { DARK, LIGHT, type Palette } from './palettes';

export * from './measures';
export * from './palettes';

export const PaletteContext = createContext(LIGHT);

export const usePalette = (): Palette => useContext(PaletteContext);

/** Builds a component's styles once for each palette, and returns their hook. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (palette: Palette) => Styles,
): () => Styles {
  const light = StyleSheet.create(build(LIGHT));
  const dark = StyleSheet.create(build(DARK));
  return function useStyles() {
    return usePalette().dark ? dark : light;
  };
}
