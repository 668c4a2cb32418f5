import type { ReactElement } from 'react';

import { selectJob } from '../../../data/selectors/jobs';
import { rowOf } from '../../../data/store/rows';
import { tables } from '../../../data/tables';
import { Blank } from '../../../shared/components/feedback/Blank';
import { Page } from '../../../shared/components/layout/Page';
import { NoticeCallout } from '../../../shared/components/records/NoticeCallout';
import { useStored } from '../../../shared/hooks/useRuntime';
import type { ScreenProps } from '../../../shared/routes';
import { JobPage } from '../components/JobPage';

export function JobScreen({ route }: ScreenProps<'Job'>): ReactElement {
  const { jobId } = route.params;
  const job = useStored(state => selectJob(state, jobId));
  const conflict = useStored(state => rowOf(state, tables.notices, jobId));
  const notice = conflict && <NoticeCallout notice={conflict} />;
  return job ? (
    <JobPage job={job} notice={notice} />
  ) : (
    <Page title="Job">
      {notice}
      <Blank
        icon="account-arrow-right-outline"
        title="This job is no longer yours"
        message="Your sheets, hours and defects still go to the office. Any draft is on Home, under Unfinished."
      />
    </Page>
  );
}
