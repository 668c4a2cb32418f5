import { useState } from 'react';

import { completeSheet } from '../../../data/commands/sheets';
import { holdsWork } from '../../../data/selectors/drafts';
import { rowOf, tableOf } from '../../../data/store/rows';
import { drafts } from '../../../data/tables';
import { outOfRange } from '../../../domain/checklist';
import type { DefectDraft, SheetDraft } from '../../../domain/drafts';
import { answersOfSheet, isSkipped } from '../../../domain/jobs/sheet';
import type { Defect } from '../../../domain/records/defect';
import type { SheetAnswer } from '../../../domain/records/serviceSheet';
import { useToast } from '../../../shared/components/feedback/Toast';
import { useAction, type Action } from '../../../shared/hooks/useAction';
import { useDesk, useStored } from '../../../shared/hooks/useRuntime';
import { useRoutes } from '../../../shared/routes';
import { useDefectsOfSheet } from './useSheetViewModel';

type SheetReviewViewModel = Omit<Action, 'run'> & {
  draft?: SheetDraft;
  skipped: SheetAnswer[];
  outside: SheetAnswer[];
  defects: Defect[];
  /** Defect drafts begun from this sheet, each after its key. */
  unraised: [string, DefectDraft][];
  complete(): void;
};

export function useSheetReviewViewModel(
  draftKey: string,
): SheetReviewViewModel {
  const desk = useDesk();
  const routes = useRoutes();
  const toast = useToast();
  const { run, ...action } = useAction();
  const [draft] = useState(() =>
    rowOf(desk.getState(), drafts.sheet, draftKey),
  );
  const [answers] = useState(() => (draft ? answersOfSheet(draft) : []));

  return {
    ...action,
    draft,
    skipped: answers.filter(isSkipped),
    outside: answers.filter(answer => outOfRange(answer.value, answer)),
    defects: useDefectsOfSheet(draft?.id),
    unraised: [...useStored(state => tableOf(state, drafts.defect))].filter(
      ([key, each]) =>
        each.sheetId === draft?.id &&
        holdsWork({ kind: 'defect', key, draft: each }),
    ),
    complete: () =>
      run(async () => {
        const { late } = await completeSheet(desk, draftKey);
        toast(
          late
            ? 'The first had already gone, so this goes as a second sheet.'
            : 'Task done. Sheet saved on this phone.',
        );
        routes.pop(2);
      }),
  };
}
