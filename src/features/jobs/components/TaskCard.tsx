import type { ReactElement } from 'react';
import { shallowEqual } from 'react-redux';

import { sheetKey } from '../../../data/commands/sheets';
import { holdsWork } from '../../../data/selectors/drafts';
import { selectTaskTemplate } from '../../../data/selectors/jobs';
import { rowOf } from '../../../data/store/rows';
import type { State } from '../../../data/store/state';
import { drafts } from '../../../data/tables';
import type { Entry } from '../../../domain/history/entry';
import { isAnswered } from '../../../domain/jobs/sheet';
import type { Job, Task } from '../../../domain/records/job';
import { sayAll, sayMoment } from '../../../domain/wording';
import { BigButton } from '../../../shared/components/buttons/BigButton';
import { Gauge } from '../../../shared/components/feedback/Gauge';
import { Pill } from '../../../shared/components/feedback/Pill';
import { StripCard } from '../../../shared/components/layout/Panel';
import { Line } from '../../../shared/components/layout/Stacks';
import { TASK_LOOKS } from '../../../shared/components/records/statuses';
import { Txt } from '../../../shared/components/typography/Txt';
import { useStored } from '../../../shared/hooks/useRuntime';
import { useRoutes } from '../../../shared/routes';

function selectProgress(
  state: State,
  job: Job,
  task: Task,
): { begun: boolean; answered: number; total?: number } {
  const key = sheetKey(job.id, task.id);
  const draft = rowOf(state, drafts.sheet, key);
  return draft && holdsWork({ kind: 'sheet', key, draft })
    ? {
        begun: true,
        answered: draft.answers.filter(isAnswered).length,
        total: draft.answers.length,
      }
    : {
        begun: false,
        answered: 0,
        total: task.templateId
          ? selectTaskTemplate(state, task)?.items.length
          : 0,
      };
}

type Props = { job: Job; task: Task; sheet?: Entry };

export function TaskCard({ job, task, sheet }: Props): ReactElement {
  const routes = useRoutes();
  const { begun, answered, total } = useStored(
    state => selectProgress(state, job, task),
    shallowEqual,
  );
  const done = task.status === 'done';
  const finished = done && !begun ? sheet : undefined;

  const look = TASK_LOOKS[begun && !done ? 'draft' : task.status];

  let detail = total ? `${answered} of ${total} answered` : 'Notes only';
  if (total === undefined) detail = 'Its sheet is not on this phone yet';
  if (done && !begun)
    detail = finished
      ? sayAll(finished.by, sayMoment(finished.at))
      : 'No sheet for it on this phone';

  const open = (): void =>
    finished
      ? routes.navigate('Record', {
          assetId: job.assetId,
          kind: 'sheet',
          id: finished.id,
        })
      : routes.navigate('Sheet', { jobId: job.id, taskId: task.id });

  return (
    <StripCard tone={look.tone} label={task.title}>
      <Line wrap spread>
        <Txt as="heading">{task.title}</Txt>
        <Pill {...look} />
      </Line>
      <Txt as="small" ink="soft">
        {detail}
      </Txt>
      {begun && !!total && (
        <Gauge label="Items answered" done={answered} total={total} />
      )}
      <BigButton
        look="plain"
        icon="clipboard-text-outline"
        label="Open service sheet"
        onPress={open}
      />
    </StripCard>
  );
}
