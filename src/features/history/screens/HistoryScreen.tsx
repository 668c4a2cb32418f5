import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';

import { rowOf } from '../../../data/store/rows';
import { tables } from '../../../data/tables';
import { sayAge, sayAll } from '../../../domain/wording';
import { SquareButton } from '../../../shared/components/buttons/SquareButton';
import { SearchBox } from '../../../shared/components/forms/SearchBox';
import { LongList } from '../../../shared/components/layout/LongList';
import { Page } from '../../../shared/components/layout/Page';
import { Line, Pile } from '../../../shared/components/layout/Stacks';
import { LockBanner } from '../../../shared/components/records/LockBanner';
import { useNow } from '../../../shared/hooks/useNow';
import { useStored } from '../../../shared/hooks/useRuntime';
import type { ScreenProps } from '../../../shared/routes';
import { HistoryEnd } from '../components/HistoryEnd';
import { HistoryFilters } from '../components/HistoryFilters';
import { HistorySummary } from '../components/HistorySummary';
import { TimelineRowView } from '../components/TimelineRowView';
import {
  useHistoryViewModel,
  type HistoryRow,
} from '../viewmodels/useHistoryViewModel';

const keyOf = (row: HistoryRow): string => row.key;
const typeOf = (row: HistoryRow): string => row.type;

export function HistoryScreen({
  route,
  navigation,
}: ScreenProps<'History'>): ReactElement {
  const { assetId } = route.params;
  const model = useHistoryViewModel(assetId);
  const { asset, history, fetching, narrowing, narrow, toggleRun } = model;
  const now = useNow();
  const refreshedAt = useStored(
    state => rowOf(state, tables.histories, assetId)?.refreshedAt,
  );
  const list = useRef<FlashListRef<HistoryRow>>(null);
  const renderRow = useCallback(
    (row: HistoryRow) => (
      <TimelineRowView assetId={assetId} row={row} onToggleRun={toggleRun} />
    ),
    [assetId, toggleRun],
  );
  useEffect(
    () => list.current?.scrollToTop(),
    [narrowing.search, narrowing.componentId],
  );

  const freshness = fetching.refreshing
    ? 'Updating…'
    : refreshedAt !== undefined && `Updated ${sayAge(refreshedAt, now)}`;

  return (
    <Page
      list
      ground="header"
      title={`${asset?.fleetNo ?? 'Asset'} history`}
      subtitle={sayAll(!fetching.online && 'Offline', freshness) || asset?.name}
      action={
        fetching.online && (
          <SquareButton
            onFill
            label="Refresh"
            icon="refresh"
            onPress={fetching.refresh}
          />
        )
      }
      problem={history.stored ? fetching.problem : undefined}
      tools={
        <Line top>
          <Pile fill>
            <SearchBox
              label="Search history"
              value={narrowing.search}
              onChange={search => narrow({ search })}
              // Reads the rest of the store while the keyboard comes up.
              onFocus={() => narrow({})}
            />
          </Pile>
          <SquareButton
            large
            onFill
            label="Trends"
            icon="chart-line"
            onPress={() => navigation.navigate('Trends', { assetId })}
          />
        </Line>
      }
    >
      {history.settled && (
        <LongList
          ref={list}
          data={model.rows}
          keyExtractor={keyOf}
          getItemType={typeOf}
          renderRow={renderRow}
          onEndReached={model.showMore}
          top={
            <>
              <LockBanner assetId={assetId} />
              {history.stored && !model.sifting && (
                <HistorySummary
                  assetId={assetId}
                  asset={asset}
                  history={history}
                  narrow={narrow}
                />
              )}
              {history.stored && (
                <HistoryFilters
                  asset={asset}
                  narrowing={narrowing}
                  narrow={narrow}
                />
              )}
            </>
          }
          bottom={<HistoryEnd model={model} />}
        />
      )}
    </Page>
  );
}
