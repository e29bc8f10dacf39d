import { CONTRACT_ICON } from '../../constants/contracts';
import { OFFICE_ROLES } from '../../constants/roles';
import ContractDetailScreen from '../../screens/App/Contracts/ContractDetailScreen';
import ContractEditorScreen from '../../screens/App/Contracts/ContractEditorScreen';
import ContractListScreen from '../../screens/App/Contracts/ContractListScreen';

export const contractRoutes = [
  {
    name: 'Contracts',
    component: ContractListScreen,
    menu: { group: 'service', icon: CONTRACT_ICON, labelKey: 'contracts:title' },
  },
  { name: 'ContractDetail', component: ContractDetailScreen },
  { name: 'ContractEditor', component: ContractEditorScreen, roles: OFFICE_ROLES, isModal: true },
];
