// format1.json is a phone's store as that format wrote it. It is never
// regenerated: every later version has to open it whole.
import { selectTimer } from '../../src/data/commands/time';
import { selectIsLocked } from '../../src/data/selectors/assets';
import { holdsWork, selectDrafts } from '../../src/data/selectors/drafts';
import { selectOpenShift } from '../../src/data/selectors/shifts';
import { tables } from '../../src/data/tables';
import { fakeClock } from '../support/clocks';
import { headlessPhone } from '../support/headlessPhone';
import { memoryCompany } from '../support/memoryCompany';
import { asset } from '../support/samples';
import format1 from './format1.json';
import { memorySite } from './site';

test('a store in format 1 opens whole', async () => {
  const clock = fakeClock();
  const phone = headlessPhone({ company: await memoryCompany(clock), clock });
  for (const [name, rows] of Object.entries(format1))
    phone.databases[name] = new Map(Object.entries(rows));
  await phone.setSignal(false);
  await phone.restart();
  const state = phone.state();

  expect(state.status).toMatchObject({ stage: 'open', damagedRows: 0 });
  expect(
    phone
      .queue()
      .map(item => item.kind)
      .join(' '),
  ).toBe(
    'prestart shiftEdit photo defect sheet jobEdit jobEdit timeEntry issueReport',
  );
  expect(selectDrafts(state).filter(holdsWork)).toHaveLength(4);
  expect(selectOpenShift(state)).toMatchObject({ startSmu: 5000.5 });
  expect(selectTimer(state)).toMatchObject({ jobId: 'b' });
  expect(selectIsLocked(state, 'dt14')).toBe(true);
  expect(phone.rows(tables.assets)).toHaveLength(3);
  expect(
    (await phone.desk().library.read('dt12', Infinity)).entries,
  ).toHaveLength(4);
});

test('changing one asset keeps the others that share its pack', async () => {
  const { phone, company } = await memorySite();
  await company.put({
    assets: Array.from({ length: 400 }, (_, at) => asset(`m${at}`, `M-${at}`)),
  });
  await phone.syncNow();
  await company.update('assets', 'm7', {
    currentSmu: 6000,
    updatedAt: phone.now(),
  });
  await phone.syncNow();
  await phone.setSignal(false);
  await phone.restart();

  expect(phone.rows(tables.assets)).toHaveLength(403);
  expect(
    phone.rows(tables.assets).filter(each => each.currentSmu === 6000),
  ).toMatchObject([{ id: 'm7' }]);
});
