import { retryItem } from '../../src/data/commands/unsent';
import { DAY, MINUTE } from '../../src/domain/time';
import { defect } from '../support/samples';
import {
  closeShift,
  doPrestart,
  reportDefect,
  reportIssue,
} from '../support/work';
import { emulatorSite, inTurn } from './site';

test('one record rejected in a backlog of 500 keeps its photo, error and Retry, and 499 sync', async () => {
  const { phone, company, clock } = await emulatorSite();
  await phone.setSignal(false);
  const ids = await inTurn(500, index =>
    reportDefect(phone, { photos: index === 30 ? ['jpeg'] : [] }),
  );
  const id = ids[30];
  // The rules refuse to write over a colleague's document.
  await company.put({ defects: [defect(id, 1000)] });
  await phone.setSignal(true);
  // The emulator answers a large denied batch with a 500, which backs off.
  await clock.advance(15 * MINUTE);

  const ours = async () =>
    (await company.all('defects')).filter(each => each.raisedBy !== 'mele');
  expect(await ours()).toHaveLength(499);
  expect(phone.queue()).toMatchObject([
    {
      syncState: 'failed',
      lastError: expect.stringContaining('does not allow'),
      record: { id },
    },
  ]);
  await phone.restart();
  expect(phone.files.kept()).toHaveLength(1);

  await company.remove('defects', id);
  await clock.run(retryItem(phone.desk(), id));
  expect(phone.queue()).toEqual([]);
  expect((await company.get('defects', id)).photoIds).toEqual([
    ...company.media.keys(),
  ]);
}, 180_000);

test('after two weeks offline, 2,000 records and 300 photos all arrive, in order', async () => {
  const { phone, company, clock } = await emulatorSite();
  await phone.setSignal(false);
  const ids = await inTurn(2000, async index => {
    if (index % 143 === 0) {
      await clock.advance(DAY);
      const id = await doPrestart(phone);
      await closeShift(phone, '5000');
      return id;
    }
    return index % 143 <= 20 + Number(index < 143) * 20
      ? reportDefect(phone, { photos: [`JPEG ${index}`] })
      : reportIssue(phone);
  });
  await phone.restart();
  await phone.setSignal(true);

  expect(phone.queue()).toEqual([]);
  const [photos, shifts, ...records] = await Promise.all(
    ['photos', 'shifts', 'prestarts', 'defects', 'issueReports'].map(
      company.all,
    ),
  );
  const arrivals = new Map(records.flat().map(doc => [doc.id, doc.syncedAt]));
  expect([...arrivals.keys()].sort()).toEqual(ids.toSorted());
  expect(ids.toSorted((a, b) => arrivals.get(a) - arrivals.get(b))).toEqual(
    ids,
  );
  expect(shifts.map(shift => shift.status)).toEqual(Array(14).fill('closed'));
  expect(new Set(company.media.values()).size).toBe(300);
  expect(
    photos.filter(photo => photo.syncedAt <= arrivals.get(photo.ownerId)),
  ).toHaveLength(300);
}, 300_000);
