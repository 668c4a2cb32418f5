import type { ReactElement } from 'react';

import { doubtAboutStart, smuDifference } from '../../../domain/assets/smu';
import { readSmu } from '../../../domain/input/numbers';
import { sayChange, saySmu } from '../../../domain/wording';
import { useLastSmu } from '../../hooks/useLastSmu';
import { usePorts } from '../../hooks/useRuntime';
import { Facts } from '../layout/Facts';
import { Panel } from '../layout/Panel';
import { Txt } from '../typography/Txt';
import { NumberBox } from './NumberBox';
import type { FieldState } from './TextBox';

/** Shows only for a reading that does not follow from the last one. */
export function SmuDoubt({
  assetId,
  typed,
}: {
  assetId: string;
  typed: string;
}): ReactElement | null {
  const { clock } = usePorts();
  const last = useLastSmu(assetId);
  const { value } = readSmu(typed);
  const doubt =
    last && value !== undefined && doubtAboutStart(value, last, clock.now());
  return doubt ? (
    <Txt as="tag" ink="warn">
      {doubt === 'low'
        ? `The SMU is below the ${saySmu(last.floor)} on record. Check the meter.`
        : 'The SMU is more than the machine could have run. Check the meter.'}
    </Txt>
  ) : null;
}

type Props = FieldState & { assetId: string; label: string };

/** An SMU field, never prefilled, beside the last reading and the difference. */
export function MeterPanel({ assetId, ...field }: Props): ReactElement {
  const last = useLastSmu(assetId);
  const { value } = readSmu(field.value);
  const known = last !== undefined && value !== undefined;

  return (
    <Panel title="Hour meter">
      <Facts
        facts={{
          'Last reading': last && saySmu(last.smu),
          Difference: known
            ? sayChange(smuDifference(last.smu, value), 'h')
            : '–',
        }}
      />
      <NumberBox large unit="h" {...field} />
      <SmuDoubt assetId={assetId} typed={field.value} />
    </Panel>
  );
}
