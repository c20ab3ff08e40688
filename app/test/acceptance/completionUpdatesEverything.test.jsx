import { fireEvent, screen } from '@testing-library/react-native';
import { openOrder, startedOrder } from '../support/orderScreen';
import { renderApp } from '../support/renderApp';
import { completeWithSignature } from '../support/signing';
import { withStandIn } from '../support/standIn';
import { openFromMenu, tap } from '../support/user';

const standIn = withStandIn();

test('Completion updates everything: stock, the dashboard and the device’s history', async () => {
  const firm = await standIn.newFirm();
  const item = await firm.addItem({ qty: '5', min_qty: '4', price: '15.00' });
  const order = await startedOrder(firm, { item, qty: '2' });

  await renderApp(firm.manager);
  await screen.findByRole('button', { name: '0 Completed this month' });
  expect(screen.getByRole('button', { name: '€0.00 Earnings this month' })).toBeVisible();

  await openOrder(firm.technician, order);
  await completeWithSignature();
  await screen.findByLabelText('Service record');
  expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled();
  expect(screen.getByRole('button', { name: 'Log my time' })).toBeVisible();

  await renderApp(firm.manager);
  await screen.findByRole('button', { name: '1 Completed this month' });
  await tap('€36.00 Earnings this month');
  const card = await screen.findByRole('button', { name: order.number });
  expect(card).toHaveTextContent(/€36\.00/);

  await openFromMenu('Warehouse');
  expect(await screen.findByText(/^3\spcs$/)).toBeVisible();
  expect(screen.getByText('Low')).toBeVisible();

  await openFromMenu('Customers');
  fireEvent.press(await screen.findByText('Sample Bakery'));
  fireEvent.press(await screen.findByText('Sampletherm Combi 28'));
  await tap(`PDF of ${order.number}`);
  expect(await screen.findByLabelText('Service record')).toBeOnTheScreen();
});
