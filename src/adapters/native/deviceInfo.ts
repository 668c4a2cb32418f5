import {
  getBrand,
  getBuildNumber,
  getModel,
  getSystemName,
  getSystemVersion,
  getVersion,
} from 'react-native-device-info';

import type { DeviceInfo } from '../../ports/device';

/** The make and system, and nothing that tells one phone from another. */
export const deviceInfo: DeviceInfo = {
  appVersion: `${getVersion()} (${getBuildNumber()})`,
  device: `${getBrand()} ${getModel()}, ${getSystemName()} ${getSystemVersion()}`,
};
