import { AppRegistry } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { name } from './app.json';
import { deployment } from './deployment';
import {
  firebaseBackend,
  firebaseHandles,
} from './src/adapters/firebase/backend';
import { nativeDevicePorts } from './src/adapters/native/devicePorts';
import { signInPersistence } from './src/adapters/native/signInPersistence';
import { GolineApp } from './src/app/GolineApp';
import { SetupNeeded } from './src/app/SetupNeeded';

function releaseApp({ firebase, createPhotoStore }) {
  const missing = [
    !(firebase.apiKey && firebase.projectId) && 'firebase',
    !createPhotoStore && 'photoStore',
  ].filter(Boolean);
  if (missing.length > 0) {
    return <SetupNeeded missing={missing} />;
  }

  const handles = firebaseHandles(firebase, signInPersistence);
  const ports = {
    ...nativeDevicePorts,
    ...firebaseBackend(handles),
    photoStore: createPhotoStore(handles.auth),
  };
  return <GolineApp ports={ports} />;
}

const app = releaseApp(deployment);

function Root() {
  return <GestureHandlerRootView>{app}</GestureHandlerRootView>;
}

AppRegistry.registerComponent(name, () => Root);
