import { StackActions } from '@react-navigation/native';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { useTranslation } from 'react-i18next';

import { navigationRef } from '../../navigation/navigationRef';
import { ApiError } from '../../services/api/errors';
import { showSnackbar } from '../../stores/feedbackStore';
import { useConfirmSkippedItems } from '../checklists/useConfirmSkippedItems';
import { useOrderWrites } from './useOrderWrites';

/**
 * Returns a function that moves `order` through `statuses` and confirms it to the user. It resolves
 * to false if the user chose to complete the checklist before the handover.
 */
export function useChangeOrderStatus(order) {
  const { t } = useTranslation('orders');
  const { changeStatus } = useOrderWrites(order);
  const confirmSkippedItems = useConfirmSkippedItems(order);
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
    if (statuses.includes('handed_over') && !(await confirmSkippedItems())) return false;
    await changeStatus(statuses, reason);
    notificationAsync(NotificationFeedbackType.Success);
    const newStatus = statuses.at(-1);
    const isReadyForPickup = newStatus === 'done' && order.location === 'workshop';
    showSnackbar(
      t(`statusConfirmations.${newStatus}`),
      isReadyForPickup ? notifyAction : undefined,
    );
    return true;
  };
}
