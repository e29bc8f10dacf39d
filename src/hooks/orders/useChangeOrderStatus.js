import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { useTranslation } from 'react-i18next';

import { ApiError } from '../../services/api/errors';
import { showSnackbar } from '../../stores/feedbackStore';
import { useOrderWrites } from './useOrderWrites';

/** Returns a function that moves `order` through `statuses` and confirms it to the user. */
export function useChangeOrderStatus(order) {
  const { t } = useTranslation('orders');
  const { changeStatus } = useOrderWrites(order);

  return async (statuses, reason) => {
    if (statuses.includes('done') && order.lines.length === 0) {
      throw new ApiError(409, { code: 'order_has_no_lines' });
    }
    await changeStatus(statuses, reason);
    notificationAsync(NotificationFeedbackType.Success);
    showSnackbar(t(`statusConfirmations.${statuses.at(-1)}`));
  };
}
