import { screen } from '@testing-library/react-native';
import { openOrder, startedOrder } from '../support/orderScreen';
import { completeWithSignature } from '../support/signing';
import { withStandIn } from '../support/standIn';
import { tap } from '../support/user';

const standIn = withStandIn();

test('Insufficient stock: completion is refused by name, and the order stays In progress', async () => {
  const firm = await standIn.newFirm();
  const { manager } = firm;
  const item = await firm.addItem({ name: 'Burner gasket', qty: '1' });
  const order = await startedOrder(firm, { item, qty: '2' });
  await openOrder(firm.technician, order);
  expect(await screen.findByText(/^Only 1\spcs in stock/)).toBeVisible();

  await completeWithSignature('Mara Sample');

  expect(await screen.findByText('Not enough stock: Burner gasket')).toBeVisible();
  expect(screen.getByText('In progress')).toBeVisible();
  expect(screen.getByText('Signed, not finished')).toBeVisible();
  expect((await manager.get(`/orders/${order.id}`)).status).toBe('in_progress');
  expect((await manager.get(`/stock/${item.id}`)).qty).toBe('1');

  // The signature was kept: after a receipt, the manager finishes the order with one tap.
  await manager.post(`/stock/${item.id}/movements`, { delta: '5', reason: 'receipt' });
  await openOrder(manager, order);
  await tap('Finish order');
  await screen.findByRole('button', { name: 'Share' });
  expect(await manager.get(`/orders/${order.id}`)).toMatchObject({
    status: 'completed',
    signer_name: 'Mara Sample',
  });
});
