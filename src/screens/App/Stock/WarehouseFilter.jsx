import { useTranslation } from 'react-i18next';

import { FilterChip } from '../../../components';
import { useTechnicianStock } from '../../../hooks/stock/useStockLevels';
import { useWarehouseList } from '../../../hooks/stock/useWarehouses';

/** Until the warehouses are downloaded, it offers the user's own one from the working set. */
export default function WarehouseFilter({ value, onChange }) {
  const { t } = useTranslation('stock');
  const stock = useTechnicianStock();
  const ownWarehouses = stock ? [{ id: stock.warehouseId, name: stock.warehouseName }] : [];
  const warehouses = useWarehouseList().items ?? ownWarehouses;
  return (
    <FilterChip
      label={t('warehouse')}
      options={warehouses.map(({ id, name }) => ({ value: id, label: name }))}
      value={value}
      onChange={onChange}
    />
  );
}
