import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { orderDigest } from '../../../domain/signature.js';
import { assertFields, fieldRefusal, newFirm, PNG, refusal, server } from '../support/api.js';
import { COMPANY, signOrder } from '../support/firm.js';
import { pdfText } from '../support/pdf.js';
import { drawPoints } from '../support/signatures.js';

/** A started order of 2 parts at 15.00, a service at 60.00 and 40 km at 0.50. */
const usualJob = async (itemFields, orderFields) => {
  const firm = await newFirm();
  const item = await firm.addItem(itemFields);
  const service = await firm.addService();
  const order = await firm.startedOrder(orderFields);
  await firm.technician.post(`${order.path}/parts`, { item_id: item.id, qty: 2 });
  await firm.technician.post(`${order.path}/services`, { service_id: service.id, qty: 1 });
  await firm.technician.post(`${order.path}/travel`, { km: 40 });
  return { ...firm, item, service, order };
};

test('completing updates stock, dashboard, history and the record at once', async () => {
  const { manager, item, order, complete } = await usualJob({ qty: 5, min_qty: 4 });
  assertFields(await manager.get(`/stock/${item.id}`), { qty: '5', reserved: '2', low: false });

  const completed = await complete(order);

  assertFields(completed, {
    status: 'completed',
    subtotal: '110.00',
    vat: '22.00',
    total: '132.00',
  });
  assert.deepEqual(await manager.get(order.path), completed);
  assertFields(await manager.get(`/stock/${item.id}`), { qty: '3', reserved: '0', low: true });
  const [movement] = (await manager.get(`/stock/${item.id}/movements`)).items;
  assertFields(movement, { delta: '-2', reason: 'order', order_number: order.number });
  assertFields(await manager.get('/dashboard'), {
    active: 0,
    completed: 1,
    earnings: '132.00',
    km: '40',
    travel_cost: '20.00',
    low_stock: 1,
  });
  const { history } = await manager.get(`/devices/${order.device_id}`);
  assertFields(history[0], { id: order.id, pdf_key: completed.pdf_key });
  assert.match(await pdfText(await manager.get(`${order.path}/pdf`)), /Sample Signer/);
});

test('completing again changes nothing, and the order is read-only', async () => {
  const { manager, technician, item, order } = await usualJob({ qty: 5 });
  const signed = await signOrder(technician, order.id, PNG);
  const completed = await technician.post(`${order.path}/complete`, signed);

  assert.deepEqual(await signOrder(technician, order.id, PNG), signed);
  assert.deepEqual(await technician.post(`${order.path}/complete`, signed), completed);
  assert.equal((await manager.get(`/stock/${item.id}`)).qty, '3');
  for (const call of [
    () => manager.post(`${order.path}/complete`, { ...signed, signer_name: 'Someone else' }),
    () => manager.patch(order.path, { priority: 'urgent' }),
    () => manager.post(`${order.path}/cancel`, { reason: 'Too late' }),
    () => manager.post(`${order.path}/travel`, { km: 1 }),
    () => manager.post(`${order.path}/parts/${completed.parts[0].id}/cancel`),
  ]) {
    await refusal(call(), 409, 'order_closed');
  }
});

test('a completed order and its record outlast changes to prices, rates and the customer', async () => {
  const { manager, item, service, order, complete } = await usualJob();
  const { digest } = await complete(order);
  const pdf = await manager.get(`${order.path}/pdf`);

  await manager.patch(`/stock/${item.id}`, { price: 99 });
  await manager.patch(`/services/${service.id}`, { price: 99 });
  await manager.put('/company', { ...COMPANY, vat_rate: 7, km_rate: 2 });
  await manager.patch(`/customers/${order.customer_id}`, { address: '9 Other Road' });

  assertFields(await manager.get(order.path), { vat_rate: '20', total: '132.00', digest });
  assert.deepEqual(await manager.get(`${order.path}/pdf`), pdf);
});

test('there is no way around the signature', async () => {
  const { technician, order, addOrder } = await usualJob();
  const finish = (body, id = order.id) => technician.post(`/orders/${id}/complete`, body);
  const upload = (png) => technician.put(`${order.path}/signature`, png);
  const other = await addOrder({ assignee_id: technician.id });
  const signedOther = await signOrder(technician, other.id, PNG);

  await fieldRefusal(finish({ signer_name: 'Sample Signer' }), 'signature_key', 'required');
  await fieldRefusal(finish({ ...signedOther, signer_name: ' ' }), 'signer_name', 'required');
  await refusal(finish(signedOther), 409, 'signature_missing');
  await refusal(finish(signedOther, other.id), 409, 'order_not_started');
  await refusal(upload(await drawPoints([]).png().toBuffer()), 400, 'signature_blank');
  await refusal(
    upload(
      await drawPoints([[0.5, 0.5]])
        .png()
        .toBuffer(),
    ),
    400,
    'signature_blank',
  );
  await refusal(upload(PNG.subarray(0, 200)), 400, 'signature_unreadable');
  await refusal(upload(), 400, 'signature_unreadable');
  await refusal(technician.get(`${order.path}/pdf`), 404, 'no_service_record');
  assertFields(await technician.get(order.path), { status: 'in_progress', signed: false });
});

