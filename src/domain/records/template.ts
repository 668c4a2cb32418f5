import { z } from 'zod';

import { LIMITS } from '../limits';
import { id, measurement, templateVersion, text } from './fields';

const itemSchema = z.object({
  id,
  section: text(LIMITS.itemText),
  text: text(LIMITS.itemText).min(1),
  type: z.enum(['passfail', 'value']),
  unit: text(LIMITS.unit).optional(),
  critical: z.boolean(),
  min: measurement.optional(),
  max: measurement.optional(),
});

/** The item as it was asked, so that an answer reads without its template. */
export const askedItemSchema = itemSchema
  .omit({ id: true })
  .partial()
  .extend({ itemId: id });

export const templateSchema = z.object({
  id,
  assetTypeId: id,
  kind: z.enum(['prestart', 'service']),
  version: templateVersion,
  items: z
    .array(itemSchema)
    .max(LIMITS.items)
    .refine(items => new Set(items.map(item => item.id)).size === items.length),
});

export type TemplateItem = z.infer<typeof itemSchema>;
export type Template = z.infer<typeof templateSchema>;
