import { useEffect, useState } from 'react';

import { usePorts } from './useRuntime';

const REDRAW_EVERY = 20_000;

/** The time, which keeps its component redrawing. */
export function useNow(): number {
  const { clock } = usePorts();
  const [tick, setTick] = useState(0);
  useEffect(
    () => clock.after(REDRAW_EVERY, () => setTick(tick + 1)),
    [clock, tick],
  );
  return clock.now();
}
