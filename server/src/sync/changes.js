import { hash } from 'node:crypto';
import { ACCESS_LEVELS } from '../access/levels.js';
import { visible } from '../access/visibility.js';
import { presentService } from '../catalog/services.js';
import { presentStockItem } from '../catalog/stockItems.js';
import { presentCompany } from '../company/company.js';
import { getOrder } from '../orders/orderDetail.js';
import { OPEN } from '../orders/orderList.js';
import { getUser } from '../users/users.js';

const shortHash = (...values) => hash('sha256', JSON.stringify(values), 'hex').slice(0, 12);

/** The caller's open orders and the watched ones, each with the revision of its last change. */
const ordersToHold = async (context, watch) => {
  const orders = visible(context, 'orders')
    .innerJoin('customers', 'customers.id', 'orders.customer_id')
    .select(['orders.id', 'orders.revision', 'customers.revision as customer_revision']);
  const own = await orders.where('assignee_id', '=', context.user.id).where(OPEN).execute();
  const watched = watch.length > 0 ? await orders.where('orders.id', 'in', watch).execute() : [];
  return new Map(
    [...own, ...watched].map((row) => [row.id, Math.max(row.revision, row.customer_revision)]),
  );
};

const rowsSince = (context, table, since) =>
  visible(context, table).selectAll().where('revision', '>', since).execute();

/**
 * What a device lacks. A cursor is `scope.revision.watch`: what the device may see, how far it has
 * come, and which extra orders it follows. With another scope it starts over.
 */
export const changesSince = async (caller, { cursor: given = '', watch = [] }) => {
  // The revision was read before the rows are, so a write in between is sent twice, never missed.
  const { company, user } = caller;
  const seesStock = await ACCESS_LEVELS.stock(caller);
  const scope = shortHash(company.sync_epoch, user.id, user.role, seesStock);
  const watchTag = shortHash(watch.toSorted());
  const cursor = [scope, company.revision, watchTag].join('.');
  if (given === cursor) return { cursor, changed: false };

  const [givenScope, givenRevision, givenWatchTag] = given.split('.');
  const full =
    givenScope !== scope || !/^\d+$/.test(givenRevision) || givenRevision > company.revision;
  const since = full ? -1 : Number(givenRevision);
  const resent = new Set(givenWatchTag === watchTag ? [] : watch);

  return caller.db.inSnapshot(async (db) => {
    const context = { ...caller, db };
    const held = await ordersToHold(context, watch);
    const orders = [];
    for (const [id, revision] of held) {
      if (revision > since || resent.has(id)) orders.push(await getOrder(context, id));
    }
    return {
      cursor,
      changed: true,
      full,
      user: await getUser(context, user.id),
      company: await presentCompany(context),
      order_ids: [...held.keys()],
      orders,
      stock: seesStock
        ? (await rowsSince(context, 'stock_items', since)).map(presentStockItem)
        : [],
      services: (await rowsSince(context, 'services', since)).map(presentService),
    };
  });
};
