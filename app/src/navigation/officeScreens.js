import { MANAGERS, STAFF } from '../data/menu';
import { ROUTES } from '../data/routes';
import CustomerEditorScreen from '../screens/App/Customers/CustomerEditorScreen';
import CustomerScreen from '../screens/App/Customers/CustomerScreen';
import CustomersScreen from '../screens/App/Customers/CustomersScreen';
import DeviceEditorScreen from '../screens/App/Customers/DeviceEditorScreen';
import DeviceScreen from '../screens/App/Customers/DeviceScreen';
import PayrollScreen from '../screens/App/Reports/PayrollScreen';
import ReportsScreen from '../screens/App/Reports/ReportsScreen';
import CompanyEditorScreen from '../screens/App/Settings/CompanyEditorScreen';
import ImportScreen from '../screens/App/Settings/Import/ImportScreen';
import PriceListScreen from '../screens/App/Settings/PriceListScreen';
import ServiceEditorScreen from '../screens/App/Settings/ServiceEditorScreen';
import SettingsScreen from '../screens/App/Settings/SettingsScreen';
import TimeEntryEditorScreen from '../screens/App/TimeSheet/TimeEntryEditorScreen';
import TimeSheetScreen from '../screens/App/TimeSheet/TimeSheetScreen';
import UserEditorScreen from '../screens/App/Users/UserEditorScreen';
import UserScreen from '../screens/App/Users/UserScreen';
import UsersScreen from '../screens/App/Users/UsersScreen';
import StockItemEditorScreen from '../screens/App/Warehouse/StockItemEditorScreen';
import StockItemScreen from '../screens/App/Warehouse/StockItemScreen';
import WarehouseScreen from '../screens/App/Warehouse/WarehouseScreen';

/** The screens that surround the orders: records, hours, figures and settings. */
export const OFFICE_SCREENS = [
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
