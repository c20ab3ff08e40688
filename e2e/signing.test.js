import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { SIGNATURE_SIZE } from '../domain/signature.js';
import { browserTest } from './support/browserTest.js';
import { button, firmWithOrder, openOrderAs, recordUsualJob } from './support/orderScreen.js';
import { drawSignature, shownPdf, signaturePad } from './support/signing.js';

const startedOrderOn = async (page, server) => {
  const firm = await firmWithOrder(server);
  await openOrderAs(page, firm.technician, firm.order);
  await button(page, 'Start').click();
  return { ...firm, current: () => firm.manager.get(`/orders/${firm.order.id}`) };
};

/** The width over the height of the ink in a picture, or NaN where there is none. */
const inkShape = async (image) => {
  const { data, info } = await image.greyscale().raw().toBuffer({ resolveWithObject: true });
  const dark = [...data.keys()].filter((index) => data[index] < 70);
  const span = (values) => new Set(values).size;
  const columns = span(dark.map((index) => index % info.width));
  const rows = dark.map((index) => Math.floor(index / info.width));
  return columns / (rows.at(-1) - rows[0]);
};

// Skia draws on a later frame, so this looks until it has.
const inkOnPad = async (page, isExpected) => {
  for (let looks = 0; ; looks += 1) {
    const { x, y, width, height } = await signaturePad(page).boundingBox();
    const clip = { x: x + 6, y: y + 6, width: width - 12, height: height - 45 };
    const shape = await inkShape(sharp(await page.screenshot({ clip })));
    if (isExpected(shape)) return shape;
    assert.ok(looks < 50, `The ink on the pad has the shape ${shape}`);
  }
};

browserTest('a blank pad or a tap completes nothing', async ({ server, openPage }) => {
  const page = await openPage('phone');
  const { current } = await startedOrderOn(page, server);
  await button(page, 'Complete').click();
  await button(page, 'Use “Sample Bakery”').click();

  await button(page, 'Confirm').click();
  await page.getByText('The customer must sign here first').waitFor();
  await signaturePad(page).tap();
  await button(page, 'Confirm').click();
  await page.getByText('A tap is not a signature').waitFor();

  const { status, signature_key: key } = await current();
  assert.deepEqual({ status, key }, { status: 'in_progress', key: null });
});

const isInSight = (locator) =>
  locator.evaluate(
    (element) =>
      new Promise((resolve) =>
        new IntersectionObserver(([{ intersectionRatio }]) =>
          resolve(intersectionRatio > 0.99),
        ).observe(element),
      ),
  );

browserTest(
  'on a small phone the customer reads first, and again after a change',
  async (browser) => {
    const page = await browser.openPage('phone', { viewport: { width: 320, height: 568 } });
    const { technician, manager, order, addItem, addService } = await firmWithOrder(browser.server);
    await Promise.all([addItem(), addService()]);
    await openOrderAs(page, technician, order);
    await recordUsualJob(page);
    await button(page, 'Complete').click();
    await button(page, 'Continue to sign').waitFor();
    for (const line of ['Burner gasket', 'Annual service', 'Trip']) {
      assert.ok(
        await isInSight(page.getByTestId(`amount:${line}`).filter({ visible: true })),
        line,
      );
    }

    await button(page, 'Continue to sign').click();
    await drawSignature(page);
    await manager.patch(`/orders/${order.id}`, { work_note: 'Flue checked' });
    await page.getByText('Flue checked').filter({ visible: true }).waitFor();
    await button(page, 'Continue to sign').click();
    await drawSignature(page);
    await button(page, 'Read it again').click();
    await button(page, 'Continue to sign').click();

    assert.ok(await isInSight(button(page, 'Use “Sample Bakery”')));
    await button(page, 'Use “Sample Bakery”').click();
    await button(page, 'Confirm').click();
    await shownPdf(page).getByText('Flue checked').waitFor();
  },
);

browserTest('every stroke is kept when the screen turns or shrinks', async (browser) => {
  const page = await browser.openPage('phone');
  await startedOrderOn(page, browser.server);
  await button(page, 'Complete').click();
  await button(page, 'Use “Sample Bakery”').click();
  await drawSignature(page);
  const drawn = await inkOnPad(page, Number.isFinite);
  const isAsDrawn = (shape) => Math.abs(shape / drawn - 1) < 0.08;

  for (const [width, height] of [
    [844, 390],
    [320, 568],
    [390, 844],
  ]) {
    await page.setViewportSize({ width, height });
    await inkOnPad(page, isAsDrawn);
  }

  let png;
  await page.route('**/signature?*', (route) => {
    png = route.request().postDataBuffer();
    return route.continue();
  });
  await button(page, 'Confirm').click();
  await button(page, 'Share').waitFor();
  const { width, height } = await sharp(png).metadata();
  assert.deepEqual({ width, height }, SIGNATURE_SIZE);
  assert.ok(isAsDrawn(await inkShape(sharp(png).removeAlpha())));
});

browserTest(
  'the pad and its buttons stay in sight in the room a keyboard leaves',
  async (browser) => {
    const page = await browser.openPage('phone');
    await startedOrderOn(page, browser.server);
    await button(page, 'Complete').click();
    await signaturePad(page).waitFor();
    await page.getByLabel('Name of the signer').tap();
    const height = 420;
    await page.setViewportSize({ width: 390, height });

    const parts = [
      page.getByLabel('Name of the signer'),
      signaturePad(page),
      button(page, 'Confirm'),
    ];
    await page.waitForFunction((limit) => innerHeight === limit, height);
    let bottom = 0;
    for (const part of parts) {
      await part.hover();
      const box = await part.boundingBox();
      assert.ok(box.y >= bottom && box.height >= 48, JSON.stringify(box));
      bottom = box.y + box.height;
    }
    assert.ok(bottom <= height);
  },
);

browserTest(
  'a pad that could not be fetched says so, and loads on the next try',
  async (browser) => {
    const page = await browser.openPage('desktop');
    await page.route('**/canvaskit-*.js', (route) => route.abort());
    const { manager, order } = await startedOrderOn(page, browser.server);
    await button(page, 'Complete').click();
    await page.getByText('The signature pad could not be loaded').waitFor();

    await page.unroute('**/canvaskit-*.js');
    await button(page, 'Try again').click();
    await drawSignature(page);
    await button(page, 'Use “Sample Bakery”').click();
    await button(page, 'Confirm').click();
    await shownPdf(page).getByText(order.number).first().waitFor();

    const downloading = page.waitForEvent('download');
    await button(page, 'Share').click();
    const download = await downloading;
    assert.equal(download.suggestedFilename(), `service-record-${order.number}.pdf`);
    assert.deepEqual(
      await readFile(await download.path()),
      await manager.get(`/orders/${order.id}/pdf`),
    );
  },
);
