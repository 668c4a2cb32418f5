import { Picker } from '@react-native-picker/picker';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  corner,
  space,
  themedStyles,
  touch,
  typeface,
  usePalette,
} from '../../theme';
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
  return (
    <Labelled label={label} problem={problem}>
      <View style={[styles.box, !!problem && styles.wrong]}>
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
      </View>
    </Labelled>
  );
}

const useStyles = themedStyles(palette => ({
  box: {
    paddingHorizontal: space.sm,
    borderRadius: corner.md,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.page,
    overflow: 'hidden',
  },
  wrong: { borderColor: palette.tones.bad.text },
  picker: {
    ...typeface.body,
    minHeight: touch.glove,
    borderWidth: 0,
    color: palette.text,
    backgroundColor: palette.page,
  },
  wheelItem: { ...typeface.heading, height: 132, color: palette.text },
}));
