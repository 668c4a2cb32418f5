import { useEffect, useState } from 'react';

import { explain } from '../../data/sync/failures';

export type Loaded<Value> = {
  /** False until the first load ends. A later one keeps the old value meanwhile. */
  settled: boolean;
  value?: Value;
  problem?: string;
};

/** Runs `load`, and again whenever it is a new function. */
export function useLoaded<Value>(load: () => Promise<Value>): Loaded<Value> {
  const [loaded, setLoaded] = useState<Loaded<Value>>({ settled: false });
  useEffect(() => {
    let wanted = true;
    load().then(
      value => wanted && setLoaded({ settled: true, value }),
      error => wanted && setLoaded({ settled: true, problem: explain(error) }),
    );
    return () => {
      wanted = false;
    };
  }, [load]);
  return loaded;
}
