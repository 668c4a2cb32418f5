import {
  setImmediate as nextTurn,
  setTimeout as sleep,
} from 'node:timers/promises';

import { clock as systemClock } from '../../src/adapters/native/clock';
import { DAY } from '../../src/domain/time';

/**
 * Time that passes only when told to. It stands still while a real call is
 * under way, so a slow machine cannot make a deadline pass.
 */
export function fakeClock({ startAt = Date.now(), held = () => 0 } = {}) {
  let elapsed = 0;
  let underWay = 0;
  const timers = [];

  /** Resolves once nothing more can happen until time passes. */
  async function settle() {
    await nextTurn();
    while (underWay > held()) await sleep(1);
  }

  async function runTimers(ms, isDone) {
    const end = elapsed + ms;
    await settle();
    while (!isDone() && timers[0]?.due <= end) {
      const { due, task } = timers.shift();
      elapsed = due;
      task();
      await settle();
    }
    if (!isDone()) elapsed = end;
  }

  function after(ms, task) {
    const timer = { due: elapsed + ms, task };
    const before = timers.findLastIndex(other => other.due <= timer.due);
    timers.splice(before + 1, 0, timer);
    return () => {
      if (timers.includes(timer)) timers.splice(timers.indexOf(timer), 1);
    };
  }

  return {
    now: () => startAt + elapsed,
    after,
    sleep: ms => new Promise(resolve => after(ms, resolve)),
    settle,
    advance: ms => runTimers(ms, () => false),

    /** Lets as much time pass as the promise takes. */
    async run(promise) {
      let done = false;
      Promise.allSettled([promise]).then(() => (done = true));
      await runTimers(DAY, () => done);
      if (!done) throw new Error('Still waiting after a day');
      return promise;
    },

    /** Holds time until this real call ends, or is among those `held`. */
    waitFor(call) {
      underWay += 1;
      return call.finally(() => (underWay -= 1));
    },
  };
}

export const realClock = {
  ...systemClock,
  sleep,
  settle: nextTurn,
  advance: sleep,
  run: promise => promise,
  waitFor: call => call,
};
