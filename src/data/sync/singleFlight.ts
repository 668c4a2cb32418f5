import pLimit from 'p-limit';

/**
 * Never runs `task` twice at once. Calls made during a run share one more run
 * after it, so each caller gets a run that began after it asked.
 */
export function singleFlight(task: () => Promise<void>): () => Promise<void> {
  const inTurn = pLimit(1);
  let waiting: Promise<void> | undefined;
  return () =>
    (waiting ??= inTurn(() => {
      waiting = undefined;
      return task();
    }));
}
