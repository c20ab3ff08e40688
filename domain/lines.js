/**
 * What each kind of order line calls its fields. The key is the kind: the name of the order's
 * array, and the path of its routes.
 */
export const LINE_FIELDS = {
  parts: { source: 'item_id', quantity: 'qty', price: 'unit_price', amount: 'amount' },
  services: { source: 'service_id', quantity: 'qty', price: 'unit_price', amount: 'amount' },
  travel: { source: null, quantity: 'km', price: 'rate', amount: 'cost' },
};

export const LINE_KINDS = Object.keys(LINE_FIELDS);
