import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { expectRunningTotal, openOrder, openTab, startedOrder } from '../support/orderScreen';
import { goOffline, goOnline } from '../support/renderApp';
import { withStandIn } from '../support/standIn';
import { confirmWith, fillIn, gone, tap } from '../support/user';

const standIn = withStandIn();

test('a part is found by its SKU, waits for a signal, and is cancelled and brought back', async () => {
  const firm = await standIn.newFirm();
  await firm.addItem({ name: 'Flue seal', sku: 'FS-100', qty: '7', price: '10.00' });
  await firm.addItem({ name: 'Burner gasket' });
  const order = await startedOrder(firm);
  await openOrder(firm.technician, order);
  await goOffline();

  await tap('Find a part');
  await fillIn({ 'Search by name or SKU': 'fs100' });
  expect(screen.getAllByText(/available$/)).toHaveLength(1);
  fireEvent.press(screen.getByText(/^7\spcs available$/));
  await expectRunningTotal('€12.00');
  expect(screen.getByText('Waiting')).toBeVisible();

  await tap('Cancel line: Flue seal');
  await expectRunningTotal('€0.00');
  await screen.findByText('Cancelled: Flue seal');
  await tap('Undo');
  await expectRunningTotal('€12.00');

  await goOnline();
  expect(await screen.findByText('Sent')).toBeOnTheScreen();
  expect((await firm.manager.get(`/orders/${order.id}`)).total).toBe('12.00');
});

test('a distance ten times the usual is queried before it counts', async () => {
  const firm = await standIn.newFirm();
  await openOrder(firm.technician, await startedOrder(firm));
  await openTab('Travel');

  await tap('Enter km');
  await fillIn({ Distance: '405' });
  await tap('Add trip');
  await screen.findByText(/^Is 405\skm right\?$/);
  expect(screen.getByTestId('running-total', { includeHiddenElements: true })).toHaveTextContent(
    /€0\.00$/,
  );

  await confirmWith('Back');
  await gone(/^Is 405/);
  expect(screen.getByLabelText('Distance')).toHaveDisplayValue('405');
  await tap('Add trip');
  await tap(/^Yes, 405/);
  await expectRunningTotal('€243.00');
});

test('a provider is told why there are no parts, until the manager allows them', async () => {
  const firm = await standIn.newFirm();
  await firm.addItem({ name: 'Burner gasket' });
  const provider = await firm.addPerson({ role: 'external' });
  const order = await firm.addOrder({ assignee_id: provider.id });

  await openOrder(provider, order);
  expect(screen.getByText('Parts are switched off for this order')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Find a part' })).toBeNull();

  await firm.manager.patch(`/orders/${order.id}`, { parts_allowed: true });
  await tap(/^Add Burner gasket,/);
  await expectRunningTotal('€18.00');
});

test('a warranty order says why its total is 0, and takes a work note and a hold', async () => {
  const firm = await standIn.newFirm();
  const item = await firm.addItem();
  const order = await startedOrder(firm, { item, qty: '1', is_warranty: true });
  await openOrder(firm.technician, order);
  await openTab('Summary');
  await expectRunningTotal('€0.00');
  expect(await screen.findByText(/^This is a warranty order/)).toBeVisible();

  await tap('Add a work note');
  await fillIn({ 'What was done': 'Replaced the gasket' });
  await tap('Save');
  await screen.findByRole('button', { name: 'Edit the work note' });
  await tap('Put on hold');
  fireEvent.press(await screen.findByText('Awaiting a part'));
  fireEvent.press(screen.getAllByRole('button', { name: 'Put on hold' }).at(-1));

  await screen.findByText('On hold: Awaiting a part');
  await waitFor(async () =>
    expect(await firm.manager.get(`/orders/${order.id}`)).toMatchObject({
      status: 'in_progress',
      work_note: 'Replaced the gasket',
      hold_reason: 'Awaiting a part',
    }),
  );
});
