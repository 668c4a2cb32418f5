import type { ReactElement } from 'react';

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
import { useProgressViewModel } from '../viewmodels/useProgressViewModel';

const HOLD_REASONS = ['Waiting on parts', 'Machine in use'];

type Props = { job: Job; onClose(): void };

export function ProgressPrompt({ job, onClose }: Props): ReactElement {
  const { status, percentComplete, holdNote, problem, change, step, save } =
    useProgressViewModel(job, onClose);
  const setHoldNote = (text: string): void => change({ holdNote: text });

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
        onChange={chosen => change({ status: chosen })}
      />
      {status !== 'completed' && (
        <Line spread>
          <SquareButton
            large
            label="Less complete"
            icon="minus"
            repeats
            onPress={() => step(-1)}
          />
          <Txt
            as="heading"
            aria-live="polite"
            centered
          >{`${percentComplete}% complete`}</Txt>
          <SquareButton
            large
            label="More complete"
            icon="plus"
            repeats
            onPress={() => step(1)}
          />
        </Line>
      )}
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
    </Prompt>
  );
}
