import { customerSearchText, deviceSearchText, orderSearchText } from '../../../domain/search.js';
import { findVisible } from '../access/visibility.js';
import { searchColumns } from '../database/lists.js';
import { update } from '../database/writes.js';

export const customerSearchColumns = (customer, devices) =>
  searchColumns(customer.name, customerSearchText(customer, devices));

export const deviceSearchColumns = (device) => {
  const text = deviceSearchText(device);
  return searchColumns(text, text);
};

/**
 * Brings a customer's search text up to date with their devices. It also gives the customer a new
 * revision, which is how phones learn that the orders showing them have changed.
 */
export const reindexCustomer = async (tx, id) => {
  const customer = await findVisible(tx, 'customers', id);
  const devices = await tx.db
    .selectFrom('devices')
    .selectAll()
    .where('customer_id', '=', id)
    .execute();
  await update(tx, 'customers', id, customerSearchColumns(customer, devices));
  return { customer, devices };
};

/** After an edit: orders are found by their customer and device too. */
export const reindexCustomerAndOrders = async (tx, id) => {
  const { customer, devices } = await reindexCustomer(tx, id);
  const devicesById = new Map(devices.map((device) => [device.id, device]));
  const orders = await tx.db
    .selectFrom('orders')
    .select(['id', 'number', 'description', 'device_id', 'search_text'])
    .where('customer_id', '=', id)
    .execute();
  for (const order of orders) {
    const text = orderSearchText({ ...order, customer, device: devicesById.get(order.device_id) });
    if (text !== order.search_text) await update(tx, 'orders', order.id, { search_text: text });
  }
};
