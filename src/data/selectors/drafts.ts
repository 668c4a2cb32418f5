import { createSelector } from '@reduxjs/toolkit';

import type {
  DefectDraft,
  IssueDraft,
  PrestartDraft,
  SheetDraft,
} from '../../domain/drafts';
import { isAnswered } from '../../domain/jobs/sheet';
import { tableOf } from '../store/rows';
import type { State } from '../store/state';
import { drafts } from '../tables';
import { selectFleetNo } from './assets';

export type KeptDraft = { key: string } & (
  | { kind: 'prestart'; draft: PrestartDraft }
  | { kind: 'sheet'; draft: SheetDraft }
  | { kind: 'defect'; draft: DefectDraft }
  | { kind: 'issue'; draft: IssueDraft }
);

const KINDS = ['prestart', 'sheet', 'defect', 'issue'] as const;

/** A form that was only opened is no one's work. */
export function holdsWork({ kind, draft }: KeptDraft): boolean {
  if (draft.photos.length) return true;
  switch (kind) {
    case 'prestart':
      return (
        draft.smu !== '' ||
        draft.answers.some(each => each.result || each.reading || each.comment)
      );
    case 'sheet':
      return (
        Boolean(draft.smu || draft.notes) || draft.answers.some(isAnswered)
      );
    case 'defect':
      return (
        draft.severity !== undefined ||
        draft.description.trim() !== (draft.offered ?? '')
      );
    case 'issue':
      return draft.text.trim() !== '';
  }
}

export const selectDrafts: (state: State) => KeptDraft[] = createSelector(
  KINDS.map(kind => (state: State) => tableOf<unknown>(state, drafts[kind])),
  (...held) =>
    held.flatMap((rows, index) =>
      [...rows].map(
        ([key, draft]) => ({ kind: KINDS[index], key, draft }) as KeptDraft,
      ),
    ),
);

export function nameOfDraft(state: State, { kind, draft }: KeptDraft): string {
  if (kind === 'issue') return 'Issue report';
  const what =
    kind === 'sheet'
      ? draft.taskTitle
      : { prestart: 'Prestart', defect: 'Defect' }[kind];
  return `${what} on ${selectFleetNo(state, draft.assetId)}${draft.revising ? ' (edit)' : ''}`;
}
