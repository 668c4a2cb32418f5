import { useCallback, useEffect } from 'react';

import { selectIsOnline } from '../../../data/selectors/sync';
import type { HistoryKind } from '../../../domain/history/entry';
import { horizonOf } from '../../../domain/history/order';
import { useAction } from '../../../shared/hooks/useAction';
import { useDesk, useStored } from '../../../shared/hooks/useRuntime';
import { useRoutes } from '../../../shared/routes';

const PAGES_WHEN_LOADING_ALL = 5;

type Paging = {
  online: boolean;
  paging: boolean;
  problem?: string;
  loadOlder(): void;
  /** Goes on for as long as the screen is in view. */
  loadAll(): void;
};

export type HistoryFetching = Paging & { refreshing: boolean; refresh(): void };

/** Pages back through these kinds of an asset's records. */
export function usePaging(
  assetId: string,
  kinds: readonly HistoryKind[],
): Paging {
  const { library } = useDesk();
  const routes = useRoutes();
  const online = useStored(selectIsOnline);
  const { run, busy, problem } = useAction();

  async function hasOlder(): Promise<boolean> {
    const stored = await library.read(assetId, 0);
    return !stored || horizonOf(stored.head.frontiers, kinds) !== null;
  }

  return {
    online,
    paging: busy,
    problem: online ? problem : undefined,
    loadOlder: () => run(() => library.extend(assetId, kinds, 1)),
    loadAll: () =>
      run(async () => {
        while (routes.isFocused() && (await hasOlder())) {
          await library.extend(assetId, kinds, PAGES_WHEN_LOADING_ALL);
        }
      }),
  };
}

/** Also brings the history up to date on opening, and when signal returns. */
export function useHistoryFetching(
  assetId: string,
  kinds: readonly HistoryKind[],
): HistoryFetching {
  const { library, sync } = useDesk();
  const paging = usePaging(assetId, kinds);
  const { run, busy, problem } = useAction();
  const { online } = paging;

  const refresh = useCallback(
    () =>
      run(() =>
        Promise.all([sync.refreshAsset(assetId), library.refresh(assetId)]),
      ),
    [run, sync, library, assetId],
  );
  useEffect(() => {
    if (online) refresh();
  }, [online, refresh]);
  useEffect(() => {
    library.markViewed(assetId).catch(() => undefined);
  }, [library, assetId]);

  return {
    ...paging,
    refreshing: busy,
    problem: paging.problem ?? (online ? problem : undefined),
    refresh,
  };
}
