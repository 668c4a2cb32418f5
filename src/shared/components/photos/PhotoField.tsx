import { useState, type ReactElement } from 'react';

import { LIMITS } from '../../../domain/limits';
import type { TakenPhoto } from '../../../domain/records/photo';
import type { PhotoHolder } from '../../hooks/useDraft';
import { BigButton } from '../buttons/BigButton';
import { Line, Pile } from '../layout/Stacks';
import { Txt } from '../typography/Txt';
import { PhotoSource } from './PhotoSource';
import { Thumbnails } from './Thumbnails';

type Props = {
  holder: PhotoHolder;
  photos: readonly TakenPhoto[];
  /** The checklist item that they belong to. */
  itemId?: string;
  /** Photos on the whole record, where that is more than these. */
  used?: number;
};

export function PhotoField({
  holder,
  photos,
  itemId,
  used = photos.length,
}: Props): ReactElement {
  const [adding, setAdding] = useState(false);
  const room = LIMITS.photos - used;
  return (
    <Pile gap="sm">
      <Thumbnails
        photoIds={photos.map(photo => photo.id)}
        onRemove={holder.removePhoto}
      />
      <Line wrap gap="md">
        {room > 0 && (
          <BigButton
            grow
            look="plain"
            icon="camera-plus-outline"
            label="Add photo"
            onPress={() => setAdding(true)}
          />
        )}
        <Txt as="small" ink="soft">
          {`${used} of ${LIMITS.photos}${room > 0 ? '' : ' photos. Remove one to add another.'}`}
        </Txt>
      </Line>
      {adding && room > 0 && (
        <PhotoSource
          room={room}
          onPhoto={uri => holder.addPhoto(uri, itemId)}
          onClose={() => setAdding(false)}
        />
      )}
    </Pile>
  );
}
