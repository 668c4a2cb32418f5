import type { ReactElement } from 'react';

import { readSmu } from '../../../domain/input/numbers';
import { saySmu } from '../../../domain/wording';
import { BigButton } from '../../../shared/components/buttons/BigButton';
import { Callout } from '../../../shared/components/feedback/Callout';
import { SmuDoubt } from '../../../shared/components/forms/MeterPanel';
import { OpeningPage } from '../../../shared/components/forms/OpeningPage';
import { Facts } from '../../../shared/components/layout/Facts';
import { Page } from '../../../shared/components/layout/Page';
import { Panel } from '../../../shared/components/layout/Panel';
import { AnswerLine } from '../../../shared/components/records/AnswerList';
import { DefectRows } from '../../../shared/components/records/DefectRows';
import { Txt } from '../../../shared/components/typography/Txt';
import type { ScreenProps } from '../../../shared/routes';
import { useSheetReviewViewModel } from '../viewmodels/useSheetReviewViewModel';

export function SheetReviewScreen({
  route,
  navigation,
}: ScreenProps<'SheetReview'>): ReactElement {
  const {
    draft,
    skipped,
    outside,
    defects,
    unraised,
    busy,
    problem,
    complete,
  } = useSheetReviewViewModel(route.params.draftKey);
  if (!draft) return <OpeningPage title="Review" />;
  const { value: smu } = readSmu(draft.smu);
  const total = draft.answers.length;

  return (
    <Page
      title="Review"
      subtitle={draft.taskTitle}
      problem={problem}
      footer={
        <BigButton
          label="Confirm and complete"
          icon="check"
          busy={busy}
          onPress={complete}
        />
      }
    >
      {unraised.map(([draftKey, { description }]) => (
        <Callout
          key={draftKey}
          tone="warn"
          title="A defect was begun but not saved"
          message={description}
        >
          <BigButton
            look="plain"
            label="Finish the defect"
            onPress={() => navigation.navigate('RaiseDefect', { draftKey })}
          />
        </Callout>
      ))}
      <Panel title="This sheet">
        <Facts
          facts={{
            Done: total > 0 && `${total - skipped.length} of ${total}`,
            'Out of range': total > 0 && String(outside.length),
            Defects: String(defects.length),
            Photos: String(draft.photos.length),
            SMU: smu !== undefined && saySmu(smu),
            Notes: draft.notes.trim(),
          }}
        />
        <SmuDoubt assetId={draft.assetId} typed={draft.smu} />
        <Txt ink="soft">
          Once the office has the sheet, it cannot be changed.
        </Txt>
      </Panel>
      {Object.entries({ 'Out of range': outside, Skipped: skipped }).map(
        ([title, answers]) =>
          answers.length > 0 && (
            <Panel key={title} title={title}>
              {answers.map(answer => (
                <AnswerLine key={answer.itemId} answer={answer} />
              ))}
            </Panel>
          ),
      )}
      {defects.length > 0 && (
        <Panel title="Defects raised">
          <DefectRows assetId={draft.assetId} defects={defects} />
        </Panel>
      )}
    </Page>
  );
}
