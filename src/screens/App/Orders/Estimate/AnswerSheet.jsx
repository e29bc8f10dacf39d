import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../../../../components';
import { useOrderWrites } from '../../../../hooks/orders/useOrderWrites';
import { showError, showSnackbar } from '../../../../stores/feedbackStore';
import { formatMoney } from '../../../../utils/formatNumbers';

/** Records the answer that the customer gave by phone or at the counter. */
export default function AnswerSheet({ order, onClose }) {
  const { t } = useTranslation('intake');
  const { answerEstimate } = useOrderWrites(order);
  const total = formatMoney(order.estimate.totalGross);

  function recordAnswer(isAccepted) {
    answerEstimate(isAccepted).then(() => showSnackbar(t('answer.recorded')), showError);
  }

  return (
    <ActionSheet
      title={t('answer.title')}
      actions={[
        {
          icon: 'check',
          tone: 'green',
          label: t('answer.accept', { total }),
          onPress: () => recordAnswer(true),
        },
        {
          icon: 'close',
          tone: 'red',
          label: t('answer.decline'),
          onPress: () => recordAnswer(false),
        },
      ]}
      onClose={onClose}
    />
  );
}
