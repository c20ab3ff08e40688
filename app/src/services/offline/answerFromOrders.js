import { isOpen } from '../../../../domain/orderStatus.js';
import { customerSearchText, orderSearchText } from '../../../../domain/search.js';
import { matching } from '../../helpers/matching';

// The order field that each filter of the Orders list compares.
const ORDER_FILTERS = {
  status: 'status',
  priority: 'priority',
  assignee: 'assignee_id',
  customer_id: 'customer_id',
  device_id: 'device_id',
};

const distinct = (records) => [...new Map(records.map((record) => [record.id, record])).values()];

const customersOf = (orders) =>
  distinct(orders.map((order) => order.customer)).map((customer) => ({
    ...customer,
    devices: distinct(orders.map((order) => order.device)).filter(
      (device) => device.customer_id === customer.id,
    ),
  }));

// An empty page would claim that there is nothing, when the device merely does not know.
const pageOf = (items) => (items.length ? { items, next_cursor: null } : undefined);

const orderPage = (orders, { q = '', limit, ...filters }) =>
  pageOf(
    matching(orders, q, orderSearchText)
      .filter((order) =>
        Object.entries(filters).every(([name, value]) => order[ORDER_FILTERS[name]] === value),
      )
      .sort((one, other) => other.created_at.localeCompare(one.created_at)),
  );

const customerPage = (orders, { q = '', active }) =>
  pageOf(
    matching(customersOf(orders), q, (customer) => customerSearchText(customer, customer.devices))
      .filter((customer) => active === undefined || customer.active === active)
      .sort((one, other) => one.name.localeCompare(other.name)),
  );

const deviceDetail = (orders, id) => {
  const [order, ...others] = orders.filter((each) => each.device_id === id);
  const openOrders = order && [order, ...others].filter(isOpen);
  return order && { ...order.device, customer: order.customer, open_orders: openOrders };
};

/**
 * Answers a read from the orders on the device, which carry their customers, devices and history.
 * So these can be listed, searched and opened offline without ever having been opened before.
 */
export const answerFromOrders = (orders, { url, params }) => {
  const [, resource, id] = url.split('/');
  if (resource === 'orders' && !id) return orderPage(orders, params);
  if (resource === 'customers' && !id) return customerPage(orders, params);
  if (resource === 'customers') return customersOf(orders).find((customer) => customer.id === id);
  return resource === 'devices' ? deviceDetail(orders, id) : undefined;
};
