import type { PhotoStoreMode } from '../faultyPhotoStore';

export const PORT_OFFSET = Number(import.meta.env.GOLINE_PORT_OFFSET ?? 0);

const KEY = 'goline-switches';

const DEFAULTS = {
  airplaneMode: false,
  cameraDenied: false,
  locationDenied: false,
  diskFull: false,
  photoStore: 'normal' as PhotoStoreMode,
  /** What the scanner sees, if anything. */
  codeInView: '',
  clockOffsetHours: 0,
};

/** The state of the pretend phone. It outlives a reload, as a phone's would. */
export type Switches = typeof DEFAULTS;

const read = (): Switches => ({
  ...DEFAULTS,
  ...JSON.parse(localStorage.getItem(KEY) ?? '{}'),
});

let current = read();
window.addEventListener('storage', () => {
  current = read();
});

export const switches = (): Switches => current;

export function setSwitches(change: Partial<Switches>): void {
  localStorage.setItem(KEY, JSON.stringify({ ...current, ...change }));
  // The browser tells only the other frames.
  window.dispatchEvent(new Event('storage'));
}

export function onSwitch(listener: () => void): () => void {
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}
