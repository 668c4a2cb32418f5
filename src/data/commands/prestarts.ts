import { doubtAboutStart, type LastSmu } from '../../domain/assets/smu';
import type { PrestartDraft } from '../../domain/drafts';
import { readSmu } from '../../domain/input/numbers';
import { readText } from '../../domain/input/text';
import { LIMITS } from '../../domain/limits';
import {
  blankPrestart,
  isStale,
  photosInUse,
  restartPrestart,
} from '../../domain/prestart/draft';
import {
  answersOfPrestart,
  describeFailure,
} from '../../domain/prestart/records';
import type { NewDefect } from '../../domain/records/defect';
import type { Coordinates } from '../../domain/records/fields';
import { Refusal, valueOrRefuse, type Checked } from '../../domain/refusal';
import { saySmu } from '../../domain/wording';
import { outbox, type NewItem, type RecordOf } from '../queue/outbox';
import {
  selectAsset,
  selectIsLocked,
  selectLastSmu,
  selectPrestartTemplate,
} from '../selectors/assets';
import { holdsWork } from '../selectors/drafts';
import { records } from '../selectors/records';
import { selectUserName } from '../selectors/session';
import { selectOpenShift, withOpenShift } from '../selectors/shifts';
import { rowOf, rowsOf } from '../store/rows';
import type { State } from '../store/state';
import { drop, ONLY, put } from '../store/table';
import { drafts, tables } from '../tables';
import type { Workspace } from '../workspace';
import { locksFor, ownDefect } from './defects';
import { submitDraft, type Submitted } from './drafts';
import { photoItems } from './photos';

const RECENT_ASSETS = 5;

type NewPrestart = RecordOf<'prestart'>;

/**
 * Makes sure that the asset's draft, kept under its id, is fit for today.
 * Without a checklist to answer there is no draft.
 */
export const beginPrestart = (
  workspace: Workspace,
  assetId: string,
): Promise<void> =>
  workspace.save(state => {
    const now = workspace.ports.clock.now();
    const draft = rowOf(state, drafts.prestart, assetId);
    const begun = draft && holdsWork({ kind: 'prestart', key: assetId, draft });
    if (begun && !isStale(draft, now)) return [];

    const asset = selectAsset(state, assetId);
    const template = asset && selectPrestartTemplate(state, asset);
    if (!template?.items.length)
      return draft && !begun ? [drop(drafts.prestart, assetId)] : [];
    return [
      put(
        drafts.prestart,
        assetId,
        begun
          ? restartPrestart(draft, template, now)
          : blankPrestart(workspace.ports.newId(), assetId, template, now),
      ),
    ];
  });

export const readLowSmuReason = (typed: string): Checked<string> =>
  readText(typed, LIMITS.note, 'Say why the reading is lower.');

export type StartDoubt = { about: 'low' | 'high'; smu: number; last: LastSmu };

/** An edit that leaves the SMU as it was is not asked about it again. */
export function startDoubt(
  state: State,
  draft: PrestartDraft,
  smu: number,
  now: number,
): StartDoubt | undefined {
  const asset = selectAsset(state, draft.assetId);
  if (!asset || records.prestart.one(state, draft.id)?.startSmu === smu)
    return undefined;
  const last = selectLastSmu(state, asset, now);
  const about = doubtAboutStart(smu, last, now);
  return about && { about, smu, last };
}

function prestartOf(
  workspace: Workspace,
  state: State,
  draft: PrestartDraft,
): NewPrestart {
  const now = workspace.ports.clock.now();
  if (isStale(draft, now)) {
    throw new Refusal(
      'This check was begun over 12 hours ago. Do it again for today.',
    );
  }
  const startSmu = valueOrRefuse(readSmu(draft.smu));
  const earlier = rowOf(state, outbox.prestart, draft.id)?.record;
  const kept =
    startSmu === earlier?.startSmu ? earlier.lowSmuReason : undefined;
  const lowSmuReason =
    startDoubt(state, draft, startSmu, now)?.about === 'low'
      ? valueOrRefuse(readLowSmuReason(draft.lowSmuReason))
      : kept;
  return {
    submittedAt: now,
    ...earlier,
    id: draft.id,
    assetId: draft.assetId,
    userId: workspace.userId,
    authorName: selectUserName(state),
    templateId: draft.template.id,
    templateVersion: draft.template.version,
    answers: answersOfPrestart(draft),
    startSmu,
    lowSmuReason,
  };
}

