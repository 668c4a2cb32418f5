import { selectOpenDefectsOf } from '../../../data/selectors/assets';
import {
  withAnswer,
  type DraftPhoto,
  type PrestartDraft,
  type PrestartDraftAnswer,
} from '../../../domain/drafts';
import {
  gapIn,
  photosInUse,
  type AnswerGap,
} from '../../../domain/prestart/draft';
import {
  knownDefectOf,
  stillThere,
} from '../../../domain/prestart/knownDefects';
import { describeFailure } from '../../../domain/prestart/records';
import type { Defect } from '../../../domain/records/defect';
import type { TemplateItem } from '../../../domain/records/template';
import type { Checklist } from '../../../shared/components/checklist/useChecklist';
import { useDraftPart, type DraftHandle } from '../../../shared/hooks/useDraft';
import { usePorts, useStored } from '../../../shared/hooks/useRuntime';
import { useRoutes } from '../../../shared/routes';

const GROWN_MS = 80;

export type PrestartItemProps = {
  handle: DraftHandle<PrestartDraft>;
  checklist: Checklist;
  assetId: string;
  item: TemplateItem;
  index: number;
};

type PrestartItemViewModel = {
  answer: PrestartDraftAnswer;
  gap?: Partial<AnswerGap>;
  photos: DraftPhoto[];
  photosUsed?: number;
  /** An open defect that an earlier prestart raised on this item. */
  known?: Defect;
  change(patch: PrestartDraftAnswer): void;
  /** Changes the answer, and moves on if that completes it. */
  settle(patch?: PrestartDraftAnswer): void;
  confirmKnown(): void;
  /** Raises a failed critical item without finishing the checklist. */
  reportNow(): void;
};

export function usePrestartItemViewModel({
  handle,
  checklist,
  assetId,
  item,
  index,
}: PrestartItemProps): PrestartItemViewModel {
  const { clock } = usePorts();
  const routes = useRoutes();
  const answer = useDraftPart(handle, draft => draft.answers[index]) ?? {};
  const failed = answer.result === 'fail';
  const known = useStored(state =>
    knownDefectOf(
      item,
      selectOpenDefectsOf(state, assetId),
      handle.select(state)?.id,
    ),
  );

  const change = (patch: PrestartDraftAnswer): void =>
    handle.change(draft => ({
      answers: withAnswer(draft.answers, index, patch),
    }));

  function settle(patch?: PrestartDraftAnswer): void {
    if (patch) change(patch);
    const draft = handle.current();
    if (patch?.result === 'fail' && !patch.repeatOf) {
      // Once the card has grown, its comment and photo button come into view.
      clock.after(GROWN_MS, () => checklist.showItem(index));
    } else if (draft && !gapIn(draft, index)) {
      checklist.showNext(index);
    }
  }

  return {
    answer,
    gap: useDraftPart(handle, draft => gapIn(draft, index) ?? {}),
    photos:
      useDraftPart(handle, draft =>
        draft.photos.filter(photo => photo.itemId === item.id),
      ) ?? [],
    photosUsed: useDraftPart(handle, draft =>
      failed ? photosInUse(draft).length : 0,
    ),
    known,
    change,
    settle,
    reportNow: () =>
      routes.navigate('RaiseDefect', {
        origin: { assetId, sourceItemId: item.id },
        offered: describeFailure({
          text: item.text,
          comment: answer.comment?.trim() || 'Failed',
        }),
        severity: 'critical',
      }),
    confirmKnown: () => known && settle(stillThere(item, known, answer)),
  };
}
