import { COMPANY } from '../../../server/test/support/firm.js';
import CustomerService from '../../src/services/api/customers/CustomerService';
import DeviceService from '../../src/services/api/devices/DeviceService';
import ImportService from '../../src/services/api/imports/ImportService';
import OrderService from '../../src/services/api/orders/OrderService';
import { answerKept } from '../../src/store/cache/cacheSlice';
import { selectPriceList, selectStock } from '../../src/store/cache/catalogSelectors';
import { selectMyOrders } from '../../src/store/cache/orderSelectors';
import { queries, selectLastAnswer } from '../../src/store/cache/queries';
import { addOne } from '../../src/store/outbox/queueLines';
import { send } from '../../src/store/send';
import { newJob } from '../support/job';
import { Phone, phoneOf } from '../support/phone';
import { withStandIn } from '../support/standIn';

const standIn = withStandIn();

const MEGABYTE = 1024 * 1024;

const read = (request) =>
  queries.endpoints.read.initiate(request, { subscribe: false, forceRefetch: true });

const coldStartOffline = async (phone) => {
  await phone.goOffline();
  await phone.start();
  await phone.sync();
};

test('from cold and offline, the phone has its orders, stock and prices unopened', async () => {
  const { phone, id, onServer } = await newJob(standIn);
  await coldStartOffline(phone);
  const { state } = phone;
  expect(selectMyOrders(state)).toMatchObject([
    { id, customer: { name: 'Sample Bakery' }, device: { serial: 'SMP-48210', history: [] } },
  ]);
  expect(selectStock(state).items).toMatchObject([{ name: 'Burner gasket', available: '100' }]);
  expect(selectPriceList(state).items).toMatchObject([{ name: 'Annual service' }]);
  expect(state.cache.syncedAt).toEqual(expect.any(String));
  expect((await onServer()).received_at).toEqual(expect.any(String));
});

test('offline, the orders’ customers and devices can be searched and opened', async () => {
  const { phone, id } = await newJob(standIn);
  await coldStartOffline(phone);
  const { customer, device } = phone.order(id);
  const answer = (request) => selectLastAnswer(phone.state, request);
  expect(answer(OrderService.list({ q: 'bakery', status: 'assigned' })).items).toMatchObject([
    { id },
  ]);
  expect(answer(OrderService.list({ status: 'completed' }))).toBeUndefined();
  expect(answer(CustomerService.list({ q: 'smp48210' })).items).toMatchObject([customer]);
  expect(answer(CustomerService.get(customer.id)).devices).toEqual([device]);
  expect(answer(DeviceService.get(device.id))).toMatchObject({ customer, open_orders: [{ id }] });
});

test('a list that was opened is kept for offline, until the server withdraws it', async () => {
  const { phone, id, path, manager } = await newJob(standIn);
  const request = DeviceService.get(phone.order(id).device_id);
  const { data } = await phone.do(read(request));
  await coldStartOffline(phone);
  expect(selectLastAnswer(phone.state, request)).toEqual(data);

  await manager.patch(path, { assignee_id: manager.id });
  await phone.goOnline();
  await phone.do(read(request));
  expect(selectLastAnswer(phone.state, request)).toBeUndefined();
});

test('the kept answers stay within a bound, and the oldest go first', async () => {
  const { phone } = await newJob(standIn);
  for (let key = 0; key < 100; key += 1)
    await phone.do(answerKept({ key: `/${key}`, data: 'x'.repeat(100_000) }));
  expect(Object.keys(phone.state.cache.answers)).toEqual([
    '/93',
    '/94',
    '/95',
    '/96',
    '/97',
    '/98',
    '/99',
  ]);
});

