import { MINUTE } from '../../domain/time';
import type { Clock, Unsubscribe } from '../../ports/device';

const DELAYS = [5_000, 30_000, 2 * MINUTE];
const LONGEST_DELAY = 10 * MINUTE;

/** Counts each name's failures in a row, and rests it for longer each time. */
export type Backoff = {
  fail(name: string): void;
  isResting(name: string): boolean;
  hasFailed(name: string): boolean;
  forgive(name: string): void;
  forgiveAll(): void;
};

export function createBackoff(clock: Clock, onRested: () => void): Backoff {
  const failures = new Map<string, number>();
  const timers = new Map<string, Unsubscribe>();

  function forgive(name: string): void {
    timers.get(name)?.();
    timers.delete(name);
    failures.delete(name);
  }

  return {
    fail(name) {
      if (timers.has(name)) return;
      const before = failures.get(name) ?? 0;
      failures.set(name, before + 1);
      timers.set(
        name,
        clock.after(DELAYS[before] ?? LONGEST_DELAY, () => {
          timers.delete(name);
          onRested();
        }),
      );
    },
    isResting: name => timers.has(name),
    hasFailed: name => failures.has(name),
    forgive,
    forgiveAll: () => [...failures.keys()].forEach(forgive),
  };
}
