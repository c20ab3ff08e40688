import { LINE_KINDS } from '../../../domain/lines.js';
import { newFirm, PNG } from './api.js';
import { COMPANY, PASSWORD, sampleEmail, signOrder } from './firm.js';

/** A firm with one record of every kind. Its orders and hours are the technician's. */
export const stockedFirm = async (workerFields) => {
  const firm = await newFirm();
  const { manager } = firm;
  const worker = workerFields ? await firm.addPerson(workerFields) : firm.technician;
  const [item, service] = [await firm.addItem(), await firm.addService()];
  const lineBodies = {
    parts: { item_id: item.id, qty: '1' },
    services: { service_id: service.id, qty: '1' },
    travel: { km: '5' },
  };
  const order = await firm.startedOrder({ parts_allowed: true }, worker);
  const lines = {};
  for (const kind of LINE_KINDS)
    lines[kind] = await worker.post(`${order.path}/${kind}`, lineBodies[kind]);
  const hours = { date: '2027-03-01', start: '08:00', end: '09:00', break_min: 0 };
  const toComplete = await firm.startedOrder({}, worker);
  return {
    ...firm,
    worker,
    item,
    service,
    order,
    lines,
    lineBodies,
    toComplete: { ...toComplete, signed: await signOrder(worker, toComplete.id, PNG) },
    toCancel: await firm.startedOrder({}, worker),
    completed: await firm.complete(await firm.startedOrder({}, worker), worker),
    entry: await manager.post('/time-entries', { ...hours, user_id: firm.technician.id }),
    payroll: await manager.post('/reports/payroll', { month: '2027-03' }),
  };
};

// What each caller gets, in this order: the manager, the technician who has the order, a provider
// who has it, another technician, and another company's manager.
const ALL = 'ok ok ok ok ok';
const MANAGERS = 'ok 403 403 403 ok';
const ITS_MANAGER = 'ok 403 403 403 404';
const ITS_PEOPLE = 'ok ok ok 404 404';
const ITS_COMPANY = 'ok ok ok ok 404';
const STAFF = 'ok ok 403 ok ok';
const PERIOD = '?from=2027-01-01&to=2027-12-31';

const lineCalls = (firm, kind) => {
  const path = `${firm.order.path}/${kind}`;
  const linePath = `${path}/${firm.lines[kind].id}`;
  return {
    [`POST /orders/:id/${kind}`]: [ITS_PEOPLE, path, firm.lineBodies[kind]],
    [`PATCH /orders/:id/${kind}/:line`]: [
      ITS_PEOPLE,
      linePath,
      kind === 'travel' ? { km: 2 } : { qty: 2 },
    ],
    [`POST /orders/:id/${kind}/:line/cancel`]: [ITS_PEOPLE, `${linePath}/cancel`, {}],
  };
};

const importCalls = (kind) => ({
  [`POST /imports/${kind}`]: [
    MANAGERS,
    `/imports/${kind}?preview=true`,
    Buffer.from('name\nSample'),
  ],
  [`GET /imports/${kind}/template`]: [MANAGERS, `/imports/${kind}/template`],
});

