import { sql } from 'kysely';
import { stockSearchText } from '../../../domain/search.js';
import { isLowStock } from '../../../domain/stock.js';
import { companyRows, findVisible, visible } from '../access/visibility.js';
import { directoryPage, searchColumns } from '../database/lists.js';
import { insert, update } from '../database/writes.js';
import { Problem } from '../problem.js';
import { bookOpeningStock } from './movements.js';
import { rememberPrice } from './prices.js';

/** An item that is no longer stocked needs no reordering. */
export const RUNNING_LOW = sql`stock_items.active = 1 and stock_items.qty <= stock_items.min_qty`;

export const presentStockItem = (row) => {
  const { company_id, sku_key, sort_name, search_text, revision, ...item } = row;
  return { ...item, low: item.active && isLowStock(item) };
};

export const listStockItems = (context, query) =>
  directoryPage(
    visible(context, 'stock_items').$if(query.low !== undefined, (items) =>
      items.where(query.low ? RUNNING_LOW : sql`not (${RUNNING_LOW})`),
    ),
    'stock_items',
    query,
    presentStockItem,
  );

export const getStockItem = async (context, id) =>
  presentStockItem(await findVisible(context, 'stock_items', id));

/** SKUs that differ only in letter case are the same. */
export const skuKey = (sku) => sku.toLowerCase();

const assertSkuFree = async (tx, sku, ownId) => {
  const holder = await companyRows(tx, 'stock_items')
    .select('id')
    .where('sku_key', '=', skuKey(sku))
    .executeTakeFirst();
  if (holder && holder.id !== ownId) throw new Problem('sku_in_use', { sku });
};

export const stockDerivedColumns = (item) => ({
  sku_key: skuKey(item.sku),
  ...searchColumns(item.name, stockSearchText(item)),
});

export const insertStockItem = async (tx, fields) => {
  const item = { ...fields, qty: fields.qty ?? '0' };
  await assertSkuFree(tx, item.sku);
  const id = await insert(tx, 'stock_items', { ...item, ...stockDerivedColumns(item) });
  await bookOpeningStock(tx, [{ ...item, id }]);
  return id;
};

export const changeStockItem = async (tx, id, changes) => {
  const before = await findVisible(tx, 'stock_items', id);
  const after = { ...before, ...changes };
  await assertSkuFree(tx, after.sku, id);
  await rememberPrice(tx, id, before.price, after.price);
  await update(tx, 'stock_items', id, { ...changes, ...stockDerivedColumns(after) });
  return getStockItem(tx, id);
};
