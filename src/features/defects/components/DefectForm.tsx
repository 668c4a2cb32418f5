import type { ReactElement } from 'react';

import { LIMITS } from '../../../domain/limits';
import { SEVERITIES, type Severity } from '../../../domain/records/defect';
import { SEVERITY_WORDS } from '../../../domain/wording';
import { BigButton } from '../../../shared/components/buttons/BigButton';
import { Prompt } from '../../../shared/components/feedback/Prompt';
import { Chooser } from '../../../shared/components/forms/Chooser';
import { DiscardDraft } from '../../../shared/components/forms/DiscardDraft';
import { OpeningPage } from '../../../shared/components/forms/OpeningPage';
import { TextBox } from '../../../shared/components/forms/TextBox';
import { Page } from '../../../shared/components/layout/Page';
import { Panel } from '../../../shared/components/layout/Panel';
import { PhotoField } from '../../../shared/components/photos/PhotoField';
import { useDefectViewModel } from '../viewmodels/useDefectViewModel';
import { LocationField } from './LocationField';

const MEANINGS: Record<Severity, string> = {
  low: 'can wait for a service',
  medium: 'fix soon',
  high: 'fix today',
  critical: 'do not operate',
};

const SEVERITY_OPTIONS = SEVERITIES.map(value => ({
  value,
  label: `${SEVERITY_WORDS[value]}: ${MEANINGS[value]}`,
}));

export function DefectForm({ draftKey }: { draftKey: string }): ReactElement {
  const { handle, draft, asset, problems, ...model } =
    useDefectViewModel(draftKey);
  if (!draft) return <OpeningPage title="Raise defect" />;

  return (
    <Page
      title={draft.revising ? 'Edit defect' : 'Raise defect'}
      subtitle={asset?.name}
      badge={asset?.fleetNo}
      problem={model.problem}
      showTopWhen={Boolean(problems.description || problems.severity)}
      footer={
        <BigButton
          label="Save defect"
          icon="check"
          busy={model.busy}
          onPress={model.submit}
        />
      }
    >
      <Panel title="The fault">
        <TextBox
          multiline
          counter
          label="Description"
          placeholder="What is wrong, and where on the machine?"
          max={LIMITS.description}
          value={draft.description}
          onChange={description => handle.change({ description })}
          problem={problems.description}
        />
        <Chooser
          label="Severity"
          none="Choose…"
          options={SEVERITY_OPTIONS}
          value={draft.severity}
          onChange={severity => handle.change({ severity })}
          problem={problems.severity}
        />
        <Chooser
          label="Component"
          none="Not sure"
          options={
            asset?.components.map(({ id, name, code }) => ({
              value: id,
              label: `${name} (${code})`,
            })) ?? []
          }
          value={draft.componentId}
          onChange={componentId => handle.change({ componentId })}
        />
      </Panel>
      <Panel title="Photos and location">
        <PhotoField holder={handle} photos={draft.photos} />
        <LocationField place={draft} onChange={handle.change} />
      </Panel>
      <DiscardDraft onDiscard={handle.discard} />
      {model.confirming && (
        <Prompt
          title="Stand this machine down?"
          message="A critical defect marks it “Do not operate” until the office closes the defect. It cannot be edited or deleted."
          confirm={{
            look: 'danger',
            label: 'Save and stand it down',
            onPress: model.confirm,
          }}
          cancelLabel="Go back"
          onCancel={model.cancel}
        />
      )}
    </Page>
  );
}
