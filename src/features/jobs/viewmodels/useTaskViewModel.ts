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
import { useStored } from '../../../shared/hooks/useRuntime';
import { useRoutes } from '../../../shared/routes';

export type TaskProps = { job: Job; task: Task; sheet?: Entry };

type TaskViewModel = {
  stage: Task['status'] | 'draft';
  detail: string;
  gauge?: { done: number; total: number };
  /** Missing where the task is done and there is no sheet to show. */
  open?(): void;
};

function selectProgress(
  state: State,
  job: Job,
  task: Task,
): { begun: boolean; done: number; total?: number } {
  const key = sheetKey(job.id, task.id);
  const draft = rowOf(state, drafts.sheet, key);
  return draft && holdsWork({ kind: 'sheet', key, draft })
    ? {
        begun: true,
        done: draft.answers.filter(isAnswered).length,
        total: draft.answers.length,
      }
    : {
        begun: false,
        done: 0,
        total: task.templateId
          ? selectTaskTemplate(state, task)?.items.length
          : 0,
      };
}

export function useTaskViewModel({
  job,
  task,
  sheet,
}: TaskProps): TaskViewModel {
  const routes = useRoutes();
  const { begun, done, total } = useStored(
    state => selectProgress(state, job, task),
    shallowEqual,
  );

  if (task.status === 'done' && !begun) {
    return {
      stage: 'done',
      detail: sheet
        ? sayAll(sheet.by, sayMoment(sheet.at))
        : 'No sheet for it on this phone',
      open:
        sheet &&
        (() =>
          routes.navigate('Record', {
            assetId: job.assetId,
            kind: 'sheet',
            id: sheet.id,
          })),
    };
  }
  const withSheet = total ? `${done} of ${total} answered` : 'Notes only';
  return {
    stage: begun ? 'draft' : 'todo',
    detail:
      total === undefined ? 'Its sheet is not on this phone yet' : withSheet,
    gauge: begun && total ? { done, total } : undefined,
    open: () => routes.navigate('Sheet', { jobId: job.id, taskId: task.id }),
  };
}
