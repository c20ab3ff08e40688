const OPEN_STATUSES = ['draft', 'assigned', 'in_progress'];
export const ORDER_STATUSES = [...OPEN_STATUSES, 'completed', 'cancelled'];
export const PRIORITIES = ['normal', 'urgent'];

/** The lists behind the dashboard's tiles. */
export const ORDER_VIEWS = [
  'active',
  'completed',
  'urgent',
  'delayed',
  'earnings',
  'km',
  'travel_cost',
  'low_stock',
  'attention',
];

const MOVES = {
  assign: { draft: 'assigned', assigned: 'assigned', in_progress: 'in_progress' },
  unassign: { draft: 'draft', assigned: 'draft' },
  start: { assigned: 'in_progress' },
  complete: { in_progress: 'completed' },
  cancel: { draft: 'cancelled', assigned: 'cancelled', in_progress: 'cancelled' },
};

/** The status after a move, or `undefined` where the move is not allowed. */
export const statusAfter = (status, move) => MOVES[move][status];

export const isOpen = (order) => OPEN_STATUSES.includes(order.status);

export const isDelayed = (order, today) => isOpen(order) && order.due_date < today;

export const isUrgent = (order) => isOpen(order) && order.priority === 'urgent';

export const orderNumber = (year, sequence) => `${year}-${String(sequence).padStart(4, '0')}`;
