import times from 'lodash/times';
import upperFirst from 'lodash/upperFirst';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FittedText, Icon, Row, Text, Touchable } from '../../../components';
import { radius, spacing } from '../../../themes';
import { useStyles } from '../../../themes/useStyles';
import { formatDate, getToday } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';

const MAX_DOT_COUNT = 4;

function DayButton({ day: { date, visits }, isSelected, onPress }) {
  const { t } = useTranslation('schedule');
  const styles = useStyles(createStyles);
  const hasOverlap = visits.some((visit) => visit.hasOverlap);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={joinDetails(
        formatDate(date, 'EEEE, d MMMM'),
        t('visitCount', { count: visits.length }),
        hasOverlap && t('overlap.label'),
      )}
      onPress={onPress}
      style={[styles.day, date === getToday() && styles.today, isSelected && styles.selectedDay]}
    >
      <FittedText variant="small" color={isSelected ? 'onAccent' : 'onHeaderSecondary'}>
        {upperFirst(formatDate(date, 'EEE'))}
      </FittedText>
      <Text variant="heading" color={isSelected ? 'onAccent' : 'onHeader'}>
        {formatDate(date, 'd')}
      </Text>
      <Row style={styles.marks}>
        {hasOverlap ? (
          <Icon name="alert" size={13} color={isSelected ? 'onAccent' : 'accent'} />
        ) : (
          times(Math.min(visits.length, MAX_DOT_COUNT), (index) => (
            <View key={index} style={[styles.dot, isSelected && styles.selectedDot]} />
          ))
        )}
      </Row>
    </Touchable>
  );
}

/** The week's `days`, each with a dot for a visit, or with a warning sign for an overlap. */
export default function WeekStrip({ days, selectedDate, onSelect }) {
  const { t } = useTranslation('schedule');
  return (
    <Row role="radiogroup" aria-label={t('weekDays')} gap="none">
      {days.map((day) => (
        <DayButton
          key={day.date}
          day={day}
          isSelected={day.date === selectedDate}
          onPress={() => onSelect(day.date)}
        />
      ))}
    </Row>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    day: { flex: 1, alignItems: 'center', paddingVertical: spacing.xs, borderRadius: radius.card },
    today: { backgroundColor: colors.headerField },
    selectedDay: { backgroundColor: colors.accent },
    marks: { height: 13, columnGap: 3 },
    dot: {
      width: 5,
      height: 5,
      borderRadius: radius.pill,
      backgroundColor: colors.onHeaderSecondary,
    },
    selectedDot: { backgroundColor: colors.onAccent },
  });
