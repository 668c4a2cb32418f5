import { demoCompanies } from '../../dev/demo/companies';
import { DEMO_LOGINS } from '../../dev/demo/logins';
import { assetSchema } from '../../src/domain/records/asset';
import { defectSchema } from '../../src/domain/records/defect';
import { jobSchema } from '../../src/domain/records/job';
import { newPrestartSchema } from '../../src/domain/records/prestart';
import { newServiceSheetSchema } from '../../src/domain/records/serviceSheet';
import { shiftSchema } from '../../src/domain/records/shift';
import { templateSchema } from '../../src/domain/records/template';
import { newTimeEntrySchema } from '../../src/domain/records/timeEntry';
import { userSchema } from '../../src/domain/records/user';

const SCHEMAS = {
  users: userSchema,
  assets: assetSchema,
  templates: templateSchema,
  jobs: jobSchema,
  prestarts: newPrestartSchema,
  shifts: shiftSchema,
  defects: defectSchema,
  serviceSheets: newServiceSheetSchema,
  timeEntries: newTimeEntrySchema,
};

// Just after midnight leaves the least room for today's records.
const NOW = new Date(2026, 2, 9, 0, 5).getTime();
const companies = demoCompanies(NOW);
const quarry = companies.ironbark;

const documentsOf = company =>
  Object.entries(company).flatMap(([name, docs]) =>
    docs.map(doc => ({ name, doc, path: `${name}/${doc.id}` })),
  );

const pathsWhere = (company, matches = () => true) =>
  documentsOf(company)
    .filter(matches)
    .map(({ path }) => path);

const find = (name, id) => quarry[name].find(doc => doc.id === id);

describe.each(Object.entries(companies))('%s', (id, company) => {
  test('every document passes its schema', () => {
    const malformed = ({ name, doc }) => !SCHEMAS[name].safeParse(doc).success;
    expect(pathsWhere(company, malformed)).toEqual([]);
  });

  test('nothing has happened in the future', () => {
    const ahead = ({ doc }) =>
      Object.keys(doc).some(key => key.endsWith('At') && doc[key] > NOW);
    expect(pathsWhere(company, ahead)).toEqual([]);
  });

  test('ids are unique, and the same on another day', () => {
    const later = demoCompanies(new Date(2026, 9, 4, 15).getTime());
    expect([...new Set(pathsWhere(later[id]))]).toEqual(pathsWhere(company));
  });
});

test.each([
  ['assetId', 'assets'],
  ['jobId', 'jobs'],
  ['prestartId', 'prestarts'],
  ['templateId', 'templates'],
])('every %s names one of the %s', (field, name) => {
  const dangling = ({ doc }) =>
    [doc, ...(doc.tasks ?? [])].some(
      part => part[field] && !find(name, part[field]),
    );
  expect(pathsWhere(quarry, dangling)).toEqual([]);
});

test("every defect is on one of its machine's components", () => {
  for (const { assetId, componentId } of quarry.defects) {
    expect(find('assets', assetId).components.map(({ id }) => id)).toContain(
      componentId,
    );
  }
});

test('open defects come from failed prestart items, and one stops a machine', () => {
  const open = quarry.defects.filter(defect => defect.status !== 'closed');
  for (const { prestartId, sourceItemId } of open) {
    expect(find('prestarts', prestartId).answers).toContainEqual(
      expect.objectContaining({ itemId: sourceItemId, result: 'fail' }),
    );
  }

  const locks = open.filter(defect => defect.severity === 'critical');
  expect(locks).toMatchObject([{ assetId: 'dt-009' }]);
  expect(quarry.shifts.map(shift => shift.prestartId)).not.toContain(
    locks[0].prestartId,
  );
});

test('each shift starts where the last one finished, but for one new meter', () => {
  const jumps = quarry.assets.flatMap(asset =>
    quarry.shifts
      .filter(shift => shift.assetId === asset.id)
      .sort((a, b) => a.startAt - b.startAt)
      .filter(
        (shift, at, all) => at > 0 && shift.startSmu !== all[at - 1].finishSmu,
      ),
  );
  expect(jumps).toMatchObject([
    { assetId: 'ld-003', startSmu: 0, lowSmuReason: 'Meter replaced' },
  ]);
});

test("DT-012's brake pads wear down from service to service", () => {
  const readings = quarry.serviceSheets
    .filter(sheet => sheet.assetId === 'dt-012')
    .sort((a, b) => a.completedAt - b.completedAt)
    .flatMap(sheet => sheet.answers)
    .filter(answer => answer.text === 'L/H front brake pad thickness')
    .map(answer => answer.value);

  expect(new Set(readings).size).toBeGreaterThan(5);
  expect(readings).toEqual(readings.toSorted((a, b) => b - a));
});

test('each login finds what it is for', () => {
  const jobsOf = ({ uid }) =>
    quarry.jobs.filter(
      job => job.assignedTo === uid && job.status !== 'completed',
    );

  expect(jobsOf(DEMO_LOGINS.fitter).map(job => job.tasks.length)).toContain(3);
  expect(jobsOf(DEMO_LOGINS.bothRoles)).not.toEqual([]);
  expect(jobsOf(DEMO_LOGINS.idleFitter)).toEqual([]);
  expect(quarry.shifts.filter(shift => shift.status === 'open')).toMatchObject([
    { userId: 'ironbark-sione' },
  ]);
});
