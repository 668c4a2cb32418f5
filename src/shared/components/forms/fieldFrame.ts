import type { ViewStyle } from 'react-native';

import { corner, type Palette } from '../../theme';

/** The outline that every kind of field shares. */
export const fieldFrame = (palette: Palette): ViewStyle => ({
  borderRadius: corner.md,
  borderWidth: 1,
  borderColor: palette.outline,
  backgroundColor: palette.page,
});
