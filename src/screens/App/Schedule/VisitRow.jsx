import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TouchableRipple, useTheme } from 'react-native-paper';

import { Column, Icon, OrderStatusBadge, Row, SyncMark, Text } from '../../../components';
import { orderStatusTones, spacing } from '../../../themes';
import { formatTime } from '../../../utils/dates';
import { getVisitEnd } from '../../../utils/orders';
import { abbreviateName, joinDetails } from '../../../utils/text';

export default function VisitRow({ visit, onPress }) {
  const { t } = useTranslation('schedule');
  const borderLeftColor = useTheme().tones[orderStatusTones[visit.status]].text;
  const technicianText = visit.technicianName
    ? abbreviateName(visit.technicianName)
    : t('orders:unassigned');

  return (
    <TouchableRipple role="button" onPress={onPress}>
      <Row align="flex-start" style={[styles.row, { borderLeftColor }]}>
        <Column style={styles.hours}>
          <Text variant="bodyStrong" color={visit.hasOverlap ? 'red' : 'text'}>
            {formatTime(visit.scheduledAt)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {formatTime(getVisitEnd(visit))}
          </Text>
        </Column>
        <Column fill>
          <Row>
            <Row fill gap="xs">
              <Text variant="bodyStrong" numberOfLines={1}>
                {visit.customerName}
              </Text>
              <SyncMark syncState={visit.syncState} />
            </Row>
            <OrderStatusBadge status={visit.status} />
          </Row>
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {visit.fault}
          </Text>
          <Row gap="xs">
            <Text fill variant="small" color="textSecondary" numberOfLines={1}>
              {joinDetails(technicianText, visit.visitAddress)}
            </Text>
            {visit.hasOverlap && (
              <>
                <Icon name="alert" size={14} color="red" />
                <Text variant="smallStrong" color="red">
                  {t('overlap.label')}
                </Text>
              </>
            )}
          </Row>
        </Column>
      </Row>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: {
    borderLeftWidth: 4,
    padding: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
  },
  hours: { minWidth: 46 },
});
