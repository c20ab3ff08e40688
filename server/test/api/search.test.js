import assert from 'node:assert/strict';
import { test } from 'node:test';
import { newFirm } from '../support/api.js';

// More than the search index offers as candidates at once.
const MANY = 230;

const everyPage = async (client, path, query) => {
  const items = [];
  let cursor = '';
  do {
    const page = await client.get(`${path}?${new URLSearchParams({ ...query, cursor })}`);
    items.push(...page.items);
    cursor = page.next_cursor;
  } while (cursor);
  return items.map(({ id }) => id);
};

test('a word in hundreds of orders finds each once, newest first, under any filter', async () => {
  const { manager, technician, addDevice, addOrder } = await newFirm();
  const device = await addDevice();
  const oldest = await addOrder({ device, description: 'Leaking', assignee_id: technician.id });
  const ids = [oldest.id];
  for (let count = 1; count < MANY; count += 1) {
    ids.unshift((await addOrder({ device, description: 'Leaking valve' })).id);
  }
  await addOrder({ device, description: 'Leap, break in king' });

  for (const limit of [7, 199, 200, 500]) {
    assert.deepEqual(await everyPage(manager, '/orders', { q: 'leaking', limit }), ids);
  }
  assert.deepEqual(await everyPage(manager, '/orders', { q: 'leak', status: 'assigned' }), [
    oldest.id,
  ]);
  assert.deepEqual(await everyPage(technician, '/orders', { q: 'leak' }), [oldest.id]);
});

test('a word in hundreds of customers finds them all', async () => {
  const { manager, addCustomer } = await newFirm();
  const ids = [];
  while (ids.length < MANY) ids.push((await addCustomer({ name: `Flat ${1000 + ids.length}` })).id);
  assert.deepEqual(await everyPage(manager, '/customers', { q: 'flat' }), ids);
  assert.deepEqual(await everyPage(manager, '/customers', { q: 'fl 1229' }), [ids.at(-1)]);
});

test('search follows a change of name, in any script and in one company only', async () => {
  const [firm, other] = [await newFirm(), await newFirm()];
  await other.addOrder({ description: 'Петрова' });
  const order = await firm.addOrder();
  const found = async (q) => [
    ...(await everyPage(firm.manager, '/orders', { q })),
    ...(await everyPage(firm.manager, '/customers', { q })),
  ];
  assert.deepEqual(await found('bakery'), [order.id, order.customer_id]);
  assert.deepEqual(await found('петров'), []);

  await firm.manager.patch(`/customers/${order.customer_id}`, { name: 'Анна Петрова' });
  assert.deepEqual(await found('bakery'), []);
  assert.deepEqual(await found('"ЕТРОВ" ан*'), [order.id, order.customer_id]);
  assert.deepEqual(await found('𐐀𐐁𐐂 OR NEAR(петров)'), []);
});

test('a device is found by its serial as it stands', async () => {
  const { manager, addDevice } = await newFirm();
  await addDevice({ serial: 'AB-100200' });
  const { id } = await addDevice({ serial: 'AB-100300' });
  assert.deepEqual(await everyPage(manager, '/devices', { q: 'ab1003' }), [id]);
  await manager.patch(`/devices/${id}`, { serial: 'CD 77' });
  assert.deepEqual(await everyPage(manager, '/devices', { q: 'ab1003' }), []);
  assert.deepEqual(await everyPage(manager, '/devices', { q: 'cd77' }), [id]);
});

test('any part of a word finds it, and its pieces in another order do not', async () => {
  const { manager, addCustomer } = await newFirm();
  const word = 'abcdеж7hijk';
  const { id } = await addCustomer({ address: word });
  for (let from = 0; from < word.length; from += 1) {
    for (let to = from + 1; to <= word.length; to += 1) {
      assert.deepEqual(await everyPage(manager, '/customers', { q: word.slice(from, to) }), [id]);
    }
  }
  await manager.patch(`/customers/${id}`, { address: `${word.slice(4)} ${word.slice(0, 5)}` });
  assert.deepEqual(await everyPage(manager, '/customers', { q: word.slice(0, 9) }), []);
});

test('a search whose characters fold to hundreds of words is answered', async () => {
  const { manager } = await newFirm();
  assert.deepEqual(await everyPage(manager, '/orders', { q: 'ﷺ'.repeat(200) }), []);
});
