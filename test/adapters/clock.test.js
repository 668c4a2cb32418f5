import { clock } from '../../src/adapters/native/clock';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a clock reset to 1970 in Sydney gives a time that a record can hold', () => {
  jest.setSystemTime(Date.parse('1970-01-01T00:00+10:00'));
  expect(clock.now()).toBe(0);
});

test('a task runs after its delay, unless it is cancelled', () => {
  const ran = [];
  clock.after(100, () => ran.push('kept'));
  clock.after(100, () => ran.push('cancelled'))();
  jest.advanceTimersByTime(100);
  expect(ran).toEqual(['kept']);
});
