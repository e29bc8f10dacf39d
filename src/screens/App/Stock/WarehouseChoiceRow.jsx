import { useTranslation } from 'react-i18next';

import { ListRow, OptionSheet } from '../../../components';
import { useDisclosure } from '../../../hooks/common/useDisclosure';
import { useWarehouseList } from '../../../hooks/stock/useWarehouses';
import { getWarehouseIcon } from '../../../utils/stock';

/** A document's warehouse, which can be changed if `onChange` is given. */
export default function WarehouseChoiceRow({ label, warehouseId, warehouseName, onChange }) {
  const { t } = useTranslation('stock');
  const sheet = useDisclosure();
  const warehouses = useWarehouseList().items ?? [];
  const warehouse = warehouses.find(({ id }) => id === warehouseId);
  return (
    <>
      <ListRow
        icon={getWarehouseIcon(warehouse)}
        title={warehouseName ?? warehouse?.name ?? t('chooseWarehouse')}
        subtitle={label}
        onPress={onChange && sheet.open}
      />
      {sheet.isOpen && (
        <OptionSheet
          title={t('chooseWarehouse')}
          options={warehouses.map(({ id, name, technicianName }) => ({
            value: id,
            label: name,
            subtitle: technicianName,
          }))}
          value={warehouseId}
          onChange={onChange}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
