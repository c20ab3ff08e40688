import { sql } from 'kysely';
import { monthOf, monthPeriod } from '../../../domain/calendar.js';
import { LIMITS } from '../../../domain/limits.js';
import { isDelayed, isOpen } from '../../../domain/orderStatus.js';
import { totalsFromSubtotal } from '../../../domain/totals.js';
import { companyRows, visible } from '../access/visibility.js';
import { RUNNING_LOW } from '../catalog/stockItems.js';
import {
  asPage,
  decodeCursor,
  DEFAULT_PAGE_SIZE,
  filtered,
  pageOf,
  rowLimit,
  searched,
} from '../database/lists.js';
import { preparedByKey } from '../database/prepared.js';
import { searchCandidates } from '../database/searchIndex.js';

export const OPEN = sql`orders.closed_at is null`;
export const URGENT = sql`orders.priority = 'urgent'`;

/** The positions of the orders that cannot go on, or have news, until a manager acts. */
export const waitingForManager = (context) => {
  const positions = visible(context, 'orders').select('orders.position');
  const deactivated = companyRows(context, 'users').select('id').where('active', '=', sql.lit(0));
  // `|| ''` keeps the planner to the open orders, and off a former colleague's whole past.
  return positions
    .where(sql`(hold_reason is not null or short_item is not null or late_lines = 1)`)
    .union(positions.where(OPEN).where(sql`assignee_id || '' in ${deactivated}`));
};

export const dueBefore = (today) => sql`orders.due_date < ${today}`;

export const completedIn = ({ from, to }) => sql`orders.completed_on between ${from} and ${to}`;

export const thisMonth = ({ today }) => monthPeriod(monthOf(today));

const completedThisMonth = (context) => completedIn(thisMonth(context));

const USES_LOW_STOCK = sql`exists (
  select 1 from order_lines join stock_items on stock_items.id = order_lines.source_id
  where order_lines.order_id = orders.id and order_lines.cancelled = 0 and ${RUNNING_LOW})`;

/** The orders behind each of the dashboard's tiles. */
const VIEWS = {
  active: () => OPEN,
  urgent: () => sql`${OPEN} and ${URGENT}`,
  delayed: ({ today }) => sql`${OPEN} and ${dueBefore(today)}`,
  completed: completedThisMonth,
  earnings: completedThisMonth,
  km: completedThisMonth,
  travel_cost: completedThisMonth,
  low_stock: () => sql`${OPEN} and ${USES_LOW_STOCK}`,
  attention: (context) => sql`orders.position in ${waitingForManager(context)}`,
};

const ROW_COLUMNS = sql.raw(`orders.id, orders.position, number, status, priority, description,
  due_date, orders.customer_id, device_id, assignee_id, is_warranty, subtotal, vat, total,
  completed_at, pdf_key, hold_reason, short_item, late_lines, received_at,
  customers.name as customer_name, customers.address, devices.type, devices.site_address,
  users.name as assignee_name, users.active`);

const orderRows = (context) =>
  visible(context, 'orders')
    .innerJoin('customers', 'customers.id', 'orders.customer_id')
    .innerJoin('devices', 'devices.id', 'orders.device_id')
    .leftJoin('users', 'users.id', 'orders.assignee_id')
    .select(ROW_COLUMNS);

/** What changes with no write to the order: it falls due, and while open it follows the VAT rate. */
export const liveFields = ({ company, today }, order) => ({
  delayed: isDelayed(order, today),
  ...(isOpen(order) && totalsFromSubtotal(order.subtotal, company.vat_rate, order.is_warranty)),
});

