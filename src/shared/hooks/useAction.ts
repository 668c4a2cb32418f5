import { useCallback, useRef, useState } from 'react';

import { explain } from '../../data/sync/failures';

export type Action = {
  busy: boolean;
  /** Why the last run failed, in the crew's words. */
  problem?: string;
  /** Ignores taps that come while a task is still running. */
  run(task: () => Promise<unknown>): void;
};

export function useAction(): Action {
  const [status, setStatus] = useState<Omit<Action, 'run'>>({ busy: false });
  const running = useRef(false);
  const run = useCallback(async (task: () => Promise<unknown>) => {
    if (running.current) return;
    running.current = true;
    setStatus({ busy: true });
    const problem = await task().then(() => undefined, explain);
    running.current = false;
    setStatus({ busy: false, problem });
  }, []);
  return { ...status, run };
}
