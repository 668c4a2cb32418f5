import type { ReactElement } from 'react';

import { Line } from '../layout/Stacks';
import { Txt } from './Txt';

type Props = { title: string; aside?: string };

/** The small capitals over a card or a run of rows. */
export function Overline({ title, aside }: Props): ReactElement {
  return (
    <Line spread>
      <Txt as="overline" ink="accent" role="heading">
        {title}
      </Txt>
      {aside !== undefined && (
        <Txt as="tag" ink="soft" style={{ flexShrink: 0 }}>
          {aside}
        </Txt>
      )}
    </Line>
  );
}
