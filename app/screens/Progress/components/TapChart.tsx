import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect, Text as SvgText } from 'react-native-svg';

import { fontFamilies, spacing, Text, Touchable, useColors } from '../../../design-system';
import { formatLocalDate } from '../../../domain/formatLocalDate';
import type { DayTotal } from '../../../domain/progress';
import { formatCount } from '../../../domain/text';

const PLOT_HEIGHT = 140;
const VALUE_LABEL_HEIGHT = 18;
const EMPTY_BAR_HEIGHT = 3;
const MIN_BAR_HEIGHT = 6;
/** The fraction of its column that a bar fills. */
const BAR_WIDTH_RATIO = 0.74;
const WEEK_DAY_COUNT = 7;

function describeDay({ date, tapCount }: DayTotal): string {
  return `${formatLocalDate(date, 'weekdayMonthDay')}: ${formatCount(tapCount, 'tap')}`;
}

/** A week labels each day. A month labels its first, middle and last day. */
function getAxisLabels(days: readonly DayTotal[]): string[] {
  const isWeek = days.length <= WEEK_DAY_COUNT;
  const labels = days
    .slice(0, -1)
    .filter((_, index) => isWeek || index % Math.floor(days.length / 2) === 0)
    .map(({ date }) => formatLocalDate(date, isWeek ? 'weekday' : 'monthDay'));
  return [...labels, 'Today'];
}

/** `days` ends with today. */
export function TapChart({ days }: { days: readonly DayTotal[] }): ReactElement {
  const colors = useColors();
  const [selectedIndex, setSelectedIndex] = useState(days.length - 1);
  const selectedDay = days[selectedIndex];
  const isWeek = days.length <= WEEK_DAY_COUNT;
  const maxTapCount = Math.max(...days.map(({ tapCount }) => tapCount));
  const toPercent = (columnOffset: number): string => `${(100 * columnOffset) / days.length}%`;

  function getBarHeight(tapCount: number): number {
    if (tapCount === 0) return EMPTY_BAR_HEIGHT;
    return Math.max(MIN_BAR_HEIGHT, (tapCount / maxTapCount) * (PLOT_HEIGHT - VALUE_LABEL_HEIGHT));
  }

  function getBarColor(tapCount: number, index: number): string {
    if (index === selectedIndex) return colors.chartBarSelected;
    return tapCount === 0 ? colors.controlBorder : colors.chartBar;
  }

  return (
    <View style={styles.chart}>
      {selectedDay && (
        <Text variant="label" color="textSecondary">
          {describeDay(selectedDay)}
        </Text>
      )}
      <View>
        <View aria-hidden>
          <Svg width="100%" height={PLOT_HEIGHT}>
            {days.map(({ date, tapCount }, index) => (
              <Rect
                key={date}
                x={toPercent(index + (1 - BAR_WIDTH_RATIO) / 2)}
                y={PLOT_HEIGHT - getBarHeight(tapCount)}
                width={toPercent(BAR_WIDTH_RATIO)}
                height={getBarHeight(tapCount)}
                rx={Math.min(isWeek ? 8 : 3, getBarHeight(tapCount) / 2)}
                fill={getBarColor(tapCount, index)}
              />
            ))}
            {isWeek &&
              days.map(({ date, tapCount }, index) => (
                <SvgText
                  key={date}
                  x={toPercent(index + 0.5)}
                  y={PLOT_HEIGHT - getBarHeight(tapCount) - 6}
                  textAnchor="middle"
                  fontFamily={fontFamilies.semibold}
                  fontSize={12}
                  fill={colors.textSecondary}
                >
                  {String(tapCount)}
                </SvgText>
              ))}
          </Svg>
        </View>
        <View role="radiogroup" aria-label="Days" style={styles.columns}>
          {days.map((day, index) => (
            <Touchable
              key={day.date}
              role="radio"
              label={describeDay(day)}
              isChecked={index === selectedIndex}
              onPress={() => setSelectedIndex(index)}
              style={styles.column}
            />
          ))}
        </View>
      </View>
      <View style={styles.axis} aria-hidden>
        {getAxisLabels(days).map((label) => (
          <Text
            key={label}
            variant="caption"
            color="textSecondary"
            isCentered
            allowFontScaling={false}
            style={isWeek && styles.column}
          >
            {label}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.xs },
  columns: { position: 'absolute', inset: 0, flexDirection: 'row' },
  column: { flex: 1 },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
});
