import { useEffect, useState } from 'react';

import { usePorts } from './useRuntime';

/** The time, with a redraw at least this often. */
export function useNow(everyMs = 20_000): number {
  const { clock } = usePorts();
  const [tick, setTick] = useState(0);
  useEffect(
    () => clock.after(everyMs, () => setTick(tick + 1)),
    [clock, everyMs, tick],
  );
  return clock.now();
}
