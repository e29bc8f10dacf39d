import StockLevels from './StockLevels';

/** Params: the optional `warehouseId` and `isLow` filters. */
export default function StockLevelsScreen({ route }) {
  return <StockLevels initialFilters={route.params} />;
}
