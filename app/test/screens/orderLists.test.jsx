import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import PickerSelect from 'react-native-picker-select';
import { addDays, todayIn } from '../../../domain/calendar.js';
import { renderApp } from '../support/renderApp';
import { withStandIn } from '../support/standIn';
import { fillIn, openFromMenu, tap } from '../support/user';

const standIn = withStandIn();

const shown = (pattern) => screen.queryAllByText(pattern).map((text) => text.props.children);

const expectOrders = (...orders) =>
  waitFor(() => expect(shown(/^\d{4}-\d{4}$/).sort()).toEqual(orders.map(({ number }) => number)));

test('My Orders is the day: in progress, urgent, delayed, today, later', async () => {
  const { technician, addOrder } = await standIn.newFirm();
  const add = (description, days, priority = 'normal') =>
    addOrder({
      description,
      priority,
      assignee_id: technician.id,
      due_date: addDays(todayIn('UTC'), days),
    });
  await add('Job for later', 3);
  await add('Job for today', 0);
  await add('Job delayed', -2);
  await add('Job urgent', 5, 'urgent');
  await technician.post(`/orders/${(await add('Job started', 9)).id}/start`);

  await renderApp(technician);
  await screen.findByText('Job for later');
  expect(shown(/^Job |\(1\)$/)).toEqual([
    ...['In progress (1)', 'Job started', 'Urgent (1)', 'Job urgent'],
    ...['Delayed (1)', 'Job delayed', 'Today (1)', 'Job for today', 'Later (1)', 'Job for later'],
  ]);
});

test('Orders are searched and filtered, and an empty result offers a way back', async () => {
  const { manager, technician, addOrder } = await standIn.newFirm();
  const draft = await addOrder({ description: 'Válvula atascada' });
  const assigned = await addOrder({ assignee_id: technician.id });
  await renderApp(manager);
  await openFromMenu('Orders');
  await expectOrders(draft, assigned);

  await fillIn({ 'Search orders': 'VALVULA' });
  await expectOrders(draft);

  await tap('Filters');
  const [statusSelect] = screen.UNSAFE_getAllByType(PickerSelect);
  fireEvent(statusSelect, 'valueChange', 'assigned');
  await tap('Show orders');
  await tap('Show all orders');
  await expectOrders(draft, assigned);
  expect(screen.getByLabelText('Search orders')).toHaveDisplayValue('');
});

test('all of a sick technician’s orders go to a colleague at once', async () => {
  const { manager, technician, addOrder, addDevice, addPerson } = await standIn.newFirm();
  const colleague = await addPerson({ name: 'Sample Colleague' });
  const device = await addDevice();
  const draft = await addOrder({ device });
  // More than the list's first page.
  for (let count = 0; count < 60; count += 1) {
    await addOrder({ device, assignee_id: technician.id });
  }

  await renderApp(manager);
  await tap('60 open · 60 due today');
  await tap('Reassign orders');
  await tap('Choose all');
  await screen.findByText('60 chosen');
  await tap('Reassign');
  await tap(/^Sample Colleague/);
  await screen.findByText('60 orders assigned to Sample Colleague');

  expect((await colleague.get('/orders?limit=100')).items).toHaveLength(60);
  expect((await manager.get(`/orders/${draft.id}`)).assignee_id).toBeNull();
});

test('orders are ticked one by one, and a closed one cannot be', async () => {
  const { manager, addOrder } = await standIn.newFirm();
  const [open, closed] = [await addOrder(), await addOrder()];
  await manager.post(`/orders/${closed.id}/cancel`, { reason: 'Duplicate' });
  const box = ({ number }) => screen.getByRole('checkbox', { name: new RegExp(number) });
  await renderApp(manager);
  await openFromMenu('Orders');
  await expectOrders(open, closed);
  await tap('Reassign orders');

  expect(box(closed)).toBeDisabled();
  fireEvent.press(box(open));
  expect(box(open)).toBeChecked();
  fireEvent.press(box(open));
  expect(box(open)).not.toBeChecked();
});

test('the Dashboard shows a hold with its reason', async () => {
  const { manager, technician, addOrder } = await standIn.newFirm();
  const { id } = await addOrder({ assignee_id: technician.id });
  await technician.post(`/orders/${id}/hold`, { reason: 'Nobody home' });
  await renderApp(manager);
  await screen.findByText('1 order is waiting for you');
  expect(await screen.findByText('On hold: Nobody home')).toBeOnTheScreen();
});

test('a deactivated person’s open order waits for the manager until it is reassigned', async () => {
  const { manager, technician, addOrder, addPerson } = await standIn.newFirm();
  await addPerson({ name: 'Sample Colleague' });
  const { number } = await addOrder({ assignee_id: technician.id });
  await manager.patch(`/users/${technician.id}`, { active: false });
  await renderApp(manager);
  await screen.findByText('1 order is waiting for you');
  await screen.findByText('Its assignee is deactivated');

  await tap('Review');
  await tap(new RegExp(number));
  await screen.findByTestId('running-total');
  expect(screen.getByText('Its assignee is deactivated')).toBeOnTheScreen();
  await tap('Reassign');
  await tap(/^Sample Colleague/);
  await screen.findByText(`${number} assigned to Sample Colleague`);
  await tap('Back');

  await screen.findByText('No order matches');
});

test('the low-stock tile leads to the items, also when no order uses them', async () => {
  const { manager, addItem } = await standIn.newFirm();
  await addItem({ qty: '1', min_qty: '4' });
  await renderApp(manager);
  await tap('1 Low-stock items');
  await screen.findByText('No open order uses an item that is low in stock.');
  await tap('Warehouse');
  await screen.findByText('Burner gasket');
});
