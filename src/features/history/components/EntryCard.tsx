import { memo, type ReactElement } from 'react';

import { selectAsset } from '../../../data/selectors/assets';
import type { Entry, HistoryKind } from '../../../domain/history/entry';
import {
  sayAll,
  sayMoment,
  saySmu,
  SEVERITY_WORDS,
} from '../../../domain/wording';
import { Pill, type PillProps } from '../../../shared/components/feedback/Pill';
import { StripCard } from '../../../shared/components/layout/Panel';
import { Line } from '../../../shared/components/layout/Stacks';
import {
  DEFECT_STATUS_LOOKS,
  SEVERITY_LOOKS,
  SYNC_LOOKS,
} from '../../../shared/components/records/statuses';
import { Txt } from '../../../shared/components/typography/Txt';
import { useStored } from '../../../shared/hooks/useRuntime';
import { useRoutes } from '../../../shared/routes';

const READING: PillProps = {
  label: 'SMU reading',
  tone: 'neutral',
  icon: 'counter',
};

export const KIND_LOOKS: Record<HistoryKind, PillProps> = {
  job: { label: 'Job', tone: 'good', icon: 'wrench' },
  sheet: { label: 'Service sheet', tone: 'accent', icon: 'clipboard-text' },
  defect: { label: 'Defect', tone: 'warn', icon: 'alert' },
  shift: READING,
  prestart: READING,
};

type Props = { assetId: string; entry: Entry };

export const EntryCard = memo(function EntryCard({
  assetId,
  entry,
}: Props): ReactElement {
  const routes = useRoutes();
  const { kind, id, severity, status, smu } = entry;
  const component = useStored(
    state =>
      selectAsset(state, assetId)?.components.find(
        each => each.id === entry.componentId,
      )?.name,
  );
  const look = severity
    ? {
        ...SEVERITY_LOOKS[severity],
        label: `${SEVERITY_WORDS[severity]} defect`,
      }
    : KIND_LOOKS[kind];
  const detail = sayAll(component, entry.detail);

  return (
    <StripCard
      tone={look.tone}
      onPress={() => routes.push('Record', { assetId, kind, id })}
    >
      <Line wrap>
        <Pill {...look} />
        {kind === 'defect' && status && (
          <Pill {...DEFECT_STATUS_LOOKS[status]} />
        )}
        {entry.unsent && <Pill {...SYNC_LOOKS.pending} />}
      </Line>
      <Txt as="strong" numberOfLines={3}>
        {entry.title}
      </Txt>
      {detail !== '' && (
        <Txt as="small" ink={entry.flagged ? 'warn' : 'text'} numberOfLines={2}>
          {detail}
        </Txt>
      )}
      <Txt as="small" ink="soft">
        {sayAll(
          sayMoment(entry.at),
          entry.by,
          kind === 'sheet' && smu !== undefined && saySmu(smu),
        )}
      </Txt>
    </StripCard>
  );
});
