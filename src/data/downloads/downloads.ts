import { MINUTE } from '../../domain/time';
import type { Unsubscribe } from '../../ports/device';
import type { Library } from '../history/library';
import { assetsToFetchAhead } from '../selectors/jobs';
import { selectRoles } from '../selectors/session';
import { markSync, selectSyncMarks } from '../selectors/sync';
import { createBackoff } from '../sync/backoff';
import { patienceAfter } from '../sync/deadlines';
import { explain, kindOf } from '../sync/failures';
import type { Link } from '../sync/link';
import { singleFlight } from '../sync/singleFlight';
import type { Workspace } from '../workspace';
import { downloadDefectsOf } from './defects';
import { FEEDS, feedsFor, type Feed, type FeedName } from './feeds';
import { downloadShiftsOf } from './shifts';

const REFRESH_EVERY = 30 * MINUTE;

/** None of these rejects: a failure backs off and tries again. */
export type Downloads = {
  /** Brings the named feeds up to date; all of them, if none is named. */
  refresh(names?: readonly FeedName[]): Promise<void>;
  /** One machine's readings, open defects and locks. Says if it got them. */
  refreshAsset(assetId: string): Promise<boolean>;
  stop(): void;
};

export function createDownloads(
  workspace: Workspace,
  link: Link,
  library: Library,
): Downloads {
  const { clock } = workspace.ports;
  const backoff = createBackoff(workspace, () => void refresh());
  const watches = new Map<Feed, Unsubscribe>();
  let cancelNext: Unsubscribe | undefined;

  async function attempt(
    name: 'feeds' | 'assets',
    task: () => Promise<unknown>,
  ): Promise<boolean> {
    if (!link.isUp()) return false;
    try {
      await task();
      return true;
    } catch (error) {
      if (!workspace.isOpen()) return false;
      backoff.fail(name);
      showProgress({ problem: explain(error) });
      await link.check({ freshToken: kindOf(error) !== 'unreachable' });
      return false;
    }
  }

  function showProgress(step: { name?: FeedName; problem?: string }): void {
    const state = workspace.getState();
    if (selectSyncMarks(state).downloaded) return;
    const { done, problem } = state.status.firstDownload;
    workspace.setStatus({
      firstDownload: step.name
        ? { done: [...done, step.name], problem }
        : { done, problem: step.problem },
    });
  }

  const refreshAsset = (assetId: string): Promise<boolean> =>
    attempt('assets', () =>
      Promise.all([
        downloadDefectsOf(workspace, assetId),
        downloadShiftsOf(workspace, assetId),
      ]),
    );

  const fetchAhead = singleFlight(async () => {
    let whole = true;
    for (const assetId of assetsToFetchAhead(
      workspace.getState(),
      clock.now(),
    )) {
      const got =
        (await refreshAsset(assetId)) &&
        (await attempt('assets', () => library.refresh(assetId)));
      whole &&= got;
    }
    if (whole) backoff.forgive('assets');
  });

  function runnerOf(feed: Feed): () => Promise<void> {
    let attempts = 0;
    return singleFlight(async () => {
      const office = workspace.office(patienceAfter(attempts++));
      await feed.download({ ...workspace, office: () => office });
      attempts = 0;
      showProgress(feed);
    });
  }

  const runs = new Map(FEEDS.map(feed => [feed, runnerOf(feed)]));

  function watchFeeds(wanted: readonly Feed[]): void {
    for (const feed of FEEDS) {
      if (!wanted.includes(feed)) {
        watches.get(feed)?.();
        watches.delete(feed);
      } else if (feed.live && !watches.has(feed)) {
        watches.set(
          feed,
          workspace
            .office()
            .watch(
              feed.live(workspace.userId),
              () => void refresh([feed.name]),
            ),
        );
      }
    }
  }

  async function refresh(names?: readonly FeedName[]): Promise<void> {
    if (!link.isUp()) return;
    const mine = feedsFor(selectRoles(workspace.getState()));
    if (!names) {
      watchFeeds(mine);
      showProgress({});
      cancelNext?.();
      cancelNext = clock.after(REFRESH_EVERY, async () => {
        await link.check();
        await refresh();
      });
    }
    const due = mine
      .filter(feed => !names || names.includes(feed.name))
      .map(feed => runs.get(feed)?.());
    await attempt('feeds', async () => {
      await Promise.all(due);
      if (names || !mine.length) return;
      const now = clock.now();
      await workspace.save(state => [
        markSync(state, {
          downloaded: true,
          lastSyncAt: now,
          refreshedAt: now,
        }),
      ]);
      backoff.forgive('feeds');
    });
    if (!names || names.includes('jobs')) {
      void Promise.allSettled(due).then(fetchAhead);
    }
  }

  return {
    refresh,
    refreshAsset,
    stop() {
      watchFeeds([]);
      cancelNext?.();
      backoff.forgiveAll();
    },
  };
}
