import type { ReactElement } from 'react';

import { isStranded, raiseAgain } from '../../../data/commands/defects';
import type { Lock } from '../../../domain/assets/lock';
import { sayMoment } from '../../../domain/wording';
import { BigButton } from '../../../shared/components/buttons/BigButton';
import { ProblemCallout } from '../../../shared/components/feedback/Callout';
import { Pill } from '../../../shared/components/feedback/Pill';
import { Facts } from '../../../shared/components/layout/Facts';
import { Panel } from '../../../shared/components/layout/Panel';
import { Line } from '../../../shared/components/layout/Stacks';
import { SYNC_LOOKS } from '../../../shared/components/records/statuses';
import { SyncPill } from '../../../shared/components/records/SyncPill';
import { Txt } from '../../../shared/components/typography/Txt';
import { useAction } from '../../../shared/hooks/useAction';
import { useDesk, useStored } from '../../../shared/hooks/useRuntime';

export function LockReason({ lock }: { lock: Lock }): ReactElement {
  const desk = useDesk();
  const { run, problem } = useAction();
  const stranded = useStored(state => isStranded(state, lock));
  return (
    <Panel title="Critical defect">
      <Txt as="heading">{lock.description}</Txt>
      <Facts
        facts={{
          'Raised by': lock.authorName || 'Not recorded',
          When:
            lock.createdAt === undefined
              ? 'Not recorded'
              : sayMoment(lock.createdAt),
        }}
      />
      {stranded ? (
        <>
          <Txt>
            This was never sent, and its author is not here to send it. Raise it
            yourself so that the office knows.
          </Txt>
          <ProblemCallout problem={problem} />
          <BigButton
            look="danger"
            label="Raise it again"
            onPress={() => run(() => raiseAgain(desk, lock))}
          />
        </>
      ) : (
        <Line>
          {lock.synced ? (
            <Pill {...SYNC_LOOKS.synced} />
          ) : (
            <SyncPill recordId={lock.id} />
          )}
        </Line>
      )}
    </Panel>
  );
}
