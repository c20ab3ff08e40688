import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import Big from 'big.js';
import fc from 'fast-check';
import Papa from 'papaparse';
import { sum } from '../../../domain/decimal.js';
import { orderTotals } from '../../../domain/totals.js';
import { assertFields, fieldRefusal, newFirm, setClock, server } from '../support/api.js';
import { pdfText } from '../support/pdf.js';

const MARCH = 'from=2027-03-01&to=2027-03-31';

const csvRows = async (manager) => {
  const text = (await manager.get(`/reports/orders.csv?${MARCH}`)).toString();
  return Papa.parse(text, { header: true, skipEmptyLines: 'greedy' }).data;
};

test('a warranty order is a cost, outside turnover and earnings', async (t) => {
  setClock(t, '2027-03-10T12:00Z');
  const { manager, technician, addService, startedOrder, complete } = await newFirm();
  const service = await addService();
  for (const is_warranty of [true, false]) {
    const order = await startedOrder({ is_warranty });
    await technician.post(`${order.path}/services`, { service_id: service.id, qty: 1 });
    await technician.post(`${order.path}/travel`, { km: 10 });
    await complete(order);
  }
  await technician.post('/time-entries', { date: '2027-03-10', start: '08:00', end: '09:30' });
  await manager.patch(`/users/${technician.id}`, { active: false });

  const report = await manager.get(`/reports?${MARCH}`);
  assertFields(report, {
    turnover: '65.00',
    vat: '13.00',
    earnings: '78.00',
    warranty_cost: '65.00',
    km: '20',
  });
  assertFields(report.services[0], { qty: '2', amount: '120.00' });
  assertFields(report.technicians[0], {
    id: technician.id,
    orders: 2,
    hours: '1.5',
    turnover: '65.00',
    km: '20',
  });
});

test('an order counts in the company’s month of its completion, for its last assignee', async (t) => {
  const moveClock = setClock(t, '2027-03-31T21:59Z');
  const { manager, startedOrder, complete } = await newFirm({ time_zone: 'Europe/Madrid' });
  const [march, april] = [await startedOrder(), await startedOrder()];
  await manager.patch(march.path, { assignee_id: manager.id });
  await complete(march, manager);
  moveClock('2027-03-31T22:00Z');
  await complete(april);

  const { technicians } = await manager.get(`/reports?${MARCH}`);
  assert.deepEqual(
    technicians.filter(({ orders }) => orders).map(({ id }) => id),
    [manager.id],
  );
  const { months } = await manager.get('/reports?from=2027-02-15&to=2027-04-01');
  assert.deepEqual(
    months.map(({ month, orders }) => `${month} ${orders}`),
    ['2027-02 0', '2027-03 1', '2027-04 1'],
  );
  assert.deepEqual(
    (await manager.get('/orders?view=completed')).items.map(({ id }) => id),
    [april.id],
  );
  await fieldRefusal(
    manager.get('/reports?from=2027-03-02&to=2027-03-01'),
    'to',
    'period_reversed',
  );
  await fieldRefusal(
    manager.get('/reports?from=2000-01-01&to=2027-03-01'),
    'to',
    'period_too_long',
  );
});

test('in the CSV text stays text, and figures are as the company’s language writes them', async (t) => {
  setClock(t, '2027-03-10T12:00Z');
  const { manager, technician, addCustomer, addDevice, startedOrder, complete } = await newFirm({
    language: 'es',
  });
  const customer = await addCustomer({ name: '=1+1; "Bar"' });
  const order = await startedOrder({ device: await addDevice({ customer_id: customer.id }) });
  await technician.post(`${order.path}/travel`, { km: 2.5 });
  await complete(order);
  assertFields((await csvRows(manager))[0], {
    customer: `'=1+1; "Bar"`,
    turnover: '1,25',
    km: '2,5',
  });
});

test('the low-stock list holds the open orders that use such items', async () => {
  const { manager, technician, addItem, startedOrder } = await newFirm();
  const orders = [await startedOrder(), await startedOrder()];
  for (const [index, { path }] of orders.entries()) {
    await technician.post(`${path}/parts`, {
      item_id: (await addItem({ qty: 4 + index, min_qty: 4 })).id,
      qty: 1,
    });
  }
  assert.deepEqual(
    (await manager.get('/orders?view=low_stock')).items.map(({ id }) => id),
    [orders[0].id],
  );
});

const decimal = (max, places) =>
  fc.integer({ min: 1, max }).map((units) =>
    Big(units)
      .div(10 ** places)
      .toFixed(),
  );
