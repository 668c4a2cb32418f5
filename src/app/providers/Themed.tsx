import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { selectThemeChoice } from '../../data/selectors/session';
import { usePorts, useStored } from '../../shared/hooks/useRuntime';
import { DARK, LIGHT, PaletteContext } from '../../shared/theme';

export function Themed({ children }: { children: ReactNode }): ReactElement {
  const system = useColorScheme();
  const choice = useStored(selectThemeChoice);
  const scheme = choice === 'system' ? system : choice;
  const { setColorScheme } = usePorts();
  useEffect(
    () => setColorScheme(choice === 'system' ? 'unspecified' : choice),
    [setColorScheme, choice],
  );
  return (
    <PaletteContext value={scheme === 'dark' ? DARK : LIGHT}>
      {children}
    </PaletteContext>
  );
}
