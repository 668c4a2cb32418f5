import { useCallback, useMemo, type ReactElement } from 'react';

import { outOfRange, sayRange } from '../../../domain/checklist';
import type { TrendPoint } from '../../../domain/history/trends';
import { sayAll, sayDate, sayNumber, saySmu } from '../../../domain/wording';
import { NavRow } from '../../../shared/components/buttons/NavRow';
import { Facts } from '../../../shared/components/layout/Facts';
import { LongList } from '../../../shared/components/layout/LongList';
import { Page } from '../../../shared/components/layout/Page';
import { Panel } from '../../../shared/components/layout/Panel';
import { Overline } from '../../../shared/components/typography/Overline';
import { Txt } from '../../../shared/components/typography/Txt';
import type { ScreenProps } from '../../../shared/routes';
import { TrendChart } from '../components/TrendChart';
import { useTrendsViewModel } from '../viewmodels/useTrendsViewModel';

export function TrendScreen({
  route,
  navigation,
}: ScreenProps<'Trend'>): ReactElement {
  const { assetId, trendKey } = route.params;
  const { fleetNo, measurements } = useTrendsViewModel(assetId);
  const trend = measurements.find(each => each.key === trendKey);
  const newestFirst = useMemo(
    () => [...(trend?.points ?? [])].reverse(),
    [trend],
  );

  const renderRow = useCallback(
    ({ entry, value }: TrendPoint) => {
      const outside = trend && outOfRange(value, trend);
      return (
        <NavRow
          icon={outside ? 'alert' : 'ruler'}
          tone={outside ? 'bad' : 'accent'}
          title={sayAll(sayNumber(value, trend?.unit), outside)}
          detail={sayAll(
            sayDate(entry.at),
            entry.smu !== undefined && `SMU ${saySmu(entry.smu)}`,
            entry.by,
          )}
          onPress={() =>
            navigation.push('Record', { assetId, kind: 'sheet', id: entry.id })
          }
        />
      );
    },
    [navigation, assetId, trend],
  );

  return (
    <Page list title="Trend" subtitle={trend?.section} badge={fleetNo}>
      {trend && (
        <LongList
          data={newestFirst}
          renderRow={renderRow}
          top={
            <>
              <Panel>
                <Txt as="heading">{trend.text}</Txt>
                <TrendChart trend={trend} />
                <Facts
                  facts={{
                    Latest: sayNumber(newestFirst[0]?.value ?? 0, trend.unit),
                    Limits: sayRange(trend),
                  }}
                />
              </Panel>
              <Overline title="Readings" aside={String(newestFirst.length)} />
            </>
          }
        />
      )}
    </Page>
  );
}
