import type { ReactElement } from 'react';

import { selectAsset } from '../../../data/selectors/assets';
import { smuDifference } from '../../../domain/assets/smu';
import type { HistoryRecord } from '../../../domain/history/entry';
import { sayTally } from '../../../domain/prestart/records';
import type { Defect } from '../../../domain/records/defect';
import type { Prestart } from '../../../domain/records/prestart';
import type { ServiceSheet } from '../../../domain/records/serviceSheet';
import type { Shift } from '../../../domain/records/shift';
import { sayMoment, sayPlace, saySmu } from '../../../domain/wording';
import { LinkButton } from '../../../shared/components/buttons/LinkButton';
import { Pill } from '../../../shared/components/feedback/Pill';
import { Facts } from '../../../shared/components/layout/Facts';
import { Panel } from '../../../shared/components/layout/Panel';
import { Line } from '../../../shared/components/layout/Stacks';
import { Thumbnails } from '../../../shared/components/photos/Thumbnails';
import { AnswerList } from '../../../shared/components/records/AnswerList';
import {
  DEFECT_STATUS_LOOKS,
  SEVERITY_LOOKS,
} from '../../../shared/components/records/statuses';
import { SyncPill } from '../../../shared/components/records/SyncPill';
import { Txt } from '../../../shared/components/typography/Txt';
import { useAssetHistory } from '../../../shared/hooks/useAssetHistory';
import { useStored } from '../../../shared/hooks/useRuntime';
import { useRoutes } from '../../../shared/routes';
import { useRecord } from '../viewmodels/useRecord';
import { EntryCard } from './EntryCard';
import { JobRecord } from './JobRecord';

const ifKnown = (
  value: number | undefined,
  say: (value: number) => string,
): string | undefined => (value === undefined ? undefined : say(value));

function SheetRecord({
  assetId,
  sheet,
}: {
  assetId: string;
  sheet: ServiceSheet;
}): ReactElement {
  const defects = useAssetHistory(assetId).entries.filter(
    entry => entry.sheetId === sheet.id,
  );
  return (
    <AnswerList answers={sheet.answers}>
      <Panel>
        <Txt as="title">{sheet.taskTitle ?? 'Service sheet'}</Txt>
        <Line>
          <SyncPill recordId={sheet.id} />
        </Line>
        <Facts
          facts={{
            'Completed by': sheet.authorName,
            When: ifKnown(sheet.completedAt, sayMoment),
            SMU: ifKnown(sheet.smu, saySmu),
            Sheet: ifKnown(
              sheet.templateVersion,
              version => `Version ${version}`,
            ),
            Notes: sheet.notes,
          }}
        />
        <Thumbnails photoIds={sheet.photoIds} />
      </Panel>
      {defects.map(entry => (
        <EntryCard key={entry.id} assetId={assetId} entry={entry} />
      ))}
    </AnswerList>
  );
}

function DefectRecord({ defect }: { defect: Defect }): ReactElement {
  const routes = useRoutes();
  const { assetId } = defect;
  const component = useStored(state =>
    selectAsset(state, assetId)?.components.find(
      each => each.id === defect.componentId,
    ),
  );
  const sources = [
    { label: 'First report', kind: 'defect', id: defect.repeatOf },
    {
      label: 'Prestart that raised it',
      kind: 'prestart',
      id: defect.prestartId,
    },
  ] as const;
  return (
    <Panel>
      <Txt as="heading">{defect.description}</Txt>
      <Line wrap>
        <Pill {...SEVERITY_LOOKS[defect.severity]} />
        <Pill {...DEFECT_STATUS_LOOKS[defect.status]} />
        <SyncPill recordId={defect.id} />
      </Line>
      <Facts
        facts={{
          Component: component && `${component.name} (${component.code})`,
          'Raised by': defect.authorName,
          When: sayMoment(defect.createdAt),
          Location: sayPlace(defect),
        }}
      />
      <Thumbnails photoIds={defect.photoIds} />
      {sources.map(
        ({ label, kind, id }) =>
          !!id && (
            <LinkButton
              key={kind}
              icon="link-variant"
              label={label}
              onPress={() => routes.push('Record', { assetId, kind, id })}
            />
          ),
      )}
    </Panel>
  );
}

function PrestartPanel({ prestart }: { prestart: Prestart }): ReactElement {
  return (
    <Panel title="Prestart">
      <Txt as="heading">{sayTally(prestart.answers)}</Txt>
      <Facts
        facts={{
          'Checked by': prestart.authorName,
          When: sayMoment(prestart.submittedAt),
          SMU: saySmu(prestart.startSmu),
          'Reason for low SMU': prestart.lowSmuReason,
        }}
      />
    </Panel>
  );
}

function ShiftRecord({ shift }: { shift: Shift }): ReactElement {
  const { settled, found } = useRecord(
    shift.assetId,
    'prestart',
    shift.prestartId,
  );
  const prestart = found?.kind === 'prestart' ? found.record : undefined;
  return (
    <AnswerList answers={prestart?.answers}>
      <Panel title="Shift">
        <Facts
          facts={{
            'Start SMU': saySmu(shift.startSmu),
            'Finish SMU':
              ifKnown(shift.finishSmu, saySmu) ?? 'Shift still open',
            'Hours run': ifKnown(shift.finishSmu, finish =>
              saySmu(smuDifference(shift.startSmu, finish)),
            ),
            Operator: shift.authorName,
            Started: sayMoment(shift.startAt),
            Ended: ifKnown(shift.endAt, sayMoment),
            'Reason for low SMU': !prestart && shift.lowSmuReason,
            'Start first entered as': ifKnown(shift.originalStartSmu, saySmu),
            'Reason for correction': shift.correctionReason,
          }}
        />
      </Panel>
      {prestart && <PrestartPanel prestart={prestart} />}
      {settled && !prestart && (
        <Txt ink="soft">Its prestart is not on this phone.</Txt>
      )}
    </AnswerList>
  );
}

export function RecordBody({
  assetId,
  kind,
  record,
}: HistoryRecord & { assetId: string }): ReactElement {
  if (kind === 'sheet') return <SheetRecord assetId={assetId} sheet={record} />;
  if (kind === 'shift') return <ShiftRecord shift={record} />;
  return (
    <AnswerList answers={kind === 'prestart' ? record.answers : undefined}>
      {kind === 'prestart' && <PrestartPanel prestart={record} />}
      {kind === 'defect' && <DefectRecord defect={record} />}
      {kind === 'job' && <JobRecord job={record} />}
    </AnswerList>
  );
}
