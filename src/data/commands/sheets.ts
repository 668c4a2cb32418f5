import type { SheetDraft } from '../../domain/drafts';
import { readSmu } from '../../domain/input/numbers';
import { tidyText } from '../../domain/input/text';
import {
  answersOfSheet,
  blankSheet,
  wrapUpProblems,
} from '../../domain/jobs/sheet';
import { Refusal } from '../../domain/refusal';
import type { NewItem } from '../queue/outbox';
import { holdsWork } from '../selectors/drafts';
import { selectJob, selectTaskTemplate } from '../selectors/jobs';
import { selectUserName } from '../selectors/session';
import { rowOf } from '../store/rows';
import type { State } from '../store/state';
import { put } from '../store/table';
import { drafts } from '../tables';
import type { Workspace } from '../workspace';
import { submitDraft, type Submitted } from './drafts';
import { jobEditItem, progressItems } from './jobs';
import { photoItems } from './photos';

export const sheetKey = (jobId: string, taskId: string): string =>
  `${jobId}/${taskId}`;

/** Resolves with the key of the task's one draft, new or resumed. */
export async function beginSheet(
  workspace: Workspace,
  jobId: string,
  taskId: string,
): Promise<string> {
  const key = sheetKey(jobId, taskId);
  await workspace.save(state => {
    const draft = rowOf(state, drafts.sheet, key);
    if (draft && holdsWork({ kind: 'sheet', key, draft })) return [];

    const job = selectJob(state, jobId);
    const task = job?.tasks.find(each => each.id === taskId);
    if (!job || !task)
      throw new Refusal('This task is no longer assigned to you.');
    const template = selectTaskTemplate(state, task);
    if (task.templateId && !template) {
      throw new Refusal(
        'This task’s sheet is not on this phone. Sync when you have signal, or ask the office to publish it.',
      );
    }
    const { newId, clock } = workspace.ports;
    // An untouched draft keeps its id, since defects may already name it.
    return [
      put(
        drafts.sheet,
        key,
        blankSheet(draft?.id ?? newId(), job, task, template, clock.now()),
      ),
    ];
  });
  return key;
}

/** None where the job has gone: the sheet still goes, on its own. */
function taskDoneItems(
  workspace: Workspace,
  state: State,
  draft: SheetDraft,
): NewItem[] {
  const { taskId } = draft;
  const job = selectJob(state, draft.jobId);
  if (job?.tasks.find(task => task.id === taskId)?.status !== 'todo') return [];
  return [
    jobEditItem(workspace, state, job, { type: 'taskDone', taskId }),
    ...progressItems(workspace, state, job, taskId),
  ].map(item => ({ ...item, after: [draft.id], partOf: draft.id }));
}

export const completeSheet = (
  workspace: Workspace,
  key: string,
): Promise<Submitted> =>
  submitDraft(workspace, drafts.sheet, key, ({ state, draft, late, send }) => {
    const { smu, notes } = wrapUpProblems(draft);
    if (smu ?? notes) throw new Refusal(smu ?? notes);
    const photoIds = draft.photos.map(photo => photo.id);

    const id = late ? workspace.ports.newId() : draft.id;

    return send([
      ...photoItems(workspace, state, draft.photos, {
        ownerType: 'sheet',
        ownerId: id,
      }),
      {
        kind: 'sheet',
        after: photoIds,
        record: {
          id,
          assetId: draft.assetId,
          jobId: draft.jobId,
          taskId: draft.taskId,
          taskTitle: draft.taskTitle,
          templateId: draft.template?.id,
          templateVersion: draft.template?.version,
          userId: workspace.userId,
          authorName: selectUserName(state),
          state: 'complete',
          completedAt:
            draft.revising && !late
              ? draft.startedAt
              : workspace.ports.clock.now(),
          answers: answersOfSheet(draft),
          notes: tidyText(draft.notes) || undefined,
          smu: readSmu(draft.smu).value,
          smuTakenAt: draft.smu.trim() ? draft.smuTakenAt : undefined,
          photoIds,
        },
      },
      ...(draft.revising ? [] : taskDoneItems(workspace, state, draft)),
    ]);
  });
