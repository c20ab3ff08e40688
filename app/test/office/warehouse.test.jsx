import { screen } from '@testing-library/react-native';
import { goOffline, renderApp, restartApp } from '../support/renderApp';
import { withStandIn } from '../support/standIn';
import { fillIn, gone, openFromMenu, tap } from '../support/user';

const standIn = withStandIn();

test('a new item opens with a receipt, and its SKU must be its own', async () => {
  const { manager, addItem } = await standIn.newFirm();
  await addItem({ sku: 'GSK-01' });
  await renderApp(manager);
  await openFromMenu('Warehouse');

  await tap('New item');
  await fillIn({
    Name: 'Copper pipe',
    SKU: 'GSK-01',
    Unit: 'm',
    Price: '6,8',
    'Opening stock': '12,5',
  });
  await tap('Save');
  await screen.findByText('Another item already has the SKU GSK-01');
  await fillIn({ SKU: 'PIP-15' });
  await tap('Save');

  await tap(/PIP-15 · €6.80/);
  await screen.findByText('+12.5');
});

test('receipts and adjustments move the quantity, never under 0', async () => {
  const { manager, addItem } = await standIn.newFirm();
  const { id } = await addItem({ qty: '5', min_qty: '4' });
  await renderApp(manager);
  await openFromMenu('Warehouse');
  await tap(/Burner gasket/);

  await tap('Adjust');
  await fillIn({ Quantity: '6', Reason: 'Stock count' });
  await tap('Book');
  await screen.findByText('Not enough stock: Burner gasket');
  await fillIn({ Quantity: '1,5' });
  await tap('Book');
  await screen.findByText('−1.5');
  await screen.findByText('Low');

  await tap('Receive');
  await fillIn({ Quantity: '10' });
  await tap('Book');
  await gone('Low');
  expect((await manager.get(`/stock/${id}/movements`)).items).toMatchObject([
    { delta: '10', reason: 'receipt' },
    { delta: '-1.5', reason: 'adjustment', note: 'Stock count' },
    { delta: '5', reason: 'receipt' },
  ]);
});

test('a technician only views, also offline from a cold start', async () => {
  const { technician, addItem } = await standIn.newFirm();
  await addItem({ qty: '4', min_qty: '4' });
  await addItem({ name: 'Flame sensor', sku: 'FLM-3' });
  await renderApp(technician);
  await goOffline();
  await restartApp();
  await openFromMenu('Warehouse');

  await fillIn({ 'Name or SKU': 'flm3' });
  await gone('Burner gasket');
  await tap('Clear search');
  await tap('Low (1)', 'radio');
  await gone('Flame sensor');
  expect(screen.queryByRole('button', { name: 'New item' })).toBeNull();

  await tap(/Burner gasket/);
  await screen.findByText('Reserved for open orders');
  expect(screen.queryByRole('button', { name: /Receive|Adjust|Edit item/ })).toBeNull();
});

test('a movement that was typed is not lost without a question', async () => {
  const { manager, addItem } = await standIn.newFirm();
  await addItem();
  await renderApp(manager);
  await openFromMenu('Warehouse');
  await tap(/Burner gasket/);
  await tap('Receive');
  await fillIn({ Quantity: '12' });

  await tap('Cancel');
  await tap('Keep editing');
  expect(await screen.findByLabelText('Quantity')).toHaveDisplayValue('12');

  await tap('Cancel');
  await tap('Discard');
  await gone('Discard your changes?');
  expect(screen.queryByLabelText('Quantity')).toBeNull();
});
