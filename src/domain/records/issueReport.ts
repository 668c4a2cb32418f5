import { z } from 'zod';

import { LIMITS } from '../limits';
import { authorName, id, moment, text } from './fields';

export const issueReportSchema = z.object({
  id,
  userId: id,
  authorName,
  text: text(LIMITS.longText).min(1),
  photoId: id.optional(),
  appVersion: text(LIMITS.name),
  device: text(LIMITS.name),
  /** The lines that the user was shown. */
  diagnostics: text(LIMITS.longText),
  createdAt: moment,
});
