import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { tooLong } from '../../../domain/input/text';
import { sayNumber } from '../../../domain/wording';
import { space, themedStyles, touch, typeface, usePalette } from '../../theme';
import { Glyph, type GlyphName } from '../typography/Glyph';
import { fieldFrame } from './fieldFrame';
import { Labelled } from './Labelled';

export type FieldState = {
  value: string;
  onChange(text: string): void;
  problem?: string | false;
};

export type TextBoxProps = Omit<TextInputProps, 'onChange' | 'maxLength'> &
  FieldState & {
    ref?: Ref<TextInput>;
    label: string;
    /** For a field whose card already names it. */
    hideLabel?: boolean;
    max: number;
    counter?: boolean;
    icon?: GlyphName;
    trailing?: ReactNode;
  };

/**
 * Text a little over the limit is kept, to be trimmed by its author. A paste
 * far over it is refused whole, and what was there stays.
 */
const TOLERANCE = 2;

export function TextBox({
  label,
  hideLabel,
  value,
  onChange,
  max,
  counter,
  problem,
  icon,
  trailing,
  style,
  onFocus,
  onBlur,
  ...input
}: TextBoxProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  const [refused, setRefused] = useState(false);
  const shown = refused
    ? `That is too long to add. The limit is ${sayNumber(max)} characters.`
    : problem || tooLong(value, max);

  function take(text: string): void {
    const fits = text.length <= max * TOLERANCE;
    setRefused(!fits);
    if (fits) onChange(text);
  }

  return (
    <Labelled
      label={hideLabel ? undefined : label}
      aside={counter ? `${value.trim().length}/${max}` : undefined}
      problem={shown}
    >
      <View
        style={[styles.box, focused && styles.focused, !!shown && styles.wrong]}
      >
        {icon && <Glyph name={icon} ink="soft" />}
        <TextInput
          {...input}
          aria-label={label}
          value={value}
          onChangeText={take}
          onFocus={event => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            onBlur?.(event);
          }}
          placeholderTextColor={palette.soft}
          keyboardAppearance={palette.dark ? 'dark' : 'light'}
          style={[styles.input, input.multiline && styles.lines, style]}
        />
        {trailing}
      </View>
    </Labelled>
  );
}

const useStyles = themedStyles(palette => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    ...fieldFrame(palette),
  },
  focused: {
    borderColor: palette.tones.accent.text,
    backgroundColor: palette.surface,
  },
  wrong: { borderColor: palette.tones.bad.text },
  input: {
    ...typeface.body,
    flex: 1,
    minWidth: 0,
    minHeight: touch.glove - 2,
    padding: 0,
    color: palette.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  lines: {
    minHeight: 88,
    maxHeight: 180,
    paddingVertical: space.md,
    textAlignVertical: 'top',
  },
}));
