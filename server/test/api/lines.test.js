import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { LIMITS } from '../../../domain/limits.js';
import { assertFields, fieldRefusal, newFirm, refusal, setClock } from '../support/api.js';
import { COMPANY } from '../support/firm.js';
import { pdfText } from '../support/pdf.js';

const queued = (fields) => ({ id: randomUUID(), queued_at: new Date().toISOString(), ...fields });
const queuedChange = (fields) => ({
  change_id: randomUUID(),
  queued_at: new Date().toISOString(),
  ...fields,
});

test('VAT is rounded once, on the subtotal, and follows the rate while the order is open', async () => {
  const { manager, technician, addService, startedOrder } = await newFirm();
  const [service, { path }] = [await addService({ price: '10.03' }), await startedOrder()];
  for (let line = 0; line < 3; line += 1)
    await technician.post(`${path}/services`, { service_id: service.id, qty: 1 });
  assertFields(await technician.get(path), { subtotal: '30.09', vat: '6.02', total: '36.11' });
  await manager.put('/company', { ...COMPANY, vat_rate: '7.7' });
  assertFields((await technician.get('/orders')).items[0], { vat: '2.32', total: '32.41' });
});

test('each line is rounded to cents, the same in the API and the record', async () => {
  const { technician, addItem, startedOrder, complete } = await newFirm({ km_rate: 0.45 });
  const [item, order] = [await addItem({ price: 12.35 }), await startedOrder()];
  assertFields(await technician.post(`${order.path}/parts`, { item_id: item.id, qty: 1.5 }), {
    amount: '18.53',
  });
  assertFields(await technician.post(`${order.path}/travel`, { km: '12.500' }), {
    km: '12.5',
    cost: '5.63',
  });
  assert.equal((await complete(order)).subtotal, '24.16');
  assert.match(await pdfText(await technician.get(`${order.path}/pdf`)), /24\.16/);
});

test('a corrected or cancelled line moves the totals and the reserve, and stays in the timeline', async () => {
  const { manager, technician, addItem, startedOrder } = await newFirm();
  const [item, { path }] = [await addItem({ qty: 1 }), await startedOrder()];
  const add = (qty) => technician.post(`${path}/parts`, { item_id: item.id, qty });
  const reserved = async () => (await manager.get(`/stock/${item.id}`)).reserved;
  const [kept, wrong] = [await add(1), await add(4)];
  await fieldRefusal(add(0), 'qty', 'not_positive');

  await technician.patch(`${path}/parts/${kept.id}`, { qty: 2 });
  await technician.post(`${path}/parts/${wrong.id}/cancel`);
  await technician.post(`${path}/parts/${wrong.id}/cancel`);

  await refusal(technician.patch(`${path}/parts/${wrong.id}`, { qty: 1 }), 409, 'line_cancelled');
  const { parts, subtotal, timeline } = await manager.get(path);
  assert.deepEqual([parts.length, subtotal, await reserved()], [1, '30.00', '2']);
  assertFields(timeline.at(-2).details, { line_id: kept.id, from: '1', qty: '2' });
  assertFields(timeline.at(-1), { kind: 'line_cancelled', user_id: technician.id });
  await manager.post(`${path}/cancel`, { reason: 'Not needed' });
  assert.equal(await reserved(), '0');
});

test('a write that is sent again is made once, even after later changes', async () => {
  const { manager, technician, startedOrder, complete } = await newFirm();
  const order = await startedOrder();
  const trip = queued({ km: 10 });
  const [path, change] = [`${order.path}/travel`, queuedChange({ km: 20 })];
  await Promise.all([technician.post(path, trip), technician.post(path, trip)]);
  await technician.patch(`${path}/${trip.id}`, change);
  await manager.patch(`${path}/${trip.id}`, { km: 30 });
  await technician.patch(`${path}/${trip.id}`, change);
  await complete(order);

  assert.equal((await technician.call('POST', path, { ...trip, rate: '9' })).status, 201);
  await refusal(technician.post(path, { ...trip, km: 11 }), 409, 'id_in_use');
  const { travel, late_lines, timeline } = await manager.get(order.path);
  assert.deepEqual([travel.map(({ km }) => km), late_lines], [['30'], false]);
  assert.deepEqual(
    timeline.slice(2, 4).map(({ id }) => id),
    [trip.id, change.change_id],
  );
});

