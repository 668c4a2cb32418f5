import { useState } from 'react';

/** Keeps a screen drawn between the save that removes its subject and its exit. */
export function useLastKnown<Value>(
  value: Value | undefined,
): Value | undefined {
  const [known, setKnown] = useState(value);
  if (value !== undefined && value !== known) setKnown(value);
  return value ?? known;
}
