import type { ReactElement } from 'react';

import type { PrestartDraft } from '../../../domain/drafts';
import { readSmu } from '../../../domain/input/numbers';
import { MeterPanel } from '../../../shared/components/forms/MeterPanel';
import { useDraftPart, type DraftHandle } from '../../../shared/hooks/useDraft';

type Props = {
  handle: DraftHandle<PrestartDraft>;
  assetId: string;
  showGaps: boolean;
};

export function StartSmuPanel({
  handle,
  assetId,
  showGaps,
}: Props): ReactElement {
  const typed = useDraftPart(handle, draft => draft.smu) ?? '';
  return (
    <MeterPanel
      assetId={assetId}
      label="Start SMU"
      value={typed}
      onChange={smu => handle.change({ smu })}
      problem={showGaps && readSmu(typed).problem}
    />
  );
}
