import { ROLES } from '../../../domain/roles.js';
import { ROUTES } from './routes';

export const MANAGERS = ['manager'];
export const STAFF = ['manager', 'internal'];

/** The main menu, top to bottom. Each role starts on the first entry that it has. */
export const MENU = [
  { name: ROUTES.Dashboard, icon: 'view-dashboard', roles: MANAGERS },
  { name: ROUTES.MyOrders, icon: 'clipboard-account', roles: ROLES },
  { name: ROUTES.Orders, icon: 'clipboard-list', roles: ROLES },
  { name: ROUTES.Customers, icon: 'account-group', roles: ROLES },
  { name: ROUTES.Warehouse, icon: 'warehouse', roles: STAFF },
  { name: ROUTES.TimeSheet, icon: 'clock-time-four', roles: STAFF },
  { name: ROUTES.Reports, icon: 'chart-bar', roles: MANAGERS },
  { name: ROUTES.Users, icon: 'account-hard-hat', roles: MANAGERS },
  { name: ROUTES.NeedsAttention, icon: 'cloud-alert', roles: ROLES },
  { name: ROUTES.Settings, icon: 'cog', roles: ROLES },
];

export const menuEntry = (routeName) => MENU.find(({ name }) => name === routeName);
