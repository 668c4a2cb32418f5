import { MINUTE } from '../../domain/time';
import type { Unsubscribe } from '../../ports/device';
import type { Workspace } from '../workspace';

const DELAYS = [5_000, 30_000, 2 * MINUTE];
const LONGEST_DELAY = 10 * MINUTE;

/** Counts each name's failures in a row, and rests it for longer each time. */
export type Backoff = {
  /** A name that first failed as `partOf` another carries on from its count. */
  fail(name: string, partOf?: string): void;
  isResting(name: string): boolean;
  forgive(name: string): void;
  forgiveAll(): void;
};

export function createBackoff(
  workspace: Workspace,
  onRested: () => void,
): Backoff {
  const failures = new Map<string, number>();
  const timers = new Map<string, Unsubscribe>();

  function forgive(name: string): void {
    timers.get(name)?.();
    timers.delete(name);
    failures.delete(name);
  }

  return {
    fail(name, partOf = name) {
      if (timers.has(name) || !workspace.isOpen()) return;
      const before = failures.get(name) ?? failures.get(partOf) ?? 0;
      failures.set(name, before + 1);
      timers.set(
        name,
        workspace.ports.clock.after(DELAYS[before] ?? LONGEST_DELAY, () => {
          timers.delete(name);
          onRested();
        }),
      );
    },
    isResting: name => timers.has(name),
    forgive,
    forgiveAll: () => [...failures.keys()].forEach(forgive),
  };
}
