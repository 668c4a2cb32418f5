import type { ReactElement } from 'react';

import { Prompt } from '../../../shared/components/feedback/Prompt';

type Props = { fleetNo: string; end(): void; keep(): void };

export function OpenShiftPrompt({ fleetNo, end, keep }: Props): ReactElement {
  return (
    <Prompt
      title={`End your shift on ${fleetNo} first`}
      message="You can have one shift open. The next prestart opens as soon as this one is ended."
      confirm={{ label: 'End that shift', onPress: end }}
      onCancel={keep}
    />
  );
}
