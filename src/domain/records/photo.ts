import { z } from 'zod';

import { PHOTO_TARGET } from '../limits';
import { authorName, id, moment, text } from './fields';

const edge = z.int().min(1).max(PHOTO_TARGET.longEdge);

/** A photo in the documents folder, as a draft holds it. */
export const takenPhotoSchema = z.object({ id, width: edge, height: edge });

export const remoteUrlSchema = text(4096).min(1);

/** The office's copy always has `remoteUrl`, and adds `uploadState`. */
export const photoSchema = takenPhotoSchema.extend({
  ownerType: z.enum(['prestart', 'defect', 'sheet', 'issue']),
  ownerId: id,
  userId: id,
  authorName,
  createdAt: moment,
  remoteUrl: remoteUrlSchema.optional(),
});

export type TakenPhoto = z.infer<typeof takenPhotoSchema>;
export type Photo = z.infer<typeof photoSchema>;
