import { useNavigation } from '@react-navigation/native';
import Big from 'big.js';
import { useTranslation } from 'react-i18next';

import {
  ActionBar,
  BalanceCard,
  Button,
  Card,
  DetailRow,
  ListRow,
  PaymentList,
  PaymentSheet,
  QueryBoundary,
  Screen,
  ScrollContent,
  SupplierRow,
} from '../../../components';
import { useDisclosure } from '../../../hooks/common/useDisclosure';
import { useDeletePayable, usePayable } from '../../../hooks/payments/usePayables';
import { confirmDeletion, showError, showSnackbar } from '../../../stores/feedbackStore';
import { formatDate } from '../../../utils/dates';
import VatSection from './VatSection';

function RelatedRecords({ payable }) {
  const { t } = useTranslation('payments');
  const navigation = useNavigation();
  const { supplierId, supplierName: name, supplierNip: nip, stockDocumentId } = payable;
  return (
    <Card isList>
      <SupplierRow
        supplier={{ name, nip }}
        onPress={() => navigation.navigate('PartyBalance', { supplierId, name })}
      />
      {Boolean(stockDocumentId) && (
        <ListRow
          icon="package-down"
          title={payable.stockDocumentNumber}
          subtitle={t('payable.stockDocument')}
          onPress={() => navigation.navigate('StockDocumentDetail', { stockDocumentId })}
        />
      )}
    </Card>
  );
}

function PayableDetail({ payable }) {
  const { t } = useTranslation('payments');
  const navigation = useNavigation();
  const paymentSheet = useDisclosure();
  const deletePayable = useDeletePayable();
  const { id: payableId, docNumber, gross, paid, balance, dueDate, receivedDate } = payable;

  async function requestDeletion() {
    const isConfirmed = await confirmDeletion({
      title: t('payable.deleteTitle', { docNumber }),
      message: t('payable.deleteMessage'),
    });
    if (!isConfirmed) return;
    await deletePayable(payableId);
    showSnackbar(t('payable.deleted'));
    navigation.goBack();
  }

  return (
    <Screen
      title={docNumber}
      subtitle={t('payable.title')}
      actions={[
        {
          icon: 'pencil-outline',
          label: t('payable.edit'),
          onPress: () => navigation.navigate('PayableEditor', { payableId }),
        },
      ]}
      menuActions={[
        {
          icon: 'trash-can-outline',
          tone: 'red',
          label: t('payable.delete'),
          needsConnection: true,
          onPress: () => requestDeletion().catch(showError),
        },
      ]}
    >
      <ScrollContent isRefreshable>
        <BalanceCard total={gross} paid={paid} balance={balance} dueDate={dueDate} />
        <RelatedRecords payable={payable} />
        <Card>
          <DetailRow label={t('payable.category')} value={payable.category} />
          <DetailRow label={t('payable.issueDate')} value={formatDate(payable.issueDate)} />
          <DetailRow
            label={t('vat.receivedDate')}
            value={receivedDate && formatDate(receivedDate)}
          />
          <DetailRow label={t('payable.dueDate')} value={formatDate(dueDate)} />
          <DetailRow label={t('fields.note')} value={payable.note} />
        </Card>
        <PaymentList payableId={payableId} />
        <VatSection payable={payable} />
      </ScrollContent>
      {!Big(balance).eq(0) && (
        <ActionBar>
          <Button
            needsConnection
            icon="cash"
            label={t(Big(balance).gt(0) ? 'payment.record' : 'refund.record')}
            onPress={paymentSheet.open}
          />
        </ActionBar>
      )}
      {paymentSheet.isOpen && (
        <PaymentSheet payableId={payableId} balance={balance} onClose={paymentSheet.close} />
      )}
    </Screen>
  );
}

export default function PayableDetailScreen({ route }) {
  const { t } = useTranslation('payments');
  const query = usePayable(route.params.payableId);
  return (
    <QueryBoundary query={query} screenTitle={t('payable.title')}>
      {(payable) => <PayableDetail payable={payable} />}
    </QueryBoundary>
  );
}
