import { screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { clientFor } from '../../../server/test/support/client.js';
import { COMPANY } from '../../../server/test/support/firm.js';
import { select } from '../support/pickers';
import { goOffline, renderApp } from '../support/renderApp';
import { withStandIn } from '../support/standIn';
import { addEntry } from '../support/timeSheet';
import { confirmWith, fillIn, openFromMenu, tap } from '../support/user';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const standIn = withStandIn();

const openSettings = async (role) => {
  const firm = await standIn.newFirm();
  await renderApp(firm[role]);
  await openFromMenu('Settings');
  return firm[role];
};

const chooseFile = (text) => {
  const file = new File(Paths.cache, 'picked.csv');
  file.write(text);
  getDocumentAsync.mockResolvedValueOnce({ assets: [{ name: 'picked.csv', uri: file.uri }] });
  return tap(/^Choose (a|another) file/);
};

test('a manager changes the rates, the time zone and the PDFs’ language', async () => {
  const manager = await openSettings('manager');
  await tap(/Company details/);

  await fillIn({ 'VAT rate (%)': '5,5', 'Price per km': '0,455' });
  await tap('Español', 'radio');
  await tap('Time zone: UTC');
  await screen.findByText('This device’s');
  await fillIn({ 'City, such as Madrid': 'new york' });
  await tap(/^America\/New York/);
  await tap('Save');

  await screen.findByText('VAT 5.5% · €0.455 per km · America/New York');
  expect(await manager.get('/company')).toMatchObject({ language: 'es' });
});

test.each([
  ['kyiv', 'Europe/Kyiv', 'Europe/Kiev'],
  ['calcutta', 'Asia/Kolkata', 'Asia/Calcutta'],
])('a search for %s shows the zone by today’s name', async (typed, name, stored) => {
  const manager = await openSettings('manager');
  await tap(/Company details/);
  await tap('Time zone: UTC');
  await fillIn({ 'City, such as Madrid': typed });
  await tap(new RegExp(`^${name}`));
  await tap('Save');

  await screen.findByText(`VAT 20% · €0.50 per km · ${name}`);
  expect(await manager.get('/company')).toMatchObject({ time_zone: stored });
});

test('saving the company’s details undoes no colleague’s change', async () => {
  const manager = await openSettings('manager');
  await tap(/Company details/);
  await fillIn({ 'Price per km': '0.60' });
  await manager.put('/company', { ...COMPANY, name: 'Sample Boilers', vat_rate: '21' });
  await screen.findAllByText('Sample Boilers', { includeHiddenElements: true });
  await tap('Save');

  await screen.findByText('VAT 21% · €0.60 per km · UTC');
});

test('a service is added to the price list, and its price changed', async () => {
  await openSettings('manager');
  await tap(/Price list/);
  await screen.findByText('No services yet');

  await tap('New service');
  await fillIn({ Name: 'Annual service', Price: '60' });
  await tap('Save');
  await tap(/€60.00/);
  await fillIn({ Price: '62,5' });
  await tap('Save');

  await screen.findByText('€62.50');
});

test('a technician sees only their own settings, and changes their password', async () => {
  const { email, password } = await openSettings('technician');
  await tap('Change password');
  expect(screen.queryByText(/Company details|Price list|Import/)).toBeNull();

  await fillIn({ 'Current password': 'not-the-password', 'New password': 'another-password' });
  await tap('Save');
  await screen.findByText('This is not your current password');
  await fillIn({ 'Current password': password });
  await tap('Save');

  await screen.findByText('Password changed');
  const login = { email, password: 'another-password' };
  expect(await clientFor(standIn.url).post('/auth/login', login)).toHaveProperty('token');
});

test('signing out says what becomes of unsent work', async () => {
  await openSettings('technician');
  await goOffline();
  await openFromMenu('Time sheet');
  await addEntry({ start: '08:00', end: '09:00' });
  await screen.findByText('Waiting to be sent');
  await openFromMenu('Settings');

  await tap('Sign out');
  await screen.findByText(/^1 change has not reached the office. It stays on this device/);
  await confirmWith('Sign out');

  await screen.findByRole('button', { name: 'Sign in' });
});

test('an import names its errors, asks what is ambiguous, and never doubles', async () => {
  const manager = await openSettings('manager');
  await tap(/Import from CSV/);
  await tap('Price list', 'radio');

  await chooseFile('Name;Price\nAnnual service;89\nNew boiler;ask\n');
  await screen.findByText('Row 3, column Price');
  expect(screen.queryByRole('button', { name: /^Import \d/ })).toBeNull();

  const file = 'Name\tPrice\nAnnual service\t89\nNew boiler\t1.500\n';
  await chooseFile(file);
  await select('Decimal mark', 'Comma: 1.234,50');
  await screen.findByText('Price: €1,500.00');
  expect((await manager.get('/services')).items).toEqual([]);
  await tap('Import 2 rows');
  await screen.findByText('2 rows were imported.');

  await chooseFile(file);
  await select('Decimal mark', 'Comma: 1.234,50');
  await screen.findByText(/holds nothing new/);
  const { items } = await manager.get('/services');
  expect(items).toMatchObject([{ price: '89.00' }, { price: '1500.00' }]);
});

test('an import says which alphabet it assumed, and reads the file in another', async () => {
  await openSettings('manager');
  await tap(/Import from CSV/);
  await chooseFile(Uint8Array.from(Buffer.from('Name;Address\nVìra Èerná;Lipová 1\n', 'latin1')));
  await screen.findByText(/was read as Western/);

  await select('Alphabet, if letters look wrong', 'Central European (Windows-1250)');
  await screen.findByText('Věra Černá');
  expect(screen.queryByText(/was read as/)).toBeNull();
});
