import { LIMITS } from '../../../domain/limits.js';
import {
  changeSchema,
  completionSchema,
  newOrderSchema,
  orderBatchSchema,
  orderChangeSchema,
  orderQuery,
  reasonSchema,
  reassignSchema,
  signatureQuery,
  workloadQuery,
} from '../../../domain/schemas/orders.js';
import { findVisible, visibleRow } from '../access/visibility.js';
import { once } from '../database/retries.js';
import { storedPdf } from '../http/pdf.js';
import { Problem } from '../problem.js';
import { changeOrder, insertOrder, markReceived } from './assigning.js';
import { completeOrder } from './completion.js';
import lineRoutes from './lineRoutes.js';
import { presentOrder, getOrder, withRecordContent } from './orderDetail.js';
import { listOrders, ordersById } from './orderList.js';
import {
  cancelOrder,
  holdOrder,
  markLateLinesReviewed,
  resumeOrder,
  startOrder,
} from './progress.js';
import { signOrder } from './signing.js';
import { workload } from './workload.js';

/** A write to one order that is made once for each `change_id`, and answers with the order. */
const orderChange = (route, access, body, change, summary) => ({
  route,
  access,
  summary,
  body,
  write: async (tx, { id, body: input }) => {
    await once(tx, [route, id], input, (eventId) => change(tx, id, input, eventId));
    const order = await visibleRow(tx, 'orders', id);
    // A retry succeeds even if the order has gone to someone else since the first try.
    return order ? presentOrder(tx, await withRecordContent(tx, order)) : { id };
  },
});

export default [
  {
    route: 'GET /orders',
    access: 'signed_in',
    summary: 'Lists orders, newest first. `from` and `to` go by the due date',
    query: orderQuery,
    handle: (context, { query }) => listOrders(context, query),
  },
  {
    route: 'POST /orders',
    access: 'manager',
    summary: 'Creates an order: assigned, or a draft without an assignee',
    body: newOrderSchema,
    status: 201,
    write: async (tx, { body }) =>
      getOrder(tx, await once(tx, 'order', body, (id) => insertOrder(tx, { ...body, id }))),
  },
  {
    route: 'GET /orders/:id',
    access: 'signed_in',
    summary: 'One order, with its lines, customer, device and timeline',
    read: (context, { id }) => getOrder(context, id),
  },
  {
    ...orderChange(
      'PATCH /orders/:id',
      'signed_in',
      orderChangeSchema,
      changeOrder,
      'Changes an open order. The assignee may change only the work note',
    ),
    record: (tx, { id }) => getOrder(tx, id),
  },
  orderChange(
    'POST /orders/:id/start',
    'signed_in',
    changeSchema,
    startOrder,
    'Starts one’s own order',
  ),
  orderChange(
    'POST /orders/:id/hold',
    'signed_in',
    reasonSchema,
    holdOrder,
    'Puts an order on hold',
  ),
  orderChange('POST /orders/:id/resume', 'signed_in', changeSchema, resumeOrder, 'Ends a hold'),
  orderChange(
    'POST /orders/:id/cancel',
    'manager',
    reasonSchema,
    cancelOrder,
    'Cancels an order for good',
  ),
  orderChange(
    'POST /orders/:id/reviewed',
    'manager',
    changeSchema,
    markLateLinesReviewed,
    'Marks an order’s late lines as seen',
  ),
  ...lineRoutes,
  {
    route: 'PUT /orders/:id/signature',
    access: 'signed_in',
    summary: 'Stores the customer’s signature. `covers` is the digest of the order as they saw it',
    query: signatureQuery,
    consumes: 'image/png',
    bodyLimit: LIMITS.signatureBytes,
    handle: async (context, { id, query }, { request }) => ({
      signature_key: await signOrder(context, id, request.body, query),
    }),
  },
  {
    route: 'POST /orders/:id/complete',
    access: 'signed_in',
    summary: 'Completes a signed order: stock, totals and service record in one transaction',
    body: completionSchema,
    write: (tx, { id, body }) => completeOrder(tx, id, body),
  },
  {
    route: 'GET /orders/:id/pdf',
    access: 'signed_in',
    summary: 'A completed order’s service record',
    produces: 'application/pdf',
    handle: async (context, { id }, { reply }) => {
      const order = await findVisible(context, 'orders', id);
      if (!order.pdf_key) throw new Problem('no_service_record');
      return storedPdf(context, reply, order.pdf_key, order.number);
    },
  },
  {
    route: 'POST /orders/reassign',
    access: 'manager',
    summary: 'Gives many orders to one person, all or none',
    body: reassignSchema,
    write: async (tx, { body: { order_ids, assignee_id } }) => {
      for (const id of order_ids) await changeOrder(tx, id, { assignee_id });
      return { items: await ordersById(tx, order_ids), next_cursor: null };
    },
  },
  {
    route: 'POST /orders/received',
    access: 'signed_in',
    summary: 'Tells the manager that the caller’s device holds these orders',
    body: orderBatchSchema,
    write: async (tx, { body }) => {
      await markReceived(tx, body.order_ids);
      return {};
    },
  },
  {
    route: 'GET /workload',
    access: 'manager',
    summary: 'Each active person’s open and urgent orders, and those due on a date',
    query: workloadQuery,
    read: async (context, { query }) => ({
      items: await workload(context, query.date),
      next_cursor: null,
    }),
  },
];
