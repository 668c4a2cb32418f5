/** The app's schemas and the rules must agree on every top-level field. */
import { LIMITS, PHOTO_TARGET } from '../../src/domain/limits';
import { newDefectSchema, SEVERITIES } from '../../src/domain/records/defect';
import { issueReportSchema } from '../../src/domain/records/issueReport';
import { photoSchema, remoteUrlSchema } from '../../src/domain/records/photo';
import { newPrestartSchema } from '../../src/domain/records/prestart';
import { newServiceSheetSchema } from '../../src/domain/records/serviceSheet';
import { newShiftSchema } from '../../src/domain/records/shift';
import { newTimeEntrySchema } from '../../src/domain/records/timeEntry';
import { ALLOWED, BOTH_ROLES, DENIED, newCompany } from './support/company';
import {
  ANSWER,
  authorField,
  EVENING,
  MORNING,
  sample,
} from './support/samples';

const ABSENT = undefined;
const YEAR_9999 = Date.UTC(9999, 11, 31);

const values = (good, bad) => ({ good, bad: [ABSENT, null, ...bad] });

const optional = ({ good, bad }) => ({
  good: [ABSENT, ...good],
  bad: bad.filter(value => value !== ABSENT),
});

const text = (min, max) =>
  values(
    ['x'.repeat(min), '🚜'.repeat(min), '漏'.repeat(max), '🚜'.repeat(max / 2)],
    [['x'], 'x'.repeat(max + 1), ...(min > 0 ? ['x'.repeat(min - 1)] : [])],
  );

const whole = (min, max) =>
  values(min === 0 ? [0, -0, max] : [min, max], [
    min - 1,
    max + 1,
    min + 0.5,
    NaN,
    `${max}`,
  ]);

const decimal = (min, max) =>
  values(
    [min, -0, 0.1, max],
    [min - 0.001, max + 0.001, NaN, Infinity, `${max}`],
  );

const list = (min, max, element) =>
  values(
    [Array(min).fill(element), Array(max).fill(element)],
    ['x', Array(max + 1).fill(element), ...(min > 0 ? [[]] : [])],
  );

const id = text(1, LIMITS.id);
const name = text(0, LIMITS.name);
const note = text(1, LIMITS.note);
const smu = decimal(0, LIMITS.smu);
const version = whole(0, LIMITS.templateVersion);
const edge = whole(1, PHOTO_TARGET.longEdge);
const moment = values([0, MORNING + 0.125, YEAR_9999], [-1, '2026-03-09']);
const place = {
  lat: optional(decimal(-90, 90)),
  lng: optional(decimal(-180, 180)),
};
// Never absent on the wire, since the schema fills in an empty list.
const photoList = list(0, LIMITS.photos, 'photo');
const photoIds = { good: photoList.good, bad: optional(photoList).bad };

const KINDS = [
  [
    'prestarts',
    newPrestartSchema,
    {
      assetId: id,
      templateId: id,
      templateVersion: version,
      answers: list(1, LIMITS.items, ANSWER),
      startSmu: smu,
      lowSmuReason: optional(note),
      submittedAt: moment,
      ...place,
    },
  ],
  [
    'shifts',
    newShiftSchema,
    {
      prestartId: id,
      assetId: id,
      status: values(['open'], ['closed']),
      startAt: moment,
      startSmu: smu,
      lowSmuReason: optional(note),
    },
  ],
  [
    'defects',
    newDefectSchema,
    {
      assetId: id,
      description: text(LIMITS.descriptionMin, LIMITS.description),
      severity: values(SEVERITIES, ['urgent']),
      status: values(['open'], ['acknowledged', 'closed']),
      componentId: optional(id),
      photoIds,
      createdAt: moment,
      jobId: optional(id),
      prestartId: optional(id),
      sheetId: optional(id),
      sourceItemId: optional(id),
      repeatOf: optional(id),
      ...place,
    },
  ],
  [
    'serviceSheets',
    newServiceSheetSchema,
    {
      taskId: id,
      jobId: id,
      assetId: id,
      taskTitle: text(0, LIMITS.itemText),
      state: values(['complete'], ['draft']),
      answers: list(0, LIMITS.items, ANSWER),
      completedAt: moment,
      templateId: optional(id),
      templateVersion: optional(version),
      notes: optional(text(0, LIMITS.longText)),
      smu: optional(smu),
      smuTakenAt: optional(moment),
      photoIds,
    },
  ],
  [
    'timeEntries',
    newTimeEntrySchema,
    {
      jobId: id,
      startAt: values([0, EVENING], [-1, EVENING + 1]),
      endAt: values([MORNING, YEAR_9999], [MORNING - 1]),
      minutes: whole(1, LIMITS.entryMinutes),
      source: values(['timer', 'manual'], ['office']),
    },
  ],
  [
    'photos',
    photoSchema.extend({ remoteUrl: remoteUrlSchema }),
    {
      ownerType: values(['prestart', 'defect', 'sheet', 'issue'], ['asset']),
      ownerId: id,
      width: edge,
      height: edge,
      createdAt: moment,
      remoteUrl: text(1, remoteUrlSchema.maxLength),
    },
  ],
  [
    'issueReports',
    issueReportSchema,
    {
      text: text(1, LIMITS.longText),
      photoId: optional(id),
      appVersion: name,
      device: name,
      diagnostics: text(0, LIMITS.longText),
      createdAt: moment,
    },
  ],
];

let phone;

beforeAll(async () => {
  phone = await newCompany().hire(BOTH_ROLES);
});

describe.each(KINDS)('%s', (collection, schema, ownFields) => {
  const fields = { ...ownFields, authorName: name };

  test('every field of the schema is tried', () => {
    const signature = ['id', authorField(collection), 'syncedAt'];
    expect([...Object.keys(fields), ...signature]).toEqual(
      expect.arrayContaining(Object.keys(schema.shape)),
    );
  });

  test.each(Object.keys(fields))('%s', async field => {
    const { good, bad } = fields[field];
    const judge = async value => {
      const record = sample(collection, phone.uid, { [field]: value });
      const app = schema.safeParse(record).success ? ALLOWED : DENIED;
      return { value, app, rules: await phone.set(collection, record) };
    };

    expect(await Promise.all([...good, ...bad].map(judge))).toEqual([
      ...good.map(value => ({ value, app: ALLOWED, rules: ALLOWED })),
      ...bad.map(value => ({ value, app: DENIED, rules: DENIED })),
    ]);
  });
});

test.each([0, -0])('a timer may stop at %p minutes', async minutes => {
  const entry = sample('timeEntries', phone.uid, { source: 'timer', minutes });
  expect(newTimeEntrySchema.safeParse(entry).success).toBe(true);
  expect(await phone.set('timeEntries', entry)).toBe(ALLOWED);
});
