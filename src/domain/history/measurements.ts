import { z } from 'zod';

import { wordsOf } from '../input/text';
import type { SheetAnswer } from '../records/serviceSheet';

type Asked = { section?: string; text?: string; unit?: string };

export const measuredSchema = z.object({
  key: z.string(),
  section: z.string().optional(),
  text: z.string(),
  unit: z.string().optional(),
  value: z.number(),
  min: z.number().optional(),
  max: z.number().optional(),
});

export type Measured = z.infer<typeof measuredSchema>;

/**
 * What makes two sheets' items the same measurement: section, text and unit.
 * Item ids will not do, since two templates may reuse or not share them.
 */
export function measurementKeys(items: readonly Asked[]): string[] {
  const seen = new Map<string, number>();
  return items.map(({ section = '', text = '', unit = '' }) => {
    const key = `${wordsOf(section).join(' ')}|${wordsOf(text).join(' ')}|${unit.trim()}`;
    const count = (seen.get(key) ?? 0) + 1;
    seen.set(key, count);
    return `${key}|${count}`;
  });
}

export function measuredIn(answers: readonly SheetAnswer[]): Measured[] {
  const keys = measurementKeys(answers);
  return answers.flatMap(({ section, text, unit, value, min, max }, index) => {
    const key = keys[index];
    return key && text && value !== undefined
      ? [{ key, section, text, unit, value, min, max }]
      : [];
  });
}
