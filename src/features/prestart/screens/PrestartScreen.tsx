import { useCallback, type ReactElement } from 'react';

import { beginPrestart } from '../../../data/commands/prestarts';
import { drafts } from '../../../data/tables';
import { Blank } from '../../../shared/components/feedback/Blank';
import { OpeningPage } from '../../../shared/components/forms/OpeningPage';
import { Page } from '../../../shared/components/layout/Page';
import { useDraft, useDraftPart } from '../../../shared/hooks/useDraft';
import { useLoaded } from '../../../shared/hooks/useLoaded';
import { useDesk } from '../../../shared/hooks/useRuntime';
import type { ScreenProps } from '../../../shared/routes';
import { PrestartForm } from '../components/PrestartForm';

export function PrestartScreen({
  route,
}: ScreenProps<'Prestart'>): ReactElement {
  const { assetId, draftKey = assetId } = route.params;
  const desk = useDesk();
  const handle = useDraft(drafts.prestart, draftKey);
  const form = useDraftPart(handle, ({ template, revising }) => ({
    items: template.items,
    revising,
  }));
  const { settled, problem } = useLoaded(
    useCallback(
      async () => draftKey === assetId && beginPrestart(desk, assetId),
      [desk, assetId, draftKey],
    ),
  );

  if (!settled || problem)
    return <OpeningPage title="Prestart" problem={problem} />;
  return form ? (
    <PrestartForm handle={handle} assetId={assetId} {...form} />
  ) : (
    <Page title="Prestart">
      <Blank
        icon="clipboard-alert-outline"
        tone="warn"
        title="No prestart checklist for this machine"
        message="A shift cannot start without one. Ask the office to publish it, then sync."
      />
    </Page>
  );
}
