import { asAsked } from '../checklist';
import type { PrestartDraft } from '../drafts';
import { readMeasurement } from '../input/numbers';
import { clipText, tidyText } from '../input/text';
import { LIMITS } from '../limits';
import type { PrestartAnswer } from '../records/prestart';
import { Refusal } from '../refusal';
import { sayAll, sayNumber } from '../wording';
import { gapIn, photosInUse } from './draft';

export function answersOfPrestart(draft: PrestartDraft): PrestartAnswer[] {
  const photos = photosInUse(draft);
  if (!draft.template.items.length) {
    throw new Refusal('This checklist has no items, so it cannot be passed.');
  }
  if (photos.length > LIMITS.photos) {
    throw new Refusal(
      `A prestart takes ${LIMITS.photos} photos. Remove ${photos.length - LIMITS.photos}.`,
    );
  }
  return draft.template.items.map((item, index) => {
    const { result, reading = '', comment = '' } = draft.answers[index] ?? {};
    if (!result || gapIn(draft, index)) {
      throw new Refusal(`Answer “${item.text}” first.`);
    }
    return {
      ...asAsked(item),
      result,
      value:
        result === 'na' ? undefined : readMeasurement(reading, item.unit).value,
      comment: result === 'fail' ? tidyText(comment) : undefined,
      photoIds: photos
        .filter(photo => photo.itemId === item.id)
        .map(photo => photo.id),
    };
  });
}

/** A failed item as a defect's description, within its 10 to 500 characters. */
export function describeFailure(answer: Partial<PrestartAnswer>): string {
  const reading =
    answer.value === undefined
      ? ''
      : ` (${sayNumber(answer.value, answer.unit)})`;
  const line = `${clipText(answer.text ?? '', 200)}${reading}: ${answer.comment}`;
  return [...line].length < LIMITS.descriptionMin
    ? `Failed prestart. ${line}`
    : clipText(line, LIMITS.description);
}

export const sayTally = (answers: readonly PrestartAnswer[]): string =>
  sayAll(
    ...Object.entries({ pass: 'passed', fail: 'failed', na: 'N/A' }).map(
      ([result, word]) => {
        const count = answers.filter(answer => answer.result === result).length;
        return count > 0 && `${count} ${word}`;
      },
    ),
  );