/** A sound call of every route on a `stockedFirm`, as `[who gets what, path, body]`. */
export const callsOf = (firm) => {
  const { order, item, service, worker } = firm;
  const { customer_id, device_id } = order;
  return {
    'GET /health': ['public', '/health'],
    'GET /openapi.json': ['public', '/openapi.json'],
    'POST /auth/login': ['public', '/auth/login', { email: worker.email, password: PASSWORD }],
    'POST /auth/invite': ['public', '/auth/invite', { token: 'unknown' }],
    'POST /auth/accept-invite': [
      'public',
      '/auth/accept-invite',
      { token: 'unknown', password: PASSWORD },
    ],
    'POST /auth/password': [
      ALL,
      '/auth/password',
      { current_password: PASSWORD, password: PASSWORD },
    ],
    'GET /me': [ALL, '/me'],
    'GET /sync': [ALL, `/sync?watch=${order.id}`],
    'GET /company': [ALL, '/company'],
    'PUT /company': [MANAGERS, '/company', COMPANY],
    'GET /users': [MANAGERS, '/users'],
    'POST /users': [MANAGERS, '/users', { email: sampleEmail(), name: 'Sample', role: 'internal' }],
    'GET /users/:id': [ITS_MANAGER, `/users/${worker.id}`],
    'PATCH /users/:id': [ITS_MANAGER, `/users/${worker.id}`, { hourly_rate: '30' }],
    'POST /users/:id/invite': [ITS_MANAGER, `/users/${worker.id}/invite`],
    'GET /time-zones': [MANAGERS, '/time-zones'],
    'GET /workload': [MANAGERS, '/workload'],
    'GET /customers': [ALL, '/customers'],
    'POST /customers': [MANAGERS, '/customers', { name: 'Sample', address: '1 Sample Road' }],
    'GET /customers/:id': [ITS_PEOPLE, `/customers/${customer_id}`],
    'PATCH /customers/:id': [ITS_MANAGER, `/customers/${customer_id}`, { phone: '1' }],
    'GET /devices': [ALL, '/devices'],
    'POST /devices': [ITS_MANAGER, '/devices', { customer_id, type: 'boiler', make: 'Sample' }],
    'GET /devices/:id': [ITS_PEOPLE, `/devices/${device_id}`],
    'PATCH /devices/:id': [ITS_MANAGER, `/devices/${device_id}`, { access_note: 'Ring twice' }],
    'GET /services': [ALL, '/services'],
    'POST /services': [MANAGERS, '/services', { name: 'Sample', price: '1' }],
    'GET /services/:id': [ITS_COMPANY, `/services/${service.id}`],
    'PATCH /services/:id': [ITS_MANAGER, `/services/${service.id}`, { price: '2' }],
    'GET /stock': [ALL, '/stock'],
    'POST /stock': [
      MANAGERS,
      '/stock',
      { sku: sampleEmail(), name: 'Sample', unit: 'm', min_qty: 0, price: 1 },
    ],
    'GET /stock/:id': [ITS_COMPANY, `/stock/${item.id}`],
    'PATCH /stock/:id': [ITS_MANAGER, `/stock/${item.id}`, { price: '2' }],
    'GET /stock/:id/movements': ['ok ok 403 ok 404', `/stock/${item.id}/movements`],
    'POST /stock/:id/movements': [
      ITS_MANAGER,
      `/stock/${item.id}/movements`,
      { delta: 1, reason: 'receipt' },
    ],
    'GET /orders': [ALL, '/orders'],
    'POST /orders': [
      ITS_MANAGER,
      '/orders',
      { customer_id, device_id, description: 'Sample', due_date: '2027-03-01' },
    ],
    'GET /orders/:id': [ITS_PEOPLE, order.path],
    'PATCH /orders/:id': [ITS_PEOPLE, order.path, { work_note: 'Sample' }],
    'POST /orders/:id/start': ['403 ok ok 404 404', `${order.path}/start`, {}],
    'POST /orders/:id/hold': [ITS_PEOPLE, `${order.path}/hold`, { reason: 'Nobody home' }],
    'POST /orders/:id/resume': [ITS_PEOPLE, `${order.path}/resume`, {}],
    'POST /orders/:id/cancel': [ITS_MANAGER, `${firm.toCancel.path}/cancel`, { reason: 'Sample' }],
    'POST /orders/:id/reviewed': [ITS_MANAGER, `${order.path}/reviewed`, {}],
    ...Object.assign(...LINE_KINDS.map((kind) => lineCalls(firm, kind))),
    'PUT /orders/:id/signature': [ITS_PEOPLE, `${order.path}/signature`, PNG],
    'POST /orders/:id/complete': [
      ITS_PEOPLE,
      `${firm.toComplete.path}/complete`,
      firm.toComplete.signed,
    ],
    'GET /orders/:id/pdf': [ITS_PEOPLE, `/orders/${firm.completed.id}/pdf`],
    'POST /orders/reassign': [
      ITS_MANAGER,
      '/orders/reassign',
      { order_ids: [order.id], assignee_id: worker.id },
    ],
    'POST /orders/received': [ALL, '/orders/received', { order_ids: [order.id] }],
    'GET /time-entries': [STAFF, '/time-entries'],
    'POST /time-entries': [
      STAFF,
      '/time-entries',
      { date: '2027-03-02', start: '08:00', end: '09:00' },
    ],
    'POST /time-entries/:id/cancel': ['ok ok 403 404 404', `/time-entries/${firm.entry.id}/cancel`],
    'GET /dashboard': [MANAGERS, '/dashboard'],
    'GET /reports': [MANAGERS, `/reports${PERIOD}`],
    'GET /reports/orders.csv': [MANAGERS, `/reports/orders.csv${PERIOD}`],
    'GET /reports/payroll': [MANAGERS, '/reports/payroll'],
    'POST /reports/payroll': [MANAGERS, '/reports/payroll', { month: '2027-03' }],
    'GET /reports/:id/pdf': [ITS_MANAGER, `/reports/${firm.payroll.id}/pdf`],
    ...Object.assign(...['customers', 'stock', 'services'].map(importCalls)),
    'POST /auth/logout': [ALL, '/auth/logout'],
  };
};
