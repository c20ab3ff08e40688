import { fireEvent, screen } from '@testing-library/react-native';
import { openOrder, openTab, startedOrder } from '../support/orderScreen';
import { withStandIn } from '../support/standIn';
import { fillIn, tap } from '../support/user';

const standIn = withStandIn();

test('a manager reassigns with two taps on the order, and sees when the phone has it', async () => {
  const firm = await standIn.newFirm();
  const colleague = await firm.addPerson({ name: 'Sample Fitter' });
  const order = await firm.addOrder({ assignee_id: firm.technician.id });
  await openOrder(firm.manager, order);

  await tap('Reassign');
  fireEvent.press(await screen.findByText('Sample Fitter'));
  await screen.findByText('Assignee changed from Sample Technician to Sample Fitter');
  expect(screen.getByText('Not received yet')).toBeVisible();

  await colleague.post('/orders/received', { order_ids: [order.id] });
  expect(await screen.findByText(/^On their phone since/)).toBeVisible();
});

test('a line that arrives after a reassignment is flagged until the manager has reviewed it', async () => {
  const firm = await standIn.newFirm();
  const order = await startedOrder(firm);
  await firm.manager.patch(`/orders/${order.id}`, { assignee_id: (await firm.addPerson()).id });
  await firm.technician.post(`/orders/${order.id}/travel`, {
    km: '12',
    queued_at: new Date().toISOString(),
  });
  await openOrder(firm.manager, order);

  expect(await screen.findByText('Arrived after the order was reassigned')).toBeVisible();
  await tap('Mark as reviewed');
  await screen.findByText('Late lines reviewed');
  expect(screen.queryByRole('button', { name: 'Mark as reviewed' })).toBeNull();
});

test('cancelling takes a reason, and leaves the order read-only', async () => {
  const firm = await standIn.newFirm();
  const order = await startedOrder(firm, { item: await firm.addItem(), qty: '2' });
  await openOrder(firm.manager, order);

  await tap('Cancel order');
  await fillIn({ Reason: 'The boiler was replaced' });
  fireEvent.press(screen.getAllByRole('button', { name: 'Cancel order' }).at(-1));
  await screen.findByText('Order cancelled: The boiler was replaced');

  await openTab('Parts');
  expect(await screen.findByText('Parts used')).toBeVisible();
  expect(
    screen.queryAllByRole('button', { name: /^(Add|Find|One|Cancel|Edit|Complete)|quantity/ }),
  ).toEqual([]);
});

test('an order that is reassigned while its technician has it open says so', async () => {
  const firm = await standIn.newFirm();
  const order = await startedOrder(firm);
  await openOrder(firm.technician, order);

  await firm.manager.patch(`/orders/${order.id}`, { assignee_id: (await firm.addPerson()).id });
  await screen.findByText(`Order ${order.number} is no longer yours`);

  await tap('Got it');
  await screen.findByRole('button', { name: 'Open menu' });
  expect(screen.queryByText('1 of your orders has changed')).toBeNull();
});
