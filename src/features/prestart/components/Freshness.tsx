import { useEffect, type ReactElement } from 'react';

import { beginPrestart } from '../../../data/commands/prestarts';
import type { PrestartDraft } from '../../../domain/drafts';
import { isStale } from '../../../domain/prestart/draft';
import { Callout } from '../../../shared/components/feedback/Callout';
import { useDraftPart, type DraftHandle } from '../../../shared/hooks/useDraft';
import { useNow } from '../../../shared/hooks/useNow';
import { useDesk } from '../../../shared/hooks/useRuntime';

type Props = {
  handle: DraftHandle<PrestartDraft>;
  assetId: string;
  onRestart(): void;
};

/** Starts the check afresh if it is left open overnight, and says that it did. */
export function Freshness({
  handle,
  assetId,
  onRestart,
}: Props): ReactElement | null {
  const desk = useDesk();
  const now = useNow();
  const stale = useDraftPart(handle, draft => isStale(draft, now));
  const failedBefore = useDraftPart(handle, draft => draft.failedBefore);

  useEffect(() => {
    // Should this fail, Submit refuses the stale draft.
    if (stale) beginPrestart(desk, assetId).then(onRestart, () => undefined);
  }, [stale, desk, assetId, onRestart]);

  return stale || failedBefore ? (
    <Callout
      tone={failedBefore?.length ? 'warn' : 'accent'}
      title="Check everything again"
      message={`Your earlier draft was over 12 hours old.${failedBefore?.length ? ` It failed ${failedBefore.join(', ')}, and was never sent. Fail an item again and its comment and photos come back.` : ''}`}
    />
  ) : null;
}
