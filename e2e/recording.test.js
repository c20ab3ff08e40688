import assert from 'node:assert/strict';
import { signOrder } from '../server/test/support/firm.js';
import { signaturePng } from '../server/test/support/signatures.js';
import { browserTest } from './support/browserTest.js';
import {
  addTile,
  button,
  firmWithOrder,
  openOrderAs,
  runningTotal,
  tab,
} from './support/orderScreen.js';
import { signIn } from './support/signIn.js';
import { drawSignature, shownPdf } from './support/signing.js';
import { countTaps } from './support/taps.js';

const typeQuantity = async (page, name, typed) => {
  await page.getByRole('button', { name: `change quantity: ${name}` }).click();
  if (typed) await page.getByLabel('Quantity', { exact: true }).fill(typed);
  await button(page, 'Save').click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
};

browserTest('a routine job takes at most 11 taps besides the signature', async (browser) => {
  const firm = await firmWithOrder(browser.server);
  const { technician, order: lastVisit } = firm;
  const path = `/orders/${lastVisit.id}`;
  // The usual ones sort last in lists too long to be shown whole.
  for (let index = 0; index < 12; index += 1) {
    await firm.addItem({ name: `Adapter ${index}` });
    await firm.addService({ name: `Adjustment ${index}` });
  }
  for (const name of ['Burner gasket', 'Electrode']) {
    await technician.post(`${path}/parts`, { item_id: (await firm.addItem({ name })).id, qty: 1 });
  }
  await technician.post(`${path}/services`, { service_id: (await firm.addService()).id, qty: 1 });
  await technician.post(`${path}/travel`, { km: 40 });
  await technician.post(`${path}/start`);
  await technician.post(
    `${path}/complete`,
    await signOrder(technician, lastVisit.id, await signaturePng()),
  );
  const order = await firm.addOrder({ device: lastVisit.device, assignee_id: technician.id });

  const page = await browser.openPage('phone');
  await signIn(page, technician);
  const taps = await countTaps(page);
  await page.getByText(order.number).tap();
  await button(page, 'Start').tap();
  await addTile(page, 'Burner gasket').tap();
  await addTile(page, 'Electrode').tap();
  await tab(page, 'Services').tap();
  await addTile(page, 'Annual service').tap();
  await tab(page, 'Travel').tap();
  await page.getByRole('button', { name: 'as on the last visit' }).tap();
  await button(page, 'Complete').tap();
  await drawSignature(page);
  await button(page, 'Use “Sample Bakery”').tap();
  await button(page, 'Confirm').tap();

  await shownPdf(page).getByText('132.00').waitFor();
  assert.equal(await taps(), 11);
  const { status, total } = await technician.get(`/orders/${order.id}`);
  assert.deepEqual({ status, total }, { status: 'completed', total: '132.00' });
});

browserTest('screen, API and PDF round fractional lines alike', async ({ server, openPage }) => {
  const firm = await firmWithOrder(server, { company: { km_rate: '0.45' } });
  await firm.addItem({ name: 'Inhibitor', unit: 'l', price: '12.35' });
  const page = await openPage('phone');
  await openOrderAs(page, firm.technician, firm.order);

  await button(page, 'Start').click();
  await addTile(page, 'Inhibitor').click();
  await typeQuantity(page, 'Inhibitor', '1.5');
  await tab(page, 'Travel').click();
  await button(page, 'Enter km').click();
  await page.getByLabel('Distance').fill('12.5');
  await button(page, 'Add trip').click();
  await tab(page, 'Summary').click();
  await page.getByTestId('amount:Subtotal').getByText('€24.16').waitFor();

  await button(page, 'Complete').click();
  await drawSignature(page);
  await page.getByLabel('Name of the signer').fill('Łucja Čović');
  await button(page, 'Confirm').click();
  await shownPdf(page).getByText('24.16', { exact: true }).waitFor();
  await shownPdf(page).getByText('Łucja Čović').waitFor();
  assert.equal((await firm.manager.get(`/orders/${firm.order.id}`)).subtotal, '24.16');
});

browserTest('a quantity typed with a comma survives being saved again', async (browser) => {
  const firm = await firmWithOrder(browser.server, { company: { vat_rate: '0' } });
  await firm.addService({ name: 'Labour', price: '40.00' });
  const page = await browser.openPage('phone');
  await openOrderAs(page, firm.technician, firm.order);
  await tab(page, 'Services').click();
  await addTile(page, 'Labour').click();

  await typeQuantity(page, 'Labour', '1,5');
  await runningTotal(page, '€60.00');
  await typeQuantity(page, 'Labour');
  await runningTotal(page, '€60.00');

  await page.getByText('Sent', { exact: true }).waitFor();
  assert.equal((await firm.manager.get(`/orders/${firm.order.id}`)).total, '60.00');
});

browserTest('a long order and a long picker can be worked to their ends', async (browser) => {
  const firm = await firmWithOrder(browser.server, { company: { vat_rate: '0' } });
  const { technician, order } = firm;
  for (let number = 10; number < 50; number += 1) {
    const { id } = await firm.addItem({ name: `Adapter ${number}`, price: '1.00' });
    await technician.post(`/orders/${order.id}/parts`, { item_id: id, qty: 1 });
  }
  const page = await browser.openPage('phone');
  await openOrderAs(page, technician, order);

  await button(page, 'One more: Adapter 49').tap();
  await runningTotal(page, '€41.00');

  await button(page, 'Find a part').tap();
  await page.getByLabel('Search by name or SKU').fill('adapter');
  const row = (number) => page.getByRole('dialog').getByText(`Adapter ${number}`);
  for (let number = 10; number < 50; number += 1) {
    await row(number).evaluate((text) => text.scrollIntoView({ block: 'center' }));
  }
  await page.getByLabel('Search by name or SKU').fill('adapte');
  await row(10).tap();
  await runningTotal(page, '€42.00');
});

browserTest('a double tap presses nothing that its first tap brought up', async (browser) => {
  const { technician, order, addItem } = await firmWithOrder(browser.server);
  await addItem({ name: 'Burner gasket' });
  const page = await browser.openPage('phone');
  await page.clock.install();
  await signIn(page, technician);
  const tapOn = async (control) => {
    const { x, y, width, height } = await control.boundingBox();
    await page.touchscreen.tap(x + width / 2, y + height / 2);
  };
  const withoutPause = async (first, second) => {
    await first.hover();
    await page.clock.pauseAt(await page.evaluate(() => Date.now() + 2000));
    await tapOn(first);
    await page.clock.runFor(100);
    await tapOn(second);
    await page.clock.resume();
  };

  await withoutPause(page.getByText(order.number), addTile(page, 'Burner gasket'));
  await withoutPause(button(page, 'Start'), button(page, 'Complete'));

  await tab(page, 'Summary').click();
  await runningTotal(page, '€0.00');
});

browserTest('the browser’s Back asks before it loses a work note', async (browser) => {
  const { technician, order } = await firmWithOrder(browser.server);
  const page = await browser.openPage('phone');
  await signIn(page, technician);
  await page.getByText(order.number).click();
  await tab(page, 'Summary').click();
  await button(page, 'Add a work note').click();
  await page.getByRole('dialog').getByRole('textbox').fill('Bled the radiators');

  await page.goBack();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();

  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await page.getByText('Bled the radiators', { exact: true }).waitFor();
  await button(page, 'Back').click();
  await button(page, 'Open menu').waitFor();
});
