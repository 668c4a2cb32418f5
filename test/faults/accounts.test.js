import { adminAuth } from '../../dev/admin';
import { beginPrestart } from '../../src/data/commands/prestarts';
import { selectTimer, startTimer } from '../../src/data/commands/time';
import { selectIsLocked } from '../../src/data/selectors/assets';
import { selectDrafts } from '../../src/data/selectors/drafts';
import { selectRoles } from '../../src/data/selectors/session';
import { selectOpenShift } from '../../src/data/selectors/shifts';
import { MINUTE } from '../../src/domain/time';
import { doPrestart, doSheet, reportDefect } from '../support/work';
import { BOTH_ROLES, emulatorSite, idsOf } from './site';

const statesOf = phone =>
  phone.queue().map(item => `${item.kind} ${item.syncState}`);

test('a lost role pauses its own work and no other, until it is given back', async () => {
  const { phone, company, user, clock } = await emulatorSite();
  await company.setRoles(user, ['operator']);
  await doSheet(phone, 'job', 'wash');
  await clock.run(doPrestart(phone));
  expect(selectRoles(phone.state())).toEqual(['operator']);
  expect(statesOf(phone)).toEqual([
    'sheet pending',
    'jobEdit pending',
    'jobEdit pending',
  ]);

  await company.setRoles(user, BOTH_ROLES);
  await clock.advance(30 * MINUTE);
  expect(phone.queue()).toEqual([]);
  expect(await company.get('jobs', 'job')).toMatchObject({
    percentComplete: 50,
  });
});

test('deactivation pauses the queue, which resumes by itself', async () => {
  const { phone, company, user, clock } = await emulatorSite();
  await company.update('users', user.uid, { active: false });
  await doPrestart(phone, { fails: 'hoses' });
  await clock.advance(MINUTE);
  expect(phone.state().status.link).toBe('inactive');
  expect(statesOf(phone)).toEqual(['prestart pending', 'defect pending']);

  await company.update('users', user.uid, { active: true });
  await clock.advance(2 * MINUTE);
  expect(phone.queue()).toEqual([]);
});

test('a token that Auth refuses to renew pauses the queue until the user signs in again', async () => {
  const { phone, company, user, clock } = await emulatorSite();
  await adminAuth.updateUser(user.uid, { disabled: true });
  await company.update('users', user.uid, { active: false });
  await reportDefect(phone);
  await clock.advance(MINUTE);
  expect(phone.state().status.link).toBe('signIn');
  await doPrestart(phone);

  await adminAuth.updateUser(user.uid, { disabled: false });
  await company.update('users', user.uid, { active: true });
  await expect(
    phone.signIn({ ...user, password: 'a wrong one' }),
  ).rejects.toThrow('not right');
  expect(statesOf(phone)).toEqual(['defect pending', 'prestart pending']);
  await phone.signIn(user);
  expect(phone.queue()).toEqual([]);
});

test('after an expiry, a second user neither sees nor sends the first one’s work, and its lock holds', async () => {
  const { phone, company, user, clock } = await emulatorSite();
  const second = await company.hire(BOTH_ROLES);
  await phone.expireSignIn();
  const id = await reportDefect(phone, {
    severity: 'critical',
    photos: ['jpeg'],
  });
  await beginPrestart(phone.desk(), 'dt14');
  await startTimer(phone.desk(), 'job');
  await clock.advance(MINUTE);
  expect(statesOf(phone)).toEqual(['photo pending', 'defect pending']);

  await phone.signIn(second);
  const state = phone.state();
  expect([phone.queue(), selectDrafts(state), selectTimer(state)]).toEqual([
    [],
    [],
    undefined,
  ]);
  expect(selectIsLocked(state, 'dt12')).toBe(true);
  await clock.run(doPrestart(phone));
  expect(selectOpenShift(phone.state())).toBeUndefined();
  expect([await company.all('defects'), [...company.media]]).toEqual([[], []]);

  await phone.signOut();
  await phone.signIn(user);
  expect(await company.all('defects')).toMatchObject([
    { id, raisedBy: user.uid },
  ]);
  expect(idsOf(await company.all('photos'))).toEqual([...company.media.keys()]);
  expect(selectDrafts(phone.state())).toHaveLength(1);
  expect(selectTimer(phone.state())).toMatchObject({ jobId: 'job' });
});
