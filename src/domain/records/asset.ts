import { z } from 'zod';

import { LIMITS } from '../limits';
import { id, moment, smu, text } from './fields';

const componentSchema = z.object({
  id,
  code: text(LIMITS.name),
  name: text(LIMITS.name),
});

export const assetSchema = z.object({
  id,
  fleetNo: text(LIMITS.name).min(1),
  name: text(LIMITS.name),
  assetTypeId: id,
  currentSmu: smu,
  components: z.array(componentSchema).default([]),
  updatedAt: moment,
});

export type AssetComponent = z.infer<typeof componentSchema>;
export type Asset = z.infer<typeof assetSchema>;
