import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { assertFields, fieldRefusal, newFirm, refusal, server, setClock } from '../support/api.js';
import { COMPANY } from '../support/firm.js';

const numbersOf = ({ items }) => items.map(({ number }) => number);

test('an order is a draft until assigned, and once started stays with someone', async () => {
  const { manager, technician, addOrder } = await newFirm();
  const draft = await addOrder();
  const path = `/orders/${draft.id}`;
  const assign = async (assignee_id) => (await manager.patch(path, { assignee_id })).status;
  assert.equal(draft.status, 'draft');
  assert.equal(await assign(technician.id), 'assigned');
  assert.equal(await assign(null), 'draft');
  await assign(technician.id);
  assert.equal((await technician.post(`${path}/start`)).status, 'in_progress');
  await refusal(assign(null), 409, 'order_needs_assignee');
  assert.equal(await assign(manager.id), 'in_progress');

  await fieldRefusal(manager.post(`${path}/cancel`), 'reason', 'required');
  const { status, timeline } = await manager.post(`${path}/cancel`, { reason: 'Boiler replaced' });
  assert.equal(status, 'cancelled');
  await refusal(assign(technician.id), 409, 'order_closed');
  assert.deepEqual(
    timeline.slice(-3).map(({ user_name, kind, details }) => [user_name, kind, details]),
    [
      [technician.name, 'started', {}],
      [manager.name, 'changed', { assignee: { from: technician.name, to: manager.name } }],
      [manager.name, 'cancelled', { reason: 'Boiler replaced' }],
    ],
  );
});

test('an order’s device is its customer’s', async () => {
  const { manager, addOrder, addCustomer } = await newFirm();
  const change = manager.patch(`/orders/${(await addOrder()).id}`, {
    customer_id: (await addCustomer()).id,
  });
  await fieldRefusal(change, 'device_id', 'other_customers_device');
});

test('twenty orders created at once get twenty numbers in a row', async (t) => {
  setClock(t, '2027-05-01T12:00Z');
  const { addOrder, addDevice } = await newFirm();
  const device = await addDevice();
  await refusal(addOrder({ device, assignee_id: randomUUID() }), 404, 'not_found');
  const items = await Promise.all(Array.from({ length: 20 }, () => addOrder({ device })));
  const expected = items.map((order, index) => `2027-${String(index + 1).padStart(4, '0')}`);
  assert.deepEqual(numbersOf({ items }).sort(), expected);
});

test('numbers widen after 9999, and restart with the company’s new year', async (t) => {
  const moveClock = setClock(t, '2026-12-31T10:59Z');
  const { manager, addOrder } = await newFirm({ time_zone: 'Pacific/Auckland' });
  const { id } = await addOrder();
  await server.db
    .updateTable('orders')
    .set((eb) => ({ number: '2026-9999', position: eb('position', '+', 9998) }))
    .where('id', '=', id)
    .execute();
  await addOrder();
  moveClock('2026-12-31T11:00Z');
  assert.equal((await addOrder()).order_date, '2027-01-01');
  await manager.put('/company', { ...COMPANY, time_zone: 'Pacific/Honolulu' });
  await addOrder();
  assert.deepEqual(numbersOf(await manager.get('/orders')), [
    '2027-0001',
    '2026-10001',
    '2026-10000',
    '2026-9999',
  ]);
});

test('delay and warranty go by the company’s day', async (t) => {
  const moveClock = setClock(t, '2027-07-01T09:59Z');
  const { manager, addOrder, addDevice } = await newFirm({ time_zone: 'Pacific/Honolulu' });
  const device = await addDevice({ warranty_end: '2027-06-30' });
  const order = await addOrder({ device, due_date: '2027-06-30' });
  assertFields(order, { delayed: false, warranty_status: 'active', is_warranty: false });

  moveClock('2027-07-01T10:00Z');
  assertFields(await manager.get(`/orders/${order.id}`), {
    delayed: true,
    warranty_status: 'active',
  });
  assertFields(await manager.get(`/devices/${device.id}`), {
    warranty_end: '2027-06-30',
    warranty_status: 'expired',
  });
  assert.equal((await manager.get('/dashboard')).delayed, 1);
});

test('a create sent again changes nothing, and with other content is refused', async () => {
  const { manager, addOrder, addDevice, addItem } = await newFirm();
  const fields = { id: randomUUID(), device: await addDevice() };
  const [first, second] = await Promise.all([addOrder(fields), addOrder(fields)]);
  assert.deepEqual(second, first);
  await manager.patch(`/orders/${first.id}`, { description: 'Changed since' });
  assert.equal((await addOrder(fields)).description, 'Changed since');
  await refusal(addOrder({ ...fields, priority: 'urgent' }), 409, 'id_in_use');
  assert.equal((await manager.get('/orders')).items.length, 1);

  const item = await addItem({ qty: 0 });
  const id = randomUUID();
  const receive = (delta) =>
    manager.post(`/stock/${item.id}/movements`, { id, delta, reason: 'receipt' });
  assert.deepEqual(await receive(5), await receive('5.000'));
  assert.equal((await manager.get(`/stock/${item.id}`)).qty, '5');
});

