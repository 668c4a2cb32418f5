import { format } from 'date-fns/format';
import { useState, type ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import type {
  GradientProps,
  MomentPickerProps,
} from '../../../src/ports/views';
import { Prompt } from '../../../src/shared/components/feedback/Prompt';

export function setColorScheme(scheme: string): void {
  document.documentElement.style.colorScheme =
    scheme === 'unspecified' ? 'light dark' : scheme;
}

export function Gradient({
  colors,
  style,
  children,
}: GradientProps): ReactElement {
  const ground = {
    backgroundImage: `linear-gradient(to bottom right, ${colors.join(', ')})`,
  };
  return <View style={[style, ground as ViewStyle]}>{children}</View>;
}

const asInput = (moment: number): string =>
  format(moment, "yyyy-MM-dd'T'HH:mm");

export function MomentPicker({
  title,
  value,
  latest,
  onPick,
  onCancel,
}: MomentPickerProps): ReactElement {
  const [typed, setTyped] = useState(asInput(value));
  return (
    <Prompt
      title={title}
      confirm={{
        label: 'Set',
        onPress: () => onPick(typed ? new Date(typed).getTime() : value),
      }}
      onCancel={onCancel}
    >
      <input
        type="datetime-local"
        aria-label="Date and time"
        value={typed}
        max={asInput(latest)}
        onChange={event => setTyped(event.target.value)}
        style={{
          font: '18px system-ui',
          minHeight: 56,
        }}
      />
    </Prompt>
  );
}
