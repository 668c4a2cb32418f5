import { useState } from 'react';

import { completeSheet } from '../../../data/commands/sheets';
import { rowOf } from '../../../data/store/rows';
import { drafts } from '../../../data/tables';
import { outOfRange } from '../../../domain/checklist';
import type { SheetDraft } from '../../../domain/drafts';
import { answersOfSheet, isSkipped } from '../../../domain/jobs/sheet';
import type { Defect } from '../../../domain/records/defect';
import type { SheetAnswer } from '../../../domain/records/serviceSheet';
import { useToast } from '../../../shared/components/feedback/Toast';
import { useAction, type Action } from '../../../shared/hooks/useAction';
import { useDesk } from '../../../shared/hooks/useRuntime';
import { useRoutes } from '../../../shared/routes';
import { useDefectsOfSheet } from './useSheetViewModel';

type SheetReviewViewModel = Omit<Action, 'run'> & {
  draft?: SheetDraft;
  skipped: SheetAnswer[];
  outside: SheetAnswer[];
  defects: Defect[];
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
    complete: () =>
      run(async () => {
        await completeSheet(desk, draftKey);
        toast('Task done. Sheet saved on this phone.');
        routes.pop(2);
      }),
  };
}
