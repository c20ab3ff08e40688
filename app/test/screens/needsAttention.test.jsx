import NetInfo from '@react-native-community/netinfo';
import { screen, within } from '@testing-library/react-native';
import { createAppStore } from '../../src/store/createAppStore';
import { addTimeEntry } from '../../src/store/outbox/queueTime';
import { restoreSession } from '../../src/store/session/storedSession';
import { connectionLost } from '../../src/store/sync/connectionSlice';
import { expectRunningTotal, openOrder, openTab, startedOrder } from '../support/orderScreen';
import { goOffline, goOnline, renderApp, restartApp } from '../support/renderApp';
import { completeWithSignature } from '../support/signing';
import { withStandIn } from '../support/standIn';
import { fillIn, gone, tap } from '../support/user';

const standIn = withStandIn();

/** Opens Needs attention with one time entry, which overlaps another that the phone had not seen. */
const openRefusedHours = async () => {
  const { technician } = await standIn.newFirm();
  const day = { user_id: technician.id, date: '2027-03-02' };
  await renderApp(technician);
  await goOffline();
  const clash = await technician.post('/time-entries', { ...day, start: '08:00', end: '12:00' });
  const { dispatch } = createAppStore();
  await dispatch(restoreSession());
  dispatch(connectionLost());
  await dispatch(addTimeEntry({ ...day, start: '11:00', end: '14:00' }));
  await restartApp();
  await screen.findByText('1 change waiting');
  await goOnline();
  await tap(/1 change needs attention/);
  await screen.findByText('This overlaps the entry from 08:00 to 12:00');
  const onServer = async () => (await technician.get('/time-entries')).items;
  return { technician, clash, onServer };
};

test('a refused entry is corrected and sent again', async () => {
  const { technician, clash, onServer } = await openRefusedHours();
  await technician.post(`/time-entries/${clash.id}/cancel`);
  await tap('Correct');
  await fillIn({ 'Break (minutes)': '30' });
  await tap('Send again');
  await screen.findByText('Nothing is waiting');
  expect(await onServer()).toMatchObject([{ start: '11:00', minutes: 150 }]);
});

test('a refused entry is dismissed only after a question', async () => {
  const { clash, onServer } = await openRefusedHours();
  await tap('Dismiss');
  await tap('Dismiss it');
  await screen.findByText('Nothing is waiting');
  expect(await onServer()).toEqual([clash]);
});

test('the technician is told what the office changed, without doing anything', async () => {
  const { technician, manager, addOrder } = await standIn.newFirm();
  const order = await addOrder({ assignee_id: technician.id });
  await renderApp(technician);
  await screen.findByText('Sample Bakery');
  await manager.patch(`/orders/${order.id}`, { priority: 'urgent' });
  await tap(/1 of your orders has changed/);
  await screen.findByText('Priority changed from Normal to Urgent');
  await tap('Got it');
  await screen.findByText('Nothing is waiting');
});

test('a refusal for stock is listed once, and so is that the manager finished the order', async () => {
  const firm = await standIn.newFirm();
  const { manager, technician } = firm;
  const item = await firm.addItem({ qty: '1' });
  const order = await startedOrder(firm, { item, qty: '2' });
  await openOrder(technician, order);
  await completeWithSignature();
  await tap(/1 change needs attention/);
  await screen.findByText('Not accepted');
  expect(screen.getAllByText('Not enough stock: Burner gasket')).toHaveLength(1);

  await manager.post(`/stock/${item.id}/movements`, { delta: '5', reason: 'receipt' });
  const { signature_key, signer_name } = await manager.get(`/orders/${order.id}`);
  await manager.post(`/orders/${order.id}/complete`, { signature_key, signer_name });

  await gone('Not accepted');
  await screen.findByText(`Order ${order.number} was completed meanwhile`);
});

/** Does a whole job without a signal, while the office does `meanwhile` to the order. */
const workTooLate = async (meanwhile) => {
  const firm = await standIn.newFirm();
  await firm.addItem();
  const order = await firm.addOrder({ assignee_id: firm.technician.id });
  await openOrder(firm.technician, order);
  await goOffline();
  await tap('Start');
  await tap(/^Add Burner gasket/);
  await expectRunningTotal('€18.00');
  await openTab('Summary');
  await tap('Add a work note');
  await fillIn({ 'What was done': 'Gasket replaced' });
  await tap('Save');
  await screen.findByText('Gasket replaced');
  await completeWithSignature();
  await screen.findByText('Connect to finish the order');
  await meanwhile(firm, `/orders/${order.id}`);
  await goOnline();
  await screen.findByText('1 of your orders has changed');
  await tap(/changes need attention/);
  return { number: order.number, onServer: () => firm.manager.get(`/orders/${order.id}`) };
};

const listedUnder = (heading) => {
  let list = screen.getByText(heading).parent;
  while (list.type !== 'View' || !list.props.accessible) list = list.parent;
  return within(list)
    .getAllByText(/Start|Added|note|Signature/)
    .map((text) => text.props.children);
};

const NOT_RECORDED = ['Start of work', 'Work note: Gasket replaced', 'Signature of Sample Signer'];

test('work on an order that was cancelled meanwhile is one entry, and one tap', async () => {
  const { number, onServer } = await workTooLate(({ manager }, path) =>
    manager.post(`${path}/cancel`, { reason: 'Called off' }),
  );
  await screen.findByText(`Order ${number} was cancelled meanwhile`);
  expect(screen.getByText('Sample Bakery · Called off')).toBeOnTheScreen();
  expect(listedUnder(/^Kept in its timeline/)).toEqual(['Added: Burner gasket, 1\u00a0pcs']);
  expect(listedUnder(/^Not recorded/)).toEqual(NOT_RECORDED);

  await tap('Got it');

  await screen.findByText('Nothing is waiting');
  expect((await onServer()).timeline.at(-1).kind).toBe('kept_aside');
});

test('so is work on an order that was reassigned, whose lines still count', async () => {
  const { number, onServer } = await workTooLate(async ({ manager, addPerson }, path) =>
    manager.patch(path, { assignee_id: (await addPerson()).id }),
  );
  await screen.findByText(`Order ${number} was reassigned meanwhile`);
  expect(listedUnder(/^Not recorded/)).toEqual(NOT_RECORDED);

  await tap('Got it');

  await screen.findByText('Nothing is waiting');
  expect(await onServer()).toMatchObject({ total: '18.00' });
});

test('the app asks no third party whether it is online', () => {
  const [[settings]] = NetInfo.configure.mock.calls;
  expect(settings.reachabilityShouldRun()).toBe(false);
});
