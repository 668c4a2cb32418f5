import { endOfDay } from 'date-fns/endOfDay';
import { isSameDay } from 'date-fns/isSameDay';

import type { Job } from '../records/job';
import { HOUR } from '../time';

/** Far enough ahead that a night shift sees its work after midnight. */
const LOOK_AHEAD = 12 * HOUR;

export function isForToday(job: Job, now: number): boolean {
  if (job.status === 'completed') {
    return isSameDay(job.completedAt ?? job.updatedAt, now);
  }
  return (
    job.status !== 'assigned' ||
    job.scheduledStart <= Math.max(endOfDay(now).getTime(), now + LOOK_AHEAD)
  );
}

export const byUrgency = (a: Job, b: Job): number =>
  a.priority - b.priority || a.scheduledStart - b.scheduledStart;
