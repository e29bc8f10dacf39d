import { BILLING_ICON, CONTRACT_ICON } from '../../constants/contracts';
import { OFFICE_ROLES } from '../../constants/roles';
import BillingScreen from '../../screens/App/Billing/BillingScreen';
import ContractDetailScreen from '../../screens/App/Contracts/ContractDetailScreen';
import ContractEditorScreen from '../../screens/App/Contracts/ContractEditorScreen';
import ContractListScreen from '../../screens/App/Contracts/ContractListScreen';
import CounterHistoryScreen from '../../screens/App/Devices/CounterHistoryScreen';

export const contractRoutes = [
  {
    name: 'Contracts',
    component: ContractListScreen,
    menu: { group: 'service', icon: CONTRACT_ICON, labelKey: 'contracts:title' },
  },
  { name: 'ContractDetail', component: ContractDetailScreen },
  { name: 'ContractEditor', component: ContractEditorScreen, roles: OFFICE_ROLES, isModal: true },
  { name: 'CounterHistory', component: CounterHistoryScreen },
  {
    name: 'Billing',
    component: BillingScreen,
    roles: OFFICE_ROLES,
    menu: { group: 'finance', icon: BILLING_ICON, labelKey: 'contracts:billing.title' },
  },
];
