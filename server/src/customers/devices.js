import { LIMITS } from '../../../domain/limits.js';
import { deviceSearchText } from '../../../domain/search.js';
import { findVisible, visible } from '../access/visibility.js';
import { directoryPage, filtered, searchColumns } from '../database/lists.js';
import { insert, update } from '../database/writes.js';
import { deviceHistory, openOrdersWhere } from '../orders/orderList.js';
import { presentCustomer, presentDevice } from './present.js';
import { reindexCustomer, reindexCustomerAndOrders } from './reindex.js';

const deviceSearchColumns = (device) => {
  const text = deviceSearchText(device);
  return searchColumns(text, text);
};

export const listDevices = (context, query) =>
  directoryPage(
    filtered(visible(context, 'devices'), [['customer_id', '=', query.customer_id]]),
    'devices',
    query,
    (device) => presentDevice(device, context.today),
  );

export const getDevice = async (context, id) => {
  const device = await findVisible(context, 'devices', id);
  return {
    ...presentDevice(device, context.today),
    customer: presentCustomer(await findVisible(context, 'customers', device.customer_id)),
    history: await deviceHistory(context, id, LIMITS.pageSize),
    open_orders: await openOrdersWhere(context, 'device_id', id),
  };
};

export const insertDevice = async (tx, device) => {
  await findVisible(tx, 'customers', device.customer_id, 'customer_id');
  const id = await insert(tx, 'devices', { ...device, ...deviceSearchColumns(device) });
  await reindexCustomer(tx, device.customer_id);
  return id;
};

export const changeDevice = async (tx, id, changes) => {
  const device = { ...(await findVisible(tx, 'devices', id)), ...changes };
  await update(tx, 'devices', id, { ...changes, ...deviceSearchColumns(device) });
  await reindexCustomerAndOrders(tx, device.customer_id);
  return getDevice(tx, id);
};
