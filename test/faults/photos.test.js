import { randomBytes } from 'node:crypto';

import { beginDefect } from '../../src/data/commands/defects';
import { addPhoto } from '../../src/data/commands/photos';
import { retryItem } from '../../src/data/commands/unsent';
import { drafts } from '../../src/data/tables';
import { MINUTE } from '../../src/domain/time';
import { RemoteError } from '../../src/ports/remoteError';
import { never, noSignal } from '../support/headlessPhone';
import { fillDraft, reportDefect } from '../support/work';
import {
  idsOf,
  inject,
  injectOnce,
  inTurn,
  logOf,
  memorySite,
  replyAfter,
  SECOND,
} from './site';

test.each(['wipeCache', 'moveDocuments'])(
  'photos upload byte for byte after %s',
  async mishap => {
    const { phone, company } = await memorySite();
    const photos = [randomBytes(2000), randomBytes(3000)];
    await phone.setSignal(false);
    const id = await reportDefect(phone, { photos });
    phone.files[mishap]();
    await phone.restart();
    await phone.setSignal(true);
    const { photoIds } = await company.get('defects', id);
    expect(photoIds.map(photoId => company.media.get(photoId))).toEqual(photos);
  },
);

test('a photo whose file is gone says so, and its record still goes', async () => {
  const { phone, company } = await memorySite();
  await phone.setSignal(false);
  const id = await reportDefect(phone, { photos: ['lost', 'kept'] });
  phone.files.lose(phone.files.kept()[0]);
  await phone.setSignal(true);
  expect(idsOf(await company.all('defects'))).toEqual([id]);
  expect([...company.media.values()]).toEqual(['kept']);
  expect(phone.queue()).toMatchObject([
    {
      kind: 'photo',
      syncState: 'failed',
      lastError: expect.stringContaining('no longer on this phone'),
    },
  ]);
});

test('a record waits for its photo in a slow store, even one slower than the first deadline', async () => {
  const { phone, company, clock } = await memorySite();
  inject(phone, 'photoStore.put', replyAfter(clock, 100 * SECOND));
  await reportDefect(phone, { photos: ['jpeg'] });
  await clock.advance(160 * SECOND);
  expect(await company.all('defects')).toEqual([]);
  await clock.advance(5 * SECOND);
  expect(phone.queue()).toEqual([]);
  expect(await company.all('photos')).toMatchObject([
    { remoteUrl: expect.stringContaining('memory://') },
  ]);
});

test.each([
  ['failing', noSignal],
  ['hanging', never],
  ['throwing an error of its own', () => Promise.reject(new TypeError('Oops'))],
])(
  'a %s store holds up only the records with photos, also after Sync now',
  async (_, fault) => {
    const { phone, company, clock } = await memorySite();
    const mend = inject(phone, 'photoStore.put', fault);
    await reportDefect(phone, { photos: ['one', 'two'] });
    await clock.advance(MINUTE);
    await phone.syncNow();
    const urgent = await clock.run(
      reportDefect(phone, { severity: 'critical' }),
    );
    expect(idsOf(await company.all('defects'))).toEqual([urgent]);
    expect(phone.queue().map(item => item.syncState)).toEqual(
      Array(3).fill('pending'),
    );

    mend();
    await clock.advance(10 * MINUTE);
    expect(phone.queue()).toEqual([]);
  },
);

test('a store that is down is not asked for every photo in a backlog', async () => {
  const { phone, clock } = await memorySite();
  await phone.setSignal(false);
  await inTurn(60, () => reportDefect(phone, { photos: ['jpeg'] }));
  inject(phone, 'photoStore.put', noSignal);
  const tries = logOf(phone, 'photoStore.put');
  await phone.setSignal(true);
  await clock.advance(25 * MINUTE);
  // Six side by side, and then one at each of five retries.
  expect(tries).toHaveLength(11);
});

test('a rejected photo lets a critical defect go, and follows on Retry', async () => {
  const { phone, company, clock } = await memorySite();
  injectOnce(phone, 'photoStore.put', () =>
    Promise.reject(new RemoteError('rejected', 'Too large.')),
  );
  const id = await clock.run(
    reportDefect(phone, { severity: 'critical', photos: ['jpeg'] }),
  );
  expect(idsOf(await company.all('defects'))).toEqual([id]);
  expect(phone.queue()).toMatchObject([
    { syncState: 'failed', lastError: 'Too large.' },
  ]);

  await phone.restart();
  await clock.run(retryItem(phone.desk(), phone.queue()[0].record.id));
  expect(await company.all('photos')).toMatchObject([{ ownerId: id }]);
});

test('a file that a kill left outside any draft goes at the next start, and a draft’s stays', async () => {
  const { phone } = await memorySite();
  const key = await beginDefect(phone.desk(), { assetId: 'dt12' });
  await fillDraft(phone, drafts.defect, key, { photos: ['in the draft'] });
  const kept = phone.files.kept();
  injectOnce(phone, 'files.keep', proceed => proceed().then(phone.kill));
  addPhoto(phone.desk(), drafts.defect, key, phone.files.cache('orphan'));
  await phone.death;
  expect(phone.files.kept()).toHaveLength(2);
  await phone.restart();
  expect(phone.files.kept()).toEqual(kept);
});
