import type { ReactElement } from 'react';

import { LIMITS } from '../../../domain/limits';
import { saySmu } from '../../../domain/wording';
import { BigButton } from '../../../shared/components/buttons/BigButton';
import { Prompt } from '../../../shared/components/feedback/Prompt';
import { NumberBox } from '../../../shared/components/forms/NumberBox';
import { QuickWords } from '../../../shared/components/forms/QuickWords';
import { TextBox } from '../../../shared/components/forms/TextBox';
import { Page } from '../../../shared/components/layout/Page';
import { Panel } from '../../../shared/components/layout/Panel';
import { Txt } from '../../../shared/components/typography/Txt';
import { NoShift } from '../components/NoShift';
import { useCorrectStartViewModel } from '../viewmodels/useCorrectStartViewModel';

const REASONS = ['Mistyped', 'Misread the meter', 'Meter replaced'];

export function CorrectStartScreen(): ReactElement {
  const { open, smu, reason, busy, problem, query, submit, cancel } =
    useCorrectStartViewModel();
  return open ? (
    <Page
      title="Correct start SMU"
      badge={open.fleetNo}
      problem={problem}
      footer={
        <BigButton
          label="Save correction"
          icon="check"
          busy={busy}
          onPress={submit}
        />
      }
    >
      <Panel title="Hour meter">
        <Txt>{`It is on record as ${saySmu(open.shift.startSmu)}. The office sees the first reading too, with your reason.`}</Txt>
        <NumberBox large label="Start SMU" unit="h" {...smu} />
        <QuickWords
          words={REASONS}
          text={reason.value}
          onChange={reason.onChange}
        />
        <TextBox label="Reason" max={LIMITS.note} {...reason} />
      </Panel>
      {!!query && (
        <Prompt
          title="Is that SMU right?"
          message={query}
          confirm={{ label: 'Yes, the meter says so', onPress: submit }}
          cancelLabel="Go back"
          onCancel={cancel}
        />
      )}
    </Page>
  ) : (
    <NoShift />
  );
}
