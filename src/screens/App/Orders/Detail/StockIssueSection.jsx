import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, ErrorNotice, Notice, ShortageList, ShortageSheet } from '../../../../components';
import { UNFINISHED_STATUSES } from '../../../../constants/orders';
import { usePostOrderStockIssue } from '../../../../hooks/stock/useStockDocuments';
import { showSnackbar } from '../../../../stores/feedbackStore';
import { canPostStockIssue } from '../../../../utils/stock';

function PendingIssue({ issue: { documentId, warehouseName, shortItems } }) {
  const { t } = useTranslation('stock');
  const navigation = useNavigation();
  const isShort = shortItems.length > 0;
  return (
    <>
      <Notice
        tone="amber"
        icon="alert-outline"
        text={t(isShort ? 'order.draftShort' : 'order.draftReady', { warehouseName })}
        action={{
          label: t('order.openDraft'),
          onPress: () =>
            navigation.navigate('StockDocumentDetail', { stockDocumentId: documentId }),
        }}
      />
      {isShort && <ShortageList shortages={shortItems} />}
    </>
  );
}

/** The order's draft WZ, and the button that issues the parts not yet taken from stock. */
export default function StockIssueSection({ order }) {
  const { t } = useTranslation('stock');
  const { mutate, error, isPending, reset } = usePostOrderStockIssue(order.id);
  // The server posts the WZ itself when it receives the queued change to "done".
  const isIssueQueued =
    order.syncState === 'pending' &&
    !UNFINISHED_STATUSES.includes(order.status) &&
    !order.pendingStockIssue;

  function postIssue() {
    mutate(undefined, { onSuccess: ({ number }) => showSnackbar(t('posted', { number })) });
  }

  return (
    <>
      {order.pendingStockIssue && <PendingIssue issue={order.pendingStockIssue} />}
      {error?.code === 'insufficient_stock' ? (
        <ShortageSheet details={error.details} onClose={reset} />
      ) : (
        <ErrorNotice error={error} />
      )}
      {canPostStockIssue(order) && !isIssueQueued && (
        <Button
          needsConnection
          variant="outlined"
          icon="tray-arrow-up"
          label={t('order.postIssue')}
          isLoading={isPending}
          onPress={postIssue}
        />
      )}
    </>
  );
}
