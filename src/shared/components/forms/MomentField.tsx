import { useState, type ReactElement } from 'react';

import { sayMoment } from '../../../domain/wording';
import { usePorts } from '../../hooks/useRuntime';
import { space, themedStyles, touch, usePalette } from '../../theme';
import { Tap } from '../buttons/Tap';
import { Line } from '../layout/Stacks';
import { Glyph } from '../typography/Glyph';
import { Txt } from '../typography/Txt';
import { fieldFrame } from './fieldFrame';
import { Labelled } from './Labelled';

type Props = {
  label: string;
  value: number;
  latest: number;
  onChange(moment: number): void;
};

/** A date and time, chosen with the platform's own picker. */
export function MomentField({
  label,
  value,
  latest,
  onChange,
}: Props): ReactElement {
  const styles = useStyles();
  const { dark } = usePalette();
  const { MomentPicker, clock } = usePorts();
  const [picking, setPicking] = useState(false);
  const shown = sayMoment(value, clock.now());
  return (
    <Labelled label={label}>
      <Tap
        aria-label={`${label}: ${shown}`}
        onPress={() => setPicking(true)}
        style={styles.box}
      >
        <Line>
          <Glyph name="calendar-clock" ink="soft" />
          <Txt as="heading">{shown}</Txt>
        </Line>
      </Tap>
      {picking && (
        <MomentPicker
          title={label}
          value={value}
          latest={latest}
          dark={dark}
          onCancel={() => setPicking(false)}
          onPick={moment => {
            setPicking(false);
            onChange(moment);
          }}
        />
      )}
    </Labelled>
  );
}

const useStyles = themedStyles(palette => ({
  box: {
    minHeight: touch.glove,
    paddingHorizontal: space.md,
    ...fieldFrame(palette),
  },
}));
