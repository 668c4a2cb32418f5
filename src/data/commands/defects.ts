import { lockSchema, type Lock } from '../../domain/assets/lock';
import type { DefectDraft, DefectOrigin } from '../../domain/drafts';
import { clipText, readDescription, tidyText } from '../../domain/input/text';
import { LIMITS } from '../../domain/limits';
import type { NewDefect, Severity } from '../../domain/records/defect';
import { Refusal, valueOrRefuse } from '../../domain/refusal';
import { enqueue, outbox } from '../queue/outbox';
import { holdsWork } from '../selectors/drafts';
import { selectUserName } from '../selectors/session';
import { rowOf } from '../store/rows';
import type { State } from '../store/state';
import { drop, put, type Change } from '../store/table';
import { drafts, lockKey, tables } from '../tables';
import type { Workspace } from '../workspace';
import { submitDraft, type Submitted } from './drafts';
import { photoItems } from './photos';

type DefectDetails = Omit<NewDefect, 'raisedBy' | 'authorName' | 'status'>;

export const ownDefect = (
  workspace: Workspace,
  state: State,
  details: DefectDetails,
): NewDefect => ({
  ...details,
  raisedBy: workspace.userId,
  authorName: selectUserName(state),
  status: 'open',
});

/** A critical defect locks its machine in the same write that saves it. */
export const locksFor = (defects: readonly NewDefect[]): Change[] =>
  defects
    .filter(defect => defect.severity === 'critical')
    .map(defect =>
      put(
        tables.locks,
        lockKey(defect),
        lockSchema.parse({ ...defect, synced: false }),
      ),
    );

/** Resolves with the key of the draft for this origin, new or resumed. */
export async function beginDefect(
  workspace: Workspace,
  origin: DefectOrigin,
  offered?: string,
  severity?: Severity,
): Promise<string> {
  const { assetId, jobId, sheetId, sourceItemId } = origin;
  const key = [assetId, jobId, sheetId, sourceItemId].join('/');
  await workspace.save(state => {
    const draft = rowOf(state, drafts.defect, key);
    if (draft && holdsWork({ kind: 'defect', key, draft })) return [];
    return [
      put(drafts.defect, key, {
        ...origin,
        id: workspace.ports.newId(),
        startedAt: workspace.ports.clock.now(),
        description: offered ?? '',
        offered,
        severity,
        photos: [],
      }),
    ];
  });
  return key;
}

export const defectProblems = (
  draft: DefectDraft,
): { description?: string; severity?: string } => ({
  description: readDescription(draft.description).problem,
  severity: draft.severity ? undefined : 'Choose how serious it is.',
});

export const raiseDefect = (
  workspace: Workspace,
  key: string,
): Promise<Submitted> =>
  submitDraft(workspace, drafts.defect, key, ({ state, draft, late, send }) => {
    if (!draft.severity) throw new Refusal(defectProblems(draft).severity);
    const photoIds = draft.photos.map(photo => photo.id);
    const defect = ownDefect(workspace, state, {
      ...draft,
      ...(late && { id: workspace.ports.newId(), repeatOf: draft.id }),
      severity: draft.severity,
      description: valueOrRefuse(readDescription(draft.description)),
      photoIds,
      createdAt:
        rowOf(state, outbox.defect, draft.id)?.record.createdAt ??
        workspace.ports.clock.now(),
    });
    return [
      ...send([
        ...photoItems(workspace, state, draft.photos, {
          ownerType: 'defect',
          ownerId: defect.id,
        }),
        { kind: 'defect', record: defect, after: photoIds },
      ]),
      ...locksFor([defect]),
    ];
  });

/** Whether nobody on this phone is going to tell the office of this lock. */
export const isStranded = (state: State, lock: Lock): boolean =>
  !lock.synced && !rowOf(state, outbox.defect, lock.id);

/** Raises a stranded lock's defect as this user's own. The lock follows it. */
export const raiseAgain = (workspace: Workspace, lock: Lock): Promise<void> =>
  workspace.save(state => {
    const held = rowOf(state, tables.locks, lockKey(lock));
    if (!held || !isStranded(state, held)) return [];
    const defect = ownDefect(workspace, state, {
      id: workspace.ports.newId(),
      assetId: lock.assetId,
      description: clipText(tidyText(lock.description), LIMITS.description),
      severity: 'critical',
      photoIds: [],
      createdAt: workspace.ports.clock.now(),
    });
    return [
      ...enqueue(state, [{ kind: 'defect', record: defect }]),
      ...locksFor([defect]),
      drop(tables.locks, lockKey(lock)),
    ];
  });
