import type { ReactElement } from 'react';

import { selectTimer } from '../../../data/commands/time';
import { sayRunning, saySpan, spanOf } from '../../../domain/jobs/timeLog';
import type { TimeEntry } from '../../../domain/records/timeEntry';
import { sayAll, sayMinutes } from '../../../domain/wording';
import { Callout } from '../../../shared/components/feedback/Callout';
import { Panel } from '../../../shared/components/layout/Panel';
import { Line, Pile } from '../../../shared/components/layout/Stacks';
import { SyncPill } from '../../../shared/components/records/SyncPill';
import { Txt } from '../../../shared/components/typography/Txt';
import { useNow } from '../../../shared/hooks/useNow';
import { useStored } from '../../../shared/hooks/useRuntime';

export function RunningTimer({
  jobId,
}: {
  jobId: string;
}): ReactElement | null {
  const now = useNow();
  const timer = useStored(selectTimer);
  return timer?.jobId === jobId ? (
    <Callout
      tone="accent"
      icon="timer-outline"
      title={sayRunning(timer, now)}
    />
  ) : null;
}

export function TimePanel({
  entries,
}: {
  entries: TimeEntry[];
}): ReactElement | null {
  const now = useNow();
  return entries.length ? (
    <Panel title="Your time">
      {entries.map(entry => (
        <Pile key={entry.id} gap="xs">
          <Line wrap spread>
            <Txt as="strong">{sayMinutes(entry.minutes)}</Txt>
            <SyncPill recordId={entry.id} />
          </Line>
          <Txt as="small" ink="soft">
            {sayAll(
              saySpan(spanOf(entry), now),
              entry.source === 'timer' ? 'Timer' : 'Manual',
            )}
          </Txt>
        </Pile>
      ))}
    </Panel>
  ) : null;
}
