import type { ReactElement } from 'react';

import { corner, space, themedStyles } from '../../theme';
import { Tap } from '../buttons/Tap';
import { Pile } from '../layout/Stacks';
import { Glyph } from '../typography/Glyph';
import { Txt } from '../typography/Txt';

type Props<Value extends string> = {
  label: string;
  words: Record<Value, string>;
  value: Value;
  onChange(value: Value): void;
};

export function RadioRows<Value extends string>({
  label,
  words,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const styles = useStyles();
  return (
    <Pile gap="sm" role="radiogroup" aria-label={label}>
      {(Object.keys(words) as Value[]).map(option => {
        const chosen = option === value;
        return (
          <Tap
            key={option}
            role="radio"
            aria-label={words[option]}
            aria-checked={chosen}
            onPress={() => onChange(option)}
            style={[styles.row, chosen && styles.chosen]}
          >
            <Glyph
              name={chosen ? 'radiobox-marked' : 'radiobox-blank'}
              ink={chosen ? 'accent' : 'soft'}
            />
            <Txt as={chosen ? 'strong' : 'body'}>{words[option]}</Txt>
          </Tap>
        );
      })}
    </Pile>
  );
}

const useStyles = themedStyles(palette => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.md,
    paddingHorizontal: space.md,
    borderRadius: corner.md,
    borderWidth: 1,
    borderColor: palette.border,
  },
  chosen: {
    borderColor: palette.tones.accent.text,
    backgroundColor: palette.tones.accent.ground,
  },
}));
