import { type ReactElement, useState, useSyncExternalStore } from 'react';
import { AppState, StyleSheet } from 'react-native';
import {
  Camera,
  type CameraOutput,
  useCameraDevice,
} from 'react-native-vision-camera';

import { plainFailure } from '../plainFailure';

type Props = {
  output: CameraOutput;
  torch: boolean;
  onError(error: Error): void;
};

const STOPPED = 'The camera stopped working. Close it and try again.';

function watchAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

const isOnScreen = (): boolean => AppState.currentState !== 'background';

/** The back camera's picture, feeding one output. */
export function CameraPreview({
  output,
  torch,
  onError,
}: Props): ReactElement | null {
  const device = useCameraDevice('back');
  const onScreen = useSyncExternalStore(watchAppState, isOnScreen);
  const [running, setRunning] = useState(false);

  if (!device) {
    return null;
  }
  // Android refuses even "off" without a torch, or before the camera runs.
  const torchReady = device.hasTorch && running;
  const torchMode = torch ? 'on' : 'off';

  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={[output]}
      isActive={onScreen}
      torchMode={torchReady ? torchMode : undefined}
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onStarted={() => setRunning(true)}
      onStopped={() => setRunning(false)}
      onError={cause => onError(plainFailure(STOPPED, cause))}
    />
  );
}
