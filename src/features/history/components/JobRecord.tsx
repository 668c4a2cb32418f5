import { useEffect, type ReactElement } from 'react';

import { selectIsOnline } from '../../../data/selectors/sync';
import { horizonOf, isWithin } from '../../../domain/history/order';
import type { Job } from '../../../domain/records/job';
import { sayMoment } from '../../../domain/wording';
import { Callout } from '../../../shared/components/feedback/Callout';
import { Pill } from '../../../shared/components/feedback/Pill';
import { Facts } from '../../../shared/components/layout/Facts';
import { Panel } from '../../../shared/components/layout/Panel';
import { Line } from '../../../shared/components/layout/Stacks';
import {
  JOB_LOOKS,
  TASK_LOOKS,
} from '../../../shared/components/records/statuses';
import { Txt } from '../../../shared/components/typography/Txt';
import { useAssetHistory } from '../../../shared/hooks/useAssetHistory';
import { useDesk, useStored } from '../../../shared/hooks/useRuntime';
import { EntryCard } from './EntryCard';

export function JobRecord({ job }: { job: Job }): ReactElement {
  const { id, assetId } = job;
  const { library } = useDesk();
  const online = useStored(selectIsOnline);
  const { entries, stored } = useAssetHistory(assetId);
  const horizon =
    stored && horizonOf(stored.head.frontiers, ['sheet', 'defect']);
  const mayLackParts =
    !online && !isWithin({ at: job.scheduledStart, id }, horizon);

  useEffect(() => {
    if (online) library.fetchPartsOfJob(assetId, id).catch(() => undefined);
  }, [library, online, assetId, id]);

  return (
    <>
      <Panel>
        <Txt as="title">{job.type}</Txt>
        <Line>
          <Pill {...JOB_LOOKS[job.status]} />
        </Line>
        <Facts
          facts={{
            Completed: sayMoment(job.completedAt ?? job.updatedAt),
            Scheduled: sayMoment(job.scheduledStart),
            Priority: String(job.priority),
          }}
        />
      </Panel>
      {job.tasks.length > 0 && (
        <Panel title="Tasks">
          {job.tasks.map(task => (
            <Line key={task.id} wrap spread>
              <Txt>{task.title}</Txt>
              <Pill {...TASK_LOOKS[task.status]} />
            </Line>
          ))}
        </Panel>
      )}
      {entries
        .filter(entry => entry.jobId === id)
        .map(entry => (
          <EntryCard key={entry.id} assetId={assetId} entry={entry} />
        ))}
      {mayLackParts && (
        <Callout
          tone="neutral"
          icon="cloud-off-outline"
          title="This job may have more sheets or defects"
          message="They are available when online."
        />
      )}
    </>
  );
}
