import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { selectThemeChoice } from '../../data/selectors/session';
import { useStored } from '../../shared/hooks/useRuntime';
import { DARK, LIGHT, PaletteContext } from '../../shared/theme';

export function Themed({ children }: { children: ReactNode }): ReactElement {
  const system = useColorScheme();
  const choice = useStored(selectThemeChoice);
  const scheme = choice === 'system' ? system : choice;
  return (
    <PaletteContext value={scheme === 'dark' ? DARK : LIGHT}>
      {children}
    </PaletteContext>
  );
}
