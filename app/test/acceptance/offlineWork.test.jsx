import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { expectRunningTotal, openOrder, openTab } from '../support/orderScreen';
import { goOffline, goOnline, renderApp, restartApp } from '../support/renderApp';
import { completeWithSignature } from '../support/signing';
import { withStandIn } from '../support/standIn';
import { tap } from '../support/user';

const standIn = withStandIn();

const firmWithOrder = async () => {
  const firm = await standIn.newFirm();
  const item = await firm.addItem({ name: 'Burner gasket', qty: '5', price: '15.00' });
  await firm.addService({ name: 'Annual service', price: '60.00' });
  const order = await firm.addOrder({ assignee_id: firm.technician.id });
  return { ...firm, item, order, onServer: () => firm.manager.get(`/orders/${order.id}`) };
};

test('Offline work: a service added offline syncs on reconnecting, and the totals update', async () => {
  const { technician, order, onServer } = await firmWithOrder();
  await openOrder(technician, order);
  await goOffline();
  await screen.findByText('Offline');

  await openTab('Services');
  await tap(/^Add Annual service,/);
  await screen.findByText('Waiting');
  await expectRunningTotal('€72.00');
  expect(await onServer()).toMatchObject({ services: [], total: '0.00' });

  await goOnline();
  await screen.findByText('Sent');
  await expectRunningTotal('€72.00');
  expect(screen.queryByText('Offline')).toBeNull();
  expect(await onServer()).toMatchObject({ services: [{ qty: '1' }], total: '72.00' });
});

test('Offline work: a whole job signed offline outlives a restart, and finishes by itself', async () => {
  const { technician, manager, item, order, onServer } = await firmWithOrder();
  await renderApp(technician);
  await goOffline();
  await restartApp();
  await screen.findByText(/Last synced/);

  fireEvent.press(await screen.findByText(order.number));
  await tap('Start');
  await tap(/^Add Burner gasket,/);
  await tap('One more: Burner gasket');
  await openTab('Services');
  await tap(/^Add Annual service,/);
  await openTab('Travel');
  await tap('Enter km');
  fireEvent.changeText(await screen.findByLabelText('Distance'), '40');
  await tap('Add trip');
  await expectRunningTotal('€132.00');
  await completeWithSignature('Łucja Čović');
  await screen.findByText(/Connect to finish the order/);

  await restartApp();
  await screen.findByText(/1 order signed, not finished/);
  expect((await onServer()).status).toBe('assigned');

  await goOnline();
  await waitFor(() => expect(screen.queryByText(/signed, not finished/)).toBeNull());
  expect(await onServer()).toMatchObject({
    status: 'completed',
    signer_name: 'Łucja Čović',
    total: '132.00',
  });
  expect((await manager.get(`/stock/${item.id}`)).qty).toBe('3');
});
