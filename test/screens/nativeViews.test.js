// The browser forgives what a phone does not, such as text outside a <Text>.
// These walk the screens on React Native's own components.
import { randomUUID } from 'node:crypto';

import {
  act,
  configure,
  fireEventAsync,
  renderAsync,
  screen,
} from '@testing-library/react-native';
import { DeviceEventEmitter, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { clock } from '../../src/adapters/native/clock';
import { GolineApp } from '../../src/app/GolineApp';
import { SetupNeeded } from '../../src/app/SetupNeeded';
import { DAY } from '../../src/domain/time';
import { memoryCompany } from '../support/memoryCompany';
import {
  memoryFiles,
  memoryPhotoStore,
  memoryStorage,
} from '../support/memoryDevice';
import { job, sheet } from '../support/samples';

configure({ asyncUtilTimeout: 20_000 });

const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

const strayText = node =>
  (node.children ?? []).flatMap(child => {
    if (typeof child !== 'string') return strayText(child);
    return node.type === 'Text' ? [] : child;
  });

async function drawn(finding) {
  const found = await finding;
  expect([screen.toJSON()].flat().flatMap(strayText)).toEqual([]);
  return found;
}

const PRESS = { nativeEvent: {} };

const sees = words => drawn(screen.findAllByText(words));
const tap = async (words, at = 0) =>
  fireEventAsync.press((await sees(words))[at], PRESS);
const tapIcon = async label =>
  fireEventAsync.press(await drawn(screen.findByLabelText(label)), PRESS);
const type = async (label, text) =>
  fireEventAsync.changeText(
    (await screen.findAllByLabelText(label)).at(-1),
    text,
  );

async function signInAs(role) {
  const company = await memoryCompany(clock);
  const user = await company.hire([role]);
  await company.put({
    jobs: [job('a', user.uid)],
    serviceSheets: [sheet('s', Date.now() - DAY, 15)],
  });
  const files = memoryFiles();
  const ports = {
    ...company.backend(),
    ...files,
    clock,
    newId: randomUUID,
    openStorage: memoryStorage().open,
    photoStore: memoryPhotoStore(company.media, files),
    connection: { isConnected: () => true, subscribe: () => () => {} },
    deviceInfo: { appVersion: '1.0.0', device: 'Test renderer' },
    locate: () => new Promise(() => {}),
    watchUncaught: () => () => {},
    setColorScheme() {},
    Gradient: View,
  };
  await renderAsync(
    <SafeAreaProvider initialMetrics={METRICS}>
      <GolineApp ports={ports} />
    </SafeAreaProvider>,
  );
  await type('Company code', user.companyId);
  await type('E-mail', user.email);
  await type('Password', user.password);
  await tapIcon('Sign in');
  return company;
}

test('an operator’s day, with a location that never comes', async () => {
  const company = await signInAs('operator');
  await tap('Start shift');
  await tap('DT-012');
  await tap('Fail');
  await tap('Worn');
  await tap('Pass', 1);
  await tap('Pass', 2);
  await sees('3 of 3 answered');

  act(() =>
    DeviceEventEmitter.emit('keyboardDidShow', {
      endCoordinates: { height: 300 },
    }),
  );
  expect(screen.queryByText('3 of 3 answered')).toBeNull();
  await type('Start SMU', '5000');
  await tap('Submit prestart');

  await tap('Prestart receipt');
  await sees('2 passed · 1 failed');
  await tapIcon('Back');
  await tap('Raise defect');
  await type('Description', 'No brakes at all');
  await tap('Choose…');
  await fireEventAsync(
    screen.getAllByLabelText('Severity').at(-1),
    'valueChange',
    'critical',
  );
  await tap('Done');
  await tap('Save defect');
  await tap('Save and stand it down');
  await tap('Understood');
  await tap('End shift');
  await type('Finish SMU', '5000.5');
  await tapIcon('End shift');
  await tapIcon('Settings');
  await tap('Sync queue');
  await sees('The office has everything');
  expect(await company.all('shifts')).toMatchObject([{ finishSmu: 5000.5 }]);
});

test('a fitter’s day', async () => {
  const company = await signInAs('fitter');
  await tap('Ready offline');
  await tap('Open service sheet');
  await tap('Change oil');
  await tap('Inspect belts');
  await type('Pad thickness', '7');
  await tap('Complete task');
  await tap('Confirm and complete');
  await sees('50% complete');
  await tap('Asset history');
  await tap('Brake inspection');
  await sees('15 mm');
  await tapIcon('Back');
  await tapIcon('Trends');
  await tap('Pad thickness');
  await sees('7 mm · Below range');
  expect(await company.all('serviceSheets')).toHaveLength(2);
});

test('a release that is not set up names what is missing', async () => {
  await renderAsync(<SetupNeeded missing={['photoStore']} />);
  await sees('A PhotoStore');
  expect(screen.queryByText('Firebase settings')).toBeNull();
});
