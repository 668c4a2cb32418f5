import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';

import { discardDraft } from '../../data/commands/drafts';
import { addPhoto, removePhoto } from '../../data/commands/photos';
import { rowOf } from '../../data/store/rows';
import type { State } from '../../data/store/state';
import type { Table } from '../../data/store/table';
import type { Draft } from '../../domain/drafts';
import { useLastKnown } from './useLastKnown';
import { useDesk, useStored } from './useRuntime';

export type PhotoHolder = {
  addPhoto(uri: string, itemId?: string): Promise<void>;
  removePhoto(photoId: string): Promise<void>;
};

/** A steady handle on a draft. Holding it redraws nothing. */
export type DraftHandle<Row> = PhotoHolder & {
  key: string;
  select(state: State): Row | undefined;
  current(): Row | undefined;
  change(patch: Partial<Row> | ((draft: Row) => Partial<Row>)): void;
  discard(): Promise<void>;
};

export function useDraft<Row extends Draft>(
  table: Table<Row>,
  key: string,
): DraftHandle<Row> {
  const desk = useDesk();
  return useMemo(
    () => ({
      key,
      select: state => rowOf(state, table, key),
      current: () => rowOf(desk.getState(), table, key),
      change: patch =>
        void desk.amend(table, key, draft => ({
          ...draft,
          ...(typeof patch === 'function' ? patch(draft) : patch),
        })),
      discard: () => discardDraft(desk, table, key),
      addPhoto: (uri, itemId) => addPhoto(desk, table, key, uri, itemId),
      removePhoto: photoId => removePhoto(desk, table, key, photoId),
    }),
    [desk, table, key],
  );
}

/** Redraws only when this part of the draft changes. */
export function useDraftPart<Row, Part>(
  handle: Pick<DraftHandle<Row>, 'select'>,
  pick: (draft: Row) => Part,
): Part | undefined {
  return useLastKnown(
    useStored(state => {
      const draft = handle.select(state);
      return draft === undefined ? undefined : pick(draft);
    }, shallowEqual),
  );
}
