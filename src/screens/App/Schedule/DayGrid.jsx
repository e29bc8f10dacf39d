import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

import { Column, Text } from '../../../components';
import { usePullToRefresh } from '../../../hooks/common/useRefresh';
import { useCurrentMinute } from '../../../hooks/schedule/useCurrentMinute';
import { radius, spacing } from '../../../themes';
import { useStyles } from '../../../themes/useStyles';
import { getToday } from '../../../utils/dates';
import { findNextBlock, listGridHours } from '../../../utils/dayLayout';
import { abbreviateName } from '../../../utils/text';
import DayColumn from './DayColumn';
import { describeWorkload } from './describeWorkload';
import { getMinuteOffset, HOUR_HEIGHT } from './gridMetrics';

const HOUR_LABEL_WIDTH = 50;
const MIN_COLUMN_WIDTH = 136;
const MIN_LANE_WIDTH = 92;
const TIME_MARKER_SIZE = 8;

function CurrentTimeMarker({ hours }) {
  const styles = useStyles(createStyles);
  const minute = useCurrentMinute();
  if (!hours.includes(Math.floor(minute / 60))) return null;
  return (
    <View style={[styles.timeMarker, { top: getMinuteOffset(minute, hours) }]}>
      <View style={styles.timeMarkerDot} />
    </View>
  );
}

function ColumnHeader({ column: { technician, blocks }, width }) {
  const { t } = useTranslation('orders');
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.columnHeader, { width }]}>
      <Text variant="label" numberOfLines={1}>
        {technician.name ? abbreviateName(technician.name) : t('unassigned')}
      </Text>
      <Text variant="small" color="textSecondary" numberOfLines={1}>
        {describeWorkload(blocks.map(({ visit }) => visit))}
      </Text>
    </View>
  );
}

/** Hours by technicians. The hour labels and the column headers stay in view as it scrolls. */
export default function DayGrid({ date, columns, ...columnProps }) {
  const styles = useStyles(createStyles);
  const refreshProps = usePullToRefresh();
  const scrollRef = useRef(null);
  const [gridWidth, setGridWidth] = useState(0);
  const scrollX = useSharedValue(0);
  const trackScrollX = useAnimatedScrollHandler(({ contentOffset }) =>
    scrollX.set(contentOffset.x),
  );
  const headerStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -scrollX.get() }] }));

  const blocks = columns.flatMap((column) => column.blocks);
  const hours = listGridHours(blocks);

  // A later change to the visits must not move the grid under the user's finger.
  const canScrollToVisit = gridWidth > 0 && blocks.length > 0;
  const scrollToNextVisit = useEffectEvent(() =>
    scrollRef.current.scrollTo({
      y: getMinuteOffset(findNextBlock(blocks).startMinute, hours),
      animated: false,
    }),
  );
  useEffect(() => {
    if (canScrollToVisit) scrollToNextVisit();
  }, [canScrollToVisit]);

  function getColumnWidth(column) {
    const laneWidths = column.blocks.map(({ laneCount }) => laneCount * MIN_LANE_WIDTH);
    const equalWidth = (gridWidth - HOUR_LABEL_WIDTH) / columns.length;
    return Math.max(MIN_COLUMN_WIDTH, equalWidth, ...laneWidths);
  }

  return (
    <Column fill onLayout={({ nativeEvent }) => setGridWidth(nativeEvent.layout.width)}>
      <View style={styles.headerBar}>
        <View style={styles.headerViewport}>
          <Animated.View style={[styles.row, headerStyle]}>
            {columns.map((column) => (
              <ColumnHeader
                key={String(column.technician.id)}
                column={column}
                width={getColumnWidth(column)}
              />
            ))}
          </Animated.View>
        </View>
      </View>
      <ScrollView
        ref={scrollRef}
        refreshControl={<RefreshControl {...refreshProps} />}
        contentContainerStyle={styles.content}
      >
        <View style={styles.row}>
          {date === getToday() && <CurrentTimeMarker hours={hours} />}
          <View aria-hidden>
            {hours.map((hour) => (
              <View key={hour} style={styles.hourLabel}>
                <Text variant="small" color="textSecondary" align="right" numberOfLines={1}>
                  {hour}:00
                </Text>
              </View>
            ))}
          </View>
          <Animated.ScrollView horizontal bounces={false} onScroll={trackScrollX}>
            {columns.map((column) => (
              <DayColumn
                key={String(column.technician.id)}
                {...columnProps}
                date={date}
                hours={hours}
                column={column}
                width={getColumnWidth(column)}
              />
            ))}
          </Animated.ScrollView>
        </View>
      </ScrollView>
    </Column>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    row: { flexDirection: 'row' },
    headerBar: { borderBottomWidth: 1, borderBottomColor: colors.border },
    headerViewport: { marginLeft: HOUR_LABEL_WIDTH, overflow: 'hidden' },
    columnHeader: { paddingHorizontal: spacing.sm, paddingVertical: 6 },
    content: { paddingTop: spacing.lg },
    hourLabel: { top: -spacing.sm, width: HOUR_LABEL_WIDTH, height: HOUR_HEIGHT, paddingRight: 6 },
    timeMarker: {
      position: 'absolute',
      left: HOUR_LABEL_WIDTH - TIME_MARKER_SIZE / 2,
      right: 0,
      zIndex: 1,
      height: 1,
      pointerEvents: 'none',
      justifyContent: 'center',
      backgroundColor: colors.error,
    },
    timeMarkerDot: {
      width: TIME_MARKER_SIZE,
      height: TIME_MARKER_SIZE,
      borderRadius: radius.pill,
      backgroundColor: colors.error,
    },
  });
