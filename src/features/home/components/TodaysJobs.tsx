import type { ReactElement } from 'react';

import {
  selectAsset,
  selectFleetNo,
  selectIsLocked,
} from '../../../data/selectors/assets';
import { selectIsReadyOffline, selectJobs } from '../../../data/selectors/jobs';
import { isForToday } from '../../../domain/jobs/today';
import type { Job } from '../../../domain/records/job';
import { sayAll, sayCount, sayMoment } from '../../../domain/wording';
import { Blank } from '../../../shared/components/feedback/Blank';
import { IdBadge, Pill } from '../../../shared/components/feedback/Pill';
import { Facts } from '../../../shared/components/layout/Facts';
import { StripCard } from '../../../shared/components/layout/Panel';
import { Line, Pile } from '../../../shared/components/layout/Stacks';
import {
  JOB_LOOKS,
  LOCKED,
  READY_OFFLINE,
} from '../../../shared/components/records/statuses';
import { Overline } from '../../../shared/components/typography/Overline';
import { Txt } from '../../../shared/components/typography/Txt';
import { useNow } from '../../../shared/hooks/useNow';
import { useStored } from '../../../shared/hooks/useRuntime';
import { useRoutes } from '../../../shared/routes';

function JobCard({ job, now }: { job: Job; now: number }): ReactElement {
  const routes = useRoutes();
  const name = useStored(state => selectAsset(state, job.assetId)?.name);
  const fleetNo = useStored(state => selectFleetNo(state, job.assetId));
  const locked = useStored(state => selectIsLocked(state, job.assetId));
  const ready =
    useStored(state => selectIsReadyOffline(state, job)) &&
    job.status !== 'completed';
  const look = JOB_LOOKS[job.status];
  return (
    <StripCard
      tone={look.tone}
      onPress={() => routes.navigate('Job', { jobId: job.id })}
    >
      <Line wrap spread>
        <IdBadge label={fleetNo} />
        <Pill {...look} />
      </Line>
      <Pile gap="xs">
        <Txt as="heading">{job.type}</Txt>
        <Txt as="small" ink="soft">
          {sayAll(`Priority ${job.priority}`, name)}
        </Txt>
      </Pile>
      <Facts
        facts={{
          Scheduled: sayMoment(job.scheduledStart, now),
          Progress: `${job.percentComplete}%`,
        }}
      />
      {(locked || ready) && (
        <Line wrap>
          {locked && <Pill {...LOCKED} />}
          {ready && <Pill {...READY_OFFLINE} />}
        </Line>
      )}
    </StripCard>
  );
}

export function TodaysJobs(): ReactElement {
  const now = useNow();
  const all = useStored(selectJobs);
  const jobs = all.filter(job => isForToday(job, now));
  const later = all.filter(
    job => job.status === 'assigned' && !jobs.includes(job),
  ).length;
  return (
    <Pile>
      <Overline title="Today’s jobs" aside={String(jobs.length)} />
      {jobs.map(job => (
        <JobCard key={job.id} job={job} now={now} />
      ))}
      {!jobs.length && (
        <Blank
          icon="wrench-check-outline"
          title="No jobs assigned today"
          message={
            later
              ? `${sayCount(later, 'later job')} will show here on the day, signal or not.`
              : 'Jobs show here as the office assigns them. Pull down to check.'
          }
        />
      )}
    </Pile>
  );
}
