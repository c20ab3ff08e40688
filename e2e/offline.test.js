import assert from 'node:assert/strict';
import { browserTest } from './support/browserTest.js';
import {
  addTile,
  button,
  firmWithOrder,
  openOrderAs,
  recordUsualJob,
  runningTotal,
  tab,
} from './support/orderScreen.js';
import { signIn } from './support/signIn.js';
import { drawSignature } from './support/signing.js';

const stockedFirm = async (server) => {
  const firm = await firmWithOrder(server);
  const item = await firm.addItem({ name: 'Burner gasket', qty: '5' });
  await firm.addService({ name: 'Annual service' });
  return { ...firm, item, onServer: () => firm.manager.get(`/orders/${firm.order.id}`) };
};

const shown = (page, text) => page.getByText(text).filter({ visible: true });

const offlineBanner = (page) => shown(page, /^Offline$/);

const goOffline = async (page) => {
  await page.context().setOffline(true);
  await offlineBanner(page).waitFor();
};

browserTest('Offline work: a service added offline syncs on reconnecting', async (browser) => {
  const { technician, order, onServer } = await stockedFirm(browser.server);
  const page = await browser.openPage('phone');
  await openOrderAs(page, technician, order);
  await goOffline(page);

  await tab(page, 'Services').click();
  await addTile(page, 'Annual service').click();
  await shown(page, /^Waiting$/).waitFor();
  await runningTotal(page, '€72.00');
  assert.equal((await onServer()).total, '0.00');

  await page.context().setOffline(false);
  await shown(page, /^Sent$/).waitFor();
  await offlineBanner(page).waitFor({ state: 'detached' });
  await runningTotal(page, '€72.00');
  const { services, total } = await onServer();
  assert.deepEqual([services.length, total], [1, '72.00']);
});

browserTest(
  'a whole job signed offline outlives its tab, and finishes by itself',
  async (browser) => {
    const { technician, manager, item, order, onServer } = await stockedFirm(browser.server);
    const page = await browser.openPage('phone');
    const padLoaded = page.waitForEvent('requestfinished', (request) =>
      request.url().endsWith('.wasm'),
    );
    await signIn(page, technician);
    await padLoaded;
    await page.waitForLoadState('networkidle');
    await page.getByText(order.number).waitFor();
    await goOffline(page);

    await page.getByText(order.number).click();
    await recordUsualJob(page);
    await button(page, 'Complete').click();
    await drawSignature(page);
    await page.getByLabel('Name of the signer').fill('Łucja Čović');
    await button(page, 'Confirm').click();
    await shown(page, 'Connect to finish the order').first().waitFor();

    // A page cannot load without a network, so the new tab gets the app's files but not the API.
    const context = page.context();
    await page.close();
    await context.route(
      (url) => !url.pathname.startsWith('/app/'),
      (route) => route.abort(),
    );
    await context.setOffline(false);
    const reopened = await context.newPage();
    await reopened.goto('/app/');
    await offlineBanner(reopened).waitFor();
    await shown(reopened, '1 order signed, not finished').waitFor();
    assert.equal((await onServer()).status, 'assigned');

    await context.unrouteAll();
    await shown(reopened, '1 order signed, not finished').waitFor({ state: 'detached' });
    const { status, total, signer_name: signer } = await onServer();
    assert.deepEqual([status, total, signer], ['completed', '132.00', 'Łucja Čović']);
    assert.equal((await manager.get(`/stock/${item.id}`)).qty, '3');
  },
);

browserTest('two offline tabs add to each other’s unsent work', async (browser) => {
  const { technician, order, onServer } = await stockedFirm(browser.server);
  const first = await browser.openPage('desktop');
  await openOrderAs(first, technician, order);
  const second = await first.context().newPage();
  await second.goto(first.url());
  await runningTotal(second, '€0.00');
  await goOffline(first);

  await addTile(first, 'Burner gasket').click();
  await button(second, 'One more: Burner gasket').click();
  await tab(second, 'Services').click();
  await addTile(second, 'Annual service').click();
  await runningTotal(first, '€108.00');

  await first.context().setOffline(false);
  await shown(first, /^Sent$/).waitFor();
  await shown(second, /^Sent$/)
    .first()
    .waitFor();
  await shown(second, /^Waiting$/).waitFor({ state: 'detached' });
  const { total, timeline } = await onServer();
  assert.equal(total, '108.00');
  assert.equal(
    timeline.map(({ kind }) => kind).join(),
    'created,line_added,line_changed,line_added',
  );
});

browserTest('a browser with full storage says so, and confirms nothing', async (browser) => {
  const { technician, order } = await stockedFirm(browser.server);
  const page = await browser.openPage('phone');
  await openOrderAs(page, technician, order);
  await goOffline(page);
  await page.evaluate(() => {
    for (let size = 2 ** 22; size >= 1; size /= 2) {
      try {
        localStorage.setItem(`filler ${size}`, 'x'.repeat(size));
      } catch {
        // It does not fit, but a smaller piece may.
      }
    }
  });

  await addTile(page, 'Burner gasket').click();
  await shown(page, 'This device’s storage is full. Nothing was saved').waitFor();
  await runningTotal(page, '€0.00');
});