const job = fc.record({
  lines: fc.array(
    fc.tuple(fc.constantFrom('parts', 'services', 'travel'), decimal(9999, 3), decimal(9999, 2)),
    { maxLength: 5 },
  ),
  fields: fc.record({
    is_warranty: fc.boolean(),
    priority: fc.constantFrom('normal', 'urgent'),
    due_date: fc.constantFrom('2027-03-09', '2027-03-10'),
  }),
  end: fc.constantFrom('complete', 'complete', 'cancel', 'open'),
});

const workJob = async (firm, { lines, fields, end }) => {
  const order = await firm.startedOrder(fields);
  for (const [kind, qty, price] of lines) {
    const bodies = {
      parts: async () => ({ qty, item_id: (await firm.addItem({ price })).id }),
      services: async () => ({ qty, service_id: (await firm.addService({ price })).id }),
      travel: () => ({ km: qty }),
    };
    await firm.technician.post(`${order.path}/${kind}`, await bodies[kind]());
  }
  if (end === 'complete') await firm.complete(order);
  if (end === 'cancel') await firm.manager.post(`${order.path}/cancel`, { reason: 'Sample' });
  return firm.manager.get(order.path);
};

test('orders, the app’s sums, records, dashboard, report and CSV agree to the cent', async (t) => {
  setClock(t, '2027-03-10T12:00Z');
  const holds = async (vat_rate, km_rate, jobs) => {
    const firm = await newFirm({ vat_rate, km_rate });
    const { manager } = firm;
    const orders = [];
    for (const one of jobs) orders.push(await workJob(firm, one));
    const completed = orders.filter(({ status }) => status === 'completed');
    for (const order of orders) assertFields(order, orderTotals(order));
    for (const { id, subtotal, vat, total } of completed) {
      const text = (await pdfText(await manager.get(`/orders/${id}/pdf`))).replaceAll(',', '');
      for (const figure of [subtotal, vat, total]) assert.ok(text.includes(figure), figure);
    }

    const added = (rows, name) => sum(rows.map((row) => row[name])).toFixed(3);
    const trips = completed.flatMap(({ travel }) => travel);
    const expected = {
      turnover: added(
        completed.filter((order) => !order.is_warranty),
        'subtotal',
      ),
      warranty_cost: added(
        completed.filter((order) => order.is_warranty),
        'subtotal',
      ),
      vat: added(completed, 'vat'),
      earnings: added(completed, 'total'),
      km: added(trips, 'km'),
      travel_cost: added(trips, 'cost'),
    };
    const [dashboard, report, csv] = [
      await manager.get('/dashboard'),
      await manager.get(`/reports?${MARCH}`),
      await csvRows(manager),
    ];
    for (const [name, figure] of Object.entries(expected)) {
      for (const rows of [[report], report.months, csv])
        assert.equal(added(rows, name), figure, name);
      if (name in dashboard) assert.equal(added([dashboard], name), figure, name);
    }
    assert.equal(added(report.technicians, 'turnover'), expected.turnover);
    assert.ok(sum([report.turnover, report.vat]).eq(report.earnings));
    assert.ok(
      sum([added(report.parts, 'amount'), added(report.services, 'amount'), report.travel_cost]).eq(
        added(completed, 'subtotal'),
      ),
    );

    const open = orders.filter(({ status }) => status === 'in_progress');
    const tiles = {
      completed,
      active: open,
      urgent: open.filter(({ priority }) => priority === 'urgent'),
      delayed: orders.filter(({ delayed }) => delayed),
    };
    for (const [view, members] of Object.entries(tiles)) {
      const { items } = await manager.get(`/orders?view=${view}`);
      assert.deepEqual(
        items.map(({ id }) => id).reverse(),
        members.map(({ id }) => id),
        view,
      );
      assert.equal(dashboard[view], members.length, view);
    }
  };
  const firms = [decimal(2700, 2), decimal(999, 3), fc.array(job, { minLength: 3, maxLength: 7 })];
  await fc.assert(fc.asyncProperty(...firms, holds), { seed: 2027, numRuns: 10 });
});

test('an export of more orders than one step reads has each once, in order', async (t) => {
  setClock(t, '2027-03-10T12:00Z');
  const { manager, startedOrder, complete } = await newFirm();
  const { id } = await complete(await startedOrder());
  const db = server.db.withoutPlugins();
  const order = await db.selectFrom('orders').selectAll().where('id', '=', id).executeTakeFirst();
  // The later numbers were completed first, and one day's orders fill more than a step.
  const copies = Array.from({ length: 450 }, (_, at) => ({
    ...order,
    id: randomUUID(),
    number: `copy ${at}`,
    position: order.position + 1 + at,
    completed_on: at < 300 ? '2027-03-31' : '2027-03-11',
  }));
  await db.insertInto('orders').values(copies).execute();

  assert.deepEqual(
    (await csvRows(manager)).map(({ number }) => number),
    [order, ...copies.slice(300), ...copies.slice(0, 300)].map(({ number }) => number),
  );
});
