import type { ReactElement } from 'react';

import { Blank } from '../feedback/Blank';
import { Page } from '../layout/Page';

type Props = { title: string; problem?: string };

/** A form's frame in the moment before its draft opens, or when it cannot. */
export function OpeningPage({ title, problem }: Props): ReactElement {
  return (
    <Page title={title}>
      {!!problem && (
        <Blank
          icon="alert-circle-outline"
          tone="warn"
          title="This cannot be opened"
          message={problem}
        />
      )}
    </Page>
  );
}
