import type { WatchUncaught } from '../../ports/device';

declare const HermesInternal: {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled(id: number, reason: unknown): void;
  }): void;
};

export const watchUncaught: WatchUncaught = handler => {
  // React Native's own handler logs the error, and ends the app if it is fatal.
  const passOn = ErrorUtils.getGlobalHandler();

  ErrorUtils.setGlobalHandler(async (error: unknown, fatal = false) => {
    try {
      await handler(error, fatal);
    } catch {
      // Left to reject, a failed report would be reported in turn, for ever.
    }
    passOn(error, fatal);
  });

  // React Native tracks rejections only in debug builds.
  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, reason) => ErrorUtils.getGlobalHandler()(reason, false),
  });

  return () => ErrorUtils.setGlobalHandler(passOn);
};
