import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple, useTheme } from 'react-native-paper';

import {
  ESTIMATE_TONES,
  LOCATION_ICONS,
  PRIORITY_TONES,
  UNFINISHED_STATUSES,
} from '../../../constants/orders';
import { orderStatusTones, spacing } from '../../../themes';
import { formatInstant, formatRelativeDate } from '../../../utils/dates';
import { hasEstimate } from '../../../utils/estimates';
import { countDaysLate } from '../../../utils/orders';
import { abbreviateName } from '../../../utils/text';
import Icon from '../../atoms/Icon';
import Row from '../../atoms/Row';
import SyncMark from '../../atoms/SyncMark';
import Text from '../../atoms/Text';
import OrderStatusBadge from './OrderStatusBadge';

function OrderDate({ order }) {
  const { t } = useTranslation('orders');
  const daysLate = countDaysLate(order);
  if (daysLate > 0)
    return (
      <Text variant="label" color="red">
        {t('daysLate', { count: daysLate })}
      </Text>
    );

  const hasVisit =
    order.scheduledAt && (UNFINISHED_STATUSES.includes(order.status) || !order.dueDate);
  const text = hasVisit
    ? formatInstant(order.scheduledAt)
    : order.dueDate && formatRelativeDate(order.dueDate);
  return (
    <Text variant="caption" color="textSecondary">
      {text}
    </Text>
  );
}

function EstimateState({ order }) {
  const { t } = useTranslation('intake');
  if (!hasEstimate(order) || !UNFINISHED_STATUSES.includes(order.status)) return null;
  return (
    <Text variant="smallStrong" color={ESTIMATE_TONES[order.estimateStatus]}>
      {t(`estimate.listStates.${order.estimateStatus}`)}
    </Text>
  );
}

/**
 * The dense row of every order list. It opens the order, or else calls `onSelect(order)`.
 * `showsFault` replaces the device.
 */
export default memo(function OrderRow({ order, showsFault, onSelect }) {
  const { t } = useTranslation('orders');
  const navigation = useNavigation();
  const borderLeftColor = useTheme().tones[orderStatusTones[order.status]].text;
  const priorityTone = PRIORITY_TONES[order.priority];

  return (
    <TouchableRipple
      role="button"
      onPress={() =>
        onSelect ? onSelect(order) : navigation.navigate('OrderDetail', { orderId: order.id })
      }
    >
      <View style={[styles.row, { borderLeftColor }]}>
        <Row>
          <Row fill gap="xs">
            <Text variant="bodyStrong" numberOfLines={1}>
              {order.customerName}
            </Text>
            {priorityTone && (
              <View role="img" aria-label={t(`priorityBadges.${order.priority}`)}>
                <Icon
                  name={order.priority === 'urgent' ? 'flag' : 'flag-outline'}
                  size={17}
                  color={priorityTone}
                />
              </View>
            )}
            <SyncMark syncState={order.syncState} />
          </Row>
          <OrderStatusBadge status={order.status} />
        </Row>
        <Row>
          <Text fill variant="caption" color="textSecondary" numberOfLines={1}>
            {showsFault ? order.fault : (order.deviceName ?? order.fault)}
          </Text>
          <OrderDate order={order} />
        </Row>
        <Row gap="xs">
          <Row fill wrap>
            <Text variant="small" color="textSecondary">
              {order.number ?? t('numberPending')}
            </Text>
            <EstimateState order={order} />
          </Row>
          <View role="img" aria-label={t(`locations.${order.location}`)}>
            <Icon name={LOCATION_ICONS[order.location]} size={15} />
          </View>
          <Text variant="small" color="textSecondary" numberOfLines={1}>
            {order.technicianName ? abbreviateName(order.technicianName) : t('unassigned')}
          </Text>
        </Row>
      </View>
    </TouchableRipple>
  );
});

const styles = StyleSheet.create({
  row: {
    borderLeftWidth: 4,
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
