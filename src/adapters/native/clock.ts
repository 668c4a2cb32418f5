import type { Clock } from '../../ports/device';

export const clock: Clock = {
  // A clock reset to local 1970 is before the epoch, which no record may be.
  now: () => Math.max(0, Date.now()),
  after(ms, task) {
    const timer = setTimeout(task, ms);
    return () => clearTimeout(timer);
  },
};
