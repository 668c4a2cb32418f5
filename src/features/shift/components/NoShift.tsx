import type { ReactElement } from 'react';

import { Blank } from '../../../shared/components/feedback/Blank';
import { Page } from '../../../shared/components/layout/Page';

export function NoShift(): ReactElement {
  return (
    <Page title="Shift">
      <Blank
        icon="flag-checkered"
        title="This shift has ended"
        message="Start the next one from Home."
      />
    </Page>
  );
}
