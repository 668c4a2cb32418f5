import { useState } from 'react';

import { setProgress } from '../../../data/commands/jobs';
import { openTasks, type Progress } from '../../../domain/jobs/progress';
import type { Job } from '../../../domain/records/job';
import { useAction } from '../../../shared/hooks/useAction';
import { useDesk } from '../../../shared/hooks/useRuntime';

const STEP = 10;

type ProgressViewModel = Required<Progress> & {
  problem?: string;
  change(part: Partial<Progress>): void;
  /** Moves the percent to the next multiple of ten. */
  step(direction: 1 | -1): void;
  save(): void;
};

export function useProgressViewModel(
  job: Job,
  onSaved: () => void,
): ProgressViewModel {
  const desk = useDesk();
  const { run, problem } = useAction();
  const [wanted, setWanted] = useState<Required<Progress>>({
    status:
      job.tasks.length && !openTasks(job).length ? 'completed' : job.status,
    percentComplete: job.percentComplete,
    holdNote: job.status === 'on_hold' ? (job.holdNote ?? '') : '',
  });
  const change = (part: Partial<Progress>): void =>
    setWanted({ ...wanted, ...part });

  return {
    ...wanted,
    problem,
    change,
    step(direction) {
      const steps =
        direction * Math.floor((direction * wanted.percentComplete) / STEP) +
        direction;
      change({ percentComplete: Math.min(100, Math.max(0, steps * STEP)) });
    },
    save: () => run(() => setProgress(desk, job.id, wanted).then(onSaved)),
  };
}
