import upperFirst from 'lodash/upperFirst';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge, PagedList, Row, Text, Touchable } from '../../../components';
import { spacing, TOUCH_TARGET_SIZE } from '../../../themes';
import { useStyles } from '../../../themes/useStyles';
import { formatDate, getToday } from '../../../utils/dates';
import { describeWorkload } from './describeWorkload';
import VisitRow from './VisitRow';

/** Returns a header row for each day, followed by a row for each of its visits. */
function listRows(days) {
  if (days.every(({ visits }) => visits.length === 0)) return [];
  return days.flatMap((day) => [
    { id: day.date, day },
    ...day.visits.map((visit) => ({ id: `${day.date}:${visit.id}`, visit })),
  ]);
}

function DayHeader({ day: { date, visits }, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <Touchable onPress={onPress} style={styles.dayHeader}>
      <Row wrap justify="space-between">
        <Row>
          <Text variant="label">{upperFirst(formatDate(date, 'EEEE, d MMM'))}</Text>
          {date === getToday() && <Badge tone="blue" label={t('dates.today')} />}
        </Row>
        <Text variant="small" color="textSecondary">
          {describeWorkload(visits)}
        </Text>
      </Row>
    </Touchable>
  );
}

export default function WeekView({ schedule, onSelectDate, onSelectVisit }) {
  const { t } = useTranslation('schedule');
  return (
    <PagedList
      key={schedule.days[0].date}
      list={{ ...schedule, items: listRows(schedule.days) }}
      getItemType={({ day }) => (day ? 'day' : 'visit')}
      renderItem={({ day, visit }) =>
        day ? (
          <DayHeader day={day} onPress={() => onSelectDate(day.date)} />
        ) : (
          <VisitRow visit={visit} onPress={() => onSelectVisit(visit)} />
        )
      }
      emptyState={{
        icon: 'calendar-blank-outline',
        title: t('emptyWeekTitle'),
        message: t('emptyWeekMessage'),
      }}
    />
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    dayHeader: {
      minHeight: TOUCH_TARGET_SIZE,
      justifyContent: 'center',
      paddingHorizontal: spacing.lg,
      backgroundColor: colors.background,
    },
  });
