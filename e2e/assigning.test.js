import assert from 'node:assert/strict';
import { foundFirm } from '../server/test/support/firm.js';
import { assertAccessible } from './support/accessibility.js';
import { browserTest } from './support/browserTest.js';
import { assertFitsAndTappable, enlargeText } from './support/layout.js';
import { button, firmWithOrder } from './support/orderScreen.js';
import { signIn } from './support/signIn.js';
import { countTaps } from './support/taps.js';

const GIVE_UP_MS = 300_000;

const buttonWith = (page, text) => page.getByRole('button', { name: text });

const inSheet = (page, text) => buttonWith(page.getByRole('dialog'), text);

browserTest('a usual order is assigned in 7 taps besides typing', async ({ server, openPage }) => {
  const firm = await foundFirm(server.url, { link: server.link });
  for (let index = 0; index < 30; index += 1) await firm.addCustomer({ name: `Sample ${index}` });
  const customer = await firm.addCustomer({ name: 'Zoë Čović' });
  const device = await firm.addDevice({ customer_id: customer.id });
  const page = await openPage('phone');
  await signIn(page, firm.manager);
  const taps = await countTaps(page);

  await button(page, 'New order').tap();
  await buttonWith(page, 'Customer:').tap();
  await page.getByRole('searchbox').waitFor();
  await page.keyboard.type('zoe covic');
  await inSheet(page, 'Zoë Čović').tap();
  await page.getByLabel('Problem description').tap();
  await page.keyboard.type('No hot water');
  await buttonWith(page, 'Assignee:').tap();
  await inSheet(page, 'Sample Technician').tap();
  await button(page, 'Save').tap();
  await page.getByText('assigned to Sample Technician').waitFor();

  assert.equal(await taps(), 7);
  const [{ status, device_id, description }] = (await firm.technician.get('/orders')).items;
  assert.deepEqual([status, device_id, description], ['assigned', device.id, 'No hot water']);
  await button(page, 'Open').tap();
  await page.getByTestId('running-total').waitFor();
});

browserTest('a reassignment takes 3 taps, and open screens follow it', async (browser) => {
  const { manager, technician, order, addPerson } = await firmWithOrder(browser.server);
  const colleague = await addPerson({ name: 'Sample Colleague' });
  const [desk, phone, firstPhone, secondPhone] = await Promise.all(
    ['desktop', 'phone', 'phone', 'phone'].map((screen) => browser.openPage(screen)),
  );
  await signIn(desk, manager);
  await desk.goto('/app/orders');
  await desk.getByText('Not received yet').waitFor();
  await signIn(firstPhone, technician);
  await desk.getByText('Received', { exact: true }).waitFor();
  await signIn(secondPhone, colleague);
  await signIn(phone, manager);
  await phone.goto('/app/orders');
  const taps = await countTaps(phone);

  await phone.getByText(order.number).tap();
  await buttonWith(phone, /^Reassign/).tap();
  await inSheet(phone, 'Sample Colleague').tap();

  await secondPhone.getByText(order.number).waitFor();
  await firstPhone.getByText('No orders for you right now').waitFor();
  await buttonWith(desk, /Sample Colleague\s*Received/).waitFor();
  assert.equal(await taps(), 3);
});

const SMALL = { viewport: { width: 320, height: 568 } };

for (const [name, screen, options, textScale = 1] of [
  ['a phone 320 wide', 'phone', SMALL],
  ['a phone with large text', 'phone', SMALL, 1.6],
  ['a desk', 'desktop', {}],
]) {
  browserTest(
    `the screens for assigning fit ${name}, and are accessible`,
    async ({ server, openPage }) => {
      const page = await openPage(screen, options);
      const check = async (landmark) => {
        await landmark.first().waitFor();
        await assertFitsAndTappable(page);
        await assertAccessible(page);
      };
      const person = (role) => server.people.find((sample) => sample.role === role);

      await page.goto('/app/');
      await check(button(page, 'Sign in'));
      await signIn(page, person('manager'));
      await enlargeText(page, textScale);
      await check(buttonWith(page, 'On hold'));
      await buttonWith(page, 'Active orders').click();
      await check(buttonWith(page, 'Unassigned'));
      await button(page, 'Reassign orders').click();
      await page.getByRole('checkbox').first().click();
      await check(page.getByText('1 chosen'));
      await button(page, 'Reassign').click();
      await check(inSheet(page, 'Provider'));

      await page.keyboard.press('Escape');
      await button(page, 'Stop choosing').click();
      await button(page, 'New order').click();
      await button(page, 'Save').click();
      await check(page.getByText('Required'));
      await buttonWith(page, 'Customer:').click();
      await check(inSheet(page, 'Sample Bakery'));
      await inSheet(page, 'Sample Bakery').click();
      await check(page.getByText('is already open'));
      await buttonWith(page, 'Device:').click();
      await button(page, 'New device').click();
      await check(button(page, 'Save device'));

      const technicianPage = await openPage(screen, options);
      await signIn(technicianPage, person('internal'));
      await technicianPage.getByText('In progress (1)').waitFor();
      await enlargeText(technicianPage, textScale);
      await assertFitsAndTappable(technicianPage);
      await assertAccessible(technicianPage);
    },
    { demo: true },
  );
}

browserTest('a list of 5,000 orders mounts only a few rows', async ({ server, openPage }) => {
  const { manager, addDevice, addOrder } = await foundFirm(server.url, { link: server.link });
  const device = await addDevice();
  const oldest = await addOrder({ device });
  for (let count = 1; count < 5000; count += 1) await addOrder({ device });
  const page = await openPage('desktop');
  await signIn(page, manager);
  await page.goto('/app/orders');
  const rows = page.getByText(/^\d{4}-\d{4}$/);
  await rows.first().hover();

  let mostRows = 0;
  const giveUp = AbortSignal.timeout(GIVE_UP_MS);
  while ((await page.getByText(oldest.number).count()) === 0) {
    assert.ok(!giveUp.aborted, 'The list stopped short of its oldest order');
    await page.mouse.wheel(0, 5000);
    mostRows = Math.max(mostRows, await rows.count());
  }
  assert.ok(mostRows > 0 && mostRows < 60, `${mostRows} rows were mounted`);
});
