import { useState } from 'react';

import { defectProblems, raiseDefect } from '../../../data/commands/defects';
import { selectAsset } from '../../../data/selectors/assets';
import { drafts } from '../../../data/tables';
import type { DefectDraft } from '../../../domain/drafts';
import type { Asset } from '../../../domain/records/asset';
import { useToast } from '../../../shared/components/feedback/Toast';
import { useAction, type Action } from '../../../shared/hooks/useAction';
import {
  useDraft,
  useDraftPart,
  type DraftHandle,
} from '../../../shared/hooks/useDraft';
import { useDesk, useStored } from '../../../shared/hooks/useRuntime';
import { useRoutes } from '../../../shared/routes';

type DefectViewModel = Omit<Action, 'run'> & {
  handle: DraftHandle<DefectDraft>;
  draft?: DefectDraft;
  asset?: Asset;
  problems: ReturnType<typeof defectProblems>;
  /** A critical defect cannot be taken back, so it is confirmed first. */
  confirming: boolean;
  submit(): void;
  confirm(): void;
  cancel(): void;
};

export function useDefectViewModel(draftKey: string): DefectViewModel {
  const desk = useDesk();
  const routes = useRoutes();
  const toast = useToast();
  const { run, ...action } = useAction();
  const handle = useDraft(drafts.defect, draftKey);
  const draft = useDraftPart(handle, whole => whole);
  const [tried, setTried] = useState(false);
  const [confirming, setConfirming] = useState(false);
  const problems = draft ? defectProblems(draft) : {};

  const save = (): void =>
    run(async () => {
      setConfirming(false);
      const { late } = await raiseDefect(desk, draftKey);
      if (draft?.severity === 'critical') {
        routes.replace('DoNotOperate', { assetId: draft.assetId });
      } else {
        toast(
          late
            ? 'The first had already gone, so this goes as a follow-up.'
            : 'Defect saved on this phone',
        );
        routes.goBack();
      }
    });

  return {
    ...action,
    handle,
    draft,
    asset: useStored(state => draft && selectAsset(state, draft.assetId)),
    problems: tried ? problems : {},
    confirming,
    submit() {
      setTried(true);
      if (problems.description || problems.severity) return;
      if (draft?.severity === 'critical') setConfirming(true);
      else save();
    },
    confirm: save,
    cancel: () => setConfirming(false),
  };
}
