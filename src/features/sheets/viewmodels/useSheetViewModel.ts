import { useCallback, useMemo, useRef, useState } from 'react';

import { records } from '../../../data/selectors/records';
import { put } from '../../../data/store/table';
import { drafts } from '../../../data/tables';
import { nextItem } from '../../../domain/checklist';
import type { SheetDraft } from '../../../domain/drafts';
import { measurementKeys } from '../../../domain/history/measurements';
import {
  previousValues,
  type TrendPoint,
} from '../../../domain/history/trends';
import {
  describeItem,
  isAnswered,
  itemProblem,
  wrapUpProblems,
} from '../../../domain/jobs/sheet';
import type { Defect } from '../../../domain/records/defect';
import {
  useChecklist,
  type Checklist,
} from '../../../shared/components/checklist/useChecklist';
import { useToast } from '../../../shared/components/feedback/Toast';
import { useAction } from '../../../shared/hooks/useAction';
import { useAssetHistory } from '../../../shared/hooks/useAssetHistory';
import type { DraftHandle } from '../../../shared/hooks/useDraft';
import { useDesk, useStored } from '../../../shared/hooks/useRuntime';
import { useRoutes } from '../../../shared/routes';

/** The parts of a sheet's draft that no answer changes. */
export type SheetHeading = Pick<
  SheetDraft,
  'id' | 'assetId' | 'jobId' | 'taskTitle' | 'template'
>;

export type Previous = TrendPoint & { trendKey: string };

type SheetViewModel = {
  checklist: Checklist;
  /** For each item, its last value on this machine. */
  previous: (Previous | undefined)[];
  defects: Defect[];
  tried: boolean;
  problem?: string;
  logDefect(itemId?: string): void;
  resume(): void;
  showNextUnanswered(): void;
  saveDraft(): void;
  review(): void;
};

const isDone = (draft: SheetDraft, index: number): boolean =>
  isAnswered(draft.answers[index]);

export function useDefectsOfSheet(sheetId: string | undefined): Defect[] {
  const all = useStored(records.defect.all);
  return useMemo(
    () => all.filter(defect => sheetId && defect.sheetId === sheetId),
    [all, sheetId],
  );
}

export function useSheetViewModel(
  handle: DraftHandle<SheetDraft>,
  { id, assetId, jobId, template }: SheetHeading,
): SheetViewModel {
  const desk = useDesk();
  const routes = useRoutes();
  const toast = useToast();
  const { run, problem } = useAction();
  const { entries } = useAssetHistory(assetId);
  const checklist = useChecklist(handle, template?.items, isDone);
  const [tried, setTried] = useState(false);
  /** Where "Next unanswered" last went, and which answer was then the latest. */
  const tour = useRef<{ shown?: number; lastIndex?: number }>({});

  const previous = useMemo(() => {
    const values = previousValues(entries, id);
    return measurementKeys(template?.items ?? []).map(trendKey => {
      const point = values.get(trendKey);
      return point && { ...point, trendKey };
    });
  }, [entries, id, template]);

  const logDefect = useCallback(
    (sourceItemId?: string) => {
      const draft = handle.current();
      routes.navigate('RaiseDefect', {
        origin: { assetId, jobId, sheetId: id, sourceItemId },
        offered: draft && sourceItemId && describeItem(draft, sourceItemId),
      });
    },
    [handle, routes, assetId, jobId, id],
  );

  return {
    checklist,
    previous,
    defects: useDefectsOfSheet(id),
    tried,
    problem,
    logDefect,
    resume() {
      const lastIndex = handle.current()?.lastIndex;
      if (lastIndex !== undefined) checklist.showItem(lastIndex, false);
    },
    showNextUnanswered() {
      const lastIndex = handle.current()?.lastIndex;
      const from =
        tour.current.lastIndex === lastIndex
          ? (tour.current.shown ?? lastIndex)
          : lastIndex;
      tour.current = { lastIndex, shown: checklist.showNext(from) };
    },
    saveDraft: () =>
      run(async () => {
        await desk.save(state => {
          const draft = handle.select(state);
          return draft ? [put(drafts.sheet, handle.key, draft)] : [];
        });
        toast('Draft saved on this phone');
        routes.goBack();
      }),
    review() {
      const draft = handle.current();
      if (!draft) return;
      setTried(true);
      const gap = nextItem(checklist.sections, index =>
        Boolean(itemProblem(draft, index)),
      );
      const { smu, notes } = wrapUpProblems(draft);
      if (gap !== undefined) checklist.showItem(gap);
      else if (smu || notes) checklist.showEnd();
      else routes.navigate('SheetReview', { draftKey: handle.key });
    },
  };
}
