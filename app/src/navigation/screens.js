import { MANAGERS, STAFF } from '../data/menu';
import { ROUTES } from '../data/routes';
import CustomerEditorScreen from '../screens/App/Customers/CustomerEditorScreen';
import CustomerScreen from '../screens/App/Customers/CustomerScreen';
import CustomersScreen from '../screens/App/Customers/CustomersScreen';
import DeviceEditorScreen from '../screens/App/Customers/DeviceEditorScreen';
import DeviceScreen from '../screens/App/Customers/DeviceScreen';
import DashboardScreen from '../screens/App/Dashboard/DashboardScreen';
import DocumentScreen from '../screens/App/Documents/DocumentScreen';
import SavedDocumentsScreen from '../screens/App/Documents/SavedDocumentsScreen';
import OrderEditorScreen from '../screens/App/Orders/Editor/OrderEditorScreen';
import MyOrdersScreen from '../screens/App/Orders/MyOrdersScreen';
import OrdersScreen from '../screens/App/Orders/OrdersScreen';
import PayrollScreen from '../screens/App/Reports/PayrollScreen';
import ReportsScreen from '../screens/App/Reports/ReportsScreen';
import CompanyEditorScreen from '../screens/App/Settings/CompanyEditorScreen';
import ImportScreen from '../screens/App/Settings/Import/ImportScreen';
import PriceListScreen from '../screens/App/Settings/PriceListScreen';
import ServiceEditorScreen from '../screens/App/Settings/ServiceEditorScreen';
import SettingsScreen from '../screens/App/Settings/SettingsScreen';
import SignatureScreen from '../screens/App/Signature/SignatureScreen';
import NeedsAttentionScreen from '../screens/App/Sync/NeedsAttentionScreen';
import TimeEntryEditorScreen from '../screens/App/TimeSheet/TimeEntryEditorScreen';
import TimeSheetScreen from '../screens/App/TimeSheet/TimeSheetScreen';
import UserEditorScreen from '../screens/App/Users/UserEditorScreen';
import UserScreen from '../screens/App/Users/UserScreen';
import UsersScreen from '../screens/App/Users/UsersScreen';
import StockItemEditorScreen from '../screens/App/Warehouse/StockItemEditorScreen';
import StockItemScreen from '../screens/App/Warehouse/StockItemScreen';
import WarehouseScreen from '../screens/App/Warehouse/WarehouseScreen';
import OrderTabs, { ORDER_PATH } from './OrderTabs';

/**
 * Every screen behind the sign-in, as `{ name, component, path, roles? }`. A screen of the main menu
 * takes its roles from there, and any other without `roles` is open to all.
 */
export const SCREENS = [
  { name: ROUTES.Dashboard, component: DashboardScreen, path: 'dashboard' },
  { name: ROUTES.MyOrders, component: MyOrdersScreen, path: 'my-orders' },
  { name: ROUTES.Orders, component: OrdersScreen, path: 'orders' },
  { name: ROUTES.OrderEditor, component: OrderEditorScreen, path: 'order-editor', roles: MANAGERS },
  { name: ROUTES.NeedsAttention, component: NeedsAttentionScreen, path: 'needs-attention' },
  { name: ROUTES.Order, component: OrderTabs, path: ORDER_PATH },
  {
    name: ROUTES.Signature,
    component: SignatureScreen,
    path: 'order/:id/signature',
    // On iOS a stroke to the right would otherwise swipe the screen away.
    options: { gestureEnabled: false },
  },
  { name: ROUTES.Document, component: DocumentScreen, path: 'documents/:kind/:id' },
  { name: ROUTES.SavedDocuments, component: SavedDocumentsScreen, path: 'saved-documents' },
  { name: ROUTES.Customers, component: CustomersScreen, path: 'customers' },
  { name: ROUTES.Customer, component: CustomerScreen, path: 'customer/:id' },
  {
    name: ROUTES.CustomerEditor,
    component: CustomerEditorScreen,
    path: 'customer-editor',
    roles: MANAGERS,
  },
  { name: ROUTES.Device, component: DeviceScreen, path: 'device/:id' },
  {
    name: ROUTES.DeviceEditor,
    component: DeviceEditorScreen,
    path: 'device-editor',
    roles: MANAGERS,
  },
  { name: ROUTES.Warehouse, component: WarehouseScreen, path: 'warehouse' },
  { name: ROUTES.StockItem, component: StockItemScreen, path: 'item/:id', roles: STAFF },
  {
    name: ROUTES.StockItemEditor,
    component: StockItemEditorScreen,
    path: 'item-editor',
    roles: MANAGERS,
  },
  { name: ROUTES.TimeSheet, component: TimeSheetScreen, path: 'time-sheet' },
  {
    name: ROUTES.TimeEntryEditor,
    component: TimeEntryEditorScreen,
    path: 'time-entry',
    roles: STAFF,
  },
  { name: ROUTES.Reports, component: ReportsScreen, path: 'reports' },
  { name: ROUTES.Payroll, component: PayrollScreen, path: 'payroll', roles: MANAGERS },
  { name: ROUTES.Users, component: UsersScreen, path: 'users' },
  { name: ROUTES.User, component: UserScreen, path: 'user/:id', roles: MANAGERS },
  { name: ROUTES.UserEditor, component: UserEditorScreen, path: 'user-editor', roles: MANAGERS },
  { name: ROUTES.Settings, component: SettingsScreen, path: 'settings' },
  { name: ROUTES.CompanyEditor, component: CompanyEditorScreen, path: 'company', roles: MANAGERS },
  { name: ROUTES.PriceList, component: PriceListScreen, path: 'price-list', roles: MANAGERS },
  {
    name: ROUTES.ServiceEditor,
    component: ServiceEditorScreen,
    path: 'service-editor',
    roles: MANAGERS,
  },
  { name: ROUTES.Import, component: ImportScreen, path: 'import', roles: MANAGERS },
];
