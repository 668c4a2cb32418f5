import type { ReactElement } from 'react';

import { selectTimer } from '../../../data/commands/time';
import { nameOfJob, selectJob } from '../../../data/selectors/jobs';
import { sayRunning } from '../../../domain/jobs/timeLog';
import { IconDisc } from '../../../shared/components/feedback/IconDisc';
import { StripCard } from '../../../shared/components/layout/Panel';
import { Line, Pile } from '../../../shared/components/layout/Stacks';
import { TimerButton } from '../../../shared/components/records/TimerButton';
import { Txt } from '../../../shared/components/typography/Txt';
import { useNow } from '../../../shared/hooks/useNow';
import { useStored } from '../../../shared/hooks/useRuntime';

export function TimerCard(): ReactElement | null {
  const now = useNow();
  const timer = useStored(selectTimer);
  const jobName = useStored(
    state => timer && nameOfJob(state, selectJob(state, timer.jobId)),
  );
  return timer ? (
    <StripCard tone="accent" label="Timer">
      <Line gap="md">
        <IconDisc icon="timer-outline" />
        <Pile fill gap="xs">
          <Txt as="strong">{sayRunning(timer, now)}</Txt>
          <Txt as="small" ink="soft">
            {jobName}
          </Txt>
        </Pile>
      </Line>
      <TimerButton jobId={timer.jobId} />
    </StripCard>
  ) : null;
}
