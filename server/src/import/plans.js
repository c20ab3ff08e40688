import { companyRows } from '../access/visibility.js';
import { bookOpeningStock } from '../catalog/movements.js';
import { reindexCustomer } from '../customers/reindex.js';
import { insertMany } from '../database/writes.js';
import { customerKey, deviceKey, serviceKey, stockKey } from './identity.js';

/** Gives a function that finds the id of the stored record which an entry stands for. */
const matcher = async (context, table, columns, keyOf) => {
  const stored = await companyRows(context, table)
    .select(['id', ...columns])
    .execute();
  const ids = new Set(stored.map(({ id }) => id));
  const idsByKey = new Map(stored.map((record) => [keyOf(record), record.id]));
  return ({ id, key }) => (ids.has(id) ? id : idsByKey.get(key));
};

const valuesOf = (entries) => entries.map(({ value }) => value);

const customers = async (context, entries) => {
  const findCustomer = await matcher(context, 'customers', ['name', 'address'], customerKey);
  const findDevice = await matcher(
    context,
    'devices',
    ['customer_id', 'type', 'make', 'model', 'serial', 'site_address'],
    (device) => device.customer_id + deviceKey(device),
  );
  const newCustomers = [];
  const newDevices = [];
  const grownCustomerIds = new Set();
  for (const customer of entries) {
    const storedId = findCustomer(customer);
    if (!storedId) newCustomers.push(customer);
    for (const device of customer.devices) {
      if (storedId && findDevice({ id: device.id, key: storedId + device.key })) continue;
      if (storedId) grownCustomerIds.add(storedId);
      device.value.customer_id = storedId ?? customer.id;
      newDevices.push(device);
    }
  }
  return {
    counts: {
      created: new Set([...newCustomers, ...newDevices].map(({ row }) => row)).size,
      customers_created: newCustomers.length,
      devices_created: newDevices.length,
    },
    write: async (tx) => {
      await insertMany(tx, 'customers', valuesOf(newCustomers), { created_at: tx.now });
      await insertMany(tx, 'devices', valuesOf(newDevices));
      for (const id of grownCustomerIds) await reindexCustomer(tx, id);
    },
  };
};

const stock = async (context, entries) => {
  const find = await matcher(context, 'stock_items', ['sku'], stockKey);
  const items = valuesOf(entries.filter((entry) => !find(entry)));
  return {
    counts: { created: items.length },
    write: async (tx) => {
      await insertMany(tx, 'stock_items', items);
      await bookOpeningStock(tx, items);
    },
  };
};

const services = async (context, entries) => {
  const find = await matcher(context, 'services', ['name'], serviceKey);
  const added = valuesOf(entries.filter((entry) => !find(entry)));
  return { counts: { created: added.length }, write: (tx) => insertMany(tx, 'services', added) };
};

/** For each kind: the `counts` of what the entries would add, and the `write` that adds it. */
export const PLANS = { customers, stock, services };
