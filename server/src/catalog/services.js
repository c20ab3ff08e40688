import { findVisible, visible } from '../access/visibility.js';
import { directoryPage, searchColumns } from '../database/lists.js';
import { insert, update } from '../database/writes.js';
import { rememberPrice } from './prices.js';

export const presentService = ({ id, name, price, active, use_count }) => ({
  id,
  name,
  price,
  active,
  use_count,
});

export const listServices = (context, query) =>
  directoryPage(visible(context, 'services'), 'services', query, presentService);

export const getService = async (context, id) =>
  presentService(await findVisible(context, 'services', id));

export const insertService = (tx, service) =>
  insert(tx, 'services', { ...service, ...searchColumns(service.name) });

export const changeService = async (tx, id, changes) => {
  const before = await findVisible(tx, 'services', id);
  await rememberPrice(tx, id, before.price, changes.price);
  await update(tx, 'services', id, { ...changes, ...searchColumns(changes.name ?? before.name) });
  return getService(tx, id);
};
