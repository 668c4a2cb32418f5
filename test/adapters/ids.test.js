import { newId } from '../../src/adapters/native/ids';

afterEach(() => {
  jest.restoreAllMocks();
});

test('ids are version 4 UUIDs that do not depend on Math.random', () => {
  jest.spyOn(Math, 'random').mockReturnValue(0.5);
  const ids = Array.from({ length: 100 }, newId);
  expect(new Set(ids).size).toBe(100);
  expect(ids[0]).toMatch(
    /^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/,
  );
});
