import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card, DetailRow, ListRow, Notice } from '../../../../components';
import { OFFICE_ROLES } from '../../../../constants/roles';
import { useUpdateStockDocument } from '../../../../hooks/stock/useStockDocuments';
import { showError } from '../../../../stores/feedbackStore';
import { useHasRole } from '../../../../stores/sessionStore';
import { formatDate } from '../../../../utils/dates';
import { formatMoney } from '../../../../utils/formatNumbers';
import WarehouseChoiceRow from '../WarehouseChoiceRow';

export default function DocumentSummary({ document }) {
  const { t } = useTranslation('stock');
  const navigation = useNavigation();
  const isOffice = useHasRole(OFFICE_ROLES);
  const update = useUpdateStockDocument(document.id);
  const { type, customerId, orderId, invoiceId, referenceNumber, totalValue } = document;
  const isDraft = document.status === 'draft';
  const changeWarehouse = (warehouseId) => update.mutate({ warehouseId }, { onError: showError });

  return (
    <>
      {isDraft && !isOffice && <Notice tone="gray" icon="lock-outline" text={t('officePosts')} />}
      {isDraft && isOffice && orderId && (
        <Notice
          text={t(type === 'PZ' ? 'orderReturn' : 'errors.document_managed_by_order', {
            orderNumber: referenceNumber,
          })}
        />
      )}
      {isDraft && isOffice && invoiceId && type === 'PZ' && <Notice text={t('saleReturn')} />}
      <Card isList>
        <WarehouseChoiceRow
          label={t(`warehouseLabels.${type}`)}
          warehouseId={document.warehouseId}
          warehouseName={document.warehouseName}
          onChange={isDraft && isOffice && orderId ? changeWarehouse : undefined}
        />
        {type === 'MM' && (
          <WarehouseChoiceRow
            label={t('warehouseLabels.target')}
            warehouseId={document.targetWarehouseId}
            warehouseName={document.targetWarehouseName}
          />
        )}
        {document.supplierId && (
          <ListRow
            icon="truck-delivery-outline"
            title={document.supplierName}
            subtitle={t('partyLabels.PZ')}
          />
        )}
        {customerId && (
          <ListRow
            icon="domain"
            title={document.customerName}
            subtitle={t('partyLabels.WZ')}
            onPress={() => navigation.navigate('CustomerDetail', { customerId })}
          />
        )}
        {orderId && (
          <ListRow
            icon="wrench-outline"
            title={referenceNumber}
            subtitle={t('orders:order')}
            onPress={() => navigation.navigate('OrderDetail', { orderId })}
          />
        )}
        {invoiceId && isOffice && (
          <ListRow
            icon="file-document-outline"
            title={t('salesDocument')}
            onPress={() => navigation.navigate('InvoiceDetail', { invoiceId })}
          />
        )}
      </Card>
      <Card>
        <DetailRow label={t('fields.date')} value={formatDate(document.date)} />
        <DetailRow label={t('fields.referenceNumber')} value={!orderId && referenceNumber} />
        <DetailRow
          label={t(type === 'INW' ? 'differenceValue' : 'netValue')}
          value={totalValue && formatMoney(totalValue)}
        />
        <DetailRow label={t('fields.note')} value={document.note} />
      </Card>
    </>
  );
}
