import type { Coordinates } from '../domain/records/fields';

export type Unsubscribe = () => void;

export type Connection = {
  /** A hint: true can be a dead link, and a change may go unreported. */
  isConnected(): boolean;
  /** Reports changes only. */
  subscribe(listener: (connected: boolean) => void): Unsubscribe;
};

export type Clock = {
  /** Wall time in epoch milliseconds. It can jump either way. */
  now(): number;
  /** Runs `task` once, after a delay that jumps of the wall time do not move. */
  after(ms: number, task: () => void): Unsubscribe;
};

export type LocationResult = Coordinates | 'denied' | 'unavailable';

/** Asks for permission if it must. Always settles, and never rejects. */
export type Locate = () => Promise<LocationResult>;

export type DeviceInfo = { appVersion: string; device: string };

/** Reports uncaught errors and unhandled rejections. */
export type WatchUncaught = (
  /** A fatal error ends the app only after the returned promise settles. */
  handler: (error: unknown, fatal: boolean) => Promise<void>,
) => Unsubscribe;
