import { useMemo, type ReactElement } from 'react';

import { selectOpenDefectsOf } from '../../../data/selectors/assets';
import { inOrder } from '../../../domain/history/order';
import { lastServiceIn } from '../../../domain/history/summary';
import { sayAll, sayDate, saySmu } from '../../../domain/wording';
import { Chip, ChipRail } from '../../../shared/components/buttons/Chip';
import { NavRow } from '../../../shared/components/buttons/NavRow';
import { Facts } from '../../../shared/components/layout/Facts';
import { Panel } from '../../../shared/components/layout/Panel';
import { DefectRows } from '../../../shared/components/records/DefectRows';
import { Txt } from '../../../shared/components/typography/Txt';
import { useLastSmu } from '../../../shared/hooks/useLastSmu';
import { useStored } from '../../../shared/hooks/useRuntime';
import { useRoutes } from '../../../shared/routes';
import type { HistoryViewModel } from '../viewmodels/useHistoryViewModel';

type Props = Pick<HistoryViewModel, 'asset' | 'history' | 'narrow'> & {
  assetId: string;
};

export function HistorySummary({
  assetId,
  asset,
  history: { stored, entries },
  narrow,
}: Props): ReactElement {
  const routes = useRoutes();
  const smu = useLastSmu(assetId)?.smu;
  const open = useStored(state => selectOpenDefectsOf(state, assetId));
  const service = useMemo(
    () =>
      lastServiceIn(
        inOrder([...(stored?.head.landmarks ?? []), ...entries]),
        smu,
      ),
    [stored, entries, smu],
  );
  const repeats = (stored?.head.repeatFaults ?? [])
    .slice(0, 5)
    .flatMap(({ componentId, count }) => {
      const name = asset?.components.find(
        each => each.id === componentId,
      )?.name;
      return name ? { componentId, label: `${name} × ${count}` } : [];
    });

  return (
    <Panel>
      <Facts
        facts={{
          SMU: smu !== undefined && saySmu(smu),
          'Open defects': String(open.length),
        }}
      />
      <DefectRows assetId={assetId} defects={open} first={1} />
      {service && (
        <NavRow
          icon="wrench-clock"
          title={`Last service: ${service.entry.title}`}
          detail={sayAll(
            sayDate(service.entry.at),
            service.hoursSince !== undefined &&
              `${saySmu(service.hoursSince)} since`,
          )}
          onPress={() =>
            routes.push('Record', {
              assetId,
              kind: service.entry.kind,
              id: service.entry.id,
            })
          }
        />
      )}
      {repeats.length > 0 && (
        <>
          <Txt as="tag">Repeat defects in the last year</Txt>
          <ChipRail>
            {repeats.map(({ componentId, label }) => (
              <Chip
                key={componentId}
                icon="repeat"
                label={label}
                onPress={() => narrow({ componentId })}
              />
            ))}
          </ChipRail>
        </>
      )}
    </Panel>
  );
}
