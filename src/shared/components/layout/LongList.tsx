import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import {
  useCallback,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../../theme';
import { FormScroller } from './FormScroller';
import { Pile } from './Stacks';

type Props<Row> = Pick<
  FlashListProps<Row>,
  'data' | 'keyExtractor' | 'getItemType' | 'onEndReached' | 'onLoad'
> & {
  ref?: Ref<FlashListRef<Row>>;
  renderRow(row: Row): ReactNode;
  top?: ReactNode;
  bottom?: ReactNode;
};

/** New rows at the top are there to be seen. */
const FROM_THE_TOP = { disabled: true };

/** Draws only the rows in view, so that its length costs nothing. */
export function LongList<Row>({
  renderRow,
  top,
  bottom,
  ...list
}: Props<Row>): ReactElement {
  const renderItem = useCallback(
    ({ item }: { item: Row }) => (
      <View style={styles.row}>{renderRow(item)}</View>
    ),
    [renderRow],
  );
  return (
    <FlashList
      {...list}
      renderItem={renderItem}
      drawDistance={120}
      renderScrollComponent={FormScroller}
      maintainVisibleContentPosition={FROM_THE_TOP}
      ListHeaderComponent={top ? <Pile style={styles.row}>{top}</Pile> : null}
      ListFooterComponent={
        <Pile style={[styles.row, styles.end]}>{bottom}</Pile>
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingTop: space.md },
  end: { paddingBottom: space.lg },
});
