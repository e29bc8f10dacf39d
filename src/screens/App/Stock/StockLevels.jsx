import { useNavigation } from '@react-navigation/native';
import sumBy from 'lodash/sumBy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Amount,
  Badge,
  Chip,
  ChipRow,
  Column,
  ListRow,
  PagedList,
  Row,
  Screen,
  SearchField,
  StatTile,
  Text,
} from '../../../components';
import { OFFICE_ROLES } from '../../../constants/roles';
import { useDisclosure } from '../../../hooks/common/useDisclosure';
import { useSearch } from '../../../hooks/common/useSearch';
import { useScanAction } from '../../../hooks/scanner/useScanAction';
import { useStockLevelList } from '../../../hooks/stock/useStockLevels';
import { useWarehouseBalances } from '../../../hooks/stock/useWarehouses';
import { useHasRole } from '../../../stores/sessionStore';
import { spacing } from '../../../themes';
import { formatMoney, formatQuantity } from '../../../utils/formatNumbers';
import { sumMoney } from '../../../utils/money';
import { formatUnitQuantity, getStockLevelKey } from '../../../utils/stock';
import { joinDetails } from '../../../utils/text';
import DocumentTypeSheet from './DocumentTypeSheet';
import WarehouseFilter from './WarehouseFilter';

function StockLevelRow({ level, showsWarehouse }) {
  const { t } = useTranslation('stock');
  const navigation = useNavigation();
  const { productId, stockValue, isLow } = level;
  return (
    <ListRow
      title={level.name}
      subtitle={joinDetails(level.sku, showsWarehouse && level.warehouseName)}
      trailing={
        <Column align="flex-end" gap="xs">
          <Text variant="bodyStrong">{formatUnitQuantity(level.qty, level.unit)}</Text>
          {isLow && (
            <Badge
              tone="amber"
              label={t('belowMinimum', { qty: formatQuantity(level.minStock) })}
            />
          )}
          {!isLow && stockValue && (
            <Amount value={stockValue} variant="caption" color="textSecondary" />
          )}
        </Column>
      }
      onPress={() => navigation.navigate('ProductDetail', { productId })}
    />
  );
}

function StockTotals({ warehouseId }) {
  const { t } = useTranslation('stock');
  const balances = useWarehouseBalances()?.filter(
    (balance) => !warehouseId || balance.warehouseId === warehouseId,
  );
  const itemCount = sumBy(balances, 'productCount');
  if (itemCount === 0) return null;
  return (
    <Row gap="md" align="stretch" style={styles.totals}>
      <StatTile
        icon="package-variant-closed"
        tone="primary"
        label={t('items')}
        value={formatQuantity(itemCount)}
      />
      <StatTile
        icon="cash-multiple"
        tone="primary"
        label={t('netValue')}
        value={formatMoney(sumMoney(balances.map(({ stockValue }) => stockValue)))}
      />
    </Row>
  );
}

/** The stock list, starting from `initialFilters` of `{ warehouseId, isLow }`. */
export default function StockLevels({ isRoot, initialFilters }) {
  const { t } = useTranslation('stock');
  const navigation = useNavigation();
  const isOffice = useHasRole(OFFICE_ROLES);
  const scanAction = useScanAction();
  const search = useSearch();
  const typeSheet = useDisclosure();
  const [warehouseId, setWarehouseId] = useState(initialFilters?.warehouseId);
  const [isLow, setIsLow] = useState(Boolean(initialFilters?.isLow));
  const emptyState = isLow
    ? {
        icon: 'check',
        tone: 'green',
        title: t('noLowTitle'),
        message: t('noLowMessage'),
        action: null,
      }
    : {
        icon: 'warehouse',
        title: t('emptyTitle'),
        message: t(isOffice ? 'emptyMessage' : 'emptyVanMessage'),
      };

  return (
    <Screen
      isRoot={isRoot}
      title={t(isRoot ? 'title' : 'levels')}
      actions={[
        {
          icon: 'file-document-multiple-outline',
          label: t('documents.title'),
          onPress: () => navigation.navigate('StockDocuments', { filters: { warehouseId } }),
        },
      ]}
      headerContent={
        <SearchField
          search={search}
          placeholder={t('catalog:searchPlaceholder')}
          action={scanAction}
        />
      }
    >
      <ChipRow>
        <WarehouseFilter value={warehouseId} onChange={setWarehouseId} />
        <Chip
          icon="alert-outline"
          label={t('low')}
          isSelected={isLow}
          onPress={() => setIsLow(!isLow)}
        />
      </ChipRow>
      <PagedList
        list={useStockLevelList({ warehouseId, isLow: isLow || undefined, q: search.q })}
        header={isOffice && !isLow && !search.q ? <StockTotals warehouseId={warehouseId} /> : null}
        keyExtractor={getStockLevelKey}
        renderItem={(level) => <StockLevelRow level={level} showsWarehouse={!warehouseId} />}
        emptyState={emptyState}
        createAction={isOffice && { label: t('documents.new'), onPress: typeSheet.open }}
        onClearFilters={search.q && (() => search.changeText(''))}
      />
      {typeSheet.isOpen && (
        <DocumentTypeSheet warehouseId={warehouseId} onClose={typeSheet.close} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  totals: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
