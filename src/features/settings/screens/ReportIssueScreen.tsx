import type { ReactElement } from 'react';

import { LIMITS } from '../../../domain/limits';
import { BigButton } from '../../../shared/components/buttons/BigButton';
import { OpeningPage } from '../../../shared/components/forms/OpeningPage';
import { TextBox } from '../../../shared/components/forms/TextBox';
import { Page } from '../../../shared/components/layout/Page';
import { Panel } from '../../../shared/components/layout/Panel';
import { Thumbnails } from '../../../shared/components/photos/Thumbnails';
import { Txt } from '../../../shared/components/typography/Txt';
import { useReportIssueViewModel } from '../viewmodels/useReportIssueViewModel';

export function ReportIssueScreen(): ReactElement {
  const {
    text,
    photoIds,
    diagnostics,
    busy,
    problem,
    findScreen,
    removePhoto,
    submit,
  } = useReportIssueViewModel();
  if (!text) return <OpeningPage title="Report issue" problem={problem} />;
  return (
    <Page
      title="Report issue"
      subtitle="With the app, not a machine"
      problem={problem}
      showTopWhen={Boolean(text.problem)}
      footer={
        <BigButton
          label="Send report"
          icon="send"
          busy={busy}
          onPress={submit}
        />
      }
    >
      <Panel title="The issue">
        <TextBox
          multiline
          label="What went wrong?"
          max={LIMITS.longText}
          {...text}
        />
        <Thumbnails photoIds={photoIds} onRemove={removePhoto} />
        {!photoIds.length && (
          <BigButton
            look="plain"
            icon="cellphone-screenshot"
            label="Add a screenshot"
            onPress={findScreen}
          />
        )}
      </Panel>
      <Panel title="Sent with it">
        <Txt as="small">{diagnostics}</Txt>
      </Panel>
    </Page>
  );
}
