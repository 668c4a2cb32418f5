import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { space, usePalette, type Tone } from '../../theme';
import { Pile } from '../layout/Stacks';
import type { GlyphName } from '../typography/Glyph';
import { Txt } from '../typography/Txt';
import { IconDisc } from './IconDisc';

type Props = {
  icon: GlyphName;
  title: string;
  message?: string;
  tone?: Tone;
  children?: ReactNode;
};

/** Where there is nothing to show: why, and what to do next. */
export function Blank({
  icon,
  title,
  message,
  tone,
  children,
}: Props): ReactElement {
  return (
    <Pile style={styles.blank}>
      <IconDisc icon={icon} tone={tone} size={72} />
      <Txt as="heading" centered>
        {title}
      </Txt>
      {!!message && (
        <Txt ink="soft" centered>
          {message}
        </Txt>
      )}
      {children}
    </Pile>
  );
}

export function Waiting({ label }: { label: string }): ReactElement {
  return (
    <Pile style={styles.blank}>
      <ActivityIndicator
        aria-label={label}
        size="large"
        color={usePalette().tones.accent.text}
      />
      <Txt ink="soft" centered>
        {label}
      </Txt>
    </Pile>
  );
}

const styles = StyleSheet.create({
  blank: {
    alignItems: 'center',
    paddingVertical: space.huge,
    paddingHorizontal: space.lg,
  },
});
