import { useState } from 'react';

import { selectTimer, startTimer, stopTimer } from '../../data/commands/time';
import { stopProblem, type Timer } from '../../domain/jobs/timeLog';
import { Refusal } from '../../domain/refusal';
import { useAction } from './useAction';
import { useDesk, useStored } from './useRuntime';

type TimerToggle = {
  running: boolean;
  problem?: string;
  /** The timer whose end the clock cannot give, while the fitter is asked. */
  asking?: Timer;
  stoppedAt?: number;
  setStoppedAt(moment: number): void;
  toggle(): void;
  cancel(): void;
};

export function useTimerToggle(jobId: string): TimerToggle {
  const desk = useDesk();
  const timer = useStored(selectTimer);
  const { run, problem } = useAction();
  const [answer, setAnswer] = useState<{ stoppedAt?: number }>();
  const running = timer?.jobId === jobId;
  const stoppedAt = answer?.stoppedAt;

  return {
    running,
    problem,
    asking: answer && timer,
    stoppedAt,
    setStoppedAt: moment => setAnswer({ stoppedAt: moment }),
    toggle: () =>
      run(async () => {
        if (answer && stoppedAt === undefined)
          throw new Refusal('Choose when work stopped.');
        if (timer && !answer && stopProblem(timer, desk.ports.clock.now()))
          return setAnswer({});
        await (running
          ? stopTimer(desk, stoppedAt)
          : startTimer(desk, jobId, stoppedAt));
        setAnswer(undefined);
      }),
    cancel: () => run(async () => setAnswer(undefined)),
  };
}
