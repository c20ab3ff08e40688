import assert from 'node:assert/strict';
import { test } from 'node:test';
import { API_ROUTES } from '../../src/app.js';
import { assertFields, newFirm, refusal, server } from '../support/api.js';
import { clientFor } from '../support/client.js';
import { callsOf, stockedFirm } from '../support/everyRoute.js';

const CALLERS = {
  'the manager': (firm) => firm.manager,
  'the technician who has the order': (firm) => firm.worker,
  'a provider who has the order': (firm) => firm.worker,
  'another technician': (firm) => firm.addPerson(),
  'another company’s manager': async () => (await newFirm()).manager,
};

const guardedCalls = (firm) =>
  Object.entries(callsOf(firm))
    .map(([route, [outcomes, path, body]]) => ({
      route,
      outcomes,
      call: [route.split(' ')[0], path, body],
    }))
    .filter(({ outcomes }) => outcomes !== 'public');

test('the table lists every route, and none deletes', async () => {
  const routes = API_ROUTES.map(({ route }) => route).sort();
  assert.deepEqual(Object.keys(callsOf(await stockedFirm())).sort(), routes);
  assert.deepEqual(
    routes.filter((route) => route.startsWith('DELETE')),
    [],
  );
});

test('without a sign-in, every route but the public ones answers 401', async () => {
  for (const { route, call } of guardedCalls(await stockedFirm())) {
    assert.equal((await clientFor(server.url, 'unknown').call(...call)).status, 401, route);
  }
});

for (const [column, [who, findCaller]] of Object.entries(CALLERS).entries()) {
  test(`every route, as ${who}`, async () => {
    const firm = await stockedFirm(who.includes('provider') && { role: 'external' });
    const caller = await findCaller(firm);
    const ownsOrders = column < 3;
    for (const { route, outcomes, call } of guardedCalls(firm)) {
      const { status, body } = await caller.call(...call);
      assert.equal(
        status < 300 ? 'ok' : String(status),
        outcomes.split(' ')[column],
        `${route} ${body.message}`,
      );
      if (status === 403) assert.equal(body.code, 'forbidden', route);
      if (ownsOrders) continue;
      const text = Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body);
      const { id, customer_id, device_id } = firm.order;
      for (const secret of [id, customer_id, device_id, firm.completed.id, firm.worker.id]) {
        assert.ok(!text.includes(secret), `${route} shows another’s record`);
      }
    }
  });
}

test('a device that two technicians serviced shows each only their own work', async () => {
  const { manager, technician, addPerson, addDevice, addItem, startedOrder, complete } =
    await newFirm();
  const [device, item, other] = [await addDevice(), await addItem(), await addPerson()];
  const first = await startedOrder({ device, description: 'Whistling valve' });
  await technician.post(`${first.path}/parts`, { item_id: item.id, qty: 1 });
  await complete(first);
  const second = await startedOrder({ device }, other);

  assert.equal((await manager.get(`/devices/${device.id}`)).history.length, 1);
  assert.deepEqual((await other.get(`/devices/${device.id}`)).history, []);
  assert.deepEqual((await other.get(second.path)).device.history, []);
  assert.deepEqual((await other.get('/orders?q=whistling')).items, []);
  assert.deepEqual((await other.get(`/orders?assignee=${technician.id}`)).items, []);
  await refusal(other.get(`${first.path}/pdf`), 404, 'not_found');
  const [movement] = (await other.get(`/stock/${item.id}/movements`)).items;
  assertFields(movement, { delta: '-1', order_id: null, order_number: null, user_name: null });
});

test('a technician sees only the devices of their orders, and changes only the work note', async () => {
  const { technician, addDevice, startedOrder } = await newFirm();
  const order = await startedOrder();
  await addDevice({ customer_id: order.customer_id });
  const { devices } = await technician.get(`/customers/${order.customer_id}`);
  assert.deepEqual(
    devices.map(({ id }) => id),
    [order.device_id],
  );
  await refusal(technician.patch(order.path, { is_warranty: true }), 403, 'forbidden');
});

test('a provider lists stock and draws parts only where the manager allows it', async () => {
  const { manager, addPerson, addItem, startedOrder, complete } = await newFirm();
  const [provider, item] = [await addPerson({ role: 'external' }), await addItem()];
  const [order, otherOrder] = [await startedOrder({}, provider), await startedOrder({}, provider)];
  const draw = ({ path }) => provider.post(`${path}/parts`, { item_id: item.id, qty: 1 });
  await refusal(provider.get('/stock'), 403, 'forbidden');
  assert.deepEqual((await provider.get('/sync')).stock, []);

  await manager.patch(order.path, { parts_allowed: true });
  assert.equal((await provider.get('/stock')).items.length, 1);
  await draw(order);
  await refusal(draw(otherOrder), 403, 'forbidden');

  await complete(order, provider);
  await refusal(provider.get('/stock'), 403, 'forbidden');
});

test('no record of another company can be named in a write', async () => {
  const [ours, theirs] = [await newFirm(), await stockedFirm()];
  const order = await ours.startedOrder();
  const { manager } = ours;
  for (const call of [
    () => manager.patch(order.path, { assignee_id: theirs.worker.id }),
    () => manager.post(`${order.path}/parts`, theirs.lineBodies.parts),
    () => manager.post(`${order.path}/services`, theirs.lineBodies.services),
    () => manager.patch(`${order.path}/parts/${theirs.lines.parts.id}`, { qty: 9 }),
    () =>
      manager.post('/time-entries', {
        date: '2027-03-01',
        start: '08:00',
        end: '09:00',
        order_id: theirs.order.id,
      }),
  ]) {
    await refusal(call(), 404, 'not_found');
  }
  await refusal(ours.addService({ id: theirs.service.id }), 409, 'id_in_use');
});
