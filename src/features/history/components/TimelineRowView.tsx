import type { ReactElement } from 'react';
import { View } from 'react-native';

import { sayCount, sayDate, sayMonth, saySmu } from '../../../domain/wording';
import { Tap } from '../../../shared/components/buttons/Tap';
import { Callout } from '../../../shared/components/feedback/Callout';
import { Line, Pile } from '../../../shared/components/layout/Stacks';
import { Glyph } from '../../../shared/components/typography/Glyph';
import { Overline } from '../../../shared/components/typography/Overline';
import { Txt } from '../../../shared/components/typography/Txt';
import { corner, space, themedStyles } from '../../../shared/theme';
import type { HistoryRow } from '../viewmodels/useHistoryViewModel';
import { EntryCard } from './EntryCard';

type Props = {
  assetId: string;
  row: HistoryRow;
  onToggleRun(key: string): void;
};

export function TimelineRowView({
  assetId,
  row,
  onToggleRun,
}: Props): ReactElement {
  const styles = useStyles();
  switch (row.type) {
    case 'entry':
      return <EntryCard assetId={assetId} entry={row.entry} />;
    case 'month':
      return (
        <View style={styles.month}>
          <Overline title={sayMonth(row.at)} />
        </View>
      );
    case 'gap':
      return (
        <Callout
          tone="neutral"
          icon="cloud-off-outline"
          title={`Stored history is complete back to ${sayDate(row.at)}`}
          message="Below are the older records that this phone has. The rest is available when online."
        />
      );
    case 'run': {
      const [newest, oldest] = [row.entries[0], row.entries.at(-1)];
      const dates = [
        ...new Set([oldest, newest].map(entry => sayDate(entry?.at ?? 0))),
      ];
      return (
        <Tap
          aria-expanded={row.open}
          onPress={() => onToggleRun(row.key)}
          style={styles.run}
        >
          <Line gap="md">
            <Glyph name="counter" ink="soft" />
            <Pile fill gap="xs">
              <Txt as="tag">{`${sayCount(row.entries.length, 'reading')}, up to ${saySmu(newest?.smu ?? 0)}`}</Txt>
              <Txt as="small" ink="soft">
                {dates.join(' to ')}
              </Txt>
            </Pile>
            <Glyph name={row.open ? 'chevron-up' : 'chevron-down'} ink="soft" />
          </Line>
        </Tap>
      );
    }
  }
}

const useStyles = themedStyles(palette => ({
  month: { paddingTop: space.sm },
  run: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: corner.md,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.inset,
  },
}));
