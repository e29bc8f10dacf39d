import DashboardScreen from '../../screens/App/Dashboard/DashboardScreen';
import OrderDetailScreen from '../../screens/App/Orders/OrderDetailScreen';
import OrderEditorScreen from '../../screens/App/Orders/OrderEditorScreen';
import OrderListScreen from '../../screens/App/Orders/OrderListScreen';

export const orderRoutes = [
  {
    name: 'Today',
    component: DashboardScreen,
    tab: { icon: 'view-dashboard-outline', labelKey: 'dashboard:title' },
  },
  {
    name: 'Orders',
    component: OrderListScreen,
    tab: { icon: 'wrench-outline', labelKey: 'orders:title' },
  },
  { name: 'OrderDetail', component: OrderDetailScreen },
  { name: 'OrderEditor', component: OrderEditorScreen, isModal: true },
];
