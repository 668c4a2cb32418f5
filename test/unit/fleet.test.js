import { readAssetCode } from '../../src/domain/assets/assetCode';
import { indexFleet, searchFleet } from '../../src/domain/assets/fleetIndex';
import { asset } from '../support/samples';

const index = indexFleet([
  asset('a', 'DT-120'),
  asset('Zx9', 'DT-012'),
  asset('c', 'DT-2'),
  asset('d', 'EX 4/B', { name: 'Pelle hydraulique Liebherr-Éco R9100' }),
  asset('e', 'LV-01'),
  asset('f', 'LV1'),
]);
const found = (typed, recent = []) =>
  searchFleet(index, typed, recent).map(each => each.fleetNo);

test('machines list in fleet-number order, recent ones first', () => {
  expect(found('').slice(0, 3)).toEqual(['DT-2', 'DT-012', 'DT-120']);
  expect(found('', ['d', 'a']).slice(0, 3)).toEqual([
    'EX 4/B',
    'DT-120',
    'DT-2',
  ]);
});

test.each(['dt12', 'DT-012', ' dt 0012 ', 'ＤＴ１２', 'dt–12'])(
  '%j finds DT-012 first',
  typed => {
    expect(found(typed, ['a'])[0]).toBe('DT-012');
  },
);

test('half a number, and a name’s words in any order, find a machine', () => {
  expect(found('dt-0')).toEqual(['DT-012']);
  expect(found('eco liebherr')).toEqual(['EX 4/B']);
  expect(found('grader')).toEqual([]);
});

test.each([
  'Zx9',
  'dt12',
  'https://fleet.example/assets/DT-012',
  'HTTPS://FLEET.EXAMPLE/A/ZX9/?src=label#top',
  'fleet.example/a/DT%20012',
  'https://fleet.example/open?asset=DT-012',
  'goline://asset/Zx9\n',
])('the code %j is DT-012', code => {
  expect(readAssetCode(index, code).value?.fleetNo).toBe('DT-012');
});

test('a code may hold a slash, and an exact fleet number beats a near one', () => {
  expect(readAssetCode(index, 'ex 4/b').value?.id).toBe('d');
  expect(readAssetCode(index, 'lv1').value?.id).toBe('f');
});

test.each([
  ['LV 001', 'fits more than one machine: LV-01, LV1'],
  ['DT-013', 'No machine on this phone has the code “DT-013”'],
  ['../../users/%', 'No machine'],
  ['https://fleet.example/%E0%A4%A', 'No machine'],
  ['---', 'No machine'],
  [' ', 'Enter the code'],
  ['x'.repeat(1_000_000), 'too long'],
])('a code that names no one machine says why: %#', (code, problem) => {
  expect(readAssetCode(index, code)).toEqual({
    problem: expect.stringContaining(problem),
  });
});
