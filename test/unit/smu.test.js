import {
  doubtAboutStart,
  lastSmuOf,
  smuDifference,
} from '../../src/domain/assets/smu';
import {
  elapsedOf,
  readFinishSmu,
  readShiftEnd,
  sayElapsed,
} from '../../src/domain/shift';
import { DAY, HOUR } from '../../src/domain/time';

const NOW = Date.UTC(2027, 0, 8, 6);
const truck = { currentSmu: 5000, updatedAt: NOW - 10 * DAY };
const reading = (smu, hoursAgo, reason) => ({
  smu,
  takenAt: NOW - hoursAgo * HOUR,
  reason,
});
const last = (...readings) => lastSmuOf(truck, readings, NOW);

describe('the last SMU', () => {
  test('is the latest reading by time taken, future dates aside', () => {
    expect(
      last(reading(5020, 1), reading(5090, 9), reading(9000, -48)).smu,
    ).toBe(5020);
  });

  test('is the office’s, where that is higher and no reason explains the drop', () => {
    expect(last()).toMatchObject({ smu: 5000, takenBy: 'Office' });
    expect(last(reading(4900, 1)).smu).toBe(5000);
    expect(last(reading(4900, 1), reading(4000, 900, 'An old slip')).smu).toBe(
      5000,
    );
  });

  test('follows a new meter, and offers its reason until the office catches up', () => {
    const after = last(reading(20, 1), reading(3, 30, 'Meter replaced'));
    expect(after).toMatchObject({ smu: 20, reason: 'Meter replaced' });
    expect(doubtAboutStart(21, after, NOW)).toBe('low');
  });
});

test.each([
  [5019.9, 'low'],
  [5020, undefined],
  [5054, undefined],
  [5054.1, 'high'],
])('ten hours after 5020, a start of %d is %s', (smu, doubt) => {
  expect(doubtAboutStart(smu, last(reading(5020, 10)), NOW)).toBe(doubt);
});

describe('ending a shift', () => {
  const shift = { startAt: NOW, startSmu: 5000.1 };

  test('takes from the start up to the hours elapsed plus one', () => {
    const finish = typed => readFinishSmu(shift, NOW + 8 * HOUR, typed);
    expect(finish('5000').problem).toContain('below the start');
    expect(finish('5000.1')).toEqual({ value: 5000.1 });
    expect(finish('5009.1')).toEqual({ value: 5009.1 });
    expect(finish('5009.11').problem).toContain('5,000.1 to 5,009.1 h');
    expect(smuDifference(5000.1, 5008.4)).toBe(8.3);
  });

  test('counts true time across midnight and daylight saving', () => {
    const night = { startAt: Date.parse('2026-10-03T18:00+10:00') };
    expect(sayElapsed(night, Date.parse('2026-10-04T06:30+11:00'))).toBe(
      '11 h 30 min',
    );
  });

  test.each([0, NOW - 1, NOW + 16 * HOUR + 1])(
    'asks the length when the clock reads %d',
    now => {
      expect(elapsedOf(shift, now)).toBeNull();
      expect(readShiftEnd(shift, now, '').problem).toContain(
        'Enter the shift’s hours',
      );
      expect(readShiftEnd(shift, now, '12')).toEqual({
        value: NOW + 12 * HOUR,
      });
    },
  );
});
