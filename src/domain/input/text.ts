import { LIMITS } from '../limits';
import type { Checked } from '../refusal';
import { sayCount, sayNumber } from '../wording';

/** Trims, and mends half an emoji, which no database can store. */
export const tidyText = (typed: string): string =>
  typed.replace(/[\ud800-\udfff]/gu, '\ufffd').trim();

/** Shortens with an ellipsis, never through the middle of an emoji. */
export const clipText = (text: string, max: number): string =>
  text.length <= max
    ? text
    : `${text.slice(0, max - 1).replace(/[\ud800-\udbff]$/, '')}…`;

export function tooLong(typed: string, max: number): string | undefined {
  const excess = typed.trim().length - max;
  return excess > 0
    ? `Too long by ${sayCount(excess, 'character')}. The limit is ${sayNumber(max)}.`
    : undefined;
}

/** Text that must be there. `ifBlank` is the message when it is not. */
export function readText(
  typed: string,
  max: number,
  ifBlank: string,
): Checked<string> {
  const problem = typed.trim() ? tooLong(typed, max) : ifBlank;
  return problem ? { problem } : { value: tidyText(typed) };
}

export function readDescription(typed: string): Checked<string> {
  const problem = `Describe the fault in at least ${LIMITS.descriptionMin} characters.`;
  const read = readText(typed, LIMITS.description, problem);
  return read.value && [...read.value].length < LIMITS.descriptionMin
    ? { problem }
    : read;
}

/** Lower case and without accents, for comparing. */
export const foldText = (text: string): string =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

export const wordsOf = (text: string): string[] =>
  foldText(text).match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];

export const utf8Length = (text: string): number =>
  encodeURI(text).replace(/%../g, '.').length;
