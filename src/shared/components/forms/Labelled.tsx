import type { ReactElement, ReactNode } from 'react';

import { Line, Pile } from '../layout/Stacks';
import { Glyph } from '../typography/Glyph';
import { Txt } from '../typography/Txt';

export function FieldProblem({
  problem,
}: {
  problem: string | false | undefined;
}): ReactElement | null {
  return problem ? (
    <Line top gap="xs" role="alert" aria-live="polite">
      <Glyph name="alert-circle" size={18} ink="bad" />
      <Txt as="tag" ink="bad">
        {problem}
      </Txt>
    </Line>
  ) : null;
}

type Props = {
  label?: string;
  aside?: string;
  problem?: string | false;
  children: ReactNode;
};

/** A field, with its label above and its error beneath. */
export function Labelled({
  label,
  aside,
  problem,
  children,
}: Props): ReactElement {
  return (
    <Pile gap="sm">
      {!!label && (
        <Line spread>
          <Txt as="tag">{label}</Txt>
          {!!aside && (
            <Txt as="small" ink="soft" style={{ flexShrink: 0 }}>
              {aside}
            </Txt>
          )}
        </Line>
      )}
      {children}
      <FieldProblem problem={problem} />
    </Pile>
  );
}
