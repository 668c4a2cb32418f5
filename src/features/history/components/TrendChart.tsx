import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line as Rule, Path, Rect } from 'react-native-svg';

import { outOfRange } from '../../../domain/checklist';
import type { Trend } from '../../../domain/history/trends';
import { sayCount, sayDate, sayNumber } from '../../../domain/wording';
import { Line, Pile } from '../../../shared/components/layout/Stacks';
import { Txt } from '../../../shared/components/typography/Txt';
import { corner, usePalette } from '../../../shared/theme';

const HEIGHT = 180;
const MARGIN = 10;
const MOST_DOTS = 40;

/** Maps a value between two ends onto a length, inside the margins. */
const scale =
  (low: number, high: number, length: number) =>
  (value: number): number =>
    MARGIN +
    (length - 2 * MARGIN) * (high > low ? (value - low) / (high - low) : 0.5);

export function TrendChart({ trend }: { trend: Trend }): ReactElement {
  const { tones, inset, surface } = usePalette();
  const [width, setWidth] = useState(0);
  const { points, min, max, unit } = trend;
  const limits = [min, max].filter(limit => limit !== undefined);
  const values = [...points.map(point => point.value), ...limits].sort(
    (a, b) => a - b,
  );
  const [low = 0, high = 0] = [values[0], values.at(-1)];
  const [from = 0, to = 0] = [points[0]?.entry.at, points.at(-1)?.entry.at];
  const x = scale(from, to, width);
  const y = (value: number): number => HEIGHT - scale(low, high, HEIGHT)(value);
  const bandTop = max === undefined ? 0 : y(max);
  const bandBottom = min === undefined ? HEIGHT : y(min);
  const path = points
    .map(
      (point, at) =>
        `${at === 0 || point.breaks ? 'M' : 'L'}${x(point.entry.at).toFixed(1)} ${y(point.value).toFixed(1)}`,
    )
    .join('');
  const dots = points.filter(
    (point, at) =>
      points.length <= MOST_DOTS ||
      point.breaks ||
      (points[at + 1]?.breaks ?? at === points.length - 1) ||
      outOfRange(point.value, trend),
  );

  return (
    <Pile
      gap="xs"
      accessible
      role="img"
      aria-label={`Chart of ${trend.text}: ${sayCount(points.length, 'reading')}, from ${sayDate(from)} to ${sayDate(to)}`}
    >
      <Line>
        <View style={styles.axis}>
          {[high, low].map((value, at) => (
            <Txt key={at} as="small" ink="soft" maxFontSizeMultiplier={1.2}>
              {sayNumber(value, unit)}
            </Txt>
          ))}
        </View>
        <View
          style={[styles.plot, { backgroundColor: inset }]}
          onLayout={event => setWidth(event.nativeEvent.layout.width)}
        >
          <Svg width={width} height={HEIGHT}>
            {limits.length > 0 && (
              <Rect
                y={bandTop}
                width={width}
                height={Math.max(0, bandBottom - bandTop)}
                fill={tones.good.ground}
              />
            )}
            {limits.map((limit, at) => (
              <Rule
                key={at}
                x2={width}
                y1={y(limit)}
                y2={y(limit)}
                stroke={tones.bad.strip}
                strokeWidth={1.5}
                strokeDasharray="6 4"
              />
            ))}
            <Path
              d={path}
              fill="none"
              stroke={tones.accent.text}
              strokeWidth={2.5}
              strokeLinejoin="round"
            />
            {dots.map(({ entry, value }) => (
              <Circle
                key={entry.id}
                cx={x(entry.at)}
                cy={y(value)}
                r={5}
                stroke={surface}
                strokeWidth={1.5}
                fill={
                  outOfRange(value, trend) ? tones.bad.text : tones.accent.text
                }
              />
            ))}
          </Svg>
        </View>
      </Line>
      <Txt as="small" ink="soft" style={styles.dates}>
        {from === to ? sayDate(from) : `${sayDate(from)} to ${sayDate(to)}`}
      </Txt>
    </Pile>
  );
}

const styles = StyleSheet.create({
  axis: {
    height: HEIGHT,
    maxWidth: '35%',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  plot: {
    flex: 1,
    height: HEIGHT,
    borderRadius: corner.sm,
    overflow: 'hidden',
  },
  dates: { textAlign: 'right' },
});
