import { ROUTES } from '../data/routes';
import NeedsAttentionScreen from '../screens/App/Sync/NeedsAttentionScreen';

/**
 * Every screen behind the sign-in, as `{ name, component, path, roles? }`. A screen of the main menu
 * takes its roles from there, and any other without `roles` is open to all.
 */
export const SCREENS = [
  { name: ROUTES.NeedsAttention, component: NeedsAttentionScreen, path: 'needs-attention' },
];
