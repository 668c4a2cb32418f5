import { randomUUID } from 'node:crypto';

export const MORNING = Date.UTC(2026, 2, 9, 6);
export const EVENING = Date.UTC(2026, 2, 9, 17);

export const ANSWER = { itemId: 'horn', result: 'pass', photoIds: [] };

const PLACE = { lat: -32.56, lng: 151.17 };

/** With every optional field, which is the most work for the rules. */
const PHONE_FIELDS = {
  prestarts: {
    assetId: 'dt-012',
    templateId: 'truck',
    templateVersion: 3,
    answers: [ANSWER],
    startSmu: 5000,
    lowSmuReason: 'Meter replaced',
    submittedAt: MORNING,
    ...PLACE,
  },
  shifts: {
    prestartId: 'not-yet-sent',
    assetId: 'dt-012',
    status: 'open',
    startAt: MORNING,
    startSmu: 5000,
    lowSmuReason: 'Meter replaced',
  },
  defects: {
    assetId: 'dt-012',
    description: 'Park brake does not hold',
    severity: 'critical',
    status: 'open',
    componentId: 'brakes',
    photoIds: ['not-yet-sent'],
    createdAt: MORNING,
    jobId: 'wo-1',
    prestartId: 'not-yet-sent',
    sheetId: 'not-yet-sent',
    sourceItemId: 'park-brake',
    repeatOf: 'not-yet-sent',
    ...PLACE,
  },
  serviceSheets: {
    taskId: 'task-1',
    jobId: 'wo-1',
    assetId: 'dt-012',
    taskTitle: '500 HR SERVICE',
    state: 'complete',
    answers: [{ itemId: 'oil', checked: true }],
    completedAt: EVENING,
    templateId: 'truck-500h',
    templateVersion: 2,
    notes: 'Ran up, no leaks',
    smu: 5008.4,
    smuTakenAt: EVENING,
    photoIds: [],
  },
  timeEntries: {
    jobId: 'wo-1',
    startAt: MORNING,
    endAt: EVENING,
    minutes: 660,
    source: 'manual',
  },
  photos: {
    ownerType: 'defect',
    ownerId: 'not-yet-sent',
    width: 1600,
    height: 1200,
    createdAt: MORNING,
    remoteUrl: 'file:///photos/1.jpg',
    uploadState: 'uploaded',
  },
  issueReports: {
    text: 'The list jumps',
    photoId: 'not-yet-sent',
    appVersion: '1.0.0',
    device: 'Pixel 8',
    diagnostics: 'Pending: 0',
    createdAt: MORNING,
  },
};

export const PHONE_COLLECTIONS = Object.keys(PHONE_FIELDS);

export const authorField = name => (name === 'defects' ? 'raisedBy' : 'userId');

/** A new record, as the phone of user `uid` sends it. */
export const sample = (name, uid, changes) => ({
  id: randomUUID(),
  [authorField(name)]: uid,
  authorName: 'Kim',
  ...PHONE_FIELDS[name],
  ...changes,
});

/** As an office might write them, with nulls and fields of its own. */
export const officeTasks = count =>
  Array.from({ length: count }, (_, index) => ({
    id: `task-${index}`,
    title: `TASK ${index}`,
    templateId: null,
    status: 'todo',
    planning: { hours: 1.5, parts: ['1R-1808'], due: new Date(EVENING) },
  }));

export const officeJob = (assignedTo, changes) => ({
  id: randomUUID(),
  assetId: 'dt-012',
  assignedTo,
  type: '500 HR SERVICE',
  priority: 2,
  scheduledStart: MORNING,
  status: 'assigned',
  percentComplete: 0,
  tasks: officeTasks(3),
  updatedAt: MORNING,
  costCentre: 'MOBILE PLANT',
  holdNote: null,
  completedAt: null,
  ...changes,
});
