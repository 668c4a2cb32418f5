import { ALLOWED, BOTH_ROLES, DENIED, newCompany } from './support/company';
import { MORNING } from './support/samples';

const ME = 'my uid';
const OF_ASSET = ['assetId', '==', 'dt-012'];
const OF_JOB = ['jobId', '==', 'wo-1'];
const SINCE = ['syncedAt', '>', new Date(MORNING)];
const UNFINISHED = ['status', 'in', ['assigned', 'in_progress', 'on_hold']];

let phones;

beforeAll(async () => {
  const { hire } = newCompany();
  phones = {
    operator: await hire(['operator']),
    fitter: await hire(['fitter']),
    noRole: await hire([]),
    noClaims: await hire(BOTH_ROLES, {
      claims: { companyId: undefined, roles: undefined },
    }),
    otherCompany: await hire(BOTH_ROLES, { claims: { companyId: 'rival' } }),
  };
});

test.each([
  ['assets', [['updatedAt', '>', new Date(MORNING)]], BOTH_ROLES],
  ['jobs', [['assignedTo', '==', ME]], BOTH_ROLES],
  ['jobs', [['assignedTo', '==', ME], UNFINISHED], BOTH_ROLES],
  ['jobs', [OF_ASSET, ['status', '==', 'completed']], BOTH_ROLES],
  ['jobs', [['assignedTo', '==', 'colleague']], []],
  ['prestarts', [OF_ASSET, SINCE], BOTH_ROLES],
  ['shifts', [SINCE], BOTH_ROLES],
  ['shifts', [OF_ASSET], BOTH_ROLES],
  ['shifts', [['status', '==', 'open']], BOTH_ROLES],
  ['defects', [['status', 'in', ['open', 'acknowledged']]], BOTH_ROLES],
  ['defects', [OF_ASSET], BOTH_ROLES],
  ['defects', [OF_JOB], BOTH_ROLES],
  ['serviceSheets', [OF_ASSET, SINCE], BOTH_ROLES],
  ['serviceSheets', [OF_JOB], BOTH_ROLES],
  ['timeEntries', [['userId', '==', ME]], BOTH_ROLES],
  ['timeEntries', [OF_JOB], ['fitter']],
  ['photos', [['ownerType', '==', 'issue']], []],
  ['issueReports', [['userId', '==', 'colleague']], []],
])('%s where %j are listed and counted by %j', async (name, where, readers) => {
  for (const [who, phone] of Object.entries(phones)) {
    const filters = where.map(filter =>
      filter.map(part => (part === ME ? phone.uid : part)),
    );
    const expected = readers.includes(who) ? ALLOWED : DENIED;
    const [list, count] = await Promise.all([
      phone.list(name, ...filters),
      phone.count(name, ...filters),
    ]);
    expect({ who, list, count }).toEqual({
      who,
      list: expected,
      count: expected,
    });
  }
});
