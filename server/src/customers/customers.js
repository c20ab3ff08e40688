import { findVisible, visible } from '../access/visibility.js';
import { directoryPage } from '../database/lists.js';
import { directoryCandidates } from '../database/searchIndex.js';
import { insert, update } from '../database/writes.js';
import { presentCustomer, presentDevice } from './present.js';
import { customerSearchColumns, reindexCustomerAndOrders } from './reindex.js';

const withDevices = async (context, customers) => {
  if (customers.length === 0) return [];
  const byId = new Map(customers.map((customer) => [customer.id, { ...customer, devices: [] }]));
  const devices = await visible(context, 'devices')
    .selectAll()
    .where('customer_id', 'in', [...byId.keys()])
    .execute();
  devices.sort((one, other) => one.sort_name.localeCompare(other.sort_name));
  for (const device of devices) {
    byId.get(device.customer_id).devices.push(presentDevice(device, context.today));
  }
  return [...byId.values()];
};

export const listCustomers = async (context, query) => {
  const candidates = await directoryCandidates(context, 'customers', query.q);
  const rows = visible(context, 'customers').where(candidates);
  const page = await directoryPage(rows, 'customers', query, presentCustomer);
  return { ...page, items: await withDevices(context, page.items) };
};

export const getCustomer = async (context, id) => {
  const customer = presentCustomer(await findVisible(context, 'customers', id));
  return (await withDevices(context, [customer]))[0];
};

export const insertCustomer = (tx, customer) =>
  insert(tx, 'customers', {
    ...customer,
    ...customerSearchColumns(customer, []),
    created_at: tx.now,
  });

export const changeCustomer = async (tx, id, changes) => {
  await findVisible(tx, 'customers', id);
  await update(tx, 'customers', id, changes);
  await reindexCustomerAndOrders(tx, id);
  return getCustomer(tx, id);
};
