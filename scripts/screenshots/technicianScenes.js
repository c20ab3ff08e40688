import { addTile, button, tab } from '../../e2e/support/orderScreen.js';
import { drawSignature, shownPdf } from '../../e2e/support/signing.js';

export const technicianScenes = async (page, take) => {
  const press = (name) => page.getByRole('button', { name }).first().click();
  const see = (text) => page.getByText(text).filter({ visible: true }).first().waitFor();
  const takeAfterToast = async (name) => {
    await button(page, 'Undo').waitFor({ state: 'hidden' });
    await take(name);
  };

  await see('In progress (');
  await take('myOrders');

  await press('In progress');
  await press('Find a part');
  await see('available');
  await take('partPicker');
  await page.keyboard.press('Escape');

  await addTile(page, 'Burner gasket').click();
  await addTile(page, 'Burner gasket').click();
  await page.getByRole('button', { name: /^Add / }).nth(1).click();
  await takeAfterToast('parts');

  await tab(page, 'Services').click();
  await addTile(page, 'Annual service').click();
  await tab(page, 'Travel').click();
  await press('as on the last visit');
  await takeAfterToast('travel');

  await tab(page, 'Summary').click();
  await button(page, 'Add a work note').click();
  await page.getByLabel('What was done').fill('Serviced. New gaskets and electrode.');
  await button(page, 'Save').click();
  await takeAfterToast('summary');

  await button(page, 'Complete').click();
  await drawSignature(page);
  await page.getByLabel('Name of the signer').fill('Sample Signer');
  await page.getByLabel('Name of the signer').blur();
  await take('signature');

  await button(page, 'Confirm').click();
  await shownPdf(page).getByText('Sample Signer').waitFor();
  await take('record');

  await page.goto('/app/time-sheet');
  await button(page, 'Previous week').click();
  await see('08:00–16:30');
  await take('timeSheet');

  await page.goto('/app/my-orders');
  await press('Urgent');
  await page.context().setOffline(true);
  await button(page, 'Start').click();
  await addTile(page, 'Burner gasket').click();
  await see('2 changes waiting');
  await takeAfterToast('offline');
};
