import type { ReactElement } from 'react';

import { selectIsLocked } from '../../../data/selectors/assets';
import { useStored } from '../../hooks/useRuntime';
import { useRoutes } from '../../routes';
import { corner, space, themedStyles } from '../../theme';
import { Tap } from '../buttons/Tap';
import { Line, Pile } from '../layout/Stacks';
import { Glyph } from '../typography/Glyph';
import { Txt } from '../typography/Txt';
import { LOCKED } from './statuses';

type Props = { assetId: string; advice?: string };

/** Shows only while the machine is locked, and leads to the reason. */
export function LockBanner({
  assetId,
  advice = 'A critical defect is open.',
}: Props): ReactElement | null {
  const styles = useStyles();
  const routes = useRoutes();
  const locked = useStored(state => selectIsLocked(state, assetId));
  return locked ? (
    <Tap
      aria-live="assertive"
      onPress={() => routes.push('DoNotOperate', { assetId })}
      style={styles.banner}
    >
      <Line gap="md">
        <Glyph name={LOCKED.icon} size={28} ink="onFill" />
        <Pile fill gap="xs">
          <Txt as="heading" ink="onFill">
            {LOCKED.label}
          </Txt>
          <Txt ink="onFill">{advice}</Txt>
        </Pile>
        <Glyph name="chevron-right" ink="onFill" />
      </Line>
    </Tap>
  ) : null;
}

const useStyles = themedStyles(palette => ({
  banner: {
    padding: space.lg,
    borderRadius: corner.lg,
    backgroundColor: palette.tones.bad.fill,
  },
}));
