import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { goOffline, goOnline, renderApp } from '../support/renderApp';
import { withStandIn } from '../support/standIn';
import { fillIn, tap } from '../support/user';

const standIn = withStandIn();

const startOrder = async ({ manager }) => {
  await renderApp(manager);
  await tap('New order');
  await fillIn({ 'Problem description': 'Leaks under the casing' });
  await tap(/^Customer:/);
};

const save = async ({ manager }) => {
  await tap('Save');
  await screen.findByText(/saved as a draft|assigned to/);
  return manager.get(`/orders/${(await manager.get('/orders')).items[0].id}`);
};

const pickDueDate = async (moment) => {
  await tap(/^Due date:/);
  if (Platform.OS === 'android') {
    return act(() => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, moment));
  }
  fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, moment);
  return tap('Done');
};

test('a customer and a device are created on the way, and what was typed stays', async () => {
  const firm = await standIn.newFirm();
  await startOrder(firm);
  await fillIn({ 'Name, phone, address or serial': 'Łucja Čović' });
  await screen.findByText('No customer matches');
  await tap('New customer');
  await fillIn({ Address: '5 Sample Street' });
  await tap('Save customer');
  await tap('Heat pump', 'radio');
  await fillIn({ Make: 'Sampleair', 'Site address': 'Block B', 'Access note': 'Key at no. 7' });
  await tap('Save device');
  await screen.findByText('Key at no. 7');
  await pickDueDate(new Date(2031, 5, 30, 23, 30));

  expect(await save(firm)).toMatchObject({
    status: 'draft',
    description: 'Leaks under the casing',
    due_date: '2031-06-30',
    customer: { name: 'Łucja Čović' },
    device: { type: 'heat_pump', site_address: 'Block B' },
  });
});

test('a serial finds the customer and picks that device, with its warranty and open order', async () => {
  const firm = await standIn.newFirm();
  const { customer_id } = await firm.addDevice();
  const device = await firm.addDevice({ customer_id, serial: 'XK-77', warranty_end: '2199-06-30' });
  const { number } = await firm.addOrder({ device });
  await startOrder(firm);
  await fillIn({ 'Name, phone, address or serial': 'xk77' });
  await tap(/XK-77/);

  await screen.findByText('Under warranty until 30 Jun 2199');
  await screen.findByText(`${number} is already open for this device (Unassigned)`);
  expect(screen.getByText(/^This device is under warranty/)).toBeOnTheScreen();
  expect(await save(firm)).toMatchObject({ device_id: device.id, is_warranty: false });
});

test('the picker shows loads, and only a provider gets the parts switch', async () => {
  const firm = await standIn.newFirm();
  const provider = await firm.addPerson({ name: 'Sample Plumbers', role: 'external' });
  await firm.addOrder({ assignee_id: provider.id, priority: 'urgent' });
  await startOrder(firm);
  await tap(/^Sample Bakery/);
  await tap(/^Assignee:/);
  await tap(/^Sample Technician/);
  expect(screen.queryByRole('switch', { name: 'May draw parts' })).toBeNull();

  await tap(/^Assignee:/);
  const row = await screen.findByRole('button', { name: 'Sample Plumbers' });
  expect(row).toHaveTextContent(/Provider1 open · 1 due today.*1 urgent/);
  fireEvent.press(row);
  await tap('May draw parts', 'switch');
  await tap('Warranty order', 'switch');
  expect(await save(firm)).toMatchObject({
    assignee_id: provider.id,
    parts_allowed: true,
    is_warranty: true,
  });
});

test('no connection and a lost reply keep the form, and make one order', async () => {
  const firm = await standIn.newFirm();
  await firm.addDevice();
  await startOrder(firm);
  await tap(/^Sample Bakery/);
  await goOffline();
  await tap('Save');
  await screen.findByText(/The server cannot be reached/);
  await goOnline();
  await standIn.fault({ method: 'POST', path: '^/orders$', fault: 'lost_reply' });
  await tap('Save');
  await screen.findByRole('button', { name: 'Save', disabled: true });
  await screen.findByRole('button', { name: 'Save', disabled: false });

  expect((await save(firm)).number).toMatch(/-0001$/);
});

test('leaving with typed text asks first', async () => {
  await startOrder(await standIn.newFirm());
  await tap('Close');
  await tap('Back');
  await tap('Keep editing');
  expect(screen.getByDisplayValue('Leaks under the casing')).toBeOnTheScreen();
  await tap('Back');
  await tap('Discard');
  await screen.findByRole('heading', { name: 'Dashboard' });
});

test('an edit leaves alone what someone else changed meanwhile', async () => {
  const { manager, addOrder } = await standIn.newFirm();
  const { id } = await addOrder();
  await renderApp(manager);
  await tap('1 Active orders');
  await tap(/No hot water/);
  await tap(/^Edit/);
  await tap('Urgent', 'radio');
  await manager.patch(`/orders/${id}`, { description: 'No heating either' });
  await tap('Save');
  await screen.findByText('Saved');

  expect(await manager.get(`/orders/${id}`)).toMatchObject({
    priority: 'urgent',
    description: 'No heating either',
  });
  await screen.findAllByText('No heating either');
  await tap(/^Edit/);
  expect(await screen.findByRole('radio', { name: 'Urgent' })).toBeChecked();
});
