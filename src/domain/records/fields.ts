import { z } from 'zod';

import { LIMITS } from '../limits';

const LAST_MOMENT = Date.UTC(9999, 11, 31);

/** In a Unicode pattern, only half of a surrogate pair falls in this range. */
const LONE_SURROGATE = /[\ud800-\udfff]/u;

export const text = (max: number): z.ZodString =>
  z
    .string()
    .max(max, { abort: true })
    .refine(value => value.length <= max && !LONE_SURROGATE.test(value));

export const id = text(LIMITS.id).min(1);

/** Epoch milliseconds. The server's microseconds are the fraction. */
export const moment = z.number().min(0).max(LAST_MOMENT);

export const smu = z.number().min(0).max(LIMITS.smu);

export const measurement = z
  .number()
  .min(-LIMITS.measurement)
  .max(LIMITS.measurement);

export const note = text(LIMITS.note).min(1);

export const authorName = text(LIMITS.name);

export const templateVersion = z.int().min(0).max(LIMITS.templateVersion);

export const photoIds = z.array(id).max(LIMITS.photos);

export type Coordinates = { lat: number; lng: number };

export const optionalCoordinates = {
  lat: z.number().min(-90).max(90).optional(),
  lng: z.number().min(-180).max(180).optional(),
};

/** What a phone adds to a record. The office's own records may lack both. */
export const provenance = {
  authorName: authorName.optional(),
  syncedAt: moment.optional(),
};

/** The phone edit that last changed a document, and the server's time of it. */
export const lastEdit = z.object({ id, at: moment });
