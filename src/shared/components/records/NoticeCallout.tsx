import type { ReactElement } from 'react';

import { dismissNotice } from '../../../data/commands/preferences';
import type { Notice } from '../../../data/tables';
import { useAction } from '../../hooks/useAction';
import { useDesk } from '../../hooks/useRuntime';
import { BigButton } from '../buttons/BigButton';
import { Callout } from '../feedback/Callout';

/** Something that the office overruled. It stays until it is dismissed. */
export function NoticeCallout({ notice }: { notice: Notice }): ReactElement {
  const desk = useDesk();
  const { run } = useAction();
  return (
    <Callout tone="warn" title={notice.title} message={notice.lines.join('\n')}>
      <BigButton
        look="plain"
        label="Dismiss"
        onPress={() => run(() => dismissNotice(desk, notice.id))}
      />
    </Callout>
  );
}
