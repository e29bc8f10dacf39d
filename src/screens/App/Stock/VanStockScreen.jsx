import { useTechnicianStock } from '../../../hooks/stock/useStockLevels';
import StockLevels from './StockLevels';

/** The technician's tab. It opens on their van, or on the main warehouse if they have none. */
export default function VanStockScreen() {
  const warehouseId = useTechnicianStock()?.warehouseId;
  return <StockLevels key={warehouseId} isRoot initialFilters={{ warehouseId }} />;
}
