import { isOpen, orderNumber, statusAfter } from '../../../domain/orderStatus.js';
import { isManager } from '../../../domain/roles.js';
import { orderSearchText } from '../../../domain/search.js';
import { assertActive, companyRows, findVisible, visible } from '../access/visibility.js';
import { rowLimit } from '../database/lists.js';
import { prepared } from '../database/prepared.js';
import { insert, update } from '../database/writes.js';
import { invalidField, Problem } from '../problem.js';
import { OPEN } from './orderList.js';
import { recordEvent } from './timeline.js';

// An order's position is its year and its sequence in one number, which sorts as people expect.
const ORDERS_A_YEAR = 100_000_000;

const selectLastOfYear = prepared((context, { yearStart, yearEnd }) =>
  companyRows(context, 'orders')
    .select('position')
    .where('position', '>', yearStart)
    .where('position', '<', yearEnd)
    .orderBy('position', 'desc')
    .limit(rowLimit(1)),
);

const nextNumber = async (tx) => {
  const year = Number(tx.today.slice(0, 4));
  const yearStart = year * ORDERS_A_YEAR;
  const [last] = await selectLastOfYear(tx, { yearStart, yearEnd: yearStart + ORDERS_A_YEAR });
  const position = (last?.position ?? yearStart) + 1;
  return { position, number: orderNumber(year, position - yearStart) };
};

/** The `customer`, `device` and `assignee` that an order's ids name. */
const partiesOf = async (tx, order) => {
  const customer = await findVisible(tx, 'customers', order.customer_id, 'customer_id');
  const device = await findVisible(tx, 'devices', order.device_id, 'device_id');
  if (device.customer_id !== customer.id) throw invalidField('device_id', 'other_customers_device');
  const assignee =
    order.assignee_id && (await findVisible(tx, 'users', order.assignee_id, 'assignee_id'));
  return { customer, device, assignee };
};

export const insertOrder = async (tx, order) => {
  if (!tx.company.set_up) throw new Problem('company_not_set_up');
  const parties = await partiesOf(tx, order);
  Object.values(parties).filter(Boolean).forEach(assertActive);
  const numbered = { ...order, ...(await nextNumber(tx)) };
  const id = await insert(tx, 'orders', {
    ...numbered,
    status: statusAfter('draft', order.assignee_id ? 'assign' : 'unassign'),
    order_date: tx.today,
    created_by: tx.user.id,
    created_at: tx.now,
    search_text: orderSearchText({ ...numbered, ...parties }),
  });
  await recordEvent(tx, id, 'created', { assignee: parties.assignee?.name ?? null });
  return id;
};

export const findOpenOrder = async (tx, id) => {
  const order = await findVisible(tx, 'orders', id);
  if (!isOpen(order)) throw new Problem('order_closed');
  return order;
};

const PARTY_NAMES = {
  customer: (customer) => customer.name,
  device: (device) => [device.make, device.model, device.serial].filter(Boolean).join(' '),
  assignee: (assignee) => assignee?.name ?? null,
};
const LONG_TEXTS = ['description', 'work_note'];

const describeChanges = (before, after, fields) =>
  Object.fromEntries(
    fields.map((field) => {
      const key = field.replace(/_id$/, '');
      const show = PARTY_NAMES[key] ?? ((value) => value);
      const from = LONG_TEXTS.includes(field) ? undefined : show(before[key]);
      return [key, { from, to: show(after[key]) }];
    }),
  );

/** What else changes with the assignee. The former one may still have lines on their phone. */
const handOver = async (tx, order, assigneeId) => {
  const status = statusAfter(order.status, assigneeId ? 'assign' : 'unassign');
  if (!status) throw new Problem('order_needs_assignee');
  if (order.assignee_id) {
    await insert(tx, 'handovers', { order_id: order.id, user_id: order.assignee_id, at: tx.now });
  }
  return { status, received_at: null };
};

export const changeOrder = async (tx, id, { change_id, queued_at, ...given }, eventId) => {
  const order = await findOpenOrder(tx, id);
  const fields = Object.keys(given).filter((field) => given[field] !== order[field]);
  if (!isManager(tx.user) && fields.some((field) => field !== 'work_note')) {
    throw new Problem('forbidden');
  }
  if (fields.length === 0) return;
  const before = { ...order, ...(await partiesOf(tx, order)) };
  const after = { ...order, ...given, ...(await partiesOf(tx, { ...order, ...given })) };
  for (const party of Object.keys(PARTY_NAMES)) {
    if (fields.includes(`${party}_id`) && after[party]) assertActive(after[party]);
  }
  await update(tx, 'orders', id, {
    ...given,
    ...(fields.includes('assignee_id') && (await handOver(tx, order, given.assignee_id))),
    search_text: orderSearchText(after),
  });
  await recordEvent(tx, id, 'changed', describeChanges(before, after, fields), eventId);
};

export const markReceived = async (tx, orderIds) => {
  const unmarked = await visible(tx, 'orders')
    .select('id')
    .where('id', 'in', orderIds)
    .where('assignee_id', '=', tx.user.id)
    .where('received_at', 'is', null)
    .where(OPEN)
    .execute();
  for (const { id } of unmarked) await update(tx, 'orders', id, { received_at: tx.now });
};
