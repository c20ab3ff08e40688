import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertFields, newFirm } from '../support/api.js';

/** Syncs as a device does, and gives the ids that each reply carried. */
const deviceOf = (person) => {
  let cursor = '';
  return async (watch = '') => {
    const reply = await person.get(`/sync?cursor=${cursor}&watch=${watch}`);
    cursor = reply.cursor;
    const ids = (list = []) => list.map(({ id }) => id);
    return {
      ...reply,
      orders: ids(reply.orders),
      stock: ids(reply.stock),
      services: ids(reply.services),
    };
  };
};

test('a sync sends everything once, then only what changed', async () => {
  const { manager, technician, addItem, addService, addOrder, startedOrder } = await newFirm();
  const [item, service] = [await addItem(), await addService()];
  await addItem();
  await addOrder();
  const [order, other] = [await startedOrder(), await startedOrder()];
  const sync = deviceOf(technician);

  const first = await sync();
  assert.deepEqual([first.full, first.orders.length, first.stock.length], [true, 2, 2]);
  assert.deepEqual(first.services, [service.id]);
  assert.equal((await sync()).changed, false);

  await technician.post(`${order.path}/parts`, { item_id: item.id, qty: 1 });
  assertFields(await sync(), { full: false, orders: [order.id], stock: [item.id], services: [] });
  await manager.patch(`/devices/${other.device_id}`, { access_note: 'Key under the mat' });
  assertFields(await sync(), { orders: [other.id], stock: [] });
  await manager.patch(order.path, { assignee_id: manager.id });
  assertFields(await sync(order.id), { order_ids: [other.id], orders: [] });
});

test('a completion resends the device’s other orders, and stays while watched', async () => {
  const { technician, addDevice, startedOrder, complete } = await newFirm();
  const device = await addDevice();
  const [done, next] = [await startedOrder({ device }), await startedOrder({ device })];
  const sync = deviceOf(technician);
  await sync();
  await complete(done);
  assertFields(await sync(), { order_ids: [next.id], orders: [next.id] });
  assertFields(await sync(done.id), { order_ids: [next.id, done.id], orders: [done.id] });
});

test('an open order is sent again when its assignee is deactivated', async () => {
  const { manager, technician, startedOrder } = await newFirm();
  const order = await startedOrder();
  const sync = deviceOf(manager);
  await sync(order.id);
  await manager.patch(`/users/${technician.id}`, { active: false });
  assertFields(await sync(order.id), { orders: [order.id] });
});

test('a device starts over when what it may see changes, or its cursor is unknown', async () => {
  const { manager, addPerson, addItem, startedOrder } = await newFirm();
  const [provider, item] = [await addPerson({ role: 'external' }), await addItem()];
  const order = await startedOrder({}, provider);
  const sync = deviceOf(provider);
  await sync();
  await manager.patch(order.path, { parts_allowed: true });
  assertFields(await sync(), { full: true, stock: [item.id] });
  await manager.patch(order.path, { parts_allowed: false });
  assertFields(await sync(), { full: true, stock: [] });
  assert.equal((await provider.get('/sync?cursor=unknown')).full, true);
});
