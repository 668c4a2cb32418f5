import { useRef, useState, type ReactElement } from 'react';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Shutter } from '../../../ports/photos';
import { useAction } from '../../hooks/useAction';
import { usePorts } from '../../hooks/useRuntime';
import { space, themedStyles } from '../../theme';
import { BigButton } from '../buttons/BigButton';
import { ProblemCallout } from '../feedback/Callout';
import { Panel } from '../layout/Panel';
import { Txt } from '../typography/Txt';
import { CameraRoom } from './CameraRoom';

type Props = {
  /** How many more photos the record can take. */
  room: number;
  onPhoto(uri: string): Promise<void>;
  onClose(): void;
};

/**
 * Camera or gallery. Both happen inside one modal, since iOS will not present
 * a second while the first is still closing.
 */
export function PhotoSource({ room, onPhoto, onClose }: Props): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { camera, pickFromGallery } = usePorts();
  const { run, busy, problem } = useAction();
  const shutter = useRef<Shutter>(null);
  const [inCamera, setInCamera] = useState(false);

  const take = (): void =>
    run(async () => {
      if (!shutter.current) return;
      await onPhoto(await shutter.current.capture());
      onClose();
    });

  const pick = (): void =>
    run(async () => {
      const uris = await pickFromGallery(room);
      const failures: unknown[] = [];
      for (const uri of uris)
        await onPhoto(uri).catch(error => failures.push(error));
      if (failures.length) throw failures[0];
      if (uris.length) onClose();
    });

  const gallery = (
    <BigButton
      look="plain"
      icon="image-multiple-outline"
      label="Choose from gallery"
      busy={busy}
      onPress={pick}
    />
  );

  return (
    <Modal transparent aria-label="Add a photo" onRequestClose={onClose}>
      {inCamera ? (
        <CameraRoom
          title="Add a photo"
          otherWay="choose a photo from the gallery"
          onClose={onClose}
          renderView={preview => (
            <camera.Viewfinder ref={shutter} {...preview} />
          )}
          renderFooter={ready => (
            <>
              <ProblemCallout problem={problem} />
              {ready ? (
                <BigButton
                  icon="camera"
                  label="Take photo"
                  busy={busy}
                  onPress={take}
                />
              ) : (
                gallery
              )}
            </>
          )}
        />
      ) : (
        <View style={[styles.scrim, { paddingBottom: bottom + space.lg }]}>
          <Panel>
            <Txt as="title" role="heading">
              Add a photo
            </Txt>
            <ProblemCallout problem={problem} />
            <BigButton
              icon="camera"
              label="Use camera"
              onPress={() => setInCamera(true)}
            />
            {gallery}
            <BigButton look="plain" label="Cancel" onPress={onClose} />
          </Panel>
        </View>
      )}
    </Modal>
  );
}

const useStyles = themedStyles(palette => ({
  scrim: {
    flex: 1,
    justifyContent: 'flex-end',
    padding: space.lg,
    backgroundColor: palette.scrim,
  },
}));
