import { isDelayed } from '../../../domain/orderStatus.js';
import theme from '../themes/theme';

const DELAYED = { color: theme.colors.danger, tint: theme.colors.dangerTint, ink: 'danger' };

/** An order's stripe `color`, ground `tint` and text `ink`. Red means delayed, and nothing else. */
const orderColors = (order, today) =>
  isDelayed(order, today) ? DELAYED : { ...theme.status[order.status], ink: 'text' };

export default orderColors;
