import { useCallback, type ReactElement } from 'react';

import { beginDefect } from '../../../data/commands/defects';
import { OpeningPage } from '../../../shared/components/forms/OpeningPage';
import { useLoaded } from '../../../shared/hooks/useLoaded';
import { useDesk } from '../../../shared/hooks/useRuntime';
import type { ScreenProps } from '../../../shared/routes';
import { DefectForm } from '../components/DefectForm';

export function RaiseDefectScreen({
  route: { params },
}: ScreenProps<'RaiseDefect'>): ReactElement {
  const desk = useDesk();
  const { value: draftKey, problem } = useLoaded(
    useCallback(
      async () =>
        'draftKey' in params
          ? params.draftKey
          : beginDefect(desk, params.origin, params.offered, params.severity),
      [desk, params],
    ),
  );
  return draftKey ? (
    <DefectForm draftKey={draftKey} />
  ) : (
    <OpeningPage title="Raise defect" problem={problem} />
  );
}
