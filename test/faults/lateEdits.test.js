import { submitPrestart } from '../../src/data/commands/prestarts';
import { beginRevision, deleteUnsent } from '../../src/data/commands/unsent';
import { drafts } from '../../src/data/tables';
import { RemoteError } from '../../src/ports/remoteError';
import { noSignal } from '../support/headlessPhone';
import { doPrestart, fillDraft } from '../support/work';
import { inject, memorySite } from './site';

const answers = [
  { result: 'pass' },
  { result: 'pass' },
  { result: 'fail', comment: 'Rolls away' },
];

test('a critical defect from a late edit outlives the deletion of its rejected prestart', async () => {
  const { phone, company } = await memorySite();
  await phone.setSignal(false);
  const id = await doPrestart(phone);
  const key = await beginRevision(phone.desk(), id);
  await fillDraft(
    phone,
    drafts.prestart,
    key,
    { answers, photos: ['jpeg'] },
    'brakes',
  );

  const mendPhotos = inject(phone, 'photoStore.put', noSignal);
  const mendLink = inject(phone, 'office.write', noSignal);
  await phone.setSignal(true);
  await submitPrestart(phone.desk(), key);
  mendLink();
  const mendOffice = inject(phone, 'office.write', () =>
    Promise.reject(new RemoteError('rejected', 'Refused.')),
  );
  await phone.syncNow();
  await deleteUnsent(phone.desk(), id);

  mendOffice();
  mendPhotos();
  await phone.syncNow();
  expect(await company.all('prestarts')).toEqual([]);
  const photoIds = (await company.all('photos')).map(photo => photo.id);
  expect(await company.all('defects')).toMatchObject([
    { severity: 'critical', photoIds },
  ]);
  expect(photoIds).toHaveLength(1);
});
