/** The Document screen's params for an order's service record. */
export const recordParams = (order) => ({ kind: 'order', id: order.id, name: order.number });
