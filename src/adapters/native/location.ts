import { PermissionsAndroid, Platform } from 'react-native';
import Geolocation, { PositionError } from 'react-native-geolocation-service';

import type { Locate, LocationResult } from '../../ports/device';

const FIX_TIMEOUT_MS = 20_000;
const FIX_MAX_AGE_MS = 120_000;
/** Covers the permission prompt too, whose answer can get lost. */
const DEADLINE_MS = 45_000;

type Access = 'granted' | 'denied' | 'unavailable';

async function askAndroid(): Promise<Access> {
  const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } =
    PermissionsAndroid.PERMISSIONS;
  // Someone who chose "approximate" is not asked for more at every prestart.
  if (await PermissionsAndroid.check(ACCESS_COARSE_LOCATION)) {
    return 'granted';
  }
  const answers = await PermissionsAndroid.requestMultiple([
    ACCESS_FINE_LOCATION,
    ACCESS_COARSE_LOCATION,
  ]);
  return Object.values(answers).includes('granted') ? 'granted' : 'denied';
}

async function askIos(): Promise<Access> {
  const answer = await Geolocation.requestAuthorization('whenInUse');
  if (answer === 'disabled') {
    return 'unavailable';
  }
  return answer === 'granted' ? 'granted' : 'denied';
}

async function askAndLocate(): Promise<LocationResult> {
  const access = await (Platform.OS === 'ios' ? askIos() : askAndroid());
  if (access !== 'granted') {
    return access;
  }
  return new Promise(resolve =>
    Geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      ({ code }) =>
        resolve(
          code === PositionError.PERMISSION_DENIED ? 'denied' : 'unavailable',
        ),
      {
        // Satellites work where there is no signal.
        enableHighAccuracy: true,
        timeout: FIX_TIMEOUT_MS,
        maximumAge: FIX_MAX_AGE_MS,
        // Needs no Play Services, and opens none of their dialogs.
        forceLocationManager: true,
      },
    ),
  );
}

export const locate: Locate = () =>
  new Promise(resolve => {
    const giveUp = (): void => resolve('unavailable');
    const deadline = setTimeout(giveUp, DEADLINE_MS);
    void askAndLocate()
      .finally(() => clearTimeout(deadline))
      .then(resolve, giveUp);
  });
