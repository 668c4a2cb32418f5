import type { ReactElement } from 'react';
import { useColorScheme } from 'react-native';

import { Callout } from '../shared/components/feedback/Callout';
import { DARK, LIGHT, PaletteContext } from '../shared/theme';
import { Standstill } from './Standstill';

const PARTS = {
  firebase: {
    title: 'Firebase settings',
    message: 'They connect Goline to your company’s accounts and records.',
  },
  photoStore: {
    title: 'A PhotoStore',
    message: 'It is where your company keeps photos.',
  },
};

type Props = { missing: (keyof typeof PARTS)[] };

/** What a release build shows until deployment.ts has been filled in. */
export function SetupNeeded({ missing }: Props): ReactElement {
  return (
    <PaletteContext value={useColorScheme() === 'dark' ? DARK : LIGHT}>
      <Standstill
        icon="wrench-cog-outline"
        title="This copy of Goline is not set up"
        message="Tell your administrator that it was built without the following, which belong in deployment.ts."
      >
        {missing.map(part => (
          <Callout key={part} tone="warn" {...PARTS[part]} />
        ))}
      </Standstill>
    </PaletteContext>
  );
}
