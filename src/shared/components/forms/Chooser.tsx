import { Picker } from '@react-native-picker/picker';
import { useState, type ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { space, themedStyles, touch, typeface, usePalette } from '../../theme';
import { Tap } from '../buttons/Tap';
import { Prompt } from '../feedback/Prompt';
import { Line } from '../layout/Stacks';
import { Glyph } from '../typography/Glyph';
import { Txt } from '../typography/Txt';
import { fieldFrame } from './fieldFrame';
import { Labelled } from './Labelled';

type Props<Value> = {
  label: string;
  /** What choosing nothing is called. */
  none: string;
  options: readonly { value: Value; label: string }[];
  value: Value | undefined;
  onChange(value: Value | undefined): void;
  problem?: string | false;
};

/** The platform's own list to pick one from. */
export function Chooser<Value extends string>({
  label,
  none,
  options,
  value,
  onChange,
  problem,
}: Props<Value>): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const [open, setOpen] = useState(false);
  const picker = (
    <Picker<Value | ''>
      accessibilityLabel={label}
      prompt={label}
      selectedValue={value ?? ''}
      onValueChange={picked => onChange(picked || undefined)}
      dropdownIconColor={palette.text}
      style={styles.picker}
      itemStyle={styles.wheelItem}
    >
      <Picker.Item value="" label={none} />
      {options.map(option => (
        <Picker.Item key={option.value} {...option} />
      ))}
    </Picker>
  );
  const shown = options.find(option => option.value === value)?.label ?? none;

  return (
    <Labelled label={label} problem={problem}>
      <View style={[styles.box, !!problem && styles.wrong]}>
        {/* Left in the form, iOS's wheel would turn as the page is scrolled. */}
        {Platform.OS === 'ios' ? (
          <Tap
            aria-label={`${label}: ${shown}`}
            onPress={() => setOpen(true)}
            style={styles.row}
          >
            <Line spread>
              <Txt>{shown}</Txt>
              <Glyph name="unfold-more-horizontal" ink="soft" />
            </Line>
          </Tap>
        ) : (
          picker
        )}
      </View>
      {open && (
        <Prompt
          title={label}
          cancelLabel="Done"
          onCancel={() => setOpen(false)}
        >
          {picker}
        </Prompt>
      )}
    </Labelled>
  );
}

const useStyles = themedStyles(palette => ({
  box: {
    paddingHorizontal: space.sm,
    ...fieldFrame(palette),
    overflow: 'hidden',
  },
  row: { minHeight: touch.glove, paddingHorizontal: space.xs },
  wrong: { borderColor: palette.tones.bad.text },
  picker: {
    ...typeface.body,
    minHeight: touch.glove,
    borderWidth: 0,
    color: palette.text,
    backgroundColor: palette.page,
  },
  wheelItem: { ...typeface.heading, color: palette.text },
}));
