import { useCallback, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Section } from '../../../domain/checklist';
import { useLastKnown } from '../../hooks/useLastKnown';
import { useStored } from '../../hooks/useRuntime';
import { space } from '../../theme';
import { LongList } from '../layout/LongList';
import { Overline } from '../typography/Overline';
import type { Checklist, ChecklistRow } from './useChecklist';

function SectionHeading({
  checklist,
  section,
}: {
  checklist: Checklist;
  section: Section;
}): ReactElement {
  const done = useLastKnown(
    useStored(state => checklist.countDone(state, section)),
  );
  return (
    <View style={styles.heading}>
      <Overline
        title={section.title}
        aside={`${done ?? 0}/${section.indexes.length}`}
      />
    </View>
  );
}

type Props = {
  checklist: Checklist;
  renderItem(index: number): ReactNode;
  top?: ReactNode;
  bottom: ReactNode;
  onLoad?(): void;
};

const keyOf = (row: ChecklistRow): string =>
  'index' in row ? `item ${row.index}` : `section ${row.section.title}`;
const typeOf = (row: ChecklistRow): string =>
  'index' in row ? 'item' : 'section';

/** Its rows watch their own answers, so the list itself never redraws for one. */
export function ChecklistBody({
  checklist,
  renderItem,
  ...list
}: Props): ReactElement {
  const renderRow = useCallback(
    (row: ChecklistRow) =>
      'index' in row ? (
        renderItem(row.index)
      ) : (
        <SectionHeading checklist={checklist} section={row.section} />
      ),
    [checklist, renderItem],
  );
  return (
    <LongList
      {...list}
      ref={checklist.list}
      data={checklist.rows}
      keyExtractor={keyOf}
      getItemType={typeOf}
      renderRow={renderRow}
    />
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: space.sm } });