/** A defect for each failed item, but for those that the office may have. */
function defectsOf(
  workspace: Workspace,
  state: State,
  draft: PrestartDraft,
  prestart: NewPrestart,
): NewDefect[] {
  const raised = draft.revising
    ? records.defect.all(state).filter(defect => defect.prestartId === draft.id)
    : [];
  return prestart.answers.flatMap((answer, index) => {
    const earlier = raised.find(
      defect => defect.sourceItemId === answer.itemId,
    );
    const gone =
      earlier &&
      (rowOf(state, outbox.defect, earlier.id)?.mayHaveLanded ?? true);
    if (answer.result !== 'fail' || gone) return [];
    const repeatOf = draft.answers[index]?.repeatOf ?? earlier?.repeatOf;
    return ownDefect(workspace, state, {
      id: earlier?.id ?? workspace.ports.newId(),
      assetId: draft.assetId,
      prestartId: draft.id,
      sourceItemId: answer.itemId,
      repeatOf,
      componentId: repeatOf && records.defect.one(state, repeatOf)?.componentId,
      description: describeFailure(answer),
      severity: answer.critical ? 'critical' : 'medium',
      photoIds: answer.photoIds,
      createdAt: prestart.submittedAt,
      lat: prestart.lat,
      lng: prestart.lng,
    });
  });
}

function shiftOf(
  workspace: Workspace,
  state: State,
  draft: PrestartDraft,
  prestart: NewPrestart,
): NewPrestart['shift'] {
  const { shift, startSmu, lowSmuReason } = prestart;
  if (draft.revising) {
    const edited = rowsOf(state, outbox.shiftEdit).some(
      item => item.partOf === draft.id,
    );
    if (shift && edited && shift.startSmu !== startSmu) {
      throw new Refusal(
        `Its shift has since been corrected or ended, so the start SMU stays ${saySmu(shift.startSmu)}.`,
      );
    }
    return shift && { ...shift, startSmu, lowSmuReason };
  }

  const unsafe =
    selectIsLocked(state, draft.assetId) ||
    prestart.answers.some(
      answer => answer.critical && answer.result === 'fail',
    );
  if (unsafe) return undefined;
  if (selectOpenShift(state)) {
    throw new Refusal(
      'You already have a shift open. End it first; this check is kept.',
    );
  }
  return {
    id: workspace.ports.newId(),
    prestartId: prestart.id,
    assetId: prestart.assetId,
    userId: prestart.userId,
    status: 'open',
    startAt: prestart.submittedAt,
    startSmu,
    lowSmuReason,
    authorName: prestart.authorName,
  };
}

/** Saves the prestart, its defects and, if the machine is safe, its shift. */
export const submitPrestart = (
  workspace: Workspace,
  key: string,
  place?: Coordinates,
): Promise<Submitted> =>
  submitDraft(
    workspace,
    drafts.prestart,
    key,
    ({ state, draft, late, send }) => {
      const prestart = { ...place, ...prestartOf(workspace, state, draft) };
      const shift = shiftOf(workspace, state, draft, prestart);
      const defects = defectsOf(workspace, state, draft, prestart);
      const photos = photosInUse(draft);
      const item: NewItem = {
        kind: 'prestart',
        record: { ...prestart, shift },
        after: photos.map(photo => photo.id),
      };
      const recent = rowOf(state, tables.recentAssets, ONLY) ?? [];

      return withOpenShift(state, [
        ...send([
          ...photoItems(workspace, state, photos, {
            ownerType: 'prestart',
            ownerId: draft.id,
          }),
          ...(late ? [] : [item]),
          ...defects.map((record): NewItem => ({
            kind: 'defect',
            record,
            after: record.photoIds,
            partOf: draft.id,
          })),
        ]),
        ...locksFor(defects),
        put(
          tables.recentAssets,
          ONLY,
          [...new Set([draft.assetId, ...recent])].slice(0, RECENT_ASSETS),
        ),
      ]);
    },
  );
