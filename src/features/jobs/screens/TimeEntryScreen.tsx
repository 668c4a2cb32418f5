import type { ReactElement } from 'react';

import { sayMinutes } from '../../../domain/wording';
import { BigButton } from '../../../shared/components/buttons/BigButton';
import { MomentField } from '../../../shared/components/forms/MomentField';
import { Facts } from '../../../shared/components/layout/Facts';
import { Page } from '../../../shared/components/layout/Page';
import { Panel } from '../../../shared/components/layout/Panel';
import type { ScreenProps } from '../../../shared/routes';
import { useTimeEntryViewModel } from '../viewmodels/useTimeEntryViewModel';

export function TimeEntryScreen({
  route,
}: ScreenProps<'TimeEntry'>): ReactElement {
  const { jobId, entryId } = route.params;
  const { jobName, now, span, minutes, change, busy, problem, submit } =
    useTimeEntryViewModel(jobId, entryId);
  return (
    <Page
      title={entryId ? 'Edit time' : 'Add time'}
      subtitle={jobName}
      problem={problem}
      footer={
        <BigButton
          label="Save time"
          icon="check"
          busy={busy}
          onPress={submit}
        />
      }
    >
      <Panel title="Time on this job">
        <MomentField
          label="Start"
          value={span.startAt}
          latest={now}
          onChange={startAt => change({ startAt })}
        />
        <MomentField
          label="Finish"
          value={span.endAt}
          latest={now}
          onChange={endAt => change({ endAt })}
        />
        <Facts facts={{ Length: minutes > 0 ? sayMinutes(minutes) : '–' }} />
      </Panel>
    </Page>
  );
}
