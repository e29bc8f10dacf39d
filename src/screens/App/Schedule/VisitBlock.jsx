import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { Icon, Row, SyncMark, Text, Touchable } from '../../../components';
import { orderStatusTones, radius, spacing, typography } from '../../../themes';
import { formatTime } from '../../../utils/dates';
import { formatVisitHours } from '../../../utils/schedule';
import { joinDetails } from '../../../utils/text';

const VERTICAL_INSET = 8;
// The narrowest blocks, at the default text size, that show the end time and the status beside it.
const MIN_WIDTHS = { endTime: 130, status: 250 };

/** A visit in the day grid. It shows as many details as fit in its `frame`. */
export default function VisitBlock({ visit, frame, onPress }) {
  const { t } = useTranslation('schedule');
  const { tones } = useTheme();
  const { fontScale } = useWindowDimensions();
  const tone = orderStatusTones[visit.status];
  const statusText = t(`orders:statuses.${visit.status}`);
  const hoursText = formatVisitHours(visit);
  const textWidth = frame.width / fontScale;
  const isWide = textWidth >= MIN_WIDTHS.status;
  const lineCount = Math.floor(
    (frame.height - VERTICAL_INSET) / (typography.label.lineHeight * fontScale),
  );
  const details = [!isWide && statusText, visit.visitAddress, visit.fault]
    .filter(Boolean)
    .slice(0, Math.max(lineCount - 2, 0));
  const colorStyle = {
    backgroundColor: tones[tone].container,
    borderColor: tones[visit.hasOverlap ? 'red' : tone].text,
  };

  return (
    <Touchable
      aria-label={joinDetails(
        hoursText,
        visit.customerName,
        visit.technicianName,
        statusText,
        visit.hasOverlap && t('overlap.label'),
      )}
      onPress={onPress}
      style={[styles.frame, frame]}
    >
      <View style={[styles.block, colorStyle]}>
        <Row gap="xs">
          {visit.hasOverlap && <Icon name="alert" size={14} color="red" />}
          <Text
            fill
            variant="smallStrong"
            color={visit.hasOverlap ? 'red' : tone}
            numberOfLines={1}
          >
            {textWidth >= MIN_WIDTHS.endTime ? hoursText : formatTime(visit.scheduledAt)}
          </Text>
          {isWide && (
            <Text variant="smallStrong" color={tone}>
              {statusText}
            </Text>
          )}
        </Row>
        <Row gap="xs">
          <Text variant="label" numberOfLines={1}>
            {visit.customerName}
          </Text>
          <SyncMark syncState={visit.syncState} />
        </Row>
        {details.map((text, index) => (
          <Text key={index} variant="small" color="textSecondary" numberOfLines={1}>
            {text}
          </Text>
        ))}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', paddingTop: 2, paddingBottom: 1, paddingLeft: 3, paddingRight: 2 },
  block: {
    flex: 1,
    overflow: 'hidden',
    paddingTop: spacing.xs,
    paddingHorizontal: 6,
    borderRadius: radius.input,
    borderLeftWidth: 4,
  },
});
