import type { ReactElement } from 'react';

import {
  holdsWork,
  nameOfDraft,
  selectDrafts,
  type KeptDraft,
} from '../../../data/selectors/drafts';
import { sayMoment } from '../../../domain/wording';
import { NavRow } from '../../../shared/components/buttons/NavRow';
import { Panel } from '../../../shared/components/layout/Panel';
import { useDesk, useStored } from '../../../shared/hooks/useRuntime';
import { useRoutes } from '../../../shared/routes';

/** Answers change with every tap, and this list does not show them. */
const sameDrafts = (a: KeptDraft[], b: KeptDraft[]): boolean =>
  a.length === b.length &&
  a.every(
    (each, at) =>
      each.key === b[at]?.key && each.draft.startedAt === b[at].draft.startedAt,
  );

export function Unfinished(): ReactElement | null {
  const desk = useDesk();
  const routes = useRoutes();
  const kept = useStored(
    state => selectDrafts(state).filter(holdsWork),
    sameDrafts,
  );

  function resume({ kind, key: draftKey, draft }: KeptDraft): void {
    if (kind === 'prestart')
      routes.navigate('Prestart', { assetId: draft.assetId, draftKey });
    else if (kind === 'issue') routes.navigate('ReportIssue');
    else
      routes.navigate(kind === 'sheet' ? 'Sheet' : 'RaiseDefect', { draftKey });
  }

  return kept.length ? (
    <Panel title="Unfinished">
      {kept.map(each => (
        <NavRow
          key={each.draft.id}
          icon="pencil-outline"
          tone="warn"
          title={nameOfDraft(desk.getState(), each)}
          detail={`Draft · ${sayMoment(each.draft.startedAt, desk.ports.clock.now())}`}
          onPress={() => resume(each)}
        />
      ))}
    </Panel>
  ) : null;
}
