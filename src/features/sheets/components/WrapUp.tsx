import type { ReactElement } from 'react';

import type { SheetDraft } from '../../../domain/drafts';
import { wrapUpProblems } from '../../../domain/jobs/sheet';
import { LIMITS } from '../../../domain/limits';
import type { Defect } from '../../../domain/records/defect';
import { BigButton } from '../../../shared/components/buttons/BigButton';
import { DiscardDraft } from '../../../shared/components/forms/DiscardDraft';
import { MeterPanel } from '../../../shared/components/forms/MeterPanel';
import { TextBox } from '../../../shared/components/forms/TextBox';
import { Panel } from '../../../shared/components/layout/Panel';
import { PhotoField } from '../../../shared/components/photos/PhotoField';
import { DefectRows } from '../../../shared/components/records/DefectRows';
import { useDraftPart, type DraftHandle } from '../../../shared/hooks/useDraft';
import { usePorts } from '../../../shared/hooks/useRuntime';

type Props = {
  handle: DraftHandle<SheetDraft>;
  assetId: string;
  defects: Defect[];
  showGaps: boolean;
  onLogDefect(): void;
};

/** What belongs to the sheet as a whole: notes, photos, defects and the meter. */
export function WrapUp({
  handle,
  assetId,
  defects,
  showGaps,
  onLogDefect,
}: Props): ReactElement | null {
  const { clock } = usePorts();
  const part = useDraftPart(handle, ({ smu, notes, photos }) => ({
    smu,
    notes,
    photos,
  }));
  const problems = useDraftPart(handle, wrapUpProblems);
  return part ? (
    <>
      <Panel title="Whole sheet">
        <TextBox
          multiline
          label="Notes"
          placeholder="What was done, and parts used"
          max={LIMITS.longText}
          value={part.notes}
          onChange={notes => handle.change({ notes })}
          problem={showGaps && problems?.notes}
        />
        <PhotoField holder={handle} photos={part.photos} />
        <DefectRows
          assetId={assetId}
          defects={defects.filter(defect => !defect.sourceItemId)}
        />
        <BigButton
          look="plain"
          icon="alert-plus-outline"
          label="Log defect"
          onPress={onLogDefect}
        />
      </Panel>
      <MeterPanel
        assetId={assetId}
        label="SMU (optional)"
        value={part.smu}
        onChange={smu => handle.change({ smu, smuTakenAt: clock.now() })}
        problem={showGaps && problems?.smu}
      />
      <DiscardDraft onDiscard={handle.discard} />
    </>
  ) : null;
}