const SEEN_BY_CUSTOMER = {
  'a line': ({ technician, order }) => technician.post(`${order.path}/travel`, { km: 1 }),
  'the work note': ({ technician, order }) => technician.patch(order.path, { work_note: 'More' }),
  'the VAT rate': ({ manager }) => manager.put('/company', { ...COMPANY, vat_rate: 21 }),
  'the customer': ({ manager, order }) =>
    manager.patch(`/customers/${order.customer_id}`, { name: 'Other' }),
  'the device': ({ manager, order }) =>
    manager.patch(`/devices/${order.device_id}`, { serial: 'X' }),
};

for (const [what, change] of Object.entries(SEEN_BY_CUSTOMER)) {
  test(`a change to ${what} needs a new signature`, async () => {
    const job = await usualJob();
    const { technician, order } = job;
    const shown = await technician.get(order.path);
    assert.equal(shown.digest, orderDigest(shown));
    const signed = await signOrder(technician, order.id, PNG);

    await change(job);

    await refusal(technician.post(`${order.path}/complete`, signed), 409, 'signature_outdated');
    const late = technician.put(`${order.path}/signature?covers=${shown.digest}`, PNG);
    await refusal(late, 409, 'signature_outdated');
    assert.equal((await job.complete(order)).status, 'completed');
  });
}

test('a new due date, priority, assignee or warranty needs no new signature', async () => {
  const { manager, technician, order } = await usualJob();
  const signed = await signOrder(technician, order.id, PNG);
  const changes = {
    due_date: '2030-01-01',
    priority: 'urgent',
    assignee_id: manager.id,
    is_warranty: true,
  };
  assert.equal((await manager.patch(order.path, changes)).signed, true);
  const completed = await manager.post(`${order.path}/complete`, signed);
  assertFields(completed, { subtotal: '110.00', vat: '0.00', total: '0.00' });
});

test('a customer who signed for nothing under warranty is not charged unasked', async () => {
  const { manager, technician, order } = await usualJob({}, { is_warranty: true });
  const signed = await signOrder(technician, order.id, PNG);
  await manager.patch(order.path, { is_warranty: false });
  await refusal(technician.post(`${order.path}/complete`, signed), 409, 'signature_outdated');
});

test('all of an item’s lines count against its stock, and a receipt lets one call finish', async () => {
  const { manager, technician, item, order, complete } = await usualJob({ qty: 3 });
  await technician.post(`${order.path}/parts`, { item_id: item.id, qty: 2 });

  const { message } = await refusal(complete(order), 409, 'not_enough_stock');

  assert.equal(message, 'Not enough stock: Burner gasket');
  assertFields(await manager.get(`/stock/${item.id}`), { qty: '3', reserved: '4' });
  assertFields(await manager.get('/dashboard'), { completed: 0, attention: 1 });
  const waiting = await manager.get(order.path);
  assertFields(waiting, { status: 'in_progress', short_item: 'Burner gasket', signed: true });

  await manager.post(`/stock/${item.id}/movements`, { delta: 1, reason: 'receipt' });
  const { signature_key, signer_name } = waiting;
  await manager.post(`${order.path}/complete`, { signature_key, signer_name });
  assert.equal((await manager.get(`/stock/${item.id}`)).qty, '0');
  assertFields(await manager.get('/dashboard'), { completed: 1, attention: 0 });
});

test('of two orders that race for the last item, one completes', async () => {
  const { manager, technician, addItem, startedOrder, complete } = await newFirm();
  const item = await addItem({ qty: 1 });
  const orders = [await startedOrder(), await startedOrder()];
  for (const { path } of orders)
    await technician.post(`${path}/parts`, { item_id: item.id, qty: 1 });

  const results = await Promise.allSettled(orders.map((order) => complete(order)));

  const outcomes = results.map(({ value, reason }) => value?.status ?? reason.body.code);
  assert.deepEqual(outcomes.sort(), ['completed', 'not_enough_stock']);
  assert.equal((await manager.get(`/stock/${item.id}`)).qty, '0');
});

test('a completion that fails while storing its record leaves everything as it was', async (t) => {
  const { manager, technician, item, order } = await usualJob({ qty: 5 });
  const signed = await signOrder(technician, order.id, PNG);
  const before = await manager.get(order.path);
  await sql`alter table documents rename to broken`.execute(server.db);
  t.after(() => sql`alter table broken rename to documents`.execute(server.db));

  const { message } = await refusal(
    technician.post(`${order.path}/complete`, signed),
    500,
    'server_error',
  );

  assert.doesNotMatch(message, /documents/);
  assert.deepEqual(await manager.get(order.path), before);
  assertFields(await manager.get(`/stock/${item.id}`), { qty: '5', reserved: '2' });
  assert.equal((await manager.get(`/stock/${item.id}/movements`)).items.length, 1);
});
