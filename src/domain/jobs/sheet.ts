import { asAsked, itemOfAnswer, outOfRange, sayRange } from '../checklist';
import type { SheetDraft, SheetDraftAnswer } from '../drafts';
import { readMeasurement, readSmu } from '../input/numbers';
import { clipText, readText, tidyText, tooLong } from '../input/text';
import { LIMITS } from '../limits';
import type { Job, Task } from '../records/job';
import type { TakenPhoto } from '../records/photo';
import type { NewServiceSheet, SheetAnswer } from '../records/serviceSheet';
import type { Template, TemplateItem } from '../records/template';
import { Refusal } from '../refusal';
import { sayNumber } from '../wording';

export const blankSheet = (
  id: string,
  job: Job,
  task: Task,
  template: Template | undefined,
  now: number,
): SheetDraft => ({
  id,
  assetId: job.assetId,
  jobId: job.id,
  taskId: task.id,
  taskTitle: task.title,
  template,
  startedAt: now,
  answers: template?.items.map(() => ({})) ?? [],
  photos: [],
  smu: '',
  notes: '',
});

export const draftOfSheet = (
  sheet: NewServiceSheet,
  photos: TakenPhoto[],
): SheetDraft => ({
  id: sheet.id,
  revising: true,
  assetId: sheet.assetId,
  jobId: sheet.jobId,
  taskId: sheet.taskId,
  taskTitle: sheet.taskTitle,
  template: sheet.templateId
    ? {
        id: sheet.templateId,
        version: sheet.templateVersion ?? 0,
        items: sheet.answers.map(itemOfAnswer),
      }
    : undefined,
  startedAt: sheet.completedAt,
  answers: sheet.answers.map(answer => ({
    checked: answer.checked,
    reading: answer.value?.toString(),
    note: answer.note,
  })),
  photos,
  smu: sheet.smu?.toString() ?? '',
  smuTakenAt: sheet.smuTakenAt,
  notes: sheet.notes ?? '',
});

export const isAnswered = (answer: SheetDraftAnswer | undefined): boolean =>
  Boolean(answer?.checked || answer?.reading?.trim() || answer?.note?.trim());

export const unansweredProblem = (item: TemplateItem): string =>
  item.type === 'value'
    ? 'Enter a reading, or a note saying why not.'
    : 'Tick it, or add a note saying why not.';

export function itemProblem(
  draft: SheetDraft,
  index: number,
): string | undefined {
  const item = draft.template?.items[index];
  const answer = draft.answers[index];
  if (item && !isAnswered(answer)) return unansweredProblem(item);
  const { reading = '', note = '' } = answer ?? {};
  return (
    (reading.trim() && readMeasurement(reading, item?.unit).problem) ||
    tooLong(note, LIMITS.note)
  );
}

/** Problems with what follows the items. A sheet with no items is its notes. */
export const wrapUpProblems = (
  draft: SheetDraft,
): { smu?: string; notes?: string } => ({
  smu: draft.smu.trim() ? readSmu(draft.smu).problem : undefined,
  notes: draft.answers.length
    ? tooLong(draft.notes, LIMITS.longText)
    : readText(draft.notes, LIMITS.longText, 'Say what was done.').problem,
});

export function answersOfSheet(draft: SheetDraft): SheetAnswer[] {
  return (draft.template?.items ?? []).map((item, index) => {
    const problem = itemProblem(draft, index);
    if (problem) throw new Refusal(`${item.text}: ${problem}`);
    const { checked, reading = '', note = '' } = draft.answers[index] ?? {};
    return {
      ...asAsked(item),
      checked: item.type === 'passfail' ? Boolean(checked) : undefined,
      value: readMeasurement(reading, item.unit).value,
      note: tidyText(note) || undefined,
    };
  });
}

export const isSkipped = (answer: SheetAnswer): boolean =>
  !answer.checked && answer.value === undefined;

/** An item's text, reading and note, as the start of a defect's description. */
export function describeItem(draft: SheetDraft, itemId: string): string {
  const items = draft.template?.items ?? [];
  const index = items.findIndex(each => each.id === itemId);
  const item = items[index];
  if (!item) return '';
  const { reading = '', note = '' } = draft.answers[index] ?? {};
  const { value } = readMeasurement(reading, item.unit);
  const sentences = [
    value === undefined
      ? item.text
      : `${item.text}: ${sayNumber(value, item.unit)}`,
    outOfRange(value, item) && sayRange(item),
    tidyText(note),
  ];
  return clipText(sentences.filter(Boolean).join('. '), LIMITS.description);
}