test('5,000 items fit Android’s limits, and a changed one rewrites one bucket', async () => {
  const { phone, item, manager } = await newJob(standIn);
  const rows = Array.from(
    { length: 5000 },
    (_, n) => `SAMPLE-${n},Sample three-way diverter valve ${n},pcs,2,48.50,12`,
  );
  const csv = Buffer.from(['sku,name,unit,min_qty,price,qty', ...rows].join('\n'));
  await (await phoneOf(manager)).do(send(ImportService.upload('stock', csv, false)));
  await phone.sync();
  const sizes = [...phone.disk.rows.values()].map((text) => Buffer.byteLength(text));
  expect(Math.max(...sizes)).toBeLessThan(MEGABYTE / 10);
  expect(sizes.reduce((total, size) => total + size)).toBeLessThan(2 * MEGABYTE);

  await phone.start();
  expect(selectStock(phone.state).items).toHaveLength(5001);
  const write = jest.spyOn(phone.disk.rows, 'set');
  await manager.patch(`/stock/${item.id}`, { price: '16.00' });
  await phone.sync();
  expect(write.mock.calls.map(([key]) => key.split('|')[3])).toEqual(['stock', 'head']);
});

test('the server wins for header fields, and the technician is told which changed', async () => {
  const { phone, id, path, service, manager } = await newJob(standIn, {
    order: { due_date: '2031-05-01' },
  });
  await phone.goOffline();
  await phone.do(addOne(id, 'services', service));
  await manager.patch(path, { due_date: '2031-05-02', priority: 'urgent' });
  await manager.patch(path, { due_date: '2031-05-03', description: 'Leaking too' });
  await phone.goOnline();
  await phone.start();
  expect(phone.order(id)).toMatchObject({ due_date: '2031-05-03', total: '72.00' });
  expect(phone.state.cache.notices[id].changes).toEqual({
    due_date: { from: '2031-05-01', to: '2031-05-03' },
    priority: { from: 'normal', to: 'urgent' },
    description: { to: 'Leaking too' },
  });
});

test('open orders follow a new VAT rate', async () => {
  const { phone, id, service, manager, onServer } = await newJob(standIn);
  await phone.do(addOne(id, 'services', service));
  await phone.idle();
  await manager.put('/company', { ...COMPANY, vat_rate: '10' });
  await phone.sync();
  await coldStartOffline(phone);
  expect(phone.order(id)).toMatchObject({ total: '66.00', digest: (await onServer()).digest });
});

test('a tap leaves the other lines the same objects, which spares their rows a render', async () => {
  const { phone, id, service, addService } = await newJob(standIn);
  const [unsent, tapped] = [
    await addService({ name: 'Flush' }),
    await addService({ name: 'Vent' }),
  ];
  await phone.do(addOne(id, 'services', service));
  await phone.idle();
  await phone.sync();
  await coldStartOffline(phone);
  await phone.do(addOne(id, 'services', unsent));
  await phone.do(addOne(id, 'services', unsent));
  const before = phone.order(id).services;
  await phone.do(addOne(id, 'services', tapped));
  const after = phone.order(id).services;
  expect(after.map((line) => before.includes(line))).toEqual([true, true, false]);
});

test.each([
  ['damaged', (rows, key) => rows.set(key, '{"id":')],
  ['missing', (rows, key) => rows.delete(key)],
])('a %s row is fetched again', async (_, spoil) => {
  const { phone, id } = await newJob(standIn);
  await phone.sync();
  spoil(
    phone.disk.rows,
    [...phone.disk.rows.keys()].find((key) => key.includes('|stock|')),
  );
  await phone.start();
  await phone.sync();
  expect(selectStock(phone.state).items).toHaveLength(1);
  expect(phone.order(id).status).toBe('assigned');
});

test('a tab that is behind does not leave a mixed cache for the next start', async () => {
  const { phone: first, item, manager, addService } = await newJob(standIn);
  const second = await new Phone(first.disk).start();
  await manager.patch(`/stock/${item.id}`, { price: '16.00' });
  await first.sync();
  await second.do(answerKept({ key: '/dashboard', data: {} }));
  await second.goOffline();
  await addService({ name: 'Flue check' });
  await first.sync();
  await coldStartOffline(first);
  expect(selectStock(first.state).items).toMatchObject([{ price: '16.00' }]);
  expect(selectPriceList(first.state).items).toHaveLength(2);
});

test('full storage leaves the cache that was stored before it', async () => {
  const { phone, id, addOrder, technician } = await newJob(standIn);
  phone.disk.isFull = true;
  await addOrder({ assignee_id: technician.id });
  await phone.sync();
  await coldStartOffline(phone);
  expect(selectMyOrders(phone.state)).toMatchObject([{ id }]);
});
