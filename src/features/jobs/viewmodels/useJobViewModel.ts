import { useEffect, useMemo } from 'react';

import { selectAsset, selectFleetNo } from '../../../data/selectors/assets';
import { selectIsReadyOffline } from '../../../data/selectors/jobs';
import { records } from '../../../data/selectors/records';
import type { Entry } from '../../../domain/history/entry';
import { withoutRepeats } from '../../../domain/records/defect';
import type { Job } from '../../../domain/records/job';
import type { TimeEntry } from '../../../domain/records/timeEntry';
import { sayAll } from '../../../domain/wording';
import { useAssetHistory } from '../../../shared/hooks/useAssetHistory';
import { useDesk, useStored } from '../../../shared/hooks/useRuntime';

type JobViewModel = {
  machine: string;
  ready: boolean;
  sheets: Entry[];
  defects: Entry[];
  /** Open on the same machine, but raised elsewhere. */
  otherDefects: Entry[];
  timeEntries: TimeEntry[];
  minutes: number;
};

export function useJobViewModel(job: Job): JobViewModel {
  const { id, assetId } = job;
  const { sync } = useDesk();
  const { entries } = useAssetHistory(assetId);
  const allTime = useStored(records.timeEntry.all);
  const timeEntries = useMemo(
    () =>
      allTime
        .filter(entry => entry.jobId === id)
        .sort((a, b) => b.startAt - a.startAt),
    [allTime, id],
  );
  const defects = entries.filter(entry => entry.kind === 'defect');

  useEffect(() => {
    void sync.refreshAsset(assetId);
    void sync.refresh(['time']);
  }, [sync, assetId]);

  return {
    machine: useStored(state =>
      sayAll(selectFleetNo(state, assetId), selectAsset(state, assetId)?.name),
    ),
    ready: useStored(state => selectIsReadyOffline(state, job)),
    sheets: entries.filter(
      entry => entry.kind === 'sheet' && entry.jobId === id,
    ),
    defects: defects.filter(entry => entry.jobId === id),
    otherDefects: withoutRepeats(
      defects.filter(entry => entry.jobId !== id && entry.status !== 'closed'),
    ),
    timeEntries,
    minutes: timeEntries.reduce((sum, entry) => sum + entry.minutes, 0),
  };
}
