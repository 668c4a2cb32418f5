import { PermissionsAndroid, Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';

import { locate } from '../../src/adapters/native/location';

jest.mock('react-native-geolocation-service', () => ({
  requestAuthorization: jest.fn(),
  getCurrentPosition: jest.fn(),
  PositionError: { PERMISSION_DENIED: 1 },
}));

const PIT = { lat: -23.36, lng: 119.73 };

beforeEach(() => {
  Geolocation.requestAuthorization.mockResolvedValue('granted');
  Geolocation.getCurrentPosition
    .mockReset()
    .mockImplementation(found =>
      found({ coords: { latitude: PIT.lat, longitude: PIT.lng } }),
    );
});
afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

describe('on iOS', () => {
  test('gives the coordinates', async () => {
    expect(await locate()).toEqual(PIT);
    expect(Geolocation.requestAuthorization).toHaveBeenCalledWith('whenInUse');
  });

  test.each([
    ['denied', 'denied'],
    ['restricted', 'denied'],
    ['disabled', 'unavailable'],
  ])('the answer "%s" is %s', async (answer, result) => {
    Geolocation.requestAuthorization.mockResolvedValue(answer);
    expect(await locate()).toBe(result);
    expect(Geolocation.getCurrentPosition).not.toHaveBeenCalled();
  });
});

describe('on Android', () => {
  function answer(fine, coarse, { alreadyAllowed = false } = {}) {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(alreadyAllowed);
    return jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({
      'android.permission.ACCESS_FINE_LOCATION': fine,
      'android.permission.ACCESS_COARSE_LOCATION': coarse,
    });
  }

  test('an approximate location is enough', async () => {
    answer('denied', 'granted');
    expect(await locate()).toEqual(PIT);
  });

  test('once allowed, it does not ask again', async () => {
    const prompt = answer('denied', 'denied', { alreadyAllowed: true });
    expect(await locate()).toEqual(PIT);
    expect(prompt).not.toHaveBeenCalled();
  });

  test.each(['denied', 'never_ask_again'])('"%s" is denied', async refusal => {
    answer(refusal, refusal);
    expect(await locate()).toBe('denied');
  });
});

test.each([
  [1, 'denied'],
  [2, 'unavailable'],
  [3, 'unavailable'],
])('position error %d is %s', async (code, result) => {
  Geolocation.getCurrentPosition.mockImplementation((_found, failed) =>
    failed({ code }),
  );
  expect(await locate()).toBe(result);
});

test('a library that throws is unavailable', async () => {
  Geolocation.requestAuthorization.mockRejectedValue(new Error('no module'));
  expect(await locate()).toBe('unavailable');
});

test.each(['requestAuthorization', 'getCurrentPosition'])(
  'settles even if %s never answers',
  async call => {
    jest.useFakeTimers();
    Geolocation[call].mockImplementation(() => new Promise(() => {}));
    const result = locate();
    await jest.runAllTimersAsync();
    expect(await result).toBe('unavailable');
  },
);
