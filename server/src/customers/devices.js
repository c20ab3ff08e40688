import { LIMITS } from '../../../domain/limits.js';
import { findVisible, visible } from '../access/visibility.js';
import { directoryPage, filtered } from '../database/lists.js';
import { directoryCandidates } from '../database/searchIndex.js';
import { insert, update } from '../database/writes.js';
import { deviceHistory, openOrdersWhere } from '../orders/orderList.js';
import { presentCustomer, presentDevice } from './present.js';
import { deviceSearchColumns, reindexCustomer, reindexCustomerAndOrders } from './reindex.js';

export const listDevices = async (context, query) => {
  const candidates = await directoryCandidates(context, 'devices', query.q);
  const rows = filtered(visible(context, 'devices').where(candidates), [
    ['customer_id', '=', query.customer_id],
  ]);
  return directoryPage(rows, 'devices', query, (device) => presentDevice(device, context.today));
};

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
