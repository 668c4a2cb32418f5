import { useCallback, type ReactElement } from 'react';

import { selectFleetNo } from '../../../data/selectors/assets';
import { selectJob } from '../../../data/selectors/jobs';
import type { SheetDraft } from '../../../domain/drafts';
import { BigButton } from '../../../shared/components/buttons/BigButton';
import { SquareButton } from '../../../shared/components/buttons/SquareButton';
import { ChecklistBody } from '../../../shared/components/checklist/ChecklistBody';
import { ChecklistProgress } from '../../../shared/components/checklist/ChecklistProgress';
import { Callout } from '../../../shared/components/feedback/Callout';
import { Page } from '../../../shared/components/layout/Page';
import { Line } from '../../../shared/components/layout/Stacks';
import type { DraftHandle } from '../../../shared/hooks/useDraft';
import { useStored } from '../../../shared/hooks/useRuntime';
import { useRoutes } from '../../../shared/routes';
import {
  useSheetViewModel,
  type SheetHeading,
} from '../viewmodels/useSheetViewModel';
import { SheetItem } from './SheetItem';
import { WrapUp } from './WrapUp';

type Props = { handle: DraftHandle<SheetDraft>; heading: SheetHeading };

export function SheetForm({ handle, heading }: Props): ReactElement {
  const routes = useRoutes();
  const { checklist, previous, defects, tried, logDefect, ...model } =
    useSheetViewModel(handle, heading);
  const { assetId, jobId, template } = heading;
  const fleetNo = useStored(state => selectFleetNo(state, assetId));
  const jobGone = useStored(state => !selectJob(state, jobId));

  const renderItem = useCallback(
    (index: number) =>
      template?.items[index] && (
        <SheetItem
          handle={handle}
          assetId={assetId}
          item={template.items[index]}
          index={index}
          previous={previous[index]}
          defects={defects}
          showGaps={tried}
          onLogDefect={logDefect}
        />
      ),
    [template, handle, assetId, previous, defects, tried, logDefect],
  );

  return (
    <Page
      list
      title={heading.taskTitle}
      subtitle={`${fleetNo} · Service sheet`}
      action={
        <SquareButton
          label="Asset history"
          icon="history"
          onPress={() => routes.navigate('History', { assetId })}
        />
      }
      tools={
        checklist.rows.length > 0 && (
          <ChecklistProgress
            checklist={checklist}
            onNext={model.showNextUnanswered}
          />
        )
      }
      problem={model.problem}
      footer={
        <Line wrap>
          <BigButton
            grow
            look="plain"
            label="Save draft"
            onPress={model.saveDraft}
          />
          <BigButton grow label="Complete task" onPress={model.review} />
        </Line>
      }
    >
      <ChecklistBody
        checklist={checklist}
        renderItem={renderItem}
        onLoad={model.resume}
        top={
          jobGone && (
            <Callout
              tone="warn"
              title="This job is no longer yours"
              message="You can still finish this sheet and send it to the office."
            />
          )
        }
        bottom={
          <WrapUp
            handle={handle}
            assetId={assetId}
            defects={defects}
            showGaps={tried}
            onLogDefect={logDefect}
          />
        }
      />
    </Page>
  );
}
