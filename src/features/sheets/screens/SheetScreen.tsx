import { useCallback, type ReactElement } from 'react';

import { beginSheet } from '../../../data/commands/sheets';
import { drafts } from '../../../data/tables';
import { OpeningPage } from '../../../shared/components/forms/OpeningPage';
import { useDraft, useDraftPart } from '../../../shared/hooks/useDraft';
import { useLoaded } from '../../../shared/hooks/useLoaded';
import { useDesk } from '../../../shared/hooks/useRuntime';
import type { ScreenProps } from '../../../shared/routes';
import { SheetForm } from '../components/SheetForm';

export function SheetScreen({
  route: { params },
}: ScreenProps<'Sheet'>): ReactElement {
  const desk = useDesk();
  const { value: draftKey = '', problem } = useLoaded(
    useCallback(
      async () =>
        'draftKey' in params
          ? params.draftKey
          : beginSheet(desk, params.jobId, params.taskId),
      [desk, params],
    ),
  );
  const handle = useDraft(drafts.sheet, draftKey);
  const heading = useDraftPart(
    handle,
    ({ id, assetId, jobId, taskTitle, template }) => ({
      id,
      assetId,
      jobId,
      taskTitle,
      template,
    }),
  );
  return heading ? (
    <SheetForm handle={handle} heading={heading} />
  ) : (
    <OpeningPage title="Service sheet" problem={problem} />
  );
}