// Field by field, because taking a row apart with `...rest` is ten times slower.
const presentRow = (context, row) => {
  const { delayed, vat = row.vat, total = row.total } = liveFields(context, row);
  return {
    id: row.id,
    number: row.number,
    status: row.status,
    priority: row.priority,
    description: row.description,
    work_note: row.work_note,
    due_date: row.due_date,
    delayed,
    customer_id: row.customer_id,
    device_id: row.device_id,
    assignee_id: row.assignee_id,
    is_warranty: row.is_warranty,
    subtotal: row.subtotal,
    vat,
    total,
    completed_at: row.completed_at,
    pdf_key: row.pdf_key,
    hold_reason: row.hold_reason,
    short_item: row.short_item,
    late_lines: row.late_lines,
    received_at: row.received_at,
    customer: { name: row.customer_name, address: row.address },
    device: { type: row.type, site_address: row.site_address },
    assignee: row.assignee_id && { name: row.assignee_name, active: row.active },
  };
};

const presentRows = async (context, query) =>
  (await query.execute()).map((row) => presentRow(context, row));

const NEWEST_FIRST = { by: ['orders.position'], direction: 'desc' };

const filteredPage = async (context, query, before) => {
  // Few orders are due from today on, and only a range with two ends is looked up by due date.
  const lastDueDate = query.to ?? (query.from >= context.today ? LIMITS.lastDate : undefined);
  const positions = visible(context, 'orders').select('orders.position');
  const rows = filtered(searched(positions, 'orders', query.q), [
    ['status', '=', query.status],
    ['priority', '=', query.priority],
    ['assignee_id', '=', query.assignee],
    ['orders.customer_id', '=', query.customer_id],
    ['device_id', '=', query.device_id],
    ['due_date', '>=', query.from],
    ['due_date', '<=', lastDueDate],
    ['completed_on', '>=', query.completed_from],
    ['completed_on', '<=', query.completed_to],
  ]).$if(Boolean(query.view), (all) => all.where(VIEWS[query.view](context)));
  // A page is picked from indexes first, so that only its own orders are read and joined.
  const widen = (picked) => orderRows(context).where('orders.position', 'in', picked);
  const page = (among) =>
    pageOf(among, query, { ...NEWEST_FIRST, widen }, (row) => presentRow(context, row));

  const candidates = await searchCandidates(context, 'orders', query.q, before);
  if (!candidates) return page(rows);
  // The newest candidates nearly always fill the page. Where filters leave too few, all are read.
  const found = await page(rows.where(candidates.condition));
  return candidates.isComplete || found.next_cursor ? found : page(rows);
};

const selectNewest = preparedByKey((context, limit, { before }) =>
  filtered(orderRows(context), [['orders.position', '<', before]])
    .orderBy('orders.position', 'desc')
    .limit(rowLimit(limit + 1)),
);

export const listOrders = async (context, query) => {
  const { limit = DEFAULT_PAGE_SIZE, cursor, ...filters } = query;
  const [before] = cursor ? decodeCursor(cursor, NEWEST_FIRST.by) : [];
  // Under a filter, the best plan depends on its value, so only the plain list is prepared.
  if (Object.keys(filters).length > 0) return filteredPage(context, query, before);
  const rows = await selectNewest(context, limit, { before });
  return asPage(rows, limit, NEWEST_FIRST.by, (row) => presentRow(context, row));
};

export const ordersById = (context, ids) =>
  presentRows(context, orderRows(context).where('orders.id', 'in', ids));

export const openOrdersWhere = (context, column, id) =>
  presentRows(
    context,
    orderRows(context)
      .where(`orders.${column}`, '=', id)
      .where(OPEN)
      .orderBy('orders.position')
      .limit(rowLimit(LIMITS.pageSize)),
  );

const selectHistory = preparedByKey((context, length, { deviceId }) =>
  orderRows(context)
    .select('work_note')
    .where('device_id', '=', deviceId)
    .where('completed_at', 'is not', null)
    .orderBy('completed_at', 'desc')
    .limit(rowLimit(length)),
);

/** A device's latest completed orders, `length` of them at most. */
export const deviceHistory = async (context, deviceId, length) =>
  (await selectHistory(context, length, { deviceId })).map((row) => presentRow(context, row));
