import { LIMITS } from '../../src/domain/limits';
import {
  ALLOWED,
  DENIED,
  newCompany,
  newEdit,
  SERVER_TIME,
} from './support/company';
import { EVENING, MORNING, sample } from './support/samples';

const CORRECTION = {
  startSmu: 500,
  originalStartSmu: 5000,
  correctionReason: 'Typed an extra zero',
};
const CLOSE = { status: 'closed', finishSmu: 5009.5, endAt: EVENING };

const company = newCompany();
let operator, shift;

beforeEach(async () => {
  operator = await company.hire(['operator']);
  shift = sample('shifts', operator.uid, { startSmu: 5000, startAt: MORNING });
  await company.put('shifts', shift);
});

const edit = (changes, phone = operator) =>
  phone.edit('shifts', shift.id, () => ({
    lastEdit: newEdit(),
    syncedAt: SERVER_TIME,
    ...changes,
  }));

test.each([
  ['as the app sends it', ALLOWED, {}],
  ['after no time or hours', ALLOWED, { finishSmu: 5000, endAt: MORNING }],
  ["at the meter's limit", ALLOWED, { finishSmu: LIMITS.smu }],
  ["past the meter's limit", DENIED, { finishSmu: LIMITS.smu + 0.1 }],
  ['below the start', DENIED, { finishSmu: 4999.9 }],
  ['at NaN', DENIED, { finishSmu: NaN }],
  ['with no reading', DENIED, { finishSmu: undefined }],
  ['before the start', DENIED, { endAt: MORNING - 1 }],
  ['with no time', DENIED, { endAt: undefined }],
  ['that leaves the shift open', DENIED, { status: 'open' }],
  ['that moves the start', DENIED, { startSmu: 4000 }],
])('a close %s is %s', async (_, expected, changes) => {
  expect(await edit({ ...CLOSE, ...changes })).toBe(expected);
});

test.each([
  ['to zero', ALLOWED, { startSmu: 0 }],
  ["to the meter's limit", ALLOWED, { startSmu: LIMITS.smu }],
  [
    'with the longest reason',
    ALLOWED,
    { correctionReason: '漏'.repeat(LIMITS.note) },
  ],
  ['below zero', DENIED, { startSmu: -0.1 }],
  ["past the meter's limit", DENIED, { startSmu: LIMITS.smu + 0.1 }],
  ['to NaN', DENIED, { startSmu: NaN }],
  ['with no reason', DENIED, { correctionReason: undefined }],
  ['with an empty reason', DENIED, { correctionReason: '' }],
  [
    'with too long a reason',
    DENIED,
    { correctionReason: 'x'.repeat(LIMITS.note + 1) },
  ],
  ['that drops the original', DENIED, { originalStartSmu: undefined }],
  ['that misstates the original', DENIED, { originalStartSmu: 501 }],
])('a correction %s is %s', async (_, expected, changes) => {
  expect(await edit({ ...CORRECTION, ...changes })).toBe(expected);
});

test('a second correction keeps the first start, and the close follows it', async () => {
  expect(await edit(CORRECTION)).toBe(ALLOWED);

  const second = { ...CORRECTION, startSmu: 510 };
  expect(await edit({ ...second, originalStartSmu: 500 })).toBe(DENIED);
  expect(await edit(second)).toBe(ALLOWED);
  expect(await edit({ ...CLOSE, finishSmu: 509 })).toBe(DENIED);
  expect(await edit({ ...CLOSE, finishSmu: 519 })).toBe(ALLOWED);
});

describe.each([
  ['a correction', CORRECTION],
  ['a close', CLOSE],
])('%s', (_, fields) => {
  test.each([
    ['another machine', { assetId: 'dt-099' }],
    ['another owner', { userId: 'colleague' }],
    ['another start time', { startAt: MORNING - 1 }],
    ['an extra field', { approved: true }],
    ['no lastEdit', { lastEdit: undefined }],
    ['a backdated lastEdit', { lastEdit: { id: 'edit', at: new Date(0) } }],
    ['more in lastEdit', { lastEdit: { ...newEdit(), by: 'office' } }],
    ['a backdated syncedAt', { syncedAt: MORNING }],
  ])('with %s is denied', async (_, changes) => {
    expect(await edit({ ...fields, ...changes })).toBe(DENIED);
  });

  test('by a colleague is denied', async () => {
    expect(await edit(fields, await company.hire(['operator']))).toBe(DENIED);
  });

  test('by an owner who is now only a fitter is denied', async () => {
    const fitter = await company.hire(['fitter']);
    await company.change('shifts', shift.id, { userId: fitter.uid });
    expect(await edit(fields, fitter)).toBe(DENIED);
  });

  test('stands when the opening arrives late', async () => {
    expect(await edit(fields)).toBe(ALLOWED);
    expect(await operator.set('shifts', shift)).toBe(DENIED);
  });
});

test.each([
  ['closed again', { ...CLOSE, finishSmu: 5010 }],
  ['corrected', CORRECTION],
  ['reopened', { status: 'open' }],
])('a closed shift cannot be %s', async (_, changes) => {
  expect(await edit(CLOSE)).toBe(ALLOWED);
  expect(await edit(changes)).toBe(DENIED);
});
