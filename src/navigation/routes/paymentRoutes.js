import { OFFICE_ROLES } from '../../constants/roles';
import BalancesScreen from '../../screens/App/Balances/BalancesScreen';
import PartyBalanceScreen from '../../screens/App/Balances/PartyBalanceScreen';
import ReminderPreviewScreen from '../../screens/App/Balances/ReminderPreviewScreen';
import PayableDetailScreen from '../../screens/App/Payables/PayableDetailScreen';
import PayableEditorScreen from '../../screens/App/Payables/PayableEditorScreen';
import PayableListScreen from '../../screens/App/Payables/PayableListScreen';

export const paymentRoutes = [
  {
    name: 'Balances',
    component: BalancesScreen,
    menu: { group: 'finance', icon: 'scale-balance', labelKey: 'payments:balances' },
  },
  { name: 'PartyBalance', component: PartyBalanceScreen },
  { name: 'ReminderPreview', component: ReminderPreviewScreen, isModal: true },
  {
    name: 'Payables',
    component: PayableListScreen,
    menu: { group: 'finance', icon: 'cart-outline', labelKey: 'payments:payable.listTitle' },
  },
  { name: 'PayableDetail', component: PayableDetailScreen },
  { name: 'PayableEditor', component: PayableEditorScreen, isModal: true },
].map((route) => ({ ...route, roles: OFFICE_ROLES }));
