import { entryOf } from '../../src/domain/history/entry';
import { inOrder } from '../../src/domain/history/order';
import { aboutComponent, searchOver } from '../../src/domain/history/search';
import {
  lastServiceIn,
  repeatFaultsIn,
} from '../../src/domain/history/summary';
import { timelineOf } from '../../src/domain/history/timeline';
import { measurementTrends, smuTrend } from '../../src/domain/history/trends';
import { asset, defect, job, PAD, sheet, shift } from '../support/samples';

const day = (month, date) => new Date(2026, month - 1, date, 12).getTime();
const entriesOf = records =>
  inOrder(
    Object.entries(records).flatMap(([kind, all]) =>
      all.map(record => entryOf({ kind, record })),
    ),
  );

test('routine readings fold within a month; a meter reason stands alone', () => {
  const entries = entriesOf({
    shift: [
      shift('a', day(4, 3), 30),
      shift('b', day(4, 1), 20),
      shift('c', day(3, 31), 10),
      shift('d', day(3, 30), 0, { lowSmuReason: 'New meter' }),
    ],
  });
  const shape = open =>
    timelineOf(entries, new Set(open)).map(row => row.entry?.id ?? row.type);
  expect(shape([])).toEqual(['month', 'run', 'month', 'c', 'd']);
  expect(shape(['run/a'])).toEqual([
    'month',
    'run',
    'a',
    'b',
    'month',
    'c',
    'd',
  ]);
});

describe('search', () => {
  const texts = [
    'L/H BOOM HOSE LEAKING',
    'RHS mirror cracked',
    'Left-hand O-RING weeping',
    'Bush worn, lh track',
  ];
  const entries = entriesOf({
    defect: texts.map((description, at) =>
      defect(String(at), day(1, 9 - at), {
        description,
        componentId: at === 3 ? 'brk' : undefined,
      }),
    ),
  });
  const find = searchOver(entries, asset('a', 'A').components);

  test.each([
    ['left', '023'],
    ['LH', '023'],
    ['l/h', '023'],
    ['L.H.', '023'],
    ['r/h', '1'],
    ['leak, boom!', '0'],
    ['oring', '2'],
    ['o ring', '2'],
    ['brakes', '3'],
    ['eaking', ''],
    ['right hose', ''],
    ['?!', '0123'],
  ])('%j finds %j', (typed, ids) => {
    expect(
      find(typed)
        .map(entry => entry.id)
        .join(''),
    ).toBe(ids);
  });
});

test('a component brings its defects, and the jobs that they were raised on', () => {
  const entries = entriesOf({
    job: [job('j', 'x'), job('other', 'x')],
    defect: [
      defect('d', day(1, 1), { componentId: 'brk', jobId: 'j' }),
      defect('e', day(1, 2)),
    ],
  });
  expect(
    entries.filter(aboutComponent(entries, 'brk')).map(entry => entry.id),
  ).toEqual(['j', 'd']);
});

test('a fault reported again is not a repeat fault', () => {
  const on = (id, componentId, repeatOf) =>
    defect(id, day(6, 1), { componentId, repeatOf });
  const entries = entriesOf({
    defect: [
      on('a', 'brk'),
      on('b', 'brk'),
      on('c', 'eng'),
      on('d', 'eng', 'c'),
    ],
  });
  expect(repeatFaultsIn(entries, day(7, 1))).toEqual([
    { componentId: 'brk', count: 2 },
  ]);
});

describe('across a change of meter', () => {
  const before = {
    sheet: [
      sheet('s', day(2, 2), 14),
      sheet('repair', day(2, 5), 0, { answers: [] }),
    ],
    shift: [shift('a', day(2, 1), 99), shift('b', day(2, 9), 150)],
  };
  const after = entriesOf({
    ...before,
    shift: [
      ...before.shift,
      shift('c', day(3, 1), 0, { lowSmuReason: 'New meter' }),
      shift('d', day(4, 1), 300),
    ],
  });

  test('hours since the last service are not guessed', () => {
    expect(lastServiceIn(entriesOf(before), 151).hoursSince).toBe(51);
    expect(lastServiceIn(after, 301)).toEqual({
      entry: expect.objectContaining({ id: 's' }),
    });
  });

  test('the SMU chart breaks', () => {
    expect(
      smuTrend(after).points.map(point => [point.value, point.breaks]),
    ).toEqual([
      [100, false],
      [151, false],
      [1, true],
      [301, false],
    ]);
  });
});

test('a trend follows section, text and unit, whatever the item’s id', () => {
  const measured = (id, date, fields) =>
    sheet(id, day(1, date), 0, {
      answers: [{ ...PAD, itemId: id, value: date, ...fields }],
    });
  const trends = measurementTrends(
    entriesOf({
      sheet: [
        measured('a', 4),
        measured('b', 3, { text: 'PAD THICKNESS' }),
        measured('c', 2, { unit: 'in' }),
        measured('d', 1, { section: 'Trailer' }),
      ],
    }),
  );
  expect(trends.map(trend => trend.points.map(point => point.value))).toEqual([
    [3, 4],
    [2],
    [1],
  ]);
});
