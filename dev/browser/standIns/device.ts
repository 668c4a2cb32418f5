import { version } from '../../../package.json';
import { clock as realClock } from '../../../src/adapters/native/clock';
import { openStorage as openRealStorage } from '../../../src/adapters/native/storage';
import { HOUR } from '../../../src/domain/time';
import type {
  Clock,
  DeviceInfo,
  Locate,
  WatchUncaught,
} from '../../../src/ports/device';
import type { OpenStorage } from '../../../src/ports/storage';
import { switches } from '../switches';

export const deviceInfo: DeviceInfo = {
  appVersion: version,
  device: 'Browser preview',
};

export const clock: Clock = {
  ...realClock,
  now: () =>
    Math.max(
      0,
      realClock.now() + Math.round(switches().clockOffsetHours * HOUR),
    ),
};

const THE_QUARRY = { lat: -32.71834, lng: 151.36952 };

export const locate: Locate = async () =>
  switches().locationDenied ? 'denied' : THE_QUARRY;

export const openStorage: OpenStorage = name => {
  const storage = openRealStorage(name);
  return {
    ...storage,
    async setMany(entries) {
      if (switches().diskFull) throw new Error('The disk is full');
      return storage.setMany(entries);
    },
  };
};

export const watchUncaught: WatchUncaught = handler => {
  const watching = new AbortController();
  window.addEventListener(
    'error',
    event => handler(event.error ?? event.message, false),
    watching,
  );
  window.addEventListener(
    'unhandledrejection',
    event => handler(event.reason, false),
    watching,
  );
  return () => watching.abort();
};