test('lists filter, and page without gaps or repeats', async () => {
  const { manager, technician, addOrder } = await newFirm();
  const early = await addOrder({ due_date: '2027-01-31', priority: 'urgent' });
  const late = await addOrder({ due_date: '2027-02-01', assignee_id: technician.id });
  const last = await addOrder({ due_date: '2027-02-02' });
  const list = async (query) => numbersOf(await manager.get(`/orders?${query}`));
  assert.deepEqual(await list('status=&priority=urgent&assignee=&from=&to='), [early.number]);
  assert.deepEqual(await list('status=assigned'), [late.number]);
  assert.deepEqual(await list(`assignee=${technician.id}`), [late.number]);
  assert.deepEqual(await list('from=2027-01-31&to=2027-02-01'), [late.number, early.number]);

  const page = await manager.get('/orders?limit=2');
  await addOrder();
  const rest = await manager.get(`/orders?limit=2&cursor=${page.next_cursor}`);
  assert.deepEqual(
    [...numbersOf(page), ...numbersOf(rest)],
    [last.number, late.number, early.number],
  );
  assert.equal(rest.next_cursor, null);

  const seen = [];
  for (let cursor = ''; cursor !== null;) {
    const customers = await manager.get(`/customers?limit=1&cursor=${cursor}`);
    seen.push(customers.items[0].id);
    cursor = customers.next_cursor;
  }
  assert.deepEqual([seen.length, new Set(seen).size], [4, 4]);
});

test('search ignores case, accents and spacing, and follows edits', async () => {
  const { manager, addOrder, addCustomer, addDevice } = await newFirm();
  await addOrder();
  const customer = await addCustomer({
    name: 'Łucja Čović',
    phone: '+34 600 11 22 33',
    address: 'Große Straße 7',
  });
  const order = await addOrder({
    device: await addDevice({ customer_id: customer.id, serial: 'AB-99 71' }),
  });
  const found = async (path, text) =>
    (await manager.get(`${path}?q=${encodeURIComponent(text)}`)).items.map(({ id }) => id);
  for (const text of ['COVIC lucja', '600112233', '600 112', 'grosse str', 'ab9971', '99-71']) {
    assert.deepEqual(await found('/customers', text), [customer.id], text);
    assert.deepEqual(await found('/orders', text), [order.id], text);
  }
  assert.deepEqual(await found('/orders', order.number), [order.id]);
  assert.deepEqual(await found('/orders', '%'), []);

  await manager.patch(`/customers/${customer.id}`, { name: 'Иван Петров' });
  assert.deepEqual(await found('/orders', 'ПЕТРОВ'), [order.id]);
  assert.deepEqual(await found('/orders', 'covic'), []);
});

test('many orders are reassigned together or not at all, and the workload shows it', async () => {
  const { manager, technician, addPerson, addOrder, startedOrder, complete } = await newFirm();
  const relief = await addPerson({ role: 'external' });
  const open = [
    await startedOrder({ priority: 'urgent' }),
    await addOrder({ assignee_id: technician.id, due_date: '2030-05-05' }),
  ];
  const closed = await complete(await startedOrder());
  const reassign = (orders) =>
    manager.post('/orders/reassign', {
      order_ids: orders.map(({ id }) => id),
      assignee_id: relief.id,
    });
  const loadOf = async (person) =>
    (await manager.get('/workload?date=2030-05-05')).items.find(({ id }) => id === person.id);

  await refusal(reassign([...open, closed]), 409, 'order_closed');
  assertFields(await loadOf(relief), { open: 0, role: 'external' });
  await reassign(open);
  assertFields(await loadOf(relief), { open: 2, urgent: 1, due_on_date: 1 });
  assertFields(await loadOf(technician), { open: 0 });
});

test('the manager sees a hold, and whether the assignee’s device has the order', async () => {
  const { manager, technician, addOrder } = await newFirm();
  const { id } = await addOrder({ assignee_id: technician.id });
  const path = `/orders/${id}`;
  await manager.post('/orders/received', { order_ids: [id] });
  assert.equal((await manager.get(path)).received_at, null);
  await technician.post('/orders/received', { order_ids: [id] });
  await technician.post(`${path}/hold`, { reason: 'Nobody home' });

  const [waiting] = (await manager.get('/orders?view=attention')).items;
  assertFields(waiting, { id, status: 'assigned', hold_reason: 'Nobody home' });
  assert.ok(waiting.received_at);
  assert.equal((await manager.patch(path, { assignee_id: manager.id })).received_at, null);
  assert.equal((await manager.post(`${path}/resume`)).hold_reason, null);
});

test('the currency is fixed once an order exists', async () => {
  const { manager, addOrder } = await newFirm();
  const company = await manager.put('/company', {
    ...(await manager.get('/company')),
    currency: 'chf',
  });
  assert.equal(company.currency, 'CHF');
  await addOrder();
  await refusal(manager.put('/company', COMPANY), 409, 'currency_fixed');
});
