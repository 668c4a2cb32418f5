import { useState, type ReactElement } from 'react';

import {
  selectTimer,
  startTimer,
  stopTimer,
} from '../../../data/commands/time';
import { latestStop, stopProblem } from '../../../domain/jobs/timeLog';
import { sayMoment } from '../../../domain/wording';
import { useAction } from '../../hooks/useAction';
import { useDesk, useStored } from '../../hooks/useRuntime';
import { BigButton } from '../buttons/BigButton';
import { ProblemCallout } from '../feedback/Callout';
import { Prompt } from '../feedback/Prompt';
import { MomentField } from '../forms/MomentField';

/** Starts or stops a job's timer, asking when work stopped if the clock cannot say. */
export function TimerButton({ jobId }: { jobId: string }): ReactElement {
  const desk = useDesk();
  const timer = useStored(selectTimer);
  const { run, problem } = useAction();
  const [stoppedAt, setStoppedAt] = useState<number>();
  const running = timer?.jobId === jobId;
  const asking = timer && stoppedAt !== undefined;

  const toggle = (): void =>
    run(async () => {
      if (timer && !asking && stopProblem(timer, desk.ports.clock.now())) {
        return setStoppedAt(timer.startAt);
      }
      await (running
        ? stopTimer(desk, stoppedAt)
        : startTimer(desk, jobId, stoppedAt));
      setStoppedAt(undefined);
    });

  return (
    <>
      <ProblemCallout problem={asking ? undefined : problem} />
      <BigButton
        grow
        look={running ? 'plain' : 'main'}
        icon={running ? 'stop' : 'play'}
        label={running ? 'Stop timer' : 'Start timer'}
        onPress={toggle}
      />
      {asking && (
        <Prompt
          title="When did work stop?"
          message={`The timer was started ${sayMoment(timer.startAt)}. It has run past 12 hours, or the phone’s clock has changed.`}
          problem={problem}
          confirm={{ label: 'Save time', onPress: toggle }}
          onCancel={() => setStoppedAt(undefined)}
        >
          <MomentField
            label="Work stopped"
            value={stoppedAt}
            latest={latestStop(timer)}
            onChange={setStoppedAt}
          />
        </Prompt>
      )}
    </>
  );
}
