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
import type { Defect } from '../../../domain/records/defect';
import type { TemplateItem } from '../../../domain/records/template';
import type { Checklist } from '../../../shared/components/checklist/useChecklist';
import { useDraftPart, type DraftHandle } from '../../../shared/hooks/useDraft';
import { useStored } from '../../../shared/hooks/useRuntime';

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
};

export function usePrestartItemViewModel({
  handle,
  checklist,
  assetId,
  item,
  index,
}: PrestartItemProps): PrestartItemViewModel {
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
    // A new Fail stays in view, for its comment and photo.
    const lingers = patch?.result === 'fail' && !patch.repeatOf;
    if (draft && !lingers && !gapIn(draft, index)) checklist.showNext(index);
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
    confirmKnown: () => known && settle(stillThere(item, known, answer)),
  };
}
