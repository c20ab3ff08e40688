import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
import { withStandIn } from '../support/standIn';
import { confirmWith, fillIn, openFromMenu, tap } from '../support/user';

const standIn = withStandIn();

const ERASING = /delet|remov|eras|trash/i;

/** Looks at the screen once it offers `wayOut`. Text and icon buttons both count. */
const expectOnly = async (wayOut) => {
  await screen.findByRole('button', { name: wayOut });
  expect(screen.queryAllByText(ERASING)).toEqual([]);
  expect(screen.queryAllByLabelText(ERASING)).toEqual([]);
};

const deactivateAndBringBack = async (name, onServer) => {
  await expectOnly('Deactivate');
  await tap('Deactivate');
  await screen.findByText(`Deactivate ${name}?`);
  await confirmWith('Deactivate');
  await screen.findByText(`${name} was deactivated`);
  await expectOnly('Reactivate');
  expect(await onServer()).toMatchObject({ name, active: false });

  await tap('Reactivate');
  await screen.findByText(`Reactivate ${name}?`);
  await confirmWith('Reactivate');
  await screen.findByText(`${name} was reactivated`);
  expect(await onServer()).toMatchObject({ name, active: true });
};

test('No deletion: a user can only be deactivated', async () => {
  const { manager, technician } = await standIn.newFirm();
  await renderApp(manager);
  await openFromMenu('Users');
  await tap(/Sample Technician/);
  await deactivateAndBringBack('Sample Technician', () => manager.get(`/users/${technician.id}`));
});

test('No deletion: a customer can only be deactivated', async () => {
  const { manager, addCustomer } = await standIn.newFirm();
  const { id } = await addCustomer();
  await renderApp(manager);
  await openFromMenu('Customers');
  await tap(/Sample Bakery/);
  await deactivateAndBringBack('Sample Bakery', () => manager.get(`/customers/${id}`));
});

test('No deletion: an order can only be cancelled', async () => {
  const { manager, addOrder } = await standIn.newFirm();
  const { id, number } = await addOrder();
  await renderApp(manager);
  await openFromMenu('Orders');
  await tap(new RegExp(number));
  await tap(/^Summary/, 'tab');
  await expectOnly('Cancel order');

  await tap('Cancel order');
  await fillIn({ Reason: 'Entered twice' });
  await confirmWith('Cancel order');

  await screen.findByText('Order cancelled: Entered twice');
  expect(await manager.get(`/orders/${id}`)).toMatchObject({ number, status: 'cancelled' });
});
