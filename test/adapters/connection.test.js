import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { createConnection } from '../../src/adapters/native/connection';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
  refresh: jest.fn(),
}));

const report = isConnected =>
  NetInfo.addEventListener.mock.lastCall[0]({ isConnected });

test('reports changes only, counts unknown as connected, and stops when asked', () => {
  const connection = createConnection();
  const heard = [];
  const stop = connection.subscribe(connected => heard.push(connected));
  [null, true, false, false, null].forEach(report);
  stop();
  report(false);
  expect(heard).toEqual([false, true]);
  expect(connection.isConnected()).toBe(false);
});

test('switches off the check that calls an outside address', () => {
  createConnection();
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(
    false,
  );
});

test('looks again on coming to the foreground', () => {
  createConnection();
  const [, onAppState] = AppState.addEventListener.mock.lastCall;
  onAppState('background');
  expect(NetInfo.refresh).not.toHaveBeenCalled();
  onAppState('active');
  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
