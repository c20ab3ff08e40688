import { foundFirm } from '../../server/test/support/firm.js';
import { signIn } from './signIn.js';

export const button = (page, name) => page.getByRole('button', { name, exact: true });

export const addTile = (page, name) => page.getByRole('button', { name: `Add ${name},` });

export const tab = (page, name) => page.getByRole('tab', { name });

export const runningTotal = (page, amount) =>
  page.getByTestId('running-total').getByText(amount, { exact: true }).waitFor();

/** Founds a firm on an empty server, with one order for its technician. */
export const firmWithOrder = async (server, { company, ...fields } = {}) => {
  const firm = await foundFirm(server.url, { link: server.link, company });
  return { ...firm, order: await firm.addOrder({ assignee_id: firm.technician.id, ...fields }) };
};

export const openOrderAs = async (page, person, order) => {
  await signIn(page, person);
  await page.goto(`/app/order/${order.id}`);
  await page.getByTestId('running-total').waitFor();
};

/** Starts the open order, and records two gaskets, an annual service and 40 km. */
export const recordUsualJob = async (page) => {
  await button(page, 'Start').click();
  await addTile(page, 'Burner gasket').click();
  await button(page, 'One more: Burner gasket').click();
  await tab(page, 'Services').click();
  await addTile(page, 'Annual service').click();
  await tab(page, 'Travel').click();
  await button(page, 'Enter km').click();
  await page.getByLabel('Distance').fill('40');
  await button(page, 'Add trip').click();
  await runningTotal(page, '€132.00');
};
