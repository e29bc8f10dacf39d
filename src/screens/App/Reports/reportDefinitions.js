import CostTables from './CostTables';
import SalesTables from './SalesTables';
import ServiceResultTables from './ServiceResultTables';
import ServiceWorkTables from './ServiceWorkTables';
import SettlementTable from './SettlementTable';
import TurnoverTable from './TurnoverTable';

/** Each report by its name in the API, in the order of the tabs. */
export const REPORT_DEFINITIONS = {
  sales: { icon: 'chart-bar', Tables: SalesTables },
  costs: { icon: 'cart-outline', Tables: CostTables },
  'customer-turnover': { icon: 'account-cash-outline', Tables: TurnoverTable },
  'service-work': { icon: 'wrench-outline', Tables: ServiceWorkTables },
  'technician-settlement': { icon: 'account-hard-hat-outline', Tables: SettlementTable },
  'service-result': { icon: 'finance', Tables: ServiceResultTables },
};
