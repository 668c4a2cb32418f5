import { simulate } from './simulate';

test('random working days with faults lose nothing and double nothing', async () => {
  const { breach, ...tally } = await simulate({
    seed: 1,
    days: 100,
    shrink: false,
  });
  expect(breach).toBeUndefined();
  expect(tally).toMatchObject({ days: 100, lost: 0, doubled: 0 });
  expect(tally.records).toBeGreaterThan(500);
  expect(tally.faults).toBeGreaterThan(1000);
}, 300_000);
