import { AppRegistry, Platform } from 'react-native';
import { isEmulatorSync } from 'react-native-device-info';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { name } from '../../app.json';
import { nativeDevicePorts } from '../../src/adapters/native/devicePorts';
import { signInPersistence } from '../../src/adapters/native/signInPersistence';
import { GolineApp } from '../../src/app/GolineApp';
import type { Ports } from '../../src/ports';
import { emulatorBackend } from '../emulatorBackend';
import { withDevMenuFaults } from './devMenu';
import { localPhotoStore } from './localPhotoStore';

// Android's emulator has its own address for the computer's loopback. The iOS
// simulator shares it, and a phone on USB gets there through `adb reverse`.
const host =
  Platform.OS === 'android' && isEmulatorSync() ? '10.0.2.2' : '127.0.0.1';

const ports: Ports = {
  ...nativeDevicePorts,
  ...emulatorBackend({ host, portOffset: 0, persistence: signInPersistence }),
  photoStore: withDevMenuFaults(localPhotoStore),
};

function Root() {
  return (
    <GestureHandlerRootView>
      <GolineApp ports={ports} />
    </GestureHandlerRootView>
  );
}

AppRegistry.registerComponent(name, () => Root);
