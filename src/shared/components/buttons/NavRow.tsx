import type { ReactElement, ReactNode } from 'react';

import type { Tone } from '../../theme';
import { IconDisc } from '../feedback/IconDisc';
import { Line, Pile } from '../layout/Stacks';
import { Glyph, type GlyphName } from '../typography/Glyph';
import { Txt } from '../typography/Txt';
import { Tap } from './Tap';

type Props = {
  icon: GlyphName;
  title: string;
  detail?: string;
  tone?: Tone;
  onPress(): void;
  children?: ReactNode;
};

/** A row in a card that leads to another screen. */
export function NavRow({
  icon,
  title,
  detail,
  tone,
  onPress,
  children,
}: Props): ReactElement {
  return (
    <Tap onPress={onPress}>
      <Line gap="md">
        <IconDisc icon={icon} tone={tone} />
        <Pile fill gap="xs">
          <Txt as="strong" numberOfLines={4}>
            {title}
          </Txt>
          {!!detail && (
            <Txt as="small" ink="soft">
              {detail}
            </Txt>
          )}
          {children}
        </Pile>
        <Glyph name="chevron-right" ink="soft" />
      </Line>
    </Tap>
  );
}
