import { MANAGERS } from '../data/menu';
import { ROUTES } from '../data/routes';
import DashboardScreen from '../screens/App/Dashboard/DashboardScreen';
import OrderEditorScreen from '../screens/App/Orders/Editor/OrderEditorScreen';
import MyOrdersScreen from '../screens/App/Orders/MyOrdersScreen';
import OrdersScreen from '../screens/App/Orders/OrdersScreen';
import NeedsAttentionScreen from '../screens/App/Sync/NeedsAttentionScreen';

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
];
