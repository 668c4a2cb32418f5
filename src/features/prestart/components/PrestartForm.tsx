import { useCallback, type ReactElement } from 'react';

import { selectAsset } from '../../../data/selectors/assets';
import { selectOpenShift } from '../../../data/selectors/shifts';
import type { PrestartDraft } from '../../../domain/drafts';
import { gapIn } from '../../../domain/prestart/draft';
import type { TemplateItem } from '../../../domain/records/template';
import { BigButton } from '../../../shared/components/buttons/BigButton';
import { ChecklistBody } from '../../../shared/components/checklist/ChecklistBody';
import { ChecklistProgress } from '../../../shared/components/checklist/ChecklistProgress';
import { useChecklist } from '../../../shared/components/checklist/useChecklist';
import { DiscardDraft } from '../../../shared/components/forms/DiscardDraft';
import { Page } from '../../../shared/components/layout/Page';
import { LockBanner } from '../../../shared/components/records/LockBanner';
import type { DraftHandle } from '../../../shared/hooks/useDraft';
import { useStored } from '../../../shared/hooks/useRuntime';
import { useRoutes } from '../../../shared/routes';
import { useSubmitViewModel } from '../viewmodels/useSubmitViewModel';
import { Freshness } from './Freshness';
import { Handover } from './Handover';
import { PrestartItem } from './PrestartItem';
import { StartSmuPanel } from './StartSmuPanel';
import { SubmitPrompt } from './SubmitPrompt';

type Props = {
  handle: DraftHandle<PrestartDraft>;
  assetId: string;
  items: TemplateItem[];
  revising?: boolean;
};

const isDone = (draft: PrestartDraft, index: number): boolean =>
  !gapIn(draft, index);

export function PrestartForm({
  handle,
  assetId,
  items,
  revising,
}: Props): ReactElement {
  const routes = useRoutes();
  const asset = useStored(state => selectAsset(state, assetId));
  const checklist = useChecklist(handle, items, isDone);
  const { tried, question, busy, problem, submit, confirm, cancel } =
    useSubmitViewModel(handle, checklist);
  const shiftInTheWay = useStored(
    state =>
      !revising && Boolean(handle.select(state) && selectOpenShift(state)),
  );

  const renderItem = useCallback(
    (index: number) =>
      items[index] && (
        <PrestartItem
          handle={handle}
          checklist={checklist}
          assetId={assetId}
          item={items[index]}
          index={index}
          showGaps={tried}
        />
      ),
    [handle, checklist, assetId, items, tried],
  );

  return (
    <Page
      list
      title={revising ? 'Edit prestart' : 'Prestart'}
      subtitle={asset?.name}
      badge={asset?.fleetNo}
      tools={
        <ChecklistProgress checklist={checklist} onNext={checklist.showNext} />
      }
      problem={question ? undefined : problem}
      footer={
        shiftInTheWay ? (
          <BigButton
            label="End your open shift first"
            onPress={() =>
              routes.navigate('EndShift', { nextAssetId: assetId })
            }
          />
        ) : (
          <BigButton
            label="Submit prestart"
            icon="check"
            busy={busy}
            onPress={submit}
          />
        )
      }
    >
      <ChecklistBody
        checklist={checklist}
        renderItem={renderItem}
        top={
          !revising && (
            <>
              <LockBanner
                assetId={assetId}
                advice="You can finish this check, but no shift will start."
              />
              <Freshness
                handle={handle}
                assetId={assetId}
                onRestart={checklist.showTop}
              />
              <Handover assetId={assetId} />
            </>
          )
        }
        bottom={
          <>
            <StartSmuPanel handle={handle} assetId={assetId} showGaps={tried} />
            <DiscardDraft onDiscard={handle.discard} />
          </>
        }
      />
      {question && (
        <SubmitPrompt
          handle={handle}
          question={question}
          problem={problem}
          onConfirm={confirm}
          onCancel={cancel}
        />
      )}
    </Page>
  );
}
