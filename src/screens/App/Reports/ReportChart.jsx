import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';
import { useTheme } from 'react-native-paper';
import { G, Rect, Text as SvgText } from 'react-native-svg';

import { spacing, typography } from '../../../themes';
import { formatQuantity } from '../../../utils/formatNumbers';

const CHART_HEIGHT = 180;
// With more bars their values would overlap, so a value axis replaces them.
const MAX_LABELLED_BAR_COUNT = 6;
const MAX_BAR_WIDTH = 48;
const BAR_RADIUS = 4;

/** Writes three significant digits: 38 240 becomes "38,2k". */
function formatCompactNumber(value) {
  const roundedValue = Number(value.toPrecision(3));
  if (Math.abs(roundedValue) >= 1e6) return `${formatQuantity(roundedValue / 1e6)}M`;
  if (Math.abs(roundedValue) >= 1e3) return `${formatQuantity(roundedValue / 1e3)}k`;
  return formatQuantity(roundedValue);
}

function getBarColor({ value, isCurrent }, colors) {
  if (value < 0) return colors.error;
  return isCurrent ? colors.accent : colors.primary;
}

function Bar({ bar, showsValue }) {
  const { colors } = useTheme();
  const centerX = bar.x + bar.width / 2;
  const width = Math.min(bar.width, MAX_BAR_WIDTH);
  return (
    <G>
      <Rect
        x={centerX - width / 2}
        y={bar.y}
        width={width}
        height={Math.max(bar.height, 1)}
        rx={BAR_RADIUS}
        fill={bar.value === 0 ? colors.outline : getBarColor(bar.raw, colors)}
      />
      {showsValue && (
        <SvgText
          x={centerX}
          y={bar.y - 5}
          textAnchor="middle"
          fill={colors.textSecondary}
          fontFamily={typography.small.fontFamily}
          fontSize={typography.small.fontSize}
        >
          {formatCompactNumber(bar.value)}
        </SvgText>
      )}
    </G>
  );
}

/** A bar chart of `points`: `{ label, value, isCurrent }`, where `value` is a decimal string. */
export default function ReportChart({ label, points }) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const showsValues = points.length <= MAX_LABELLED_BAR_COUNT;
  const theme = {
    background: colors.surface,
    plotBackground: colors.surface,
    grid: colors.border,
    text: colors.text,
    mutedText: colors.textSecondary,
    typography: {
      fontFamily: typography.small.fontFamily,
      axisLabelSize: typography.small.fontSize,
    },
  };

  return (
    <View
      testID="report-chart"
      style={styles.chart}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <BarChart
          accessibilityLabel={label}
          data={points.map((point, index) => ({ ...point, index, value: Number(point.value) }))}
          xKey="index"
          yKey="value"
          width={width}
          height={CHART_HEIGHT}
          theme={theme}
          barWidthRatio={0.9}
          yDomain={{ includeZero: true, nice: !showsValues }}
          yTickCount={4}
          showHorizontalGridLines={!showsValues}
          labelStrategy={showsValues ? 'show' : 'auto'}
          formatXLabel={(_value, index) => points[index].label}
          formatYLabel={(value) =>
            showsValues || !Number.isInteger(value) ? '' : formatCompactNumber(value)
          }
          renderBar={({ bar }) => <Bar bar={bar} showsValue={showsValues} />}
        />
      )}
    </View>
  );
}

// The chart has its own side padding, which replaces the card's.
const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT, marginHorizontal: -spacing.md },
});
