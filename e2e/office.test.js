import assert from 'node:assert/strict';
import { monthOf, monthPeriod, todayIn } from '../domain/calendar.js';
import { foundFirm, signOrder } from '../server/test/support/firm.js';
import { signaturePng } from '../server/test/support/signatures.js';
import { browserTest } from './support/browserTest.js';
import { chooseFile, downloadWith } from './support/files.js';
import { button } from './support/orderScreen.js';
import { signIn } from './support/signIn.js';
import { shownPdf } from './support/signing.js';

const shown = (page, text) => page.getByText(text, { exact: true }).filter({ visible: true });

const figure = (page, label) => shown(page, label).locator('..').innerText();

/** A job of 2 parts at 15.00, a service at 60.00 and 40 km: 110.00 before VAT. */
const completeJob = async ({ addOrder, item, service }, person, fields) => {
  const order = await addOrder({ assignee_id: person.id, parts_allowed: true, ...fields });
  const path = `/orders/${order.id}`;
  await person.post(`${path}/start`);
  await person.post(`${path}/parts`, { item_id: item.id, qty: '2' });
  await person.post(`${path}/services`, { service_id: service.id, qty: '1' });
  await person.post(`${path}/travel`, { km: '40' });
  return person.post(`${path}/complete`, await signOrder(person, order.id, await signaturePng()));
};

browserTest('a report shows the period’s figures, orders and CSV', async ({ server, openPage }) => {
  const firm = await foundFirm(server.url, { link: server.link });
  const { manager, technician, addPerson } = firm;
  const job = { ...firm, item: await firm.addItem(), service: await firm.addService() };
  const page = await openPage('desktop');
  const chart = page.getByRole('img', { name: 'Bar chart of turnover by month' });
  await signIn(page, manager, '/app/reports');
  await shown(page, 'There is no turnover to chart in this period.').waitFor();

  const paid = await completeJob(job, technician);
  await completeJob(job, technician, { is_warranty: true });
  const provided = await completeJob(
    job,
    await addPerson({ name: 'Sample Provider', role: 'external' }),
  );
  await technician.post('/time-entries', { date: todayIn('UTC'), start: '08:00', end: '15:30' });
  await page.getByLabel('Period').selectOption({ label: 'This month' });
  await chart.waitFor();

  const figures = {
    'Turnover, before VAT': '€220.00',
    'Earnings, with VAT': '€264.00',
    'Completed orders': '3',
    VAT: '€44.00',
    'Warranty cost': '€110.00',
    'Travel cost': '€60.00',
    Distance: '120\u00a0km',
  };
  for (const [label, value] of Object.entries(figures)) {
    assert.ok((await figure(page, label)).split('\n').includes(value), label);
  }
  await button(page, 'Sample Technician 2 7.5 €110.00 80').waitFor();
  await page.getByText(/6\spcs€90.00/).waitFor();

  const { from, to } = monthPeriod(monthOf(todayIn('UTC')));
  const csv = await downloadWith(page, 'Orders CSV');
  assert.equal(csv.name, `orders-${from}-${to}.csv`);
  assert.equal(csv.text, String(await manager.get(`/reports/orders.csv?from=${from}&to=${to}`)));

  await page.getByRole('button', { name: 'Sample Provider' }).click();
  await shown(page, provided.number).waitFor();
  assert.equal(await shown(page, paid.number).count(), 0);

  await page.goBack();
  await page.getByLabel('To', { exact: true }).fill('2001-01-01');
  await shown(page, 'The period ends before it starts').waitFor();
});

browserTest('a spreadsheet’s customers are imported', async ({ server, openPage }) => {
  const { manager } = await foundFirm(server.url, { link: server.link });
  const page = await openPage('desktop');
  await signIn(page, manager, '/app/customers');
  await button(page, 'Import from CSV').click();
  const template = await downloadWith(page, 'Get the template');
  const headings = template.text.trim().replaceAll(',', ';');
  const row = 'Ángel Muñoz;;;Calle Ejemplo 1;caldera;Sampletherm;;SMP-1;;03/04/2027;;';

  await chooseFile(page, 'Choose a file', Buffer.from(`${headings}\r\n${row}\r\n`, 'latin1'));
  await shown(page, 'Row 2, column warranty_end').waitFor();
  await page.getByLabel('Order of dates').selectOption({ label: 'Day first: 31/12/2026' });
  await page.getByText('Warranty end: 3 Apr 2027').waitFor();
  await button(page, 'Import 1 row').click();
  await button(page, 'Open the list').click();

  await shown(page, 'Ángel Muñoz').waitFor();
  const { items } = await manager.get('/devices');
  assert.deepEqual(
    items.map((device) => device.warranty_end),
    ['2027-04-03'],
  );
});

browserTest(
  'dates and hours hold with browser, company and server in three time zones',
  async ({ server, openPage }) => {
    const company = { time_zone: 'Pacific/Kiritimati' };
    const firm = await foundFirm(server.url, { link: server.link, company });
    const device = await firm.addDevice({ warranty_end: '2027-06-30' });
    const page = await openPage('phone', { timezoneId: 'Pacific/Honolulu' });
    await signIn(page, firm.manager);

    await page.goto(`/app/device/${device.id}`);
    await shown(page, '30 Jun 2027').waitFor();

    await page.goto(`/app/time-sheet?userId=${firm.technician.id}`);
    for (const [date, start, end, total] of [
      ['2026-12-31', '16:00', '00:00', '8 h'],
      ['2027-01-02', '00:00', '04:00', '12 h'],
    ]) {
      await button(page, 'Add entry').click();
      await page.getByLabel('Date', { exact: true }).fill(date);
      await page.getByLabel('Start', { exact: true }).fill(start);
      await page.getByLabel('End', { exact: true }).fill(end);
      await button(page, 'Save').click();
      await shown(page, `Total: ${total}`).waitFor();
    }
    await button(page, 'Cancel the entry 00:00–04:00').waitFor();

    const today = todayIn(company.time_zone);
    await firm.technician.post('/time-entries', { date: today, start: '05:00', end: '05:45' });
    await page.goto('/app/payroll');
    await page.getByLabel('Month', { exact: true }).selectOption({ index: 0 });
    await button(page, 'Run payroll').click();
    await shownPdf(page).getByText(/h 45/).first().waitFor();
  },
  { env: { TZ: 'Asia/Kolkata' } },
);
