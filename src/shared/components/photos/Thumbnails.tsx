import { useCallback, useState, type ReactElement } from 'react';
import { Image, Modal, StyleSheet, View } from 'react-native';

import { findPhoto } from '../../../data/commands/photos';
import { useLoaded } from '../../hooks/useLoaded';
import { useDesk } from '../../hooks/useRuntime';
import { corner, space, themedStyles } from '../../theme';
import { BigButton } from '../buttons/BigButton';
import { Tap } from '../buttons/Tap';
import { Line } from '../layout/Stacks';
import { Glyph } from '../typography/Glyph';
import { Txt } from '../typography/Txt';
import { Darkroom } from './Darkroom';

type ThumbnailProps = {
  photoId: string;
  label: string;
  onRemove?(photoId: string): void;
};

function Thumbnail({ photoId, label, onRemove }: ThumbnailProps): ReactElement {
  const styles = useStyles();
  const desk = useDesk();
  const found = useLoaded(
    useCallback(() => findPhoto(desk, photoId), [desk, photoId]),
  );
  const [broken, setBroken] = useState(false);
  const [open, setOpen] = useState(false);
  const uri = broken ? null : found.value;
  const close = (): void => setOpen(false);

  const picture = (resizeMode: 'cover' | 'contain'): ReactElement =>
    uri ? (
      <Image
        alt={label}
        source={{ uri }}
        resizeMode={resizeMode}
        onError={() => setBroken(true)}
        style={StyleSheet.absoluteFill}
      />
    ) : (
      <View style={styles.missing}>
        <Glyph
          name={found.settled ? 'image-off-outline' : 'image-outline'}
          ink="soft"
        />
        <Txt as="small" ink="soft" centered maxFontSizeMultiplier={1.2}>
          {found.settled ? 'Photo not available' : 'Loading'}
        </Txt>
      </View>
    );

  return (
    <>
      <Tap
        aria-label={label}
        onPress={() => setOpen(true)}
        style={styles.frame}
      >
        {picture('cover')}
      </Tap>
      {open && (
        <Modal aria-label={label} onRequestClose={close}>
          <Darkroom
            title={label}
            onClose={close}
            footer={
              onRemove && (
                <BigButton
                  look="danger"
                  icon="trash-can-outline"
                  label="Remove photo"
                  onPress={() => onRemove(photoId)}
                />
              )
            }
          >
            {picture('contain')}
          </Darkroom>
        </Modal>
      )}
    </>
  );
}

type Props = Pick<ThumbnailProps, 'onRemove'> & { photoIds: readonly string[] };

/** Each opens full screen. */
export function Thumbnails({ photoIds, onRemove }: Props): ReactElement | null {
  return photoIds.length ? (
    <Line wrap>
      {photoIds.map((id, index) => (
        <Thumbnail
          key={id}
          photoId={id}
          label={`Photo ${index + 1}`}
          onRemove={onRemove}
        />
      ))}
    </Line>
  ) : null;
}

const useStyles = themedStyles(palette => ({
  frame: {
    width: 92,
    height: 92,
    borderRadius: corner.md,
    overflow: 'hidden',
    backgroundColor: palette.inset,
  },
  missing: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xs,
  },
}));
