import { fireEvent, screen } from '@testing-library/react-native';
import { goOffline, renderApp, restartApp } from '../support/renderApp';
import { withStandIn } from '../support/standIn';
import { openFromMenu, tap } from '../support/user';

const standIn = withStandIn();

const coldStartOffline = async () => {
  await goOffline();
  await restartApp();
  await screen.findByText('Offline');
};

test('a customer, their device and the stock open offline, though never opened before', async () => {
  const { technician, addOrder, addItem } = await standIn.newFirm();
  await addOrder({ assignee_id: technician.id });
  await addItem({ name: 'Burner gasket' });
  await renderApp(technician);
  await coldStartOffline();

  await openFromMenu('Warehouse');
  await screen.findByText('Burner gasket');
  await openFromMenu('Customers');
  fireEvent.press(await screen.findByText('Sample Bakery'));
  await tap(/Sampletherm Combi 28/);
  expect(await screen.findByText('SMP-48210')).toBeOnTheScreen();
});

test('a manager’s list shows as last seen, and one never seen says why it is missing', async () => {
  const { manager, addCustomer } = await standIn.newFirm();
  await addCustomer({ name: 'Sample Dairy' });
  await renderApp(manager);
  await openFromMenu('Customers');
  await screen.findByText('Sample Dairy');
  await coldStartOffline();

  await openFromMenu('Customers');
  await screen.findByText('Sample Dairy');
  await openFromMenu('Users');
  expect(await screen.findByText(/The server cannot be reached/)).toBeOnTheScreen();
});
