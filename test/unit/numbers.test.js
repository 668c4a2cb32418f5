import fc from 'fast-check';

import {
  readMeasurement,
  readShiftHours,
  readSmu,
} from '../../src/domain/input/numbers';
import { measurement, smu } from '../../src/domain/records/fields';

test.each([
  '5012.4',
  '5012,4',
  '5 012.4',
  '5\u00a0012,4',
  '5\u202f012,40',
  '5,012.4',
  '5.012,4',
  '5’012.4',
  ' 005012.4\n',
  '+5012.4',
  '5012.4 h',
  '5012.4HRS',
  '５０１２．４',
  '٥٠١٢٫٤',
  '۵۰۱۲.۴',
])('an SMU typed as %j is 5012.4', typed => {
  expect(readSmu(typed)).toEqual({ value: 5012.4 });
});

test.each([
  ['5,000', 5000],
  ['5012.', 5012],
  ['.5', 0.5],
  ['0', 0],
  ['-0', 0],
  ['0,500', 0.5],
])('an SMU typed as %j is %d', (typed, value) => {
  expect(readSmu(typed)).toEqual({ value });
});

test.each([
  ['', 'Enter the meter reading.'],
  ['  ', 'Enter the meter reading.'],
  ['5.000', 'could be 5000 or 5'],
  ['-3', 'from 0 to 999,999'],
  ['1000000', 'from 0 to 999,999'],
  ['5012.4567', 'at most 2 decimal places'],
  ...[
    '1e9',
    'NaN',
    'Infinity',
    '0x10',
    '50 12',
    '5,01,2',
    '1.2.3',
    '.',
    '-',
    '5O12',
    '9'.repeat(500),
  ].map(typed => [typed, 'in digits']),
])('an SMU that is not one is refused with its cause: %#', (typed, problem) => {
  expect(readSmu(typed)).toEqual({ problem: expect.stringContaining(problem) });
});

test.each([
  ['1.250', 1.25],
  ['0,125', 0.125],
  ['−2,5', -2.5],
  ['- 2.5', -2.5],
  ['1 250', 1250],
  ['1,250.125', 1250.125],
  ['1,250,000', 1250000],
  ['12.5 MM', 12.5],
])('a measurement typed as %j is %d', (typed, value) => {
  expect(readMeasurement(typed, 'mm')).toEqual({ value });
});

test('a measurement is refused where it could be two numbers, or is in another unit', () => {
  expect(readMeasurement('-1,250', 'mm').problem).toContain(
    'could be -1250 or -1.25',
  );
  expect(readMeasurement('12 cm', 'mm').problem).toContain('in digits');
  expect(readMeasurement('12 mm', 'm').problem).toContain('in digits');
});

test.each(['11.5', '11,5 hours', '11:30', '11h30', '11 h 30 min'])(
  'a shift of %j is 11.5 hours',
  typed => {
    expect(readShiftHours(typed)).toEqual({ value: 11.5 });
  },
);

test('whatever is accepted also fits the record', () => {
  const typing = fc.string({ unit: fc.constantFrom(...'0123456789 .,-+eh') });
  fc.assert(
    fc.property(typing, typed => {
      expect(smu.optional().safeParse(readSmu(typed).value).success).toBe(true);
      expect(
        measurement.optional().safeParse(readMeasurement(typed).value).success,
      ).toBe(true);
    }),
    { seed: 1, numRuns: 3000 },
  );
});
