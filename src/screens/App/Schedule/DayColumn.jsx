import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { useOwnTechnicianId } from '../../../hooks/schedule/useSchedule';
import { TOUCH_TARGET_SIZE } from '../../../themes';
import { useStyles } from '../../../themes/useStyles';
import { getHourStart } from '../../../utils/schedule';
import { joinDetails } from '../../../utils/text';
import { getMinuteOffset, HOUR_HEIGHT, MINUTE_HEIGHT } from './gridMetrics';
import VisitBlock from './VisitBlock';

/** One technician's day: a button for each hour, under the blocks of their visits. */
export default function DayColumn({
  date,
  hours,
  column: { technician, blocks },
  width,
  onSelectVisit,
  onSelectSlot,
}) {
  const { t } = useTranslation('schedule');
  const styles = useStyles(createStyles);
  const ownTechnicianId = useOwnTechnicianId();
  const canPlan = !ownTechnicianId || ownTechnicianId === technician.id;

  return (
    <View style={[styles.column, { width }]}>
      {hours.map((hour) => (
        <Pressable
          key={hour}
          role="button"
          aria-label={joinDetails(t('planAt', { hour }), technician.name)}
          disabled={!canPlan}
          onPress={() => onSelectSlot({ scheduledAt: getHourStart(date, hour), technician })}
          style={({ pressed }) => [styles.slot, pressed && styles.pressedSlot]}
        />
      ))}
      {blocks.map(({ visit, startMinute, endMinute, laneIndex, laneCount }) => (
        <VisitBlock
          key={visit.id}
          visit={visit}
          frame={{
            top: getMinuteOffset(startMinute, hours),
            left: (width * laneIndex) / laneCount,
            width: width / laneCount,
            height: (endMinute - startMinute) * MINUTE_HEIGHT,
          }}
          onPress={() => onSelectVisit(visit)}
        />
      ))}
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    // The block of a visit just before midnight extends past the last hour.
    column: { paddingBottom: TOUCH_TARGET_SIZE },
    slot: {
      height: HOUR_HEIGHT,
      borderTopWidth: 1,
      borderLeftWidth: 1,
      borderColor: colors.border,
    },
    pressedSlot: { backgroundColor: colors.surfaceVariant },
  });
