import { z } from 'zod';

import { LIMITS } from '../limits';
import {
  authorName,
  id,
  moment,
  optionalCoordinates,
  photoIds,
  provenance,
  text,
} from './fields';

export const SEVERITIES = ['low', 'medium', 'high', 'critical'] as const;
export type Severity = (typeof SEVERITIES)[number];

export const defectSchema = z.object({
  id,
  assetId: id,
  raisedBy: id,
  description: text(LIMITS.longText),
  severity: z.enum(SEVERITIES),
  status: z.enum(['open', 'acknowledged', 'closed']),
  componentId: id.optional(),
  photoIds: photoIds.default([]),
  createdAt: moment,
  jobId: id.optional(),
  prestartId: id.optional(),
  sheetId: id.optional(),
  /** The prestart or sheet item that it was raised from. */
  sourceItemId: id.optional(),
  /** The first report of a fault that is still there. */
  repeatOf: id.optional(),
  ...optionalCoordinates,
  ...provenance,
});

export const newDefectSchema = defectSchema.extend({
  description: text(LIMITS.description).refine(
    value => [...value].length >= LIMITS.descriptionMin,
  ),
  status: z.literal('open'),
  authorName,
});

export type Defect = z.infer<typeof defectSchema>;
export type NewDefect = z.infer<typeof newDefectSchema>;

/** Leaves out reports that add nothing to a first report among these. */
export const withoutRepeats = <
  Report extends Partial<Pick<Defect, 'id' | 'repeatOf' | 'severity'>>,
>(
  reports: readonly Report[],
): Report[] =>
  reports.filter(
    ({ repeatOf, severity }) =>
      !reports.some(
        first => first.id === repeatOf && first.severity === severity,
      ),
  );
