import {
  progressAfterTask,
  readProgress,
} from '../../src/domain/jobs/progress';
import { manualSpanProblem, overlaps } from '../../src/domain/jobs/timeLog';
import { isForToday } from '../../src/domain/jobs/today';
import { DAY, HOUR, MINUTE } from '../../src/domain/time';
import { job } from '../support/samples';

const at = (hours, day = 8) => new Date(2027, 0, day, hours).getTime();
const mine = fields => job('a', 'me', fields);

test.each([
  ['late tonight', at(6), { scheduledStart: at(23) }, true],
  ['overdue', at(6), { scheduledStart: at(9, 1) }, true],
  [
    'after midnight, on night shift',
    at(20),
    { scheduledStart: at(8, 9) },
    true,
  ],
  ['tomorrow', at(20), { scheduledStart: at(9, 9) }, false],
  [
    'begun early',
    at(6),
    { scheduledStart: at(9, 20), status: 'in_progress' },
    true,
  ],
  ['on hold', at(6), { scheduledStart: at(9, 20), status: 'on_hold' }, true],
  ['completed today', at(6), { status: 'completed', updatedAt: at(1) }, true],
  [
    'completed yesterday, synced today',
    at(6),
    { status: 'completed', completedAt: at(23, 7), updatedAt: at(1) },
    false,
  ],
])('today’s jobs: one that is %s', (_, now, fields, shown) => {
  expect(isForToday(mine(fields), now)).toBe(shown);
});

test('completing a job sets 100 per cent', () => {
  expect(
    readProgress(mine({ tasks: [] }), {
      status: 'completed',
      percentComplete: 40,
    }),
  ).toEqual({ value: { status: 'completed', percentComplete: 100 } });
});

test.each([
  [{}, { status: 'in_progress', percentComplete: 50 }],
  [{ percentComplete: 80 }, { status: 'in_progress', percentComplete: 80 }],
  [{ status: 'in_progress', percentComplete: 80 }, null],
  [
    { status: 'on_hold', holdNote: 'Parts' },
    { status: 'on_hold', percentComplete: 50, holdNote: 'Parts' },
  ],
])('finishing one of two tasks moves %j to %j', (fields, progress) => {
  expect(progressAfterTask(mine(fields), 'service')).toEqual(progress);
});

test.each([
  [at(8), at(8) + MINUTE, undefined],
  [at(20, 7), at(8), undefined],
  [at(8), at(8), 'at least a minute'],
  [at(9), at(8), 'at least a minute'],
  [at(20, 7), at(8) + MINUTE, 'up to 720 minutes'],
  [at(11), at(12) + MINUTE, 'in the future'],
  [at(8) - 91 * DAY, at(9) - 91 * DAY, 'up to 90 days back'],
])('a manual entry at noon: %#', (startAt, endAt, problem) => {
  expect(manualSpanProblem({ startAt, endAt }, at(12))).toEqual(
    problem && expect.stringContaining(problem),
  );
});

test('entries that touch do not overlap, even where a timer stopped mid-minute', () => {
  const timed = { startAt: at(8), endAt: at(10) + 40_000 };
  expect(overlaps(timed, { startAt: at(10), endAt: at(10) + HOUR })).toBe(
    false,
  );
  expect(overlaps(timed, { startAt: at(10) - MINUTE, endAt: at(11) })).toBe(
    true,
  );
});
