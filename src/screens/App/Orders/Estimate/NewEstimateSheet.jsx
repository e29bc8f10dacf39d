import { useTranslation } from 'react-i18next';

import { BottomSheet, Button, ErrorNotice } from '../../../../components';
import { useComposeOrderMessage } from '../../../../hooks/orders/useComposeOrderMessage';
import { useCreateEstimate } from '../../../../hooks/orders/useOrderDocuments';
import { showSnackbar } from '../../../../stores/feedbackStore';
import EstimateLines from './EstimateLines';

/** Previews the order's current lines, and stores them as its estimate. */
export default function NewEstimateSheet({ order, onClose }) {
  const { t } = useTranslation('intake');
  const { mutate, isPending, error } = useCreateEstimate(order);
  const composeMessage = useComposeOrderMessage(order);

  function createEstimate(onCreated) {
    mutate(undefined, {
      onSuccess() {
        onClose();
        onCreated();
      },
    });
  }

  const footer = (
    <>
      <ErrorNotice error={error} />
      <Button
        needsConnection
        icon="send-outline"
        label={t('estimate.send')}
        isLoading={isPending}
        onPress={() => createEstimate(() => composeMessage('estimate'))}
      />
      <Button
        needsConnection
        variant="tonal"
        label={t('estimate.save')}
        disabled={isPending}
        onPress={() => createEstimate(() => showSnackbar(t('estimate.saved')))}
      />
    </>
  );

  return (
    <BottomSheet
      icon="calculator-variant-outline"
      title={t('estimate.new')}
      subtitle={t('estimate.newSubtitle')}
      footer={footer}
      onClose={onClose}
    >
      <EstimateLines source={order} />
    </BottomSheet>
  );
}
