import { setImmediate as settle } from 'node:timers/promises';

import { watchUncaught } from '../../src/adapters/native/uncaught';

const { ErrorUtils } = globalThis;
const error = new Error('boom');
const enablePromiseRejectionTracker = jest.fn();
let builtIn;

beforeEach(() => {
  builtIn = jest.fn();
  ErrorUtils.setGlobalHandler(builtIn);
  globalThis.HermesInternal = { enablePromiseRejectionTracker };
});

test('a fatal error ends the app only once its report is saved', async () => {
  let finishSaving;
  const save = jest.fn(() => new Promise(resolve => (finishSaving = resolve)));
  watchUncaught(save);
  ErrorUtils.reportFatalError(error);
  await settle();
  expect(save).toHaveBeenCalledWith(error, true);
  expect(builtIn).not.toHaveBeenCalled();
  finishSaving();
  await settle();
  expect(builtIn).toHaveBeenCalledWith(error, true);
});

test('a report that cannot be saved does not hide the error', async () => {
  watchUncaught(() => Promise.reject(new Error('disk full')));
  ErrorUtils.reportFatalError(error);
  await settle();
  expect(builtIn.mock.calls).toEqual([[error, true]]);
});

test('an unhandled rejection is reported as not fatal, until the watch ends', () => {
  const save = jest.fn();
  const stop = watchUncaught(save);
  const [{ onUnhandled }] = enablePromiseRejectionTracker.mock.lastCall;
  onUnhandled(1, error);
  stop();
  onUnhandled(2, 'later');
  expect(save.mock.calls).toEqual([[error, false]]);
  expect(builtIn).toHaveBeenCalledWith('later', false);
});