test('a queued line keeps the price that was shown only if it was real in the last 30 days', async (t) => {
  const moveClock = setClock(t, '2027-03-01T12:00Z');
  const { manager, technician, addService, startedOrder } = await newFirm();
  const [service, { path }] = [await addService({ price: 60 }), await startedOrder()];
  await manager.patch(`/services/${service.id}`, { price: 70 });
  await manager.put('/company', { ...COMPANY, km_rate: '0.6' });
  const priceOf = async (fields) =>
    (await technician.post(`${path}/services`, { service_id: service.id, qty: 1, ...fields }))
      .unit_price;

  moveClock('2027-03-31T11:00Z');
  assert.equal(await priceOf(queued({ unit_price: 60 })), '60.00');
  assert.equal((await manager.get(path)).timeline.at(-1).details.older_price, true);
  assert.equal(
    (await technician.post(`${path}/travel`, queued({ km: 1, rate: 0.5 }))).rate,
    '0.50',
  );
  assert.equal(await priceOf({ unit_price: 60 }), '70.00');
  assert.equal(await priceOf(queued({ unit_price: 1 })), '70.00');
  moveClock('2027-03-31T13:00Z');
  assert.equal(await priceOf(queued({ unit_price: 60 })), '70.00');
});

test('queued lines reach a reassigned order for seven days, and show no more of it', async (t) => {
  const moveClock = setClock(t, '2027-03-01T12:00Z');
  const { manager, technician, startedOrder } = await newFirm();
  const { path } = await startedOrder();
  await manager.patch(path, { assignee_id: manager.id });
  const managersTrip = await manager.post(`${path}/travel`, { km: 1 });

  moveClock('2027-03-08T11:00Z');
  const trip = await technician.post(`${path}/travel`, queued({ km: 10 }));
  await technician.patch(`${path}/travel/${trip.id}`, queuedChange({ km: 12 }));
  await refusal(
    technician.post(`${path}/travel/${managersTrip.id}/cancel`, queuedChange()),
    404,
    'not_found',
  );
  await refusal(technician.post(`${path}/travel`, { km: 10 }), 404, 'not_found');
  await refusal(technician.get(path), 404, 'not_found');
  moveClock('2027-03-08T13:00Z');
  await refusal(technician.post(`${path}/travel`, queued({ km: 10 })), 404, 'not_found');

  const order = await manager.get(path);
  assertFields(order, { subtotal: '6.50', late_lines: true });
  assertFields(order.timeline.at(-1), { user_id: technician.id, kind: 'line_changed' });
});

test('queued lines that find the order closed are kept aside for the manager', async () => {
  const { manager, technician, addItem, startedOrder, complete } = await newFirm();
  const [item, order] = [await addItem(), await startedOrder()];
  await complete(order);
  const part = queued({ item_id: item.id, qty: 1 });
  const statusOf = async (...call) => (await technician.call(...call)).status;

  assert.equal(await statusOf('POST', `${order.path}/parts`, part), 202);
  assert.equal(await statusOf('POST', `${order.path}/parts`, part), 202);
  assert.equal(
    await statusOf('PATCH', `${order.path}/parts/${part.id}`, queuedChange({ qty: 3 })),
    202,
  );

  const { parts, total, timeline } = await manager.get(order.path);
  assert.deepEqual([parts, total], [[], '0.00']);
  const keptAside = timeline.filter(({ kind }) => kind === 'kept_aside');
  assert.deepEqual(
    keptAside.map(({ details }) => `${details.qty} ${details.name}`),
    ['1 Burner gasket', '3 Burner gasket'],
  );
  assertFields(await manager.get(`/stock/${item.id}`), { qty: '100', reserved: '0' });
  assert.equal((await manager.get('/dashboard')).attention, 1);
  await manager.post(`${order.path}/reviewed`);
  assert.equal((await manager.get('/dashboard')).attention, 0);
});

test('a retired item is refused, unless it was fitted while offline', async () => {
  const { manager, technician, addItem, startedOrder } = await newFirm();
  const [item, { path }] = [await addItem(), await startedOrder()];
  await manager.patch(`/stock/${item.id}`, { active: false });
  const part = { item_id: item.id, qty: 1 };
  await refusal(technician.post(`${path}/parts`, part), 409, 'record_inactive');
  assert.equal((await technician.post(`${path}/parts`, queued(part))).amount, '15.00');
});

test('the last visit’s km is offered for the same site only', async () => {
  const { technician, addDevice, startedOrder, complete } = await newFirm();
  const device = await addDevice({ site_address: '2 Canal Walk' });
  const atSite = (site_address) => addDevice({ customer_id: device.customer_id, site_address });
  const visit = await startedOrder({ device });
  await technician.post(`${visit.path}/travel`, { km: 18 });
  await complete(visit);
  assert.equal((await startedOrder({ device: await atSite('2 Canal Walk') })).last_km, '18');
  assert.equal((await startedOrder({ device: await atSite('18 Park Row') })).last_km, null);
});

test('an order refuses more lines or money than its limits', async () => {
  const { technician, addService, startedOrder } = await newFirm();
  const [service, { path }] = [await addService({ price: LIMITS.price }), await startedOrder()];
  await refusal(
    technician.post(`${path}/services`, { service_id: service.id, qty: LIMITS.quantity }),
    409,
    'order_too_large',
  );
  for (let line = 0; line < LIMITS.linesPerOrder; line += 1)
    await technician.post(`${path}/travel`, { km: 1 });
  await refusal(technician.post(`${path}/travel`, { km: 1 }), 409, 'order_too_large');
});
