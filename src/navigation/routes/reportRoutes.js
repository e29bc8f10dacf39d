import { OWNER_ROLES } from '../../constants/roles';
import OwnSettlementScreen from '../../screens/App/Reports/OwnSettlementScreen';
import ReportsScreen from '../../screens/App/Reports/ReportsScreen';
import SettlementOrderListScreen from '../../screens/App/Reports/SettlementOrderListScreen';

export const reportRoutes = [
  {
    name: 'Reports',
    component: ReportsScreen,
    roles: OWNER_ROLES,
    menu: { group: 'finance', icon: 'chart-bar', labelKey: 'reports:title' },
  },
  {
    name: 'OwnSettlement',
    component: OwnSettlementScreen,
    roles: ['technician'],
    menu: { group: 'finance', icon: 'account-hard-hat-outline', labelKey: 'reports:ownSettlement' },
  },
  {
    name: 'SettlementOrders',
    component: SettlementOrderListScreen,
    roles: ['owner', 'technician'],
  },
];
