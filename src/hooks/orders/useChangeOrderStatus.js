import { StackActions } from '@react-navigation/native';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { useTranslation } from 'react-i18next';

import { navigationRef } from '../../navigation/navigationRef';
import { ApiError } from '../../services/api/errors';
import { showSnackbar } from '../../stores/feedbackStore';
import { useOrderWrites } from './useOrderWrites';

/** Returns a function that moves `order` through `statuses` and confirms it to the user. */
export function useChangeOrderStatus(order) {
  const { t } = useTranslation('orders');
  const { changeStatus } = useOrderWrites(order);
  // The snackbar can outlive the order's screen, so its action navigates from the root.
  const notifyAction = {
    label: t('messages:notifyCustomer'),
    onPress: () =>
      navigationRef.dispatch(
        StackActions.push('MessageComposer', {
          customerId: order.customerId,
          orderId: order.id,
          templateKey: 'ready_for_pickup',
        }),
      ),
  };

  return async (statuses, reason) => {
    if (statuses.includes('done') && order.lines.length === 0) {
      throw new ApiError(409, { code: 'order_has_no_lines' });
    }
    await changeStatus(statuses, reason);
    notificationAsync(NotificationFeedbackType.Success);
    const newStatus = statuses.at(-1);
    const isReadyForPickup = newStatus === 'done' && order.location === 'workshop';
    showSnackbar(
      t(`statusConfirmations.${newStatus}`),
      isReadyForPickup ? notifyAction : undefined,
    );
  };
}
