import { useState, type ReactElement, type ReactNode } from 'react';

import { openTasks } from '../../../domain/jobs/progress';
import type { Job } from '../../../domain/records/job';
import { sayAll, sayMinutes, sayMoment } from '../../../domain/wording';
import { BigButton } from '../../../shared/components/buttons/BigButton';
import { NavRow } from '../../../shared/components/buttons/NavRow';
import { Callout } from '../../../shared/components/feedback/Callout';
import { Pill } from '../../../shared/components/feedback/Pill';
import { Page } from '../../../shared/components/layout/Page';
import { GlassCard, Panel } from '../../../shared/components/layout/Panel';
import { Line, Pile } from '../../../shared/components/layout/Stacks';
import { Tile, TileGrid } from '../../../shared/components/layout/Tiles';
import { DefectRows } from '../../../shared/components/records/DefectRows';
import { LockBanner } from '../../../shared/components/records/LockBanner';
import {
  JOB_LOOKS,
  READY_OFFLINE,
} from '../../../shared/components/records/statuses';
import { TimerButton } from '../../../shared/components/records/TimerButton';
import { Overline } from '../../../shared/components/typography/Overline';
import { Txt } from '../../../shared/components/typography/Txt';
import { useRoutes } from '../../../shared/routes';
import { useJobViewModel } from '../viewmodels/useJobViewModel';
import { ProgressPrompt } from './ProgressPrompt';
import { TaskCard } from './TaskCard';
import { RunningTimer, TimePanel } from './TimePanel';

type Props = { job: Job; notice: ReactNode };

export function JobPage({ job, notice }: Props): ReactElement {
  const routes = useRoutes();
  const {
    machine,
    ready,
    sheets,
    defects,
    otherDefects,
    timeEntries,
    minutes,
  } = useJobViewModel(job);
  const [updating, setUpdating] = useState(false);
  const { id: jobId, assetId, tasks } = job;

  return (
    <Page
      ground="header"
      title={job.type}
      subtitle={machine}
      summary={
        <GlassCard>
          <Txt
            as="title"
            ink="onFill"
          >{`${job.percentComplete}% complete`}</Txt>
          <Txt as="small" ink="onFillSoft">
            {sayAll(
              `Priority ${job.priority}`,
              `Scheduled ${sayMoment(job.scheduledStart)}`,
            )}
          </Txt>
          <Line wrap>
            <Pill {...JOB_LOOKS[job.status]} />
            {ready && <Pill {...READY_OFFLINE} />}
          </Line>
        </GlassCard>
      }
      footer={
        <Line wrap>
          <BigButton
            grow
            look="plain"
            label="Set progress"
            onPress={() => setUpdating(true)}
          />
          <TimerButton jobId={jobId} />
        </Line>
      }
    >
      {notice}
      <LockBanner assetId={assetId} />
      <RunningTimer jobId={jobId} />
      {job.status === 'on_hold' && !!job.holdNote && (
        <Callout
          tone="warn"
          icon="pause-circle"
          title="Hold note"
          message={job.holdNote}
        />
      )}
      <TileGrid>
        <Tile
          icon="clock-outline"
          figure={sayMinutes(minutes)}
          label="Time logged"
          action={{
            label: 'Add time',
            icon: 'plus',
            onPress: () => routes.navigate('TimeEntry', { jobId }),
          }}
        />
        <Tile
          icon="alert-outline"
          tone="warn"
          figure={String(defects.length)}
          label="Defects logged"
          action={{
            label: 'Log defect',
            icon: 'plus',
            onPress: () =>
              routes.navigate('RaiseDefect', { origin: { assetId, jobId } }),
          }}
        />
      </TileGrid>
      <Pile>
        <Overline
          title="Tasks"
          aside={`${tasks.length - openTasks(job).length} of ${tasks.length} done`}
        />
        {tasks.map(task => (
          <TaskCard
            key={task.id}
            job={job}
            task={task}
            sheet={sheets.find(sheet => sheet.taskId === task.id)}
          />
        ))}
      </Pile>
      <Panel>
        <NavRow
          icon="history"
          title="Asset history"
          detail="Services, defects and trends"
          onPress={() => routes.navigate('History', { assetId })}
        />
      </Panel>
      {defects.length > 0 && (
        <Panel title="Defects on this job">
          <DefectRows assetId={assetId} defects={defects} />
        </Panel>
      )}
      {otherDefects.length > 0 && (
        <Panel title="Also open on this machine">
          <DefectRows assetId={assetId} defects={otherDefects} first={3} />
        </Panel>
      )}
      <TimePanel entries={timeEntries} />
      {updating && (
        <ProgressPrompt job={job} onClose={() => setUpdating(false)} />
      )}
    </Page>
  );
}
