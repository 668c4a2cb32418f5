import type { Draft } from '../../domain/drafts';
import { PHOTO_TARGET } from '../../domain/limits';
import type { Photo, TakenPhoto } from '../../domain/records/photo';
import { Refusal } from '../../domain/refusal';
import type { NewItem } from '../queue/outbox';
import { selectDrafts } from '../selectors/drafts';
import { records } from '../selectors/records';
import { selectUserName } from '../selectors/session';
import type { Owner } from '../store/keys';
import { rowOf } from '../store/rows';
import type { State } from '../store/state';
import type { Table } from '../store/table';
import { DEADLINES } from '../sync/deadlines';
import { tables } from '../tables';
import type { Workspace } from '../workspace';

export const photoFolder = ({ companyId, userId }: Owner): string =>
  `${companyId} ${userId}`.replace(
    /[^A-Za-z0-9]/g,
    mark => `-${mark.charCodeAt(0)}-`,
  );

const fileName = (photoId: string): string => `${photoId}.jpg`;

export const localPhotoUri = (
  workspace: Workspace,
  photoId: string,
): Promise<string | null> =>
  workspace.ports.photoFiles.uriOf(photoFolder(workspace), fileName(photoId));

/** This phone's copy if it has one, else the PhotoStore's, else null. */
export async function findPhoto(
  workspace: Workspace,
  photoId: string,
): Promise<string | null> {
  try {
    return (
      (await localPhotoUri(workspace, encodeURIComponent(photoId))) ??
      (await workspace.remote(DEADLINES.small, () =>
        workspace.ports.photoStore.get(photoId),
      ))
    );
  } catch {
    return null;
  }
}

/** Compresses an image, keeps it in the documents folder and adds it to a draft. */
export async function addPhoto<Row extends Draft>(
  workspace: Workspace,
  table: Table<Row>,
  key: string,
  uri: string,
  itemId?: string,
): Promise<void> {
  const { resizeImage, photoFiles, newId } = workspace.ports;
  const id = newId();
  workspace.arriving.add(fileName(id));
  try {
    const {
      uri: resized,
      width,
      height,
    } = await resizeImage(uri, PHOTO_TARGET);
    await photoFiles.keep(resized, photoFolder(workspace), fileName(id));
    await workspace.amend(table, key, draft => ({
      ...draft,
      photos: [...draft.photos, { id, width, height, itemId }],
    }));
  } catch (error) {
    const detail = error instanceof Error ? ` ${error.message}` : '';
    throw new Refusal(`The photo was not added.${detail}`);
  } finally {
    workspace.arriving.delete(fileName(id));
  }
}

export async function removePhoto<Row extends Draft>(
  workspace: Workspace,
  table: Table<Row>,
  key: string,
  photoId: string,
): Promise<void> {
  await workspace.amend(table, key, draft => ({
    ...draft,
    photos: draft.photos.filter(photo => photo.id !== photoId),
  }));
  await sweepPhotos(workspace);
}

/** Removes the files that no draft or record refers to. Never rejects. */
export async function sweepPhotos(workspace: Workspace): Promise<void> {
  const { photoFiles } = workspace.ports;
  const folder = photoFolder(workspace);
  const names = await photoFiles.list(folder).catch(() => []);
  const state = workspace.getState();
  // An unreadable row, or a draft as it was last stored, may refer to any file.
  const { loaded, damagedRows, draftUnsaved } = state.status;
  if (!workspace.isOpen() || !loaded || damagedRows || draftUnsaved) return;

  const inUse = new Set(
    [
      ...records.photo.all(state),
      ...selectDrafts(state).flatMap(each => each.draft.photos),
    ].map(photo => fileName(photo.id)),
  );
  await Promise.allSettled(
    names
      .filter(name => !inUse.has(name) && !workspace.arriving.has(name))
      .map(name => photoFiles.remove(folder, name)),
  );
}

/** Queue items for those of a record's photos that the office lacks. */
export const photoItems = (
  workspace: Workspace,
  state: State,
  photos: readonly TakenPhoto[],
  owner: Pick<Photo, 'ownerType' | 'ownerId'>,
): NewItem[] =>
  photos
    .filter(photo => !rowOf(state, tables.photos, photo.id))
    .map(photo => ({
      kind: 'photo',
      partOf: owner.ownerId,
      record: {
        ...photo,
        ...owner,
        userId: workspace.userId,
        authorName: selectUserName(state),
        createdAt: workspace.ports.clock.now(),
      },
    }));

export const photosById = (
  state: State,
  ids: readonly string[],
): TakenPhoto[] =>
  ids
    .flatMap(id => records.photo.one(state, id) ?? [])
    .map(({ id, width, height }) => ({ id, width, height }));
