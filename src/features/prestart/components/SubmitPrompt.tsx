import type { ReactElement } from 'react';

import { smuDifference } from '../../../domain/assets/smu';
import type { PrestartDraft } from '../../../domain/drafts';
import { LIMITS } from '../../../domain/limits';
import type { Concern } from '../../../domain/prestart/draft';
import { sayMoment, saySmu } from '../../../domain/wording';
import { Prompt } from '../../../shared/components/feedback/Prompt';
import { QuickWords } from '../../../shared/components/forms/QuickWords';
import { TextBox } from '../../../shared/components/forms/TextBox';
import { useDraftPart, type DraftHandle } from '../../../shared/hooks/useDraft';
import type { Question } from '../viewmodels/useSubmitViewModel';

const REASONS = ['Meter replaced', 'Last reading was wrong'];

type Words = { title: string; message: string; label: string };

const CONCERNS: Record<Concern['about'], Words> = {
  range: {
    title: 'A passed reading is out of range',
    message:
      'If the reading is right and the machine is not, go back and fail it.',
    label: 'Pass it anyway',
  },
  na: {
    title: 'A critical item is marked N/A',
    message: 'Use N/A only for what this machine does not have.',
    label: 'It does not apply',
  },
  fail: {
    title: 'A critical item failed',
    message:
      'The machine will be marked “Do not operate” and no shift will start. Only the office can clear it.',
    label: 'Submit and stand it down',
  },
};

function wordsFor(question: Question): Words {
  if ('items' in question) {
    const words = CONCERNS[question.about];
    const list = question.items.map(text => `• ${text}`).join('\n');
    return { ...words, message: `${list}\n\n${words.message}` };
  }
  const { smu, last } = question;
  return question.about === 'low'
    ? {
        title: 'Start SMU is lower than expected',
        message: `You entered ${saySmu(smu)}, and the machine is on record at ${saySmu(last.floor)}.`,
        label: 'Confirm reading',
      }
    : {
        title: 'Is that SMU right?',
        message: `${saySmu(smu)} is ${saySmu(smuDifference(last.smu, smu))} above the reading of ${sayMoment(last.takenAt)}, which is more than the machine could have run.`,
        label: 'Yes, the meter says so',
      };
}

type Props = {
  handle: DraftHandle<PrestartDraft>;
  question: Question;
  problem?: string;
  onConfirm(): void;
  onCancel(): void;
};

export function SubmitPrompt({
  handle,
  question,
  problem,
  onConfirm,
  onCancel,
}: Props): ReactElement {
  const { label, ...words } = wordsFor(question);
  const reason = useDraftPart(handle, draft => draft.lowSmuReason) ?? '';
  const setReason = (lowSmuReason: string): void =>
    handle.change({ lowSmuReason });
  return (
    <Prompt
      {...words}
      confirm={{
        label,
        look: ['fail', 'range'].includes(question.about) ? 'danger' : 'main',
        onPress: onConfirm,
      }}
      cancelLabel="Go back"
      onCancel={onCancel}
    >
      {question.about === 'low' && (
        <>
          <QuickWords
            words={[...new Set([question.last.reason ?? [], REASONS].flat())]}
            text={reason}
            onChange={setReason}
          />
          <TextBox
            label="Reason"
            max={LIMITS.note}
            value={reason}
            onChange={setReason}
            problem={problem}
          />
        </>
      )}
    </Prompt>
  );
}
