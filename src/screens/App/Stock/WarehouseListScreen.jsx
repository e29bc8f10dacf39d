import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, IconButton, ListRow, PagedList, Row, Screen } from '../../../components';
import { OWNER_ROLES } from '../../../constants/roles';
import { useArchiveSearch } from '../../../hooks/common/useArchive';
import { useWarehouseBalances, useWarehouseList } from '../../../hooks/stock/useWarehouses';
import { useHasRole } from '../../../stores/sessionStore';
import { formatMoney } from '../../../utils/formatNumbers';
import { getWarehouseIcon } from '../../../utils/stock';
import { abbreviateName, joinDetails } from '../../../utils/text';
import WarehouseSheet from './WarehouseSheet';

export default function WarehouseListScreen({ navigation }) {
  const { t } = useTranslation('stock');
  const canEdit = useHasRole(OWNER_ROLES);
  const { filters, headerProps, clearFilters } = useArchiveSearch();
  const [editor, setEditor] = useState(null);
  const balances = useWarehouseBalances();

  function renderWarehouse(warehouse) {
    const { id, name, technicianName, isArchived } = warehouse;
    const balance = balances?.find(({ warehouseId }) => warehouseId === id);
    return (
      <Row gap="none">
        <Column fill>
          <ListRow
            icon={getWarehouseIcon(warehouse)}
            title={name}
            subtitle={joinDetails(
              technicianName && abbreviateName(technicianName),
              balances && t('itemCount', { count: balance?.productCount ?? 0 }),
              balance?.stockValue && formatMoney(balance.stockValue),
            )}
            trailing={canEdit ? null : undefined}
            onPress={
              isArchived ? undefined : () => navigation.navigate('StockLevels', { warehouseId: id })
            }
          />
        </Column>
        {canEdit && (
          <IconButton
            icon="pencil-outline"
            size={22}
            label={t('warehouses.editNamed', { name })}
            onPress={() => setEditor({ warehouse })}
          />
        )}
      </Row>
    );
  }

  return (
    <Screen title={t('warehouses.title')} {...headerProps}>
      <PagedList
        list={useWarehouseList(filters)}
        renderItem={renderWarehouse}
        emptyState={{ icon: 'warehouse', title: t('states.noResultsTitle') }}
        createAction={canEdit && { label: t('warehouses.new'), onPress: () => setEditor({}) }}
        isArchive={filters.isArchived}
        onClearFilters={clearFilters}
      />
      {editor && <WarehouseSheet warehouse={editor.warehouse} onClose={() => setEditor(null)} />}
    </Screen>
  );
}
