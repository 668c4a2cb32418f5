import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { LIMITS } from '../../../domain/limits';
import { space } from '../../theme';
import { Tap } from '../buttons/Tap';
import { Glyph } from '../typography/Glyph';
import { TextBox } from './TextBox';

type Props = {
  label: string;
  placeholder?: string;
  value: string;
  onChange(text: string): void;
  onFocus?(): void;
};

export function SearchBox({
  label,
  placeholder = label,
  value,
  onChange,
  onFocus,
}: Props): ReactElement {
  return (
    <TextBox
      hideLabel
      label={label}
      placeholder={placeholder}
      icon="magnify"
      value={value}
      onChange={onChange}
      onFocus={onFocus}
      max={LIMITS.name}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={
        !!value && (
          <Tap
            keepsKeyboard
            aria-label="Clear search"
            onPress={() => onChange('')}
            style={styles.clear}
          >
            <Glyph name="close-circle" ink="soft" />
          </Tap>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  clear: { alignItems: 'center', marginRight: -space.md },
});
