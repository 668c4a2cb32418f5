import { LIMITS } from '../../src/domain/limits';
import {
  ALLOWED,
  DENIED,
  newCompany,
  newEdit,
  SERVER_TIME,
} from './support/company';
import { EVENING, officeJob, officeTasks, sample } from './support/samples';

const HOLD = { status: 'on_hold', holdNote: 'Waiting on parts' };
const COMPLETE = {
  status: 'completed',
  percentComplete: 100,
  completedAt: EVENING,
};

const company = newCompany();
let fitter, job;

beforeAll(async () => {
  fitter = await company.hire(['fitter']);
});

beforeEach(() => {
  job = officeJob(fitter.uid);
  return company.put('jobs', job);
});

const edit = decide =>
  fitter.edit('jobs', job.id, current => ({
    lastEdit: newEdit(),
    updatedAt: SERVER_TIME,
    ...decide(current),
  }));

const progress = changes =>
  edit(() => ({ status: 'in_progress', percentComplete: 40, ...changes }));

const withTask = (tasks, index, changes = { status: 'done' }) =>
  tasks.with(index, { ...tasks[index], ...changes });

const finishTask = (index, changes) =>
  edit(({ tasks }) => ({
    tasks: withTask(tasks, index),
    editedTask: index,
    ...changes,
  }));

test.each([
  ['back to assigned', ALLOWED, { status: 'assigned', percentComplete: 0 }],
  ['at 100 per cent', ALLOWED, { percentComplete: 100 }],
  [
    'on hold with the longest note',
    ALLOWED,
    { ...HOLD, holdNote: '漏'.repeat(LIMITS.note) },
  ],
  ['completed', ALLOWED, COMPLETE],
  ['completed in 1970', ALLOWED, { ...COMPLETE, completedAt: 0 }],
  ['to an unknown status', DENIED, { status: 'cancelled' }],
  ['at -1 per cent', DENIED, { percentComplete: -1 }],
  ['at 101 per cent', DENIED, { percentComplete: 101 }],
  ['at 40.5 per cent', DENIED, { percentComplete: 40.5 }],
  ['at NaN per cent', DENIED, { percentComplete: NaN }],
  ['on hold with no note', DENIED, { ...HOLD, holdNote: undefined }],
  ['on hold with an empty note', DENIED, { ...HOLD, holdNote: '' }],
  ['with too long a note', DENIED, { holdNote: 'x'.repeat(LIMITS.note + 1) }],
  ['completed at 99 per cent', DENIED, { ...COMPLETE, percentComplete: 99 }],
  ['completed with no time', DENIED, { ...COMPLETE, completedAt: undefined }],
  ['unfinished with a completion time', DENIED, { completedAt: EVENING }],
  ['with no lastEdit', DENIED, { lastEdit: undefined }],
])('progress %s is %s', async (_, expected, changes) => {
  expect(await progress(changes)).toBe(expected);
});

test('a job runs from start to finish, with its old hold note left in place', async () => {
  expect([
    await progress(),
    await finishTask(1),
    await progress(HOLD),
    await finishTask(0, { lastEdit: undefined }),
    await progress(),
    await finishTask(2),
    await finishTask(2),
    await progress(COMPLETE),
  ]).toEqual(Array(8).fill(ALLOWED));

  expect(await company.read('jobs', job.id)).toMatchObject({
    status: 'completed',
    holdNote: HOLD.holdNote,
    costCentre: job.costCentre,
    tasks: Array(3).fill({ status: 'done', templateId: null }),
  });
});

describe('finishing a task', () => {
  test.each([
    [0, 1],
    [0, 300],
    [150, 300],
    [299, 300],
  ])('is allowed at index %i of %i', async (index, count) => {
    await company.change('jobs', job.id, { tasks: officeTasks(count) });
    expect(await finishTask(index)).toBe(ALLOWED);
  });

  test("is allowed when the office's 2.0 comes back as JavaScript's 2", async () => {
    const fields = {
      status: { stringValue: 'todo' },
      hours: { doubleValue: 2 },
    };
    await company.changeTyped('jobs', job.id, 'tasks', {
      arrayValue: { values: Array(3).fill({ mapValue: { fields } }) },
    });
    expect(await finishTask(1)).toBe(ALLOWED);
  });

  test('is allowed whatever state the office left the job in', async () => {
    await company.change('jobs', job.id, { status: 'on_hold' });
    expect(await finishTask(0, { lastEdit: undefined })).toBe(ALLOWED);
  });

  test.each([
    ['retitle it', tasks => withTask(tasks, 1, { title: 'EASIER' })],
    [
      'change its template',
      tasks => withTask(tasks, 1, { templateId: 'short' }),
    ],
    ['add a field to it', tasks => withTask(tasks, 1, { approved: true })],
    [
      'give it another status',
      tasks => withTask(tasks, 1, { status: 'skipped' }),
    ],
    ['finish the one before too', tasks => withTask(tasks, 0)],
    ['finish the one after too', tasks => withTask(tasks, 2)],
    ['remove another', tasks => tasks.slice(0, 2)],
    ['add another', tasks => [...tasks, tasks[0]]],
    ['reorder the rest', tasks => tasks.toReversed()],
  ])('cannot %s', async (_, tamper) => {
    expect(await finishTask(1, { tasks: tamper(withTask(job.tasks, 1)) })).toBe(
      DENIED,
    );
  });

  test.each([undefined, -1, 0, 3, 1.5, '1'])(
    'is denied when index 1 is named as %p',
    async editedTask => {
      expect(await finishTask(1, { editedTask })).toBe(DENIED);
    },
  );

  test('cannot be undone', async () => {
    expect(await finishTask(1)).toBe(ALLOWED);
    expect(await finishTask(1, { tasks: job.tasks })).toBe(DENIED);
  });

  test('cannot carry a change of status', async () => {
    expect(await finishTask(1, { status: 'completed' })).toBe(DENIED);
  });
});

describe.each([
  ['progress', progress],
  ['a finished task', changes => finishTask(0, changes)],
])('%s', (_, send) => {
  test.each([
    ['reassigns the job', { assignedTo: 'colleague' }],
    ['changes its priority', { priority: 5 }],
    ["changes the office's own field", { costCentre: 'OTHER' }],
    ['adds a field', { approved: true }],
    ['leaves updatedAt alone', { updatedAt: undefined }],
    ['sets its own updatedAt', { updatedAt: EVENING }],
    ['backdates lastEdit', { lastEdit: { id: 'edit', at: new Date(0) } }],
  ])('is denied if it %s', async (_, changes) => {
    expect(await send(changes)).toBe(DENIED);
  });
});

test('a fitter reads a job taken from them and sends their work, but cannot edit it', async () => {
  await company.change('jobs', job.id, { assignedTo: 'colleague' });
  const work = ['serviceSheets', 'timeEntries', 'defects'].map(name => [
    name,
    sample(name, fitter.uid, { jobId: job.id }),
  ]);

  expect(await fitter.get('jobs', job.id)).toBe(ALLOWED);
  expect(await fitter.setAll(work)).toBe(ALLOWED);
  expect(await progress()).toBe(DENIED);
  expect(await progress({ assignedTo: fitter.uid })).toBe(DENIED);
  expect(await finishTask(0)).toBe(DENIED);
});
