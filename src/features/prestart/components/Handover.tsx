import type { ReactElement } from 'react';

import {
  sayAge,
  sayAll,
  sayCount,
  sayMoment,
  saySmu,
} from '../../../domain/wording';
import { Callout } from '../../../shared/components/feedback/Callout';
import { Panel } from '../../../shared/components/layout/Panel';
import { Pile } from '../../../shared/components/layout/Stacks';
import { DefectRows } from '../../../shared/components/records/DefectRows';
import { Txt } from '../../../shared/components/typography/Txt';
import { useHandoverViewModel } from '../viewmodels/useHandoverViewModel';

export function Handover({ assetId }: { assetId: string }): ReactElement {
  const { now, last, defects, colleagueShift, heardAt } =
    useHandoverViewModel(assetId);
  return (
    <Panel title="Handover">
      {last && (
        <Pile gap="xs">
          <Txt as="title">{saySmu(last.smu)}</Txt>
          <Txt ink="soft">
            {sayAll('Last reading', last.takenBy, sayMoment(last.takenAt, now))}
          </Txt>
        </Pile>
      )}
      {colleagueShift && (
        <Callout
          tone="warn"
          icon="account-clock-outline"
          title={`${colleagueShift.authorName || 'A colleague'} still has a shift open`}
          message={`Started ${sayMoment(colleagueShift.startAt)}. Check that they have finished with the machine.`}
        />
      )}
      <Txt as="tag">
        {defects.length
          ? sayCount(defects.length, 'open defect')
          : 'No open defects'}
      </Txt>
      <DefectRows assetId={assetId} defects={defects} first={2} />
      {heardAt !== undefined && (
        <Txt as="small" ink="soft">
          {`Updated from the office ${sayAge(heardAt, now)}`}
        </Txt>
      )}
    </Panel>
  );
}
