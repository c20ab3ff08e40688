import { screen, within } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
import { withStandIn } from '../support/standIn';
import { fillIn, openFromMenu, tap } from '../support/user';

const standIn = withStandIn();

test('Assignment: the order is in A’s My Orders as Assigned, and B does not see it', async () => {
  const { manager, addPerson, addDevice } = await standIn.newFirm();
  const technicianA = await addPerson({ name: 'Technician A' });
  const technicianB = await addPerson({ name: 'Technician B' });
  await addDevice();

  await renderApp(manager);
  await tap('New order');
  await tap(/^Customer:/);
  await tap(/^Sample Bakery/);
  await fillIn({ 'Problem description': 'No hot water' });
  await tap(/^Assignee:/);
  await tap(/^Technician A/);
  await tap('Save');
  await screen.findByText(/^\d{4}-0001 assigned to Technician A$/);

  await renderApp(technicianA);
  const card = await screen.findByRole('button', { name: /No hot water/ });
  expect(within(card).getByText('Assigned')).toBeOnTheScreen();
  expect(within(card).getByText('3 Mill Lane, Sampleton')).toBeOnTheScreen();

  await renderApp(technicianB);
  await screen.findByText('No orders for you right now');
  await openFromMenu('Orders');
  await screen.findByText('No orders for you right now');
  expect(screen.queryByText('No hot water')).toBeNull();
});
