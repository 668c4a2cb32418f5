import type { PrestartDraftAnswer } from '../drafts';
import { clipText } from '../input/text';
import { LIMITS } from '../limits';
import type { Defect } from '../records/defect';
import type { TemplateItem } from '../records/template';

const STILL_THERE = 'Still there: ';

/** The first of these open defects, given newest first, that the item raised. */
export const knownDefectOf = (
  item: TemplateItem,
  open: readonly Defect[],
  ownPrestartId: string | undefined,
): Defect | undefined =>
  open
    .filter(
      each =>
        each.sourceItemId === item.id &&
        each.prestartId &&
        each.prestartId !== ownPrestartId,
    )
    .at(-1);

/** Fails the item in the first report's words, unless it has its own. */
export function stillThere(
  item: TemplateItem,
  known: Defect,
  answer: PrestartDraftAnswer,
): PrestartDraftAnswer {
  const words = known.description
    .replace(`${item.text}: `, '')
    .replace(STILL_THERE, '');
  return {
    result: 'fail',
    repeatOf: known.repeatOf ?? known.id,
    comment:
      answer.comment?.trim() || clipText(STILL_THERE + words, LIMITS.note),
  };
}
