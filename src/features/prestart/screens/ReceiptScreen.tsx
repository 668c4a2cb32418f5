import type { ReactElement } from 'react';

import { sayTally } from '../../../domain/prestart/records';
import { sayMoment, sayPlace, saySmu } from '../../../domain/wording';
import { OpeningPage } from '../../../shared/components/forms/OpeningPage';
import { Facts } from '../../../shared/components/layout/Facts';
import { Page } from '../../../shared/components/layout/Page';
import { Panel } from '../../../shared/components/layout/Panel';
import { Line } from '../../../shared/components/layout/Stacks';
import { AnswerList } from '../../../shared/components/records/AnswerList';
import { LockBanner } from '../../../shared/components/records/LockBanner';
import { SyncPill } from '../../../shared/components/records/SyncPill';
import { Txt } from '../../../shared/components/typography/Txt';
import type { ScreenProps } from '../../../shared/routes';
import { useReceiptViewModel } from '../viewmodels/useReceiptViewModel';

export function ReceiptScreen({ route }: ScreenProps<'Receipt'>): ReactElement {
  const { prestart, asset, parts } = useReceiptViewModel(
    route.params.prestartId,
  );
  if (!prestart) {
    return (
      <OpeningPage
        title="Prestart receipt"
        problem="This prestart was done on another phone. The office has it."
      />
    );
  }
  return (
    <Page
      list
      title="Prestart receipt"
      subtitle={asset?.name}
      badge={asset?.fleetNo}
    >
      <AnswerList answers={prestart.answers}>
        <LockBanner assetId={prestart.assetId} />
        <Panel>
          <Txt as="title">{sayTally(prestart.answers)}</Txt>
          <Facts
            facts={{
              'Checked by': prestart.authorName,
              When: sayMoment(prestart.submittedAt),
              'Start SMU': saySmu(prestart.startSmu),
              Checklist: `Version ${prestart.templateVersion}`,
              Location: sayPlace(prestart) ?? 'Not recorded',
              'Reason for low SMU': prestart.lowSmuReason,
            }}
          />
        </Panel>
        <Panel title="Where it is">
          {parts.map(({ id, name }) => (
            <Line key={id} wrap spread role="group" aria-label={name}>
              <Txt numberOfLines={2}>{name}</Txt>
              <SyncPill recordId={id} />
            </Line>
          ))}
        </Panel>
      </AnswerList>
    </Page>
  );
}
