import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertFields, newFirm } from '../support/api.js';
import { sendFile as send, stockFile } from '../support/imports.js';

const imported = async (...args) => {
  const { status, body } = await send(...args);
  assert.equal(status, 200, body.message);
  return body;
};

const CUSTOMERS = `name,address,phone,type,make,serial,site_address
Sample Lettings,9 High Street,,boiler,Sampletherm,SMP-1,Flat 1
SAMPLE LETTINGS,9 High Street.,0102,Bomba de calor,Airsample,unknown,Flat 2
Sample Lettings,9 High Street,,heat pump,Airsample,unknown,Flat 3
Sample Bakery,3 Mill Lane,,,,,
`;

const STOCK = 'sku,name,unit,qty,min_qty,price\nG-1,Gasket,pcs,3,4,15\nP-1,Pipe,m,,,4.2\n';

test('rows about one customer become one customer with several devices', async () => {
  const { manager } = await newFirm();
  assertFields(await imported(manager, 'customers', CUSTOMERS), {
    rows: 4,
    created: 4,
    customers_created: 2,
    devices_created: 3,
  });
  const { items } = await manager.get('/customers?q=smp1');
  assert.deepEqual(
    items.map(({ name, phone, devices }) => [name, phone, devices.map((d) => d.type).sort()]),
    [['Sample Lettings', '0102', ['boiler', 'heat_pump', 'heat_pump']]],
  );
});

test('a preview writes nothing', async () => {
  const { manager } = await newFirm();
  const report = await imported(manager, 'stock?preview=true', STOCK);
  assertFields(report, { created: 2, errors: [] });
  assertFields(report.sample[0], { row: 2, sku: 'G-1', qty: '3' });
  assert.deepEqual((await manager.get('/stock')).items, []);
});

test('one bad row refuses the whole file, by row and column', async () => {
  const { manager } = await newFirm();
  const { status, body } = await send(manager, 'stock', `${STOCK}X-1,Fan,pcs,-1,0,9\n`);
  assert.deepEqual([status, body.code], [400, 'import_refused']);
  assert.equal(body.message, 'Nothing was imported: Row 4, qty: Must be at least 0');
  assert.deepEqual((await manager.get('/stock')).items, []);
});

test('opening stock is a receipt, booked once however often the file comes', async () => {
  const { manager, technician } = await newFirm();
  const { cursor } = await technician.get('/sync');
  const reports = await Promise.all([1, 2, 3].map(() => imported(manager, 'stock', STOCK)));
  assert.deepEqual(reports.map(({ created }) => created).sort(), [0, 0, 2]);

  const [gasket, pipe] = (await manager.get('/stock')).items;
  assertFields(gasket, { qty: '3', low: true, price: '15.00' });
  assertFields(pipe, { qty: '0', min_qty: '0', price: '4.20' });
  const { items } = await manager.get(`/stock/${gasket.id}/movements`);
  assert.deepEqual(
    items.map(({ delta, reason, user_id }) => [delta, reason, user_id]),
    [['3', 'receipt', manager.id]],
  );
  assert.equal((await technician.get(`/sync?cursor=${cursor}`)).stock.length, 2);
});

test('importing again changes nothing, even after the records were edited', async () => {
  const { manager } = await newFirm();
  await imported(manager, 'customers', CUSTOMERS);
  const [{ id, devices }] = (await manager.get('/customers?q=lettings')).items;
  await manager.patch(`/customers/${id}`, { address: '1 New Road' });
  await manager.patch(`/devices/${devices[0].id}`, { serial: 'FOUND-9' });
  const before = await manager.get('/customers');
  assertFields(await imported(manager, 'customers', CUSTOMERS), { created: 0, unchanged: 4 });
  assert.deepEqual(await manager.get('/customers'), before);
});

test('records that were typed in are recognised, kept as they are, and gain new devices', async () => {
  const { manager, addCustomer, addDevice, addService } = await newFirm();
  const { id } = await addCustomer({ name: 'Sample Lettings', address: '9 High Street' });
  await addDevice({ customer_id: id, serial: 'smp-1' });
  assertFields(await imported(manager, 'customers', CUSTOMERS), {
    customers_created: 1,
    devices_created: 2,
  });
  const found = (await manager.get('/customers?q=airsample')).items;
  assert.deepEqual([found[0].id, found[0].devices.length], [id, 3]);

  await addService({ name: 'Annual service', price: '60.00' });
  await imported(manager, 'services', 'name,price\nANNUAL SERVICE,99\n');
  assert.deepEqual(
    (await manager.get('/services')).items.map(({ price }) => price),
    ['60.00'],
  );
});

test('a typed-in customer who gained devices by an import is recognised after an edit', async () => {
  const { manager, addCustomer } = await newFirm();
  const { id } = await addCustomer({ name: 'Sample Lettings', address: '9 High Street' });
  await imported(manager, 'customers', CUSTOMERS);
  await manager.patch(`/customers/${id}`, { name: 'Sample Homes' });
  assertFields(await imported(manager, 'customers', CUSTOMERS), { created: 0, unchanged: 4 });
});

test('devices that earlier imports left with two customers are both recognised', async () => {
  const { manager, addCustomer } = await newFirm();
  const { id } = await addCustomer({ name: 'Sample Lettings', address: '9 High Street' });
  const [headings, first, second] = CUSTOMERS.split('\n');
  const importRows = (...rows) => imported(manager, 'customers', [headings, ...rows].join('\n'));
  await importRows(first);
  await manager.patch(`/customers/${id}`, { address: '9 High St' });
  await importRows(second);
  assertFields(await importRows(first, second), { created: 0, unchanged: 2 });
});

test('a long file that comes twice at once, after a part of it, is stored once', async () => {
  const { manager } = await newFirm();
  await imported(manager, 'stock', stockFile(300));
  const reports = await Promise.all([1, 2].map(() => imported(manager, 'stock', stockFile(1000))));
  assert.equal(reports[0].created + reports[1].created, 700);
  assert.equal((await manager.get('/sync')).stock.length, 1000);
});

test('two companies can import the same file, and only managers may', async () => {
  for (const { manager, technician } of [await newFirm(), await newFirm()]) {
    assert.equal((await send(technician, 'stock', STOCK)).status, 403);
    assert.equal((await imported(manager, 'stock', STOCK)).created, 2);
  }
});

test('the template is in the company’s language', async () => {
  const { manager } = await newFirm({ language: 'es' });
  assert.equal(`${await manager.get('/imports/services/template')}`, '\ufeffnombre;precio\r\n');
});
