import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  Amount,
  Badge,
  ChipRow,
  Column,
  FilterChip,
  ListRow,
  PagedList,
  Screen,
  SearchField,
  Text,
} from '../../../components';
import { OFFICE_ROLES } from '../../../constants/roles';
import { STOCK_DOCUMENT_ICONS, STOCK_DOCUMENT_TYPES } from '../../../constants/stock';
import { useDisclosure } from '../../../hooks/common/useDisclosure';
import { useListFilters } from '../../../hooks/common/useListFilters';
import { useStockDocumentList } from '../../../hooks/stock/useStockDocuments';
import { useHasRole } from '../../../stores/sessionStore';
import { formatRelativeDate } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import DocumentTypeSheet from './DocumentTypeSheet';
import WarehouseFilter from './WarehouseFilter';

const STATUSES = ['draft', 'posted'];

function DocumentRow({ document }) {
  const { t } = useTranslation('stock');
  const navigation = useNavigation();
  const { id, type, number, warehouseName, targetWarehouseName, totalValue } = document;
  return (
    <ListRow
      {...STOCK_DOCUMENT_ICONS[type]}
      title={number ?? t(`types.${type}`)}
      subtitle={joinDetails(
        targetWarehouseName ? `${warehouseName} → ${targetWarehouseName}` : warehouseName,
        document.supplierName ?? document.customerName,
      )}
      trailing={
        <Column align="flex-end">
          {!number && <Badge label={t('statuses.draft')} />}
          {number && totalValue && <Amount value={totalValue} variant="bodyStrong" />}
          <Text variant="caption" color="textSecondary">
            {formatRelativeDate(document.date)}
          </Text>
        </Column>
      }
      onPress={() => navigation.navigate('StockDocumentDetail', { stockDocumentId: id })}
    />
  );
}

/** Params: `filters`, with the query parameters of `GET /stock-docs`. */
export default function StockDocumentListScreen() {
  const { t } = useTranslation('stock');
  const canCreate = useHasRole(OFFICE_ROLES);
  const { search, filters, changeFilters, clearFilters } = useListFilters();
  const typeSheet = useDisclosure();

  function getFilterProps(name) {
    return { value: filters[name], onChange: (value) => changeFilters({ [name]: value }) };
  }

  return (
    <Screen
      title={t('documents.title')}
      headerContent={<SearchField search={search} placeholder={t('documents.searchPlaceholder')} />}
    >
      <ChipRow>
        <FilterChip
          label={t('fields.type')}
          options={STOCK_DOCUMENT_TYPES.map((value) => ({ value, label: t(`types.${value}`) }))}
          {...getFilterProps('type')}
        />
        <FilterChip
          label={t('fields.status')}
          options={STATUSES.map((value) => ({ value, label: t(`statuses.${value}`) }))}
          {...getFilterProps('status')}
        />
        <WarehouseFilter {...getFilterProps('warehouseId')} />
      </ChipRow>
      <PagedList
        list={useStockDocumentList(filters)}
        renderItem={(document) => <DocumentRow document={document} />}
        emptyState={{
          icon: 'file-document-multiple-outline',
          title: t('documents.emptyTitle'),
          message: t('documents.emptyMessage'),
        }}
        createAction={canCreate && { label: t('documents.new'), onPress: typeSheet.open }}
        onClearFilters={clearFilters}
      />
      {typeSheet.isOpen && (
        <DocumentTypeSheet warehouseId={filters.warehouseId} onClose={typeSheet.close} />
      )}
    </Screen>
  );
}
