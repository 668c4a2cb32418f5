import {
  useCallback,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AppState, ScrollView } from 'react-native';

import type { CameraAccess } from '../../../ports/photos';
import { usePorts } from '../../hooks/useRuntime';
import { BigButton } from '../buttons/BigButton';
import { SquareButton } from '../buttons/SquareButton';
import { Blank, Waiting } from '../feedback/Blank';
import { Darkroom } from './Darkroom';

type Props = {
  title: string;
  /** Completes "You can still …", for when there is no camera to use. */
  otherWay: string;
  onClose(): void;
  renderView(preview: { torch: boolean; onError(): void }): ReactNode;
  renderFooter(ready: boolean): ReactNode;
};

/** Asks for the camera, then shows its view or explains why it cannot. */
export function CameraRoom({
  title,
  otherWay,
  onClose,
  renderView,
  renderFooter,
}: Props): ReactElement {
  const { camera } = usePorts();
  const [access, setAccess] = useState<CameraAccess>();
  const [torch, setTorch] = useState(false);
  const [inSettings, setInSettings] = useState(false);
  const onError = useCallback(() => setAccess('unavailable'), []);
  const ready = access === 'granted';

  useEffect(() => {
    if (!inSettings) {
      camera.requestAccess().then(setAccess, onError);
      return undefined;
    }
    const listener = AppState.addEventListener('change', state =>
      setInSettings(state !== 'active'),
    );
    return () => listener.remove();
  }, [camera, inSettings, onError]);

  function openSettings(): void {
    setInSettings(true);
    camera.openSettings().catch(onError);
  }

  return (
    <Darkroom
      title={title}
      onClose={onClose}
      footer={renderFooter(ready)}
      action={
        ready && (
          <SquareButton
            onFill
            label={torch ? 'Torch off' : 'Torch on'}
            icon={torch ? 'flashlight-off' : 'flashlight'}
            onPress={() => setTorch(!torch)}
          />
        )
      }
    >
      {ready ? (
        renderView({ torch, onError })
      ) : (
        <ScrollView>
          {!access && <Waiting label="Opening the camera" />}
          {access === 'unavailable' && (
            <Blank
              icon="camera-off-outline"
              tone="warn"
              title="The camera is not available"
              message={`You can still ${otherWay}.`}
            />
          )}
          {access === 'denied' && (
            <Blank
              icon="camera-off-outline"
              tone="warn"
              title="Camera access is off"
              message={`Allow the camera for Goline in the phone’s Settings. You can still ${otherWay}.`}
            >
              <BigButton
                look="plain"
                icon="cog-outline"
                label="Open Settings"
                onPress={openSettings}
              />
            </Blank>
          )}
        </ScrollView>
      )}
    </Darkroom>
  );
}
