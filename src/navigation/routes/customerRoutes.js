import CustomerDetailScreen from '../../screens/App/Customers/CustomerDetailScreen';
import CustomerEditorScreen from '../../screens/App/Customers/CustomerEditorScreen';
import CustomerListScreen from '../../screens/App/Customers/CustomerListScreen';
import DeviceDetailScreen from '../../screens/App/Devices/DeviceDetailScreen';
import DeviceEditorScreen from '../../screens/App/Devices/DeviceEditorScreen';
import DeviceListScreen from '../../screens/App/Devices/DeviceListScreen';

export const customerRoutes = [
  {
    name: 'Customers',
    component: CustomerListScreen,
    tab: { icon: 'account-group-outline', labelKey: 'customers:title' },
  },
  { name: 'CustomerDetail', component: CustomerDetailScreen },
  { name: 'CustomerEditor', component: CustomerEditorScreen, isModal: true },
  {
    name: 'Devices',
    component: DeviceListScreen,
    menu: { group: 'service', icon: 'devices', labelKey: 'devices:title' },
  },
  { name: 'DeviceDetail', component: DeviceDetailScreen },
  { name: 'DeviceEditor', component: DeviceEditorScreen, isModal: true },
];
