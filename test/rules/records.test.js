import { LIMITS } from '../../src/domain/limits';
import { ALLOWED, BOTH_ROLES, DENIED, newCompany } from './support/company';
import {
  authorField,
  MORNING,
  PHONE_COLLECTIONS,
  sample,
} from './support/samples';

const company = newCompany();
let author, colleague;

beforeAll(async () => {
  author = await company.hire(BOTH_ROLES);
  colleague = await company.hire(BOTH_ROLES);
});

async function sent(name, changes) {
  const record = sample(name, author.uid, changes);
  expect(await author.set(name, record)).toBe(ALLOWED);
  return record;
}

describe.each(PHONE_COLLECTIONS)('%s', name => {
  test.each([
    ['no author', { [authorField(name)]: undefined }],
    ['an extra field', { approved: true }],
    ["the phone's own state", { syncState: 'synced' }],
    ['no id', { id: undefined }],
    ["another document's id", { id: 'another' }],
    ['no syncedAt', { syncedAt: undefined }],
    ['a syncedAt of its own', { syncedAt: MORNING }],
  ])('a record with %s is denied', async (_, changes) => {
    const record = sample(name, author.uid);
    expect(await author.set(name, { ...record, ...changes }, record.id)).toBe(
      DENIED,
    );
  });

  test('an id has the same limit as in the app', async () => {
    const record = await sent(name, { id: 'x'.repeat(LIMITS.id) });
    expect(await author.set(name, { ...record, id: `${record.id}x` })).toBe(
      DENIED,
    );
  });

  test('a replay moves syncedAt and nothing else', async () => {
    const record = await sent(name);
    const first = await company.read(name, record.id);

    expect(await author.set(name, record)).toBe(ALLOWED);

    const second = await company.read(name, record.id);
    expect(second.syncedAt).not.toEqual(first.syncedAt);
    expect(second).toEqual({ ...first, syncedAt: second.syncedAt });
  });

  test.each([
    ['change a field of', { authorName: 'Someone else' }],
    ['remove a field from', { authorName: undefined }],
    ['add a field to', { approved: true }],
    ['backdate', { syncedAt: MORNING }],
  ])('its author cannot %s a synced record', async (_, changes) => {
    const record = await sent(name);
    expect(await author.set(name, { ...record, ...changes })).toBe(DENIED);
  });

  test('a colleague cannot take a record over', async () => {
    const taken = { ...(await sent(name)), [authorField(name)]: colleague.uid };
    expect(await colleague.set(name, taken)).toBe(DENIED);
  });
});

test('a replay survives values that the server stores in its own way', async () => {
  const defect = await sent('defects', {
    createdAt: MORNING + 0.1234,
    lat: -0,
  });
  expect(await author.set('defects', defect)).toBe(ALLOWED);
});

test.each([{ status: 'closed' }, { severity: 'low' }, { assetId: 'dt-099' }])(
  'the author of a critical defect cannot lift its lock with %j',
  async changes => {
    const defect = await sent('defects');
    expect(await author.set('defects', { ...defect, ...changes })).toBe(DENIED);
  },
);

test('a replay cannot reopen a defect that the office has closed', async () => {
  const defect = await sent('defects');
  await company.change('defects', defect.id, { status: 'closed' });

  expect(await author.set('defects', defect)).toBe(DENIED);
  expect(await author.get('defects', defect.id)).toBe(ALLOWED);
});

test.each([{ roles: ['fitter'] }, { active: false }, { active: 'true' }])(
  'a profile changed to %j takes effect on the same token',
  async changes => {
    const phone = await company.hire(BOTH_ROLES);
    const send = () => phone.set('prestarts', sample('prestarts', phone.uid));
    expect(await send()).toBe(ALLOWED);

    await company.change('users', phone.uid, changes);

    expect(await send()).toBe(DENIED);
  },
);

describe('a backlog', () => {
  const backlog = length =>
    Array.from({ length }, (_, index) => {
      const name = PHONE_COLLECTIONS[index % PHONE_COLLECTIONS.length];
      return [name, sample(name, author.uid)];
    });

  test('goes as one batch of 500, with replays among the new records', async () => {
    const writes = backlog(500);
    expect(await author.setAll(writes.slice(0, 50))).toBe(ALLOWED);
    expect(await author.setAll(writes)).toBe(ALLOWED);

    const [name, last] = writes.at(-1);
    expect(await company.read(name, last.id)).toMatchObject({ id: last.id });
  });

  test('is denied whole for one forged record', async () => {
    const writes = [
      ...backlog(20),
      ['defects', sample('defects', colleague.uid)],
    ];
    expect(await author.setAll(writes)).toBe(DENIED);

    const [name, first] = writes[0];
    expect(await company.read(name, first.id)).toBeUndefined();
  });
});
