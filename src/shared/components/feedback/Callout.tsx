import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { corner, space, usePalette, type Tone } from '../../theme';
import { Line, Pile } from '../layout/Stacks';
import { Glyph, type GlyphName } from '../typography/Glyph';
import { Txt } from '../typography/Txt';

const ICONS: Record<Tone, GlyphName> = {
  accent: 'information-outline',
  neutral: 'information-outline',
  good: 'check-circle-outline',
  warn: 'alert-outline',
  bad: 'alert-circle-outline',
};

type Props = {
  tone: Tone;
  title: string;
  message?: string;
  icon?: GlyphName;
  children?: ReactNode;
};

export function Callout({
  tone,
  title,
  message,
  icon = ICONS[tone],
  children,
}: Props): ReactElement {
  const { ground, strip } = usePalette().tones[tone];
  return (
    <Line
      top
      role={tone === 'bad' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.callout, { backgroundColor: ground, borderColor: strip }]}
    >
      <Glyph name={icon} ink={tone} size={20} />
      <Pile fill gap="xs">
        <Txt as="strong" ink={tone}>
          {title}
        </Txt>
        {!!message && <Txt>{message}</Txt>}
        {children}
      </Pile>
    </Line>
  );
}

export function ProblemCallout({
  problem,
}: {
  problem: string | undefined;
}): ReactElement | null {
  return problem ? <Callout tone="bad" title={problem} /> : null;
}

const styles = StyleSheet.create({
  callout: { padding: space.md, borderRadius: corner.md, borderWidth: 1 },
});
