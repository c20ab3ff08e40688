import assert from 'node:assert/strict';
import { browserTest } from './support/browserTest.js';
import { button, recordUsualJob, tab } from './support/orderScreen.js';
import { drawSignature, shownPdf } from './support/signing.js';

const PASSWORD = 'sample-password';

const shown = (locator) => locator.filter({ visible: true });

const fillIn = async (page, fields) => {
  for (const [label, value] of Object.entries(fields)) {
    await shown(page.getByLabel(label, { exact: true })).fill(value);
  }
};

const openMenu = (page, name) => page.getByRole('link', { name, exact: true }).click();

const setUpCompany = async (page, link) => {
  await page.goto(link);
  await fillIn(page, {
    'Your name': 'Sample Manager',
    'E-mail': 'manager@example.com',
    Password: PASSWORD,
  });
  await button(page, 'Accept invite').click();
  await fillIn(page, {
    'Company name': 'Sample Heating',
    Currency: 'EUR',
    'VAT rate (%)': '20',
    'Price per km': '0.50',
  });
  await button(page, 'Finish setup').click();
  await page.getByText('No orders yet — create your first order').waitFor();
};

const inviteTechnician = async (page) => {
  await openMenu(page, 'Users');
  await button(page, 'Invite user').click();
  await fillIn(page, { Name: 'Sample Technician', 'E-mail': 'technician@example.com' });
  await button(page, 'Create invite').click();
  const link = await page.getByText(/invite\?token=/).textContent();
  await button(page, 'Done').click();
  return link;
};

const enterPrices = async (page) => {
  await openMenu(page, 'Warehouse');
  await button(page, 'New item').first().click();
  await fillIn(page, {
    Name: 'Burner gasket',
    SKU: 'GSK-01',
    Price: '15',
    Minimum: '4',
    'Opening stock': '5',
  });
  await button(page, 'Save').click();
  await shown(page.getByText('GSK-01')).first().waitFor();

  await openMenu(page, 'Settings');
  await page.getByRole('button', { name: 'Price list' }).click();
  await button(page, 'New service').first().click();
  await fillIn(page, { Name: 'Annual service', Price: '60' });
  await button(page, 'Save').click();
  await shown(page.getByText('€60.00')).waitFor();
};

const assignOrder = async (page) => {
  await openMenu(page, 'Orders');
  await button(page, 'New order').first().click();
  await page.getByRole('button', { name: /^Customer:/ }).click();
  await button(page, 'New customer').click();
  await fillIn(page, { Name: 'Sample Bakery', Phone: '020 7946 0101', Address: '3 Mill Lane' });
  await button(page, 'Save customer').click();
  await fillIn(page, { Make: 'Sampletherm', Model: 'Combi 28', 'Serial number': 'SMP-48210' });
  await button(page, 'Save device').click();
  await fillIn(page, { 'Problem description': 'No hot water' });
  await page.getByRole('button', { name: /^Assignee:/ }).click();
  await page.getByRole('dialog').getByText('Sample Technician').click();
  await button(page, 'Save').click();
};

const doTheWork = async (page, link) => {
  await page.goto(link);
  await fillIn(page, { Password: PASSWORD });
  await button(page, 'Accept invite').click();
  await page.getByText('No hot water').click();
  await recordUsualJob(page);
  await tab(page, 'Summary').click();
  await button(page, 'Add a work note').click();
  await fillIn(page, { 'What was done': 'Replaced both gaskets' });
  await button(page, 'Save').click();

  await button(page, 'Complete').click();
  await drawSignature(page);
  await fillIn(page, { 'Name of the signer': 'Mara Sample' });
  await button(page, 'Confirm').click();
};

// Like every browser test, this one fails on a request to any host but the server.
browserTest('the whole job, from an empty database through the screens alone', async (browser) => {
  const desk = await browser.openPage('desktop');
  await setUpCompany(desk, browser.server.link);
  const inviteLink = await inviteTechnician(desk);
  await enterPrices(desk);
  await assignOrder(desk);

  const phone = await browser.openPage('phone');
  await doTheWork(phone, inviteLink);
  await shownPdf(phone).getByText('Page 1 of 1').waitFor();
  const record = await shownPdf(phone).innerText();
  for (const text of ['Sample Heating', 'Replaced both gaskets', '132.00', 'Mara Sample']) {
    assert.ok(record.includes(text), `The record lacks "${text}":\n${record}`);
  }
  await button(phone, 'Log my time').click();
  await phone.getByRole('button', { name: /^Order: \d{4}-0001/ }).waitFor();

  await openMenu(desk, 'Dashboard');
  await button(desk, '€132.00 Earnings this month').waitFor();
  await button(desk, '1 Low-stock items').waitFor();
});
