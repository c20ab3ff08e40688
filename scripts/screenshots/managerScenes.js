import { chooseFile } from '../../e2e/support/files.js';
import { button } from '../../e2e/support/orderScreen.js';

const CUSTOMERS_CSV = `Name;Address;Phone;Type;Make;Serial;Warranty end
Sample Florist;5 Market Square, Sampleton;020 7946 0150;Boiler;Sampletherm;SMP-70113;30/06/2031
Sample Gym;12 Quarry Road, Sampleton;020 7946 0151;Heat pump;Sampleair;SMP-70482;14/02/2032
`;

export const managerScenes = async (page, take) => {
  const open = (name) => page.getByRole('link', { name, exact: true }).click();
  const press = (name) => page.getByRole('button', { name }).first().click();
  const see = (text) => page.getByText(text).filter({ visible: true }).first().waitFor();

  await see('Who has what');
  await take('dashboard');

  await open('Orders');
  await see('Problem and device');
  await take('orders');

  await open('Warehouse');
  await see('Circulation pump');
  await take('warehouse');

  await open('Reports');
  await page.getByRole('img', { name: 'Bar chart' }).waitFor();
  await take('reports');

  await open('Settings');
  await press('Import from CSV');
  await chooseFile(page, 'Choose a file', CUSTOMERS_CSV);
  await button(page, 'Import 2 rows').waitFor();
  await take('import');

  await open('Customers');
  await press('Sample Bookshop');
  await button(page, 'New order').click();
  await page.getByLabel('Problem description').fill('No hot water since this morning');
  await press('Assignee');
  await page.getByRole('dialog').getByText('Sample Fitter').click();
  await take('order-editor');
};
