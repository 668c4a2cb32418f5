import type { ReactElement } from 'react';

import { selectSyncState } from '../../../data/selectors/sync';
import { useStored } from '../../hooks/useRuntime';
import { Pill } from '../feedback/Pill';
import { SYNC_LOOKS } from './statuses';

export function SyncPill({ recordId }: { recordId: string }): ReactElement {
  return (
    <Pill
      {...SYNC_LOOKS[useStored(state => selectSyncState(state, recordId))]}
    />
  );
}
