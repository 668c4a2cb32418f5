import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { typeface } from '../../theme';
import { Txt } from '../typography/Txt';
import { TextBox, type TextBoxProps } from './TextBox';

type Props = Omit<TextBoxProps, 'max'> & {
  unit?: string;
  large?: boolean;
  signed?: boolean;
};

// iOS's number pads have no minus sign.
const SIGNED_KEYPAD =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export function NumberBox({
  unit,
  large,
  signed,
  ...box
}: Props): ReactElement {
  return (
    <TextBox
      {...box}
      max={40}
      autoCorrect={false}
      returnKeyType="done"
      keyboardType={signed ? SIGNED_KEYPAD : 'decimal-pad'}
      maxFontSizeMultiplier={1.4}
      style={large ? styles.large : typeface[box.value ? 'title' : 'body']}
      trailing={
        !!unit && (
          <Txt as="strong" ink="soft" style={styles.unit}>
            {unit}
          </Txt>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  large: { ...typeface.display, minHeight: 72 },
  unit: { maxWidth: '40%' },
});
