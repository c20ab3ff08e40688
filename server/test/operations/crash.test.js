import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import { completedOrder, signedOrder } from '../support/coreJob.js';
import { pdfText } from '../support/pdf.js';
import { freePort } from '../support/programs.js';
import { at, POSTGRES, serve, serveFirm, SQLITE } from '../support/stores.js';

const ROUNDS = Number(process.env.KILL_ROUNDS ?? 3);
const ORDERS_PER_ROUND = 4;
const OPENING_STOCK = 100_000;

/** Completes orders in turn, is killed a little after the first, and gives those that were confirmed. */
const completeUntilKilled = async (server, technician, [first, ...others], delayMs) => {
  const confirmed = new Set();
  const complete = async ({ id, path, signed }) => {
    await technician.post(`${path}/complete`, signed);
    confirmed.add(id);
  };
  await complete(first);
  const killing = pause(delayMs).then(() => server.stop('SIGKILL'));
  await Promise.allSettled(others.map(complete));
  await killing;
  return confirmed;
};

for (const { name, skip, make } of [SQLITE, POSTGRES]) {
  test(`a completed order and its PDF survive a kill on ${name}`, { skip }, async (t) => {
    const store = await make(t);
    const { server, firm } = await serveFirm(t, store);
    const order = await completedOrder(firm);
    await server.stop('SIGKILL');

    const manager = at(await serve(t, store), firm.manager);
    assert.deepEqual(await manager.get(`${order.path}/pdf`), order.pdf);
    assert.equal((await manager.get('/dashboard')).earnings, '132.00');
    assert.equal((await manager.get(`/stock/${order.item.id}`)).qty, '3');
  });

  test(`a kill during completion leaves all of it or none on ${name}`, { skip }, async (t) => {
    const store = await make(t);
    store.flags.push('--port', `${await freePort()}`);
    const started = await serveFirm(t, store);
    const { firm } = started;
    const { manager, technician } = firm;
    let { server } = started;
    let interrupted = 0;

    for (let round = 0; round < ROUNDS; round += 1) {
      const item = await firm.addItem({ qty: `${OPENING_STOCK}` });
      const orders = [];
      while (orders.length < ORDERS_PER_ROUND) orders.push(await signedOrder(firm, item, '1'));
      const confirmed = await completeUntilKilled(server, technician, orders, (round * 7) % 40);
      server = await serve(t, store);

      const movements = (await manager.get(`/stock/${item.id}/movements`)).items;
      const drawnFor = movements.map(({ order_id }) => order_id).filter(Boolean);
      const { qty, reserved } = await manager.get(`/stock/${item.id}`);
      assert.equal(Number(qty), OPENING_STOCK - drawnFor.length);
      assert.equal(Number(reserved), ORDERS_PER_ROUND - drawnFor.length);

      for (const { id, path, signed } of orders) {
        const { status, pdf_key, timeline, number } = await technician.get(path);
        const isDone = status === 'completed';
        const traces = [pdf_key, drawnFor.includes(id), timeline.at(-1).kind === 'completed'];
        assert.deepEqual(traces.map(Boolean), [isDone, isDone, isDone]);
        assert.ok(isDone || !confirmed.has(id));
        if (!isDone) interrupted += 1;
        await technician.post(`${path}/complete`, signed);
        assert.ok((await pdfText(await technician.get(`${path}/pdf`))).includes(number));
      }
      assert.equal(
        Number((await manager.get(`/stock/${item.id}`)).qty),
        OPENING_STOCK - orders.length,
      );
    }
    t.diagnostic(`${ROUNDS} kills interrupted ${interrupted} completions`);
  });
}
