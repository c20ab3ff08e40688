import { MANAGERS } from '../data/menu';
import { ROUTES } from '../data/routes';
import DashboardScreen from '../screens/App/Dashboard/DashboardScreen';
import OrderEditorScreen from '../screens/App/Orders/Editor/OrderEditorScreen';
import MyOrdersScreen from '../screens/App/Orders/MyOrdersScreen';
import OrdersScreen from '../screens/App/Orders/OrdersScreen';
import DocumentScreen from '../screens/App/Documents/DocumentScreen';
import SavedDocumentsScreen from '../screens/App/Documents/SavedDocumentsScreen';
import SignatureScreen from '../screens/App/Signature/SignatureScreen';
import NeedsAttentionScreen from '../screens/App/Sync/NeedsAttentionScreen';
import OrderTabs, { ORDER_PATH } from './OrderTabs';
import { OFFICE_SCREENS } from './officeScreens';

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
  ...OFFICE_SCREENS,
];
