import { OFFICE_ROLES } from '../../constants/roles';
import ProductDetailScreen from '../../screens/App/Catalog/ProductDetailScreen';
import ProductEditorScreen from '../../screens/App/Catalog/ProductEditorScreen';
import ProductListScreen from '../../screens/App/Catalog/ProductListScreen';
import SupplierListScreen from '../../screens/App/Catalog/SupplierListScreen';
import ScannerScreen from '../../screens/App/Scanner/ScannerScreen';
import StockDocumentDetailScreen from '../../screens/App/Stock/StockDocumentDetailScreen';
import StockDocumentEditorScreen from '../../screens/App/Stock/StockDocumentEditorScreen';
import StockDocumentListScreen from '../../screens/App/Stock/StockDocumentListScreen';
import StockLevelsScreen from '../../screens/App/Stock/StockLevelsScreen';
import VanStockScreen from '../../screens/App/Stock/VanStockScreen';
import WarehouseListScreen from '../../screens/App/Stock/WarehouseListScreen';

export const stockRoutes = [
  {
    name: 'Stock',
    component: VanStockScreen,
    roles: ['technician'],
    tab: { icon: 'package-variant-closed', labelKey: 'stock:title' },
  },
  {
    name: 'StockLevels',
    component: StockLevelsScreen,
    menu: { group: 'stock', icon: 'package-variant-closed', labelKey: 'stock:levels' },
  },
  {
    name: 'StockDocuments',
    component: StockDocumentListScreen,
    menu: {
      group: 'stock',
      icon: 'file-document-multiple-outline',
      labelKey: 'stock:documents.title',
    },
  },
  { name: 'StockDocumentDetail', component: StockDocumentDetailScreen },
  {
    name: 'StockDocumentEditor',
    component: StockDocumentEditorScreen,
    roles: OFFICE_ROLES,
    isModal: true,
  },
  {
    name: 'Products',
    component: ProductListScreen,
    menu: { group: 'stock', icon: 'tag-multiple-outline', labelKey: 'catalog:title' },
  },
  { name: 'ProductDetail', component: ProductDetailScreen },
  { name: 'ProductEditor', component: ProductEditorScreen, roles: OFFICE_ROLES, isModal: true },
  {
    name: 'Warehouses',
    component: WarehouseListScreen,
    menu: { group: 'stock', icon: 'warehouse', labelKey: 'stock:warehouses.title' },
  },
  {
    name: 'Suppliers',
    component: SupplierListScreen,
    roles: OFFICE_ROLES,
    menu: { group: 'stock', icon: 'truck-delivery-outline', labelKey: 'catalog:suppliers.title' },
  },
  { name: 'Scanner', component: ScannerScreen, isModal: true },
];
