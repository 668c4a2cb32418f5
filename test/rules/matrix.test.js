import { randomUUID } from 'node:crypto';

import {
  ALLOWED,
  BOTH_ROLES,
  newCompany,
  newEdit,
  SERVER_TIME,
} from './support/company';
import { officeJob, sample } from './support/samples';

const company = newCompany();
let people;

beforeAll(async () => {
  const { hire } = company;
  people = {
    signedOut: company.signedOut(),
    otherCompany: await hire(BOTH_ROLES, { claims: { companyId: 'rival' } }),
    noProfile: await hire(BOTH_ROLES, { profile: null }),
    inactive: await hire(BOTH_ROLES, { profile: { active: false } }),
    noRole: await hire(['supervisor']),
    rolesInTokenOnly: await hire(BOTH_ROLES, { profile: { roles: [] } }),
    rolesInProfileOnly: await hire(BOTH_ROLES, {
      claims: { roles: undefined },
    }),
    operator: await hire(['operator']),
    fitter: await hire(['fitter']),
  };
});

const NOBODY = [];
const OPERATOR = ['operator'];
const FITTER = ['fitter'];
const CREW = ['operator', 'fitter'];
const MEMBERS = ['noRole', 'rolesInTokenOnly', 'rolesInProfileOnly', ...CREW];

const READ_BY_CREW = {
  getOwn: CREW,
  getColleagues: CREW,
  getMissing: CREW,
  list: CREW,
};
const writtenBy = who => ({ createOwn: who, updateOwn: who });
const PRIVATE = { getOwn: MEMBERS, getMissing: MEMBERS, ...writtenBy(MEMBERS) };

/** Who may do what. An action that is not named is open to nobody. */
const MATRIX = [
  { kind: 'assets', may: READ_BY_CREW },
  { kind: 'templates', may: READ_BY_CREW },
  { kind: 'jobs', may: { ...READ_BY_CREW, list: NOBODY, updateOwn: FITTER } },
  { kind: 'prestarts', may: { ...READ_BY_CREW, ...writtenBy(OPERATOR) } },
  { kind: 'shifts', may: { ...READ_BY_CREW, ...writtenBy(OPERATOR) } },
  { kind: 'defects', may: { ...READ_BY_CREW, ...writtenBy(CREW) } },
  { kind: 'serviceSheets', may: { ...READ_BY_CREW, ...writtenBy(FITTER) } },
  {
    kind: 'timeEntries',
    may: {
      ...READ_BY_CREW,
      getColleagues: FITTER,
      list: FITTER,
      ...writtenBy(FITTER),
    },
  },
  {
    kind: 'photos',
    may: { ...PRIVATE, getColleagues: CREW, ...writtenBy(CREW) },
  },
  {
    kind: 'screenshots',
    name: 'photos',
    fields: { ownerType: 'issue' },
    may: PRIVATE,
  },
  { kind: 'issueReports', may: PRIVATE },
  { kind: 'crashReports', may: {} },
  { kind: 'crashQuotas', may: {} },
  { kind: 'paidFeatures', may: {} },
];

async function whoMay(attempt) {
  const verdicts = await Promise.all(Object.values(people).map(attempt));
  return Object.keys(people).filter((_, index) => verdicts[index] === ALLOWED);
}

const uidOf = phone => phone.uid ?? 'anonymous';

describe.each(MATRIX)('$kind', ({ kind, name = kind, fields, may }) => {
  const docOf = uid =>
    name === 'jobs' ? officeJob(uid) : sample(name, uid, fields);
  const stored = new Map();
  const colleagues = docOf('colleague');

  beforeAll(() => {
    for (const phone of Object.values(people)) {
      stored.set(phone, docOf(uidOf(phone)));
    }
    return company.put(name, colleagues, ...stored.values());
  });

  /** The mildest update there is: progress on a job, otherwise a replay. */
  const touch = (phone, doc) =>
    name === 'jobs'
      ? phone.update(name, doc.id, {
          percentComplete: 10,
          lastEdit: newEdit(),
          updatedAt: SERVER_TIME,
        })
      : phone.set(name, doc);

  const ACTIONS = {
    getOwn: phone => phone.get(name, stored.get(phone).id),
    getColleagues: phone => phone.get(name, colleagues.id),
    getMissing: phone => phone.get(name, randomUUID()),
    list: phone => phone.list(name),
    createOwn: phone => phone.set(name, docOf(uidOf(phone))),
    createColleagues: phone => phone.set(name, docOf('colleague')),
    updateOwn: phone => touch(phone, stored.get(phone)),
    updateColleagues: phone => touch(phone, colleagues),
    deleteOwn: phone => phone.delete(name, stored.get(phone).id),
    deleteColleagues: phone => phone.delete(name, colleagues.id),
  };

  test.each(Object.keys(ACTIONS))('%s', async action => {
    expect(await whoMay(ACTIONS[action])).toEqual(may[action] ?? NOBODY);
  });
});

describe('users', () => {
  const promoted = { name: 'Kim', roles: BOTH_ROLES, active: true };

  test("anyone with the company's claim reads their own profile", async () => {
    expect(await whoMay(phone => phone.get('users', uidOf(phone)))).toEqual([
      'noProfile',
      'inactive',
      ...MEMBERS,
    ]);
  });

  test.each([
    ["reads a colleague's profile", phone => phone.get('users', 'colleague')],
    ['lists profiles', phone => phone.list('users')],
    ['creates a profile', phone => phone.set('users', promoted, randomUUID())],
    ['writes their own', phone => phone.set('users', promoted, uidOf(phone))],
    [
      'grants themselves a role',
      phone => phone.update('users', uidOf(phone), { roles: BOTH_ROLES }),
    ],
    [
      'activates themselves',
      phone => phone.update('users', uidOf(phone), { active: true }),
    ],
    [
      "edits a colleague's",
      phone => phone.update('users', 'colleague', { active: false }),
    ],
    ['deletes their own', phone => phone.delete('users', uidOf(phone))],
    ["deletes a colleague's", phone => phone.delete('users', 'colleague')],
  ])('nobody %s', async (_, attempt) => {
    await company.put('users', { id: 'colleague', ...promoted });
    expect(await whoMay(attempt)).toEqual(NOBODY);
  });
});

test.each(['companies', 'defects'])(
  'nobody lists %s across companies',
  async name => {
    expect(await whoMay(phone => phone.listAcrossCompanies(name))).toEqual(
      NOBODY,
    );
  },
);
