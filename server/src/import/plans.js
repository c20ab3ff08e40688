import { companyRows } from '../access/visibility.js';
import { bookOpeningStock } from '../catalog/movements.js';
import { reindexCustomer } from '../customers/reindex.js';
import { insertMany } from '../database/writes.js';
import { customerKey, deviceKey, serviceKey, stockKey } from './identity.js';

const VALUES_PER_QUERY = 1000;

const idsOf = (entries) => entries.map(({ id }) => id);

/** Gives a function that finds the id of the stored record which an entry stands for. */
const matcher = (stored, keyOf) => {
  const ids = new Set(idsOf(stored));
  const idsByKey = new Map(stored.map((record) => [keyOf(record), record.id]));
  return ({ id, key }) => (ids.has(id) ? id : idsByKey.get(key));
};

const storedWith = async (context, table, column, values) => {
  const found = [];
  for (let start = 0; start < values.length; start += VALUES_PER_QUERY) {
    const some = values.slice(start, start + VALUES_PER_QUERY);
    found.push(await companyRows(context, table).selectAll().where(column, 'in', some).execute());
  }
  return found.flat();
};

/** The stored records that may be among the entries: by id, or by an indexed part of their key. */
const candidates = async (context, table, column, entries) => [
  ...(await storedWith(context, table, 'id', idsOf(entries))),
  ...(await storedWith(
    context,
    table,
    column,
    entries.map(({ value }) => value[column]),
  )),
];

const valuesOf = (entries) => entries.map(({ value }) => value);

const ownersOfDevices = async (context, customers) => {
  const ids = idsOf(customers.flatMap(({ devices }) => devices));
  const devices = await storedWith(context, 'devices', 'id', ids);
  return new Map(devices.map((device) => [device.id, device.customer_id]));
};

const customers = async (context, entries) => {
  const stored = await candidates(context, 'customers', 'sort_name', entries);
  const findByKey = matcher(stored, customerKey);
  const ownerIds = await ownersOfDevices(context, entries);
  // A customer who was typed in, and edited after an import, is known only by its devices.
  const findCustomer = (customer) =>
    customer.devices.map(({ id }) => ownerIds.get(id)).find(Boolean) ?? findByKey(customer);
  const storedIds = entries.map(findCustomer).filter(Boolean);
  const storedDevices = await storedWith(context, 'devices', 'customer_id', storedIds);
  const storedKeys = new Set(storedDevices.map((device) => device.customer_id + deviceKey(device)));
  const newCustomers = [];
  const newDevices = [];
  const grownCustomerIds = new Set();
  for (const customer of entries) {
    const storedId = findCustomer(customer);
    if (!storedId) newCustomers.push(customer);
    for (const device of customer.devices) {
      if (ownerIds.has(device.id)) continue;
      if (storedId && storedKeys.has(storedId + device.key)) continue;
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
  const find = matcher(await candidates(context, 'stock_items', 'sku_key', entries), stockKey);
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
  const find = matcher(await candidates(context, 'services', 'sort_name', entries), serviceKey);
  const added = valuesOf(entries.filter((entry) => !find(entry)));
  return { counts: { created: added.length }, write: (tx) => insertMany(tx, 'services', added) };
};

export const noCounts = (kind) =>
  kind === 'customers' ? { created: 0, customers_created: 0, devices_created: 0 } : { created: 0 };

/** For each kind: the `counts` of what a batch of entries would add, and the `write` that adds it. */
export const PLANS = { customers, stock, services };
