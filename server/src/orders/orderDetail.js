import { warrantyStatus } from '../../../domain/devices.js';
import { LINE_FIELDS } from '../../../domain/lines.js';
import { orderDigest, signatureCovers } from '../../../domain/signature.js';
import { findVisible } from '../access/visibility.js';
import { presentCustomer, presentDevice } from '../customers/present.js';
import { rowLimit } from '../database/lists.js';
import { prepared, preparedByKey } from '../database/prepared.js';
import { deviceHistory, liveFields } from './orderList.js';
import { timelineOf } from './timeline.js';

const HISTORY_LENGTH = 20;

export const presentLine = ({ id, order_id, kind, source_id, name, sku, unit, ...line }) => {
  const { source, quantity, price, amount } = LINE_FIELDS[kind];
  return {
    id,
    order_id,
    ...(source && { [source]: source_id, name }),
    ...(sku && { sku, unit }),
    [quantity]: line.qty,
    [price]: line.unit_price,
    [amount]: line.amount,
  };
};

const selectLiveLines = prepared(({ db }, { orderId }) =>
  db
    .selectFrom('order_lines')
    .selectAll()
    .where('order_id', '=', orderId)
    .where('cancelled', '=', 0)
    .orderBy('position'),
);

export const liveLinesOf = async (context, orderId) => {
  const rows = await selectLiveLines(context, { orderId });
  const lines = { parts: [], services: [], travel: [] };
  for (const row of rows) lines[row.kind].push(presentLine(row));
  return lines;
};

const selectById = preparedByKey(({ db }, table, { id }) =>
  db.selectFrom(table).selectAll().where('id', '=', id),
);

const rowById = async (context, table, id) => (await selectById(context, table, { id }))[0];

/** Adds to an order's row all that its signature covers. Copying so wide a row would be slow. */
export const withSignedContent = async (context, order) =>
  Object.assign(order, liveFields(context, order), await liveLinesOf(context, order.id), {
    vat_rate: order.vat_rate ?? context.company.vat_rate,
    customer: presentCustomer(await rowById(context, 'customers', order.customer_id)),
    device: presentDevice(await rowById(context, 'devices', order.device_id), context.today),
  });

/** An order's row with all that its service record prints. */
export const withRecordContent = async (context, row) => {
  const order = await withSignedContent(context, row);
  const assignee = order.assignee_id && (await rowById(context, 'users', order.assignee_id));
  return Object.assign(order, {
    assignee: assignee && {
      id: assignee.id,
      name: assignee.name,
      role: assignee.role,
      active: assignee.active,
    },
    warranty_status: warrantyStatus(order.device, order.order_date),
  });
};

const selectLastTrip = prepared(({ db }, site) =>
  db
    .selectFrom('orders')
    .innerJoin('devices', 'devices.id', 'orders.device_id')
    .innerJoin('order_lines', 'order_lines.order_id', 'orders.id')
    .select('order_lines.qty')
    .where('orders.customer_id', '=', site.customer_id)
    .where('completed_at', 'is not', null)
    .where('site_address', '=', site.site_address)
    .where('kind', '=', 'travel')
    .where('cancelled', '=', 0)
    .orderBy('completed_at', 'desc')
    .orderBy('order_lines.position')
    .limit(rowLimit(1)),
);

/** The first trip of the last visit to the same site, whoever made it. */
const lastKmTo = async (context, { customer_id, site_address }) => {
  const [trip] = await selectLastTrip(context, { customer_id, site_address });
  return trip?.qty ?? null;
};

/** An order with its record's content, as the API gives it. */
export const presentOrder = async (context, content) => {
  const {
    position,
    search_text,
    signed_digest,
    completed_on,
    closed_at,
    km,
    travel_cost,
    ...order
  } = content;
  const history = await deviceHistory(context, order.device_id, HISTORY_LENGTH);
  return Object.assign(order, {
    digest: order.digest ?? orderDigest(order),
    signed:
      order.status === 'completed' || (!!signed_digest && signatureCovers(signed_digest, order)),
    device: { ...order.device, history },
    last_km: await lastKmTo(context, order.device),
    timeline: await timelineOf(context, order.id),
  });
};

export const getOrder = async (context, id) =>
  presentOrder(context, await withRecordContent(context, await findVisible(context, 'orders', id)));
