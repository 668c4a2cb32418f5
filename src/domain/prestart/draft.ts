import { itemOfAnswer, outOfRange, sayRange } from '../checklist';
import type { DraftPhoto, PrestartDraft } from '../drafts';
import { readMeasurement } from '../input/numbers';
import { readText } from '../input/text';
import { LIMITS } from '../limits';
import type { TakenPhoto } from '../records/photo';
import type { Prestart } from '../records/prestart';
import type { Template, TemplateItem } from '../records/template';
import { CLOCK_SKEW, HOUR } from '../time';
import { sayNumber } from '../wording';

const FRESH_FOR = 12 * HOUR;

export type AnswerGap = {
  field: 'result' | 'reading' | 'comment';
  message: string;
};

export const blankPrestart = (
  id: string,
  assetId: string,
  template: Template,
  now: number,
): PrestartDraft => ({
  id,
  assetId,
  template,
  startedAt: now,
  answers: template.items.map(() => ({})),
  photos: [],
  smu: '',
  lowSmuReason: '',
});

export const isStale = (draft: PrestartDraft, now: number): boolean =>
  !draft.revising &&
  (now - draft.startedAt > FRESH_FOR || draft.startedAt - now > CLOCK_SKEW);

/** Every item is asked again; comments and photos come back with a new Fail. */
export function restartPrestart(
  old: PrestartDraft,
  template: Template,
  now: number,
): PrestartDraft {
  const comments = new Map(
    old.template.items.map((item, at) => [item.id, old.answers[at]?.comment]),
  );
  return {
    ...blankPrestart(old.id, old.assetId, template, now),
    answers: template.items.map(item => ({ comment: comments.get(item.id) })),
    photos: old.photos,
    failedBefore: itemsAnswered(old, 'fail').map(item => item.text),
  };
}

export function draftOfPrestart(
  prestart: Prestart,
  photos: readonly TakenPhoto[],
): PrestartDraft {
  return {
    id: prestart.id,
    revising: true,
    assetId: prestart.assetId,
    startedAt: prestart.submittedAt,
    template: {
      id: prestart.templateId,
      version: prestart.templateVersion,
      items: prestart.answers.map(itemOfAnswer),
    },
    answers: prestart.answers.map(answer => ({
      result: answer.result,
      reading: answer.value?.toString(),
      comment: answer.comment,
    })),
    photos: photos.map(photo => ({
      ...photo,
      itemId: prestart.answers.find(each => each.photoIds.includes(photo.id))
        ?.itemId,
    })),
    smu: String(prestart.startSmu),
    lowSmuReason: prestart.lowSmuReason ?? '',
  };
}

/** What an item still needs. A failed gauge may have no reading to give. */
export function gapIn(
  draft: PrestartDraft,
  index: number,
): AnswerGap | undefined {
  const item = draft.template.items[index];
  const { result, reading = '', comment = '' } = draft.answers[index] ?? {};
  if (!result) return { field: 'result', message: 'Choose Pass, Fail or N/A.' };
  if (result === 'na') return undefined;

  if (item?.type === 'value' && (result === 'pass' || reading.trim())) {
    const { problem } = readMeasurement(reading, item.unit);
    if (problem) return { field: 'reading', message: problem };
  }
  if (result === 'fail') {
    const { problem } = readText(comment, LIMITS.note, 'Say what is wrong.');
    if (problem) return { field: 'comment', message: problem };
  }
  return undefined;
}

const itemsAnswered = (
  draft: PrestartDraft,
  result: 'fail' | 'na',
): TemplateItem[] =>
  draft.template.items.filter((_, at) => draft.answers[at]?.result === result);

export type Concern = { about: 'range' | 'na' | 'fail'; items: string[] };

/** What is confirmed before a prestart is submitted, the gravest last. */
export function concernsIn(draft: PrestartDraft): Concern[] {
  const critical = (result: 'fail' | 'na'): string[] =>
    itemsAnswered(draft, result).flatMap(item =>
      item.critical ? item.text : [],
    );
  const passedOutOfRange = draft.template.items.flatMap((item, at) => {
    const { result, reading = '' } = draft.answers[at] ?? {};
    const { value } = readMeasurement(reading, item.unit);
    return result === 'pass' && value !== undefined && outOfRange(value, item)
      ? `${item.text}${item.critical ? ' (critical)' : ''}: ${sayNumber(value, item.unit)}. ${sayRange(item)}`
      : [];
  });
  const concerns: Concern[] = [
    { about: 'range', items: passedOutOfRange },
    { about: 'na', items: critical('na') },
    { about: 'fail', items: critical('fail') },
  ];
  return concerns.filter(concern => concern.items.length);
}

/** The photos that go with the prestart: those on items that still fail. */
export function photosInUse(draft: PrestartDraft): DraftPhoto[] {
  const failed = itemsAnswered(draft, 'fail');
  return draft.photos.filter(photo =>
    failed.some(item => item.id === photo.itemId),
  );
}
