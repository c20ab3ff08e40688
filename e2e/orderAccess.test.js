import { assertAccessible } from './support/accessibility.js';
import { browserTest } from './support/browserTest.js';
import { assertFitsAndTappable, enlargeText } from './support/layout.js';
import { addTile, button, firmWithOrder, openOrderAs, tab } from './support/orderScreen.js';
import { drawSignature, shownPdf } from './support/signing.js';

const LONG_NAME = 'Condensate trap with flexible drain hose, left-hand, 32 mm';

const SCREENS = {
  'a phone 320 wide': ['phone', { viewport: { width: 320, height: 568 } }, 1],
  'a phone 320 wide with large text': ['phone', { viewport: { width: 320, height: 640 } }, 1.5],
  'a desk': ['desktop', {}, 1],
};

for (const [name, [device, options, textScale]] of Object.entries(SCREENS)) {
  browserTest(`recording and signing are accessible on ${name}`, async ({ server, openPage }) => {
    const firm = await firmWithOrder(server, { priority: 'urgent', due_date: '2020-01-01' });
    await firm.addItem({ name: LONG_NAME, qty: '1', price: '1234.50' });
    await firm.addService();
    const page = await openPage(device, options);
    await openOrderAs(page, firm.technician, firm.order);
    await enlargeText(page, textScale);
    const checkOnceShown = async (locator) => {
      await locator.waitFor();
      await assertFitsAndTappable(page);
      await assertAccessible(page);
    };

    await button(page, 'Start').click();
    await button(page, 'Find a part').click();
    await checkOnceShown(page.getByText('1 pcs available'));
    await page.getByText('1 pcs available').click();
    await button(page, `One more: ${LONG_NAME}`).click();
    await checkOnceShown(page.getByText('Only 1 pcs in stock', { exact: true }));

    await page.getByRole('button', { name: 'change quantity' }).click();
    await page.getByLabel('Quantity', { exact: true }).fill('1');
    await checkOnceShown(button(page, 'Cancel this line'));
    await button(page, 'Save').click();

    await tab(page, 'Services').click();
    await addTile(page, 'Annual service').click();
    await checkOnceShown(button(page, 'One more: Annual service'));
    await tab(page, 'Travel').click();
    await button(page, 'Enter km').click();
    await page.getByLabel('Distance').fill('12.5');
    await button(page, 'Add trip').click();
    await checkOnceShown(page.getByRole('button', { name: 'change quantity: Trip' }));
    await tab(page, 'Summary').click();
    await checkOnceShown(button(page, 'Put on hold'));

    await button(page, 'Complete').click();
    if (device === 'phone') {
      await checkOnceShown(button(page, 'Continue to sign'));
      await button(page, 'Continue to sign').click();
    }
    await drawSignature(page);
    await checkOnceShown(button(page, 'Confirm'));
    await button(page, 'Use “Sample Bakery”').click();
    await button(page, 'Confirm').click();
    await checkOnceShown(shownPdf(page).getByText('Page 1 of 1'));
  });
}
