import type { z } from 'zod';

import type {
  askedItemSchema,
  Template,
  TemplateItem,
} from './records/template';
import { sayNumber } from './wording';

type AskedItem = z.infer<typeof askedItemSchema>;
type Range = { min?: number; max?: number; unit?: string };

export type Section = {
  title: string;
  /** Places in the list of items. */
  indexes: number[];
};

/** Sections in the order that they first appear. */
export function sectionsOf(items: readonly { section?: string }[]): Section[] {
  const sections = new Map<string, Section>();
  items.forEach((item, index) => {
    const title = item.section?.trim() || 'General';
    const section = sections.get(title) ?? { title, indexes: [] };
    section.indexes.push(index);
    sections.set(title, section);
  });
  return [...sections.values()];
}

/** The first item that `wanted` takes, in screen order, after `from` and round. */
export function nextItem(
  sections: readonly Section[],
  wanted: (index: number) => boolean,
  from = -1,
): number | undefined {
  const order = sections.flatMap(section => section.indexes);
  const start = order.indexOf(from) + 1;
  return [...order.slice(start), ...order.slice(0, start)].find(wanted);
}

export const newestTemplate = (
  templates: readonly Template[],
  wanted: (template: Template) => boolean,
): Template | undefined =>
  templates.filter(wanted).sort((a, b) => b.version - a.version)[0];

export const asAsked = ({ id, ...item }: TemplateItem): AskedItem => ({
  itemId: id,
  ...item,
});

export const itemOfAnswer = (answer: AskedItem): TemplateItem => ({
  id: answer.itemId,
  section: answer.section ?? '',
  text: answer.text ?? `Item ${answer.itemId}`,
  type: answer.type ?? 'passfail',
  critical: answer.critical ?? false,
  unit: answer.unit,
  min: answer.min,
  max: answer.max,
});

export function outOfRange(
  value: number | undefined,
  { min = -Infinity, max = Infinity }: Range,
): 'Below range' | 'Above range' | undefined {
  if (value === undefined) return undefined;
  if (value < min) return 'Below range';
  return value > max ? 'Above range' : undefined;
}

export function sayRange({ min, max, unit }: Range): string | undefined {
  if (min === undefined) {
    return max === undefined
      ? undefined
      : `Expected at most ${sayNumber(max, unit)}`;
  }
  return max === undefined
    ? `Expected at least ${sayNumber(min, unit)}`
    : `Expected ${sayNumber(min)} to ${sayNumber(max, unit)}`;
}
