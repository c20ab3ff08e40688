import assert from 'node:assert/strict';
import { gzipSync } from 'node:zlib';
import { browserTest } from './support/browserTest.js';
import { button, firmWithOrder } from './support/orderScreen.js';
import { signIn } from './support/signIn.js';

const FIRST_LOAD_BYTES = 800_000;

const heading = (page, name) => page.getByRole('heading', { name, exact: true }).first();

const menu = (page, name) => page.getByRole('link', { name, exact: true }).click();

const expectPage = async (page, name, path) => {
  await heading(page, name).waitFor();
  await page.waitForURL(`**/app/${path}`);
};

browserTest('Back, Forward and reload keep their meaning', async ({ server, openPage }) => {
  const { manager, order } = await firmWithOrder(server);
  const page = await openPage('desktop');
  await signIn(page, manager);
  await expectPage(page, 'Dashboard', 'dashboard');
  await menu(page, 'Customers');
  await menu(page, 'Orders');
  await page.getByLabel('Status').selectOption('assigned');
  await expectPage(page, 'Orders', 'orders?status=assigned');
  await page.getByText(order.number).click();
  await page.waitForURL(`**/app/order/${order.id}**`);

  await page.goBack();
  await expectPage(page, 'Orders', 'orders?status=assigned');
  await page.goBack();
  await expectPage(page, 'Customers', 'customers');
  await page.goForward();
  await page.reload();
  assert.equal(await page.getByLabel('Status').inputValue(), 'assigned');
  assert.equal(await page.title(), 'Orders · Boiler Service');

  await page.goto(`/app/order-editor?id=${order.id}`);
  await button(page, 'Back').click();
  await expectPage(page, 'Dashboard', 'dashboard');
});

browserTest('the menu and Back ask before a changed form is left', async ({ server, openPage }) => {
  const page = await openPage('desktop');
  await signIn(page, (await firmWithOrder(server)).manager);
  await button(page, 'New order').click();
  await page.getByLabel('Problem description').fill('No heating');

  for (const leave of [() => page.goBack(), () => menu(page, 'Orders')]) {
    await leave();
    await button(page, 'Keep editing').click();
    assert.equal(await page.getByLabel('Problem description').inputValue(), 'No heating');
  }
  await menu(page, 'Orders');
  await button(page, 'Discard').click();
  await expectPage(page, 'Orders', 'orders');
});

browserTest('a link is followed after signing in, if the role allows', async (browser) => {
  const { technician, order } = await firmWithOrder(browser.server);
  const page = await browser.openPage('phone');
  await signIn(page, technician, `/app/order/${order.id}`);
  await button(page, 'Start').waitFor();

  for (const path of ['dashboard', 'order-editor', 'sign-in', 'no-such-page']) {
    await page.goto(`/app/${path}`);
    await expectPage(page, 'My Orders', 'my-orders');
  }
  await page.goto('/app/orders?status=nonsense&from=2027-13-01');
  await page.getByText(order.number).waitFor();
});

browserTest('the next person to sign in starts on their own home', async (browser) => {
  const { manager, technician } = await firmWithOrder(browser.server);
  const page = await browser.openPage('desktop');
  await signIn(page, manager, '/app/settings');
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await page.getByLabel('E-mail').fill(technician.email);
  await page.getByLabel('Password', { exact: true }).fill(technician.password);
  await button(page, 'Sign in').click();
  await expectPage(page, 'My Orders', 'my-orders');
});

browserTest('a new link signs a person in, whoever was signed in before', async (browser) => {
  const { manager, technician } = await firmWithOrder(browser.server);
  const page = await browser.openPage('desktop');
  await signIn(page, manager);
  // The second time, it is the person who is already signed in.
  for (const password of ['first-new-password', 'second-new-password']) {
    await page.goto((await manager.post(`/users/${technician.id}/invite`)).invite_url);
    await button(page, 'Open in the phone app').waitFor();
    await page.getByLabel('Password', { exact: true }).fill(password);
    await button(page, 'Accept invite').click();
    await expectPage(page, 'My Orders', 'my-orders');
  }
});

browserTest('a Spanish browser far from the company shows the same day', async (browser) => {
  const { technician } = await firmWithOrder(browser.server, { due_date: '2031-06-30' });
  const page = await browser.openPage('phone', { locale: 'es-ES', timezoneId: 'Pacific/Honolulu' });
  await page.goto('/app/');
  await page.getByLabel('Correo electrónico').fill(technician.email);
  await page.getByLabel('Contraseña', { exact: true }).fill('not-the-password');
  await page.keyboard.press('Enter');
  await page.getByText('Correo o contraseña incorrectos').waitFor();
  await page.getByLabel('Contraseña', { exact: true }).fill(technician.password);
  await page.keyboard.press('Enter');

  await page.getByText('30 jun 2031').waitFor();
  assert.equal(await page.locator('html').getAttribute('lang'), 'es');
});

browserTest('the first load is at most 800 KB of compressed script', async (browser) => {
  const page = await browser.openPage('desktop');
  const scripts = [];
  page.on('response', (response) => response.url().endsWith('.js') && scripts.push(response));
  await page.goto('/app/');
  await button(page, 'Sign in').waitFor();

  const bodies = await Promise.all(scripts.map((response) => response.body()));
  const bytes = gzipSync(Buffer.concat(bodies)).length;
  browser.t.diagnostic(`${Math.round(bytes / 1000)} KB with gzip`);
  assert.ok(bodies.length > 0 && bytes <= FIRST_LOAD_BYTES, `${bytes} bytes`);
});
