import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertFields, fieldRefusal, newFirm, refusal } from '../support/api.js';
import { sampleEmail } from '../support/firm.js';

test('every kind of record can be edited and sent back whole', async () => {
  const { manager, addItem, addService, addOrder } = await newFirm();
  const [item, service, order] = [await addItem(), await addService(), await addOrder()];
  const path = `/orders/${order.id}`;
  const read = (at) => manager.get(at);
  const person = { email: sampleEmail(), name: 'Sample', role: 'internal' };
  const edits = [
    ['/users', await manager.post('/users', person), { name: 'Renamed' }],
    ['/customers', await read(`/customers/${order.customer_id}`), { phone: '020 7946 0102' }],
    ['/devices', await read(`/devices/${order.device_id}`), { model: 'Combi 32' }],
    ['/services', service, { price: '65.00' }],
    ['/stock', item, { min_qty: '3' }],
    [
      `${path}/parts`,
      await manager.post(`${path}/parts`, { item_id: item.id, qty: 1 }),
      { qty: '2' },
    ],
    [`${path}/travel`, await manager.post(`${path}/travel`, { km: 1 }), { km: '2' }],
    ['/orders', order, { priority: 'urgent' }],
  ];
  for (const [list, record, edit] of edits) {
    assertFields(await manager.patch(`${list}/${record.id}`, { ...record, ...edit }), edit);
  }
  const company = { ...(await read('/company')), vat_rate: '10' };
  assert.deepEqual(await manager.put('/company', company), company);
  // The copies were read before the lines came, and their older figures changed nothing.
  assertFields(await read(path), { subtotal: '31.00', total: '34.10' });
  assertFields(await read(`/stock/${item.id}`), { qty: '100', reserved: '2' });
});

test('an edit that a change cannot make is refused, not dropped', async () => {
  const { manager, addItem, addOrder, addCustomer } = await newFirm();
  const [item, order] = [await addItem(), await addOrder()];
  const device = `/devices/${order.device_id}`;
  const refuses = (path, body, field, code = 'read_only') =>
    fieldRefusal(manager.patch(path, body), field, code);
  await refuses(`/stock/${item.id}`, { ...item, qty: 7 }, 'qty');
  await refuses(`/stock/${item.id}`, { ...item, minimum: 7 }, 'minimum', 'unknown_field');
  await refuses(`/orders/${order.id}`, { ...order, status: 'completed' }, 'status');
  await refuses(`/orders/${order.id}`, { total: '1.00' }, 'total');
  await refuses(device, { customer_id: (await addCustomer()).id }, 'customer_id');

  await manager.patch(device, { customer_id: order.customer_id, make: 'Samplex' });
  await manager.patch(`/stock/${item.id}`, { qty: 100, unit: 'm' });
});

test('an assignee can send their order back with a new work note, and nothing else', async () => {
  const { technician, addPerson, startedOrder } = await newFirm();
  const { path, ...order } = await startedOrder();
  const noted = await technician.patch(path, { ...order, work_note: 'Flushed' });
  assert.equal(noted.work_note, 'Flushed');
  await refusal(technician.patch(path, { ...noted, is_warranty: true }), 403, 'forbidden');
  await refusal((await addPerson()).patch(path, { total: '1.00' }), 404, 'not_found');
});

test('null in an optional field is the same as leaving it out', async () => {
  const { manager, technician, addOrder, addItem } = await newFirm({ language: null });
  const unset = { is_warranty: null, parts_allowed: null };
  const order = await addOrder({ id: null, assignee_id: null, work_note: null, ...unset });
  assertFields(order, { status: 'draft', is_warranty: false, parts_allowed: false });

  const path = `/orders/${order.id}`;
  await manager.patch(path, { is_warranty: true });
  const unchanged = await manager.patch(path, { change_id: null, ...unset });
  assertFields(unchanged, { is_warranty: true });
  assert.equal(unchanged.timeline.length, 2);

  const item = await addItem({ id: null, qty: null });
  assertFields(await manager.patch(`/stock/${item.id}`, { active: null }), {
    qty: '0',
    active: true,
  });
  const entry = { id: null, date: '2027-03-01', start: '08:00', end: '09:00', break_min: null };
  assertFields(await technician.post('/time-entries', entry), { break_min: 0, minutes: 60 });
});
