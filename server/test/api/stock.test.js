import assert from 'node:assert/strict';
import { test } from 'node:test';
import Big from 'big.js';
import fc from 'fast-check';
import { sum } from '../../../domain/decimal.js';
import { assertFields, fieldRefusal, newFirm, refusal } from '../support/api.js';

test('a quantity changes only by movements, and never goes below 0', async () => {
  const { manager, addItem } = await newFirm();
  const { id } = await addItem({ qty: '2.5', min_qty: 2 });
  const move = (delta, reason) => manager.post(`/stock/${id}/movements`, { delta, reason });
  await fieldRefusal(manager.patch(`/stock/${id}`, { qty: 9 }), 'qty', 'read_only');
  await fieldRefusal(move(-1, 'order'), 'reason', 'not_a_choice');
  await fieldRefusal(move(-1, 'receipt'), 'delta', 'not_positive');
  await refusal(move('-2.501', 'adjustment'), 409, 'not_enough_stock');
  assert.equal((await move('-0.5', 'adjustment')).delta, '-0.5');
  assertFields((await manager.get('/stock?low=true')).items[0], { id, qty: '2', low: true });
  assert.deepEqual((await manager.get('/stock?low=false')).items, []);
});

test('a SKU is unique within a company, whatever its case', async () => {
  const [ours, theirs] = [await newFirm(), await newFirm()];
  await ours.addItem({ sku: 'GSK-01' });
  await theirs.addItem({ sku: 'GSK-01' });
  await refusal(ours.addItem({ sku: 'gsk-01' }), 409, 'sku_in_use');
  await refusal(
    ours.manager.patch(`/stock/${(await ours.addItem()).id}`, { sku: 'GSK-01' }),
    409,
    'sku_in_use',
  );
});

const step = fc.record({
  action: fc.constantFrom('add', 'add', 'add', 'change', 'drop', 'adjust', 'complete', 'cancel'),
  order: fc.nat(2),
  item: fc.nat(1),
  qty: fc.integer({ min: 1, max: 4000 }).map((thousandths) => Big(thousandths).div(1000).toFixed()),
});

test('after any racing work, stock equals its movements and the reserve its open lines', async () => {
  const { manager, technician, addItem, startedOrder, complete } = await newFirm();
  const holds = async (batches) => {
    const items = [await addItem({ qty: 4 }), await addItem({ qty: 6 })];
    const orders = [await startedOrder(), await startedOrder(), await startedOrder()];
    const run = async ({ action, qty, ...at }) => {
      const { path } = orders[at.order];
      const { parts } = await manager.get(path);
      const [item, line] = [items[at.item], parts[at.item]];
      const actions = {
        add: () => technician.post(`${path}/parts`, { item_id: item.id, qty }),
        change: () => line && technician.patch(`${path}/parts/${line.id}`, { qty }),
        drop: () => line && technician.post(`${path}/parts/${line.id}/cancel`),
        adjust: () =>
          manager.post(`/stock/${item.id}/movements`, { delta: `-${qty}`, reason: 'adjustment' }),
        complete: () => complete(orders[at.order]),
        cancel: () => manager.post(`${path}/cancel`, { reason: 'Sample' }),
      };
      await actions[action]()?.catch((error) => assert.equal(error.status, 409, error.message));
    };
    for (const batch of batches) await Promise.all(batch.map(run));

    const final = await Promise.all(orders.map(({ path }) => manager.get(path)));
    for (const { id } of items) {
      const item = await manager.get(`/stock/${id}`);
      const movements = (await manager.get(`/stock/${id}/movements`)).items;
      const moved = (rows) => sum(rows.map(({ delta }) => delta));
      const onOrders = (wanted) =>
        sum(
          final
            .filter(({ status }) => status === wanted)
            .flatMap(({ parts }) => parts)
            .filter((part) => part.item_id === id)
            .map(({ qty }) => qty),
        );
      assert.ok(Big(item.qty).gte(0));
      assert.equal(item.qty, moved(movements).toFixed());
      assert.equal(item.reserved, onOrders('in_progress').toFixed());
      assert.ok(
        moved(movements.filter(({ reason }) => reason === 'order'))
          .neg()
          .eq(onOrders('completed')),
      );
    }
  };
  const batches = fc.array(fc.array(step, { minLength: 1, maxLength: 4 }), {
    minLength: 4,
    maxLength: 8,
  });
  await fc.assert(fc.asyncProperty(batches, holds), { seed: 2027, numRuns: 15 });
});
