import { setProgress } from '../../src/data/commands/jobs';
import { deleteUnsent, retryItem } from '../../src/data/commands/unsent';
import { DAY, MINUTE } from '../../src/domain/time';
import { RemoteError } from '../../src/ports/remoteError';
import { never, noSignal } from '../support/headlessPhone';
import {
  closeShift,
  doPrestart,
  doSheet,
  logTime,
  reportDefect,
  reportIssue,
} from '../support/work';
import {
  idsOf,
  inject,
  injectOnce,
  inTurn,
  logOf,
  loseReply,
  memorySite,
  SECOND,
} from './site';

const reject = () =>
  Promise.reject(new RemoteError('rejected', 'Not this one.'));

const failWritesTo = (phone, collection, fault) =>
  inject(phone, 'office.write', (proceed, writes) =>
    writes.some(write => write.collection === collection) ? fault() : proceed(),
  );

const kindsOf = phone =>
  phone.queue().map(item => `${item.kind} ${item.syncState}`);

test('work goes in the order that it was made, whatever the clock says', async () => {
  const { phone } = await memorySite();
  const sent = [];
  logOf(phone, 'office.write', writes =>
    sent.push(writes.map(each => each.collection)),
  );
  logOf(phone, 'office.edit', collection => sent.push(`edit of ${collection}`));
  await phone.setSignal(false);
  await doPrestart(phone, { fails: 'hoses', photos: ['jpeg'] });
  await closeShift(phone, '5000');
  phone.skew = -DAY;
  await doSheet(phone, 'job', 'service', { photos: ['jpeg'] });
  await phone.restart();
  phone.skew = -2 * DAY;
  await logTime(phone, 'job');
  await reportIssue(phone);
  await phone.setSignal(true);
  expect(sent).toEqual([
    ['photos', 'prestarts', 'shifts', 'defects'],
    'edit of shifts',
    ['photos', 'serviceSheets'],
    'edit of jobs',
    'edit of jobs',
    ['timeEntries', 'issueReports'],
  ]);
});

test.each([
  ['failed', reject],
  ['pending', noSignal],
])(
  'a prestart left %s holds up its shift’s end, and nothing else',
  async (syncState, fault) => {
    const { phone, company, clock } = await memorySite();
    const mend = failWritesTo(phone, 'prestarts', fault);
    await phone.setSignal(false);
    const id = await doPrestart(phone, { fails: 'hoses' });
    await closeShift(phone, '5000');
    await doSheet(phone, 'job', 'wash');
    await phone.setSignal(true);
    await clock.advance(MINUTE);
    expect(kindsOf(phone)).toEqual([
      `prestart ${syncState}`,
      'shiftEdit pending',
    ]);

    mend();
    await retryItem(phone.desk(), id);
    await phone.syncNow();
    expect(await company.all('shifts')).toMatchObject([{ status: 'closed' }]);
  },
);

test('a task is not done at the office before its sheet, and its job’s edits keep their order', async () => {
  const { phone, company, clock } = await memorySite();
  const mend = failWritesTo(phone, 'serviceSheets', noSignal);
  await doSheet(phone, 'job', 'service');
  await setProgress(phone.desk(), 'job', {
    status: 'on_hold',
    percentComplete: 60,
    holdNote: 'No filter',
  });
  await clock.advance(SECOND);
  expect(await company.get('jobs', 'job')).toMatchObject({
    status: 'assigned',
    tasks: [{ status: 'todo' }, {}],
  });

  mend();
  await clock.advance(5 * SECOND);
  expect(await company.get('jobs', 'job')).toMatchObject({
    status: 'on_hold',
    tasks: [{ status: 'done' }, {}],
  });
});

test('a deleted prestart takes its shift, defect and photo with it', async () => {
  const { phone, company } = await memorySite();
  const writes = logOf(phone, 'office.write');
  await phone.setSignal(false);
  const id = await doPrestart(phone, { fails: 'hoses', photos: ['jpeg'] });
  await closeShift(phone, '5000');
  await deleteUnsent(phone.desk(), id);
  await phone.setSignal(true);
  expect([
    writes,
    phone.queue(),
    phone.files.kept(),
    [...company.media],
  ]).toEqual([[], [], [], []]);
});

test('a record that may have landed can no longer be deleted, even after a kill', async () => {
  const { phone, clock } = await memorySite();
  injectOnce(phone, 'office.write', loseReply);
  const id = await clock.run(reportDefect(phone));
  await phone.setSignal(false);
  await phone.restart();
  await expect(deleteUnsent(phone.desk(), id)).rejects.toThrow(
    'already gone to the office',
  );
});

describe('batches', () => {
  async function drainBacklog(length, fault) {
    const { phone, clock, company } = await memorySite();
    await phone.setSignal(false);
    const ids = await inTurn(length, () => reportIssue(phone));
    inject(
      phone,
      'office.write',
      (proceed, writes) => fault(idsOf(writes), ids) ?? proceed(),
    );
    const sizes = logOf(phone, 'office.write', writes => writes.length);
    await phone.setSignal(true);
    await clock.advance(5 * MINUTE);
    return { sizes, ids, arrived: idsOf(await company.all('issueReports')) };
  }

  test('start at 100 and quadruple up to 500', async () => {
    const { sizes, ids, arrived } = await drainBacklog(1250, () => {});
    expect(sizes).toEqual([100, 400, 500, 250]);
    expect(arrived).toEqual(ids);
  });

  test('halve after a time-out', async () => {
    const { sizes, ids, arrived } = await drainBacklog(100, batch =>
      batch.length > 50 ? never() : undefined,
    );
    expect(sizes).toEqual([100, 50, 50]);
    expect(arrived).toEqual(ids);
  });

  test('halve down to a rejected record, and then grow again', async () => {
    const { sizes, ids, arrived } = await drainBacklog(100, (batch, [first]) =>
      batch.includes(first) ? reject() : undefined,
    );
    expect(sizes).toEqual([100, 50, 25, 12, 6, 3, 1, 1, 2, 4, 8, 16, 32, 36]);
    expect(arrived).toEqual(ids.slice(1));
  });
});
