import { useMemo, useState } from 'react';

import {
  beginRevision,
  deleteUnsent,
  retryItem,
} from '../../../data/commands/unsent';
import { countByKind, describeQueued } from '../../../data/queue/describe';
import { selectQueue, type Item } from '../../../data/queue/outbox';
import { partsOf } from '../../../data/queue/withdrawal';
import { useAction } from '../../../shared/hooks/useAction';
import { useDesk, useStored } from '../../../shared/hooks/useRuntime';
import { useRoutes } from '../../../shared/routes';

export type ItemActions = Record<
  'retry' | 'edit' | 'remove',
  (item: Item) => void
>;

type QueueViewModel = {
  items: Item[];
  /** How many have gone in the drain that is under way. */
  sent: number;
  syncing: boolean;
  problem?: string;
  actions: ItemActions;
  syncNow(): void;
  deletion?: { message: string; confirm(): void; cancel(): void };
};

export function useQueueViewModel(): QueueViewModel {
  const desk = useDesk();
  const routes = useRoutes();
  const syncing = useAction();
  const { run, problem } = useAction();
  const [doomed, setDoomed] = useState<Item>();

  const actions = useMemo(
    (): ItemActions => ({
      retry: item =>
        run(async () => {
          await retryItem(desk, item.record.id);
          void desk.sync.tryNow();
        }),
      edit: ({ kind, record }) =>
        run(async () => {
          const draftKey = await beginRevision(desk, record.id);
          if (kind === 'timeEntry')
            routes.navigate('TimeEntry', {
              jobId: record.jobId,
              entryId: record.id,
            });
          else if (kind === 'prestart')
            routes.navigate('Prestart', { assetId: record.assetId, draftKey });
          else
            routes.navigate(kind === 'sheet' ? 'Sheet' : 'RaiseDefect', {
              draftKey,
            });
        }),
      remove: setDoomed,
    }),
    [desk, routes, run],
  );

  function deletionOf(item: Item): QueueViewModel['deletion'] {
    const state = desk.getState();
    const parts = countByKind(partsOf(state, item));
    if (item.kind === 'prestart' && item.record.shift)
      parts.unshift('its shift');
    const cancel = (): void => setDoomed(undefined);
    return {
      message: `“${describeQueued(state, item).title}” will not reach the office.${parts.length ? ` Deleted with it: ${parts.join(', ')}.` : ''}`,
      cancel,
      confirm() {
        cancel();
        run(() => deleteUnsent(desk, item.record.id));
      },
    };
  }

  return {
    items: useStored(selectQueue),
    sent: useStored(state => state.status.sentInRun),
    syncing: syncing.busy,
    problem,
    actions,
    syncNow: () => syncing.run(desk.sync.tryNow),
    deletion: doomed && deletionOf(doomed),
  };
}
