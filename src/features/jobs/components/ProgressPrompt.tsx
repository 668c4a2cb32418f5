import { useState, type ReactElement } from 'react';

import { setProgress } from '../../../data/commands/jobs';
import { openTasks } from '../../../domain/jobs/progress';
import { LIMITS } from '../../../domain/limits';
import type { Job } from '../../../domain/records/job';
import { JOB_STATUS_WORDS } from '../../../domain/wording';
import { SquareButton } from '../../../shared/components/buttons/SquareButton';
import { Prompt } from '../../../shared/components/feedback/Prompt';
import { QuickWords } from '../../../shared/components/forms/QuickWords';
import { RadioRows } from '../../../shared/components/forms/RadioRows';
import { TextBox } from '../../../shared/components/forms/TextBox';
import { Line } from '../../../shared/components/layout/Stacks';
import { Txt } from '../../../shared/components/typography/Txt';
import { useAction } from '../../../shared/hooks/useAction';
import { useDesk } from '../../../shared/hooks/useRuntime';

const STEP = 10;
const HOLD_REASONS = ['Waiting on parts', 'Machine in use'];

type Props = { job: Job; onClose(): void };

export function ProgressPrompt({ job, onClose }: Props): ReactElement {
  const desk = useDesk();
  const { run, problem } = useAction();
  const allDone = job.tasks.length > 0 && !openTasks(job).length;
  const [status, setStatus] = useState(allDone ? 'completed' : job.status);
  const [percent, setPercent] = useState(job.percentComplete);
  const [holdNote, setHoldNote] = useState(
    job.status === 'on_hold' ? (job.holdNote ?? '') : '',
  );

  const save = (): void =>
    run(async () => {
      await setProgress(desk, job.id, {
        status,
        percentComplete: percent,
        holdNote,
      });
      onClose();
    });

  return (
    <Prompt
      title="Job progress"
      problem={problem}
      confirm={{ label: 'Save progress', onPress: save }}
      onCancel={onClose}
    >
      <RadioRows
        label="Status"
        words={JOB_STATUS_WORDS}
        value={status}
        onChange={setStatus}
      />
      {status === 'on_hold' && (
        <>
          <QuickWords
            words={HOLD_REASONS}
            text={holdNote}
            onChange={setHoldNote}
          />
          <TextBox
            label="Why is it on hold?"
            max={LIMITS.note}
            value={holdNote}
            onChange={setHoldNote}
          />
        </>
      )}
      {status !== 'completed' && (
        <Line spread>
          <SquareButton
            large
            label="Less complete"
            icon="minus"
            onPress={() =>
              setPercent(Math.max(0, (Math.ceil(percent / STEP) - 1) * STEP))
            }
          />
          <Txt
            as="heading"
            aria-live="polite"
            centered
          >{`${percent}% complete`}</Txt>
          <SquareButton
            large
            label="More complete"
            icon="plus"
            onPress={() =>
              setPercent(Math.min(100, (Math.floor(percent / STEP) + 1) * STEP))
            }
          />
        </Line>
      )}
    </Prompt>
  );
}
