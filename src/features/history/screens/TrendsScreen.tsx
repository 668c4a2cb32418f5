import { useCallback, type ReactElement } from 'react';

import { outOfRange } from '../../../domain/checklist';
import type { Trend } from '../../../domain/history/trends';
import { roundTo } from '../../../domain/input/numbers';
import { sayAll, sayChange, sayDate, sayNumber } from '../../../domain/wording';
import { BigButton } from '../../../shared/components/buttons/BigButton';
import { NavRow } from '../../../shared/components/buttons/NavRow';
import { Blank } from '../../../shared/components/feedback/Blank';
import { LongList } from '../../../shared/components/layout/LongList';
import { Page } from '../../../shared/components/layout/Page';
import { Panel } from '../../../shared/components/layout/Panel';
import { Overline } from '../../../shared/components/typography/Overline';
import { Txt } from '../../../shared/components/typography/Txt';
import type { ScreenProps } from '../../../shared/routes';
import { TrendChart } from '../components/TrendChart';
import { usePaging } from '../viewmodels/useHistoryFetching';
import { CHARTED, useTrendsViewModel } from '../viewmodels/useTrendsViewModel';

export function TrendsScreen({
  route,
  navigation,
}: ScreenProps<'Trends'>): ReactElement {
  const { assetId } = route.params;
  const { fleetNo, settled, smu, measurements, partial } =
    useTrendsViewModel(assetId);
  const { online, paging, problem, loadAll } = usePaging(assetId, CHARTED);

  const renderRow = useCallback(
    (trend: Trend) => {
      const [before, latest = 0] = [
        trend.points.at(-2)?.value,
        trend.points.at(-1)?.value,
      ];
      const outside = outOfRange(latest, trend);
      return (
        <NavRow
          icon={outside ? 'alert' : 'chart-line'}
          tone={outside ? 'bad' : 'accent'}
          title={trend.text}
          detail={sayAll(
            sayNumber(latest, trend.unit),
            before !== undefined && sayChange(roundTo(latest - before, 3)),
            outside,
            trend.section,
          )}
          onPress={() =>
            navigation.navigate('Trend', { assetId, trendKey: trend.key })
          }
        />
      );
    },
    [navigation, assetId],
  );

  return (
    <Page list title="Trends" badge={fleetNo} problem={problem}>
      {settled && (
        <LongList
          data={measurements}
          renderRow={renderRow}
          top={
            <>
              <Panel title="SMU over time">
                {smu.points.length ? (
                  <TrendChart trend={smu} />
                ) : (
                  <Txt ink="soft">No readings yet.</Txt>
                )}
                {smu.points
                  .filter(point => point.breaks)
                  .map(({ entry }) => (
                    <Txt key={entry.id} as="small">
                      {sayAll(
                        `Break on ${sayDate(entry.at)}`,
                        entry.kind !== 'sheet' && entry.detail,
                      )}
                    </Txt>
                  ))}
                {partial && online && (
                  <BigButton
                    look="plain"
                    label="Load all older readings"
                    busy={paging}
                    onPress={loadAll}
                  />
                )}
                {partial && !online && (
                  <Txt as="small" ink="soft">
                    Older readings are available when online.
                  </Txt>
                )}
              </Panel>
              <Overline
                title="Measurements"
                aside={String(measurements.length)}
              />
            </>
          }
          bottom={
            !measurements.length && (
              <Blank
                icon="chart-line"
                title="No measurements yet"
                message="Each reading on a service sheet gets a trend here."
              />
            )
          }
        />
      )}
    </Page>
  );
}
