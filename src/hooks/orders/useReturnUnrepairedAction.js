import { useTranslation } from 'react-i18next';

import { requestConfirmation, showError, showSnackbar } from '../../stores/feedbackStore';
import { canReturnUnrepaired } from '../../utils/estimates';
import { useOrderWrites } from './useOrderWrites';

/** Returns the "Return unrepaired" action of `order`, or false unless its estimate is declined. */
export function useReturnUnrepairedAction(order) {
  const { t } = useTranslation('intake');
  const { returnUnrepaired } = useOrderWrites(order);

  async function confirmReturn() {
    const isConfirmed = await requestConfirmation({
      title: t('return.title'),
      message: t('return.message'),
      confirmLabel: t('return.action'),
      isDestructive: true,
    });
    if (isConfirmed) returnUnrepaired().then(() => showSnackbar(t('return.done')), showError);
  }

  return (
    canReturnUnrepaired(order) && {
      icon: 'arrow-u-left-top',
      label: t('return.action'),
      onPress: confirmReturn,
    }
  );
}
