import { useState, type ReactElement } from 'react';

import { readMeasurement, roundTo } from '../../../domain/input/numbers';
import type { TemplateItem } from '../../../domain/records/template';
import {
  sayAll,
  sayChange,
  sayDate,
  sayNumber,
  saySmu,
} from '../../../domain/wording';
import { Tap } from '../../../shared/components/buttons/Tap';
import { RangeLine } from '../../../shared/components/checklist/RangeLine';
import { NumberBox } from '../../../shared/components/forms/NumberBox';
import { Line, Pile } from '../../../shared/components/layout/Stacks';
import { Glyph } from '../../../shared/components/typography/Glyph';
import { Txt } from '../../../shared/components/typography/Txt';
import { useRoutes } from '../../../shared/routes';
import { corner, space, themedStyles } from '../../../shared/theme';
import type { Previous } from '../viewmodels/useSheetViewModel';

type Props = {
  assetId: string;
  item: TemplateItem;
  reading: string;
  previous?: Previous;
  showProblem: boolean;
  onChange(reading: string): void;
};

export function Measurement({
  assetId,
  item,
  reading,
  previous,
  showProblem,
  onChange,
}: Props): ReactElement {
  const styles = useStyles();
  const routes = useRoutes();
  const [typing, setTyping] = useState(false);
  const { value, problem } = readMeasurement(reading, item.unit);

  return (
    <>
      <NumberBox
        signed
        hideLabel
        label={item.text}
        placeholder="Reading"
        unit={item.unit}
        value={reading}
        onChange={text => {
          setTyping(true);
          onChange(text);
        }}
        onBlur={() => setTyping(false)}
        problem={reading.trim() !== '' && (showProblem || !typing) && problem}
      />
      <RangeLine item={item} reading={reading} />
      {previous && (
        <Tap
          accessibilityHint="Shows the trend"
          onPress={() =>
            routes.navigate('Trend', { assetId, trendKey: previous.trendKey })
          }
          style={styles.previous}
        >
          <Line>
            <Pile fill gap="xs">
              <Txt as="tag">
                {sayAll(
                  `Last ${sayNumber(previous.value, item.unit)}`,
                  value !== undefined &&
                    sayChange(roundTo(value - previous.value, 3), item.unit),
                )}
              </Txt>
              <Txt as="small" ink="soft">
                {sayAll(
                  sayDate(previous.entry.at),
                  previous.entry.smu !== undefined &&
                    `SMU ${saySmu(previous.entry.smu)}`,
                )}
              </Txt>
            </Pile>
            <Glyph name="chart-line" ink="accent" />
          </Line>
        </Tap>
      )}
    </>
  );
}

const useStyles = themedStyles(palette => ({
  previous: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: corner.sm,
    backgroundColor: palette.inset,
  },
}));
