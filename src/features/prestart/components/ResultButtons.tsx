import type { ReactElement } from 'react';

import type { PrestartAnswer } from '../../../domain/records/prestart';
import { Tap } from '../../../shared/components/buttons/Tap';
import { Line } from '../../../shared/components/layout/Stacks';
import { RESULT_LOOKS } from '../../../shared/components/records/statuses';
import { Glyph } from '../../../shared/components/typography/Glyph';
import { Txt } from '../../../shared/components/typography/Txt';
import {
  corner,
  space,
  themedStyles,
  touch,
  usePalette,
} from '../../../shared/theme';

type Result = PrestartAnswer['result'];
type Props = { label: string; result?: Result; onChoose(result: Result): void };

export function ResultButtons({
  label,
  result,
  onChoose,
}: Props): ReactElement {
  const styles = useStyles();
  const { tones } = usePalette();
  return (
    <Line role="radiogroup" aria-label={label} style={styles.group}>
      {(['pass', 'fail', 'na'] as const).map(option => {
        const look = RESULT_LOOKS[option];
        const chosen = option === result;
        const { fill } = tones[look.tone];
        return (
          <Tap
            key={option}
            role="radio"
            aria-label={look.label}
            aria-checked={chosen}
            onPress={() => onChoose(option)}
            style={[
              styles.button,
              chosen && { backgroundColor: fill, borderColor: fill },
            ]}
          >
            <Glyph
              name={look.icon}
              size={20}
              ink={chosen ? 'onFill' : look.tone}
            />
            <Txt as="strong" ink={chosen ? 'onFill' : 'text'}>
              {look.label}
            </Txt>
          </Tap>
        );
      })}
    </Line>
  );
}

const useStyles = themedStyles(palette => ({
  group: { alignItems: 'stretch' },
  button: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: space.xs,
    minHeight: touch.glove,
    borderRadius: corner.md,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.inset,
  },
}));
