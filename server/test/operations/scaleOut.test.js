import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { signedOrder } from '../support/coreJob.js';
import { foundFirm, PASSWORD } from '../support/firm.js';
import { at, POSTGRES, serve } from '../support/stores.js';

const statusesOf = (replies) => replies.map(({ status }) => status).sort();

test('two processes on one PostgreSQL behave as one', { skip: POSTGRES.skip }, async (t) => {
  const store = await POSTGRES.make();
  const servers = await Promise.all([serve(t, store), serve(t, store)]);
  const firm = await foundFirm(servers[0].url, { link: servers[1].link });
  const { manager, technician } = firm;

  /** Makes `count` calls at once, through the processes in turn. */
  const race = (person, count, call) =>
    Promise.all(
      Array.from({ length: count }, (_, turn) => call(at(servers[turn % 2], person), turn)),
    );

  await t.test('order numbers have no gap or repeat', async () => {
    const { id, customer_id } = await firm.addDevice();
    const order = { customer_id, device_id: id, description: 'Leak', due_date: '2027-01-01' };
    const orders = await race(manager, 20, (api) =>
      api.post('/orders', { ...order, priority: 'normal' }),
    );
    assert.deepEqual(
      orders.map(({ number }) => Number(number.split('-')[1])).sort((a, b) => a - b),
      orders.map((_, index) => index + 1),
    );
  });

  await t.test('the last parts are sold once, and the PDF is the same through both', async () => {
    const item = await firm.addItem({ qty: '3' });
    const orders = [];
    while (orders.length < 8) orders.push(await signedOrder(firm, item, '1'));
    const replies = await race(technician, 8, (api, turn) =>
      api.call('POST', `${orders[turn].path}/complete`, orders[turn].signed),
    );
    assert.deepEqual(statusesOf(replies), [200, 200, 200, 409, 409, 409, 409, 409]);
    assert.equal((await manager.get(`/stock/${item.id}`)).qty, '0');

    const { path } = orders[replies.findIndex(({ status }) => status === 200)];
    const [one, other] = await race(manager, 2, (api) => api.get(`${path}/pdf`));
    assert.deepEqual(one, other);
  });

  await t.test('one of several overlapping time entries is kept', async () => {
    const replies = await race(technician, 4, (api, turn) =>
      api.call('POST', '/time-entries', {
        date: '2026-03-02',
        start: `08:0${turn}`,
        end: '12:00',
        break_min: 0,
      }),
    );
    assert.deepEqual(statusesOf(replies), [201, 409, 409, 409]);
  });

  await t.test('a retry that reaches the other process adds nothing', async () => {
    const { id } = await firm.addOrder({ assignee_id: technician.id });
    const line = { id: randomUUID(), km: '12' };
    await race(technician, 6, (api) => api.post(`/orders/${id}/travel`, line));
    assert.equal((await technician.get(`/orders/${id}`)).travel.length, 1);
  });

  await t.test('failed sign-ins count together', async () => {
    const { email } = await firm.addPerson();
    const signIn = (password) => (api) => api.call('POST', '/auth/login', { email, password });
    const guesses = statusesOf(await race({}, 14, signIn('not-the-password')));
    assert.deepEqual(guesses, [...Array(10).fill(401), ...Array(4).fill(429)]);
    assert.deepEqual(statusesOf(await race({}, 2, signIn(PASSWORD))), [429, 429]);
  });

  await t.test('a sign-out holds in both', async () => {
    await race(technician, 2, (api) => api.get('/me'));
    await technician.post('/auth/logout');
    const replies = await race(technician, 2, (api) => api.call('GET', '/me'));
    assert.deepEqual(statusesOf(replies), [401, 401]);
  });
});
