import { OFFICE_ROLES } from '../../constants/roles';
import InvoiceDetailScreen from '../../screens/App/Invoices/InvoiceDetailScreen';
import InvoiceEditorScreen from '../../screens/App/Invoices/InvoiceEditorScreen';
import InvoiceListScreen from '../../screens/App/Invoices/InvoiceListScreen';

export const invoiceRoutes = [
  {
    name: 'Invoices',
    component: InvoiceListScreen,
    roles: OFFICE_ROLES,
    tab: { icon: 'file-document-outline', labelKey: 'invoices:title' },
  },
  { name: 'InvoiceDetail', component: InvoiceDetailScreen, roles: OFFICE_ROLES },
  { name: 'InvoiceEditor', component: InvoiceEditorScreen, roles: OFFICE_ROLES, isModal: true },
];
